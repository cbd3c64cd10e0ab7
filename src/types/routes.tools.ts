export type ToolRoutes = { Simulator: undefined; Reminders: undefined };
