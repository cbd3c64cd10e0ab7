import fc from "fast-check";
import { buildSession } from "../../../testing/builders/sessionBuilders";
import { sum } from "../../utils/numbers";
import { changeShots } from "../shots/shotChanges";
import { changesOf, offerOf } from "./offer";

const panelOf = (scores: number[], fields = {}) => ({
  firstNumber: 1,
  scores,
  totalTenths: sum(scores),
  checkedBy: "total" as const,
  leftOut: [],
  decimal: true,
  ...fields,
});

test("a whole-ring session truncates, and keeps the inner tens of its discipline", () => {
  const session = buildSession([], { decimal: false, discipline: "pistol" });
  expect(offerOf(session, "shots", panelOf([104, 103, 99])).scores).toEqual([
    { tenths: 100, innerTen: true },
    { tenths: 100, innerTen: false },
    { tenths: 90, innerTen: false },
  ]);
});

const FIRST = [104, 98, 76, 109, 100, 93, 101, 87, 105, 99];
const SECOND = [101, 102, 103, 95, 96, 97, 106, 107, 108, 89];
const logged = (tenths: number[]) =>
  buildSession(
    tenths.map((score) => score / 10),
    { plannedShots: 60 },
  );
const tenthsOf = (scores) => scores.map(({ tenths }) => tenths);

test("with up to two typos, confirming makes the session equal the panel", () => {
  const scores = fc.array(fc.integer({ min: 0, max: 109 }), { minLength: 2, maxLength: 30 });
  const typos = fc.array(fc.nat(), { maxLength: 2 });
  fc.assert(
    fc.property(scores, fc.nat(), fc.nat(), typos, (truth, keyed, scrolled, slips) => {
      const tenths = truth.slice(0, 1 + (keyed % (truth.length - 1)));
      const hidden = scrolled % tenths.length;
      for (const slip of slips) tenths[hidden + (slip % (tenths.length - hidden))] ^= 1;
      let session = logged(tenths);
      const panel = panelOf(truth.slice(hidden), { firstNumber: hidden + 1 });
      const { scores, corrections, warning, obstacle } = offerOf(session, "shots", panel);
      for (const change of changesOf(session, scores, corrections))
        ({ session } = changeShots(session, change, 0) as any);
      expect([tenthsOf(session.shots), warning, obstacle]).toEqual([truth, undefined, undefined]);
    }),
  );
});

test("three differences warn, and nothing is corrected", () => {
  const session = logged([1, 2, 3, ...FIRST.slice(3)]);
  const outcome = (scores: number[], everyRow?: boolean) => {
    const offer = offerOf(session, "shots", panelOf(scores), everyRow);
    return [offer.warning, offer.corrections, tenthsOf(offer.scores)];
  };
  expect(outcome([...FIRST, ...SECOND])).toEqual(["differs", [], SECOND]);
  expect(outcome([...FIRST, ...SECOND], true)).toEqual(["differs", [], [...FIRST, ...SECOND]]);
  expect(outcome(SECOND)).toEqual(["differs", [], SECOND]);
});

test("rows that skip numbers, or are logged under other numbers, warn", () => {
  const warning = (tenths: number[], scores: number[]) =>
    offerOf(logged(tenths), "shots", panelOf(scores, { firstNumber: 11 })).warning;
  expect(warning([], SECOND)).toBe("gap");
  expect(warning(FIRST.slice(1), SECOND)).toBe("gap");
  expect(warning(FIRST, SECOND)).toBeUndefined();
  expect(warning(SECOND, SECOND)).toBe("repeated");
  expect(warning(SECOND, [...SECOND, ...FIRST])).toBe("repeated");
});

test("it names what stands in the way", () => {
  const session = buildSession([9, 9, 9, 9, 9, 9, 9, 9]);
  const obstacle = (list, panel) => offerOf(session, list, panel).obstacle;
  expect(obstacle("shots", panelOf([100, 80], { firstNumber: 9 }))).toBeUndefined();
  expect(obstacle("shots", panelOf([100, 80, 70], { firstNumber: 9 }))).toBe("tooMany");
  expect(obstacle("shots", panelOf([90, 90, 90]))).toBe("nothingNew");
  expect(obstacle("shots", panelOf([100], { decimal: false }))).toBe("needsDecimals");
  expect(obstacle("sighters", panelOf([100]))).toBe("sighting");
});
