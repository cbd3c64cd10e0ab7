import type { Db } from "../db/tables";
import { dropReminders } from "../sync/reminders";

export const cancelBookings = async (
  transaction: Db,
  bookings: readonly { id: string }[],
  now: number,
  byClub = false,
): Promise<void> => {
  const ids = bookings.map(({ id }) => id);
  if (ids.length === 0) return;
  await transaction
    .updateTable("bookings")
    .set({ status: "cancelled", cancelledByClubAt: byClub ? now : null })
    .where("id", "in", ids)
    .where("status", "=", "booked")
    .execute();
  await dropReminders(transaction, ids, now);
};
