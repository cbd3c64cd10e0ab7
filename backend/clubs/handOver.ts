import { cancelling } from "../../src/rules/club/clubPlan";
import { settleClub } from "../billing/invoices";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { currentMembers } from "./currentMembers";
import { updateClub } from "./updateClub";

/**
 * A subscription is its owner's own, so it ends with the period that they were billed for. With no
 * heir the club closes.
 */
export const passOwnership = async (
  transaction: Db,
  club: ClubRow,
  ownerId: string | null,
  now: number,
): Promise<void> => {
  const settled = await settleClub(transaction, club, now);
  const ended = settled.subscribedFrom === null ? {} : cancelling(settled, now);
  await updateClub(transaction, club.id, { ownerId, ...ended });
};

/**
 * Call it under the club's lock before a member leaves or takes a lesser role. It refuses the last
 * admin, and passes ownership to the admin who has been in the club longest.
 */
export const handOver = async (
  transaction: Db,
  club: ClubRow,
  userId: string,
  now: number,
): Promise<void> => {
  const heir = await currentMembers(transaction, club.id)
    .select("userId")
    .where("role", "=", "admin")
    .where("userId", "!=", userId)
    .orderBy("joinedAt")
    .limit(1)
    .executeTakeFirst();
  if (!heir) throw new Refusal("lastAdmin");
  if (club.ownerId === userId) await passOwnership(transaction, club, heir.userId, now);
};
