import type { Version } from "../../src/rules/sync/versions";
import type { RecordKind } from "../../src/validation/contract/syncedKinds";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";

type RecordKey = { userId: string; kind: RecordKind; recordId: string };

/**
 * Holds the user's row until the commit, so that their changes are made one at a time and become
 * visible in `seq` order. Gives their count of changes, after adding to it.
 */
export const lockUser = async (transaction: Db, userId: string, added = 0): Promise<number> => {
  const user = await transaction
    .updateTable("users")
    .set((row) => ({ changeSeq: row("changeSeq", "+", added) }))
    .where("id", "=", userId)
    .returning("changeSeq")
    .executeTakeFirst();
  if (!user) throw new Refusal("notFound");
  return user.changeSeq;
};

export const versionOfRow = (
  row: Pick<Tables["changes"], "editedAt" | "edits" | "deleted">,
): Version => ({
  editedAt: row.editedAt,
  deleted: row.deleted === 1,
  ...(row.edits !== null && { edits: JSON.parse(row.edits) }),
});

/** Lets `change` decide from the version that the server holds, and announces what it gives. */
export const changeRecord = async (
  transaction: Db,
  key: RecordKey,
  change: (held: Version | undefined) => Version | Promise<Version>,
): Promise<void> => {
  const seq = await lockUser(transaction, key.userId, 1);
  const held = await transaction
    .selectFrom("changes")
    .select(["editedAt", "edits", "deleted"])
    .where((row) => row.and(key))
    .executeTakeFirst();
  const { editedAt, edits, deleted } = await change(held && versionOfRow(held));
  const latest = {
    seq,
    editedAt,
    edits: edits ? JSON.stringify(edits) : null,
    deleted: Number(deleted),
  };
  await transaction
    .insertInto("changes")
    .values({ ...key, ...latest })
    .onConflict((conflict) => conflict.columns(["userId", "kind", "recordId"]).doUpdateSet(latest))
    .execute();
};

/**
 * Tells a user's phones of the server's own change to a record, in the transaction that makes it.
 * It counts as later than any phone's, however far ahead that phone's clock was.
 */
export const recordChange = (
  transaction: Db,
  { editedAt, deleted = false, ...key }: RecordKey & { editedAt: number; deleted?: boolean },
): Promise<void> =>
  changeRecord(transaction, key, (held) => ({
    editedAt: Math.max(editedAt, (held?.editedAt ?? 0) + 1),
    deleted,
  }));
