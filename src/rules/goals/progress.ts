import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import type { Goal } from "../../validation/records/goal";
import type { SessionSummary } from "../../validation/records/session";
import type { FactsOf } from "../achievements/shotFacts";
import { SERIES_LENGTH } from "../shots/scoring";
import { scoredAlike } from "../stats/scorings";

type GoalProgress = {
  /** The best result of the sessions that count, in the unit of `targetTenths`. */
  bestTenths: number | undefined;
  /** When the first session that meets the target started. */
  metAt: number | undefined;
};

export type GoalStanding = {
  goal: Goal;
  status: "open" | "achieved" | "missed";
  bestTenths: number | undefined;
};

const endOf = ({ deadline }: Goal): number => addDays(parseISO(deadline), 1).getTime();

const resultOf = <S extends SessionSummary>(
  { metric }: Goal,
  session: S,
  factsOf: FactsOf<S>,
): number => {
  if (metric === "total") return session.totalTenths;
  if (metric === "below7Count") return factsOf(session).below7 * 10;
  // Rounded down, so that a result never shows as the target while it falls short of it.
  return Math.floor((session.totalTenths * SERIES_LENGTH) / session.shotCount);
};

export const progressOf = <S extends SessionSummary>(
  goal: Goal,
  sessions: readonly S[],
  factsOf: FactsOf<S>,
): GoalProgress => {
  const [start, end] = [parseISO(goal.from).getTime(), endOf(goal)];
  const asGood = (result: number, other: number): boolean =>
    goal.metric === "below7Count" ? result <= other : result >= other;
  const counts = (session: S): boolean =>
    session.startedAt >= start &&
    session.startedAt < end &&
    scoredAlike(session, goal) &&
    (goal.metric === "total"
      ? session.shotCount === goal.shotCount
      : session.shotCount >= SERIES_LENGTH);

  let bestTenths: number | undefined;
  let metAt: number | undefined;
  for (const session of sessions.filter(counts)) {
    const result = resultOf(goal, session, factsOf);
    if (asGood(result, bestTenths ?? result)) bestTenths = result;
    if (asGood(result, goal.targetTenths)) metAt = Math.min(metAt ?? Infinity, session.startedAt);
  }
  return { bestTenths, metAt };
};

/** Each goal beside its result: open ones first, soonest deadline on top, then the newest others. */
export const standingsOf = <S extends SessionSummary>(
  goals: readonly Goal[],
  sessions: readonly S[],
  factsOf: FactsOf<S>,
  now: number,
): GoalStanding[] => {
  const standings = [...goals]
    .sort((a, b) => endOf(a) - endOf(b))
    .map((goal): GoalStanding => {
      const { bestTenths, metAt } = progressOf(goal, sessions, factsOf);
      return {
        goal,
        bestTenths,
        status: metAt !== undefined ? "achieved" : now < endOf(goal) ? "open" : "missed",
      };
    });
  return [
    ...standings.filter(({ status }) => status === "open"),
    ...standings.filter(({ status }) => status !== "open").reverse(),
  ];
};
