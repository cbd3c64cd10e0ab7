import { addNetworkStateListener } from "expo-network";
import { onForeground } from "./onForeground";

/** Calls back when the phone joins a network, and when the app comes to the foreground. */
export const onChanceToConnect = (listener: () => void): (() => void) => {
  const stopWatchingApp = onForeground(listener);
  const network = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => {
    stopWatchingApp();
    network.remove();
  };
};
