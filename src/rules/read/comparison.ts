import { mean, standardDeviation, sum } from "../../utils/numbers";
import type { Session } from "../../validation/records/session";
import type { Comparison } from "../../validation/records/sessionRead";
import { wholeRings } from "../shots/scoring";

export const FEWEST_COMPARED = 3;

// In standard errors.
const LEVEL = 0.25;
const CLEAR = 2;

const standing = (lead: number, error: number): Comparison["code"] => {
  if (Math.abs(lead) <= LEVEL * error) return "level";
  if (Math.abs(lead) > CLEAR * error) return lead > 0 ? "above" : "below";
  return lead > 0 ? "slightlyAbove" : "slightlyBelow";
};

/** The session's total against the average of its like-for-like sessions. */
export const compare = (session: Session, comparable: readonly Session[]): Comparison | null => {
  if (comparable.length < FEWEST_COMPARED) return null;
  const mixed = comparable.some((other) => other.decimal !== session.decimal);
  const scoresOf = ({ shots }: Session): number[] =>
    shots.map(({ tenths }) => (mixed ? wholeRings(tenths) : tenths));
  const earlier = comparable.map(scoresOf);
  const totals = earlier.map(sum);
  const total = sum(scoresOf(session));
  const average = Math.round(mean(totals));

  // Three totals can lie close by luck, so the scatter of their shots sets the least swing.
  const swing = Math.max(
    standardDeviation(totals),
    standardDeviation(earlier.flat()) * Math.sqrt(session.shots.length),
  );
  return {
    code: standing(total - average, swing * Math.sqrt(1 + 1 / totals.length)),
    total,
    average,
    best: total > Math.max(...totals),
    mixed,
  };
};
