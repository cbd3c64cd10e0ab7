import { buildSession } from "../../../testing/builders/sessionBuilders";
import { sum } from "../../utils/numbers";
import { offerOf } from "./offer";

const panelOf = (scores: number[], fields = {}) => ({
  firstNumber: 1,
  scores,
  totalTenths: sum(scores),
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

test("rows that are already logged are left out, or warned of where none is new", () => {
  const session = buildSession([10.4, 9.8]);
  expect(offerOf(session, "shots", panelOf([104, 98, 76]))).toMatchObject({
    firstNumber: 3,
    scores: [{ tenths: 76 }],
    warning: "partlyLogged",
  });
  expect(offerOf(session, "shots", panelOf([104, 98], { firstNumber: 11 }))).toMatchObject({
    scores: { length: 2 },
    warning: "repeated",
  });
  expect(offerOf(session, "shots", panelOf([104, 97, 76]))).toMatchObject({
    scores: { length: 3 },
    warning: undefined,
  });
});

test("it names what stands in the way", () => {
  const session = buildSession([9, 9, 9, 9, 9, 9, 9, 9]);
  const obstacle = (list, panel) => offerOf(session, list, panel).obstacle;
  expect(obstacle("shots", panelOf([100, 80]))).toBeUndefined();
  expect(obstacle("shots", panelOf([100, 80, 70]))).toBe("tooMany");
  expect(obstacle("shots", panelOf([100], { decimal: false }))).toBe("needsDecimals");
  expect(obstacle("sighters", panelOf([100]))).toBe("sighting");
});
