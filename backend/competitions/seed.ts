import { sql } from "kysely";
import { instantAt, isSkipped } from "../../src/rules/range/clubTime";
import { type Form, SEEDING_SESSIONS, seedRelays } from "../../src/rules/range/seeding";
import type { Competition } from "../../src/validation/contract/competitions";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { requireDraft, requireLanes } from "./draft";
import { moveTo } from "./queries";

/** Every entry in order of name, with its sums over the entrant's latest sessions. */
const entriesWithForm = (
  db: Db,
  { id, discipline }: Competition,
): Promise<(Form & { id: string })[]> =>
  db
    .with("history", (query) =>
      query
        .selectFrom("entries")
        .innerJoin("sessions", "sessions.userId", "entries.userId")
        .where((row) => row.and({ competitionId: id, discipline, status: "finished" }))
        .where("shotCount", ">", 0)
        .select(({ fn }) => [
          "entries.id as entryId",
          "sessions.id as sessionId",
          fn
            .agg<number>("row_number")
            .over((over) =>
              over.partitionBy("entries.id").orderBy("startedAt", "desc").orderBy("sessions.id"),
            )
            .as("recency"),
        ]),
    )
    .with("form", (query) =>
      query
        .selectFrom("history")
        .innerJoin("shots", "shots.sessionId", "history.sessionId")
        .where("recency", "<=", SEEDING_SESSIONS)
        .where("sighter", "=", 0)
        .groupBy("entryId")
        .select(({ fn }) => [
          "entryId",
          fn.countAll<number>().as("shots"),
          // Both databases truncate when they divide integers.
          fn.sum<number>(sql`tenths / 10`).as("rings"),
          fn.sum<number>("innerTen").as("innerTens"),
        ]),
    )
    .selectFrom("entries")
    .leftJoin("form", "form.entryId", "entries.id")
    .leftJoin("users", "users.id", "entries.userId")
    .where("competitionId", "=", id)
    .select(({ fn, lit }) => [
      "entries.id",
      fn.coalesce("form.shots", lit(0)).as("shots"),
      fn.coalesce("form.rings", lit(0)).as("rings"),
      fn.coalesce("form.innerTens", lit(0)).as("innerTens"),
    ])
    .orderBy("users.name")
    .orderBy("entries.id")
    .execute();

export const seed = async (
  transaction: Db,
  competition: Competition,
  club: ClubRow,
): Promise<Competition> => {
  requireDraft(competition);
  requireLanes(club, competition.relaySize);
  if (competition.entrants === 0) throw new Refusal("noEntrants");
  const first = { date: competition.date, time: competition.firstStart };
  if (isSkipped(club.timezone, first)) throw new Refusal("timeSkipped", { dates: [first.date] });

  const places = seedRelays(
    await entriesWithForm(transaction, competition),
    competition.relaySize,
    instantAt(club.timezone, first),
  );
  // Every row exists, so this is one statement that updates each with its own values.
  await transaction
    .insertInto("entries")
    .values(
      places.map(({ id, relay, lane, startTime }) => ({
        id,
        competitionId: competition.id,
        relay,
        lane,
        startTime,
      })),
    )
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(({ ref }) => ({
        relay: ref("excluded.relay"),
        lane: ref("excluded.lane"),
        startTime: ref("excluded.startTime"),
      })),
    )
    .execute();
  return moveTo(transaction, competition, "seeded");
};
