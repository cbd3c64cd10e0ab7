import type { PlanStatus } from "../../validation/basics";

export type PlanDates = {
  trialEndsAt: number | null;
  subscribedFrom: number | null;
  /** When the plan ends: by a cancellation, or else unless a further invoice is paid. */
  subscribedUntil: number | null;
};

export const FREE_HISTORY_DAYS = 30;

export const planStatusAt = (
  { trialEndsAt, subscribedFrom, subscribedUntil }: PlanDates,
  now: number,
): PlanStatus => {
  if (trialEndsAt !== null && now < trialEndsAt) return "trial";
  if (subscribedUntil !== null && now < subscribedUntil) return "active";
  return trialEndsAt === null && subscribedFrom === null ? "none" : "lapsed";
};

/** The one rule that unlocks full history, Stats and Achievements. */
export const hasPaidAccess = (
  { premiumUntil, club }: { premiumUntil: number | null; club: PlanDates | null },
  now: number,
): boolean =>
  (premiumUntil !== null && premiumUntil > now) ||
  (club !== null && ["trial", "active"].includes(planStatusAt(club, now)));
