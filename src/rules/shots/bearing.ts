import { roundPosition } from "../../utils/positions";
import type { Position } from "../../validation/records/session";
import { reachOf, type Score, type Scoring, TARGETS } from "./scoring";

/** A place or a movement on the screen, in points, with y downwards. */
export type Point = { x: number; y: number };

const DEGREE = Math.PI / 180;
const DEGREES_PER_HOUR = 30;

/** A shorter movement is the smear of a tap. */
const SLIDE_POINTS = 24;

/** Degrees clockwise from 12 o'clock, from 0 up to 360. */
export const bearingOf = ({ x, y }: Position): number => (Math.atan2(x, y) / DEGREE + 360) % 360;

export const bearingOfSlide = ({ x, y }: Point): number | undefined =>
  Math.hypot(x, y) >= SLIDE_POINTS ? bearingOf({ x, y: -y }) : undefined;

export const bearingOfHour = (hour: number): number => (hour % 12) * DEGREES_PER_HOUR;

export const hourOf = (bearing: number): number =>
  Math.round(bearing / DEGREES_PER_HOUR) % 12 || 12;

/** No place on the face scores 0.1 to 0.9, and a miss could be anywhere. */
export const canBePlaced = ({ tenths }: Pick<Score, "tenths">): boolean => tenths >= 10;

/** The middle of the band that gives this score and inner ten, on a bearing. */
export const placed = (
  { discipline, decimal }: Scoring,
  { tenths, innerTen }: Score,
  bearing: number,
): Position | undefined => {
  if (!canBePlaced({ tenths })) return undefined;
  const { innerTenReach } = TARGETS[discipline];
  const near = reachOf(discipline, tenths + (decimal ? 1 : 10));
  const far = reachOf(discipline, tenths);
  const distance = innerTen
    ? (near + Math.min(far, innerTenReach)) / 2
    : (Math.max(near, innerTenReach) + far) / 2;
  return roundPosition({
    x: distance * Math.sin(bearing * DEGREE),
    y: distance * Math.cos(bearing * DEGREE),
  });
};
