import { beatsServer, type Version } from "../../rules/sync/versions";
import type { UploadedKind } from "../../validation/contract/syncedKinds";
import type { RunningSession } from "../../validation/records/runningSession";
import { isFiled } from "../logbook/filing";
import type { Row } from "../store/collection";
import { collectionOf } from "../store/records";
import type { Holding } from "./holding";

const versionOf = ({ editedAt, data }: Row<unknown>): Version => ({
  editedAt,
  deleted: data === null,
});

/** Whether a source's version of a record, or its deletion, would be news to the target. */
export const lacks = (target: Holding, kind: UploadedKind, row: Row<unknown>): boolean => {
  const held = collectionOf(target, kind).row(row.id);
  if (!held || beatsServer(kind, versionOf(row), versionOf(held))) return true;
  // An older correction that never went up is merged with the newer one, and not dropped for it.
  const bothLive = row.data !== null && held.data !== null;
  return kind === "session" && bothLive && row.mark !== "synced" && row.editedAt !== held.editedAt;
};

export const isDeletedIn = (sources: Holding[], kind: UploadedKind, row: Row<unknown>): boolean =>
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
