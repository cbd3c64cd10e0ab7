import { sum } from "../../utils/numbers";
import type { Shot } from "../../validation/records/session";
import { MOST_KEY_SHOTS } from "../../validation/records/sessionRead";
import { totalOf } from "../shots/scoring";

/**
 * The shots that lie at least one standard deviation from the session's average. Each `gap` is times
 * the number of shots, which keeps the average an integer.
 */
export const standoutsOf = (shots: readonly Shot[]): { index: number; gap: number }[] => {
  const total = totalOf(shots);
  const gaps = shots.map(({ tenths }, index) => ({ index, gap: tenths * shots.length - total }));
  const squares = sum(gaps.map(({ gap }) => gap ** 2));
  return gaps.filter(({ gap }) => gap !== 0 && gap ** 2 * shots.length >= squares);
};

/** The few furthest from the average. Of two as far, the lower comes first, then the earlier. */
export const keyShotIndexes = (shots: readonly Shot[]): number[] =>
  standoutsOf(shots)
    .sort((a, b) => Math.abs(b.gap) - Math.abs(a.gap) || a.gap - b.gap || a.index - b.index)
    .slice(0, MOST_KEY_SHOTS)
    .map(({ index }) => index);
