import { sql, SqliteAdapter } from "kysely";
import type { Db } from "../db/tables";

/**
 * Takes deleted accounts out of SQLite's file and its log. Only a rewrite does it: `secure_delete`
 * misses the copies that a row leaves when it moves between pages. What a kill, a full disk or a
 * running backup cuts short stays marked, for the next call.
 */
export const scrubDeleted = async (db: Db): Promise<void> => {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return;
  const due = await db
    .selectFrom("deletedTokens")
    .select("hash")
    .where("scrubbed", "=", 0)
    .execute();
  if (due.length === 0) return;
  await sql`vacuum`.execute(db);
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0]?.busy) throw new Error("Another process is reading the database's log");
  const hashes = due.map(({ hash }) => hash);
  await db.updateTable("deletedTokens").set({ scrubbed: 1 }).where("hash", "in", hashes).execute();
};
