import { beatsServer, covers, type Version } from "../../rules/sync/versions";
import type { UploadedKind } from "../../validation/contract/syncedKinds";
import type { RunningSession } from "../../validation/records/runningSession";
import { isFiled } from "../logbook/filing";
import type { Row } from "../store/collection";
import { collectionOf } from "../store/records";
import type { Holding } from "./holding";

const versionOf = (row: Row<unknown>): Version => ({ ...row, deleted: row.data === null });

/** Whether a source's version of a record, or its deletion, would be news to the target. */
export const lacks = (target: Holding, kind: UploadedKind, row: Row<unknown>): boolean => {
  const held = collectionOf(target, kind).row(row.id);
  if (!held) return true;
  if (kind !== "session" || !row.data) return beatsServer(kind, versionOf(row), versionOf(held));
  // As in sync, a deletion does not win over a shot that its maker never saw.
  if (!held.data) return row.addedShot !== undefined;
  return !covers(held, row) || (row.rival !== undefined && !covers(held, row.rival));
};

export const isDeletedIn = (sources: Holding[], kind: UploadedKind, row: Row<unknown>): boolean =>
  row.addedShot === undefined &&
  sources.some((source) => {
    const other = collectionOf(source, kind).row(row.id);
    return other?.data === null && !beatsServer(kind, versionOf(row), versionOf(other));
  });

export const lackedRunning = (target: Holding, source: Holding): RunningSession | undefined => {
  const running = source.logbook.running();
  const here = target.logbook.running()?.session.id;
  return !running || running.session.id === here || isFiled(target.sessions, running)
    ? undefined
    : running;
};
