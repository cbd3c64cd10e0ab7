import { useAwards, usePhotoSweep, useReminderAlarms, useSyncTriggers } from "../hooks";

/** What runs for as long as an account is open, whichever screen shows. */
export const BackgroundJobs = (): null => {
  useSyncTriggers();
  useAwards();
  useReminderAlarms();
  usePhotoSweep();
  return null;
};
