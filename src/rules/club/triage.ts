import { tz } from "@date-fns/tz";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { sum } from "../../utils/numbers";
import type { Discipline } from "../../validation/basics";
import type { SessionSummary } from "../../validation/records/session";
import { averageOf } from "../stats/average";

export const EARLIER_SESSIONS = 5;
const INACTIVE_DAYS = 14;

type Result = Pick<
  SessionSummary,
  "discipline" | "decimal" | "startedAt" | "shotCount" | "totalTenths"
>;

export type Watched = {
  userId: string;
  name: string;
  /**
   * The session to judge, then earlier ones in its discipline, newest first. Where their scoring modes
   * differ, every total is in whole rings.
   */
  sessions: Result[];
};

export type Reason =
  | {
      code: "up" | "down" | "level";
      discipline: Discipline;
      /** In points per shot, to two decimals. */
      change: number;
      comparedWith: number;
      /** The scoring modes differ, so the change is in whole rings. */
      mixed: boolean;
    }
  | { code: "first"; discipline: Discipline }
  | { code: "inactive"; lastSessionAt: number | null };

type Triaged = { userId: string; name: string; reason: Reason };

/** In points a shot. The averages are put over one denominator, so that only the result is rounded. */
const changeOf = (last: Result, earlier: readonly Result[]): number => {
  const counts = new Set([last, ...earlier].map(({ shotCount }) => shotCount));
  const shots = [...counts].reduce((product, count) => product * count);
  const scaled = ({ totalTenths, shotCount }: Result): number => totalTenths * (shots / shotCount);
  return averageOf(
    scaled(last) * earlier.length - sum(earlier.map(scaled)),
    shots * earlier.length,
  );
};

const reasonFor = ([last, ...before]: Result[], activeSince: number): Reason => {
  if (!last || last.startedAt < activeSince)
    return { code: "inactive", lastSessionAt: last?.startedAt ?? null };
  const { discipline } = last;
  const earlier = before.slice(0, EARLIER_SESSIONS);
  if (earlier.length === 0) return { code: "first", discipline };
  const change = changeOf(last, earlier);
  return {
    code: change === 0 ? "level" : change > 0 ? "up" : "down",
    discipline,
    change,
    comparedWith: earlier.length,
    mixed: earlier.some(({ decimal }) => decimal !== last.decimal),
  };
};

const urgencyOf = (reason: Reason): number =>
  "change" in reason ? Math.abs(reason.change) : reason.code === "first" ? -1 : -2;

/** An athlete with no session from this instant on is inactive. Days are those of the coach's zone. */
export const activeSinceOf = (now: number, timezone: string): number =>
  subDays(startOfDay(now, { in: tz(timezone) }), INACTIVE_DAYS - 1).getTime();

/** The largest change first, then first sessions, then the inactive. Ties keep their order. */
export const triage = (athletes: readonly Watched[], activeSince: number): Triaged[] =>
  athletes
    .map(({ userId, name, sessions }) => ({
      userId,
      name,
      reason: reasonFor(sessions, activeSince),
    }))
    .sort((a, b) => urgencyOf(b.reason) - urgencyOf(a.reason));
