import { beatsServer, type Dated } from "../../src/rules/sync/versions";
import { idOf, type RecordOf, type UploadedKind } from "../../src/validation/contract/syncedKinds";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { changeRecord } from "./recordChange";
import type { Shelf } from "./shelf";
import { shelves } from "./shelves";

type Upload = Dated & {
  userId: string;
  kind: UploadedKind;
  recordId: string;
  /** Null is a deletion. */
  record: RecordOf[UploadedKind] | null;
};

/**
 * Stores a phone's edit or deletion where it beats the server's version. Either way the record is
 * announced again, so the phone's next pull brings the outcome.
 */
export const receive = async (
  db: Db,
  { record, editedAt, edits, ...key }: Upload,
): Promise<Record<string, never>> => {
  const { userId, kind, recordId } = key;
  const shelf: Shelf<RecordOf[UploadedKind]> = shelves[kind];
  if (record) {
    shelf.check?.(record);
    if (record.userId !== userId) throw new Refusal("notFound");
    if (idOf(kind, record) !== recordId)
      throw new Refusal("invalid", {}, "body/record: must have the id that is in the path");
  }
  if (Object.values(edits ?? {}).some((time) => time > editedAt))
    throw new Refusal("invalid", {}, "body/edits: must be no later than editedAt");
  await db.transaction().execute((transaction) =>
    changeRecord(transaction, key, async (held) => {
      if (held && !beatsServer(kind, { editedAt, edits, deleted: !record }, held)) return held;
      if (!record) await shelf.remove(transaction, userId, recordId);
      const saved = record !== null && (await shelf.save(transaction, record));
      return {
        editedAt: Math.max(editedAt, held?.editedAt ?? 0),
        edits,
        // An upload that its shelf passed over leaves the record as it was.
        deleted: !saved && (!record || (held?.deleted ?? true)),
      };
    }),
  );
  return {};
};
