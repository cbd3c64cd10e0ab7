import { AppState, type AppStateStatus } from "react-native";

export const inForeground = (): boolean => AppState.currentState !== "background";

/** Calls back each time that the app comes to the front or leaves it. */
export const onAppState = (listener: (state: AppStateStatus) => void): (() => void) => {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
};

/** Calls back each time that the app comes to the front. */
export const onForeground = (listener: () => void): (() => void) =>
  onAppState((state) => state === "active" && listener());
