import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { isUnanswered } from "../services/api/failure";
import { onChanceToConnect } from "../services/device/onChanceToConnect";
import { inForeground } from "../services/device/onForeground";
import { SignedInContext } from "./useServices";

const PROBE_MS = 5000;

/**
 * After a call that the server did not answer, calls back once it answers again. It has to ask,
 * since a weak signal or a restarted server comes back without any word from the phone.
 */
export const useReconnection = (
  failure: Error | null,
  onReconnected: (failure: Error) => void,
): void => {
  const api = useContext(SignedInContext)?.workspace.api;
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!api || !failure || !isUnanswered(failure)) return undefined;
    let waiting = true;
    const probe = async (): Promise<void> => {
      if (!inForeground() || navigation?.isFocused() === false) return;
      const outcome = await api.getProfile().catch((error: unknown) => error);
      if (waiting && !isUnanswered(outcome)) onReconnected(failure);
    };
    const timer = setInterval(() => void probe(), PROBE_MS);
    const stopWatching = onChanceToConnect(() => void probe());
    return () => {
      waiting = false;
      clearInterval(timer);
      stopWatching();
    };
  }, [api, navigation, failure, onReconnected]);
};
