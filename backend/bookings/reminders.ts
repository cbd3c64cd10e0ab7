import { bookingReminderAt } from "../../src/rules/range/booking";
import { spanFrom } from "../../src/rules/range/clubTime";
import { openingTimes } from "../../src/rules/range/openingTimes";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { dropReminders, putReminders } from "../sync/reminders";
import { type BookingRow, heldDuring } from "./queries";
import { loadTimetable } from "./timetable";

export const remindOf = async (
  transaction: Db,
  bookings: readonly Pick<BookingRow, "id" | "userId" | "start">[],
  now: number,
): Promise<void> => {
  const reminders = bookings.flatMap(({ id, userId, start }) => {
    const fireAt = bookingReminderAt(start, now);
    return userId && fireAt !== undefined
      ? { id, userId, fireAt, kind: "booking" as const, sent: false }
      : [];
  });
  await putReminders(transaction, reminders, now);
};

/** After a change of timetable or time zone: a booking has a reminder only if the range is open. */
export const alignReminders = async (
  transaction: Db,
  club: ClubRow,
  now: number,
): Promise<void> => {
  const { covers } = openingTimes(club.timezone, await loadTimetable(transaction, club.id));
  const coming = await transaction
    .selectFrom("bookings")
    .leftJoin("reminders", "reminders.id", "bookings.id")
    .select(["bookings.id", "bookings.userId", "start", "end", "fireAt"])
    .where("clubId", "=", club.id)
    .where(heldDuring(spanFrom(now)))
    .execute();
  const shutOut = coming.filter((booking) => booking.fireAt !== null && !covers(booking));
  const letIn = coming.filter((booking) => booking.fireAt === null && covers(booking));
  await dropReminders(
    transaction,
    shutOut.map(({ id }) => id),
    now,
  );
  await remindOf(transaction, letIn, now);
};
