import { mean, standardDeviation } from "../../utils/numbers";
import type { Session } from "../../validation/records/session";
import { SERIES_LENGTH, seriesOf, totalOf } from "../shots/scoring";
import { type Findings, LEAST_COST, NO_FINDINGS, TEN } from "./findings";

// In standard errors. Chance alone passes each of the first two in about one session in a hundred;
// the second is higher because it gets to pick the worst of six series.
const CLEAR_CHANGE = 2.33;
const CLEAR_DIP = 2.9;
const NOTABLE_BEST = 1.5;
/** Times the root of the number of series, this is a little under their usual range. */
const NARROW_RANGE = 0.85;

/** In tenths. Nobody calls series steady that lie further apart, however wide the group. */
const WIDEST_STEADY = 40;
const FEWEST_STEADY = 3;

/** How the full series differ, held against how much this shooter's series differ by chance. */
export const seriesFacts = ({ shots }: Session): Findings => {
  const series = seriesOf(shots).filter((some) => some.length === SERIES_LENGTH);
  const totals = series.map(totalOf);
  const count = totals.length;
  const chance = standardDeviation(shots.map((shot) => shot.tenths)) * Math.sqrt(SERIES_LENGTH);
  if (count < 2 || chance === 0) return NO_FINDINGS;

  const [low, high] = [Math.min(...totals), Math.max(...totals)];
  const [worst, best] = [totals.indexOf(low), totals.indexOf(high)];
  const gapOf = (index: number): number =>
    Math.abs((totals[index] ?? 0) - mean(totals.filter((_, other) => other !== index)));
  const gapError = chance * Math.sqrt(count / (count - 1));

  const ends = { series: count, first: totals[0] ?? 0, last: totals[count - 1] ?? 0 };
  const clearChange = Math.max(LEAST_COST, CLEAR_CHANGE * chance * Math.SQRT2);
  const rose = ends.last - ends.first >= clearChange;
  const faded = ends.first - ends.last >= clearChange;
  const dipped = gapOf(worst) >= Math.max(LEAST_COST, CLEAR_DIP * gapError);
  const steady =
    count >= FEWEST_STEADY &&
    high - low <= Math.min(WIDEST_STEADY, NARROW_RANGE * Math.sqrt(count) * chance);
  const peaked = best === totals.lastIndexOf(high) && gapOf(best) >= NOTABLE_BEST * gapError;

  return {
    held: [
      rose && { code: "rise", ...ends },
      steady && { code: "steady", count, low, high },
      peaked &&
        !steady &&
        !(rose && best === count - 1) && {
          code: "bestSeries",
          series: best + 1,
          total: high,
          tens: series[best]?.filter((shot) => shot.tenths >= TEN).length ?? 0,
        },
    ],
    slipped: [
      faded && { code: "fade", ...ends },
      dipped &&
        !(faded && worst === count - 1) && {
          code: "weakSeries",
          series: worst + 1,
          total: low,
          cost: Math.round(gapOf(worst)),
        },
    ],
  };
};
