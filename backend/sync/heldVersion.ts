import type { Version } from "../../src/rules/versions";
import type { RecordKind } from "../../src/validation/recordKind";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

export type RecordKey = { userId: string; kind: RecordKind; recordId: string };

/** Holds the user's row until the commit, so that their records change one request at a time. */
export const lockUser = async (transaction: Db, userId: string): Promise<void> => {
  const user = await transaction
    .updateTable("users")
    .set((row) => ({ changeSeq: row.ref("changeSeq") }))
    .where("id", "=", userId)
    .returning("id")
    .executeTakeFirst();
  if (!user) throw new Refusal("signedOut");
};

/** The version of a record that the server holds, which stays so until the commit. */
export const heldVersion = async (
  transaction: Db,
  { userId, kind, recordId }: RecordKey,
): Promise<Version | undefined> => {
  await lockUser(transaction, userId);
  const held = await transaction
    .selectFrom("changes")
    .select(["editedAt", "deleted"])
    .where("userId", "=", userId)
    .where("kind", "=", kind)
    .where("recordId", "=", recordId)
    .executeTakeFirst();
  return held && { editedAt: held.editedAt, deleted: held.deleted === 1 };
};
