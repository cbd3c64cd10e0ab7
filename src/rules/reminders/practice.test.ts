import fc from "fast-check";
import { WEEKDAYS } from "../../validation/forms/practiceTime";
import { practiceInstants, practiceTimeOf, renewPractice } from "./practice";

const WEEK = 7 * 86_400_000;
const HOUR = 3_600_000;

const anyNow = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) });
const anyTime = fc.record({
  weekday: fc.constantFrom(...WEEKDAYS),
  time: fc.constantFrom("06:05", "18:00", "23:59"),
});
const practiceAt = (fireAt: number) =>
  ({ id: "a", userId: "u", fireAt, kind: "practice", sent: true }) as const;

test("practice starts within a week, and keeps its weekday and time for eight", () => {
  fc.assert(
    fc.property(anyTime, anyNow, (when, now) => {
      const instants = practiceInstants(when, now);
      expect(new Set(instants).size).toBe(8);
      expect(instants[0]).toBeGreaterThan(now);
      expect(instants[0]).toBeLessThanOrEqual(now + WEEK + HOUR);
      for (const fireAt of instants) expect(practiceTimeOf(practiceAt(fireAt))).toEqual(when);
    }),
  );
});

test("after any time away, renewing the past ones gives the next eight weeks", () => {
  fc.assert(
    fc.property(anyTime, anyNow, fc.nat(20 * 168), (when, then, hours) => {
      const now = then + hours * HOUR;
      const renewed = practiceInstants(when, then).map((fireAt) =>
        fireAt > now ? fireAt : renewPractice(practiceAt(fireAt), now).fireAt,
      );
      expect(renewed.sort((a, b) => a - b)).toEqual(practiceInstants(when, now));
    }),
  );
});
