import fc from "fast-check";
import { byLane } from "./board";
import { bookingFault, weeklySlots } from "./booking";
import { wallTimeAt } from "./clubTime";
import { foldCancelled } from "./foldCancelled";
import { mergeTimetable } from "./mergeTimetable";

const zone = "Europe/Berlin";
const monday = { lane: 1, date: "2027-03-01", time: "18:00", minutes: 60, gunId: null, weeks: 1 };
const faultOf = (wish, { hours = [], closedDates = [], held = [] }: any) =>
  bookingFault({ ...monday, ...wish }, { zone, timetable: { hours, closedDates }, held, now: 0 });
const clock = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);

test("a year of weekly bookings keeps its time on the club's clock", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(zone, "America/Los_Angeles", "Australia/Sydney", "Asia/Kolkata"),
      fc.integer({ min: 4 * 60, max: 1439 }).map(clock),
      (clubZone, time) => {
        for (const { date, start } of weeklySlots(clubZone, { ...monday, time, weeks: 52 }))
          expect(wallTimeAt(clubZone, start)).toEqual({ date, time });
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test("two bookings of a lane clash exactly when they share a minute", () => {
  const booking = fc.tuple(fc.integer({ min: 40, max: 50 }), fc.integer({ min: 1, max: 6 }));
  const wishOf = ([from, length]) => ({ ...monday, time: clock(from * 15), minutes: length * 15 });
  const quarters = ([from, length]) => Array.from({ length }, (_, index) => from + index);
  fc.assert(
    fc.property(booking, booking, (first, second) => {
      const held = weeklySlots(zone, wishOf(first)).map((slot) => ({
        ...slot,
        lane: 1,
        gunId: null,
      }));
      const shared = quarters(first).some((quarter) => quarters(second).includes(quarter));
      expect(faultOf(wishOf(second), { held })?.code).toBe(shared ? "laneTaken" : undefined);
    }),
    { seed: 1 },
  );
});

test.each([
  ["17:00", 60, undefined],
  ["16:59", 60, "rangeClosed"],
  ["18:30", 90, undefined],
  ["19:30", 180, "rangeClosed"],
  ["23:30", 90, undefined],
  ["23:30", 91, "rangeClosed"],
])("from %s for %d minutes, touching hours count as one", (time, minutes, code) => {
  const hours = [
    { weekday: 1, opens: "19:00", closes: "20:00" },
    { weekday: 1, opens: "17:00", closes: "19:00" },
    { weekday: 1, opens: "22:00", closes: "00:00" },
    { weekday: 2, opens: "00:00", closes: "01:00" },
  ];
  expect(faultOf({ time, minutes }, { hours })?.code).toBe(code);
});

test("a closed date holds without open hours, also for a booking that runs into it", () => {
  const closedDates = ["2027-03-02"];
  expect(faultOf({ time: "23:00" }, { closedDates })).toBeUndefined();
  expect(faultOf({ time: "23:30" }, { closedDates })?.code).toBe("rangeClosed");
});

test("the board orders each lane by the clock, and keeps a lane that the club has since given up", () => {
  const [late, beyond, early] = [
    { lane: 2, start: 9 },
    { lane: 5, start: 0 },
    { lane: 2, start: 1 },
  ];
  expect(byLane(2, [late, beyond, early])).toEqual([
    { lane: 1, uses: [] },
    { lane: 2, uses: [early, late] },
    { lane: 5, uses: [beyond] },
  ]);
});

test("only cancelled weeks that follow each other in one series are folded", () => {
  // A letter is a series, in upper case where cancelled. A dash is a single cancelled booking.
  const listed = [..."AbA-AB-aAB"].map((letter, start) => ({
    start,
    recurrenceId: letter === "-" ? null : letter.toLowerCase(),
    status: /[a-z]/.test(letter) ? "booked" : "cancelled",
  }));
  expect(foldCancelled(listed).map(({ starts }) => starts.join(""))).toEqual([
    "024",
    "1",
    "3",
    "59",
    "6",
    "7",
    "8",
  ]);
});

test("a timetable takes what a save added and removed, and keeps all else as it is held", () => {
  const dates = fc.subarray([..."abcdef"]);
  const table = (closedDates) => ({ hours: [], closedDates });
  fc.assert(
    fc.property(dates, dates, dates, (held, seen, sent) => {
      const { closedDates } = mergeTimetable(table(held), { ...table(sent), seen: [table(seen)] });
      const added = sent.filter((date) => !seen.includes(date));
      const stay = held.filter((date) => sent.includes(date) || !seen.includes(date));
      expect(closedDates.sort()).toEqual([...new Set([...added, ...stay])].sort());
    }),
  );
});
