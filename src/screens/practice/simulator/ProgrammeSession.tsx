import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, flash, SessionCard } from "../../../components";
import {
  useLocalChange,
  useProfile,
  useRunningSession,
  useSimulator,
  useWorkspace,
} from "../../../hooks";
import { summaryOf } from "../../../rules/shots/scoring";
import type { Moment } from "../../../rules/simulator/run";

/** Starts the session that logs the programme, or leads to the one that is running. */
export const ProgrammeSession = ({ moment }: { moment: Moment }): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { logbook } = useWorkspace();
  const { hand } = useProfile();
  const simulator = useSimulator();
  const change = useLocalChange();
  const session = useRunningSession(useIsFocused())?.session;

  const start = (): void => {
    const logged = logbook.start({ ...moment.plan, hand });
    if (logged.fault !== undefined) flash(t("failures.writeFailed"));
    else if (change(() => simulator.adopt(logged.session.id))) navigate("ShotEntry");
  };

  if (!session) return <Button label={t("simulator.logShots")} onPress={start} />;
  return (
    <>
      <SessionCard session={summaryOf(session)} onPress={() => navigate("ShotEntry")} />
      {session.id !== moment.sessionId && <AppText>{t("simulator.otherSession")}</AppText>}
    </>
  );
};
