import type { TFunction } from "i18next";
import { createContext, useContext } from "react";
import type { Format } from "../../../i18n/format";
import type { RunningSession, ShotList } from "../../../validation/records/runningSession";

/** The running session, the list that new shots go to, and the words, looked up once for each shot. */
type Live = RunningSession & { list: ShotList; t: TFunction; format: Format };

/** The screen's one version of the session. Only the parts that read it are drawn again for a shot. */
export const LiveSession = createContext<Live | undefined>(undefined);

export const useLive = (): Live => {
  const live = useContext(LiveSession);
  if (!live) throw new Error("This hook was called outside Shot entry");
  return live;
};
