import { setImmediate as letOthersIn } from "node:timers/promises";
import type { Backend } from "../backend";
import type { Db } from "../db/tables";
import { recordChange } from "../sync/recordChange";

/** The tables in which an account can have many rows: a key, and how many go in one step. */
const LARGE_TABLES = [
  ["sessions", "id", 5],
  ["goals", "id", 100],
  ["reminders", "id", 100],
  ["changes", "seq", 100],
  ["cursors", "seq", 100],
] as const;

/** Each step says whether another is needed. */
const deleteSome = async (
  db: Db,
  userId: string,
  [table, key, count]: (typeof LARGE_TABLES)[number],
): Promise<boolean> => {
  const some = db.selectFrom(table).select(key).where("userId", "=", userId).limit(count);
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where("userId", "=", userId)
    .where(key, "in", some)
    .executeTakeFirstOrThrow();
  return numDeletedRows >= count;
};

const unsignOneVerdict = async ({ db, now }: Backend, coachId: string): Promise<boolean> => {
  const verdict = await db
    .selectFrom("verdicts")
    .innerJoin("sessions", "sessions.id", "verdicts.sessionId")
    .select(["sessions.userId", "verdicts.id as recordId"])
    .where("verdicts.coachId", "=", coachId)
    .limit(1)
    .executeTakeFirst();
  if (!verdict) return false;
  await db.transaction().execute(async (transaction) => {
    await recordChange(transaction, { ...verdict, kind: "verdict", editedAt: now() });
    await transaction
      .updateTable("verdicts")
      .set({ coachId: null })
      .where("id", "=", verdict.recordId)
      .execute();
  });
  return true;
};

/**
 * Removes a deleted account's rows. What it wrote for others stays, without its name. SQLite serves
 * nobody else during a statement, so this takes small steps. It can be repeated after a kill.
 */
export const erase = async (backend: Backend, userId: string): Promise<void> => {
  const { db } = backend;
  for (const table of LARGE_TABLES) while (await deleteSome(db, userId, table)) await letOthersIn();
  while (await unsignOneVerdict(backend, userId)) await letOthersIn();
  await db.deleteFrom("users").where("id", "=", userId).execute();
};
