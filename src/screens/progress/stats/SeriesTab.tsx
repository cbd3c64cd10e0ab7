import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyLine, Fact, LineGraph } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { numbered } from "../../../rules/stats/points";
import { seriesProfileOf } from "../../../rules/stats/shotFigures";
import { type ChartProps, useShots } from "./useShots";

export const SeriesTab = ({ sessions }: ChartProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = seriesProfileOf(useShots(sessions));
  if (profile.length === 0) return <EmptyLine message={t("stats.series.empty")} />;
  return (
    <View className="gap-1">
      <LineGraph
        title={t("stats.series.title")}
        across={t("stats.series.across")}
        points={numbered(profile.map(({ average }) => average))}
      />
      {profile.map(({ average, sessions: count }, index) => (
        <Fact
          key={index}
          label={t("stats.series.name", { number: index + 1 })}
          value={t("stats.series.value", { average: format.number(average, 1), count })}
        />
      ))}
    </View>
  );
};
