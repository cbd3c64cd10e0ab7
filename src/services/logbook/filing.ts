import { finished } from "../../rules/session/running";
import { mergeSessions } from "../../rules/sync/mergeSessions";
import type { RunningSession } from "../../validation/records/runningSession";
import type { Session } from "../../validation/records/session";
import type { Records } from "../store/records";
import { parkIfCountedTwice } from "../sync/conflicts";

type Sessions = Records["sessions"];

/** Finish stores the session and then ends the running one. A kill between the two leaves both. */
export const isFiled = (sessions: Sessions, { session, reopened }: RunningSession): boolean =>
  sessions.row(reopened?.spareId ?? session.id) !== undefined;

/** Stores a reopened session, and gives it, only where the app has to ask about it. */
export const fileForChoice = (
  sessions: Sessions,
  { session, reopened }: RunningSession,
): Session | undefined => {
  const mine = finished(session);
  return reopened && parkIfCountedTwice(sessions, reopened.base, mine) ? mine : undefined;
};

/**
 * The session as Finish stores it. Sync may have changed or deleted a reopened one's finished
 * copy meanwhile; where the two cannot be one, this one is kept beside it under a new id.
 */
export const toFile = (sessions: Sessions, { session, reopened }: RunningSession): Session => {
  const mine = finished(session);
  if (!reopened || !sessions.row(mine.id)) return mine;
  const theirs = sessions.get(mine.id);
  const merged = theirs && mergeSessions(reopened.base, mine, theirs);
  return finished(merged ?? { ...mine, id: reopened.spareId });
};
