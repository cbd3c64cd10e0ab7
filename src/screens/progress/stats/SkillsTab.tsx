import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Fact } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { RADAR_SESSIONS, SKILLS, skillsOf } from "../../../rules/stats/skills";
import { Radar } from "./Radar";
import { type ChartProps, useShots } from "./useShots";

export const SkillsTab = ({ sessions }: ChartProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = useShots(sessions.slice(0, RADAR_SESSIONS));
  const skills = skillsOf(
    latest,
    latest.some(({ decimal }) => decimal),
  );
  const axes = SKILLS.map((skill) => ({
    name: t(`stats.skills.names.${skill}`),
    hint: t(`stats.skills.hints.${skill}`),
    value: skills[skill],
  }));
  return (
    <View className="gap-2">
      <AppText role="heading" aria-level={2} upper>
        {t("stats.skills.title")}
      </AppText>
      <Radar label={t("stats.skills.title")} axes={axes} />
      {axes.map(({ name, hint, value }) => (
        <View key={name}>
          <Fact
            label={name}
            value={value === undefined ? t("stats.skills.blank") : format.number(value)}
          />
          <AppText size="small" tone="muted">
            {hint}
          </AppText>
        </View>
      ))}
      <AppText>{t("stats.skills.basis", { count: latest.length })}</AppText>
    </View>
  );
};
