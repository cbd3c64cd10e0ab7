import { mean } from "../../utils/numbers";
import type { Position, Shot } from "../../validation/records/session";
import { bearingOf, hourOf } from "./bearing";

export type Group = {
  hits: number;
  centre: Position;
  /** How many of the hits were plotted, and not placed from a direction. */
  measured: number;
  /** Centre to centre between the two measured hits furthest apart, in hundredths of a millimetre. */
  spread: number;
};

/** A miss or a shot without a position says nothing of where the group is. */
export const plottedHits = (shots: readonly Shot[]): Position[] =>
  shots.flatMap(({ position, tenths }) => (position && tenths > 0 ? [position] : []));

/** Errors of direction cancel in a centre, and not in a spread or a shape, which use only these. */
export const measuredHits = (shots: readonly Shot[]): Position[] =>
  plottedHits(shots.filter((shot) => !shot.estimated));

export const centreOf = (shots: readonly Shot[]): Position | undefined => {
  const hits = plottedHits(shots);
  if (hits.length === 0) return undefined;
  return {
    x: Math.round(mean(hits.map(({ x }) => x))),
    y: Math.round(mean(hits.map(({ y }) => y))),
  };
};

export const groupOf = (shots: readonly Shot[]): Group | undefined => {
  const centre = centreOf(shots);
  if (!centre) return undefined;
  const measured = measuredHits(shots);
  let squared = 0;
  for (const a of measured)
    for (const b of measured) squared = Math.max(squared, (a.x - b.x) ** 2 + (a.y - b.y) ** 2);
  return {
    hits: plottedHits(shots).length,
    centre,
    measured: measured.length,
    spread: Math.round(Math.sqrt(squared)),
  };
};

/** The shots fired with the sights as they are now. */
export const sinceSightsMoved = (shots: readonly Shot[]): Shot[] =>
  shots.slice(shots.map((shot) => shot.sightsMoved).lastIndexOf(true) + 1);

/** The direction from the centre, as on a clock: 12 is high and 3 is right. */
export const clockOf = (position: Position): number => hourOf(bearingOf(position));
