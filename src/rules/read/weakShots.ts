import type { Shot } from "../../validation/records/session";
import { SEVEN, TEN } from "./findings";
import { standoutsOf } from "./keyShots";
import { priceOf } from "./price";

const WEAK_SHARE = 1 / 5;
const FEW = 3;
/** A score that more of the shots share is the shooter's level, unless it lies far below the rest. */
const COMMON_SHARE = 1 / 3;
// In tenths.
const FAR_BELOW = 15;
const LEAST_NAMED = 5;

export const highestOf = (shots: readonly Shot[]): number =>
  Math.max(...shots.map((shot) => shot.tenths));

/**
 * The shots that lie a standard deviation or more below the average, thinned to about a fifth of the
 * session. Equal scores stay together, and none below 7 is thinned out. Where the session is
 * `flagged`, the lowest are given even if they do not stand out.
 */
export const weakShotsOf = (shots: readonly Shot[], flagged: boolean): Shot[] => {
  const upTo = (score: number): Shot[] => shots.filter(({ tenths }) => tenths <= score);
  const lowest = Math.min(...shots.map((shot) => shot.tenths));
  const low = standoutsOf(shots).flatMap(({ index, gap }) => (gap < 0 && shots[index]) || []);
  let score = Math.max(lowest, highestOf(low));
  while (
    score > lowest &&
    score >= SEVEN &&
    upTo(score).length > Math.max(FEW, shots.length * WEAK_SHARE)
  )
    score = highestOf(upTo(score - 1));
  // A low ten is a slip only for a shooter with hardly a nine.
  if (score >= TEN && upTo(TEN - 1).length >= FEW) score = TEN - 1;

  const weak = upTo(score);
  if (weak.length === shots.length) return [];
  const { cost } = priceOf(weak, shots);
  const telling =
    low.length > 0 &&
    cost >= (weak.length <= shots.length * COMMON_SHARE ? LEAST_NAMED : FAR_BELOW * weak.length);
  return flagged || telling ? weak : [];
};
