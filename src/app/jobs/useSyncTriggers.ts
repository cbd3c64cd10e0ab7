import { useEffect } from "react";
import { onChanceToConnect } from "../../services/device/onChanceToConnect";
import { useAccountState, useWorkspace } from "../../hooks/useServices";

/** Syncs at launch, after each edit, in the foreground, on reconnecting and after a new sign-in. */
export const useSyncTriggers = (): void => {
  const { sync } = useWorkspace();
  const { expired } = useAccountState();
  useEffect(() => {
    if (expired) return;
    const stops = [sync.start(), onChanceToConnect(() => void sync.run())];
    return () => stops.forEach((stop) => stop());
  }, [sync, expired]);
};
