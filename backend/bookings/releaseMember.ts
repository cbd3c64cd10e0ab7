import type { Db } from "../db/tables";
import { dropReminders } from "../sync/reminders";
import { cancelBookings } from "./cancelBookings";

/**
 * Frees what someone held in a club that they are leaving: future bookings, places in draft
 * competitions, and the reminders of both bookings and fees. The fees stay on the club's books.
 */
export const releaseMember = async (
  transaction: Db,
  { clubId, userId }: { clubId: string; userId: string },
  now: number,
): Promise<void> => {
  const future = await transaction
    .selectFrom("bookings")
    .select("id")
    .where((row) => row.and({ clubId, userId, status: "booked" }))
    .where("start", ">", now)
    .execute();
  await cancelBookings(transaction, future, now);

  const fees = await transaction
    .selectFrom("fees")
    .select("id")
    .where((row) => row.and({ clubId, userId }))
    .execute();
  await dropReminders(
    transaction,
    fees.map(({ id }) => id),
    now,
  );

  const drafts = transaction
    .selectFrom("competitions")
    .select("id")
    .where((row) => row.and({ clubId, status: "draft" }));
  await transaction
    .deleteFrom("entries")
    .where("userId", "=", userId)
    .where("competitionId", "in", drafts)
    .execute();
};
