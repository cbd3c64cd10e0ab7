import { sum } from "../../utils/numbers";
import type { Position } from "../../validation/records/session";
import { scoreAt, type Scoring } from "../shots/scoring";
import type { Evidence } from "./evidence";
import type { Group } from "./groupOf";

const EVERY_WAY = Array.from({ length: 8 }, (_, eighth) => ({
  x: Math.sin((eighth * Math.PI) / 4),
  y: Math.cos((eighth * Math.PI) / 4),
}));

/** The places where the log allows that a hit lay. */
const placesOf = ({ distances, direction, sureness }: Evidence): Position[] =>
  (sureness > 0 ? [direction] : EVERY_WAY).flatMap(({ x, y }) =>
    distances.map((distance) => ({ x: Math.round(x * distance), y: Math.round(y * distance) })),
  );

/**
 * The tenths that the group would gain on the middle, in the session's own scoring. A hit that could
 * have lain in several places is scored in each, weighted by how likely the group makes it.
 */
export const centringGain = (scoring: Scoring, { centre, scatter, hits }: Group): number => {
  const gains = hits.map((hit) => {
    const moved = placesOf(hit).map(({ x, y }) => ({ x: x - centre.x, y: y - centre.y }));
    const nearest = Math.min(...moved.map(({ x, y }) => x * x + y * y));
    let [weights, tenths] = [0, 0];
    for (const place of moved) {
      const weight = Math.exp((nearest - place.x ** 2 - place.y ** 2) / (2 * scatter ** 2 || 1));
      weights += weight;
      tenths += weight * scoreAt(scoring, place).tenths;
    }
    return tenths / weights - hit.shot.tenths;
  });
  return Math.round(sum(gains));
};
