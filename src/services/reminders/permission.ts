import { AppState } from "react-native";
import { notifier } from "../device/notifier";

const listeners = new Set<() => void>();

/** Calls back when the permission may have changed: after the prompt, and on return to the app. */
export const watchPermission = (listener: () => void): (() => void) => {
  listeners.add(listener);
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => {
    listeners.delete(listener);
    foreground.remove();
  };
};

/** Shows the system's prompt, unless the user has answered it for good. */
export const askToNotify = async (): Promise<void> => {
  if ((await notifier.permission()) !== "unasked") return;
  await notifier.ask();
  listeners.forEach((listener) => listener());
};
