import { versionOf } from "../../src/rules/sync/versions";
import type { Verdict } from "../../src/validation/records/verdict";
import type { Db } from "../db/tables";
import { changeRecord } from "./recordChange";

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

/** Counts a new verdict as an edit of its session, which a deletion then has to have seen. */
export const dateVerdict = (transaction: Db, userId: string, recordId: string): Promise<void> =>
  changeRecord(
    transaction,
    { userId, kind: "session", recordId },
    (held = { editedAt: 0, deleted: false }) => {
      const editedAt = held.editedAt + 1;
      return { ...held, editedAt, edits: { ...versionOf(held, null).edits, verdict: editedAt } };
    },
  );
