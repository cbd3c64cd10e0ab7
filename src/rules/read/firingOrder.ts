import type { Shot } from "../../validation/records/session";
import { seriesOf, wholeRings } from "../shots/scoring";
import { FEWEST_SHOTS } from "./findings";

/** Tens alone are in order by ring whichever way they fell, so this many series must show a fall. */
const FEWEST_BY_RING = 3;

const neverRises = (scores: number[]): boolean =>
  scores.every((score, index) => score <= (scores[index - 1] ?? score));

const falls = (scores: number[]): boolean => scores[0] !== scores.at(-1);

/** Paper cards are scored best first, by tenth or by ring, and lose the order within each series. */
export const isSortedBestFirst = (shots: readonly Shot[]): boolean => {
  const scores = seriesOf(shots.map((shot) => shot.tenths));
  const rings = scores.map((series) => series.map(wholeRings));
  return (
    shots.length >= FEWEST_SHOTS &&
    ((scores.every(neverRises) && scores.some(falls)) ||
      (rings.every(neverRises) && rings.filter(falls).length >= FEWEST_BY_RING))
  );
};
