import { mean, sum } from "../../utils/numbers";
import { MAX_TENTHS, type Session } from "../../validation/records/session";
import type { Held, Slipped } from "../../validation/records/sessionRead";
import { wholeRings } from "../shots/scoring";
import { type Findings, LEAST_COST, TEN } from "./findings";

/** The weakest fifth of the shots are the low ones, and the rest show the shooter's level. */
const TAIL_SHARE = 1 / 5;
/** Low shots are named once they hold this share of the points dropped. */
const COSTLY_SHARE = 1 / 6;
/** The lowest ring that is worth praise: the edge of the rifle's black. */
const LOWEST_PRAISED = 40;
const OUTLIER_CHANCE = 0.01;

/** The scores in tenths, lowest first, and the most that one shot can score. */
type Scores = { sorted: number[]; top: number; tail: number };

const levelHeld = ({ sorted, top, tail }: Scores): Held | false => {
  const [lowest = 0] = sorted;
  if (lowest === top) return { code: "perfect", tenths: top };
  const ring = wholeRings(sorted[tail] ?? 0);
  if (ring < LOWEST_PRAISED) return false;
  return lowest >= ring
    ? { code: "floor", tenths: lowest }
    : { code: "mostly", count: sorted.filter((score) => score >= ring).length, tenths: ring };
};

/** Among several equal bests, none is worth naming. */
const bestShot = (scores: number[]): Held | false => {
  const best = Math.max(...scores);
  const index = scores.indexOf(best);
  const lead = Math.round(best - mean(scores));
  return (
    index === scores.lastIndexOf(best) &&
    lead > 0 && { code: "bestShot", shot: index + 1, tenths: best, lead }
  );
};

/**
 * Fisher's g test. A score gives a shot's distance from the centre, and in a round group the
 * squared distances are exponential. The lowest shot gets the nearest distance that its score
 * allows, and the others the middle of theirs.
 */
const lowestIsOutlier = ({ sorted: [lowest = 0, ...others], top }: Scores): boolean => {
  const halfStep = top === MAX_TENTHS ? 0.5 : 5;
  const own = (top - lowest) ** 2;
  const rest = sum(others.map((score) => (top - score + halfStep) ** 2));
  return (others.length + 1) * (rest / (rest + own)) ** others.length < OUTLIER_CHANCE;
};

/** The tail, without tens or a score that better shots share, so that "8 or lower" is exact. */
const lowScores = ({ sorted, tail }: Scores): number[] =>
  sorted.filter((score) => score < Math.min(TEN, sorted[tail] ?? 0));

const pointsLost = (scores: number[], ranked: Scores): (Slipped | false)[] => {
  const { sorted, top } = ranked;
  const costOf = (some: number[]): number => some.length * top - sum(some);
  const dropped = costOf(sorted);
  const [lowest = 0] = sorted;
  const misses = sorted.filter((score) => score === 0);
  const low = lowScores(ranked);
  const costly = costOf(low) >= Math.max(LEAST_COST, dropped * COSTLY_SHARE);
  const alone =
    sorted[1] !== lowest &&
    top - lowest >= LEAST_COST &&
    (lowest === 0 || lowestIsOutlier(ranked) || (costly && low.length === 1));
  return [
    misses.length > 1 && { code: "misses", count: misses.length, cost: costOf(misses), dropped },
    alone && {
      code: "oneShot",
      shot: scores.indexOf(lowest) + 1,
      tenths: lowest,
      cost: top - lowest,
      dropped,
    },
    costly &&
      low.length > Math.max(1, misses.length) && {
        code: "lowShots",
        count: low.length,
        tenths: Math.max(...low),
        cost: costOf(low),
        dropped,
      },
  ];
};

/** What the scores say in any order: the level that most shots kept, and what the rest cost. */
export const shotFacts = ({ shots, decimal }: Session): Findings => {
  const scores = shots.map((shot) => shot.tenths);
  const ranked = {
    sorted: [...scores].sort((a, b) => a - b),
    top: decimal ? MAX_TENTHS : TEN,
    tail: Math.floor(scores.length * TAIL_SHARE),
  };
  return { held: [levelHeld(ranked), bestShot(scores)], slipped: pointsLost(scores, ranked) };
};
