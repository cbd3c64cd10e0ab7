import { mean, sum } from "../../utils/numbers";
import { roundPosition } from "../../utils/positions";
import type { Position, Shot } from "../../validation/records/session";
import type { Scoring } from "../shots/scoring";
import { meanCosine } from "./bessel";
import { type Evidence, evidenceOf, leanOf, placedOf, squaresOf } from "./evidence";
import { fit } from "./fit";
import { expectedIn } from "./round";

export type Group = {
  centre: Position;
  /** The standard deviation on each axis, about the centre. */
  scatter: number;
  /** About how far the centre may be out, for the directions that are rough or missing. */
  doubt: number;
  /** The shots that hit the face. */
  hits: Evidence[];
  /** How many of them have a direction. */
  placed: number;
};

const FEWEST_PLACED = 3;
/** In squared distance. Any half of the shots passes, and the worst third does not. */
const MOST_TIMES_AS_FAR = 2;

/** Whether `some` of the hits can speak for all: a few bad shots cannot. */
export const standFor = (some: readonly Evidence[], all: readonly Evidence[]): boolean =>
  some.length >= Math.min(FEWEST_PLACED, all.length || 1) &&
  squaresOf(some) * all.length <= MOST_TIMES_AS_FAR * squaresOf(all) * some.length;

/** A hit without a direction counts where the fitted group expects it, less what luck lends a few directions. */
const placesOf = ({ discipline }: Scoring, hits: Evidence[]): Position[] => {
  const known = hits.flatMap(({ shot }) => shot.position ?? []);
  if (known.length === hits.length) return known;
  const trust = 1 - 1 / Math.max(1, leanOf(hits));
  return fit(discipline, [{ shots: hits, shifted: true }]).groups.flatMap((group) =>
    hits.map((hit) => {
      const { x, y, weight } = expectedIn(group, hit);
      const expected = (total: number): number => weight && trust * (total / weight);
      return hit.shot.position ?? { x: expected(x), y: expected(y) };
    }),
  );
};

/** Where these shots lie on the face, if the log can tell. A miss says nothing of that. */
export const groupOf = (scoring: Scoring, shots: readonly Shot[]): Group | undefined => {
  if (!shots.some(({ position }) => position)) return undefined;
  const hits = evidenceOf(
    scoring,
    shots.filter(({ tenths }) => tenths > 0),
  );
  const placed = placedOf(hits);
  if (!standFor(placed, hits)) return undefined;
  const places = placesOf(scoring, hits);
  const [x, y] = [mean(places.map((place) => place.x)), mean(places.map((place) => place.y))];
  const unknown = sum(hits.map(({ square, sureness }) => square * (1 - meanCosine(sureness) ** 2)));
  return {
    centre: roundPosition({ x, y }),
    scatter: Math.sqrt(Math.max(0, squaresOf(hits) / hits.length - x * x - y * y) / 2),
    doubt: Math.floor((2 * Math.sqrt(unknown)) / hits.length),
    hits,
    placed: placed.length,
  };
};
