import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { goalFigure } from "../goal-list/goalFigure";
import { usePreferences, useProfile, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { LIMITS } from "../../../validation/basics";
import type { Goal } from "../../../validation/records/goal";
import type { GoalFormValues } from "./goalFormSchema";

const DAY = "yyyy-MM-dd";

/** The goal as text, or a new one for what the user last shot, due in a month. */
export const useGoalDefaults = (goal: Goal | undefined): GoalFormValues => {
  const format = useFormat();
  const { discipline: usual } = useProfile();
  const [{ lastPlan }] = usePreferences();
  const { now } = useWorkspace();
  const { discipline, decimal } = goal ??
    lastPlan ?? { discipline: usual, decimal: usual === "rifle" };
  return {
    discipline,
    decimal,
    metric: goal?.metric ?? "total",
    shotCount: String(goal?.shotCount ?? LIMITS.maxPlannedShots),
    target: goal ? goalFigure(format, goal, goal.targetTenths) : "",
    from: goal?.from ?? lightFormat(now(), DAY),
    deadline: goal?.deadline ?? lightFormat(addMonths(now(), 1), DAY),
  };
};
