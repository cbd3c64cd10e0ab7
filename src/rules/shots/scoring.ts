import { sum } from "../../utils/numbers";
import type { Discipline } from "../../validation/basics";
import {
  MAX_TENTHS,
  type Position,
  type Session,
  type SessionSummary,
  type Shot,
} from "../../validation/records/session";

export const SERIES_LENGTH = 10;

/** In hundredths of a millimetre, like every length in the rules. */
export const PELLET_RADIUS = 225;

type Target = {
  /** How far the pellet's centre moves out for each tenth lost. */
  step: number;
  /** The furthest that the centre of an inner ten can lie. */
  innerTenReach: number;
  /** The lowest score that counts as an inner ten where no position is known. */
  innerTenTenths: number;
  blackRadius: number;
};

export const TARGETS: Record<Discipline, Target> = {
  rifle: { step: 25, innerTenReach: 200, innerTenTenths: 102, blackRadius: 1525 },
  pistol: { step: 80, innerTenReach: 475, innerTenTenths: 104, blackRadius: 2975 },
};

const STEPS_TO_THE_EDGE = 100;

/** The furthest that a pellet's centre can lie and still score `tenths`. */
export const reachOf = (discipline: Discipline, tenths: number): number =>
  (MAX_TENTHS + 1 - tenths) * TARGETS[discipline].step;

/** The decimal score of a hit. Only squared integers are compared, so a shot on a line is exact. */
export const tenthsAt = (discipline: Discipline, { x, y }: Position): number => {
  const { step } = TARGETS[discipline];
  const squared = x * x + y * y;
  let steps = Math.max(1, Math.floor(Math.sqrt(squared) / step));
  while ((steps * step) ** 2 < squared) steps += 1;
  return steps > STEPS_TO_THE_EDGE ? 0 : MAX_TENTHS + 1 - steps;
};

/** Whole rings are truncated, never rounded. */
export const wholeRings = (tenths: number): number => tenths - (tenths % 10);

export type Scoring = Pick<Session, "discipline" | "decimal">;
export type Score = Pick<Shot, "tenths" | "innerTen">;

/** In decimals the inner ten follows from the score; in whole rings, X is a score of its own. */
export const sameScore = ({ decimal }: Scoring, a: Score, b: Score): boolean =>
  a.tenths === b.tenths && (decimal || a.innerTen === b.innerTen);

export const scoreAt = ({ discipline, decimal }: Scoring, position: Position): Score => {
  const tenths = tenthsAt(discipline, position);
  return {
    tenths: decimal ? tenths : wholeRings(tenths),
    innerTen: position.x ** 2 + position.y ** 2 <= TARGETS[discipline].innerTenReach ** 2,
  };
};

/** The outermost ring scores 1.0, and anything beyond it 0. */
export const noTargetGives = ({ tenths }: Pick<Score, "tenths">): boolean =>
  tenths > 0 && tenths < 10;

export type ScoreFault = "outOfRange" | "wholeRingsOnly";

/** Checks a score that has no position. A whole ten is inner only where the shooter says so. */
export const scoreOf = (
  { discipline, decimal }: Scoring,
  tenths: number,
  calledInner = false,
): Score | ScoreFault => {
  if (!Number.isInteger(tenths) || tenths < 0 || tenths > MAX_TENTHS) return "outOfRange";
  if (decimal) return { tenths, innerTen: tenths >= TARGETS[discipline].innerTenTenths };
  if (tenths % 10 !== 0) return "wholeRingsOnly";
  return { tenths, innerTen: calledInner && tenths === 100 };
};

export const totalOf = (shots: readonly Score[]): number => sum(shots.map((shot) => shot.tenths));

const innerTensOf = (shots: readonly Score[]): number =>
  shots.filter((shot) => shot.innerTen).length;

/** The shots in series of ten; the last may be short. */
export const seriesOf = <T>(shots: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(shots.length / SERIES_LENGTH) }, (_, series) =>
    shots.slice(series * SERIES_LENGTH, (series + 1) * SERIES_LENGTH),
  );

export const summaryOf = ({ shots, sighters, ...head }: Session): SessionSummary => ({
  ...head,
  shotCount: shots.length,
  totalTenths: totalOf(shots),
  innerTens: innerTensOf(shots),
});
