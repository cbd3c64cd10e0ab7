import fc from "fast-check";
import {
  cancelling,
  periodsBegun,
  planNotes,
  subscribing,
  trialEndFrom,
  trialRefusal,
} from "./clubPlan";
import { hasPaidAccess, type PlanDates } from "./paidAccess";

const DAY = 86_400_000;
const START = Date.UTC(2027, 0, 31, 12);
const NONE: PlanDates = { trialEndsAt: null, subscribedFrom: null, subscribedUntil: null };

test("periods that start on the 31st return to it after February", () => {
  const periods = periodsBegun({ ...NONE, subscribedFrom: START }, Date.UTC(2027, 3, 1));
  expect(periods.map(({ periodStart }) => new Date(periodStart).getUTCDate())).toEqual([
    31, 28, 31,
  ]);
});

test("the notes give the end of the trial, the next invoice and the end of a cancelled plan", () => {
  const trial = { ...NONE, trialEndsAt: trialEndFrom(START) };
  const plan = { ...trial, ...subscribing(trial, START) };
  expect(planNotes(plan, START)).toEqual([
    { code: "trialEnds", at: START + 14 * DAY },
    { code: "nextInvoice", at: START + 14 * DAY },
  ]);
  const later = START + 20 * DAY;
  expect(planNotes({ ...plan, ...cancelling(plan, later) }, later)).toEqual([
    { code: "planEnds", at: Date.UTC(2027, 2, 14, 12) },
  ]);
});

test("whatever an owner does, billed time overlaps neither itself nor the trial, and all paid time is billed", () => {
  const step = fc.tuple(fc.constantFrom("trial", "subscribe", "cancel", "wait"), fc.nat(45));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let [plan, now] = [NONE, START];
      const billed = new Map<number, number>();
      const bill = () => {
        for (const period of periodsBegun(plan, now))
          billed.set(period.periodStart, period.periodEnd);
      };
      for (const [action, days] of steps) {
        now += days * DAY;
        bill();
        if (action === "subscribe") plan = { ...plan, ...subscribing(plan, now) };
        if (action === "cancel") plan = { ...plan, ...cancelling(plan, now) };
        if (action === "trial" && !trialRefusal(plan, now))
          plan = { ...plan, trialEndsAt: trialEndFrom(now) };
        bill();

        const trial = plan.trialEndsAt ? [[plan.trialEndsAt - 14 * DAY, plan.trialEndsAt]] : [];
        const spans = [...billed, ...trial].sort(([a], [b]) => a - b);
        expect(spans.slice(1).filter(([from], index) => from < spans[index][1])).toEqual([]);
        expect(hasPaidAccess({ premiumUntil: null, club: plan }, now)).toBe(
          spans.some(([from, until]) => from <= now && now < until),
        );
      }
    }),
  );
});
