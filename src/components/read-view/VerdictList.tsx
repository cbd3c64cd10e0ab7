import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../i18n/format";
import type { Verdict } from "../../validation/records/verdict";
import { AppText } from "../app-text/AppText";
import { Section } from "../section/Section";

type Props = { verdicts: readonly Verdict[] };

/** What coaches wrote, newest first. */
export const VerdictList = ({ verdicts }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const format = useFormat();
  if (verdicts.length === 0) return null;
  return (
    <Section title={t("read.verdicts.title", { count: verdicts.length })}>
      {[...verdicts]
        .sort((a, b) => b.createdAt - a.createdAt)
        .map(({ id, text, coachName, createdAt }) => (
          <View key={id} className="gap-1 border-l-2 border-phosphor pl-3">
            <AppText>{text}</AppText>
            <AppText size="small" tone="muted">
              {t("read.verdicts.by", {
                name: coachName ?? t("read.verdicts.formerCoach"),
                day: format.day(createdAt),
              })}
            </AppText>
          </View>
        ))}
    </Section>
  );
};
