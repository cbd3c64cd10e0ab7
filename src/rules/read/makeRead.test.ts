import fc from "fast-check";
import {
  buildSession,
  scatter,
  seededRandom,
  type ShotSpec,
} from "../../../testing/builders/sessionBuilders";
import { sessionReadSchema } from "../../validation/records/sessionRead";
import { summaryOf } from "../shots/scoring";
import { comparableTo } from "./comparable";
import { flaggedShots } from "./flags";
import { makeRead } from "./makeRead";

const PISTOL = { discipline: "pistol", decimal: false } as const;
const times = <T>(count: number, ...shots: T[]) => Array<T[]>(count).fill(shots).flat();
const readOf = (shots: ShotSpec[], fields = {}) => makeRead(buildSession(shots, fields), []);
const codes = (facts: { code: string }[]) => facts.map((fact) => fact.code);
const moved = (shots: ShotSpec[], move: (x: number, y: number) => ShotSpec) =>
  (shots as [number, number][]).map(([x, y]) => move(x, y));
const snatched = (shots: ShotSpec[], fields = {}) =>
  flaggedShots(buildSession(shots, fields)).snatch.map((shot) => shot.id);

describe("any session", () => {
  const millimetres = fc.double({ min: -100, max: 100, noNaN: true });
  const sessions = fc
    .record({
      discipline: fc.constantFrom("rifle" as const, "pistol" as const),
      decimal: fc.boolean(),
      shots: fc.array(fc.oneof(fc.nat(109), fc.tuple(millimetres, millimetres)), {
        minLength: 1,
        maxLength: 60,
        size: "max",
      }),
      repeated: fc.boolean(),
    })
    .map(({ shots, repeated, ...fields }) =>
      buildSession(
        shots
          .map((shot) => (repeated ? shots[0]! : shot))
          .map((shot) =>
            typeof shot !== "number" ? shot : fields.decimal ? shot / 10 : Math.floor(shot / 10),
          ),
        fields,
      ),
    );
  const always = (check: (session: ReturnType<typeof buildSession>) => void) =>
    fc.assert(fc.property(sessions, check), { seed: 1, numRuns: 300 });

  test("gets a read that survives JSON and its schema", () =>
    always((session) => {
      const read = makeRead(session, times(3, buildSession(times(10, 9))));
      expect(sessionReadSchema.parse(JSON.parse(JSON.stringify(read)))).toEqual(read);
    }));

  test("has its low shots counted and priced as the shooter would check them", () =>
    always((session) => {
      const { shots, decimal } = session;
      const lost = (some: typeof shots) =>
        some.reduce((cost, { tenths }) => cost + (decimal ? 109 : 100) - tenths, 0);
      const facts = makeRead(session, []).slipped.filter((fact) => fact.code === "lowShots");
      expect(facts).toEqual(
        facts.map((fact) => {
          const low = shots.filter(({ tenths }) => tenths <= fact.tenths);
          return { ...fact, count: low.length, cost: lost(low), dropped: lost(shots) };
        }),
      );
    }));

  test("gets no direction without positions, and nothing from its sighters", () =>
    always((session) => {
      const shots = session.shots.map((shot) => ({ ...shot, position: null }));
      const read = makeRead({ ...session, shots }, []);
      expect(codes([...read.held, ...read.slipped]).join()).not.toMatch(/centre|tall|wide/i);
      expect(makeRead({ ...session, shots, sighters: session.shots }, [])).toEqual(read);
    }));
});

test.each([
  ["rifle", 60, 1.4, {}],
  ["pistol", 60, 8, PISTOL],
  ["pistol", 20, 14, PISTOL],
])("chance alone rarely earns a claim: %s, %d shots", (_, count, sigma, fields) => {
  const random = seededRandom(count + sigma * 10);
  const sessions = Array.from({ length: 500 }, () =>
    buildSession(scatter(random, count, sigma), fields),
  );
  const reads = sessions.slice(5).map((one, at) => makeRead(one, sessions.slice(at, at + 5)));
  const share = (pattern: RegExp) =>
    reads.filter(({ held, slipped, comparison }) =>
      codes([...held, ...slipped, comparison!]).some((code) => pattern.test(code)),
    ).length / reads.length;
  expect(share(/^(rise|fade|weakSeries|offCentre|tall|wide)$/)).toBeLessThan(0.08);
  expect(share(/^(above|below)$/)).toBeLessThan(0.07);
  expect(JSON.stringify(reads).length / reads.length).toBeLessThan(550);
});

describe("a real pattern is found and priced", () => {
  const group = scatter(seededRandom(4), 60, 1.4);
  const [good, poor] = [times(5, 10, 9), times(5, 9, 8)];

  test("a group that sits to one side", () => {
    const [fact] = readOf(moved(group, (x, y) => [x - 1.5, y])).slipped;
    expect(fact).toMatchObject({ code: "offCentre", clock: 9 });
    expect(fact).toHaveProperty("cost", expect.closeTo(110, -2));
  });

  test("a group that is strung out", () => {
    expect(codes(readOf(moved(group, (x, y) => [x, y * 2])).slipped)).toContain("tall");
    expect(codes(readOf(moved(group, (x, y) => [x * 2, y])).slipped)).toContain("wide");
  });

  test("a weak last, first or middle series, each said once", () => {
    const five = times(5, ...good);
    const faded = readOf([...five, ...poor], PISTOL).slipped;
    expect(faded[0]).toEqual({ code: "fade", series: 6, first: 950, last: 850 });
    expect(codes(faded)).not.toContain("weakSeries");
    expect(readOf([...poor, ...five], PISTOL).held[0]).toMatchObject({ code: "rise" });
    expect(readOf([...good, ...poor, ...times(4, ...good)], PISTOL).slipped[0]).toEqual({
      code: "weakSeries",
      series: 2,
      total: 850,
      cost: 100,
    });
  });

  test("one wild shot is not blamed on its series", () =>
    expect(readOf([...times(5, ...good), ...good.slice(0, 9), 2], PISTOL).slipped).toEqual([
      { code: "oneShot", shot: 60, tenths: 20, cost: 80, dropped: 370 },
    ]));

  test("a short last series is not held against the full ones", () =>
    expect(readOf([...good, ...good, 10, 9], PISTOL).slipped).toEqual([]));
});

describe("the ends of the scale", () => {
  test("one shot has no pattern, but has its flag", () =>
    expect(readOf([6.8])).toMatchObject({ held: [], slipped: [], flags: ["below7"] }));

  test("all zeros are misses", () =>
    expect(readOf(times(10, 0))).toMatchObject({
      held: [],
      slipped: [{ code: "misses", count: 10, cost: 1090 }],
    }));

  test("all 10.9s are perfect", () =>
    expect(readOf(times(60, 10.9))).toMatchObject({
      held: [{ code: "perfect" }],
      slipped: [],
      keyShotIdxs: [],
    }));

  test("a 620 match has key shots though no flag fires", () =>
    expect(readOf([9.7, ...times(28, 10.2, 10.5), 9.4, 10.4, 9.9])).toMatchObject({
      flags: [],
      keyShotIdxs: [57, 0, 59],
    }));
});

describe("flags", () => {
  const [nineLowLeft, eightLowLeft, nineHigh]: ShotSpec[] = [
    [-8, -8],
    [-14, -14],
    [0, 12],
  ];

  test("7.0 is not below 7", () => {
    expect(readOf([7, 7]).flags).toEqual([]);
    expect(readOf([7, 6.9]).flags).toEqual(["below7"]);
  });

  test("a rifle snatch is more than 2.0 below the mean", () => {
    expect(snatched([10.1, 10.1, 7.1])).toEqual([]);
    expect(snatched([10.1, 10.1, 7])).toEqual([3]);
  });

  test("pistol nines count only where half of the shots outside the ten are low left", () => {
    expect(snatched(times(2, nineLowLeft, nineHigh), PISTOL)).toEqual([1, 3]);
    expect(snatched([...times(2, nineLowLeft, nineHigh), nineHigh], PISTOL)).toEqual([]);
  });

  test("lower pistol scores always count, from two on, and tens never", () => {
    const high = times(8, nineHigh);
    expect(snatched([eightLowLeft, nineLowLeft, eightLowLeft, ...high], PISTOL)).toEqual([1, 3]);
    expect(snatched([eightLowLeft, ...high], PISTOL)).toEqual([]);
    expect(snatched(times<ShotSpec>(5, [-4, -4]), PISTOL)).toEqual([]);
  });

  test("a left-hander snatches low right", () => {
    const left = { ...PISTOL, hand: "left" };
    expect(snatched(times(2, eightLowLeft), left)).toEqual([]);
    expect(snatched(times<ShotSpec>(2, [14, -14]), left)).toEqual([1, 2]);
  });
});

describe("like for like", () => {
  const usual = buildSession(times(5, 10, 9), PISTOL);
  const against = (shots: number[], fields: object = PISTOL, count = 3) =>
    makeRead(buildSession(shots, fields), times(count, usual));

  test("needs three sessions", () =>
    expect(against(times(10, 9), PISTOL, 2)).toMatchObject({ comparedWith: 2, comparison: null }));

  test.each([
    [10, "above", true],
    [7, "slightlyAbove", true],
    [5, "level", false],
    [3, "slightlyBelow", false],
    [0, "below", false],
  ])("%d tens against a usual five is %s", (tens, code, best) =>
    expect(against([...times(tens, 10), ...times(10 - tens, 9)]).comparison).toEqual({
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
    }));

  test("takes the latest ten earlier sessions of the same discipline, type and count", () => {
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
});
