import { mean, standardDeviation, sum } from "../../utils/numbers";
import { SERIES_LENGTH, seriesOf } from "../shots/scoring";
import { averageOf } from "./average";
import { type Course, courseOf } from "./trend";

/** A session's counted shots, in firing order. */
export type Fired = { startedAt: number; shots: readonly { tenths: number }[] };

const tenthsOf = ({ shots }: Fired): number[] => shots.map((shot) => shot.tenths);

export const pointsOf = ({ shots }: Fired): number[] => shots.map((shot) => shot.tenths / 10);

export const fullSeriesOf = <T>(shots: readonly T[]): T[][] =>
  seriesOf(shots).filter((series) => series.length === SERIES_LENGTH);

/** The values at each position, from the rows that reach it. */
const columnsOf = (rows: readonly number[][]): number[][] => {
  const columns: number[][] = [];
  for (const row of rows) row.forEach((value, index) => (columns[index] ??= []).push(value));
  return columns;
};

type Fatigue = {
  sessions: number;
  byPosition: number[];
  /** Averages per shot. */
  first: number;
  last: number;
  change: number;
  /** For figures that are rounded on a scale of their own. */
  unroundedChange: number;
};

/** From the sessions that have two full series. */
export const fatigueOf = (sessions: readonly Fired[]): Fatigue | undefined => {
  const long = sessions.map(tenthsOf).filter(({ length }) => length >= 2 * SERIES_LENGTH);
  if (long.length === 0) return undefined;
  const totals = long.map((tenths) => fullSeriesOf(tenths).map(sum));
  const first = sum(totals.flatMap((series) => series.slice(0, 1)));
  const last = sum(totals.flatMap((series) => series.slice(-1)));
  const shots = SERIES_LENGTH * long.length;
  return {
    sessions: long.length,
    byPosition: columnsOf(long).map((tenths) => averageOf(sum(tenths), tenths.length)),
    first: averageOf(first, shots),
    last: averageOf(last, shots),
    change: averageOf(last - first, shots),
    unroundedChange: (last - first) / shots / 10,
  };
};

/** The standard deviation of each session's shots. A single shot has none. */
export const consistencyOf = (
  sessions: readonly Fired[],
): (Course & { average: number }) | undefined => {
  const course = courseOf(
    sessions.filter(({ shots }) => shots.length > 1),
    (session) => standardDeviation(pointsOf(session)),
  );
  return course && { ...course, average: mean(course.values) };
};

/** The average total of the first, second and each later series, where it was shot in full. */
export const seriesProfileOf = (
  sessions: readonly Fired[],
): { average: number; sessions: number }[] =>
  columnsOf(sessions.map((session) => fullSeriesOf(tenthsOf(session)).map(sum))).map((totals) => ({
    average: averageOf(sum(totals), totals.length, 1),
    sessions: totals.length,
  }));
