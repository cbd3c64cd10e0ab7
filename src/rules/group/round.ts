import type { Position } from "../../validation/records/session";
import { logI0, meanCosine } from "./bessel";
import type { Evidence } from "./evidence";

/** A round group: a normal distribution with the same `variance` on each axis. */
export type Round = Position & { variance: number };

/** Weighted sums of shots' places and squared distances from the middle. */
export type Moments = { weight: number; x: number; y: number; square: number };

export const noMoments = (): Moments => ({ weight: 0, x: 0, y: 0, square: 0 });

export const addTo = (total: Moments, { weight, x, y, square }: Moments, times: number): void => {
  total.weight += weight * times;
  total.x += x * times;
  total.y += y * times;
  total.square += square * times;
};

export const squaresAround = ({ weight, x, y, square }: Moments, centre: Position): number =>
  square - 2 * (x * centre.x + y * centre.y) + weight * (centre.x ** 2 + centre.y ** 2);

/**
 * How likely the group is to give this shot, as `weight`, and where the shot then lay, times that
 * weight. One formula serves a plotted shot, a slid one and a bare score: the group pulls the
 * direction its own way, and the log pulls as hard as it is sure.
 */
export const expectedIn = (group: Round, { distances, direction, sureness }: Evidence): Moments => {
  const { variance } = group;
  const base = -(group.x * group.x + group.y * group.y) / (2 * variance) - logI0(sureness);
  const moments = noMoments();
  for (const distance of distances) {
    const x = sureness * direction.x + (distance * group.x) / variance;
    const y = sureness * direction.y + (distance * group.y) / variance;
    const pull = Math.sqrt(x * x + y * y);
    const square = distance * distance;
    const weight =
      Math.exp(base + logI0(pull) - square / (2 * variance)) / variance / distances.length;
    const along = pull && (weight * distance * meanCosine(pull)) / pull;
    moments.weight += weight;
    moments.x += along * x;
    moments.y += along * y;
    moments.square += weight * square;
  }
  return moments;
};
