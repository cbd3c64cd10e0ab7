import { useTranslation } from "react-i18next";
import { useWorkspace } from "../../../hooks";
import type { RunningSession } from "../../../validation/records/runningSession";

/** Words what Discard would lose: a whole session, or what its finished copy does not hold. */
export const useDiscardQuestion = (): ((running: RunningSession) => string) => {
  const { t } = useTranslation();
  const { sessions } = useWorkspace();
  return ({ session }) => {
    const copy = sessions.get(session.id);
    return copy
      ? t("log.discardAdditions", { shots: t("common.shots", { count: copy.shots.length }) })
      : t("log.discardQuestion", { count: session.shots.length });
  };
};
