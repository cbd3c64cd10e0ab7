import { spanFrom } from "../../src/rules/range/clubTime";
import { mergeTimetable } from "../../src/rules/range/mergeTimetable";
import { openingTimes } from "../../src/rules/range/openingTimes";
import {
  type Timetable,
  type TimetableSave,
  timetableSchema,
} from "../../src/validation/contract/timetable";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { bookingsDuring } from "./queries";
import { alignReminders } from "./reminders";
import { loadTimetable, replaceTimetable } from "./timetable";

export const saveTimetable = async (
  transaction: Db,
  club: ClubRow,
  save: TimetableSave,
  now: number,
): Promise<Timetable> => {
  const held = await loadTimetable(transaction, club.id);
  const merged = mergeTimetable(held, save);
  if (!timetableSchema.safeParse(merged).success)
    throw new Refusal(
      "invalid",
      {},
      "With the rows added meanwhile, the timetable would be too long",
    );
  if (save.askFirst) {
    if (held.hours.length > 0 && merged.hours.length === 0) throw new Refusal("opensAlways");
    const before = openingTimes(club.timezone, held);
    const after = openingTimes(club.timezone, merged);
    const coming = await bookingsDuring(transaction, club.id, spanFrom(now));
    const bookings = coming.filter((row) => before.covers(row) && !after.covers(row)).length;
    if (bookings > 0) throw new Refusal("shutsOutBookings", { bookings });
  }
  const timetable = await replaceTimetable(transaction, club.id, merged);
  await alignReminders(transaction, club, now);
  return timetable;
};
