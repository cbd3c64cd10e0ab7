import type { Session, Shot } from "../../validation/records/session";
import type { Held, Slipped } from "../../validation/records/sessionRead";
import { SERIES_LENGTH, totalOf } from "../shots/scoring";
import { averageOf } from "../stats/average";
import { swingOf } from "./chance";
import { type Finding, type Findings, LEAST_COST, LONG_RUN, NO_FINDINGS, TEN } from "./findings";
import { isSortedBestFirst } from "./firingOrder";
import { priceOf } from "./price";

/** In standard errors: about one start in ten is this slow by chance, so no cause is named. */
const NOTABLE_END = 1.3;

const tenRun = (shots: readonly Shot[]): Finding<Held> | false => {
  let [length, longest, to] = [0, 0, 0];
  shots.forEach(({ tenths }, index) => {
    length = tenths >= TEN ? length + 1 : 0;
    if (length > longest) [longest, to] = [length, index + 1];
  });
  // The floor tells of a session of nothing but tens.
  if (longest < LONG_RUN || longest === shots.length) return false;
  const { cost } = priceOf(shots.slice(to - longest, to), shots);
  return { fact: { code: "tenRun", from: to - longest + 1, to }, worth: -cost };
};

/** Every weak shot was followed by one of at least the session's average. */
const recovered = (shots: readonly Shot[], weak: readonly Shot[]): Finding<Held> | false => {
  const next = weak.flatMap((shot) => shots[shots.indexOf(shot) + 1] ?? []);
  const tenths = Math.min(...next.map((shot) => shot.tenths));
  return (
    weak.length >= 2 &&
    next.length === weak.length &&
    tenths * shots.length >= totalOf(shots) && {
      fact: { code: "recovered", tenths },
      worth: -priceOf(next, shots).cost,
    }
  );
};

/** The first or last few shots, where more than one stray among them fell short. */
export const weakEnd = (
  end: "start" | "finish",
  shots: readonly Shot[],
  weak: readonly Shot[],
): Finding<Slipped> | false => {
  if (shots.length < SERIES_LENGTH) return false;
  const count = shots.length < 2 * SERIES_LENGTH ? 3 : 5;
  const some = end === "start" ? shots.slice(0, count) : shots.slice(-count);
  const price = priceOf(some, shots);
  const error = swingOf(count, shots) * Math.sqrt(shots.length / (shots.length - count));
  const better = [...some].sort((a, b) => a.tenths - b.tenths).slice(1);
  const outermost = end === "start" ? some.slice(0, 1) : some.slice(-1);
  return (
    price.cost >= Math.max(LEAST_COST, NOTABLE_END * error) &&
    priceOf(better, shots).cost >= error / 2 &&
    priceOf(outermost, shots).cost > 0 &&
    !(weak.length > 0 && weak.every((shot) => some.includes(shot))) && {
      fact: { code: "weakEnd", end, count, average: averageOf(totalOf(some), count), ...price },
      worth: price.cost,
    }
  );
};

/** What the firing order shows, where it is known. An end that is `told` of already is left out. */
export const orderFacts = (
  { shots }: Session,
  weak: readonly Shot[],
  told: "start" | "finish" | null,
): Findings =>
  isSortedBestFirst(shots)
    ? NO_FINDINGS
    : {
        held: [tenRun(shots), recovered(shots, weak)],
        slipped: (["start", "finish"] as const).map(
          (end) => end !== told && weakEnd(end, shots, weak),
        ),
      };
