import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../i18n/format";
import { trendOf } from "../../rules/stats/trend";
import type { SessionSummary } from "../../validation/records/session";
import { EmptyLine } from "../empty-line/EmptyLine";
import { Fact } from "../fact/Fact";
import { CourseGraph } from "../line-graph/CourseGraph";

type Props = {
  /** Of one discipline and scoring mode, in any order. */
  sessions: readonly Pick<SessionSummary, "startedAt" | "shotCount" | "totalTenths">[];
};

export const TrendChart = ({ sessions }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const trend = trendOf(sessions);
  if (!trend) return <EmptyLine message={t("stats.trend.empty")} />;
  return (
    <View className="gap-2">
      <CourseGraph title={t("stats.trend.title")} course={trend} />
      <View className="gap-1">
        <Fact label={t("stats.latest")} value={format.number(trend.latest, 2)} />
        <Fact label={t("stats.average")} value={format.number(trend.average, 2)} />
        <Fact label={t("stats.best")} value={format.number(trend.best, 2)} />
        <Fact label={t("stats.sessions")} value={format.number(sessions.length)} />
      </View>
    </View>
  );
};
