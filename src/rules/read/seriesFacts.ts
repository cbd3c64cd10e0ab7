import { sum } from "../../utils/numbers";
import type { Session } from "../../validation/records/session";
import { groupOf } from "../group/groupOf";
import { SERIES_LENGTH, totalOf } from "../shots/scoring";
import { roundedQuotient } from "../stats/average";
import { fullSeriesOf } from "../stats/shotFigures";
import { swingOf } from "./chance";
import { type Findings, LEAST_COST, NO_FINDINGS } from "./findings";

// In standard errors. Chance alone passes each of the first two in about one session in a hundred;
// the second is higher because it gets to pick the worst of six series.
const CLEAR_CHANGE = 2.33;
const CLEAR_DIP = 3.2;
const NOTABLE_DIP = 1.3;
/** Times the root of the number of series, this is well under their usual range. */
const NARROW_RANGE = 0.75;

/** In tenths. Nobody calls series steady that lie further apart, however wide the group. */
const WIDEST_STEADY = 40;
/** With fewer series, steadiness and a trend only repeat the best and the weakest. */
const FEWEST_FOR_COURSE = 4;

const ranked = (
  totals: number[],
  total: number,
): { series: number[]; total: number; gap: number } => {
  const others = totals.filter((other) => other !== total);
  return {
    series: totals.flatMap((own, index) => (own === total ? [index + 1] : [])),
    total,
    gap: Math.abs(roundedQuotient(total * others.length - sum(others), others.length)),
  };
};

/** Whether the last `half` of `count` series lie clearly wider about their own centre than the first. */
const widened = (session: Session, count: number, half: number): boolean => {
  const [first, last] = [0, count - half].map((from) =>
    groupOf(session, session.shots.slice(from * SERIES_LENGTH, (from + half) * SERIES_LENGTH)),
  );
  if (!first || !last) return false;
  const error = Math.sqrt(1 / first.placed + 1 / last.placed) / 2;
  return Math.log(last.scatter / first.scatter) > CLEAR_CHANGE * error;
};

const courseFacts = (
  session: Session,
  totals: number[],
  swing: number,
  explained: boolean,
): Findings => {
  const count = totals.length;
  if (count < FEWEST_FOR_COURSE) return NO_FINDINGS;
  const range = Math.max(...totals) - Math.min(...totals);
  const steady = range <= Math.min(WIDEST_STEADY, NARROW_RANGE * Math.sqrt(count) * swing);
  const half = Math.floor(count / 2);
  const halves = { count, half, first: sum(totals.slice(0, half)), last: sum(totals.slice(-half)) };
  const worth = Math.abs(halves.last - halves.first);
  const clear =
    !steady &&
    !explained &&
    worth >= Math.max(LEAST_COST, CLEAR_CHANGE * swing * Math.sqrt(2 * half));
  return {
    held: [
      steady && { fact: { code: "steady", range }, worth: swing },
      clear && halves.last > halves.first && { fact: { code: "rise", ...halves }, worth },
    ],
    slipped: [
      clear &&
        halves.last < halves.first && {
          fact: { code: "fade", ...halves, widened: widened(session, count, half) },
          worth,
        },
    ],
  };
};

/**
 * The best and the weakest full series, and what is more than this shooter's series vary by. A change
 * of score is no news where it is `explained` by a group that changed its place.
 */
export const seriesFacts = (session: Session, explained: boolean): Findings => {
  const { shots } = session;
  const totals = fullSeriesOf(shots).map(totalOf);
  const count = totals.length;
  const swing = swingOf(SERIES_LENGTH, shots);
  if (count < 2 || swing === 0) return NO_FINDINGS;
  const [low, high] = [Math.min(...totals), Math.max(...totals)];
  if (low === high) {
    const fact = { code: "equalSeries", total: low } as const;
    return { held: [{ fact, worth: swing, always: true }], slipped: [] };
  }

  const [best, weakest] = [ranked(totals, high), ranked(totals, low)];
  const dips = (errors: number): boolean =>
    weakest.series.length === 1 &&
    weakest.gap >= Math.max(LEAST_COST, errors * swing * Math.sqrt(count / (count - 1)));
  const [number = 0] = weakest.series;
  const end = number === 1 ? "start" : number * SERIES_LENGTH === shots.length ? "finish" : null;
  const course = courseFacts(session, totals, swing, explained);
  return {
    held: [
      { fact: { code: "bestSeries", ...best }, worth: best.gap, always: true },
      ...course.held,
    ],
    slipped: [
      {
        fact: {
          code: "weakSeries",
          ...weakest,
          end: dips(NOTABLE_DIP) ? end : null,
          beyondChance: !explained && dips(CLEAR_DIP),
        },
        worth: weakest.gap,
        always: true,
      },
      ...course.slipped,
    ],
  };
};
