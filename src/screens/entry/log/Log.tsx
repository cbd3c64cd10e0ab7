import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import {
  AddButton,
  Button,
  ConfirmButton,
  EmptyLine,
  Loaded,
  Notice,
  Screen,
  Section,
  SessionCard,
  TreeMenu,
} from "../../../components";
import {
  useAccountState,
  useHistoryReach,
  useLatestSession,
  useRunningSession,
  useUndecidedSession,
  useWholeHistory,
  useWorkspace,
} from "../../../hooks";
import { useDiscardQuestion } from "../hooks/useDiscardQuestion";
import { useLogged } from "../hooks/useLogged";
import { FREE_HISTORY_DAYS } from "../../../rules/club/paidAccess";
import { summaryOf } from "../../../rules/shots/scoring";
import { MissedReminders } from "./MissedReminders";
import { RunningProgramme } from "./RunningProgramme";

export const Log = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { logbook, sessions } = useWorkspace();
  const { expired } = useAccountState();
  const focused = useIsFocused();
  const running = useRunningSession(focused);
  const { isOpen } = useHistoryReach();
  const runningId = running?.session.id;
  const latest = useLatestSession(
    focused,
    useCallback((session) => session.id !== runningId && isOpen(session), [isOpen, runningId]),
  );
  const history = useWholeHistory();
  const undecided = useUndecidedSession();
  const unwrap = useLogged();
  const discardQuestion = useDiscardQuestion();
  const resume = (): void => navigate("ShotEntry");

  const foot = running ? (
    <>
      <ConfirmButton
        label={t("common.discard")}
        question={discardQuestion(running)}
        onPress={() => unwrap(logbook.discard())}
      />
      <Button label={t("log.continue")} onPress={resume} className="flex-1" />
    </>
  ) : (
    <AddButton label={t("setup.title")} onPress={() => navigate("SessionSetup")} />
  );

  return (
    <Screen title={t("appName")} foot={foot}>
      {expired && (
        <Notice
          tone="caution"
          message={t("refusals.signedOut")}
          action={{ label: t("signIn.again"), onPress: () => navigate("SignInAgain") }}
        />
      )}
      {logbook.runningIsUnreadable() && <Notice tone="caution" message={t("log.unreadable")} />}
      {undecided && (
        <Notice
          tone="caution"
          message={t("sync.changedTwice")}
          action={{ label: t("sync.choose"), onPress: () => navigate("SyncStatus") }}
        />
      )}
      <MissedReminders />
      <RunningProgramme />
      {running && (
        <Section title={t("log.running")}>
          <SessionCard session={summaryOf(running.session)} onPress={resume} />
        </Section>
      )}
      {latest && (
        <Section title={t("log.latest")}>
          <SessionCard
            session={latest}
            onPress={() => navigate("SessionRead", { sessionId: latest.id })}
          />
        </Section>
      )}
      <Loaded remote={history}>
        {() =>
          !running &&
          !latest && (
            <EmptyLine
              message={
                sessions.list().length > 0
                  ? t("history.noneRecent", { days: FREE_HISTORY_DAYS })
                  : t("common.noSessions")
              }
            />
          )
        }
      </Loaded>
      <TreeMenu
        title={t("log.practice")}
        items={[
          { label: t("log.simulator"), onPress: () => navigate("Simulator") },
          { label: t("log.goals"), onPress: () => navigate("Goals") },
        ]}
      />
    </Screen>
  );
};
