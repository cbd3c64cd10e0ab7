import { covers } from "../../rules/sync/versions";
import type { UploadedKind } from "../../validation/contract/syncedKinds";
import type { RunningSession } from "../../validation/records/runningSession";
import { isFiled } from "../logbook/filing";
import { collectionOf } from "../store/records";
import { versionIn } from "../sync/conflicts";
import type { Holding } from "./holding";

/** Whether a source's version of a record, or its deletion, would be news to the target. */
export const lacks = (
  target: Holding,
  source: Holding,
  kind: UploadedKind,
  id: string,
): boolean => {
  if (kind === "session") {
    const [held, row] = [target.sessions.row(id), source.sessions.row(id)];
    return !held || !row || row.rival !== undefined || !covers(versionIn(held), versionIn(row));
  }
  const editedAt = (holding: Holding): number =>
    collectionOf(holding, kind).row(id)?.editedAt ?? -1;
  return editedAt(source) > editedAt(target);
};

export const lackedRunning = (target: Holding, source: Holding): RunningSession | undefined => {
  const running = source.logbook.running();
  const here = target.logbook.running()?.session.id;
  return !running || running.session.id === here || isFiled(target.sessions, running)
    ? undefined
    : running;
};
