import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddButton } from "../../../components";
import { GoalList } from "../goal-list/GoalList";
import { useGoalStandings } from "../hooks/useGoalStandings";

export const GoalsTab = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <GoalList standings={useGoalStandings()} />
      <View className="flex-row">
        <AddButton label={t("goals.new")} onPress={() => navigate("GoalForm")} />
      </View>
    </>
  );
};
