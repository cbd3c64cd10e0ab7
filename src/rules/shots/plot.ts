import { roundPosition } from "../../utils/positions";
import type { Discipline } from "../../validation/basics";
import { PLOT_VIEWS } from "../../validation/records/preferences";
import { MAX_TENTHS, type Position, type SessionSummary } from "../../validation/records/session";
import type { Point } from "./bearing";
import { reachOf, sameScore, type Score, scoreOf, type Scoring, TARGETS } from "./scoring";

export type PlotView = (typeof PLOT_VIEWS)[number];

/** The lowest score that each view shows all round, in tenths. */
export const LOWEST_SHOWN: Record<PlotView, number> = { whole: 10, seven: 70, nine: 90, close: 95 };

/** From the centre to the view's edge: its lowest score, and a little more. */
export const spanOf = (discipline: Discipline, view: PlotView): number =>
  reachOf(discipline, LOWEST_SHOWN[view]) * 1.04;

/** In a round group, 97 hits in 100 lie within this many times the mean distance. */
const MEAN_DISTANCES = 2.1;

type Kind = Pick<SessionSummary, "discipline" | "type">;

/** The closest view that holds the group of the latest session of this discipline, by preference of this type. */
export const suitedView = (kind: Kind, history: readonly SessionSummary[]): PlotView => {
  let like: SessionSummary | undefined;
  for (const other of history) {
    if (other.discipline !== kind.discipline) continue;
    const moreAlike = Number(other.type === kind.type) - Number(like?.type === kind.type);
    if (!like || moreAlike > 0 || (moreAlike === 0 && other.startedAt > like.startedAt))
      like = other;
  }
  if (!like) return "seven";
  // A score is cut down to its tenth or its ring, so the hit lies half of one further in.
  const average = like.totalTenths / like.shotCount + (like.decimal ? 0.5 : 5);
  const lowest = MAX_TENTHS + 1 - MEAN_DISTANCES * (MAX_TENTHS + 1 - average);
  return PLOT_VIEWS.filter((view) => LOWEST_SHOWN[view] <= lowest).at(-1) ?? "whole";
};

export const positionUnder = ({ x, y }: Point, size: number, span: number): Position =>
  roundPosition({ x: ((2 * x) / size - 1) * span, y: (1 - (2 * y) / size) * span });

/** A touch on the face. `position` is what the loupe shows, and what lifting stores. */
export type Aim = {
  position: Position;
  start: { point: Point; position: Position };
  /** Where the finger was when the aim last followed it, and when. */
  followed: { point: Point; at: number };
};

const POINTS_PER_TENTH = 12;
/** A finger that has not moved the aim for this long is at rest. */
const REST_MS = 100;
/** A finger at rest slips this far as it lifts, and one in motion trembles this much. */
const SLIP_POINTS = 7;
const TREMOR_POINTS = 1;

export const aimAt = (point: Point, size: number, span: number): Aim => {
  const position = positionUnder(point, size, span);
  return { position, start: { point, position }, followed: { point, at: -Infinity } };
};

/** Dragging is geared, so that a tenth takes the same travel in every view. A slip moves nothing. */
export const steered = (discipline: Discipline, aim: Aim, point: Point, at: number): Aim => {
  const { start, followed } = aim;
  const moved = Math.hypot(point.x - followed.point.x, point.y - followed.point.y);
  if (moved < (at - followed.at > REST_MS ? SLIP_POINTS : TREMOR_POINTS)) return aim;
  const perPoint = TARGETS[discipline].step / POINTS_PER_TENTH;
  const position = roundPosition({
    x: start.position.x + (point.x - start.point.x) * perPoint,
    y: start.position.y - (point.y - start.point.y) * perPoint,
  });
  return { position, start, followed: { point, at } };
};

/** Every score that the face can give, from a miss upwards. */
const ladderOf = (scoring: Scoring): Score[] => {
  const rungs = [scoreOf(scoring, 0)];
  for (let tenths = 10; tenths <= MAX_TENTHS; tenths += 1) rungs.push(scoreOf(scoring, tenths));
  if (!scoring.decimal) rungs.push(scoreOf(scoring, 100, true));
  return rungs.filter((rung) => typeof rung !== "string");
};

/** `count` scores in a row, with this one as near their middle as the ends allow. */
export const scoresAround = (scoring: Scoring, score: Score, count: number): Score[] => {
  const ladder = ladderOf(scoring);
  const rung = ladder.findIndex((other) => sameScore(scoring, other, score));
  const first = Math.max(0, Math.min(rung - Math.floor(count / 2), ladder.length - count));
  return ladder.slice(first, first + count);
};
