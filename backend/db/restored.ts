import type { Database } from "better-sqlite3";
import { sql } from "kysely";
import { signOutEveryone } from "../accounts/signOutEveryone";
import type { Db } from "./tables";

// A backup holds tokens that were revoked after it was made, so a restore signs everyone out.

/**
 * A database in use is in WAL mode, and a backup is not. Call this before the mode is set. It notes
 * the finding in the file's header, where it outlasts a kill.
 */
export const markIfBackup = (database: Database): void => {
  const read = (name: string): unknown => database.pragma(name, { simple: true });
  if (read("schema_version") !== 0 && read("journal_mode") !== "wal")
    database.pragma("user_version = 1");
};

export const signOutRestoredSqlite = async (transaction: Db): Promise<void> => {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(transaction);
  if (!rows[0]?.user_version) return;
  await signOutEveryone(transaction);
  await sql`pragma user_version = 0`.execute(transaction);
};

/** The one row of `origin` names the transaction that wrote it, and a restore writes it in another. */
export const signOutRestoredPostgres = async (transaction: Db): Promise<void> => {
  const { numAffectedRows } = await sql`update origin
    set "writtenIn" = pg_current_xact_id()::xid::text
    where "writtenIn" <> xmin::text`.execute(transaction);
  if (numAffectedRows) await signOutEveryone(transaction);
};
