import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { flash } from "../../../components";
import type { Logged } from "../../../services/logbook/logbook";
import type { Session } from "../../../validation/records/session";

/** Unwraps what the logbook answers: the session, or undefined once the fault has been shown. */
export const useLogged = (
  show: (message: string) => void = flash,
): ((logged: Logged) => Session | undefined) => {
  const { t } = useTranslation();
  return useCallback(
    (logged) => {
      if (logged.fault === undefined) return logged.session;
      show(
        logged.fault === "writeFailed"
          ? t("failures.writeFailed")
          : t(`entry.faults.${logged.fault}`),
      );
      return undefined;
    },
    [show, t],
  );
};
