import { sum } from "../../utils/numbers";
import {
  MAX_TENTHS,
  type Position,
  type Session,
  type Shot,
} from "../../validation/records/session";
import type { SessionRead } from "../../validation/records/sessionRead";
import { sinceSightsMoved } from "../shots/group";
import { tenthsAt } from "../shots/scoring";
import { binomialTail } from "./chance";
import { TEN } from "./findings";
import { flaggedShots, inSnatchSector } from "./flags";
import { offsetOf } from "./offset";

/** The sector's share of the face, and the share of the shots that count as the widest. */
const SIXTH = 1 / 6;
const FEWEST_WIDEST = 4;
const WIDEST_CHANCE = 0.08;
/** Many nines in the sector are no chance either, though none of them is among the widest. */
const ALL_CHANCE = 0.005;
const OUTLIER_CHANCE = 0.01;
const MIDDLE = { x: 0, y: 0 };

/** `suspects` are the shots that a warning rests on. */
export type Snatch = { cause: SessionRead["snatchCause"]; suspects: Shot[] };

type Placed = { shot: Shot; tenths: number; inSector: boolean };

/** The nearest to `wanted` of the lowest scores, and four at least. Equal scores stay together. */
const widestOf = (outside: readonly Placed[], wanted: number): readonly Placed[] =>
  outside
    .map((last) => outside.filter(({ tenths }) => tenths <= last.tenths))
    .filter(({ length }) => length >= FEWEST_WIDEST)
    .reduce<readonly Placed[]>(
      (best, some) =>
        Math.abs(some.length - wanted) < Math.abs(best.length - wanted) ? some : best,
      outside,
    );

/** The shots that crowd the sector more than a round group's would, each seen from its origin. */
const crowding = (session: Session, originOf: (shot: Shot) => Position): Shot[] => {
  const outside = session.shots.flatMap((shot): Placed[] => {
    if (!shot.position) return [];
    const origin = originOf(shot);
    const seen = { x: shot.position.x - origin.x, y: shot.position.y - origin.y };
    const tenths = tenthsAt("pistol", seen);
    return tenths < TEN ? [{ shot, tenths, inSector: inSnatchSector(session, seen) }] : [];
  });
  const beyond = (chance: number, some: readonly Placed[]): Shot[] | undefined => {
    const there = some.filter(({ inSector }) => inSector).map(({ shot }) => shot);
    return binomialTail(there.length, some.length, SIXTH) <= chance ? there : undefined;
  };
  const widest = widestOf(outside, session.shots.length * SIXTH);
  return beyond(WIDEST_CHANCE, widest) ?? beyond(ALL_CHANCE, outside) ?? [];
};

/** Unlike the mean, it is not dragged along by the snatches themselves. */
const medianOf = (shots: readonly Shot[]): Position => {
  const middle = (axis: keyof Position): number => {
    const values = shots.flatMap(({ position }) => position?.[axis] ?? []).sort((a, b) => a - b);
    return values[Math.floor(values.length / 2)] ?? 0;
  };
  return { x: middle("x"), y: middle("y") };
};

/** A whole group that sits towards the sector crowds it too, with no fault of the trigger. */
const pistolSnatch = (session: Session): Snatch => {
  const { shots, hand } = session;
  const side = hand === "right" ? -1 : 1;
  const later = sinceSightsMoved(shots);
  const shifted = [shots.slice(0, shots.length - later.length), later].flatMap((group) => {
    const offset = offsetOf("pistol", group);
    const towards = offset?.clear && offset.centre.x * side - offset.centre.y > 0;
    return towards ? [{ group, middle: medianOf(group) }] : [];
  });
  const ownMiddle = (shot: Shot): Position =>
    shifted.find(({ group }) => group.includes(shot))?.middle ?? MIDDLE;
  const suspects = crowding(session, () => MIDDLE);
  if (suspects.length > 0 && crowding(session, ownMiddle).length > 0)
    return { cause: "trigger", suspects };
  return { cause: shifted.length > 0 ? "offCentre" : "chance", suspects: [] };
};

/**
 * Fisher's g test. A score gives a shot's distance from the centre, and in a round group the
 * squared distances are exponential. The low shot gets the nearest distance that its score allows,
 * and the others the middle of theirs.
 */
const isOutlier = ([low = 0, ...others]: number[], decimal: boolean): boolean => {
  const [top, halfStep] = decimal ? [MAX_TENTHS, 0.5] : [TEN, 5];
  const rest = sum(others.map((score) => (top - score + halfStep) ** 2));
  return (others.length + 1) * (rest / (rest + (top - low) ** 2)) ** others.length < OUTLIER_CHANCE;
};

/** Each flagged shot is held against the better shots only, or several would hide one another. */
const rifleSnatch = ({ shots, decimal }: Session, flagged: Shot[]): Snatch => {
  const sorted = shots.map((shot) => shot.tenths).sort((a, b) => a - b);
  return flagged.some((_, rank) => isOutlier(sorted.slice(rank), decimal))
    ? { cause: "trigger", suspects: flagged }
    : { cause: "chance", suspects: [] };
};

/** Most wide groups raise the snatch flag by chance. This says whether the trigger is to blame. */
export const snatchOf = (session: Session): Snatch => {
  const flagged = flaggedShots(session).snatch;
  if (flagged.length === 0) return { cause: null, suspects: [] };
  return session.discipline === "pistol" ? pistolSnatch(session) : rifleSnatch(session, flagged);
};
