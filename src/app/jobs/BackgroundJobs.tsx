import { useAwards } from "./useAwards";
import { usePhotoSweep } from "./usePhotoSweep";
import { useReminderAlarms } from "./useReminderAlarms";
import { useSyncTriggers } from "./useSyncTriggers";

/** What runs for as long as an account is open, whichever screen shows. */
export const BackgroundJobs = (): null => {
  useSyncTriggers();
  useAwards();
  useReminderAlarms();
  usePhotoSweep();
  return null;
};
