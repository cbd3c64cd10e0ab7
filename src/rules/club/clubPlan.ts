import { millisecondsInDay } from "date-fns/constants";
import type { PlanDates } from "./paidAccess";

export const TRIAL_DAYS = 14;
export const PLAN_CENTS_PER_MONTH = 2900;
const DAYS_TO_PAY = 14;

export type ClubPlan = PlanDates & { cancelledAt: number | null };
type Subscription = Omit<ClubPlan, "trialEndsAt">;

type Period = { periodStart: number; periodEnd: number };

// Counted from the first day each time, so that February does not pull later periods off the 31st.
// ClubPlan runs this on the phone too, where date-fns cannot count in UTC without more of Intl.
const monthsAfter = (instant: number, months: number): number => {
  const date = new Date(instant);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months);
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return date.getTime();
};

/** The monthly periods of the subscription that have begun. Each is billed once, and none after a lapse. */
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

/** The end of the billed period under way, or of the trial before the first. Else nothing. */
const runsUntil = (plan: PlanDates, now: number): number | undefined => {
  const end = periodsBegun(plan, now).at(-1)?.periodEnd ?? plan.subscribedFrom;
  return end !== null && now < end ? end : undefined;
};

export const renews = (plan: ClubPlan, now: number): boolean =>
  plan.cancelledAt === null && runsUntil(plan, now) !== undefined;

export type TrialFault = "trialUsed" | "planActive";

export const trialRefusal = (plan: PlanDates, now: number): TrialFault | undefined => {
  if (plan.trialEndsAt !== null) return "trialUsed";
  return runsUntil(plan, now) === undefined ? undefined : "planActive";
};

export const trialEndFrom = (now: number): number => now + TRIAL_DAYS * millisecondsInDay;

export const paymentDeadline = (periodStart: number): number =>
  periodStart + DAYS_TO_PAY * millisecondsInDay;

/** When the first invoice would come, were the owner to subscribe now. */
export const firstInvoiceAt = (plan: PlanDates, now: number): number =>
  runsUntil(plan, now) ?? Math.max(now, plan.trialEndsAt ?? now);

/**
 * The first period starts when the trial ends. A cancelled plan that still runs carries on.
 * `unpaidSince` is the start of the oldest period that is owed, or Infinity.
 */
export const subscribing = (
  plan: PlanDates,
  unpaidSince: number,
  now: number,
): Partial<Subscription> => {
  if (runsUntil(plan, now) !== undefined) return { cancelledAt: null };
  const subscribedFrom = firstInvoiceAt(plan, now);
  const subscribedUntil = paymentDeadline(Math.min(subscribedFrom, unpaidSince));
  return { subscribedFrom, subscribedUntil, cancelledAt: null };
};

/** The plan runs to the end of the billed period at most. Cancelled within the trial, it is never billed. */
export const cancelling = (plan: PlanDates, now: number): Subscription => {
  const last = periodsBegun(plan, now).at(-1);
  return {
    subscribedFrom: last ? plan.subscribedFrom : null,
    subscribedUntil: last ? Math.min(last.periodEnd, plan.subscribedUntil ?? Infinity) : null,
    cancelledAt: now,
  };
};

/**
 * `subscribedUntil` as far as payments carry it: to the deadline of the oldest period that is owed,
 * or of the next one. It never moves back, and a plan whose last period is over stays ended.
 */
export const coveredUntil = (plan: ClubPlan, unpaidSince: number, now: number): number | null => {
  const periodEnd = runsUntil(plan, now);
  if (periodEnd === undefined) return plan.subscribedUntil;
  const furthest = plan.cancelledAt === null ? paymentDeadline(periodEnd) : periodEnd;
  return Math.max(plan.subscribedUntil ?? 0, Math.min(furthest, paymentDeadline(unpaidSince)));
};

/** The subscription is cancelled, and its billed period or the trial before it is not over yet. */
export const isRunningOut = (plan: ClubPlan, now: number): boolean =>
  plan.cancelledAt !== null && now < firstInvoiceAt(plan, now);

type PlanNote = { code: "trialEnds" | "nextInvoice" | "payBy" | "planEnds"; at: number };

/** The dates ahead that an owner should know of. Only an open invoice cuts a period short. */
export const planNotes = (plan: PlanDates, now: number): PlanNote[] => {
  const periodEnd = runsUntil(plan, now) ?? Infinity;
  const covered = plan.subscribedUntil ?? 0;
  const notes: PlanNote[] = [
    { code: "trialEnds", at: plan.trialEndsAt ?? 0 },
    periodEnd < covered
      ? { code: "nextInvoice", at: periodEnd }
      : { code: covered < periodEnd ? "payBy" : "planEnds", at: covered },
  ];
  return notes.filter(({ at }) => at > now);
};
