import { sum } from "../../utils/numbers";
import type { SessionSummary } from "../../validation/records/session";
import { averageOf } from "./average";

type Totals = Pick<SessionSummary, "startedAt" | "shotCount" | "totalTenths">;

/** One figure for each session, oldest first. */
export type Course = { values: number[]; from: number; to: number; latest: number };

export const oldestFirst = <S extends { startedAt: number }>(sessions: readonly S[]): S[] =>
  [...sessions].sort((a, b) => a.startedAt - b.startedAt);

export const courseOf = <S extends { startedAt: number }>(
  sessions: readonly S[],
  figureOf: (session: S) => number,
): Course | undefined => {
  const ordered = oldestFirst(sessions);
  const [first, last] = [ordered[0], ordered.at(-1)];
  if (!first || !last) return undefined;
  return {
    values: ordered.map(figureOf),
    from: first.startedAt,
    to: last.startedAt,
    latest: figureOf(last),
  };
};

/** Every shot weighs the same, so a short session moves it less than a long one. */
const averagePerShot = (sessions: readonly Totals[]): number =>
  averageOf(
    sum(sessions.map((session) => session.totalTenths)),
    sum(sessions.map((session) => session.shotCount)),
  );

export const trendOf = (
  sessions: readonly Totals[],
): (Course & { average: number; best: number }) | undefined => {
  const course = courseOf(sessions, (session) => averagePerShot([session]));
  return (
    course && {
      ...course,
      average: averagePerShot(sessions),
      best: course.values.reduce((best, value) => Math.max(best, value)),
    }
  );
};
