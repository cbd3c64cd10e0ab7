import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { onForeground } from "./onForeground";

let holds = 0;

const hold = (): (() => void) => {
  const tag = `hold-${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
};

/** Keeps the screen on until the result is called. A browser may refuse, and then the screen sleeps. */
export const holdAwake = (): (() => void) => {
  let release = hold();
  // A browser ends the hold whenever its page is hidden.
  const stopRenewing = onForeground(() => {
    release();
    release = hold();
  });
  return () => {
    stopRenewing();
    release();
  };
};
