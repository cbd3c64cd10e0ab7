import { makeRead } from "../../src/rules/read/makeRead";
import type { Session } from "../../src/validation/records/session";
import { MOST_COMPARED, type SessionWithRead } from "../../src/validation/records/sessionRead";
import type { Db } from "../db/tables";
import { loadSessions } from "./loadSessions";

/** Adds the read, against the shooter's log as it stands. The query is `comparableTo` in SQL. */
export const withRead = async (db: Db, session: Session): Promise<SessionWithRead> => {
  const rows = await db
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", session.userId)
    .where("startedAt", "<", session.startedAt)
    .where("discipline", "=", session.discipline)
    .where("type", "=", session.type)
    .where("shotCount", "=", session.shots.length)
    .orderBy("startedAt", "desc")
    .orderBy("id")
    .limit(MOST_COMPARED)
    .execute();
  const ids = rows.map(({ id }) => id);
  return { ...session, read: makeRead(session, await loadSessions(db, ids)) };
};
