import type { calls } from "../../src/validation/contract";
import type { RestCallOutput } from "../../src/validation/contract/restCall";
import type { Db } from "../db/tables";

type AthleteRecord = Omit<RestCallOutput<typeof calls.getAthlete>, "userId" | "name">;

/** An athlete's whole history in a few numbers a session, newest first. */
export const loadRecord = async (db: Db, userId: string): Promise<AthleteRecord> => {
  const sessions = db.selectFrom("sessions").where("userId", "=", userId);
  const results = await sessions
    .select(["discipline", "decimal", "startedAt", "shotCount", "totalTenths as total"])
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
