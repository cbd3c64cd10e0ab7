import { createContext, useContext } from "react";
import { openListOf } from "../../../rules/session/running";
import type { RunningSession, ShotList } from "../../../validation/records/runningSession";

/** The screen's one version of the session. Only the parts that read it are drawn again for a shot. */
export const LiveSession = createContext<RunningSession | undefined>(undefined);

/** The running session, with the list that new shots go to. */
export const useLive = (): RunningSession & { list: ShotList } => {
  const running = useContext(LiveSession);
  if (!running) throw new Error("This hook was called outside Shot entry");
  return { ...running, list: openListOf(running) };
};
