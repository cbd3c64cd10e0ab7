import type { Edits } from "../../validation/records/edits";
import type { Session, Shot } from "../../validation/records/session";

type List = "shots" | "sighters";

/** The fields whose change scores every shot anew. */
export const SCORING_FIELDS = ["discipline", "decimal"] as const;

/** Times count from the start, so that moving a session to another day is an edit of one part. */
export type HeadParts = Omit<Session, List | "finishedAt"> & { duration: number | null };

/** A score is one value with its inner ten, its position and all else that says how it was got. */
export type ShotParts = {
  list: List;
  time: number;
  sights: Shot["sightsMoved"];
  score: Omit<Shot, "id" | "at" | "sightsMoved">;
};

/** A session as the parts that two phones can edit apart. The shots are in firing order. */
export type SessionParts = { head: HeadParts; shots: Map<number, ShotParts> };

export const partsOf = ({ shots, sighters, finishedAt, ...head }: Session): SessionParts => {
  const entry =
    (list: List) =>
    ({ id, at, sightsMoved, ...score }: Shot): [number, ShotParts] => [
      id,
      { list, time: at - head.startedAt, sights: sightsMoved, score },
    ];
  return {
    head: { ...head, duration: finishedAt === null ? null : finishedAt - head.startedAt },
    shots: new Map([...sighters.map(entry("sighters")), ...shots.map(entry("shots"))]),
  };
};

export const sessionOf = ({ head: { duration, ...head }, shots }: SessionParts): Session => {
  const listed = (wanted: List): Shot[] =>
    [...shots]
      .filter(([, { list }]) => list === wanted)
      .map(([id, { time, sights, score }]) => ({
        id,
        ...score,
        at: head.startedAt + time,
        ...(sights && { sightsMoved: sights }),
      }));
  return {
    ...head,
    finishedAt: duration === null ? null : head.startedAt + duration,
    shots: listed("shots"),
    sighters: listed("sighters"),
  };
};

export const fieldsOf = <T extends object>(one: T, other: T): (keyof T & string)[] =>
  Object.keys({ ...one, ...other }) as (keyof T & string)[];

const differing = <T extends object>(one: T, other: T): (keyof T & string)[] =>
  fieldsOf(one, other).filter((field) => {
    const [a, b] = [one[field], other[field]];
    return a && b && typeof a === "object" ? differing<object>(a, b).length > 0 : a !== b;
  });

/**
 * Dates what an edit changed: a field by its name, a shot that came, went or changed by its id, and
 * its parts as `<id>.<part>`. Scores that only follow a change of scoring are not edits of their
 * own, or they would silently replace another phone's corrections.
 */
export const editsBetween = (before: Session, after: Session, at: number): Edits => {
  const [old, now] = [partsOf(before), partsOf(after)];
  const edited: string[] = differing(old.head, now.head);
  const rescored = SCORING_FIELDS.some((field) => edited.includes(field));
  for (const id of new Set([...old.shots.keys(), ...now.shots.keys()])) {
    const [was, is] = [old.shots.get(id), now.shots.get(id)];
    const parts = was && is && differing(was, is).filter((part) => !rescored || part !== "score");
    if (parts?.length !== 0) edited.push(`${id}`, ...(parts ?? []).map((part) => `${id}.${part}`));
  }
  return Object.fromEntries(edited.map((part) => [part, at]));
};
