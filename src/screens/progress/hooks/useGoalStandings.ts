import { useMemo } from "react";
import { type GoalStanding, standingsOf } from "../../../rules/goals/progress";
import { storedFactsOf } from "../../../services/awards/storedFacts";
import { useWorkspace } from "../../../hooks/useServices";
import { useRecords, useSessionSummaries } from "../../../hooks/useStored";

export const useGoalStandings = (): GoalStanding[] => {
  const workspace = useWorkspace();
  const goals = useRecords(workspace.goals);
  const sessions = useSessionSummaries();
  return useMemo(
    () => standingsOf(goals, sessions, storedFactsOf, workspace.now()),
    [goals, sessions, workspace],
  );
};
