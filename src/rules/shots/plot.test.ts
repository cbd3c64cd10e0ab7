import fc from "fast-check";
import { clockOf } from "./group";
import { aimAtLift, dialled, dragged, nudged, positionUnder, spanOf } from "./plot";
import { scoreAt, tenthsAt } from "./scoring";

const discipline = fc.constantFrom("rifle", "pistol" as const);
const tenths = fc.integer({ min: 10, max: 109 });
const clock = fc.integer({ min: 1, max: 12 });

test("the face's middle is the centre, with x to the right and y up", () => {
  const span = spanOf("rifle", "nine");
  expect(positionUnder({ x: 150, y: 150 }, 300, span)).toEqual({ x: 0, y: 0 });
  expect(positionUnder({ x: 300, y: 0 }, 300, span)).toEqual({ x: 520, y: 520 });
});

test("a dialled shot has its score and its hour", () => {
  fc.assert(
    fc.property(discipline, tenths, clock, (kind, score, hour) => {
      const position = dialled(kind, score, hour);
      expect([tenthsAt(kind, position), clockOf(position)]).toEqual([score, hour]);
    }),
  );
});

test("twelve points of drag are one tenth in both disciplines", () => {
  for (const kind of ["rifle", "pistol"] as const) {
    expect(tenthsAt(kind, dragged(kind, dialled(kind, 104, 12), { x: 0, y: -12 }))).toBe(103);
    expect(tenthsAt(kind, dragged(kind, dialled(kind, 104, 3), { x: -24, y: 0 }))).toBe(106);
  }
});

test("a nudge moves one tenth along the bearing", () => {
  fc.assert(
    fc.property(
      discipline,
      fc.integer({ min: 11, max: 108 }),
      clock,
      fc.constantFrom(1, -1 as const),
      (kind, score, hour, by) => {
        const position = nudged(
          { discipline: kind, decimal: true },
          dialled(kind, score, hour),
          by,
        )!;
        expect([tenthsAt(kind, position), clockOf(position)]).toEqual([score + by, hour]);
      },
    ),
  );
});

test.each(["rifle", "pistol"] as const)(
  "in %s whole rings, nudges pass every score from X to a miss and back",
  (kind) => {
    const scoring = { discipline: kind, decimal: false };
    const walk = (from, by) => {
      const next = nudged(scoring, from, by);
      return next ? [from, ...walk(next, by)] : [from];
    };
    const label = (position) =>
      scoreAt(scoring, position).innerTen ? "X" : scoreAt(scoring, position).tenths / 10;
    const down = walk({ x: 0, y: 0 }, -1);
    expect(down.map(label)).toEqual(["X", 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);
    expect(walk(down.at(-1), 1).map(label)).toEqual(down.map(label).reverse());
  },
);

test("lifting commits the aim from 100 ms before, and a quick tap where it began", () => {
  const trail = [0, 400, 950].map((at) => ({ at, position: { x: at, y: 0 } }));
  expect(aimAtLift(trail, 1000)).toEqual({ x: 400, y: 0 });
  expect(aimAtLift(trail, 1100)).toEqual({ x: 950, y: 0 });
  expect(aimAtLift(trail.slice(1), 450)).toEqual({ x: 400, y: 0 });
});
