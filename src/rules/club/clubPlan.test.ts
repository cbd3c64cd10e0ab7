import fc from "fast-check";
import {
  cancelling,
  coveredUntil,
  type ClubPlan,
  periodsBegun,
  planNotes,
  subscribing,
  trialEndFrom,
  trialRefusal,
} from "./clubPlan";
import { hasPaidAccess } from "./paidAccess";

const DAY = 86_400_000;
const START = Date.UTC(2027, 0, 31, 12);
const NONE: ClubPlan = {
  cancelledAt: null,
  trialEndsAt: null,
  subscribedFrom: null,
  subscribedUntil: null,
};

test("periods that start on the 31st return to it after February", () => {
  const periods = periodsBegun({ ...NONE, subscribedFrom: START }, Date.UTC(2027, 3, 1));
  expect(periods.map(({ periodStart }) => new Date(periodStart).getUTCDate())).toEqual([
    31, 28, 31,
  ]);
});

test("the notes give the end of the trial, the next invoice and the end of a cancelled plan", () => {
  const trial = { ...NONE, trialEndsAt: trialEndFrom(START) };
  const plan = { ...trial, ...subscribing(trial, Infinity, START) };
  expect(planNotes(plan, START)).toEqual([
    { code: "trialEnds", at: START + 14 * DAY },
    { code: "nextInvoice", at: START + 14 * DAY },
  ]);
  const later = START + 20 * DAY;
  expect(planNotes(plan, later)).toEqual([{ code: "payBy", at: START + 28 * DAY }]);
  const paid = { ...plan, subscribedUntil: coveredUntil(plan, Infinity, later) };
  const at = Date.UTC(2027, 2, 14, 12);
  expect(planNotes(paid, later)).toEqual([{ code: "nextInvoice", at }]);
  expect(planNotes({ ...paid, ...cancelling(paid, later) }, later)).toEqual([
    { code: "planEnds", at },
  ]);
});

test("an open invoice gives the day to pay by, whether or not the plan is cancelled", () => {
  const owed = { ...NONE, ...subscribing(NONE, Infinity, START) };
  for (const plan of [owed, { ...owed, ...cancelling(owed, START) }])
    expect(planNotes(plan, START + DAY)).toEqual([{ code: "payBy", at: START + 14 * DAY }]);
});

test("whatever an owner does, no time is billed twice, and access needs a trial or an invoice that is not overdue", () => {
  const step = fc.tuple(fc.constantFrom("trial", "subscribe", "cancel", "pay", "wait"), fc.nat(25));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20, size: "max" }), (steps) => {
      let [plan, now] = [NONE, START];
      const billed = new Map<number, number>();
      const paid = new Set<number>();
      const unpaidSince = () => Math.min(...[...billed.keys()].filter((start) => !paid.has(start)));
      const settle = (changes = {}) => {
        plan = { ...plan, ...changes };
        for (const period of periodsBegun(plan, now))
          billed.set(period.periodStart, period.periodEnd);
        plan = { ...plan, subscribedUntil: coveredUntil(plan, unpaidSince(), now) };
      };
      for (const [action, days] of steps) {
        now += days * DAY;
        settle();
        if (action === "pay") paid.add(unpaidSince());
        if (action === "subscribe") settle(subscribing(plan, unpaidSince(), now));
        if (action === "cancel") settle(cancelling(plan, now));
        if (action === "trial" && !trialRefusal(plan, now))
          settle({ trialEndsAt: trialEndFrom(now) });
        settle();

        const trial = plan.trialEndsAt ? [[plan.trialEndsAt - 14 * DAY, plan.trialEndsAt]] : [];
        const spans = [...billed, ...trial].sort(([a], [b]) => a - b);
        expect(spans.slice(1).filter(([from], index) => from < spans[index][1])).toEqual([]);
        const overdue = unpaidSince() + 14 * DAY <= now;
        expect(hasPaidAccess({ premiumUntil: null, club: plan }, now)).toBe(
          (overdue ? trial : spans).some(([from, until]) => from <= now && now < until),
        );
      }
    }),
  );
});
