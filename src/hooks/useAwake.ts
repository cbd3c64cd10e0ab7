import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** Keeps the screen on. A browser may refuse, and then the screen sleeps as it always does. */
export const useAwake = (): void => {
  const tag = useId();
  useEffect(() => {
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag]);
};
