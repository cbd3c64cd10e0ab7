import { useMemo, useSyncExternalStore } from "react";
import { useContinuedSession, useRecord, useWorkspace } from "../../../hooks";
import { readFromLog } from "../../../services/store/readFromLog";
import type { SessionWithRead } from "../../../validation/records/sessionRead";

/** A stored or continued session, with a read that follows every change to the log. */
export const useSessionWithRead = (id: string): SessionWithRead | undefined => {
  const { sessions } = useWorkspace();
  const log = useSyncExternalStore(sessions.subscribe, sessions.list);
  const stored = useRecord(sessions, id);
  const continued = useContinuedSession();
  const session = continued?.id === id ? continued : stored;
  return useMemo(() => session && { ...session, read: readFromLog(session, log) }, [session, log]);
};
