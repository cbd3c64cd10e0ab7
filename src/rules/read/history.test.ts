import { freeHistoryStart } from "./history";

test.each([
  [new Date(2026, 5, 30, 0, 0), new Date(2026, 5, 1)],
  [new Date(2026, 5, 30, 23, 59), new Date(2026, 5, 1)],
  // Clocks change within these days in much of the world.
  [new Date(2026, 3, 5, 0, 30), new Date(2026, 2, 7)],
])("at %s, free history starts at local midnight 29 days before", (now, start) =>
  expect(freeHistoryStart(now.getTime())).toBe(start.getTime()),
);
