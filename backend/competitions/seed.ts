import { laneClash } from "../../src/rules/range/booking";
import { instantAt, isSkipped, spanOver } from "../../src/rules/range/clubTime";
import { openingTimes } from "../../src/rules/range/openingTimes";
import { RELAY_MS, seedRelays } from "../../src/rules/range/seeding";
import type { Competition } from "../../src/validation/contract/competitions";
import { loadTimetable } from "../bookings/timetable";
import { currentMembers } from "../clubs/currentMembers";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { requireDraft } from "./draft";
import { loadEntrants } from "./loadEntrants";
import { moveTo, relayLanesDuring } from "./queries";
import { requireNoResults } from "./results";

/** Bookings give way to a competition, and are flagged. Another competition does not. */
export const seed = async (
  transaction: Db,
  competition: Competition,
  club: ClubRow,
  { now, askFirst }: { now: number; askFirst?: boolean },
): Promise<Competition> => {
  requireDraft(competition);
  if (competition.entrants === 0) throw new Refusal("noEntrants");
  const first = { date: competition.date, time: competition.firstStart };
  if (isSkipped(club.timezone, first)) throw new Refusal("timeSkipped", { dates: [first.date] });

  const places = seedRelays(
    await loadEntrants(transaction, competition, now),
    competition.relaySize,
    instantAt(club.timezone, first),
  );
  const wanted = places.map(({ lane, startTime: start }) => ({
    lane,
    start,
    end: start + RELAY_MS,
  }));
  const taken = await relayLanesDuring(transaction, club.id, spanOver(wanted), now);
  const rival = taken.find((held) => wanted.some((place) => laneClash(place, held)));
  if (rival) throw new Refusal("relaysClash", { name: rival.competitionName });
  if (askFirst) {
    const { covers } = openingTimes(club.timezone, await loadTimetable(transaction, club.id));
    if (!wanted.every(covers)) throw new Refusal("relaysWhileClosed");
  }

  // Every row exists, so this is one statement that updates each with its own values.
  await transaction
    .insertInto("entries")
    .values(places.map((place) => ({ ...place, competitionId: competition.id })))
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(({ ref }) => ({
        relay: ref("excluded.relay"),
        lane: ref("excluded.lane"),
        startTime: ref("excluded.startTime"),
        average: ref("excluded.average"),
      })),
    )
    .execute();
  return moveTo(transaction, competition, "seeded");
};

/** A draft holds only current members, so whoever has left since the seeding is dropped. */
export const unseed = async (transaction: Db, competition: Competition): Promise<Competition> => {
  requireNoResults(competition);
  const members = currentMembers(transaction, competition.clubId).select("userId");
  const dropped = await transaction
    .deleteFrom("entries")
    .where("competitionId", "=", competition.id)
    .where((row) => row("userId", "is", null).or("userId", "not in", members))
    .returning("id")
    .execute();
  await transaction
    .updateTable("entries")
    .set({ relay: null, lane: null, startTime: null, average: null })
    .where("competitionId", "=", competition.id)
    .execute();
  const entrants = competition.entrants - dropped.length;
  return moveTo(transaction, { ...competition, entrants }, "draft");
};
