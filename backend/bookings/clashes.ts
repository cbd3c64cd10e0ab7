import { laneClash } from "../../src/rules/range/booking";
import { spanFrom, spanOver } from "../../src/rules/range/clubTime";
import { openingTimes } from "../../src/rules/range/openingTimes";
import type { Booking } from "../../src/validation/contract/bookings";
import type { Competition } from "../../src/validation/contract/competitions";
import type { Timetable } from "../../src/validation/contract/timetable";
import { PAGE_SIZE } from "../../src/validation/contract/wire";
import { relayLanesDuring } from "../competitions/queries";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { type BookingRow, bookingsDuring } from "./queries";
import { loadTimetable } from "./timetable";

/** Flags each booking that is not over and that a competition or the timetable has overtaken. */
export const flagClashes = async (
  db: Db,
  club: ClubRow,
  rows: readonly BookingRow[],
  now: number,
): Promise<Booking[]> => {
  if (rows.length === 0) return [];
  const { covers } = openingTimes(club.timezone, await loadTimetable(db, club.id));
  const relayLanes = await relayLanesDuring(db, club.id, spanOver(rows), now);
  const clashOf = (row: BookingRow): Booking["clash"] => {
    if (row.status === "cancelled" || row.end <= now) return null;
    if (relayLanes.some((held) => laneClash(row, held))) return "competition";
    return covers(row) ? null : "closed";
  };
  return rows.map((row) => ({ ...row, clash: clashOf(row) }));
};

const soonest = (rows: readonly BookingRow[], clash: Booking["clash"]): Booking[] =>
  rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, clash }));

export const clashesWithTimetable = async (
  db: Db,
  club: ClubRow,
  timetable: Timetable,
  now: number,
): Promise<Booking[]> => {
  const { covers } = openingTimes(club.timezone, timetable);
  const coming = await bookingsDuring(db, club.id, spanFrom(now));
  return soonest(
    coming.filter((row) => !covers(row)),
    "closed",
  );
};

export const clashesWithCompetition = async (
  db: Db,
  { id, clubId }: Competition,
  now: number,
): Promise<Booking[]> => {
  const held = await relayLanesDuring(db, clubId, spanFrom(now), now);
  const own = held.filter(({ competitionId }) => competitionId === id);
  if (own.length === 0) return [];
  const { start, end } = spanOver(own);
  const meanwhile = await bookingsDuring(db, clubId, { start: Math.max(start, now), end });
  return soonest(
    meanwhile.filter((row) => own.some((lane) => laneClash(row, lane))),
    "competition",
  );
};
