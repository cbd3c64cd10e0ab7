export type SyncRoutes = { SyncStatus: undefined; DeleteAccount: undefined };
