import { mean, sum } from "../../utils/numbers";
import type { GapCause } from "../../validation/records/sessionRead";
import { averageOf, roundedQuotient } from "../stats/average";
import { fullSeriesOf } from "../stats/shotFigures";

/** The share of the gap that one cause must hold. */
const MOSTLY = 0.6;
/** At most this share of the shots is "a few", and at least this many may be. */
const FEW_SHARE = 1 / 6;
const FEW = 2;
/** One bad shot also spoils its series, so the series must explain clearly more. */
const SERIES_HANDICAP = 0.8;

/** The scores of this session and of the comparable ones, and what lying off centre cost each. */
type Sides = { own: number[]; earlier: number[][]; offsetCost: number; usualOffsetCost: number };

/** `explains` is in tenths, towards the side on which the session lies. */
type Candidate = { cause: GapCause; explains: number };

const lowestFirst = (scores: number[]): number[] => [...scores].sort((a, b) => a - b);
const usualOf = (figures: number[]): number => roundedQuotient(sum(figures), figures.length);

/** The lowest shots against those that the other sessions had. `side` is -1 below their average. */
const fewShots = ({ own, earlier }: Sides, side: number, needed: number): Candidate => {
  const [mine, theirs] = [lowestFirst(own), earlier.map(lowestFirst)];
  const lowest = (count: number): Candidate => {
    const total = sum(mine.slice(0, count));
    const usual = usualOf(theirs.map((scores) => sum(scores.slice(0, count))));
    return { cause: { code: "shots", count, total, usual }, explains: side * (total - usual) };
  };
  const most = Math.max(FEW, Math.floor(own.length * FEW_SHARE));
  // Takes shots until they explain enough, and then while the next is half as far off as they were.
  for (let count = 1; count < most; count++) {
    const { explains } = lowest(count);
    if (explains >= needed && lowest(count + 1).explains - explains < explains / count / 2)
      return lowest(count);
  }
  return lowest(most);
};

/** The weakest series against the other sessions' weakest, or the best against their best. */
const oneSeries = ({ own, earlier }: Sides, side: number): Candidate | undefined => {
  const totalsOf = (scores: number[]): number[] => fullSeriesOf(scores).map(sum);
  const extreme = side < 0 ? Math.min : Math.max;
  const totals = totalsOf(own);
  if (totals.length < 2) return undefined;
  const total = extreme(...totals);
  const usual = usualOf(earlier.map((scores) => extreme(...totalsOf(scores))));
  const series = totals.indexOf(total) + 1;
  return { cause: { code: "series", series, total, usual }, explains: side * (total - usual) };
};

/** Where most of the gap to the comparable sessions' average lies. */
export const gapCauseOf = (sides: Sides): GapCause => {
  const { own, earlier, offsetCost, usualOffsetCost } = sides;
  const gap = sum(own) - mean(earlier.map(sum));
  const [side, needed] = [Math.sign(gap), MOSTLY * Math.abs(gap)];
  if (side < 0 && offsetCost > 0 && offsetCost - usualOffsetCost >= needed)
    return { code: "offCentre", centredTotal: sum(own) + offsetCost };

  const [shots, series] = [fewShots(sides, side, needed), oneSeries(sides, side)];
  const likeliest =
    series &&
    series.explains >= needed &&
    (shots.explains < needed || series.explains * SERIES_HANDICAP > shots.explains)
      ? series
      : shots;
  if (likeliest.explains >= needed) return likeliest.cause;
  const tenths = Math.abs(sum(own) * earlier.length - sum(earlier.map(sum)));
  return { code: "spread", perShot: averageOf(tenths, own.length * earlier.length) };
};
