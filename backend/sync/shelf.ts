import type { Dated } from "../../src/rules/sync/versions";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

/** An upload. A null record is a deletion, and `version` names the one that it was built on. */
export type Write<T> = Dated & { record: T | null; version?: string };

/** How the server reads one kind of record. */
export type Source<T> = { load(db: Db, ids: string[], userId: string): Promise<T[]> };

/** How it also writes one that phones upload. Both writes refuse an id that is another user's. */
export type Shelf<T> = Source<T> & {
  /** Refuses a record that its schema lets through. */
  check?(record: T): void;
  /** What a write makes of the version that is held. Without this, the later of them wins. */
  weigh?(write: Write<T>, held: Write<T>): Write<T>;
  /** Gives false where it leaves the server's record as it was. */
  save(transaction: Db, record: T): Promise<boolean>;
  remove(transaction: Db, userId: string, id: string): Promise<void>;
};

type OwnedTable = "sessions" | "goals" | "reminders";

export const checkOwner = async (
  transaction: Db,
  table: OwnedTable,
  userId: string,
  id: string,
): Promise<void> => {
  const row = await transaction
    .selectFrom(table)
    .select("userId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (row && row.userId !== userId) throw new Refusal("notFound");
};

export const removeFrom =
  (table: OwnedTable): Shelf<unknown>["remove"] =>
  async (transaction, userId, id) => {
    await checkOwner(transaction, table, userId, id);
    await transaction.deleteFrom(table).where("id", "=", id).where("userId", "=", userId).execute();
  };
