import { tz } from "@date-fns/tz";
import { addMonths } from "date-fns/addMonths";
import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import { type PlanDates, planStatusAt } from "./paidAccess";

export const TRIAL_DAYS = 14;
export const PLAN_CENTS_PER_MONTH = 2900;

type Period = { periodStart: number; periodEnd: number };

// Counted from the first day each time, so that February does not pull later periods off the 31st.
const monthsAfter = (instant: number, months: number): number =>
  addMonths(instant, months, { in: tz("UTC") }).getTime();

/** The monthly periods of the subscription that have begun. Each is billed once. */
export const periodsBegun = (
  { subscribedFrom, subscribedUntil }: PlanDates,
  now: number,
): Period[] => {
  const periods: Period[] = [];
  if (subscribedFrom === null) return periods;
  let periodStart = subscribedFrom;
  while (periodStart <= now && periodStart < (subscribedUntil ?? Infinity)) {
    const periodEnd = monthsAfter(subscribedFrom, periods.length + 1);
    periods.push({ periodStart, periodEnd });
    periodStart = periodEnd;
  }
  return periods;
};

export const renews = ({ subscribedFrom, subscribedUntil }: PlanDates): boolean =>
  subscribedFrom !== null && subscribedUntil === null;

export type TrialFault = "trialUsed" | "planActive";

export const trialRefusal = (plan: PlanDates, now: number): TrialFault | undefined => {
  if (plan.trialEndsAt !== null) return "trialUsed";
  return planStatusAt(plan, now) === "active" ? "planActive" : undefined;
};

export const trialEndFrom = (now: number): number => now + hoursToMilliseconds(24 * TRIAL_DAYS);

type Subscription = Omit<PlanDates, "trialEndsAt">;

/** The first period starts when the trial ends. A cancelled plan that still runs carries on. */
export const subscribing = (plan: PlanDates, now: number): Subscription => {
  const running = plan.subscribedFrom !== null && now < (plan.subscribedUntil ?? Infinity);
  return {
    subscribedFrom: running ? plan.subscribedFrom : Math.max(now, plan.trialEndsAt ?? now),
    subscribedUntil: null,
  };
};

/** The plan runs to the end of the billed period. Cancelled within the trial, it is never billed. */
export const cancelling = (plan: PlanDates, now: number): Subscription => {
  const last = periodsBegun(plan, now).at(-1);
  return {
    subscribedFrom: last ? plan.subscribedFrom : null,
    subscribedUntil: last?.periodEnd ?? null,
  };
};

type PlanNote = { code: "trialEnds" | "nextInvoice" | "planEnds"; at: number };

/** The dates ahead that an owner should know of. */
export const planNotes = (plan: PlanDates, now: number): PlanNote[] => {
  const nextInvoice = periodsBegun(plan, now).at(-1)?.periodEnd ?? plan.subscribedFrom;
  const dates = [
    ["trialEnds", plan.trialEndsAt],
    ["nextInvoice", renews(plan) ? nextInvoice : null],
    ["planEnds", plan.subscribedUntil],
  ] as const;
  return dates.flatMap(([code, at]) => (at !== null && at > now ? [{ code, at }] : []));
};
