import { at, codes, moved, PISTOL, readOf, times } from "../../../testing/builders/readBuilders";
import {
  buildSession,
  scatter,
  seededRandom,
  withDirections,
} from "../../../testing/builders/sessionBuilders";
import { HABITS } from "../../../testing/shooters/habits";
import {
  CELLS,
  CLEAR_FAULTS,
  LEAST_FOUND,
  MOST_FALSE,
  simulate,
} from "../../../testing/shooters/yardstick";
import { mean } from "../../utils/numbers";
import { groupOf } from "../group/groupOf";
import { cardSizeOf } from "./firingOrder";
import { makeRead } from "./makeRead";

const shoot = (seed, count, sigma, [right, up] = [0, 0]) =>
  moved(scatter(seededRandom(seed), count, sigma), (x, y) => [x + right, y + up]);
const factsOf = (session, earlier = []) => {
  const { held, slipped } = makeRead(session, earlier);
  return [...held, ...slipped];
};
const fact = (session, code): any => factsOf(session).find((one) => one.code === code);
const logged = (habit, session) => ({ ...session, shots: HABITS[habit](session, seededRandom(1)) });

describe("a sample of check:reads", () => {
  test.each(Object.keys(HABITS))("%s: little is false", (habit) => {
    const shares = CELLS.flatMap((cell, seed) =>
      cell.habit === habit ? simulate(cell, seed, () => true).wrong : [],
    );
    expect(mean(shares)).toBeLessThanOrEqual(MOST_FALSE);
  });

  test.each([...new Set(CLEAR_FAULTS.map(({ name }) => name))])("%s is found", (name) => {
    const shares = CLEAR_FAULTS.flatMap((cell, seed) =>
      cell.name === name ? simulate(cell, seed, ({ sessions }) => sessions === 40).found : [],
    );
    expect(mean(shares)).toBeGreaterThanOrEqual(LEAST_FOUND);
  });
});

describe("a direction on some shots", () => {
  test("nines that went one way among inner tens are a plain fact, and no offset", () => {
    const nines = [6, 6.4, 7, 7.5, 8, 8.6, 9].map((hour) => at(hour, 3.4));
    const session = withDirections(buildSession([...times(53, 10.5), ...nines]));
    expect(fact(session, "direction")).toMatchObject({ way: "lowLeft", count: 7, of: 7 });
    expect(fact(session, "offCentre")).toBeUndefined();
  });

  test.each([
    [[...times(15, 10.2, 10.5), ...[2, 4, 6, 8, 10, 12].map((hour) => at(hour, 3.9))]],
    [[...times(8, 10.7), at(3, 5.1)]],
  ])("a few bad shots give no centre", (shots) => {
    const session = withDirections(buildSession(shots));
    expect([groupOf(session, session.shots), fact(session, "centred")]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test.each([
    [1.3, {}],
    [6.5, PISTOL],
  ])(
    "half of the directions give about the centre and cost of all, and say so: %d mm",
    (sigma, fields) => {
      const plotted = buildSession(shoot(3, 60, sigma, [1.2 * sigma, 0]), fields);
      const [all, half] = [plotted, logged("half", plotted)].map((one) => fact(one, "offCentre"));
      expect([all.basis, half.basis]).toEqual([null, { placed: expect.closeTo(30, -1.3), of: 60 }]);
      expect(half.centre.x / all.centre.x).toBeCloseTo(1, 0.5);
      expect(half.cost / all.cost).toBeCloseTo(1, 0.4);
    },
  );

  test("where the trigger and the sights fit alike, neither is blamed", () => {
    const eights = [7, 7, 8, 8].map((hour) => at(hour, 20));
    const read = makeRead(
      withDirections(buildSession([...times(8, 9, 10), ...eights], PISTOL)),
      [],
    );
    expect(read.snatchCause).toBe("unclear");
    expect(codes(read.slipped)).toContain("direction");
    expect(codes(read.slipped)).not.toContain("offCentre");
  });
});

describe("a group that changes", () => {
  const risen = buildSession([...shoot(1, 30, 1.2), ...shoot(2, 30, 1.2, [0, 2])]);

  test("one that moved is no fade, and without positions the fall blames nothing", () => {
    expect(fact(risen, "moved")).toMatchObject({
      shot: expect.closeTo(31, -0.8),
      by: { x: expect.closeTo(0, -2.2), y: expect.closeTo(200, -2.2) },
      asTight: true,
      endedOff: true,
    });
    expect(fact(risen, "fade")).toBeUndefined();
    expect(fact(logged("none", risen), "fade").widened).toBe(false);
  });

  test("one that moved onto the middle asks for nothing", () =>
    expect(fact({ ...risen, shots: risen.shots.toReversed() }, "moved").endedOff).toBe(false));

  test("one that grew is a true fade", () =>
    expect(fact(buildSession([...shoot(1, 30, 1.2), ...shoot(2, 30, 2.2)]), "fade").widened).toBe(
      true,
    ));

  test("every move of the sights starts a group of its own", () => {
    const session = buildSession(
      [...shoot(1, 10, 5, [-12, -12]), ...shoot(2, 20, 5, [3, 3]), ...shoot(3, 10, 5)],
      PISTOL,
    );
    session.shots[9].sightsMoved = session.shots[29].sightsMoved = true;
    const { slipped, snatchCause } = makeRead(session, []);
    expect(snatchCause).toBe("offCentre");
    expect(slipped[0]).toMatchObject({
      code: "offCentre",
      sights: { side: "before", from: 1, shot: 10 },
    });
    expect(JSON.stringify(slipped)).not.toContain("after");
  });
});

test("an offset inside the ten ring costs nothing in whole rings", () => {
  const tens = shoot(1, 20, 0.8, [5, 0]);
  for (const habit of ["plotted", "slid"])
    expect(fact(logged(habit, buildSession(tens, PISTOL)), "offCentre")).toBeUndefined();
  expect(fact(buildSession(tens, { discipline: "pistol" }), "offCentre").cost).toBeGreaterThan(60);
});

test("eights among tens are priced, however many", () =>
  expect(readOf(times(4, 10, 8, 10, 10, 8), PISTOL).slipped).toMatchObject([
    { code: "weakShots", tenths: 80, cost: 160 },
  ]));

describe("the order of the shots", () => {
  test("one that luck can give is judged by the times", () => {
    const live = buildSession([...times(19, 10), 9], PISTOL);
    expect(fact(live, "tenRun")).toMatchObject({ from: 1, to: 19 });
    const atOnce = (source) => live.shots.map((shot, at) => ({ ...shot, at, source }));
    expect([cardSizeOf(atOnce("keypad")), cardSizeOf(atOnce("scan"))]).toEqual([10, 1]);
  });

  test("five-shot cards copied best first have no run", () => {
    const cards = "10 9 9 8 8 10 10 9 9 7 10 9 9 9 8 10 10 10 10 10 10 10 10 9 8 10 9 9 8 8";
    const session = buildSession(cards.split(" ").map(Number), PISTOL);
    expect([cardSizeOf(session.shots), fact(session, "tenRun")]).toEqual([5, undefined]);
  });
});

describe("a slip across sessions", () => {
  const weakIn = (series) => buildSession(times(30, 9, 10).with(series * 10 - 4, 8), PISTOL);
  const recurringIn = ([own, ...earlier]) => makeRead(own, earlier).recurring;

  test.each([
    [[1, 1, 1, 4, 1, 1, 1], { slip: { code: "weakSeries", series: 1 }, count: 6, of: 7 }],
    [[1, 1, 1, 4, 2], null],
    [[2, 1, 1, 1, 1, 1, 1], null],
  ])("weakest series %j", (series, recurring) =>
    expect(recurringIn(series.map(weakIn))).toEqual(recurring),
  );

  test("low shots that go one way", () => {
    const session = buildSession([...times(3, 10.4, at(7.5, 4), 10.5), 10.3]);
    expect(recurringIn(times(5, session))).toMatchObject({ slip: { way: "lowLeft" }, count: 5 });
  });
});
