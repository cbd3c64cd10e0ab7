export const useReminderAlarms = (): void => {};
