import { isAxiosError } from "axios";
import { type RefusalCode, type RefusalDetails, refusalSchema } from "../../validation/contract";

export type Failure =
  | { kind: "offline" }
  | { kind: "timeout" }
  /** A 5xx, or an answer that this app cannot read. */
  | { kind: "server" }
  | { kind: "refused"; status: number; code: RefusalCode; details: RefusalDetails };

/** The only error that an API call throws. */
export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    cause?: unknown,
  ) {
    super(failure.kind === "refused" ? failure.code : failure.kind, { cause });
  }
}

export const failureOf = (error: unknown): Failure => {
  if (!isAxiosError(error)) return { kind: "server" };
  if (!error.response) return { kind: error.code === "ETIMEDOUT" ? "timeout" : "offline" };
  const refusal = refusalSchema.safeParse(error.response.data).data;
  // A proxy's own limit, answered with its own page.
  if (!refusal && error.response.status === 413)
    return { kind: "refused", status: 413, code: "tooLarge", details: {} };
  if (!refusal) return { kind: "server" };
  return {
    kind: "refused",
    status: error.response.status,
    code: refusal.code,
    details: refusal.details,
  };
};

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): boolean =>
  error instanceof ApiError &&
  error.failure.kind === "refused" &&
  codes.includes(error.failure.code);

/** Nobody can tell from such a failure whether the server carried the call out. */
export const isUnanswered = (error: unknown): boolean =>
  error instanceof ApiError && error.failure.kind !== "refused";

export const isOffline = (error: unknown): boolean =>
  error instanceof ApiError && error.failure.kind === "offline";

export const deniesAccess = (error: unknown): boolean => isRefusal(error, "forbidden", "notFound");
