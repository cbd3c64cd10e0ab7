import fc from "fast-check";
import { instantAt, isSkipped, MINUTE, spanOn, wallTimeAt, weekdayOf } from "./clubTime";

const iso = (zone, date, time) => new Date(instantAt(zone, { date, time })).toISOString();

test("a doubled time is the first of the two", () => {
  expect(iso("Europe/Berlin", "2027-10-31", "02:30")).toBe("2027-10-31T00:30:00.000Z");
  expect(iso("America/New_York", "2027-11-07", "01:30")).toBe("2027-11-07T05:30:00.000Z");
});

test("a skipped time is known as such, and the times around it are not", () => {
  const skipped = ["01:59", "02:00", "02:59", "03:00"].map((time) =>
    isSkipped("Europe/Berlin", { date: "2027-03-28", time }),
  );
  expect(skipped).toEqual([false, true, true, false]);
});

test.each([
  ["Europe/Berlin", "2027-03-28", 23],
  ["Europe/Berlin", "2027-10-31", 25],
  ["America/Santiago", "2024-09-08", 23],
  ["Australia/Lord_Howe", "2027-10-03", 23.5],
  ["Asia/Kathmandu", "2027-03-28", 24],
])("in %s, %s has %d hours", (zone, date, hours) => {
  const { start, end } = spanOn(zone, date);
  expect((end - start) / MINUTE / 60).toBe(hours);
  expect(wallTimeAt(zone, start).date).toBe(date);
});

test("weeks start on Monday", () => {
  expect(["2027-01-04", "2027-01-10"].map(weekdayOf)).toEqual([1, 7]);
});

test("any time that Intl shows in any zone leads back to an instant that shows it", () => {
  const minutes = fc.integer({ min: Date.UTC(2026, 0) / MINUTE, max: Date.UTC(2030, 0) / MINUTE });
  fc.assert(
    fc.property(fc.constantFrom(...Intl.supportedValuesOf("timeZone")), minutes, (zone, minute) => {
      const shown = (instant) => new Date(instant).toLocaleString("sv", { timeZone: zone });
      const [date, time] = shown(minute * MINUTE)
        .slice(0, 16)
        .split(" ");
      expect(shown(instantAt(zone, { date, time }))).toBe(shown(minute * MINUTE));
      expect(isSkipped(zone, { date, time })).toBe(false);
    }),
    { seed: 1 },
  );
});
