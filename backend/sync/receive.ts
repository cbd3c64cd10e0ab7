import { beatsServer } from "../../src/rules/sync/versions";
import { idOf, type RecordOf, type UploadedKind } from "../../src/validation/contract/syncedKinds";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { changeRecord } from "./recordChange";
import type { Shelf } from "./shelf";
import { shelves } from "./shelves";

type Upload = {
  userId: string;
  kind: UploadedKind;
  recordId: string;
  editedAt: number;
  /** Null is a deletion. */
  record: RecordOf[UploadedKind] | null;
};

/**
 * Stores a phone's edit or deletion where it beats the server's version. Either way the record is
 * announced again, no older than the upload, so the phone's next pull brings the outcome.
 */
export const receive = async (
  db: Db,
  { record, editedAt, ...key }: Upload,
): Promise<Record<string, never>> => {
  const { userId, kind, recordId } = key;
  const shelf: Shelf<RecordOf[UploadedKind]> = shelves[kind];
  if (record) {
    shelf.check?.(record);
    if (record.userId !== userId) throw new Refusal("notFound");
    if (idOf(kind, record) !== recordId)
      throw new Refusal("invalid", {}, "body/record: must have the id that is in the path");
  }
  await db.transaction().execute((transaction) =>
    changeRecord(transaction, key, async (held) => {
      let deleted = held?.deleted ?? true;
      if (!held || beatsServer(kind, { editedAt, deleted: !record }, held)) {
        if (!record) {
          await shelf.remove(transaction, userId, recordId);
          deleted = true;
        } else if (await shelf.save(transaction, record)) deleted = false;
      }
      return { editedAt: Math.max(editedAt, held?.editedAt ?? 0), deleted };
    }),
  );
  return {};
};
