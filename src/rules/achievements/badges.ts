import type { Badge } from "../../validation/records/badge";
import type { Goal } from "../../validation/records/goal";
import type { SessionSummary } from "../../validation/records/session";
import { progressOf } from "../goals/progress";
import { oldestFirst } from "../stats/trend";
import type { FactsOf } from "./shotFacts";
import { activeWeeksOf } from "./streak";

/** When the session that earned each badge started, which is the same on every phone. */
type EarnedBadges = Partial<Record<Badge["code"], number>>;

const MATCH_SHOTS = 60;

export const badgesOf = <S extends SessionSummary>(
  sessions: readonly S[],
  factsOf: FactsOf<S>,
  goals: readonly Goal[],
): EarnedBadges => {
  const goalsMetAt = goals.flatMap((goal) => progressOf(goal, sessions, factsOf).metAt ?? []);
  const ordered = oldestFirst(sessions);
  const weeks = activeWeeksOf(ordered);
  const first = (earns: (session: S) => boolean): number | undefined =>
    ordered.find(earns)?.startedAt;
  const nthSession = (count: number): number | undefined => ordered[count - 1]?.startedAt;
  const nthShot = (count: number): number | undefined => {
    let fired = 0;
    return first((session) => (fired += session.shotCount) >= count);
  };
  const streak = (count: number): number | undefined =>
    weeks.find((week) => week.streak === count)?.startedAt;
  return {
    firstSession: nthSession(1),
    sessions10: nthSession(10),
    sessions50: nthSession(50),
    sessions100: nthSession(100),
    shots1000: nthShot(1000),
    shots10000: nthShot(10_000),
    firstMatch: first(({ type, shotCount }) => type === "match" && shotCount === MATCH_SHOTS),
    perfectShot: first((session) => session.decimal && factsOf(session).perfectShot),
    series100: first((session) => factsOf(session).series100),
    noneBelow7: first(
      (session) => session.shotCount === MATCH_SHOTS && factsOf(session).below7 === 0,
    ),
    streak4: streak(4),
    streak12: streak(12),
    goalMet: goalsMetAt.length > 0 ? Math.min(...goalsMetAt) : undefined,
  } satisfies Record<Badge["code"], number | undefined>;
};
