import { useAwards } from "./useAwards";
import { useLastingStorage } from "./useLastingStorage";
import { usePhotoSweep } from "./usePhotoSweep";
import { useProgramme } from "./useProgramme";
import { useReminderAlarms } from "./useReminderAlarms";
import { useSyncTriggers } from "./useSyncTriggers";

/** What runs for as long as an account is open, whichever screen shows. */
export const BackgroundJobs = (): null => {
  useSyncTriggers();
  useAwards();
  useReminderAlarms();
  usePhotoSweep();
  useProgramme();
  useLastingStorage();
  return null;
};
