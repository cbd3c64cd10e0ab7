import fc from "fast-check";
import { buildSession } from "../../../testing/builders/sessionBuilders";
import { placed } from "./bearing";
import { aimAt, positionUnder, scoresAround, spanOf, steered, suitedView } from "./plot";
import { scoreAt, summaryOf, tenthsAt } from "./scoring";

const discipline = fc.constantFrom("rifle", "pistol" as const);

test("the face's middle is the centre, with x to the right and y up", () => {
  const span = spanOf("rifle", "nine");
  expect(positionUnder({ x: 150, y: 150 }, 300, span)).toEqual({ x: 0, y: 0 });
  expect(positionUnder({ x: 300, y: 0 }, 300, span)).toEqual({ x: 520, y: 520 });
});

test.each([
  ["whole", 2600],
  ["seven", 1040],
  ["close", 390],
] as const)("the rifle view %s reaches a little past its lowest score", (view, span) =>
  expect(spanOf("rifle", view)).toBeCloseTo(span),
);

/** The scores shown as a finger comes down on a 10.4 at 3 o'clock, and is then at each [ms, points to the right]. */
const scoresAlong = (kind, ...moves: number[][]) => {
  const { x } = placed({ discipline: kind, decimal: true }, { tenths: 104, innerTen: true }, 90)!;
  let aim = aimAt({ x: 1000 + x, y: 1000 }, 2000, 1000);
  return moves.map(([at, by]) => {
    aim = steered(kind, aim, { x: 1000 + x + by, y: 1000 }, at);
    return tenthsAt(kind, aim.position);
  });
};

test.each(["rifle", "pistol"])("twelve points of drag are one %s tenth", (kind) => {
  expect(scoresAlong(kind, [0, 12], [16, -24])).toEqual([103, 106]);
});

test("a drag upwards raises the hit at the same gearing, point by point once it moves", () => {
  const down = aimAt({ x: 150, y: 150 }, 300, 520);
  const dragged = steered("rifle", down, { x: 150, y: 126 }, 0);
  expect(dragged.position).toEqual({ x: 0, y: 50 });
  expect(steered("rifle", dragged, { x: 150, y: 125 }, 16).position).toEqual({ x: 0, y: 52 });
});

test("a finger in motion moves the aim at once, and the slip of one at rest does not", () => {
  expect(scoresAlong("rifle", [0, 6.5])).toEqual([104]);
  expect(scoresAlong("rifle", [0, 16], [16, 20])).toEqual([103, 102]);
  expect(scoresAlong("rifle", [0, 16], [90, 16.5], [180, 20], [196, 22])).toEqual([
    103, 103, 103, 103,
  ]);
  expect(scoresAlong("rifle", [0, 16], [500, 24])).toEqual([103, 102]);
});

test("the scores around a hit hold its own, and each can be placed", () => {
  const coordinate = fc.integer({ min: -3000, max: 3000 });
  fc.assert(
    fc.property(discipline, fc.boolean(), coordinate, coordinate, (discipline, decimal, x, y) => {
      const scoring = { discipline, decimal };
      const scores = scoresAround(scoring, scoreAt(scoring, { x, y }), 7);
      expect(scores).toHaveLength(7);
      expect(scores.map(({ tenths }) => tenths)).toContain(scoreAt(scoring, { x, y }).tenths);
      const hits = scores.filter(({ tenths }) => tenths > 0);
      expect(hits.map((score) => scoreAt(scoring, placed(scoring, score, x)!))).toEqual(hits);
    }),
    { seed: 1 },
  );
});

test.each([
  [true, 104, [10.2, 10.3, 10.4, 10.5, 10.6]],
  [true, 109, [10.5, 10.6, 10.7, 10.8, 10.9]],
  [true, 10, [0, 1, 1.1, 1.2, 1.3]],
  [false, 90, [7, 8, 9, 10, "X"]],
])("with decimal %s, the row around %i tenths is %j", (decimal, tenths, row) => {
  expect(
    scoresAround({ discipline: "pistol", decimal }, { tenths, innerTen: false }, 5).map((score) =>
      !decimal && score.innerTen ? "X" : score.tenths / 10,
    ),
  ).toEqual(row);
});

describe("the view that a session opens on", () => {
  const match = { discipline: "rifle", type: "match" } as const;
  const shot = (score: number, fields = {}) =>
    summaryOf(buildSession([score, score], { ...match, startedAt: 1000, ...fields }));

  test.each([
    [10.3, true, "close"],
    [10.1, true, "nine"],
    [9.4, true, "seven"],
    [9, false, "seven"],
    [8, false, "whole"],
    [0, false, "whole"],
  ])("after an average of %d, with decimal %s, is %s", (score, decimal, view) => {
    expect(suitedView(match, [shot(score, { decimal })])).toBe(view);
  });

  test("follows the latest session of the discipline, and of the type where there is one", () => {
    const training = shot(5, { type: "training", startedAt: 3000 });
    const pistol = shot(5, { discipline: "pistol", startedAt: 4000 });
    expect(
      suitedView(match, [shot(10.1), training, shot(10.5, { startedAt: 2000 }), shot(9)]),
    ).toBe("close");
    expect(suitedView(match, [training, shot(10.1)])).toBe("nine");
    expect(suitedView(match, [shot(10.1), training])).toBe("nine");
    expect(suitedView(match, [training, pistol])).toBe("whole");
    expect(suitedView(match, [pistol])).toBe("seven");
  });
});
