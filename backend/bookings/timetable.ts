import { spanFrom } from "../../src/rules/range/clubTime";
import { openingTimes } from "../../src/rules/range/openingTimes";
import type { Timetable } from "../../src/validation/contract/timetable";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { dropReminders } from "../sync/reminders";
import { bookingsDuring } from "./queries";
import { remindOf } from "./remindOf";

export const loadTimetable = async (db: Db, clubId: string): Promise<Timetable> => {
  const hours = await db
    .selectFrom("openHours")
    .select(["weekday", "opens", "closes"])
    .distinct()
    .where("clubId", "=", clubId)
    .orderBy("weekday")
    .orderBy("opens")
    .execute();
  const closed = await db
    .selectFrom("closedDates")
    .select("date")
    .where("clubId", "=", clubId)
    .orderBy("date")
    .execute();
  return { hours, closedDates: closed.map(({ date }) => date) };
};

/** A booking that the change shuts out loses its reminder, and one that it lets in regains it. */
export const replaceTimetable = async (
  transaction: Db,
  { id: clubId, timezone }: ClubRow,
  { hours, closedDates }: Timetable,
  now: number,
): Promise<Timetable> => {
  const before = openingTimes(timezone, await loadTimetable(transaction, clubId));
  const after = openingTimes(timezone, { hours, closedDates });
  const coming = await bookingsDuring(transaction, clubId, spanFrom(now));
  const touched = coming.filter((booking) => before.covers(booking) !== after.covers(booking));
  await dropReminders(
    transaction,
    touched.map(({ id }) => id),
    now,
  );
  await remindOf(transaction, touched.filter(after.covers), now);

  await transaction.deleteFrom("openHours").where("clubId", "=", clubId).execute();
  await transaction.deleteFrom("closedDates").where("clubId", "=", clubId).execute();
  const open = hours.map((opening) => ({ ...opening, clubId }));
  const closed = [...new Set(closedDates)].map((date) => ({ date, clubId }));
  if (open.length > 0) await transaction.insertInto("openHours").values(open).execute();
  if (closed.length > 0) await transaction.insertInto("closedDates").values(closed).execute();
  return loadTimetable(transaction, clubId);
};
