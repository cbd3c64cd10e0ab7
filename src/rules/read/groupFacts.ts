import { standardDeviation, sum } from "../../utils/numbers";
import type { Position, Session } from "../../validation/records/session";
import { clockOf, groupOf, plottedHits } from "../shots/group";
import { tenthsAt } from "../shots/scoring";
import { roundPosition } from "../../utils/positions";
import { FEWEST_SHOTS, type Findings, LEAST_COST, NO_FINDINGS } from "./findings";

// A sight is quick to check, so an offset is mentioned on slightly weaker evidence than a shape.
const OFFSET_CHANCE = 0.02;
const SHAPE_CHANCE = 0.01;
/** A group is centred where its offset is at most this share of its radius. */
const CENTRED_SHARE = 0.15;

/** Where the plotted hits lie. A problem is priced by scoring them again without it. */
export const groupFacts = ({ shots, discipline }: Session): Findings => {
  const hits = plottedHits(shots);
  const centre = groupOf(shots)?.centre;
  if (!centre || hits.length < FEWEST_SHOTS) return NO_FINDINGS;

  const across = standardDeviation(hits.map(({ x }) => x));
  const upright = standardDeviation(hits.map(({ y }) => y));
  const radius = Math.hypot(across, upright);
  const distance = Math.round(Math.hypot(centre.x, centre.y));
  const offset = { distance, clock: clockOf(centre) };
  const gainFrom = (move: (hit: Position) => Position): number =>
    sum(
      hits.map((hit) => tenthsAt(discipline, roundPosition(move(hit))) - tenthsAt(discipline, hit)),
    );

  // How often a round, centred group shows this much offset (an F test) or stretch (Mauchly's).
  const offsetChance = (1 + (distance / radius) ** 2) ** (1 - hits.length);
  const shapeChance = ((2 * across * upright) / radius ** 2) ** (hits.length - 2);

  const offsetCost =
    offsetChance < OFFSET_CHANCE
      ? gainFrom(({ x, y }) => ({ x: x - centre.x, y: y - centre.y }))
      : 0;
  const shapeCost =
    shapeChance < SHAPE_CHANCE
      ? gainFrom(({ x, y }) =>
          upright > across
            ? { x, y: centre.y + ((y - centre.y) * across) / upright }
            : { x: centre.x + ((x - centre.x) * upright) / across, y },
        )
      : 0;

  return {
    held: [distance <= CENTRED_SHARE * radius && { code: "centred", ...offset }],
    slipped: [
      offsetCost >= LEAST_COST && { code: "offCentre", ...offset, cost: offsetCost },
      shapeCost >= LEAST_COST && { code: upright > across ? "tall" : "wide", cost: shapeCost },
    ],
  };
};
