import { standardDeviation } from "../../utils/numbers";
import type { Shot } from "../../validation/records/session";

/** How often `hits` or more of `tries` succeed, where each does with probability `share`. */
export const binomialTail = (hits: number, tries: number, share: number): number => {
  let exactly = (1 - share) ** tries;
  let fewer = 0;
  for (let count = 0; count < hits; count++) {
    fewer += exactly;
    exactly *= ((tries - count) / (count + 1)) * (share / (1 - share));
  }
  return 1 - fewer;
};

/** In tenths: how much the total of so many of these shots varies by chance alone. */
export const swingOf = (count: number, shots: readonly Shot[]): number =>
  standardDeviation(shots.map((shot) => shot.tenths)) * Math.sqrt(count);
