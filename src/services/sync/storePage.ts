import { type Version, versionOf } from "../../rules/sync/versions";
import type { Change, ChangePage } from "../../validation/contract/sync";
import { isUploaded, UPLOADED_KINDS } from "../../validation/contract/syncedKinds";
import { collectionOf, type Records } from "../store/records";
import type { Store } from "../store/store";
import { takeIn } from "./conflicts";
import type { Progress } from "./progress";
import { writeQuietly } from "./writeQuietly";

/** Stored along with new records and removed again, so that a history never fills the last room. */
export const RESERVE_KEY = "reserve";
const ROOM_FOR_LOGGING = " ".repeat(64_000);

/**
 * A deletion that 0.2.0 stored is dated as a whole, and does not say what it saw. It took all that
 * the server held, so a synced copy has nothing new with which to undo it.
 */
const storeSession = ({ sessions }: Records, id: string, version: Version): void => {
  const tookAll = !version.record && version.edits["*"] === version.editedAt;
  if (tookAll && sessions.row(id)?.mark === "synced")
    sessions.putDeletion(id, { ...version, mark: "synced" });
  else takeIn(sessions, id, version, "synced");
};

const storeChange = (records: Records, change: Change): void => {
  const { kind, id, editedAt, record } = change;
  if (kind === "session") return storeSession(records, id, versionOf(change, record));
  const collection = collectionOf(records, kind);
  const row = collection.row(id);
  if (row && isUploaded(kind) && row.editedAt > editedAt) {
    if (row.mark === "synced") collection.mark(id, "pending");
    return;
  }
  if (record) collection.put(record, { mark: "synced", editedAt });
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

/**
 * The cursor is written last, so a page that a kill or a full disk cuts short comes again. Gives
 * false where another browser tab wrote first.
 */
export const storePage = async (
  { store, records, progress }: Needs,
  { changes, cursor, backlog, more, restarted, serverTime }: ChangePage,
): Promise<boolean> => {
  const grows = changes.some(({ kind, id }) => !collectionOf(records, kind).row(id));
  try {
    return await writeQuietly(store, () => {
      if (restarted) doubtEverything(records);
      if (changes.length > 0) progress.update({ seen: cursor });
      if (grows) store.set(RESERVE_KEY, ROOM_FOR_LOGGING);
      for (const change of changes) storeChange(records, change);
      progress.update({
        cursor,
        seen: cursor,
        backlog,
        more,
        ...(!more && { syncedAt: serverTime }),
      });
    });
  } finally {
    if (grows) await writeQuietly(store, () => store.remove(RESERVE_KEY));
  }
};
