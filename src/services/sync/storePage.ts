import { beatsServer } from "../../rules/sync/versions";
import type { ChangePage, RecordOf } from "../../validation/contract/sync";
import { type RecordKind, UPLOADED_KINDS } from "../../validation/records/recordKind";
import type { Store } from "../store/store";
import type { Collections } from "./collectionsByKind";
import type { Progress } from "./progress";

/** A long history must not fill the storage that the next sessions need. */
const ROOM_FOR_LOGGING = 64_000;

type Pulled<Kind extends RecordKind> = {
  kind: Kind;
  id: string;
  editedAt: number;
  record: RecordOf[Kind] | null;
};

const storeChange = <Kind extends RecordKind>(
  collections: Collections,
  { kind, id, editedAt, record }: Pulled<Kind>,
): void => {
  const collection = collections[kind];
  const row = collection.row(id);
  const keptHere =
    row &&
    kind !== "verdict" &&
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
const doubtEverything = (collections: Collections): void => {
  for (const collection of UPLOADED_KINDS.map((kind) => collections[kind])) {
    for (const { id, mark } of collection.rows())
      if (mark === "synced") collection.mark(id, "pending");
  }
};

type Needs = { store: Store; collections: Collections; progress: Progress };

/** The cursor is written last, so a page that a kill or a full disk cuts short comes again. */
export const storePage = (
  { store, collections, progress }: Needs,
  { changes, cursor, restarted }: ChangePage,
): void => {
  if (restarted) doubtEverything(collections);
  if (changes.length > 0) progress.update({ seen: cursor });
  const grows = changes.some(({ kind, id }) => !collections[kind].row(id));
  const write = (): void => changes.forEach((change) => storeChange(collections, change));
  if (grows) store.sparing(ROOM_FOR_LOGGING, write);
  else write();
  progress.update({ cursor, seen: cursor });
};
