import { comparableTo } from "../../rules/read/comparable";
import { makeRead } from "../../rules/read/makeRead";
import { summaryOf } from "../../rules/shots/scoring";
import type { Session } from "../../validation/records/session";
import type { SessionRead } from "../../validation/records/sessionRead";
import type { LiveRow } from "./collection";
import { sessionPacking, type StoredSession } from "./sessionPacking";

/** A session's read, against the log as it stands. Only the sessions compared are unpacked. */
export const readFromLog = (
  session: Session,
  log: readonly LiveRow<StoredSession>[],
): SessionRead => {
  const history = log.map((row) => row.data);
  return makeRead(session, comparableTo(summaryOf(session), history).map(sessionPacking.unpack));
};
