import type { Edits } from "../../validation/records/edits";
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
import { type Dated, editsOf, timeOf } from "./versions";

export type SessionVersion = Dated & { record: Session };

/** The first of the two settles each part that neither edited later than the other. */
type Pair = [first: SessionVersion, second: SessionVersion];

/** Whoever changed the scoring last holds the scores that fit it. */
const inOrder = (mine: SessionVersion, theirs: SessionVersion): Pair => {
  const scoredAt = (version: Dated): number =>
    Math.max(...SCORING_FIELDS.map((field) => timeOf(version, field)));
  const lead = scoredAt(mine) - scoredAt(theirs) || mine.editedAt - theirs.editedAt;
  return lead > 0 ? [mine, theirs] : [theirs, mine];
};

const latestEdits = (pair: Pair): Edits =>
  Object.fromEntries(
    fieldsOf(editsOf(pair[0]), editsOf(pair[1])).map((part) => [
      part,
      Math.max(...pair.map((version) => timeOf(version, part))),
    ]),
  );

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
 * Takes each field, and each part of each shot, from the version that edited it last. Gives
 * undefined where the result is no session that the logbook could have made.
 */
export const mergeVersions = (
  mine: SessionVersion,
  theirs: SessionVersion,
): SessionVersion | undefined => {
  const pair = inOrder(mine, theirs);
  const [first, second] = [partsOf(pair[0].record), partsOf(pair[1].record)];
  const edits = latestEdits(pair);
  const later = <T>(part: string, one: T, other: T): T =>
    timeOf(pair[1], part) > timeOf(pair[0], part) ? other : one;
  const byField = <T extends object>(prefix: string, one: T, other: T): T =>
    Object.fromEntries(
      fieldsOf(one, other).map((field) => [field, later(prefix + field, one[field], other[field])]),
    ) as T;

  const editedAt = Math.max(mine.editedAt, theirs.editedAt) + 1;
  const shots = new Map<number, ShotParts>();
  const timeOfShot = (id: number): number => timeOf({ editedAt, edits }, `${id}`);
  for (const id of firingOrder([...first.shots.keys()], [...second.shots.keys()], timeOfShot)) {
    const [one, other] = [first.shots.get(id), second.shots.get(id)];
    const shot = one && other ? byField(`${id}.`, one, other) : later(`${id}`, one, other);
    if (shot) shots.set(id, shot);
  }
  const record = sessionOf({ head: byField("", first.head, second.head), shots });
  return sessionFault(record) ? undefined : { record, editedAt, edits };
};

/** The same for two edits of a known version. Where both changed one part, `mine` wins. */
export const mergeSessions = (
  base: Session,
  mine: Session,
  theirs: Session,
): Session | undefined => {
  const edited = (record: Session, editedAt: number): SessionVersion => ({
    record,
    editedAt,
    edits: editsBetween(base, record, editedAt),
  });
  return mergeVersions(edited(mine, 2), edited(theirs, 1))?.record;
};
