import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";

/** A club has used its trial once it, or any other club of its founder, has started one. */
export const withTrialUsed = async (
  db: Db,
  club: ClubRow,
): Promise<ClubRow & { trialUsed: boolean }> => {
  const earlier = await db
    .selectFrom("clubs")
    .select("id")
    .where("founderId", "=", club.founderId)
    .where("trialEndsAt", "is not", null)
    .executeTakeFirst();
  return { ...club, trialUsed: club.trialEndsAt !== null || earlier !== undefined };
};
