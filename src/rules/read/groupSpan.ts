import type { Discipline } from "../../validation/basics";
import type { Shot } from "../../validation/records/session";
import { PELLET_RADIUS, reachOf, wholeRings } from "../shots/scoring";

/** One stray shot must not shrink the rest, so this share of the hits may lie out of view. */
const STRAY_SHARE = 0.03;
/** The closest view still shows the whole nine ring. */
const CLOSEST = 90;

/** From the centre to the edge of the closest view that holds the group. */
export const spanAround = (discipline: Discipline, shots: readonly Shot[]): number => {
  const scores = shots
    .filter(({ position, tenths }) => position && tenths > 0)
    .map(({ tenths }) => wholeRings(tenths))
    .sort((a, b) => a - b);
  const ring = scores[Math.floor(scores.length * STRAY_SHARE)] ?? CLOSEST;
  return reachOf(discipline, Math.min(ring, CLOSEST)) + PELLET_RADIUS;
};
