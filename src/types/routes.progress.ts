export type ProgressRoutes = {
  Goals: undefined;
  /** Without a goal, it makes a new one. */
  GoalForm: { goalId: string } | undefined;
  Achievements: undefined;
  Subscription: undefined;
};
