export * from "./delete-account/DeleteAccount";
export * from "./sync-status/SyncStatus";
