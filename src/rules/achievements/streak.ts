import { endOfWeek } from "date-fns/endOfWeek";
import { oldestFirst } from "../stats/trend";

type Dated = { startedAt: number };

/** A local week with a session: when its first one started, and the weeks in a row up to it. */
type ActiveWeek = { startedAt: number; endsAt: number; streak: number };

const endOfWeekAt = (instant: number): number => endOfWeek(instant, { weekStartsOn: 1 }).getTime();

/** The streak that stands at an instant in this week or the next, and 0 after that. */
const streakAt = (instant: number, week: ActiveWeek | undefined): number =>
  week && instant <= endOfWeekAt(week.endsAt + 1) ? week.streak : 0;

export const activeWeeksOf = (sessions: readonly Dated[]): ActiveWeek[] => {
  const weeks: ActiveWeek[] = [];
  for (const { startedAt } of oldestFirst(sessions)) {
    const last = weeks.at(-1);
    if (last && startedAt <= last.endsAt) continue;
    weeks.push({
      startedAt,
      endsAt: endOfWeekAt(startedAt),
      streak: streakAt(startedAt, last) + 1,
    });
  }
  return weeks;
};

/** The week under way can add to a streak, and cannot break it. */
export const streakOf = (
  sessions: readonly Dated[],
  now: number,
): { current: number; longest: number } => {
  const weeks = activeWeeksOf(sessions);
  return {
    current: streakAt(now, weeks.at(-1)),
    longest: Math.max(0, ...weeks.map((week) => week.streak)),
  };
};
