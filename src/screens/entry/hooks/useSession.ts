import { useRecord, useRunningSession, useWorkspace } from "../../../hooks";
import type { RunningSession } from "../../../validation/records/runningSession";
import type { Session } from "../../../validation/records/session";

type Found = { session: Session | undefined; running: RunningSession | undefined };

/** A session by its id, as the logbook finds it: the running one, or else the finished one. */
export const useSession = (sessionId: string): Found => {
  const current = useRunningSession();
  const finished = useRecord(useWorkspace().sessions, sessionId);
  const running = current?.session.id === sessionId ? current : undefined;
  return { session: running?.session ?? finished, running };
};
