export const useSyncTriggers = (): void => {};
