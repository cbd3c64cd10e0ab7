import type { Member } from "../accounts/tokens";
import { currentMembers } from "./currentMembers";
import { lockClub } from "./lockClub";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";

export const isInClub = async (db: Db, clubId: string, userId: string): Promise<boolean> =>
  (await currentMembers(db, clubId)
    .select("userId")
    .where("userId", "=", userId)
    .executeTakeFirst()) !== undefined;

/** Runs a change alone in the caller's club, unless they left it while they waited for their turn. */
export const takeTurn = <T>(
  db: Db,
  { clubId, userId }: Member,
  change: (transaction: Db, club: ClubRow) => Promise<T>,
): Promise<T> =>
  db.transaction().execute(async (transaction) => {
    const club = await lockClub(transaction, clubId);
    if (!(await isInClub(transaction, clubId, userId))) throw new Refusal("forbidden");
    return change(transaction, club);
  });
