import { sum } from "../../utils/numbers";
import type { Position } from "../../validation/records/session";
import { type Evidence, MIDDLE } from "./evidence";
import type { Group } from "./groupOf";
import { expectedIn } from "./round";

const LATEST_SHARE = 1 / 3;
/** In log likelihood: the offset must explain the latest shots five times as well. */
const CLEARLY = 1.6;
/** A shot that neither group would give speaks for neither. */
const LEAST_DENSITY = 0.001;

/**
 * Whether the latest shots fit the group where it sat better than the same group on the middle.
 * Shooters turn the sights without saying so, and must not be sent to turn them again.
 */
export const endedOff = ({ centre, scatter, hits }: Group, cardSize: number): boolean => {
  const variance = Math.max(scatter ** 2, 1);
  const logDensity = ({ x, y }: Position, hit: Evidence): number =>
    Math.log(expectedIn({ x, y, variance }, hit).weight * variance + LEAST_DENSITY);
  // The end of a sorted card is its worst shots, so only whole cards are taken.
  const cards = Math.max(1, Math.round((hits.length * LATEST_SHARE) / cardSize));
  const latest = hits.slice(-cards * cardSize);
  return sum(latest.map((hit) => logDensity(centre, hit) - logDensity(MIDDLE, hit))) > CLEARLY;
};
