import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, CourseGraph, EmptyLine, Fact } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { consistencyOf } from "../../../rules/stats/shotFigures";
import { type ChartProps, useShots } from "./useShots";

export const ConsistencyTab = ({ sessions }: ChartProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const consistency = consistencyOf(useShots(sessions));
  if (!consistency) return <EmptyLine message={t("stats.consistency.empty")} />;
  return (
    <View className="gap-1">
      <CourseGraph title={t("stats.consistency.title")} course={consistency} />
      <Fact label={t("stats.latest")} value={format.number(consistency.latest, 2)} />
      <Fact label={t("stats.average")} value={format.number(consistency.average, 2)} />
      <AppText>{t("stats.consistency.hint")}</AppText>
    </View>
  );
};
