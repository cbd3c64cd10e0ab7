import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let holds = 0;

/** Keeps the screen on until the result is called. A browser may refuse, and then the screen sleeps. */
export const holdAwake = (): (() => void) => {
  const tag = `hold-${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
};
