import { useMemo } from "react";
import { freeHistoryStart } from "../rules/read/history";
import type { SessionSummary } from "../validation/records/session";
import { usePaidAccess } from "./usePaidAccess";
import { useWorkspace } from "./useServices";
import { useRecords } from "./useStored";

type Reach = {
  isOpen(session: Pick<SessionSummary, "id" | "startedAt">): boolean;
  /** The ids of the sessions that a coach wrote on. */
  judged: Set<string>;
};

/** Which sessions History and Log show this user. */
export const useHistoryReach = (): Reach => {
  const { sessions, verdicts, now } = useWorkspace();
  const written = useRecords(verdicts);
  const from = usePaidAccess() ? 0 : freeHistoryStart(now());
  return useMemo(() => {
    const judged = new Set(written.map((verdict) => verdict.sessionId));
    // What was logged or edited lately stays too, so that a mistyped date can be mended.
    const isOpen: Reach["isOpen"] = ({ id, startedAt }) =>
      startedAt >= from || judged.has(id) || (sessions.row(id)?.editedAt ?? 0) >= from;
    return { isOpen, judged };
  }, [from, sessions, written]);
};
