import type { Verdict } from "../../src/validation/records/verdict";
import type { Db } from "../db/tables";

/** Verdicts with their coaches' names, oldest first, by their own ids or by their sessions'. */
export const loadVerdicts = async (
  db: Db,
  ids: readonly string[],
  by: "id" | "sessionId" = "id",
): Promise<Verdict[]> =>
  ids.length === 0
    ? []
    : db
        .selectFrom("verdicts")
        .leftJoin("users", "users.id", "verdicts.coachId")
        .selectAll("verdicts")
        .select("users.name as coachName")
        .where(`verdicts.${by}`, "in", ids)
        .orderBy("verdicts.createdAt")
        .orderBy("verdicts.id")
        .execute();
