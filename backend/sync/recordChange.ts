import type { RecordKind } from "../../src/validation/recordKind";
import type { Db } from "../db/tables";

type Change = {
  userId: string;
  kind: RecordKind;
  recordId: string;
  editedAt: number;
  deleted?: boolean;
};

/**
 * Tells a user's phones that a record changed. Call it in the transaction that changes the record:
 * the update holds the user's row until the commit, so changes become visible in `seq` order.
 */
export const recordChange = async (
  transaction: Db,
  { deleted = false, ...change }: Change,
): Promise<void> => {
  const { changeSeq } = await transaction
    .updateTable("users")
    .set((row) => ({ changeSeq: row("changeSeq", "+", 1) }))
    .where("id", "=", change.userId)
    .returning("changeSeq")
    .executeTakeFirstOrThrow();
  const latest = { seq: changeSeq, editedAt: change.editedAt, deleted: Number(deleted) };
  await transaction
    .insertInto("changes")
    .values({ ...change, ...latest })
    .onConflict((conflict) => conflict.columns(["userId", "kind", "recordId"]).doUpdateSet(latest))
    .execute();
};
