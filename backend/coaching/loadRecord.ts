import type { calls } from "../../src/validation/contract";
import type { RestCallOutput } from "../../src/validation/contract/restCall";
import type { Db } from "../db/tables";
import { isTelling } from "../sessions/isTelling";

type AthleteRecord = Omit<RestCallOutput<typeof calls.getAthlete>, "userId" | "name">;

/** Every session that counts on Today, in a few numbers each and newest first. */
export const loadRecord = async (db: Db, userId: string, now: number): Promise<AthleteRecord> => {
  const sessions = db.selectFrom("sessions").where("userId", "=", userId);
  const results = await sessions
    .select(["discipline", "decimal", "startedAt", "shotCount", "totalTenths as total"])
    .where(isTelling(now))
    .orderBy("startedAt", "desc")
    .execute();
  const judged = await sessions
    .innerJoin("verdicts", "verdicts.sessionId", "sessions.id")
    .select("sessions.id")
    .distinct()
    .execute();
  return {
    results: results.map((result) => ({ ...result, decimal: result.decimal === 1 })),
    sessionsWithVerdict: judged.map(({ id }) => id),
  };
};
