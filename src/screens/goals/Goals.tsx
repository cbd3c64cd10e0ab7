import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, GoalList, Screen } from "../../components";
import { useGoalStandings } from "../../hooks";
import type { ScreenProps } from "../../types/routes";

export const Goals = ({ navigation }: ScreenProps<"Goals">): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("goals.title")}
      foot={<AddButton label={t("goals.new")} onPress={() => navigation.navigate("GoalForm")} />}
    >
      <GoalList standings={useGoalStandings()} />
    </Screen>
  );
};
