import { moved, PISTOL, readOf, times } from "../../../testing/builders/readBuilders";
import { buildSession, scatter, seededRandom } from "../../../testing/builders/sessionBuilders";
import { summaryOf } from "../shots/scoring";
import { comparableTo } from "./comparable";

const usual = buildSession(times(5, 10, 9), PISTOL);
const against = (shots: number[], fields: object = PISTOL, count = 3) =>
  readOf(shots, fields, times(count, usual));

test("it takes three sessions", () =>
  expect(against(times(10, 9), PISTOL, 2)).toMatchObject({ comparedWith: 2, comparison: null }));

test.each([
  [10, "above", true],
  [7, "slightlyAbove", true],
  [5, "level", false],
  [3, "slightlyBelow", false],
  [0, "below", false],
])("%d tens against a usual five is %s", (tens, code, best) =>
  expect(against([...times(tens, 10), ...times(10 - tens, 9)]).comparison).toMatchObject({
    code,
    best,
    total: 900 + tens * 10,
    average: 950,
    mixed: false,
  }),
);

test("mixed scoring is compared in whole rings", () =>
  expect(against(times(5, 10.9, 9.9), { discipline: "pistol" }).comparison).toMatchObject({
    code: "level",
    total: 950,
    mixed: true,
    cause: null,
  }));

test("it takes the latest ten earlier sessions of the same discipline, type and count", () => {
  const at = (startedAt: number, fields = {}) => ({ ...summaryOf(usual), startedAt, ...fields });
  const history = [
    ...Array.from({ length: 12 }, (_, day) => at(day)),
    ...[at(20, { type: "match" }), at(21, { discipline: "rifle" }), at(22, { shotCount: 9 })],
    ...[at(50), at(51)],
  ];
  expect(comparableTo(at(50), history).map((other) => other.startedAt)).toEqual([
    11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
  ]);
});

describe("where the points went", () => {
  const random = seededRandom(7);
  const shoot = (count: number, sigma = 7) => scatter(random, count, sigma);
  const earlier = Array.from({ length: 8 }, () => buildSession(shoot(60), PISTOL));

  test.each([
    [{ code: "shots", count: 3, total: 50 }, [0, ...shoot(29), 2, ...shoot(28), 3]],
    [{ code: "series", series: 3, total: 700 }, [...shoot(20), ...times(10, 7), ...shoot(30)]],
    [{ code: "offCentre" }, moved(shoot(60), (x, y) => [x + 12, y])],
    [{ code: "spread" }, shoot(60, 13)],
    [{ code: "spread" }, shoot(60, 3)],
  ])("%j", (cause, shots) =>
    expect(readOf(shots, PISTOL, earlier).comparison!.cause).toMatchObject(cause),
  );

  test("an offset that the other sessions had too explains nothing", () => {
    const right = (sigma: number) => moved(shoot(60, sigma), (x, y) => [x + 12, y]);
    const alike = Array.from({ length: 5 }, () => buildSession(right(7), PISTOL));
    expect(readOf(right(11), PISTOL, alike).comparison!.cause!.code).not.toBe("offCentre");
  });
});
