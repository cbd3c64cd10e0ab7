import { sql } from "kysely";
import { EARLIER_SESSIONS, type Watched } from "../../src/rules/club/triage";
import { currentMembers } from "../clubs/currentMembers";
import type { Db } from "../db/tables";
import { isTelling } from "../sessions/isTelling";

/**
 * The club's athletes by name, each with the sessions that Today compares: the last one since
 * `activeSince` that has earlier ones in its discipline, or else the last of all. It is one query,
 * which walks each athlete's index back from the newest session, and stops once it has enough.
 */
export const loadWatched = async (
  db: Db,
  clubId: string,
  activeSince: number,
  now: number,
): Promise<Watched[]> => {
  const telling = db.selectFrom("sessions").selectAll().where(isTelling(now));
  const rows = await db
    .with(
      (cte) => cte("athletes").materialized(),
      () =>
        currentMembers(db, clubId)
          .where("role", "=", "athlete")
          .select(["memberships.userId", "name"])
          .select(({ selectFrom, fn }) => {
            const last = selectFrom(telling.as("last"))
              .select("last.id")
              .whereRef("last.userId", "=", "memberships.userId")
              .orderBy("last.startedAt", "desc")
              .limit(1);
            const comparable = last
              .where("last.startedAt", ">=", activeSince)
              .where((session) =>
                session.exists(
                  session
                    .selectFrom(telling.as("earlier"))
                    .select("earlier.id")
                    .whereRef("earlier.userId", "=", "last.userId")
                    .whereRef("earlier.discipline", "=", "last.discipline")
                    .whereRef("earlier.startedAt", "<=", "last.startedAt")
                    .whereRef("earlier.id", "!=", "last.id"),
                ),
              );
            return fn.coalesce(comparable, last).as("lastId");
          }),
    )
    .with(
      (cte) => cte("spans").materialized(),
      (query) =>
        query
          .selectFrom("athletes")
          .leftJoin("sessions as last", "last.id", "athletes.lastId")
          .select(["athletes.userId", "name", "last.discipline"])
          .select(({ selectFrom, fn, lit }) =>
            fn
              .coalesce(
                selectFrom("sessions")
                  .select("sessions.startedAt")
                  .whereRef("sessions.userId", "=", "last.userId")
                  .whereRef("sessions.discipline", "=", "last.discipline")
                  .where(isTelling(now))
                  .orderBy("sessions.startedAt", "desc")
                  .limit(1)
                  .offset(EARLIER_SESSIONS),
                lit(0),
              )
              .as("since"),
          ),
    )
    .selectFrom("spans")
    .leftJoin("sessions", (join) =>
      join
        .onRef("sessions.userId", "=", "spans.userId")
        .onRef("sessions.startedAt", ">=", "spans.since")
        .onRef("sessions.discipline", "=", "spans.discipline")
        .on(isTelling(now)),
    )
    .select(["spans.userId", "name", "spans.discipline", "decimal", "startedAt", "shotCount"])
    .select((row) => {
      const leastDecimal = row.fn.min("decimal").over((over) => over.partitionBy("spans.userId"));
      const inWholeRings = row
        .selectFrom("shots")
        .whereRef("shots.sessionId", "=", "sessions.id")
        .where("sighter", "=", 0)
        .select(row.fn.sum<number>(sql`tenths - tenths % 10`).as("rings"));
      // Only a decimal session among whole-ring ones has its shots read.
      return row
        .case()
        .when("decimal", ">", leastDecimal)
        .then(inWholeRings)
        .else(row.ref("totalTenths"))
        .end()
        .as("totalTenths");
    })
    .orderBy(({ fn }) => fn("lower", ["name"]))
    .orderBy("spans.userId")
    .orderBy("startedAt", "desc")
    .execute();

  const athletes = new Map<string, Watched>();
  for (const { userId, name, discipline, decimal, startedAt, shotCount, totalTenths } of rows) {
    const athlete = athletes.get(userId) ?? { userId, name, sessions: [] };
    athletes.set(userId, athlete);
    if (discipline && startedAt !== null && shotCount !== null && totalTenths !== null)
      athlete.sessions.push({
        discipline,
        decimal: decimal === 1,
        startedAt,
        shotCount,
        totalTenths,
      });
  }
  return [...athletes.values()];
};
