import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/format";
import { scoringName } from "../../../i18n/scoringName";
import type { GoalStanding } from "../../../rules/goals/progress";
import { Card } from "../../../components/card/Card";
import { goalFigure } from "./goalFigure";

type Props = { standing: GoalStanding; onPress(): void };

export const GoalCard = ({ standing, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { goal, status, bestTenths } = standing;
  const lines = [
    scoringName(t, goal),
    bestTenths === undefined
      ? t("goals.noResult")
      : t("goals.bestResult", { result: goalFigure(format, goal, bestTenths) }),
    t("goals.due", { day: format.day(goal.deadline) }),
  ];
  return (
    <Card
      title={t(`goals.names.${goal.metric}`, {
        target: goalFigure(format, goal, goal.targetTenths),
        count: goal.shotCount ?? 0,
      })}
      figure={t(`goals.status.${status}`)}
      detail={lines.join("\n")}
      onPress={onPress}
    />
  );
};
