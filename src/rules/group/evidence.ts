import { mean } from "../../utils/numbers";
import type { Position, Shot } from "../../validation/records/session";
import { reachOf, type Scoring, TARGETS } from "../shots/scoring";

/** What the log tells of where one shot lay. */
export type Evidence = {
  shot: Shot;
  /** Its distance from the middle. A whole ring is wide, so three distances stand for it. */
  distances: number[];
  /** The mean of their squares. */
  square: number;
  /** Of length 1, or 0 where no direction was given. */
  direction: Position;
  /** One over the variance of the direction's error, in radians. */
  sureness: number;
};

export const MIDDLE: Position = { x: 0, y: 0 };

/** A slide is taken to be some 20 degrees out. */
const SURENESS = { plotted: 1e8, slid: 7 };
const ACROSS_A_RING = [1 / 6, 1 / 2, 5 / 6];

/** A shot without a direction is evidence too, since its score gives its distance. */
export const evidenceOf = (
  { discipline, decimal }: Scoring,
  shots: readonly Shot[],
): Evidence[] => {
  const { innerTenReach } = TARGETS[discipline];
  // Many never key an X, and their tens can lie anywhere in the ring.
  const nearestOuter = shots.some(({ innerTen }) => innerTen) ? innerTenReach : 0;
  const distancesOf = ({ tenths, innerTen, position, estimated }: Shot): number[] => {
    if (position && !estimated) return [Math.hypot(position.x, position.y)];
    if (decimal) return [reachOf(discipline, tenths + 0.5)];
    const near = innerTen ? 0 : Math.max(nearestOuter, reachOf(discipline, tenths + 10));
    const far = innerTen ? innerTenReach : reachOf(discipline, tenths);
    return ACROSS_A_RING.map((area) => Math.sqrt(near ** 2 + area * (far ** 2 - near ** 2)));
  };
  return shots.map((shot) => {
    const distances = distancesOf(shot);
    const { x, y } = shot.position ?? MIDDLE;
    const length = Math.hypot(x, y);
    return {
      shot,
      distances,
      square: mean(distances.map((distance) => distance ** 2)),
      // A hit in the very middle is placed, and any direction fits it.
      direction: length ? { x: x / length, y: y / length } : { x: 0, y: shot.position ? 1 : 0 },
      sureness: shot.position ? SURENESS[shot.estimated ? "slid" : "plotted"] : 0,
    };
  });
};

export const placedOf = (shots: readonly Evidence[]): Evidence[] =>
  shots.filter(({ sureness }) => sureness > 0);

export const squaresOf = (shots: readonly Evidence[]): number =>
  shots.reduce((total, { square }) => total + square, 0);

/** The places of the placed shots, added up. */
export const pullOf = (shots: readonly Evidence[]): Position => ({
  x: shots.reduce((total, { direction, square }) => total + direction.x * Math.sqrt(square), 0),
  y: shots.reduce((total, { direction, square }) => total + direction.y * Math.sqrt(square), 0),
});

/**
 * How strongly the directions agree (Rayleigh's test). A centred group exceeds `z` with a chance of
 * e to the minus `z`, whichever of its shots were given a direction.
 */
export const leanOf = (shots: readonly Evidence[]): number => {
  const placed = placedOf(shots);
  const { x, y } = pullOf(placed);
  return (x * x + y * y) / (squaresOf(placed) || 1);
};
