import type { Edits } from "../../validation/records/edits";
import type { Session } from "../../validation/records/session";
import { placeOf } from "../shots/shotChanges";
import { mergeVersions } from "./mergeSessions";
import { editsBetween } from "./sessionParts";
import { afterBoth, covers, replaces, type Version, versionOf } from "./versions";

type Live = Version<Session>;

const scoresUnknownTo = (other: Live, { record }: Live): number[] =>
  record.shots
    .filter(({ id }) => !(id in other.edits) && !placeOf(other.record, id))
    .map(({ tenths }) => tenths);

/** Each has gained a shot of the same score. Only the shooter knows whether that is one or two. */
export const mayCountTwice = (mine: Live, theirs: Live): boolean => {
  const added = scoresUnknownTo(mine, theirs);
  return scoresUnknownTo(theirs, mine).some((tenths) => added.includes(tenths));
};

export const isLive = (version: Version): version is Live => version.record !== null;

/** What two versions of a session come to: one of them, a merge, or undefined where the app asks. */
export const reconcile = (mine: Version, theirs: Version): Version | undefined => {
  if (replaces(mine, theirs)) return mine;
  if (covers(theirs, mine)) return theirs;
  if (!isLive(mine) || !isLive(theirs)) return { ...afterBoth(mine, theirs), record: null };
  return mayCountTwice(mine, theirs) ? undefined : mergeVersions(mine, theirs);
};

/** One version as the shooter chose it over another, having seen both. */
export const chosenOver = (kept: Live, dropped: Live): Live => {
  const { editedAt, edits } = afterBoth(kept, dropped);
  const undone = editsBetween(dropped.record, kept.record, editedAt);
  return versionOf({ editedAt, edits: { ...edits, ...undone } }, kept.record);
};

/** An edit of `base` as a version that has not seen what `stored` has gained since then. */
export const branchedOff = (stored: Live, base: Session, record: Session): Live => {
  const editedAt = stored.editedAt + 1;
  const since = (after: Session): Edits =>
    versionOf({ editedAt, edits: editsBetween(base, after, editedAt) }, after).edits;
  const unseen = since(stored.record);
  const seen = Object.entries(stored.edits).filter(([part]) => !(part in unseen));
  return { editedAt, edits: { ...Object.fromEntries(seen), ...since(record) }, record };
};
