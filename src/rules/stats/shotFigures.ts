import { mean, standardDeviation, sum } from "../../utils/numbers";
import { isSortedBestFirst, type Logged } from "../read/firingOrder";
import { SERIES_LENGTH, seriesOf } from "../shots/scoring";
import { averageOf } from "./average";
import { type Course, courseOf } from "./trend";

/** A session's counted shots, as they were logged. */
export type Fired = { startedAt: number; shots: readonly Logged[] };

const tenthsOf = ({ shots }: Fired): number[] => shots.map((shot) => shot.tenths);

export const pointsOf = ({ shots }: Fired): number[] => shots.map((shot) => shot.tenths / 10);

export const fullSeriesOf = <T>(shots: readonly T[]): T[][] =>
  seriesOf(shots).filter((series) => series.length === SERIES_LENGTH);

/** The sums at each position of rows of one length. */
const columnTotals = (rows: readonly number[][]): number[] =>
  (rows[0] ?? []).map((_, column) => rows.reduce((total, row) => total + (row[column] ?? 0), 0));

/**
 * The sessions of the commonest length from `fewest` shots up, and of two as common the longer. A
 * mix of lengths would show a step wherever the shorter ones end.
 */
export const ofUsualLength = <S extends { shotCount: number }>(
  sessions: readonly S[],
  fewest: number,
): S[] => {
  const byLength: S[][] = [];
  for (const session of sessions)
    if (session.shotCount >= fewest) (byLength[session.shotCount] ??= []).push(session);
  return byLength.reduce((usual, some) => (some.length >= usual.length ? some : usual), []);
};

/** The scores by position. Cards copied best first count by series: each shot as its series' average. */
const byPositionOf = (session: Fired): number[] =>
  isSortedBestFirst(session.shots)
    ? seriesOf(tenthsOf(session)).flatMap((series) => series.fill(mean(series)))
    : tenthsOf(session);

export const FEWEST_FOR_FATIGUE = 2 * SERIES_LENGTH;

/** The totals of the first and the last full series of each session that has two, added up. */
export const endsOf = (
  sessions: readonly Fired[],
): { first: number; last: number; shots: number } => {
  const totals = sessions
    .filter(({ shots }) => shots.length >= FEWEST_FOR_FATIGUE)
    .map((session) => fullSeriesOf(tenthsOf(session)).map(sum));
  return {
    first: sum(totals.flatMap((series) => series.slice(0, 1))),
    last: sum(totals.flatMap((series) => series.slice(-1))),
    shots: SERIES_LENGTH * totals.length,
  };
};

/** Averages per shot. */
type Fatigue = { byPosition: number[]; first: number; last: number; change: number };

/** From sessions of one length, which must have two full series. */
export const fatigueOf = (sessions: readonly Fired[]): Fatigue | undefined => {
  const { first, last, shots } = endsOf(sessions);
  if (shots === 0) return undefined;
  return {
    byPosition: columnTotals(sessions.map(byPositionOf)).map((total) =>
      averageOf(total, sessions.length),
    ),
    first: averageOf(first, shots),
    last: averageOf(last, shots),
    change: averageOf(last - first, shots),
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

/** The average total of each full series, from sessions of one length. */
export const seriesProfileOf = (sessions: readonly Fired[]): number[] =>
  columnTotals(sessions.map((session) => fullSeriesOf(tenthsOf(session)).map(sum))).map((total) =>
    averageOf(total, sessions.length, 1),
  );
