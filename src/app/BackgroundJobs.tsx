import { useAwards } from "../hooks/useAwards";
import { usePhotoSweep } from "../hooks/usePhotoSweep";
import { useReminderAlarms } from "../hooks/useReminderAlarms";
import { useSyncTriggers } from "../hooks/useSyncTriggers";

/** What runs for as long as an account is open, whichever screen shows. */
export const BackgroundJobs = (): null => {
  useSyncTriggers();
  useAwards();
  useReminderAlarms();
  usePhotoSweep();
  return null;
};
