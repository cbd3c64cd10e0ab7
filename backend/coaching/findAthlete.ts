import { currentMembers } from "../clubs/currentMembers";
import type { Db } from "../db/tables";
import { found } from "../http/refusal";

type Athlete = { userId: string; name: string };

/** A coach reaches only those who are in the club now; anyone else is not found. */
export const findAthlete = async (db: Db, clubId: string, userId: string): Promise<Athlete> =>
  found(
    await currentMembers(db, clubId)
      .select(["userId", "name"])
      .where("userId", "=", userId)
      .executeTakeFirst(),
  );

/** The same, by one of their sessions. */
export const findShooterOf = async (
  db: Db,
  clubId: string,
  sessionId: string,
): Promise<Athlete> => {
  const session = db.selectFrom("sessions").select("userId").where("id", "=", sessionId);
  return findAthlete(db, clubId, found(await session.executeTakeFirst()).userId);
};
