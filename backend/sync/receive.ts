import { beatsServer } from "../../src/rules/sync/versions";
import type { RecordOf } from "../../src/validation/contract/sync";
import type { UploadedKind } from "../../src/validation/records/recordKind";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { changeRecord } from "./recordChange";
import { shelves } from "./shelves";

type Upload<Kind extends UploadedKind> = {
  userId: string;
  kind: Kind;
  recordId: string;
  editedAt: number;
  /** Null is a deletion. */
  record: RecordOf[Kind] | null;
};

/**
 * Stores a phone's edit or deletion where it beats the server's version. Either way the record is
 * announced again, no older than the upload, so the phone's next pull brings the outcome.
 */
export const receive = async <Kind extends UploadedKind>(
  db: Db,
  { record, editedAt, ...key }: Upload<Kind>,
): Promise<Record<string, never>> => {
  const { userId, kind, recordId } = key;
  if (record) {
    if (record.userId !== userId) throw new Refusal("notFound");
    if (("code" in record ? record.code : record.id) !== recordId)
      throw new Refusal("invalid", {}, "body/record: must have the id that is in the path");
  }
  await db.transaction().execute((transaction) =>
    changeRecord(transaction, key, async (held) => {
      let deleted = held?.deleted ?? true;
      if (!held || beatsServer(kind, { editedAt, deleted: !record }, held)) {
        if (!record) {
          await shelves[kind].remove(transaction, userId, recordId);
          deleted = true;
        } else if (await shelves[kind].save(transaction, record)) deleted = false;
      }
      return { editedAt: Math.max(editedAt, held?.editedAt ?? 0), deleted };
    }),
  );
  return {};
};
