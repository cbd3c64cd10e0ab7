import type { Session } from "../../validation/records/session";
import type { Recurring } from "../../validation/records/sessionRead";
import { totalOf } from "../shots/scoring";
import { fullSeriesOf } from "../stats/shotFigures";
import { binomialTail } from "./chance";
import { FEWEST_COMPARED } from "./comparison";
import { isSortedBestFirst } from "./firingOrder";
import { weakEnd } from "./orderFacts";
import { sharedDirection } from "./sharedDirection";
import { weakShotsOf } from "./weakShots";

const BEYOND_CHANCE = 0.01;
/** No more than this share of sound sessions has a slow start, or its low shots in one given sector. */
const BY_CHANCE = 0.1;

/** Looks for one kind of slip. `chance` is how often luck alone gives the very same. */
type Look = (session: Session) => { slip: Recurring["slip"]; chance: number } | false;

const weakestSeries: Look = ({ shots }) => {
  const totals = fullSeriesOf(shots).map(totalOf);
  const lowest = Math.min(...totals);
  const index = totals.indexOf(lowest);
  return (
    totals.length > 1 &&
    index === totals.lastIndexOf(lowest) && {
      slip: { code: "weakSeries", series: index + 1 },
      chance: 1 / totals.length,
    }
  );
};

const direction: Look = ({ shots }) => {
  const way = sharedDirection(shots, weakShotsOf(shots, false))?.fact.way;
  return way !== undefined && { slip: { code: "direction", way }, chance: BY_CHANCE };
};

const weakAt =
  (end: "start" | "finish"): Look =>
  ({ shots }) =>
    !isSortedBestFirst(shots) &&
    weakEnd(end, shots, []) !== false && { slip: { code: "weakEnd", end }, chance: BY_CHANCE };

/** The slip of this session that most of its like sessions share, and that chance explains least. */
export const recurringOf = (session: Session, comparable: readonly Session[]): Recurring | null => {
  if (comparable.length < FEWEST_COMPARED) return null;
  const of = comparable.length + 1;
  const shared = [weakestSeries, direction, weakAt("start"), weakAt("finish")].flatMap((look) => {
    const own = look(session);
    if (!own) return [];
    const same = JSON.stringify(own);
    const others = comparable.filter((other) => JSON.stringify(look(other)) === same).length;
    // This session chose the slip, so only the others are evidence.
    const chance = binomialTail(others, comparable.length, own.chance);
    const fact = { slip: own.slip, count: others + 1, of };
    return chance <= BEYOND_CHANCE && 2 * fact.count > of ? [{ fact, chance }] : [];
  });
  return shared.sort((a, b) => a.chance - b.chance)[0]?.fact ?? null;
};
