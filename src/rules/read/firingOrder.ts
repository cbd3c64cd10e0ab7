import type { Shot } from "../../validation/records/session";
import { wholeRings } from "../shots/scoring";
import { FEWEST_SHOTS } from "./findings";

export type Logged = Pick<Shot, "tenths" | "at" | "source">;

const CARD_SIZES = [10, 5];
/** Nobody loads, aims and fires this fast, shot after shot. */
const COPYING_MS = 12_000;
/** An order that luck gives less often than this was sorted, however slowly it was logged. */
const BEYOND_LUCK = 0.001;

/** How often these scores would run best first on every card by luck, or 1 if they do not. */
const luckOf = (scores: number[], size: number): number => {
  let [luck, ties] = [1, 0];
  for (const [index, score] of scores.entries()) {
    const place = index % size;
    const before = place === 0 ? Infinity : (scores[index - 1] ?? score);
    if (score > before) return 1;
    ties = score === before ? ties + 1 : 1;
    luck *= ties / (place + 1);
  }
  return luck;
};

/** A scan is quick too, and keeps the target's own order. */
const wasCopied = (shots: readonly Logged[]): boolean =>
  shots.filter(
    ({ at, source }, index) =>
      source !== "scan" && Math.abs(at - (shots[index - 1]?.at ?? -Infinity)) < COPYING_MS,
  ).length >
  shots.length / 2;

/** Paper cards are copied best first, and lose the order within each. This gives their size, or else 1. */
export const cardSizeOf = (shots: readonly Logged[]): number => {
  if (shots.length < FEWEST_SHOTS) return 1;
  const scores = shots.map((shot) => shot.tenths);
  const isSorted = (size: number): boolean => {
    const luck = luckOf(scores, size);
    return (
      Math.min(luck, luckOf(scores.map(wholeRings), size)) < BEYOND_LUCK ||
      (luck < 1 && wasCopied(shots))
    );
  };
  return CARD_SIZES.find(isSorted) ?? 1;
};

export const isSortedBestFirst = (shots: readonly Logged[]): boolean => cardSizeOf(shots) > 1;
