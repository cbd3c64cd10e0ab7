import type { TFunction } from "i18next";
import { ApiError } from "../services/api/failure";
import { StoreError } from "../services/store/store";

/** The sentence for anything that a service throws. */
export const wordError = (t: TFunction, error: unknown): string => {
  if (error instanceof StoreError)
    return t(error.reason === "otherTab" ? "sync.otherTab" : `failures.${error.reason}`);
  if (!(error instanceof ApiError)) return t("failures.unexpected");
  const { failure } = error;
  return failure.kind === "refused"
    ? t(`refusals.${failure.code}`, { replace: failure.details })
    : t(`failures.${failure.kind}`);
};
