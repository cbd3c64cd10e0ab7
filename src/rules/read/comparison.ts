import { mean, standardDeviation, sum } from "../../utils/numbers";
import type { Session } from "../../validation/records/session";
import type { Comparison } from "../../validation/records/sessionRead";
import { centringGain } from "../group/centringGain";
import { groupOf } from "../group/groupOf";
import { wholeRings } from "../shots/scoring";
import { roundedQuotient } from "../stats/average";
import { FEWEST_SHOTS, LEAST_COST } from "./findings";
import { gapCauseOf } from "./gapCause";

export const FEWEST_COMPARED = 3;

// In standard errors.
const LEVEL = 0.25;
const CLEAR = 2;

const standing = (lead: number, error: number): Comparison["code"] => {
  if (Math.abs(lead) <= LEVEL * error) return "level";
  if (Math.abs(lead) > CLEAR * error) return lead > 0 ? "above" : "below";
  return lead > 0 ? "slightlyAbove" : "slightlyBelow";
};

const offsetCostOf = (session: Session): number => {
  const group = groupOf(session, session.shots);
  return group ? centringGain(session, group) : 0;
};

/**
 * The session's total against the average of its like-for-like sessions. `offsetCost` is what the
 * read holds against its off-centre group.
 */
export const compare = (
  session: Session,
  comparable: readonly Session[],
  offsetCost: number,
): Comparison | null => {
  if (comparable.length < FEWEST_COMPARED) return null;
  const mixed = comparable.some((other) => other.decimal !== session.decimal);
  const scoresOf = ({ shots }: Session): number[] =>
    shots.map(({ tenths }) => (mixed ? wholeRings(tenths) : tenths));
  const earlier = comparable.map(scoresOf);
  const totals = earlier.map(sum);
  const total = sum(scoresOf(session));
  const average = roundedQuotient(sum(totals), totals.length);

  // Three totals can lie close by luck, so the scatter of their shots sets the least swing.
  const swing = Math.max(
    standardDeviation(totals),
    standardDeviation(([] as number[]).concat(...earlier)) * Math.sqrt(session.shots.length),
  );
  const error = swing * Math.sqrt(1 + 1 / totals.length);
  const code = standing(total - average, error);
  // A gap inside one standard error and under a tenth a shot has no cause worth naming.
  const toExplain =
    code !== "level" &&
    session.shots.length >= FEWEST_SHOTS &&
    Math.abs(total - average) >= Math.max(LEAST_COST, Math.min(error, session.shots.length));
  const usualOffsetCost = toExplain && offsetCost > 0 ? mean(comparable.map(offsetCostOf)) : 0;
  return {
    code,
    total,
    average,
    best: total > Math.max(...totals),
    mixed,
    cause: toExplain
      ? gapCauseOf({ own: scoresOf(session), earlier, offsetCost, usualOffsetCost })
      : null,
  };
};
