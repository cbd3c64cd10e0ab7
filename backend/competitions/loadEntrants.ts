import { type Result, SEEDING_SESSIONS } from "../../src/rules/range/seeding";
import type { Competition } from "../../src/validation/contract/competitions";
import type { Db } from "../db/tables";
import { isTelling } from "../sessions/isTelling";

type Entrant = { id: string; results: Result[] };

/** Every entry in order of name, with the entrant's latest results in the discipline. */
export const loadEntrants = async (
  db: Db,
  { id, discipline }: Competition,
  now: number,
): Promise<Entrant[]> => {
  const entries = db.selectFrom("entries").where("competitionId", "=", id);
  const history = entries
    .innerJoin("sessions", "sessions.userId", "entries.userId")
    .where("discipline", "=", discipline)
    .where(isTelling(now))
    .select(["entries.id as entryId", "decimal", "shotCount", "totalTenths", "innerTens"])
    .select(({ fn }) =>
      fn
        .agg<number>("row_number")
        .over((over) =>
          over.partitionBy("entries.id").orderBy("startedAt", "desc").orderBy("sessions.id"),
        )
        .as("recency"),
    );
  const latest = await db
    .selectFrom(history.as("history"))
    .selectAll()
    .where("recency", "<=", SEEDING_SESSIONS)
    .execute();
  const byName = await entries
    .leftJoin("users", "users.id", "entries.userId")
    .select("entries.id")
    .orderBy("users.name")
    .orderBy("entries.id")
    .execute();

  const entrants = new Map(byName.map(({ id }): [string, Entrant] => [id, { id, results: [] }]));
  for (const { entryId, decimal, ...result } of latest)
    entrants.get(entryId)?.results.push({ ...result, decimal: decimal === 1 });
  return [...entrants.values()];
};
