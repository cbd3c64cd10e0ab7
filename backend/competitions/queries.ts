import type { AliasableExpression, SelectQueryBuilder } from "kysely";
import type { Span } from "../../src/rules/range/clubTime";
import { RELAY_MS } from "../../src/rules/range/seeding";
import type { RelayLane } from "../../src/validation/contract/bookings";
import type { Competition } from "../../src/validation/contract/competitions";
import type { Db, Tables } from "../db/tables";
import { found } from "../http/refusal";

export const competitionsOf = (
  db: Db,
  clubId: string,
): SelectQueryBuilder<Tables, "competitions", Competition> =>
  db
    .selectFrom("competitions")
    .selectAll()
    .select(({ selectFrom }) => {
      const count = (column: "id" | "total"): AliasableExpression<number> =>
        selectFrom("entries")
          .whereRef("entries.competitionId", "=", "competitions.id")
          .select(({ fn }) => fn.count<number>(`entries.${column}`).as("count"))
          .$asScalar()
          .$notNull();
      return [count("id").as("entrants"), count("total").as("totals")];
    })
    .where("clubId", "=", clubId);

export const findCompetition = async (db: Db, clubId: string, id: string): Promise<Competition> =>
  found(await competitionsOf(db, clubId).where("id", "=", id).executeTakeFirst());

/** The lanes that a club's competitions hold. Closing one frees the relays that have yet to start. */
export const relayLanesDuring = async (
  db: Db,
  clubId: string,
  { start, end }: Span,
  now: number,
): Promise<RelayLane[]> => {
  const places = await db
    .selectFrom("competitions")
    .innerJoin("entries", "entries.competitionId", "competitions.id")
    .select(["competitionId", "name as competitionName", "relay", "lane", "startTime as start"])
    .where("clubId", "=", clubId)
    .where("startTime", ">", start - RELAY_MS)
    .where("startTime", "<", end)
    .where((row) => row("status", "!=", "closed").or("startTime", "<=", now))
    .orderBy("startTime")
    .orderBy("lane")
    .$narrowType<{ relay: number; lane: number; start: number }>()
    .execute();
  return places.map((place) => ({ ...place, end: place.start + RELAY_MS }));
};

export const moveTo = async (
  transaction: Db,
  competition: Competition,
  status: Competition["status"],
): Promise<Competition> => {
  await transaction
    .updateTable("competitions")
    .set({ status })
    .where("id", "=", competition.id)
    .execute();
  return { ...competition, status };
};
