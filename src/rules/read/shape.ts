import { mean, standardDeviation, sum } from "../../utils/numbers";
import { roundPosition } from "../../utils/positions";
import type { Position, Shot } from "../../validation/records/session";
import type { Sights, Slipped } from "../../validation/records/sessionRead";
import { type Group, standFor } from "../group/groupOf";
import { measuredHits } from "../shots/group";
import { scoreAt, type Scoring } from "../shots/scoring";
import { FEWEST_SHOTS, type Finding, LEAST_COST } from "./findings";

const SHAPE_CHANCE = 0.005;

/** The standard deviation on each axis. */
const widthsOf = (hits: readonly Position[]): Position => ({
  x: standardDeviation(hits.map(({ x }) => x)),
  y: standardDeviation(hits.map(({ y }) => y)),
});

/** Whether a round group would seldom be this stretched (Mauchly's test). */
const isStretched = (hits: readonly Position[]): boolean => {
  if (hits.length < FEWEST_SHOTS) return false;
  const { x, y } = widthsOf(hits);
  return ((2 * x * y) / (x ** 2 + y ** 2)) ** (hits.length - 2) < SHAPE_CHANCE;
};

/** A tall or wide group. Stray shots are no shape, so it must show without them and the lowest. */
export const shapeOf = (
  scoring: Scoring,
  group: Group,
  isStray: (shot: Shot) => boolean,
  sights: Sights,
): Finding<Slipped> | false => {
  const plotted = group.hits.filter(({ shot }) => shot.position && !shot.estimated);
  const shots = plotted.map(({ shot }) => shot);
  const hits = measuredHits(shots);
  if (!standFor(plotted, group.hits) || !isStretched(hits)) return false;
  const core = shots.filter((shot) => !isStray(shot)).sort((a, b) => b.tenths - a.tenths);
  if (!isStretched(measuredHits(core.slice(0, -1)))) return false;

  const widths = widthsOf(hits);
  const [long, short] = widths.y > widths.x ? (["y", "x"] as const) : (["x", "y"] as const);
  const middle = mean(hits.map((hit) => hit[long]));
  const ifRound = (hit: Position): Position =>
    roundPosition({
      ...hit,
      [long]: middle + ((hit[long] - middle) * widths[short]) / widths[long],
    });
  const cost = sum(
    hits.map((hit) => scoreAt(scoring, ifRound(hit)).tenths - scoreAt(scoring, hit).tenths),
  );
  const code = long === "y" ? "tall" : "wide";
  return cost >= LEAST_COST && { fact: { code, cost, sights }, worth: cost };
};
