export type ProgressRoutes = { Goals: undefined; Achievements: undefined; Subscription: undefined };
