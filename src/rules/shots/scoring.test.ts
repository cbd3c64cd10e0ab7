import fc from "fast-check";
import { buildSession, shotInput } from "../../../testing/builders/sessionBuilders";
import { noTargetGives, scoreAt, scoreOf, seriesOf, summaryOf, tenthsAt, totalOf } from "./scoring";
import { sessionFault } from "./sessionFault";
import { changeShots } from "./shotChanges";
import { positionFromMillimetres } from "../../utils/positions";

const STEPS = { rifle: 25, pistol: 80 } as const;
const disciplines = ["rifle", "pistol"] as const;
const coordinate = fc.integer({ min: -9000, max: 9000 });

describe.each(disciplines)("%s", (discipline) => {
  const step = STEPS[discipline];

  test("on each of the 100 lines a shot takes the higher value, and 0.01 mm further the lower", () => {
    for (let line = 1; line <= 100; line++) {
      const reach = line * step;
      const beyond = line === 100 ? 0 : 109 - line;
      for (const [x, y] of [
        [reach, 0],
        [0, -reach],
        [(-reach * 3) / 5, (reach * 4) / 5],
      ]) {
        expect(tenthsAt(discipline, positionFromMillimetres(x / 100, y / 100))).toBe(110 - line);
        expect(tenthsAt(discipline, { x: x + Math.sign(x), y: y + Math.sign(y) })).toBe(beyond);
      }
    }
  });

  test("any position scores as a count of the lines outside it", () => {
    fc.assert(
      fc.property(coordinate, coordinate, (x, y) => {
        const outside = Array.from(
          { length: 100 },
          (_, line) => BigInt((line + 1) * step) ** 2n,
        ).filter((squared) => squared >= BigInt(x * x + y * y)).length;
        return tenthsAt(discipline, { x, y }) === (outside === 0 ? 0 : 9 + outside);
      }),
      { numRuns: 2000 },
    );
  });

  test("whole rings are the decimal score truncated", () => {
    fc.assert(
      fc.property(
        coordinate,
        coordinate,
        (x, y) =>
          scoreAt({ discipline, decimal: false }, { x, y }).tenths ===
          Math.floor(tenthsAt(discipline, { x, y }) / 10) * 10,
      ),
    );
  });
});

test.each([
  ["rifle", 2.0, true],
  ["rifle", 2.01, false],
  ["pistol", 4.75, true],
  ["pistol", 4.76, false],
] as const)("a %s hit %f mm out has inner ten %s", (discipline, x, innerTen) => {
  expect(scoreAt({ discipline, decimal: false }, positionFromMillimetres(x, 0))).toEqual({
    tenths: 100,
    innerTen,
  });
});

test("a position rounds alike on both sides of the centre", () => {
  expect(positionFromMillimetres(1.005, -1.005)).toEqual({ x: 101, y: -101 });
  expect(positionFromMillimetres(-0.001, 0)).toEqual({ x: 0, y: 0 });
});

test.each([
  ["rifle", true, 101, { tenths: 101, innerTen: false }],
  ["rifle", true, 102, { tenths: 102, innerTen: true }],
  ["pistol", true, 103, { tenths: 103, innerTen: false }],
  ["pistol", true, 104, { tenths: 104, innerTen: true }],
  ["rifle", true, 3, { tenths: 3, innerTen: false }],
  ["rifle", true, 110, "outOfRange"],
  ["rifle", true, -1, "outOfRange"],
  ["rifle", true, 94.5, "outOfRange"],
  ["rifle", true, NaN, "outOfRange"],
  ["pistol", false, 94, "wholeRingsOnly"],
  ["pistol", false, 110, "outOfRange"],
] as const)(
  "%s, decimal %s, %f tenths without a position is %j",
  (discipline, decimal, tenths, expected) => {
    expect(scoreOf({ discipline, decimal }, tenths)).toEqual(expected);
  },
);

test("sixty shots of 10.1 are six series of 101.0 and exactly 606.0", () => {
  const shots = Array(60).fill({ tenths: 101, innerTen: false });
  expect(seriesOf(shots).map(totalOf)).toEqual(Array(6).fill(1010));
  expect(totalOf(shots)).toBe(6060);
});

test("a card counts only the inner tens as such", () =>
  expect(summaryOf(buildSession([10.1, 10.2, 9.9]))).toMatchObject({
    shotCount: 3,
    totalTenths: 302,
    innerTens: 1,
  }));

test("no target gives 0.1 to 0.9", () =>
  expect([0, 1, 9, 10].filter((tenths) => noTargetGives({ tenths }))).toEqual([1, 9]));

test("corrected shots keep their ids, and a new shot takes one that is free", () => {
  const idsAfter = (index, remove, ...shots) => {
    const change = { list: "shots" as const, index, remove, insert: shots.map(shotInput) };
    const changed = changeShots(buildSession([9, 9, 9]), change, 0);
    return typeof changed === "string" ? changed : changed.session.shots.map(({ id }) => id);
  };
  expect([idsAfter(1, 2, 8, 8, 8), idsAfter(-1, 1, 8)]).toEqual([[1, 2, 3, 4], "noSuchShot"]);
});

describe("a session that the logbook could not have made", () => {
  const session = buildSession([9.4, [1, 0]], { startedAt: 0 });
  const [keyed, plotted] = session.shots;

  test.each<[string, string, object]>([
    ["notFinished", "status", { status: "active" }],
    ["notFinished", "finishedAt", { finishedAt: null }],
    ["notFinished", "finishedAt", { startedAt: 2, finishedAt: 1 }],
    ["shotCount", "shots", { shots: [] }],
    ["repeatedShotId", "sighters/0", { sighters: [keyed] }],
    ["wholeRingsOnly", "shots/0", { decimal: false }],
    ["unplacedEstimate", "shots/0", { shots: [{ ...keyed, estimated: true }] }],
    ["wrongScore", "shots/0", { shots: [{ ...plotted, tenths: 109 }] }],
    ["wrongInnerTen", "shots/0", { shots: [{ ...plotted, innerTen: false }] }],
  ])("has the fault %s in %s", (code, field, fields) =>
    expect(sessionFault({ ...session, ...fields })).toEqual({ code, field }),
  );
});
