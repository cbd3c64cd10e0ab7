import { useMemo, useSyncExternalStore } from "react";
import { useRecord, useWorkspace } from "../../../hooks";
import { readFromLog } from "../../../services/store/readFromLog";
import type { SessionWithRead } from "../../../validation/records/sessionRead";

/** A stored session, with a read that follows every change to the log. */
export const useSessionWithRead = (id: string): SessionWithRead | undefined => {
  const { sessions } = useWorkspace();
  const log = useSyncExternalStore(sessions.subscribe, sessions.list);
  const session = useRecord(sessions, id);
  return useMemo(() => session && { ...session, read: readFromLog(session, log) }, [session, log]);
};
