import fc from "fast-check";
import { WEEKDAYS } from "../../validation/forms/practiceTime";
import { practiceSlots, practiceTimeOf, renewPractice } from "./practice";

const WEEK = 7 * 86_400_000;
const HOUR = 3_600_000;

const anyNow = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) });
const anyTime = fc.record({
  weekday: fc.constantFrom(...WEEKDAYS),
  time: fc.constantFrom("02:30", "06:05", "18:00", "23:59"),
});
const practiceAt = (slot) => ({ id: "a", userId: "u", kind: "practice", sent: true, ...slot });

test("practice starts within a week, and keeps its weekday and time for eight", () => {
  fc.assert(
    fc.property(anyTime, anyNow, (when, now) => {
      const slots = practiceSlots(when, now);
      expect(new Set(slots.map(({ fireAt }) => fireAt)).size).toBe(8);
      expect(slots[0].fireAt).toBeGreaterThan(now);
      expect(slots[0].fireAt).toBeLessThanOrEqual(now + WEEK + HOUR);
      for (const slot of slots) expect(practiceTimeOf(practiceAt(slot))).toEqual(when);
    }),
  );
});

test("after any time away, renewing the past ones gives the next eight weeks", () => {
  fc.assert(
    fc.property(anyTime, anyNow, fc.nat(20 * 168), (when, then, hours) => {
      const now = then + hours * HOUR;
      const renewed = practiceSlots(when, then).map((slot) =>
        slot.fireAt > now ? slot : renewPractice(practiceAt(slot), now),
      );
      expect(renewed.sort((a, b) => a.fireAt - b.fireAt)).toMatchObject(practiceSlots(when, now));
    }),
  );
});

test("one with only an instant gains this phone's time of day, and stays where it is", () => {
  const fireAt = new Date(2027, 4, 3, 18).getTime();
  expect(renewPractice(practiceAt({ fireAt, sent: false }), 0)).toMatchObject({
    fireAt,
    localTime: "2027-05-03T18:00",
  });
});
