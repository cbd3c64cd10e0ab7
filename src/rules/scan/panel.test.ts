import fc from "fast-check";
import { type PanelRow, panelRows, panelWords, ringWords } from "../../../testing/builders/panels";
import { sum } from "../../utils/numbers";
import { readPanel } from "./panel";

const SERIES = [104, 98, 76, 109, 100, 93, 101, 87, 105, 99];

/** The panel, with its checked rows apart from the rest. */
const checked = (words) => {
  const panel = readPanel(words);
  if (typeof panel === "string") return panel;
  const { shots, ...sums } = panel;
  return {
    ...sums,
    firstNumber: shots.find((shot) => shot.checked)?.number,
    scores: shots.flatMap((shot) => (shot.checked ? shot.tenths : [])),
    innerTens: shots.flatMap((shot) => (shot.innerTen ? shot.number : [])),
    leftOut: shots.flatMap((shot) => (shot.checked ? [] : shot.number)),
  };
};

const read = (rows: PanelRow[], degrees = 0) => checked(panelWords(rows, degrees));

const withRow = (index: number, row: PanelRow) => panelRows(SERIES).with(index, row);

const anyScores = fc.array(fc.integer({ min: 0, max: 109 }), { minLength: 3, maxLength: 20 });

test("any list from the first shot is read exactly, at any tilt and in any word order", () => {
  const tilt = fc.integer({ min: -12, max: 12 });
  fc.assert(
    fc.property(anyScores, tilt, (scores, degrees) => {
      const words = panelWords(panelRows(scores), degrees).reverse();
      expect(checked(words)).toEqual({
        firstNumber: 1,
        scores,
        totalTenths: sum(scores),
        checkedBy: "total",
        innerTens: [],
        leftOut: [],
        decimal: true,
      });
    }),
  );
});

test("a read with any one figure wrong is never accepted", () => {
  fc.assert(
    fc.property(anyScores, fc.nat(), fc.integer({ min: 1, max: 40 }), (scores, at, error) => {
      const rows = panelRows(scores);
      const row = rows[at % rows.length];
      row[2] = (Number(row[2]) + error / 10).toFixed(1);
      expect(["mismatch", "partSeries", "unreadable"]).toContain(read(rows));
    }),
  );
});

describe("with a target's ring numbers beside the list", () => {
  const scene = fc.record({
    scores: fc.array(fc.integer({ min: 60, max: 109 }), { minLength: 5, maxLength: 20 }),
    decimal: fc.boolean(),
    centre: fc.constantFrom(-240, -400, 540),
    degrees: fc.integer({ min: -8, max: 8 }),
  });
  const photo = ({ scores, decimal, centre, degrees }, error = 0) => {
    const shown = decimal ? scores : scores.map((tenths) => tenths - (tenths % 10));
    const rows = panelRows(shown, { decimal, total: sum(shown) + error });
    return { shown, words: [...ringWords(centre, degrees), ...panelWords(rows, degrees)] };
  };

  test("the list is read alone", () => {
    fc.assert(
      fc.property(scene, (given) => {
        const { shown, words } = photo(given);
        expect(checked(words)).toMatchObject({ firstNumber: 1, scores: shown });
      }),
    );
  });

  test("a wrong total is still a mismatch", () => {
    fc.assert(
      fc.property(scene, (given) => {
        expect(readPanel(photo(given, 10).words)).toBe("mismatch");
      }),
    );
  });
});

test("whatever is accepted from any words adds up to its total", () => {
  const text = fc.oneof(fc.string(), fc.constantFrom("1", "2", "Total", "9.5", "19.0", "10"));
  const word = fc.record({
    text,
    x: fc.nat(300),
    y: fc.nat(200),
    width: fc.nat(40),
    height: fc.nat(30),
  });
  fc.assert(
    fc.property(fc.array(word, { maxLength: 30 }), (words) => {
      const panel = checked(words);
      expect(typeof panel === "string" || sum(panel.scores) === panel.totalTenths).toBe(true);
    }),
  );
});

test("a tenth off is a mismatch", () => {
  expect(read(panelRows(SERIES, { total: sum(SERIES) + 1 }))).toBe("mismatch");
});

test("a scrolled list gives its whole series, checked against the subtotal", () => {
  const rows = panelRows([...SERIES, ...SERIES, 95, 96], { label: "Промежуточный" }).slice(6);
  expect(read(rows)).toMatchObject({
    firstNumber: 11,
    scores: SERIES,
    totalTenths: 972,
    checkedBy: "subtotals",
    leftOut: [7, 8, 9, 10, 21, 22],
  });
});

test("whole rings, decimal commas, lost points and a total on top are read", () => {
  const rings = [100, 90, 80, 100];
  expect(read(panelRows(rings, { decimal: false }))).toMatchObject({
    scores: rings,
    decimal: false,
  });
  const commas = panelRows(SERIES).map((row) => row.with(2, row[2].replace(".", ",")) as PanelRow);
  expect(read(commas)).toMatchObject({ scores: SERIES });
  for (const figure of ["76", "7:6", "7. 6"])
    expect(read(withRow(2, ["3", "←", figure]))).toMatchObject({ scores: SERIES });
  const short = panelRows([104, 98, 76]);
  expect(read([short[3], ...short.slice(0, 3)])).toMatchObject({ totalTenths: 278 });
});

test("headings, sighters and the repeated last shot are left out", () => {
  const rows: PanelRow[] = [
    ["10m Air Rifle", "", "60"],
    ["06.01.2027", "", "18:05"],
    ["1", "←", "9.9 P"],
    ["2", "↑", "10.1S"],
    ...panelRows(SERIES),
    ["", "", "9.9"],
  ];
  expect(read(rows)).toMatchObject({ firstNumber: 1, scores: SERIES });
});

test("an arrow that was read as a digit or a letter does no harm", () => {
  const rows = withRow(0, ["17", "", "10.4"]).with(4, ["Se", "", "10.0"]);
  expect(read(rows)).toMatchObject({ firstNumber: 1, scores: SERIES });
});

describe("a whole-ring panel with three 10x rows", () => {
  const withTotal = (total: string, mark = "10x") =>
    panelRows([100, 90, 80, 100, 100, 90, 100, 90, 100, 90], { decimal: false }).map(
      ([head, arrow, figure], index): PanelRow => [
        head,
        // An arrow that is read as a dash must not make a sum of its row.
        arrow && "-",
        [0, 3, 8].includes(index) ? mark : arrow ? figure : total,
      ],
    );

  test.each([
    ["94", "10x"],
    ["94-3x", "10x"],
    ["94 - 3X", "10 X"],
    ["94–3×", "10*"],
  ])("keeps them, under a total written %s", (total, mark) => {
    expect(read(withTotal(total, mark))).toMatchObject({ totalTenths: 940, innerTens: [1, 4, 9] });
  });

  test("is a mismatch where the total counts others", () => {
    expect([read(withTotal("94-4x")), read(withTotal("94-3x", "10"))]).toEqual([
      "mismatch",
      "mismatch",
    ]);
  });
});

test("part of a series cannot be checked against the match's total, or its own subtotal", () => {
  const match = panelRows([...SERIES, ...SERIES, ...SERIES.slice(0, 4)]);
  expect(read(match.slice(-5))).toBe("partSeries");
  expect(read(panelRows(SERIES).slice(4))).toBe("partSeries");
});

test.each<[string, PanelRow[]]>([
  ["nothing", []],
  ["other text", [["Range closed", "", "today"]]],
  ["no total", panelRows(SERIES).slice(0, 9)],
  ["a lost miss, which no total would show", panelRows([104, 98, 76, 99, 0, 100]).toSpliced(4, 1)],
])("%s is unreadable", (_, rows) => {
  expect(read(rows)).toBe("unreadable");
});
