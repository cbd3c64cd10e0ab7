import fc from "fast-check";
import { mean } from "../../utils/numbers";
import { condensed } from "./points";
import { consistencyOf, fatigueOf, ofUsualLength, seriesProfileOf } from "./shotFigures";
import { skillsOf } from "./skills";

const fired = (scores: number[], startedAt = 0) => ({
  startedAt,
  shots: scores.map((score) => ({ tenths: Math.round(score * 10) })),
});
const times = (count: number, score: number) => Array(count).fill(score);
const anySessions = fc.array(
  fc
    .array(fc.integer({ min: 0, max: 109 }), { minLength: 1, maxLength: 60, size: "max" })
    .map((tenths) => fired(tenths.map((value) => value / 10))),
  { maxLength: 5 },
);

test("fatigue is the last full series minus the first, and needs two", () => {
  expect(fatigueOf([fired(times(19, 1))])).toBeUndefined();
  const fatigue = fatigueOf([
    fired([...times(10, 10), ...times(10, 9), ...times(5, 2)]),
    fired([...times(10, 9), ...times(10, 5), ...times(5, 9)]),
  ]);
  expect(fatigue).toMatchObject({ first: 9.5, last: 7, change: -2.5 });
  expect([0, 10, 20].map((shot) => fatigue!.byPosition[shot])).toEqual([9.5, 7, 5.5]);
});

test.each([
  [[20, 60], [60]],
  [
    [60, 20, 10, 10, 10, 20],
    [20, 20],
  ],
  [[19], []],
])("of sessions of %j shots, fatigue averages those of %j", (lengths, usual) => {
  const sessions = lengths.map((shotCount) => ({ shotCount }));
  expect(ofUsualLength(sessions, 20).map(({ shotCount }) => shotCount)).toEqual(usual);
});

test("cards copied best first count by series only", () => {
  const cards = [fired([10, 10, 9, 9, 8, 10, 9, 9, 8, 8, 10, 10, 10, 9, 7, 10, 10, 9, 9, 9])];
  expect(fatigueOf(cards)!.byPosition).toEqual([...times(10, 9), ...times(10, 9.3)]);
  expect(skillsOf(cards, false)).toMatchObject({
    endurance: 100,
    start: undefined,
    recovery: undefined,
  });
});

test("consistency is each session's population standard deviation, oldest first", () => {
  const sessions = [fired([9, 9], 3), fired([2, 4, 4, 4, 5, 5, 7, 9], 1), fired([10], 4)];
  expect(consistencyOf(sessions)).toEqual({
    values: [2, 0],
    from: 1,
    to: 3,
    latest: 0,
    average: 1,
  });
  expect(consistencyOf([fired([10])])).toBeUndefined();
});

test("the series profile leaves out a series that was not shot in full", () => {
  expect(seriesProfileOf([fired(times(15, 10.1)), fired(times(15, 9))])).toEqual([95.5]);
});

test("a skill without data is blank, not 0", () => {
  expect(skillsOf([fired([8])], false)).toEqual({ accuracy: 50 });
  expect(skillsOf([fired(times(20, 10.9))], true)).toEqual({
    accuracy: 100,
    consistency: 100,
    endurance: 100,
    start: 100,
  });
});

test("endurance is rounded once, not from the fatigue on show", () => {
  // 3.7 points over two last series is 0.185 a shot, which shows as 0.19.
  const sessions = [6.3, 10].map((last) => fired([...times(19, 10), last]));
  expect(skillsOf(sessions, true).endurance).toBe(63);
});

test("start and recovery are measured against the session's own level", () => {
  // The mean is 9.6. The only poor shot is the 8, and a 9.5 follows it.
  const skills = skillsOf([fired([8, 9.5, 10, 10, 10, 9.7, 9.7, 9.7, 9.7, 9.7])], true);
  expect(skills).toMatchObject({ start: 60, recovery: 80 });
});

test("every skill is blank or a whole number from 0 to 100", () => {
  fc.assert(
    fc.property(anySessions, fc.boolean(), (sessions, decimal) =>
      Object.values(skillsOf(sessions, decimal)).every(
        (value) => value === undefined || (Number.isInteger(value) && value >= 0 && value <= 100),
      ),
    ),
  );
});

test("any history fits in 60 points, which between them hold every value once", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2500 }), (count) => {
      const values = Array.from({ length: count }, (_, index) => (index * 7) % 11);
      const { points } = condensed(values);
      expect(points.length).toBeLessThanOrEqual(60);
      expect(points.at(-1)!.x).toBe(count);
      const total = points.reduce(
        (sum, { x, y }, at) => sum + y * (x - (points[at - 1]?.x ?? 0)),
        0,
      );
      expect(total / count).toBeCloseTo(mean(values), 9);
    }),
  );
});
