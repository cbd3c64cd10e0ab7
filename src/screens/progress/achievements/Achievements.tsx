import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EmptyLine, Fact, Loaded, Screen, Section, SessionCard } from "../../../components";
import { UpgradePrompt } from "../upgrade-prompt/UpgradePrompt";
import {
  usePaidAccess,
  useRecords,
  useSessionSummaries,
  useWholeHistory,
  useWorkspace,
} from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { badgesOf } from "../../../rules/achievements/badges";
import { personalBestsOf } from "../../../rules/achievements/bests";
import { streakOf } from "../../../rules/achievements/streak";
import { storedFactsOf } from "../../../services/awards/storedFacts";
import type { ScreenProps } from "../../../types/routes";
import { badgeCodeSchema } from "../../../validation/records/badge";

export const Achievements = ({ navigation }: ScreenProps<"Achievements">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const workspace = useWorkspace();
  const { now } = workspace;
  const goals = useRecords(workspace.goals);
  const sessions = useSessionSummaries();
  const history = useWholeHistory();
  const earned = useMemo(() => badgesOf(sessions, storedFactsOf, goals), [sessions, goals]);
  const streak = useMemo(() => streakOf(sessions, now()), [sessions, now]);
  const bests = useMemo(() => personalBestsOf(sessions), [sessions]);
  if (!usePaidAccess()) return <UpgradePrompt title={t("achievements.title")} />;
  return (
    <Screen title={t("achievements.title")}>
      <Loaded remote={history}>{() => null}</Loaded>
      <Section title={t("achievements.streak")}>
        {(["current", "longest"] as const).map((which) => (
          <Fact
            key={which}
            label={t(`achievements.${which}`)}
            value={t("achievements.weeks", { count: streak[which] })}
          />
        ))}
      </Section>
      <Section title={t("achievements.badges")}>
        {badgeCodeSchema.options.map((code) => {
          const earnedAt = earned[code];
          return (
            <Fact
              key={code}
              label={t(`achievements.names.${code}`)}
              value={earnedAt === undefined ? t("achievements.notEarned") : format.day(earnedAt)}
              tone={earnedAt === undefined ? "muted" : "normal"}
            />
          );
        })}
      </Section>
      <Section title={t("achievements.bests")}>
        {history.data && bests.length === 0 && <EmptyLine message={t("common.noSessions")} />}
        {bests.map((session) => (
          <SessionCard
            key={session.id}
            session={session}
            onPress={() => navigation.navigate("SessionRead", { sessionId: session.id })}
          />
        ))}
      </Section>
    </Screen>
  );
};
