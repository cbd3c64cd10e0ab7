import type { Session, SessionSummary, Shot } from "../../src/validation/records/session";
import type { Db, Tables } from "../db/tables";

export const summaryOfRow = (row: Tables["sessions"]): SessionSummary => ({
  ...row,
  decimal: row.decimal === 1,
});

const shotOfRow = (row: Tables["shots"]): Shot => {
  const { sessionId, sighter, index, x, y, estimated, sightsMoved, ...shot } = row;
  return {
    ...shot,
    innerTen: shot.innerTen === 1,
    position: x === null || y === null ? null : { x, y },
    ...(estimated === 1 && { estimated: true }),
    ...(sightsMoved === 1 && { sightsMoved: true }),
  };
};

/** Whole sessions, in the order of `ids` and without those that do not exist. Checks no access. */
export const loadSessions = async (db: Db, ids: readonly string[]): Promise<Session[]> => {
  if (ids.length === 0) return [];
  const heads = await db.selectFrom("sessions").selectAll().where("id", "in", ids).execute();
  const sessions = new Map<string, Session>();
  for (const row of heads) {
    const { shotCount, totalTenths, innerTens, ...head } = summaryOfRow(row);
    sessions.set(head.id, { ...head, shots: [], sighters: [] });
  }
  const shots = await db
    .selectFrom("shots")
    .selectAll()
    .where("sessionId", "in", ids)
    .orderBy("index")
    .execute();
  for (const shot of shots)
    sessions.get(shot.sessionId)?.[shot.sighter ? "sighters" : "shots"].push(shotOfRow(shot));
  return ids.flatMap((id) => sessions.get(id) ?? []);
};
