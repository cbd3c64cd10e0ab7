import { standardDeviation, sum } from "../../utils/numbers";
import { roundPosition } from "../../utils/positions";
import type { Discipline } from "../../validation/basics";
import type { Position, Shot } from "../../validation/records/session";
import { centreOf, plottedHits } from "../shots/group";
import { tenthsAt } from "../shots/scoring";
import { FEWEST_SHOTS } from "./findings";

// A sight is quick to check, so an offset is mentioned on slightly weaker evidence than a shape.
const OFFSET_CHANCE = 0.02;
/** A group is centred where its offset is at most this share of its radius. */
const CENTRED_SHARE = 0.15;

/** The standard deviation on each axis. */
export const widthsOf = (hits: readonly Position[]): Position => ({
  x: standardDeviation(hits.map(({ x }) => x)),
  y: standardDeviation(hits.map(({ y }) => y)),
});

/** The tenths that the hits would gain if each were moved so. */
export const gainFrom = (
  discipline: Discipline,
  hits: readonly Position[],
  move: (hit: Position) => Position,
): number =>
  sum(
    hits.map((hit) => tenthsAt(discipline, roundPosition(move(hit))) - tenthsAt(discipline, hit)),
  );

export type Offset = {
  centre: Position;
  centred: boolean;
  /** A centred group would seldom lie this far off (an F test). */
  clear: boolean;
  /** The tenths that centring the group would gain. */
  cost: number;
};

/** How the group lies on the face. Hits that were placed from a direction count. */
export const offsetOf = (discipline: Discipline, shots: readonly Shot[]): Offset | undefined => {
  const hits = plottedHits(shots);
  const centre = centreOf(shots);
  if (!centre || hits.length < FEWEST_SHOTS) return undefined;
  const widths = widthsOf(hits);
  const radius = Math.hypot(widths.x, widths.y);
  const distance = Math.hypot(centre.x, centre.y);
  return {
    centre,
    centred: distance <= CENTRED_SHARE * radius,
    clear: (1 + (distance / radius) ** 2) ** (1 - hits.length) < OFFSET_CHANCE,
    cost: gainFrom(discipline, hits, ({ x, y }) => ({ x: x - centre.x, y: y - centre.y })),
  };
};
