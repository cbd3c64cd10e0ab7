import { type Edits, PART_NAME } from "../../validation/records/edits";
import type { Session } from "../../validation/records/session";

/** How any record is dated where it is stored or sent. Only a session has `edits`. */
export type Dated = { editedAt: number; edits?: Edits };

/** A session, or its deletion, with every edit that its maker had made or seen. */
export type Version<Content = Session | null> = Required<Dated> & { record: Content };

/** The 32-bit FNV-1a hash of a text. */
export const fingerprint = (text: string): number =>
  text
    .split("")
    .reduce((sum, char) => Math.imul(sum ^ char.charCodeAt(0), 16777619), 2166136261) >>> 0;

/** Each wording of a note is a part of its own, so that a later note shows which ones it has seen. */
export const wordingOf = ({ note }: Session): string => `note.${fingerprint(note).toString(36)}`;

export const versionOf = <Content extends Session | null>(
  { editedAt, edits: named = { "*": editedAt } }: Dated,
  record: Content,
): Version<Content> => {
  const edits = Object.fromEntries(Object.entries(named).filter(([part]) => PART_NAME.test(part)));
  if (record && edits.note !== undefined) edits[wordingOf(record)] = edits.note;
  return { editedAt, edits, record };
};

export const timeOf = ({ edits }: Version, part: string): number =>
  Math.max(edits[part] ?? 0, edits["*"] ?? 0);

const SHOT_OR_WORDING = /^(\d|note\.)/;

/** Being later is no proof of having seen a shot or a note: a version has to name it. */
export const hasSeenPart = (one: Version, other: Version, part: string): boolean =>
  (SHOT_OR_WORDING.test(part) ? (one.edits[part] ?? 0) : timeOf(one, part)) >=
  (other.edits[part] ?? 0);

/** Whether one version holds every edit of another, or a later edit of the same part. */
const hasSeen = (one: Version, other: Version): boolean =>
  Object.keys(other.edits).every((part) => hasSeenPart(one, other, part));

/**
 * The rule of sync: a write removes only what its maker has seen. This says whether the other
 * version can go where the one is kept. A deletion that missed an edit removes nothing, and goes.
 */
export const covers = (one: Version, other: Version): boolean =>
  one.record && !other.record ? !hasSeen(other, one) : hasSeen(one, other);

/** Whether a phone's version takes the place of the server's. Both sides decide by this alone. */
export const replaces = (mine: Version, theirs: Version): boolean =>
  covers(mine, theirs) && (mine.editedAt > theirs.editedAt || !covers(theirs, mine));

/** The dates of a version that is made by someone who has seen these two. */
export const afterBoth = (one: Version, other: Version): Required<Dated> => ({
  editedAt: Math.max(one.editedAt, other.editedAt) + 1,
  edits: Object.fromEntries(
    Object.entries({ ...one.edits, ...other.edits }).map(([part, time]) => [
      part,
      Math.max(time, one.edits[part] ?? 0),
    ]),
  ),
});
