import type { Dated } from "../../src/rules/sync/versions";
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

/** What the server knows of a record without loading it. Only uploads set `bytes`, for the quota. */
export type Held = Dated & { deleted: boolean; bytes?: number };

export const datesOfRow = (row: Pick<Tables["changes"], "editedAt" | "edits">): Dated => ({
  editedAt: row.editedAt,
  ...(row.edits !== null && { edits: JSON.parse(row.edits) }),
});

/** Lets `change` decide from the version that the server holds, and announces what it gives. */
export const changeRecord = async (
  transaction: Db,
  key: RecordKey,
  change: (held: Held | undefined) => Held | Promise<Held>,
): Promise<void> => {
  const seq = await lockUser(transaction, key.userId, 1);
  const held = await transaction
    .selectFrom("changes")
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
  const { editedAt, edits, deleted, bytes } = await change(
    held && { ...datesOfRow(held), deleted: held.deleted === 1, bytes: held.bytes },
  );
  const latest = {
    seq,
    editedAt,
    edits: edits ? JSON.stringify(edits) : null,
    deleted: Number(deleted),
    bytes,
  };
  await transaction
    .insertInto("changes")
    .values({ ...key, ...latest })
    .onConflict((conflict) => conflict.columns(["userId", "kind", "recordId"]).doUpdateSet(latest))
    .execute();
};

type OwnChange = Omit<RecordKey, "recordId"> & { editedAt: number; deleted?: boolean };

/**
 * Tells a user's phones of the server's own change to some records, in the transaction that makes
 * it. It counts as later than any phone's, however far ahead that phone's clock was.
 */
export const recordChanges = async (
  transaction: Db,
  { userId, kind, editedAt, deleted = false }: OwnChange,
  recordIds: readonly string[],
): Promise<void> => {
  const firstSeq = (await lockUser(transaction, userId, recordIds.length)) - recordIds.length + 1;
  const state = { edits: null, deleted: Number(deleted) };
  await transaction
    .insertInto("changes")
    .values(
      recordIds.map((recordId, at) => ({
        userId,
        kind,
        recordId,
        editedAt,
        seq: firstSeq + at,
        ...state,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(["userId", "kind", "recordId"]).doUpdateSet((row) => ({
        ...state,
        seq: row.ref("excluded.seq"),
        editedAt: row
          .case()
          .when("changes.editedAt", "<", editedAt)
          .then(row.ref("excluded.editedAt"))
          .else(row("changes.editedAt", "+", 1))
          .end(),
      })),
    )
    .execute();
};

export const recordChange = (transaction: Db, change: OwnChange & RecordKey): Promise<void> =>
  recordChanges(transaction, change, [change.recordId]);
