import fc from "fast-check";
import { averageOf } from "./average";
import { fatigueOf } from "./shotFigures";
import { trendOf } from "./trend";

test("600.3 in 60 shots averages 10.01, in the trend too", () => {
  expect(averageOf(6003, 60)).toBe(10.01);
  expect(trendOf([{ startedAt: 0, totalTenths: 6003, shotCount: 60 }])).toMatchObject({
    latest: 10.01,
    average: 10.01,
  });
});

test("fatigue rounds its halves away from zero", () => {
  const fired = (last: number) => ({
    startedAt: 0,
    shots: [...Array(19).fill(100), last].map((tenths) => ({ tenths })),
  });
  expect(fatigueOf([fired(101), fired(100)])).toMatchObject({ last: 10.01, change: 0.01 });
  expect(fatigueOf([fired(99), fired(100)])).toMatchObject({ last: 10, change: -0.01 });
});

test("an average is the nearest hundredth, and the further of two as near", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: -1e7, max: 1e7 }),
      fc.integer({ min: 1, max: 400 }),
      (tenths, count) => {
        const error = Math.round(averageOf(tenths, count) * 100) * count - tenths * 10;
        return 2 * Math.abs(error) < count || 2 * error === Math.sign(tenths) * count;
      },
    ),
    { seed: 1, numRuns: 2000 },
  ));
