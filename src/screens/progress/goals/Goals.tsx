import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, Loaded, Screen } from "../../../components";
import { useSyncOnFocus, useWholeHistory } from "../../../hooks";
import { GoalList } from "../goal-list/GoalList";
import { useGoalStandings } from "../hooks/useGoalStandings";
import type { ScreenProps } from "../../../types/routes";

export const Goals = ({ navigation }: ScreenProps<"Goals">): ReactElement => {
  const { t } = useTranslation();
  useSyncOnFocus();
  return (
    <Screen
      title={t("goals.title")}
      foot={<AddButton label={t("goals.new")} onPress={() => navigation.navigate("GoalForm")} />}
    >
      <Loaded remote={useWholeHistory()}>{() => null}</Loaded>
      <GoalList standings={useGoalStandings()} />
    </Screen>
  );
};
