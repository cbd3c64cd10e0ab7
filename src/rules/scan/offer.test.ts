import fc from "fast-check";
import { panelRows, panelWords } from "../../../testing/builders/panels";
import { checkedPanel, fired, scanning, withSlips } from "../../../testing/builders/scanning";
import { seededRandom } from "../../../testing/builders/sessionBuilders";
import { sum } from "../../utils/numbers";
import { type Panel, readPanel } from "./panel";

const FIRST = [104, 98, 86, 109, 100, 93, 101, 89, 105, 99];
const SECOND = [101, 102, 103, 95, 96, 97, 106, 107, 104, 89];
const THIRD = [92, 99, 88, 101, 94, 97, 90, 103, 91, 95];
const MATCH = [...FIRST, ...SECOND, ...THIRD];

const rows = (from: number, to: number) => checkedPanel(MATCH.slice(from - 1, to), from);
const read = (shown) => readPanel(panelWords(shown)) as Panel;
const numbersOf = (offer, wanted) =>
  offer.shots.flatMap(({ kind, number }) => (kind === wanted ? number : []));

test.each([30, 20])("rows 1-10, 21-30 and then 11-%i are there once, in order", (last) => {
  const { scan, tenths } = scanning([]);
  [rows(1, 10), rows(21, 30), rows(11, last)].forEach(scan);
  expect([tenths(), sum(tenths())]).toEqual([MATCH, 2934]);
});

test("a shot that was not keyed goes in at its place, and the others keep their directions", () => {
  const { scan, shots, tenths } = scanning(FIRST.toSpliced(2, 1), { plannedShots: 10 });
  const keyed = shots();
  expect(numbersOf(scan(rows(1, 10)), "added")).toEqual([3]);
  expect([tenths(), sum(tenths())]).toEqual([FIRST, 984]);
  expect(shots().toSpliced(2, 1)).toEqual(keyed);
});

test("a shot that was keyed twice stays, and is pointed out", () => {
  const keyed = FIRST.toSpliced(4, 0, 109);
  const { scan, tenths } = scanning(keyed);
  expect(numbersOf(scan(rows(1, 20)), "notOnPanel")).toEqual([5]);
  expect(tenths()).toEqual([...keyed, ...SECOND]);
});

test("one keyed shot that differs is a typo in a later series, and stays before a reset panel", () => {
  const [later, reset] = [scanning([...FIRST, 81]), scanning([81])];
  later.scan(rows(11, 20));
  reset.scan(rows(1, 10));
  expect([later.tenths(), reset.tenths()]).toEqual([MATCH.slice(0, 20), [81, ...FIRST]]);
});

test("after the panel is reset, its rows are new shots, and so is its second series", () => {
  const { scan, key, tenths } = scanning([...FIRST, ...SECOND]);
  const fourth = FIRST.toReversed();
  scan(checkedPanel(THIRD));
  key(fourth.slice(0, 2));
  scan(checkedPanel(fourth, 11));
  expect(tenths()).toEqual([...MATCH, ...fourth]);
});

test("a series of a match that was never keyed goes in by its numbers", () => {
  const { scan, tenths } = scanning([...FIRST, ...THIRD], { type: "match" });
  scan(rows(11, 20));
  expect(tenths()).toEqual(MATCH);
});

test("rows that no sum covers tell a missed shot from a typo, and change nothing themselves", () => {
  const keyed = MATCH.slice(0, 24).with(7, 79);
  const { scan, tenths } = scanning(keyed.toSpliced(19, 1));
  scan(read(panelRows(MATCH.slice(0, 25)).slice(6)));
  expect(tenths()).toEqual(keyed);
});

test("a whole-ring session truncates, and keeps the inner tens of its discipline", () => {
  const { scan, shots } = scanning([], { decimal: false, discipline: "pistol" });
  scan(checkedPanel([104, 103, 99]));
  expect(shots()).toMatchObject([
    { tenths: 100, innerTen: true },
    { tenths: 100, innerTen: false },
    { tenths: 90, innerTen: false },
  ]);
});

test("a panel's x makes a keyed ten an X, and a panel that marks none takes none away", () => {
  const rings = [100, 90, 100, 80];
  const { scan, shots } = scanning(rings, { decimal: false });
  const plain = panelRows(rings, { decimal: false });
  scan(read(plain.with(2, ["3", "←", "10x"])));
  expect(shots().map(({ innerTen }) => innerTen)).toEqual([false, false, true, false]);
  expect(scan(read(plain)).obstacle).toBe("nothingNew");
});

test("it names what stands in the way", () => {
  const { preview } = scanning(FIRST.slice(0, 8), { plannedShots: 10 });
  expect(preview(rows(1, 10)).obstacle).toBeUndefined();
  expect(preview(rows(1, 11)).obstacle).toBe("tooMany");
  expect(preview(rows(1, 3)).obstacle).toBe("nothingNew");
  expect(preview(checkedPanel([100], 1, false)).obstacle).toBe("needsDecimals");
  expect(preview(rows(1, 10), "sighters").obstacle).toBe("sighting");
});

describe("for any shooter", () => {
  const shooter = fc.nat().map(seededRandom);
  const types = fc.constantFrom("training", "match");

  test("series scanned in any order, and again, end as the match that was fired", () => {
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 0, 2, 5], { minLength: 9 });
    fc.assert(
      fc.property(shooter, order, fc.boolean(), types, (random, series, decimal, type) => {
        const truth = fired(random, 60, decimal);
        const { scan, tenths } = scanning([], { decimal, type });
        for (const start of series.map((one) => one * 10)) {
          const end = start + (random() < 0.3 ? 20 : 10);
          scan(checkedPanel(truth.slice(start, end), start + 1, decimal));
        }
        expect(tenths()).toEqual(truth);
      }),
    );
  });

  test("two slips among the keyed shots are put right, and the rest is added", () => {
    fc.assert(
      fc.property(shooter, fc.integer({ min: 10, max: 20 }), types, (random, count, type) => {
        const truth = fired(random, 20, true);
        const { scan, tenths } = scanning(withSlips(random, truth.slice(0, count), 2), { type });
        scan(checkedPanel(truth));
        expect(tenths()).toEqual(truth);
      }),
    );
  });

  test("whatever the log holds, it loses no shot and gains each row once, in order", () => {
    const scores = fc.array(fc.constantFrom(80, 90, 100), { minLength: 1, maxLength: 20 });
    const first = fc.constantFrom(1, 11, 21);
    fc.assert(
      fc.property(scores, scores, first, fc.boolean(), types, (keyed, shown, from, ...plan) => {
        const { scan, shots } = scanning(keyed, { decimal: plan[0], type: plan[1] });
        const [before, panel] = [shots(), checkedPanel(shown, from)];
        const offer = scan(panel);
        const ids = before.map(({ id }) => id);
        expect(shots().flatMap(({ id }) => (ids.includes(id) ? id : []))).toEqual(ids);
        expect(
          offer.shots.flatMap(({ row }, index) => (row ? [[row, shots()[index].tenths]] : [])),
        ).toEqual(shown.map((tenths, index) => [from + index, tenths]));
        for (const number of numbersOf(offer, "kept"))
          expect(before).toContain(shots()[number - 1]);
        expect(scan(panel).obstacle).toBe("nothingNew");
      }),
    );
  });
});
