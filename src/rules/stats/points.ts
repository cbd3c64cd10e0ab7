import { mean } from "../../utils/numbers";

/** `y` is in points, not tenths, like every figure of the statistics. */
export type Point = { x: number; y: number };

const MOST_POINTS = 60;

/** Values in order, numbered from 1. */
export const numbered = (values: readonly number[]): Point[] =>
  values.map((y, index) => ({ x: index + 1, y }));

/**
 * Fits any number of values on a phone by averaging runs of `runLength`. Runs are counted back from
 * the newest value, so only the oldest can be short. Each sits at the number of its last value.
 */
export const condensed = (values: readonly number[]): { points: Point[]; runLength: number } => {
  const runLength = Math.max(1, Math.ceil(values.length / MOST_POINTS));
  const points: Point[] = [];
  for (let end = values.length; end > 0; end -= runLength)
    points.unshift({ x: end, y: mean(values.slice(Math.max(0, end - runLength), end)) });
  return { points, runLength };
};
