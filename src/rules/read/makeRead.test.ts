import { at, codes, moved, PISTOL, readOf, times } from "../../../testing/builders/readBuilders";
import {
  buildSession,
  scatter,
  seededRandom,
  withDirections,
} from "../../../testing/builders/sessionBuilders";
import { spanAround } from "./groupSpan";
import { makeRead } from "./makeRead";
import { weakEnd } from "./orderFacts";
import { sharedDirection } from "./sharedDirection";

const [good, poor] = [times(5, 9, 10), times(5, 8, 9)];
const group = scatter(seededRandom(4), 60, 1.4);
const fact = (facts, code) => facts.find((one) => one.code === code);

describe("the plain facts", () => {
  test("low shots are named and priced against the others, however they tie", () => {
    const three = readOf([10, 10, 9, 9, 10, 9, 4, 4, 4, 10], PISTOL);
    expect(three.slipped).toEqual([
      { code: "weakShots", shots: [7, 8, 9], tenths: 40, cost: 167, others: 9.57 },
    ]);
    const nine = readOf([...times(9, 10, 6, 9), ...times(3, 10)], PISTOL);
    expect(fact(nine.slipped, "weakShots").shots).toHaveLength(9);
    expect(codes([...three.held, ...nine.held])).not.toContain("floor");
  });

  test("the best and the weakest series are named, with those that equal them", () => {
    const { held, slipped } = readOf([...good, ...poor, ...good], PISTOL);
    expect(held).toContainEqual({ code: "bestSeries", series: [1, 3], total: 950, gap: 100 });
    expect(fact(slipped, "weakSeries")).toMatchObject({ series: [2], total: 850, gap: 100 });
  });

  test("a 620 match gets its weak series and the way that its nines went", () => {
    const tens = (count) => times(count, at(12, 1), at(3, 1.6));
    const { held, slipped, flags } = readOf([
      ...tens(10),
      ...times(2, at(5, 3.2), at(3, 1.6), at(6, 3.4), at(7, 3), at(12, 1)),
      ...[at(12, 2.8), at(6, 2.8), ...tens(14)],
    ]);
    expect(flags).toEqual([]);
    expect(fact(slipped, "weakSeries")).toMatchObject({ series: [3], beyondChance: true });
    expect(fact(slipped, "direction")).toMatchObject({ way: "low", count: 7, of: 8 });
    expect(held).toContainEqual({ code: "tenRun", from: 33, to: 60 });
  });

  test.each([
    ["highRight", [1, 2]],
    ["lowRight", [4, 5]],
    ["lowLeft", [7, 8]],
    ["highLeft", [10, 11]],
    ["high", [11, 12, 1]],
    ["right", [2, 3, 4]],
    ["low", [5, 6, 7]],
    ["left", [8, 9, 10]],
    ["highRight", [12, 1, 2, 3]],
    ["lowRight", [3, 4, 5, 6]],
    ["lowLeft", [6, 7, 8, 9]],
    ["highLeft", [9, 10, 11, 12]],
  ])("weak shots went %s where they lie at %j o'clock", (way, hours) => {
    const { shots } = buildSession(times(3, ...hours.map((hour) => at(hour, 6))));
    expect(sharedDirection(shots, shots)).toMatchObject({ fact: { way }, hours });
  });

  test("a slow start is said once, as its shots or as its series", () => {
    const opening = readOf(
      [9, 8, 9, 8, 9, ...times(5, 10), ...times(2, ...good), 8, ...good.slice(1)],
      PISTOL,
    );
    expect(opening.slipped.filter((one) => one["end"] === "start")).toHaveLength(1);
    const recovered = readOf([9, 8, 9, 8, 9, ...times(5, 10), 7, 8, ...times(9, 9, 10)], PISTOL);
    expect(recovered.slipped).toContainEqual(
      expect.objectContaining({ code: "weakEnd", end: "start", count: 5, average: 8.6 }),
    );
  });

  test("a weak start or finish needs its outermost shot to be weak", () => {
    const ends = (...five) => {
      const { shots } = buildSession([...five, ...times(25, 10)], PISTOL);
      return [weakEnd("start", shots, []), weakEnd("finish", shots.toReversed(), [])].map(Boolean);
    };
    expect([...ends(8, 8, 8, 8, 10), ...ends(10, 8, 8, 8, 8)]).toEqual([true, true, false, false]);
  });

  test("two weak shots, each followed by a good one, are a recovery", () =>
    expect(readOf([9, 6, 10, 9, 9, 6, 10, 9, 9, 9], PISTOL).held).toContainEqual({
      code: "recovered",
      tenths: 100,
    }));

  test("a session that ends on a weak shot has not recovered", () =>
    expect(codes(readOf([9, 6, 10, 9, 9, 9, 10, 9, 9, 6], PISTOL).held)).not.toContain(
      "recovered",
    ));

  test("one wild shot is named, and its series is no pattern", () => {
    const { slipped } = readOf([...times(5, ...good), ...good.slice(0, 9), 2], PISTOL);
    expect(slipped).toMatchObject([
      { code: "weakSeries", series: [6], beyondChance: false },
      { code: "weakShots", shots: [60], cost: 75 },
    ]);
  });

  test("a short last series is not held against the full ones", () => {
    const { held, slipped } = readOf([...good, ...good, 9, 10], PISTOL);
    expect([held[0], slipped]).toEqual([{ code: "equalSeries", total: 950 }, []]);
  });

  test("paper cards get no claim about the order within a series", () => {
    const card = [...times(7, 10), 9, 9, 7];
    const ordered = /tenRun|weakEnd|recovered/;
    const said = (shots) => JSON.stringify(readOf(shots, PISTOL));
    expect(said(times(3, ...card))).not.toMatch(ordered);
    expect(said([9, ...card.slice(1), ...times(2, ...card)])).toMatch(ordered);
  });
});

describe("a real pattern is found and priced", () => {
  const left = moved(group, (x, y) => [x - 1.5, y]);

  test("a group that sits to one side, also from directions alone", () => {
    for (const session of [buildSession(left), withDirections(buildSession(left))]) {
      expect(makeRead(session, []).slipped[0]).toMatchObject({
        code: "offCentre",
        centre: { x: expect.closeTo(-150, -2) },
        cost: expect.closeTo(110, -2),
      });
    }
  });

  test("a group that is strung out, from measured hits only", () => {
    const tall = buildSession(moved(group, (x, y) => [x, y * 2]));
    expect(codes(makeRead(tall, []).slipped)).toContain("tall");
    expect(codes(makeRead(withDirections(tall), []).slipped)).not.toContain("tall");
    expect(codes(readOf(moved(group, (x, y) => [x * 2, y])).slipped)).toContain("wide");
  });

  test("after the sights are moved, only the later shots can ask for more", () => {
    const offsets = (specs, shot) => {
      const session = buildSession(specs);
      session.shots[shot - 1].sightsMoved = true;
      const { slipped } = makeRead(session, []);
      return slipped.filter(({ code }) => code === "offCentre").map((one) => one["sights"]);
    };
    expect(offsets([...left.slice(0, 30), ...group.slice(30)], 30)).toEqual([
      { side: "before", from: 1, shot: 30 },
    ]);
    expect(offsets([...group.slice(0, 30), ...left.slice(30)], 30)).toEqual([
      { side: "after", from: 31, shot: 30 },
    ]);
    expect(offsets(left, 60)).toEqual([{ side: "before", from: 1, shot: 60 }]);
  });

  test("a fade, and a rise", () => {
    const [early, late] = [times(3, ...good), times(3, ...poor)];
    const halves = { count: 6, half: 3, first: 2850, last: 2550 };
    expect(readOf([...early, ...late], PISTOL).slipped[0]).toEqual({
      code: "fade",
      ...halves,
      widened: false,
    });
    expect(codes(readOf([...late, ...early], PISTOL).held)).toContain("rise");
  });
});

test("chance alone rarely earns a trend, a clear gap or a slip across sessions", () => {
  const random = seededRandom(140);
  const sessions = Array.from({ length: 300 }, () => buildSession(scatter(random, 60, 8), PISTOL));
  const reads = sessions.slice(8).map((one, from) => makeRead(one, sessions.slice(from, from + 8)));
  for (const pattern of [/"(rise|fade)"/, /"(above|below)"/, /"slip"/]) {
    const said = reads.filter((read) => pattern.test(JSON.stringify(read)));
    expect(said.length / reads.length).toBeLessThan(0.06);
  }
});

describe("the ends of the scale", () => {
  test("one shot has no pattern, but has its flag", () =>
    expect(readOf([6.8])).toMatchObject({ held: [], slipped: [], flags: ["below7"] }));

  test("all zeros slipped, and all 10.9s held", () => {
    const alike = (tenths) => [{ code: "alike", tenths }];
    expect(readOf(times(10, 0))).toMatchObject({ held: [], slipped: alike(0) });
    expect(readOf(times(60, 10.9))).toMatchObject({
      held: alike(109),
      slipped: [],
      keyShotIdxs: [],
    });
  });

  test("7.0 is not below 7", () => {
    expect(readOf([7, 7]).flags).toEqual([]);
    expect(readOf([7, 6.9]).flags).toEqual(["below7"]);
  });

  test("a 620 match has key shots though no flag fires", () =>
    expect(readOf([9.7, ...times(28, 10.2, 10.5), 9.4, 10.4, 9.9])).toMatchObject({
      flags: [],
      keyShotIdxs: [57, 0, 59],
    }));
});

test("the key shots are the furthest from the average first, high ones too", () =>
  expect(readOf([6, 6, 6, 6, 10, 6, 6, 3, 6, 6], PISTOL).keyShotIdxs).toEqual([4, 7]));

test("the face zooms to the placed hits, past one stray in forty, and no closer than the nine", () => {
  const spanOf = (...shots) => spanAround("rifle", buildSession(shots).shots);
  const [ten, seven, miss] = [at(12, 1), at(12, 9), at(12, 40)];
  expect([spanOf(ten, 5, miss), spanOf(ten, seven), spanOf(seven, ...times(39, ten))]).toEqual([
    725, 1225, 725,
  ]);
});
