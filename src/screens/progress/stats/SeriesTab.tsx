import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyLine, Fact, LineGraph } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { SERIES_LENGTH } from "../../../rules/shots/scoring";
import { numbered } from "../../../rules/stats/points";
import { seriesProfileOf } from "../../../rules/stats/shotFigures";
import { type ChartProps, useUsualLength } from "./useShots";
import { UsualLength } from "./UsualLength";

export const SeriesTab = ({ sessions }: ChartProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const usual = useUsualLength(sessions, SERIES_LENGTH);
  const profile = seriesProfileOf(usual);
  if (profile.length === 0) return <EmptyLine message={t("stats.series.empty")} />;
  return (
    <View className="gap-1">
      <LineGraph
        title={t("stats.series.title")}
        across={t("stats.series.across")}
        points={numbered(profile)}
      />
      <UsualLength sessions={usual} />
      {profile.map((average, index) => (
        <Fact
          key={index}
          label={t("stats.series.name", { number: index + 1 })}
          value={format.number(average, 1)}
        />
      ))}
    </View>
  );
};
