import { differenceInCalendarWeeks } from "date-fns/differenceInCalendarWeeks";
import { oldestFirst } from "../stats/trend";

type Dated = { startedAt: number };

/** A local week with a session: when its first one started, and the weeks in a row up to it. */
type ActiveWeek = { startedAt: number; streak: number };

const weeksBetween = (later: number, earlier: number): number =>
  differenceInCalendarWeeks(later, earlier, { weekStartsOn: 1 });

export const activeWeeksOf = (sessions: readonly Dated[]): ActiveWeek[] => {
  const weeks: ActiveWeek[] = [];
  for (const { startedAt } of oldestFirst(sessions)) {
    const last = weeks.at(-1);
    const gap = last && weeksBetween(startedAt, last.startedAt);
    if (gap !== 0) weeks.push({ startedAt, streak: last && gap === 1 ? last.streak + 1 : 1 });
  }
  return weeks;
};

/** The week under way can add to a streak, and cannot break it. */
export const streakOf = (
  sessions: readonly Dated[],
  now: number,
): { current: number; longest: number } => {
  const weeks = activeWeeksOf(sessions);
  const last = weeks.at(-1);
  return {
    current: last && weeksBetween(now, last.startedAt) <= 1 ? last.streak : 0,
    longest: Math.max(0, ...weeks.map((week) => week.streak)),
  };
};
