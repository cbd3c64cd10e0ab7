import { inSteps } from "../../utils/inSteps";
import type { UploadedKind } from "../../validation/contract/syncedKinds";
import { openRunningStore } from "../logbook/runningStore";
import type { Row } from "../store/collection";
import { collectionOf } from "../store/records";
import { SET_ASIDE_PREFIX } from "../store/slot";
import { StoreError } from "../store/store";
import { liveVersionIn, takeIn, versionIn } from "../sync/conflicts";
import type { Holding } from "./holding";
import { heldAsTwin, lackedRunning, lacks } from "./lacking";

type Wanted = (row: Row<unknown>) => boolean;

const ownedBy = <T extends object>({ userId }: Holding, record: T): T => ({ ...record, userId });

const copyRunning = (target: Holding, source: Holding): void => {
  const running = lackedRunning(target, source);
  if (!running) return;
  if (!target.logbook.running()) {
    const { session, reopened } = running;
    openRunningStore(target.store).set({
      ...running,
      session: ownedBy(target, session),
      reopened: reopened && { ...reopened, base: ownedBy(target, reopened.base) },
    });
  } else if (source.logbook.finish().fault === "writeFailed") {
    // Only one session can run, so this one comes over as finished.
    throw new StoreError("writeFailed");
  }
};

const copyRow = (target: Holding, source: Holding, kind: UploadedKind, row: Row<unknown>): void => {
  const to = collectionOf(target, kind);
  const record = collectionOf(source, kind).get(row.id);
  if (record) to.put(ownedBy(target, record), { ...row, mark: "pending" });
  else to.putDeletion(row.id, { ...row, mark: "pending" });
};

/** Two versions of a session meet as they do in sync, so that neither loses an edit. */
const joinSession = (target: Holding, source: Holding, id: string): void => {
  const row = source.sessions.row(id);
  if (!row) return;
  for (const version of [versionIn(row), ...(row.rival ? [liveVersionIn(row.rival)] : [])]) {
    const record = version.record && ownedBy(target, version.record);
    takeIn(target.sessions, id, { ...version, record }, "pending");
  }
};

/** Ids and edit times are kept, so that copying twice, or from two phones, makes no doubles. */
const copyRows = (
  target: Holding,
  source: Holding,
  kind: UploadedKind,
  wanted: Wanted,
): Promise<void> =>
  inSteps(collectionOf(source, kind).rows().filter(wanted), (rows) => {
    for (const row of rows.filter(({ id }) => lacks(target, source, kind, id))) {
      if (kind === "session") joinSession(target, source, row.id);
      else copyRow(target, source, kind, row);
    }
    return target.store.durable();
  });

/** Copies the sessions and goals that the target lacks. It resolves once they are on its disk. */
export const copyRecords = async (
  target: Holding,
  source: Holding,
  wanted: Wanted,
): Promise<void> => {
  copyRunning(target, source);
  await target.store.durable();
  const hasTwin = heldAsTwin(target, source);
  await copyRows(target, source, "session", (row) => wanted(row) && !hasTwin(row.id));
  await copyRows(target, source, "goal", wanted);
};

/** Copies what else would be missed once the source is gone. Badges are made again. */
export const copyTheRest = async (target: Holding, source: Holding): Promise<void> => {
  const practiceOf = ({ reminders }: Holding): string[] =>
    reminders.all().flatMap(({ id, kind }) => (kind === "practice" ? id : []));
  const [own, theirs] = [practiceOf(target), practiceOf(source)];
  if (own.every((id) => theirs.includes(id)))
    await copyRows(target, source, "reminder", ({ id }) => theirs.includes(id));

  for (const { id, editedAt, data } of source.verdicts.list())
    if (!target.verdicts.row(id)) target.verdicts.put(data, { mark: "synced", editedAt });

  // Removing a damaged record sets its text aside.
  for (const id of source.sessions.unreadableIds()) source.sessions.forget(id);
  if (source.logbook.runningIsUnreadable()) openRunningStore(source.store).clear();
  for (const key of source.store.keys()) {
    const kept = key === "preferences" || key.startsWith(SET_ASIDE_PREFIX);
    if (kept && target.store.get(key) === undefined)
      target.store.set(key, source.store.get(key) ?? "");
  }
  await target.store.durable();
};
