import type { Discipline } from "../../validation/basics";
import type { Preferences } from "../../validation/records/preferences";
import { MAX_TENTHS, type Position } from "../../validation/records/session";
import { reachOf, type Scoring, TARGETS } from "./scoring";
import { roundPosition } from "../../utils/positions";

export type PlotView = Preferences["plotView"];

/** A place on the screen, in points from the face's top left corner. */
export type Point = { x: number; y: number };

/** Where the aim was at one moment of a touch. */
export type Aim = { at: number; position: Position };

export const LOWEST_RING: Record<PlotView, number> = { whole: 1, seven: 7, nine: 9 };

const POINTS_PER_TENTH = 12;

/** A finger slips as it lifts, so the aim from this long before counts. */
const LIFT_SLIP_MS = 100;

/** From the centre to the view's edge: its lowest ring, and a little more. */
export const spanOf = (discipline: Discipline, view: PlotView): number =>
  reachOf(discipline, LOWEST_RING[view] * 10) * 1.04;

export const positionUnder = ({ x, y }: Point, size: number, span: number): Position =>
  roundPosition({ x: ((2 * x) / size - 1) * span, y: (1 - (2 * y) / size) * span });

/** Dragging is geared, so that a tenth takes the same travel in every view. */
export const dragged = (discipline: Discipline, from: Position, by: Point): Position => {
  const perPoint = TARGETS[discipline].step / POINTS_PER_TENTH;
  return roundPosition({ x: from.x + by.x * perPoint, y: from.y - by.y * perPoint });
};

/** The position that a touch commits. For a tap, that is where it began. */
export const aimAtLift = (trail: readonly Aim[], liftedAt: number): Position | undefined =>
  (trail.filter(({ at }) => at <= liftedAt - LIFT_SLIP_MS).at(-1) ?? trail[0])?.position;

const towards = (angle: number, distance: number): Position =>
  roundPosition({ x: distance * Math.sin(angle), y: distance * Math.cos(angle) });

/** The outer edge of each score that the session can show, from the centre outwards. */
const edgesOf = ({ discipline, decimal }: Scoring): number[] =>
  decimal
    ? Array.from({ length: 100 }, (_, steps) => reachOf(discipline, MAX_TENTHS - steps))
    : [
        TARGETS[discipline].innerTenReach,
        ...Array.from({ length: 10 }, (_, rings) => reachOf(discipline, 100 - 10 * rings)),
      ];

/** Moves a hit along its bearing to the middle of the next score up or down, if there is one. */
export const nudged = (scoring: Scoring, { x, y }: Position, by: 1 | -1): Position | undefined => {
  const edges = edgesOf(scoring);
  const band = edges.filter((edge) => edge ** 2 < x * x + y * y).length - by;
  if (band < 0 || band > edges.length) return undefined;
  const inner = edges[band - 1] ?? 0;
  const outer = edges[band] ?? inner + TARGETS[scoring.discipline].step;
  return towards(Math.atan2(x, y), (inner + outer) / 2);
};

/** The middle of a decimal score from 1.0 up, at an hour of the clock. */
export const dialled = (discipline: Discipline, tenths: number, clock: number): Position =>
  towards((clock * Math.PI) / 6, reachOf(discipline, tenths) - TARGETS[discipline].step / 2);
