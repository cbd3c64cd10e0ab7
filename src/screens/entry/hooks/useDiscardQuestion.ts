import { useTranslation } from "react-i18next";
import type { RunningSession } from "../../../validation/records/runningSession";

/** Words what Discard would lose: a whole session, or what was done since it was reopened. */
export const useDiscardQuestion = (): ((running: RunningSession) => string) => {
  const { t } = useTranslation();
  return ({ session, reopened }) =>
    reopened
      ? t("log.discardAdditions", {
          shots: t("common.shots", { count: reopened.base.shots.length }),
        })
      : t("log.discardQuestion", { count: session.shots.length });
};
