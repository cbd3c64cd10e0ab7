import type { Db } from "../db/tables";
import { dropReminders } from "../sync/reminders";

export const cancelBookings = async (
  transaction: Db,
  bookings: readonly { id: string }[],
  now: number,
): Promise<void> => {
  const ids = bookings.map(({ id }) => id);
  if (ids.length === 0) return;
  await transaction
    .updateTable("bookings")
    .set({ status: "cancelled" })
    .where("id", "in", ids)
    .execute();
  await dropReminders(transaction, ids, now);
};
