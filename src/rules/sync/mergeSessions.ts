import { LIMITS } from "../../validation/basics";
import type { Session } from "../../validation/records/session";
import { sessionFault } from "../shots/sessionFault";
import {
  editsBetween,
  fieldsOf,
  partsOf,
  SCORING_FIELDS,
  sessionOf,
  type ShotParts,
} from "./sessionParts";
import { afterBoth, hasSeenPart, timeOf, type Version, versionOf, wordingOf } from "./versions";

type SessionVersion = Version<Session>;

/** The first of the two settles each part that neither edited later than the other. */
type Pair = [first: SessionVersion, second: SessionVersion];

/** Whoever changed the scoring last holds the scores that fit it. */
const inOrder = (mine: SessionVersion, theirs: SessionVersion): Pair => {
  const scoredAt = (version: Version): number =>
    Math.max(...SCORING_FIELDS.map((field) => timeOf(version, field)));
  const lead = scoredAt(mine) - scoredAt(theirs) || mine.editedAt - theirs.editedAt;
  return lead > 0 ? [mine, theirs] : [theirs, mine];
};

const BLANK_LINE = "\n\n";

/** The paragraphs of both, with none repeated by the later. */
export const joinNotes = (earlier: string, later: string): string => {
  const kept = earlier.split(BLANK_LINE);
  const added = later.split(BLANK_LINE).filter((text) => !kept.includes(text));
  return [...kept, ...added].filter((text) => text !== "").join(BLANK_LINE);
};

/** Where the later note was written without sight of the earlier, gives both. */
const bothNotes = ([first, second]: Pair): string | undefined => {
  const [earlier, later] =
    timeOf(second, "note") > timeOf(first, "note") ? [first, second] : [second, first];
  if (hasSeenPart(later, earlier, wordingOf(earlier.record))) return undefined;
  return joinNotes(earlier.record.note, later.record.note);
};

/** A shot that only the second has follows its neighbour, and any that were added there earlier. */
const firingOrder = (
  first: number[],
  second: number[],
  editedAt: (id: number) => number,
): number[] => {
  const order = [...first];
  let place = 0;
  for (const id of second) {
    if (!order.includes(id)) {
      const later = order.findIndex(
        (other, index) =>
          index >= place && (second.includes(other) || editedAt(other) > editedAt(id)),
      );
      order.splice(later < 0 ? order.length : later, 0, id);
    }
    place = order.indexOf(id) + 1;
  }
  return order;
};

/**
 * Takes each field, and each part of each shot, from the version that edited it last, and keeps
 * both of two notes. Gives undefined where the result is no session that the logbook could have made.
 */
export const mergeVersions = (
  mine: SessionVersion,
  theirs: SessionVersion,
): SessionVersion | undefined => {
  const pair = inOrder(mine, theirs);
  const [first, second] = [partsOf(pair[0].record), partsOf(pair[1].record)];
  const { editedAt, edits } = afterBoth(mine, theirs);
  const later = <T>(part: string, one: T, other: T): T =>
    timeOf(pair[1], part) > timeOf(pair[0], part) ? other : one;
  const byField = <T extends object>(prefix: string, one: T, other: T): T =>
    Object.fromEntries(
      fieldsOf(one, other).map((field) => [field, later(prefix + field, one[field], other[field])]),
    ) as T;
  // A shot that one of them lacks stays, unless that one has seen it and removed it since.
  const unlessRemoved = (id: string, one?: ShotParts, other?: ShotParts): ShotParts | undefined => {
    const [holder, lacker] = one ? pair : [pair[1], pair[0]];
    return hasSeenPart(lacker, holder, id) ? later(id, one, other) : (one ?? other);
  };

  const shots = new Map<number, ShotParts>();
  const timeOfShot = (id: number): number => edits[id] ?? 0;
  for (const id of firingOrder([...first.shots.keys()], [...second.shots.keys()], timeOfShot)) {
    const [one, other] = [first.shots.get(id), second.shots.get(id)];
    const shot = one && other ? byField(`${id}.`, one, other) : unlessRemoved(`${id}`, one, other);
    if (shot) shots.set(id, shot);
  }
  const head = byField("", first.head, second.head);
  const note = bothNotes(pair);
  if (note !== undefined) [head.note, edits.note] = [note, editedAt];
  const record = sessionOf({ head, shots });
  const fits = !sessionFault(record) && record.note.length <= LIMITS.textLength;
  return fits ? versionOf({ editedAt, edits }, record) : undefined;
};

/** The same for two edits of a known version. `mine` counts as the later. */
export const mergeSessions = (
  base: Session,
  mine: Session,
  theirs: Session,
): Session | undefined => {
  const edited = (record: Session, editedAt: number): SessionVersion =>
    versionOf({ editedAt, edits: editsBetween(base, record, editedAt) }, record);
  return mergeVersions(edited(mine, 2), edited(theirs, 1))?.record;
};
