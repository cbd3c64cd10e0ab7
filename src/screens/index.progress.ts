export * from "./achievements/Achievements";
export * from "./goal-form/GoalForm";
export * from "./goals/Goals";
export * from "./subscription/Subscription";
