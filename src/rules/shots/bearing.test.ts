import fc from "fast-check";
import { buildSession } from "../../../testing/builders/sessionBuilders";
import { bearingOf, bearingOfHour, bearingOfSlide, hourOf } from "./bearing";
import { sessionFault } from "./sessionFault";
import { type Changed, changeShots } from "./shotChanges";

const discipline = fc.constantFrom("rifle", "pistol" as const);
const bearing = fc.double({ min: 0, max: 360, maxExcluded: true, noNaN: true });
const keyed = fc.oneof(
  fc.record({ decimal: fc.constant(true), tenths: fc.integer({ min: 0, max: 109 }) }),
  fc.record({
    decimal: fc.constant(false),
    tenths: fc.integer({ min: 0, max: 10 }).map((ring) => ring * 10),
    innerTen: fc.boolean(),
  }),
);

const rekeyed = (session, input) =>
  (
    changeShots(
      session,
      { list: "shots", index: 0, remove: 1, insert: [{ source: "keypad", ...input }] },
      0,
    ) as Changed
  ).session;
const degreesApart = (a: number, b: number) => Math.abs(((a - b + 540) % 360) - 180);

test("a score with a bearing is placed where it scores just that", () => {
  fc.assert(
    fc.property(discipline, keyed, bearing, (discipline, { decimal, ...score }, bearing) => {
      const before = buildSession([9], { discipline, decimal });
      const session = rekeyed(before, { ...score, bearing });
      const { tenths, innerTen, position, estimated } = session.shots[0];
      expect(sessionFault(session)).toBeUndefined();
      expect(rekeyed(before, score).shots[0]).toMatchObject({ tenths, innerTen });
      expect([position !== null, estimated === true]).toEqual([tenths >= 10, tenths >= 10]);
      expect(position ? degreesApart(bearingOf(position), bearing) : 0).toBeLessThan(4);
    }),
    { numRuns: 2000, seed: 1 },
  );
});

test.each([
  ["rifle", true, { tenths: 104 }, 138],
  ["pistol", true, { tenths: 104 }, 438],
  ["pistol", false, { tenths: 100, innerTen: true }, 238],
  ["pistol", false, { tenths: 100 }, 638],
  ["pistol", false, { tenths: 90 }, 1200],
] as const)(
  "%s, decimal %s: %j lies in the middle of its band",
  (discipline, decimal, score, x) => {
    const session = rekeyed(buildSession([9], { discipline, decimal }), { ...score, bearing: 90 });
    expect(session.shots[0].position).toEqual({ x, y: 0 });
  },
);

test("a typed correction keeps the bearing, and the place too where the score stays", () => {
  const session = buildSession([[0, -3.1]]);
  session.shots[0].sightsMoved = true;
  expect(rekeyed(session, { tenths: 97 }).shots).toEqual([
    { ...session.shots[0], source: "keypad" },
  ]);
  expect(rekeyed(session, { tenths: 104 }).shots).toMatchObject([
    { position: { x: 0, y: -138 }, estimated: true, sightsMoved: true },
  ]);
  expect(rekeyed(session, { tenths: 0 }).shots[0].position).toBeNull();
});

test("a shot that keeps its score takes a new direction, or an X, and stays an estimate", () => {
  const whole = buildSession([10], { discipline: "pistol", decimal: false });
  const session = rekeyed(whole, { tenths: 100, bearing: 90 });
  const again = (input) => rekeyed(session, { tenths: 100, ...input }).shots[0];
  expect([again({}), again({ bearing: 180 }), again({ innerTen: true })]).toMatchObject([
    { position: { x: 638, y: 0 }, estimated: true },
    { position: { x: 0, y: -638 } },
    { position: { x: 238, y: 0 }, innerTen: true },
  ]);
});

test("an hour on the dial is thirty degrees, from 12 at the top", () =>
  expect([12, 3, 11].map(bearingOfHour)).toEqual([0, 90, 330]));

test.each([
  [{ x: 16, y: -16 }, undefined],
  [{ x: 0, y: -24 }, 12],
  [{ x: 30, y: -17 }, 2],
  [{ x: -20, y: 35 }, 7],
  [{ x: -5, y: -60 }, 12],
])("a slide of %j points to %s o'clock", (slide, hour) => {
  const bearing = bearingOfSlide(slide);
  expect(bearing === undefined ? undefined : hourOf(bearing)).toBe(hour);
});
