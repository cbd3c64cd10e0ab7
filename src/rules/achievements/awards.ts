import { type Badge, badgeCodeSchema, type Evidence } from "../../validation/records/badge";
import type { Goal } from "../../validation/records/goal";
import type { SessionSummary } from "../../validation/records/session";
import { progressOf } from "../goals/progress";
import { badgesOf } from "./badges";
import type { FactsOf } from "./shotFacts";

type AwardChanges = {
  /** The goals whose `achieved` has changed. */
  goals: Goal[];
  /** No `earnedAt` takes the badge back. */
  badges: { code: Badge["code"]; earnedAt: number | undefined }[];
};

/** An edited goal is another goal: what met the old terms says nothing of the new. */
const termsOf = (goal: Goal): string =>
  [
    goal.id,
    goal.metric,
    goal.discipline,
    goal.decimal,
    goal.shotCount,
    goal.targetTenths,
    goal.from,
    goal.deadline,
  ].join();

export const evidenceOf = <S extends SessionSummary>(
  sessions: readonly S[],
  factsOf: FactsOf<S>,
  goals: readonly Goal[],
): Evidence => {
  const met = goals.flatMap((goal) => {
    const { metAt } = progressOf(goal, sessions, factsOf);
    return metAt === undefined ? [] : [{ terms: termsOf(goal), metAt }];
  });
  const goalsMetAt = met.map(({ metAt }) => metAt);
  return { badges: badgesOf(sessions, factsOf, goalsMetAt), goals: met.map(({ terms }) => terms) };
};

/**
 * A phone grants whatever its sessions prove, and takes back only what they proved before and no
 * longer do. So one that holds part of the history leaves the other phones' awards alone.
 */
export const awardChanges = (
  held: { goals: readonly Goal[]; badges: readonly Badge[] },
  before: Evidence,
  now: Evidence,
): AwardChanges => {
  const metNow = (goal: Goal): boolean => now.goals.includes(termsOf(goal));
  const lost = (goal: Goal): boolean => before.goals.includes(termsOf(goal)) && !metNow(goal);
  return {
    goals: held.goals
      .filter((goal) => (goal.achieved ? lost(goal) : metNow(goal)))
      .map((goal) => ({ ...goal, achieved: !goal.achieved })),
    badges: badgeCodeSchema.options.flatMap((code) => {
      const earnedAt = now.badges[code];
      const stored = held.badges.find((badge) => badge.code === code)?.earnedAt;
      const sooner = (earnedAt ?? Infinity) < (stored ?? Infinity);
      // Raising or deleting a goal that was met does not undo having met it.
      const revocable =
        stored === before.badges[code] && (code !== "goalMet" || held.goals.some(lost));
      return earnedAt !== stored && (sooner || revocable) ? [{ code, earnedAt }] : [];
    }),
  };
};
