import { releaseMember } from "../bookings/releaseMember";
import type { Db } from "../db/tables";
import { currentMembers } from "./currentMembers";
import { handOver, passOwnership } from "./handOver";
import { lockClubBy } from "./lockClub";

/**
 * Ends the user's membership, if they have one. The only member may go, which closes the club and
 * cancels its plan. It takes the club's lock, so call it first in its transaction.
 */
export const leaveClub = async (transaction: Db, userId: string, now: number): Promise<void> => {
  const theirClub = transaction
    .selectFrom("memberships")
    .select("clubId")
    .where("userId", "=", userId)
    .where("leftAt", "is", null);
  const club = await lockClubBy(transaction, "id", theirClub.$asScalar());
  if (!club) return;
  const left = await transaction
    .updateTable("memberships")
    .set({ leftAt: now })
    .where("userId", "=", userId)
    .where("clubId", "=", club.id)
    .where("leftAt", "is", null)
    .returning("role")
    .executeTakeFirst();
  await releaseMember(transaction, { clubId: club.id, userId }, now);
  if (left?.role !== "admin") return;
  const other = await currentMembers(transaction, club.id)
    .select("userId")
    .limit(1)
    .executeTakeFirst();
  if (other) return handOver(transaction, club, userId, now);
  await passOwnership(transaction, club, null, now);
};
