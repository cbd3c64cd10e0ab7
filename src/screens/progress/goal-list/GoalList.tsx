import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { GoalStanding } from "../../../rules/goals/progress";
import { EmptyLine } from "../../../components/empty-line/EmptyLine";
import { useWholeHistory } from "../../../hooks";
import { GoalCard } from "./GoalCard";

type Props = { standings: readonly GoalStanding[] };

/** Goals beside their results. Each opens its form. */
export const GoalList = ({ standings }: Props): ReactElement | undefined => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const history = useWholeHistory();
  if (standings.length === 0) return history.data && <EmptyLine message={t("goals.empty")} />;
  return (
    <>
      {standings.map((standing) => (
        <GoalCard
          key={standing.goal.id}
          standing={standing}
          onPress={() => navigate("GoalForm", { goalId: standing.goal.id })}
        />
      ))}
    </>
  );
};
