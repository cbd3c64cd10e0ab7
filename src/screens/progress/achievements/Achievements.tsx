import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EmptyLine, Fact, Screen, Section, SessionCard } from "../../../components";
import { UpgradePrompt } from "../upgrade-prompt/UpgradePrompt";
import { usePaidAccess, useRecords, useSessionSummaries, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { personalBestsOf } from "../../../rules/achievements/bests";
import { streakOf } from "../../../rules/achievements/streak";
import type { ScreenProps } from "../../../types/routes";
import { badgeCodeSchema } from "../../../validation/records/badge";

export const Achievements = ({ navigation }: ScreenProps<"Achievements">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { badges, now } = useWorkspace();
  const earned = useRecords(badges);
  const sessions = useSessionSummaries();
  const streak = useMemo(() => streakOf(sessions, now()), [sessions, now]);
  const bests = useMemo(() => personalBestsOf(sessions), [sessions]);
  if (!usePaidAccess()) return <UpgradePrompt title={t("achievements.title")} />;
  return (
    <Screen title={t("achievements.title")}>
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
          const badge = earned.find((held) => held.code === code);
          return (
            <Fact
              key={code}
              label={t(`achievements.names.${code}`)}
              value={badge ? format.day(badge.earnedAt) : t("achievements.notEarned")}
              tone={badge ? "normal" : "muted"}
            />
          );
        })}
      </Section>
      <Section title={t("achievements.bests")}>
        {bests.length === 0 && <EmptyLine message={t("common.noSessions")} />}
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
