export type ReadRoutes = { SessionRead: { sessionId: string } };
