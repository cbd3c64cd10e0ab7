import { idOf, type RecordOf, type UploadedKind } from "../../src/validation/contract/syncedKinds";
import { SYNC_LIMITS } from "../../src/validation/records/edits";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { chargeQuota } from "./quota";
import { changeRecord, type Held } from "./recordChange";
import type { Shelf, Write } from "./shelf";
import { shelves } from "./shelves";

export type Uploaded = RecordOf[UploadedKind];
export type Key = { userId: string; kind: UploadedKind; recordId: string };

const invalid = (cause: string): Refusal => new Refusal("invalid", {}, cause);

const check = ({ userId, kind, recordId }: Key, write: Write<Uploaded>): void => {
  const shelf: Shelf<Uploaded> = shelves[kind];
  const { record, editedAt, edits = {} } = write;
  if (record) {
    shelf.check?.(record);
    if (record.userId !== userId) throw new Refusal("notFound");
    if (idOf(kind, record) !== recordId)
      throw invalid("body/record: must have the id that is in the path");
  }
  if (Object.values(edits).some((time) => time > editedAt))
    throw invalid("body/edits: must be no later than editedAt");
};

const store = async (
  transaction: Db,
  { userId, kind, recordId }: Key,
  { record, editedAt, edits }: Write<Uploaded>,
  held?: Held,
): Promise<Held> => {
  const shelf: Shelf<Uploaded> = shelves[kind];
  if (Object.keys(edits ?? {}).length > SYNC_LIMITS.parts)
    throw invalid(`body/record: can have at most ${SYNC_LIMITS.parts} parts edited`);
  if (!record) await shelf.remove(transaction, userId, recordId);
  const saved = record !== null && (await shelf.save(transaction, record));
  const bytes = Buffer.byteLength(JSON.stringify({ record, edits }));
  await chargeQuota(transaction, userId, {
    records: held ? 0 : 1,
    bytes: bytes - (held?.bytes ?? 0),
  });
  // An upload that its shelf passed over leaves the record as it was.
  return { editedAt, edits, bytes, deleted: !saved && (!record || (held?.deleted ?? true)) };
};

/**
 * Stores an edit or a deletion where it replaces the server's version. Either way the record is
 * announced again, so the phone's next pull brings the outcome.
 */
export const receive = async (
  db: Db,
  key: Key,
  write: Write<Uploaded>,
): Promise<Record<string, never>> => {
  const shelf: Shelf<Uploaded> = shelves[key.kind];
  check(key, write);
  await db.transaction().execute((transaction) =>
    changeRecord(transaction, key, async (held) => {
      if (!held) return store(transaction, key, write);
      if (!shelf.weigh)
        return write.editedAt > held.editedAt ? store(transaction, key, write, held) : held;
      const [stored = null] = held.deleted
        ? []
        : await shelf.load(transaction, [key.recordId], key.userId);
      const outcome = shelf.weigh(write, { ...held, record: stored });
      return stored && outcome.record === stored
        ? { ...held, editedAt: outcome.editedAt, edits: outcome.edits }
        : store(transaction, key, outcome, held);
    }),
  );
  return {};
};
