import { mergeVersions } from "../../rules/sync/mergeSessions";
import {
  branchedOff,
  chosenOver,
  isLive,
  mayCountTwice,
  reconcile,
} from "../../rules/sync/reconcile";
import { type Dated, fingerprint, type Version, versionOf } from "../../rules/sync/versions";
import type { Session } from "../../validation/records/session";
import type { Row } from "../store/collection";
import type { Records } from "../store/records";
import { sessionPacking, type StoredSession } from "../store/sessionPacking";

type Sessions = Records["sessions"];

/** `both` makes two sessions, and `merged` one with the shots of both. */
export type Choice = "mine" | "theirs" | "both" | "merged";

export const liveVersionIn = (stored: Dated & { data: StoredSession }): Version<Session> =>
  versionOf(stored, sessionPacking.unpack(stored.data));

export const versionIn = (row: Row<StoredSession>): Version =>
  versionOf(row, row.data && sessionPacking.unpack(row.data));

/** The new id follows from the version, so a page that is stored twice makes one copy. */
const keepApart = (sessions: Sessions, { record, editedAt, edits }: Version<Session>): void => {
  const ending = fingerprint(record.id + JSON.stringify(edits)).toString(16);
  const id = record.id.slice(0, -8) + ending.padStart(8, "0");
  if (!sessions.row(id)) sessions.put({ ...record, id }, { mark: "pending", editedAt });
};

/** A row has room for one rival. An earlier one that fits nowhere becomes a session of its own. */
const withRival = (sessions: Sessions, theirs: Version, rival: Version<Session>): Version => {
  const both = reconcile(rival, theirs);
  if (!both) keepApart(sessions, rival);
  return both ?? theirs;
};

/**
 * Joins a version from the server, or from another store, with the one on this phone. It gets
 * `mark` where it is stored as it came. Where the two do not fit, both wait for a choice.
 */
export const takeIn = (
  sessions: Sessions,
  id: string,
  arrived: Version,
  mark: "synced" | "pending",
): void => {
  const row = sessions.row(id);
  const theirs = row?.rival ? withRival(sessions, arrived, liveVersionIn(row.rival)) : arrived;
  const mine = row && versionIn(row);
  const outcome = mine ? reconcile(mine, theirs) : theirs;
  if (!outcome) {
    if (isLive(theirs)) sessions.putRival(theirs.record, theirs);
  } else if (outcome !== mine || row?.rival || row?.mark === "synced") {
    const stamp = { ...outcome, mark: outcome === arrived ? mark : "pending" };
    if (outcome.record) sessions.put(outcome.record, stamp);
    else sessions.putDeletion(id, stamp);
  }
};

/**
 * A session that was continued from `base` may have gained the very shot that sync has brought
 * meanwhile. If so, this stores both versions to wait for a choice, and gives true.
 */
export const parkIfCountedTwice = (sessions: Sessions, base: Session, record: Session): boolean => {
  const row = sessions.row(record.id);
  if (!row?.data || row.rival) return false;
  const theirs = liveVersionIn({ ...row, data: row.data });
  const mine = branchedOff(theirs, base, record);
  if (!mayCountTwice(mine, theirs)) return false;
  sessions.put(record, { ...mine, mark: "pending" });
  sessions.putRival(theirs.record, theirs);
  return true;
};

/** Ends the wait of two versions. */
export const choose = (sessions: Sessions, id: string, choice: Choice): void => {
  const row = sessions.row(id);
  if (!row?.rival || !row.data) return;
  const [mine, theirs] = [liveVersionIn({ ...row, data: row.data }), liveVersionIn(row.rival)];
  if (choice === "both") keepApart(sessions, mine);
  const [kept, other] = choice === "mine" ? [mine, theirs] : [theirs, mine];
  const chosen = choice === "merged" ? mergeVersions(mine, theirs) : chosenOver(kept, other);
  if (chosen) sessions.put(chosen.record, { ...chosen, mark: "pending" });
};
