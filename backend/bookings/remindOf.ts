import { bookingReminderAt } from "../../src/rules/range/booking";
import type { Db } from "../db/tables";
import { putReminder } from "../sync/reminders";
import type { BookingRow } from "./queries";

export const remindOf = async (
  transaction: Db,
  bookings: readonly Pick<BookingRow, "id" | "userId" | "start">[],
  now: number,
): Promise<void> => {
  for (const { id, userId, start } of bookings) {
    const fireAt = bookingReminderAt(start, now);
    if (userId && fireAt !== undefined)
      await putReminder(transaction, { id, userId, fireAt, kind: "booking", sent: false }, now);
  }
};
