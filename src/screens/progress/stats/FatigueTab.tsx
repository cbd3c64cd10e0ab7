import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyLine, Fact, LineGraph } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { numbered } from "../../../rules/stats/points";
import { fatigueOf, FEWEST_FOR_FATIGUE } from "../../../rules/stats/shotFigures";
import { type ChartProps, useUsualLength } from "./useShots";
import { UsualLength } from "./UsualLength";

export const FatigueTab = ({ sessions }: ChartProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const usual = useUsualLength(sessions, FEWEST_FOR_FATIGUE);
  const fatigue = fatigueOf(usual);
  if (!fatigue) return <EmptyLine message={t("stats.fatigue.empty")} />;
  const change = (fatigue.change >= 0.005 ? "+" : "") + format.number(fatigue.change, 2);
  return (
    <View className="gap-1">
      <Fact label={t("stats.fatigue.change")} value={t("stats.fatigue.perShot", { change })} />
      <LineGraph
        title={t("stats.fatigue.title")}
        across={t("stats.fatigue.across")}
        points={numbered(fatigue.byPosition)}
      />
      <Fact label={t("stats.fatigue.first")} value={format.number(fatigue.first, 2)} />
      <Fact label={t("stats.fatigue.last")} value={format.number(fatigue.last, 2)} />
      <UsualLength sessions={usual} />
    </View>
  );
};
