import { covers } from "../../rules/sync/versions";
import type { UploadedKind } from "../../validation/contract/syncedKinds";
import type { RunningSession } from "../../validation/records/runningSession";
import type { Session } from "../../validation/records/session";
import { originOf } from "../import/origin";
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

/** What every export keeps of a session, also one from 0.2.0. */
const gistOf = ({ startedAt, discipline, type, feeling, note, shots, sighters }: Session): string =>
  JSON.stringify([
    [Math.floor(startedAt / 1000), discipline, type, feeling, note],
    [shots, sighters].map((list) => list.map(({ id, at, ...shot }) => shot)),
  ]);

/** An import gives new ids, so the target may hold a source's session under another one. */
export const heldAsTwin = (target: Holding, source: Holding): ((id: string) => boolean) => {
  const ids = new Map(target.sessions.list().map(({ id }) => [originOf(id), id]));
  return (id) => {
    const twinId = ids.get(originOf(id));
    if (!twinId || target.sessions.row(id)) return false;
    const [twin, session] = [target.sessions.get(twinId), source.sessions.get(id)];
    return Boolean(twin && session && gistOf(twin) === gistOf(session));
  };
};

export const lackedRunning = (target: Holding, source: Holding): RunningSession | undefined => {
  const running = source.logbook.running();
  const here = target.logbook.running()?.session.id;
  return !running || running.session.id === here || isFiled(target.sessions, running)
    ? undefined
    : running;
};
