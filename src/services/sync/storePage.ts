import { beatsServer } from "../../rules/sync/versions";
import type { Change, ChangePage } from "../../validation/contract/sync";
import { isUploaded, UPLOADED_KINDS } from "../../validation/contract/syncedKinds";
import { collectionOf, type Records } from "../store/records";
import type { Store } from "../store/store";
import type { Progress } from "./progress";

/** A long history must not fill the storage that the next sessions need. */
const ROOM_FOR_LOGGING = 64_000;

const storeChange = (records: Records, { kind, id, editedAt, record }: Change): void => {
  const collection = collectionOf(records, kind);
  const row = collection.row(id);
  const keptHere =
    row &&
    isUploaded(kind) &&
    beatsServer(
      kind,
      { editedAt: row.editedAt, deleted: row.data === null },
      { editedAt, deleted: record === null },
    );
  if (keptHere) {
    if (row.mark === "synced") collection.mark(id, "pending");
  } else if (record) collection.put(record, { mark: "synced", editedAt });
  else collection.putDeletion(id, { mark: "synced", editedAt });
};

/** The server may have lost anything. What it still has comes back as synced; the rest goes up. */
const doubtEverything = (records: Records): void => {
  for (const collection of UPLOADED_KINDS.map((kind) => collectionOf(records, kind))) {
    for (const { id, mark } of collection.rows())
      if (mark === "synced") collection.mark(id, "pending");
  }
};

type Needs = { store: Store; records: Records; progress: Progress };

/** The cursor is written last, so a page that a kill or a full disk cuts short comes again. */
export const storePage = (
  { store, records, progress }: Needs,
  { changes, cursor, restarted }: ChangePage,
): void => {
  if (restarted) doubtEverything(records);
  if (changes.length > 0) progress.update({ seen: cursor });
  const grows = changes.some(({ kind, id }) => !collectionOf(records, kind).row(id));
  const write = (): void => changes.forEach((change) => storeChange(records, change));
  if (grows) store.sparing(ROOM_FOR_LOGGING, write);
  else write();
  progress.update({ cursor, seen: cursor });
};
