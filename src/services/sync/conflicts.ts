import { mergeVersions, type SessionVersion } from "../../rules/sync/mergeSessions";
import type { Records } from "../store/records";
import { sessionPacking } from "../store/sessionPacking";

type Sessions = Records["sessions"];

export type Choice = "mine" | "theirs" | "both";

/** Joins a version with the one on this phone. Where they do not fit, both wait for a choice. */
export const mergeInto = (sessions: Sessions, theirs: SessionVersion): void => {
  const { id } = theirs.record;
  const [row, record] = [sessions.row(id), sessions.get(id)];
  if (!row || !record) return;
  const merged = mergeVersions({ ...row, record }, theirs);
  if (merged) sessions.put(merged.record, { ...row, ...merged, mark: "pending" });
  else sessions.putRival(theirs.record, theirs);
};

/**
 * A deletion wins, but not over a shot that its maker never saw: that session goes on under a new
 * id. The id follows from the shot's, so a page that is stored twice makes one copy.
 */
export const rescueAddedShots = (sessions: Sessions, id: string): void => {
  const [row, record] = [sessions.row(id), sessions.get(id)];
  if (row?.addedShot === undefined || !record) return;
  const copyId = id.slice(0, -12) + row.addedShot.toString(16).padStart(12, "0").slice(-12);
  if (!sessions.row(copyId))
    sessions.put({ ...record, id: copyId }, { mark: "pending", editedAt: row.editedAt });
};

/** Ends the wait of two versions that do not fit together. */
export const choose = (
  sessions: Sessions,
  id: string,
  choice: Choice,
  newId: () => string,
): void => {
  const [row, mine] = [sessions.row(id), sessions.get(id)];
  if (!row?.rival || !mine) return;
  const { data, ...theirs } = row.rival;
  if (choice === "both") sessions.save({ ...mine, id: newId() });
  if (choice === "mine")
    sessions.put(mine, { mark: "pending", editedAt: Math.max(row.editedAt, theirs.editedAt) + 1 });
  else sessions.put(sessionPacking.unpack(data), { ...theirs, mark: "pending" });
};
