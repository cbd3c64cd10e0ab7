import type { Session, Shot } from "../../validation/records/session";
import { SERIES_LENGTH, totalOf, wholeRings } from "../shots/scoring";
import { roundedQuotient } from "../stats/average";
import { type Findings, LONG_RUN, SEVEN, TEN } from "./findings";
import { priceOf } from "./price";
import { highestOf } from "./weakShots";

/** In tenths. A floor that lies further below the average would fit any session. */
const NEAR_FLOOR = 10;

/** What the scores say in any order: the level that was kept, and what the `weak` shots cost. */
export const shotFacts = ({ shots }: Session, weak: readonly Shot[]): Findings => {
  const numbersOf = (some: readonly Shot[]): number[] =>
    some.map((shot) => shots.indexOf(shot) + 1);
  const [lowest, highest] = [Math.min(...shots.map((shot) => shot.tenths)), highestOf(shots)];
  if (lowest === highest) {
    const alike = [{ fact: { code: "alike", tenths: lowest } as const, worth: 0 }];
    return lowest < SEVEN ? { held: [], slipped: alike } : { held: alike, slipped: [] };
  }

  const total = totalOf(shots);
  const floorHolds = lowest >= SEVEN && (wholeRings(lowest) + NEAR_FLOOR) * shots.length > total;
  const best = shots.filter(({ tenths }) => tenths === highest);
  const gap = roundedQuotient(highest * shots.length - total, shots.length);
  const places = numbersOf(best);
  const isRun = best.length >= LONG_RUN && Math.max(...places) - Math.min(...places) < best.length;
  // A longer session has its best series to show, and "all the others" repeats the weak shots.
  const bestTells =
    shots.length < 2 * SERIES_LENGTH &&
    gap > 0 &&
    best.length + weak.length < shots.length &&
    !(isRun && highest >= TEN);
  const price = weak.length > 0 && priceOf(weak, shots);
  return {
    held: [
      floorHolds && { fact: { code: "floor", tenths: lowest }, worth: gap },
      bestTells && {
        fact: { code: "bestShots", shots: places, tenths: highest, gap },
        worth: gap * best.length,
      },
    ],
    slipped: [
      price && {
        fact: { code: "weakShots", shots: numbersOf(weak), tenths: highestOf(weak), ...price },
        worth: price.cost,
        always: true,
      },
    ],
  };
};
