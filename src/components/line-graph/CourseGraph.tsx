import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../i18n/format";
import { condensed } from "../../rules/stats/points";
import type { Course } from "../../rules/stats/trend";
import { AppText } from "../app-text/AppText";
import { LineGraph } from "./LineGraph";

type Props = { title: string; course: Course };

/** One figure from session to session. */
export const CourseGraph = ({ title, course }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { points, runLength } = condensed(course.values);
  const [from, to] = [format.day(course.from), format.day(course.to)];
  return (
    <View>
      <LineGraph
        title={title}
        across={from === to ? t("stats.acrossDay", { day: to }) : t("stats.across", { from, to })}
        points={points}
      />
      {runLength > 1 && (
        <AppText size="small" className="text-center">
          {t("stats.condensed", { count: runLength })}
        </AppText>
      )}
    </View>
  );
};
