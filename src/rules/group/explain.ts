import { sum } from "../../utils/numbers";
import type { Position, Shot } from "../../validation/records/session";
import type { Scoring } from "../shots/scoring";
import { type Evidence, evidenceOf, leanOf, placedOf, pullOf, squaresOf } from "./evidence";
import { type Fit, fit } from "./fit";

/** What the places of a session's shots show, beyond chance and beyond each other explanation. */
export type Explanation = {
  /** The shots fired with each setting of the sights, and whether the group sat off centre. */
  settings: { shots: Shot[]; off: boolean; movedAt?: number }[];
  /** Some shots were thrown clear of the group, all one way. */
  thrown?: { shots: Shot[]; to: Position };
  /** Whether the group cannot account for a shot, whichever way it went. */
  isStray(shot: Shot): boolean;
};

/** What each part of a story must add to its log likelihood to be as good as leaving it out. */
const PRICE = { shift: 2.5, throw: 1.9, throwAnyWay: 6, move: 5.5, widening: 1.5 };
/** One over the variance, in radians, of a throw about the way that it is expected to go. */
const THROW_SURENESS = 10;
/** A cause is named where the stories that have it hold this share of the belief. */
const SURE = 0.8;
/** Of `leanOf`. Chance gives the first to one group in three, and the second to one in sixty. */
const LEAN = { worthFitting: 1, clear: 4.1 };
/** The same measure, between the two sides of the best of all cuts. */
const JUMP = { worthFitting: 3, clear: 6 };
const SHORTEST_SIDE = 5;
const FEWEST_THROWN = 2;
const SELDOM_KEPT = 0.05;

export const leansClearly = (shots: readonly Evidence[]): boolean => leanOf(shots) > LEAN.clear;

type Cut = { at: number; jump: number };

/** The cut that parts the placed shots into the two groups furthest apart, at a multiple of `every`. */
const bestCutOf = (shots: readonly Evidence[], first: number, every: number): Cut => {
  const placed = placedOf(shots);
  const [count, total] = [placed.length, pullOf(placed)];
  const squares = squaresOf(placed) - (total.x ** 2 + total.y ** 2) / count;
  const best = { at: first, jump: 0 };
  let [before, x, y] = [0, 0, 0];
  shots.forEach(({ direction, square, sureness }, index) => {
    if ((first + index) % every === 0 && Math.min(before, count - before) >= SHORTEST_SIDE) {
      const apart = (x - (total.x * before) / count) ** 2 + (y - (total.y * before) / count) ** 2;
      const explained = (apart * count) / (before * (count - before)) / (squares + count);
      const jump = -(count - 2) * Math.log(1 - explained);
      if (jump > best.jump) Object.assign(best, { at: first + index, jump });
    }
    if (sureness > 0) before++;
    x += direction.x * Math.sqrt(square);
    y += direction.y * Math.sqrt(square);
  });
  return best;
};

/** One account of the session: where a new group starts, and what else happened. */
type Story = { starts: number[]; price: number; shifts?: true; throws?: true; moves?: true };
type Weighed = { story: Story; fitted: Fit; score: number };

const likeliestFirst = (a: Weighed, b: Weighed): number => b.score - a.score;

const cosineOf = (a: Position, b: Position): number =>
  Math.cos(Math.atan2(a.y, a.x) - Math.atan2(b.y, b.x));

/** The way that the shots lean. Without directions, any will do. */
const wayOf = (shots: readonly Evidence[]): Position => {
  const { x, y } = pullOf(shots);
  return { x: Math.cos(Math.atan2(y, x)), y: Math.sin(Math.atan2(y, x)) };
};

/**
 * Weighs the stories that could have given these shots: a sound group, one off centre, one with some
 * shots thrown, one that moved, one that widened. Where the log cannot tell two apart, they share the
 * belief and neither is named. Thrown shots are looked for `thrownTowards` a direction, or else the
 * way that the shots lean, and a move only at multiples of `cardSize`.
 */
export const explain = (
  session: Scoring & { shots: readonly Shot[] },
  cardSize: number,
  thrownTowards?: Position,
): Explanation => {
  const { shots, discipline } = session;
  const evidence = evidenceOf(session, shots);
  const marks = shots.flatMap((_, index) =>
    index === 0 || shots[index - 1]?.sightsMoved ? [index] : [],
  );
  const partsFrom = (starts: number[]): Evidence[][] =>
    starts.map((start, index) => evidence.slice(start, starts[index + 1]));
  const cutAt = (at: number): number[] => [...new Set([...marks, at])].sort((a, b) => a - b);
  const settings = partsFrom(marks);
  const cut = settings
    .map((some, index) => bestCutOf(some, marks[index] ?? 0, cardSize))
    .reduce((best, other) => (other.jump > best.jump ? other : best), { at: 0, jump: 0 });

  const weigh = (story: Story): Weighed => {
    const stretches = partsFrom(story.starts).map((some) => ({
      shots: some,
      shifted: story.shifts === true && leanOf(some) > LEAN.worthFitting,
    }));
    const fitted = fit(discipline, stretches, story.throws && (thrownTowards ?? wayOf(evidence)));
    const shifts = stretches.filter(({ shifted }) => shifted).length;
    const askew = story.throws && thrownTowards ? 1 - cosineOf(fitted.throwTo, thrownTowards) : 0;
    const price = story.price + shifts * PRICE.shift + askew * THROW_SURENESS;
    return { story, fitted, score: fitted.logLikelihood - price };
  };
  const sound = weigh({ starts: marks, price: 0 });
  const weighed = [
    sound,
    weigh({ starts: cutAt(Math.floor(shots.length / 2)), price: PRICE.widening }),
  ];
  if (settings.some((some) => leanOf(some) > LEAN.worthFitting))
    weighed.push(weigh({ starts: marks, price: 0, shifts: true }));
  if (cut.jump > JUMP.worthFitting)
    weighed.push(weigh({ starts: cutAt(cut.at), price: PRICE.move, shifts: true, moves: true }));
  // Thrown shots can stand in for the likeliest story so far, or come on top of it.
  const price = thrownTowards ? PRICE.throw : PRICE.throwAnyWay;
  for (const { story } of new Set([sound, ...weighed.sort(likeliestFirst).slice(0, 1)]))
    weighed.push(weigh({ ...story, throws: true, price: story.price + price }));
  weighed.sort(likeliestFirst);

  const odds = weighed.map(({ score }) => Math.exp(score - (weighed[0]?.score ?? 0)));
  const beliefIn = (holds: (one: Weighed) => number | boolean | undefined): number =>
    sum(weighed.map((one, index) => Number(holds(one) ?? 0) * (odds[index] ?? 0))) / sum(odds);

  const shifted = beliefIn(({ story }) => story.shifts) > SURE;
  const moved = cut.jump > JUMP.clear && beliefIn(({ story }) => story.moves) > SURE;
  const { fitted } = weighed.find(({ story }) => story.throws) ?? sound;
  const shotsWhere = (holds: (shot: Evidence) => boolean): Shot[] =>
    evidence.filter(holds).map(({ shot }) => shot);
  const thrown = shotsWhere((shot) => fitted.sharesOf(shot).thrown > 1 / 2);
  const throws = thrown.length >= FEWEST_THROWN && beliefIn(({ story }) => story.throws) > SURE;
  return {
    settings: settings.map((some, index) => {
      const at = cut.at - (marks[index] ?? 0);
      return {
        shots: some.map(({ shot }) => shot),
        off: shifted && leansClearly(some),
        movedAt: moved && at > 0 && at < some.length ? at : undefined,
      };
    }),
    thrown: throws ? { shots: thrown, to: fitted.throwTo } : undefined,
    isStray: (shot) =>
      evidence.some(
        (one) =>
          one.shot === shot && beliefIn((each) => each.fitted.sharesOf(one).kept) < SELDOM_KEPT,
      ),
  };
};
