import { tz } from "@date-fns/tz";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { mean } from "../../utils/numbers";
import type { Discipline } from "../../validation/basics";
import type { SessionSummary } from "../../validation/records/session";

export const EARLIER_SESSIONS = 5;
const INACTIVE_DAYS = 14;

type Result = Pick<SessionSummary, "discipline" | "startedAt" | "shotCount" | "totalTenths">;

export type Watched = {
  userId: string;
  name: string;
  /** The last session, then earlier ones in its discipline and scoring mode, newest first. */
  sessions: Result[];
};

export type Reason =
  | {
      code: "up" | "down" | "level";
      discipline: Discipline;
      /** In points per shot, to two decimals. */
      change: number;
      comparedWith: number;
    }
  | { code: "first"; discipline: Discipline }
  | { code: "inactive"; lastSessionAt: number | null };

type Triaged = { userId: string; name: string; reason: Reason };

const perShot = ({ totalTenths, shotCount }: Result): number => totalTenths / shotCount;

const reasonFor = ([last, ...before]: Result[], activeSince: number): Reason => {
  if (!last || last.startedAt < activeSince)
    return { code: "inactive", lastSessionAt: last?.startedAt ?? null };
  const { discipline } = last;
  const earlier = before.slice(0, EARLIER_SESSIONS);
  if (earlier.length === 0) return { code: "first", discipline };
  const tenths = perShot(last) - mean(earlier.map(perShot));
  const size = Math.round(Math.abs(tenths) * 10) / 100;
  const code = size === 0 ? "level" : tenths > 0 ? "up" : "down";
  return { code, discipline, change: code === "down" ? -size : size, comparedWith: earlier.length };
};

const urgencyOf = (reason: Reason): number =>
  "change" in reason ? Math.abs(reason.change) : reason.code === "first" ? -1 : -2;

/**
 * The largest change first, then first sessions, then the inactive. Ties keep their order.
 * Days are counted on the calendar of the coach's time zone.
 */
export const triage = (athletes: readonly Watched[], now: number, timezone: string): Triaged[] => {
  const today = startOfDay(now, { in: tz(timezone) });
  const activeSince = subDays(today, INACTIVE_DAYS - 1).getTime();
  return athletes
    .map(({ userId, name, sessions }) => ({
      userId,
      name,
      reason: reasonFor(sessions, activeSince),
    }))
    .sort((a, b) => urgencyOf(b.reason) - urgencyOf(a.reason));
};
