import { notifier } from "../device/notifier";
import { onForeground } from "../device/onForeground";

const listeners = new Set<() => void>();

/** Calls back when the permission may have changed: after the prompt, and on return to the app. */
export const watchPermission = (listener: () => void): (() => void) => {
  listeners.add(listener);
  const stop = onForeground(listener);
  return () => {
    listeners.delete(listener);
    stop();
  };
};

/** Shows the system's prompt, unless the user has answered it for good. */
export const askToNotify = async (): Promise<void> => {
  if ((await notifier.permission()) !== "unasked") return;
  await notifier.ask();
  listeners.forEach((listener) => listener());
};
