import { AppState } from "react-native";

/** Calls back each time that the app comes to the front. */
export const onForeground = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
};
