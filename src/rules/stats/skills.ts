import { mean, standardDeviation } from "../../utils/numbers";
import { isSortedBestFirst } from "../read/firingOrder";
import { SERIES_LENGTH } from "../shots/scoring";
import { consistencyOf, endsOf, type Fired, pointsOf } from "./shotFigures";

export const SKILLS = ["accuracy", "consistency", "endurance", "start", "recovery"] as const;

/** 0 to 100, and undefined where the sessions say nothing. */
type Skills = Record<(typeof SKILLS)[number], number | undefined>;

/** The radar shows present form, which a long history would drown. */
export const RADAR_SESSIONS = 20;

const OPENING_SHOTS = 5;

/** Points lost per shot, against the shooter's own level, at which an axis reads 0. */
const WORST_LOSS = -0.5;

const scaled = (value: number | undefined, at0: number, at100: number): number | undefined =>
  value === undefined
    ? undefined
    : Math.min(100, Math.max(0, Math.round((100 * (value - at0)) / (at100 - at0))));

const meanOfAny = (values: number[]): number | undefined =>
  values.length > 0 ? mean(values) : undefined;

const openingGap = (points: number[]): number =>
  mean(points.slice(0, OPENING_SHOTS)) - mean(points.slice(OPENING_SHOTS));

/** Each shot that follows a poor one, against the session's average. Tenths keep ties exact. */
const gapsAfterPoorShots = ({ shots }: Fired): number[] => {
  const tenths = shots.map((shot) => shot.tenths);
  const level = mean(tenths);
  const poor = level - standardDeviation(tenths);
  return tenths
    .filter((_, index) => (tenths[index - 1] ?? poor) < poor)
    .map((next) => (next - level) / 10);
};

export const skillsOf = (sessions: readonly Fired[], decimal: boolean): Skills => {
  const inOrder = sessions.filter(({ shots }) => !isSortedBestFirst(shots));
  const { first, last, shots } = endsOf(sessions);
  const openings = inOrder
    .map(pointsOf)
    .filter(({ length }) => length >= SERIES_LENGTH)
    .map(openingGap);
  return {
    accuracy: scaled(meanOfAny(sessions.flatMap(pointsOf)), 6, decimal ? 10.9 : 10),
    consistency: scaled(consistencyOf(sessions)?.average, 2, 0),
    endurance: scaled(shots > 0 ? (last - first) / shots / 10 : undefined, WORST_LOSS, 0),
    start: scaled(meanOfAny(openings), WORST_LOSS, 0),
    recovery: scaled(meanOfAny(inOrder.flatMap(gapsAfterPoorShots)), WORST_LOSS, 0),
  };
};
