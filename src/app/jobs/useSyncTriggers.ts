import { useEffect } from "react";
import { onChanceToConnect } from "../../services/device/onChanceToConnect";
import { useAccountState, useWorkspace } from "../../hooks/useServices";

/** Syncs at launch, after each edit, in the foreground, on reconnecting and after a new sign-in. */
export const useSyncTriggers = (): void => {
  const { sync, api } = useWorkspace();
  const { expired } = useAccountState();
  useEffect(() => {
    if (expired) {
      // A phone that was signed out can do no more than hear that its account was deleted.
      const ask = (): void => void api.getProfile().catch(() => {});
      ask();
      return onChanceToConnect(ask);
    }
    const stops = [sync.start(), onChanceToConnect(() => void sync.run())];
    return () => stops.forEach((stop) => stop());
  }, [sync, api, expired]);
};
