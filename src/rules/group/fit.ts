import { sum } from "../../utils/numbers";
import type { Discipline } from "../../validation/basics";
import type { Position } from "../../validation/records/session";
import { TARGETS } from "../shots/scoring";
import { type Evidence, MIDDLE, placedOf, pullOf, squaresOf } from "./evidence";
import { addTo, expectedIn, type Moments, noMoments, type Round, squaresAround } from "./round";

/** Shots in a row that share one round group, which sits on the middle unless it is `shifted`. */
export type Stretch = { shots: Evidence[]; shifted: boolean };

export type Fit = {
  logLikelihood: number;
  /** One for each stretch. */
  groups: Round[];
  /** Where thrown shots land, seen from their group's centre. */
  throwTo: Position;
  /** How likely it is that a shot kept to its group, and that it was thrown. Else it was wild. */
  sharesOf(shot: Evidence): { kept: number; thrown: number };
};

/** Anyone fires a wild shot now and then, and that must not decide anything about the rest. */
const WILD = { share: 0.02, timesAsWide: 3, leastDensity: 1e-30 };
/** Thrown shots are a minority, and land clear of their group: the distance is in its scatters. */
const THROWN = { firstShare: 0.1, mostShare: 0.25, leastDistance: 3 };
/** A stretch's scatter leans on that of the whole session as if on so many more shots. */
const BORROWED_SHOTS = 3;
const MOST_STEPS = 20;
const SETTLED = 0.1;

/** A closed-form start: the directions give the offset over the variance, and the scores their sum. */
const firstGuess = ({ shots, shifted }: Stretch): Round => {
  const square = squaresOf(shots) / shots.length;
  const placed = shifted ? placedOf(shots) : [];
  const pull = pullOf(placed);
  const length = Math.hypot(pull.x, pull.y);
  if (length === 0) return { ...MIDDLE, variance: square / 2 };
  const reach = sum(placed.map((shot) => Math.sqrt(shot.square)));
  const agreement = Math.min(length / reach, 0.95);
  const slope =
    ((agreement * (2 - agreement ** 2)) / (1 - agreement ** 2)) * (reach / squaresOf(placed));
  const offset = (Math.sqrt(1 + slope ** 2 * square) - 1) / slope;
  return {
    x: (pull.x * offset) / length,
    y: (pull.y * offset) / length,
    variance: (square - offset ** 2) / 2,
  };
};

/** About the middle of the target. It comes from the median, which wild shots do not move. */
const usualVarianceOf = (shots: readonly Evidence[]): number => {
  const squares = new Float64Array(shots.map(({ square }) => square)).sort();
  return (squares[Math.floor(shots.length / 2)] ?? 0) / (2 * Math.LN2);
};

/** Equal scores without a direction are the same evidence, and are worked out once. */
const tally = (shots: readonly Evidence[]): { shot: Evidence; count: number }[] => {
  const kinds = new Map<Evidence | number, { shot: Evidence; count: number }>();
  for (const shot of shots) {
    const key = shot.sureness > 0 ? shot : shot.square;
    kinds.set(key, { shot, count: (kinds.get(key)?.count ?? 0) + 1 });
  }
  return [...kinds.values()];
};

/** As far as the second furthest shot that went this way: the furthest may be a wild one. */
const firstThrow = (shots: readonly Evidence[], way: Position): Position => {
  const reaches = new Float64Array(
    shots.map(
      ({ direction, square }) => (direction.x * way.x + direction.y * way.y) * Math.sqrt(square),
    ),
  ).sort();
  const reach = Math.max(1, reaches[shots.length - 2] ?? 0);
  return { x: way.x * reach, y: way.y * reach };
};

const clearOf = (variance: number, { x, y }: Position): Position => {
  const times = Math.max(1, (THROWN.leastDistance * Math.sqrt(variance)) / (Math.hypot(x, y) || 1));
  return { x: x * times, y: y * times };
};

type Part = { stretch: Stretch; kinds: ReturnType<typeof tally>; group: Round };
type Sums = {
  part: Part;
  centre: Position;
  thrown: Moments;
  squares: number;
  weight: number;
  logLikelihood: number;
};

/** Shares each shot out between the group, the place where thrown shots land, and the wild ones. */
const sumsOf = (
  part: Part,
  landing: Round,
  thrownShare: number,
  ifWild: (shot: Evidence) => number,
): Sums => {
  const [kept, thrown, none] = [noMoments(), noMoments(), noMoments()];
  let logLikelihood = 0;
  for (const { shot, count } of part.kinds) {
    const ifKept = expectedIn(part.group, shot);
    const ifThrown = thrownShare > 0 ? expectedIn(landing, shot) : none;
    const density =
      (1 - thrownShare) * ifKept.weight + thrownShare * ifThrown.weight + ifWild(shot);
    addTo(kept, ifKept, (count * (1 - thrownShare)) / density);
    addTo(thrown, ifThrown, (count * thrownShare) / density);
    logLikelihood += count * Math.log(density);
  }
  const centre =
    part.stretch.shifted && kept.weight > 0
      ? { x: kept.x / kept.weight, y: kept.y / kept.weight }
      : MIDDLE;
  const squares = squaresAround(kept, centre) + squaresAround(thrown, landing);
  return { part, centre, thrown, squares, weight: kept.weight + thrown.weight, logLikelihood };
};

/**
 * The round groups that explain the shots best, by a few steps of expectation and maximisation.
 * With `thrownTowards`, a direction, some of the shots may have been thrown to about there.
 */
export const fit = (
  discipline: Discipline,
  stretches: readonly Stretch[],
  thrownTowards?: Position,
): Fit => {
  const leastVariance = TARGETS[discipline].step ** 2;
  const all = ([] as Evidence[]).concat(...stretches.map(({ shots }) => shots));
  const usualVariance = Math.max(leastVariance, usualVarianceOf(all));
  const wildVariance = WILD.timesAsWide ** 2 * usualVariance;
  const ifWild = ({ square }: Evidence): number =>
    (WILD.share * Math.exp(-square / (2 * wildVariance))) / wildVariance + WILD.leastDensity;
  const round = ({ x, y }: Position, variance: number): Round => ({
    x,
    y,
    variance: Math.max(variance, leastVariance),
  });
  const parts = stretches.map((stretch) => {
    const guess = firstGuess(stretch);
    return {
      stretch,
      kinds: tally(stretch.shots),
      group: round(guess, Math.min(guess.variance, 2 * usualVariance)),
    };
  });
  let throwTo = clearOf(usualVariance, firstThrow(all, thrownTowards ?? MIDDLE));
  let thrownShare = thrownTowards ? THROWN.firstShare : 0;

  const landingOf = ({ x, y, variance }: Round): Round => ({
    x: x + throwTo.x,
    y: y + throwTo.y,
    variance,
  });
  const sharesOf: Fit["sharesOf"] = (shot) => {
    const group = parts.find(({ stretch }) => stretch.shots.includes(shot))?.group;
    if (!group) return { kept: 0, thrown: 0 };
    const kept = (1 - thrownShare) * expectedIn(group, shot).weight;
    const thrown = thrownShare * expectedIn(landingOf(group), shot).weight;
    const density = kept + thrown + ifWild(shot);
    return { kept: kept / density, thrown: thrown / density };
  };

  for (let step = 1, before = -Infinity; ; step++) {
    const sums = parts.map((part) => sumsOf(part, landingOf(part.group), thrownShare, ifWild));
    const total = (of: (part: Sums) => number): number => sum(sums.map(of));
    const logLikelihood = total((part) => part.logLikelihood);
    if (step === MOST_STEPS || logLikelihood - before < SETTLED)
      return { logLikelihood, groups: parts.map(({ group }) => group), throwTo, sharesOf };
    before = logLikelihood;

    const pooled = total(({ squares }) => squares) / (2 * total(({ weight }) => weight) || 1);
    for (const { part, centre, squares, weight } of sums)
      part.group = round(
        centre,
        (squares / 2 + BORROWED_SHOTS * pooled) / (weight + BORROWED_SHOTS),
      );
    const thrownCount = total(({ thrown }) => thrown.weight);
    thrownShare = Math.min(THROWN.mostShare, thrownCount / all.length);
    if (thrownCount > 0)
      throwTo = clearOf(Math.max(pooled, leastVariance), {
        x: total(({ thrown, centre }) => thrown.x - thrown.weight * centre.x) / thrownCount,
        y: total(({ thrown, centre }) => thrown.y - thrown.weight * centre.y) / thrownCount,
      });
  }
};
