import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Calls back when the phone joins a network, and when the app comes to the foreground. */
export const onChanceToConnect = (listener: () => void): (() => void) => {
  const subscriptions = [
    AppState.addEventListener("change", (state) => state === "active" && listener()),
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
