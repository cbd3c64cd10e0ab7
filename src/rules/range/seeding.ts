import { sum } from "../../utils/numbers";
import type { SessionSummary } from "../../validation/records/session";
import { roundedQuotient } from "../stats/average";
import { MINUTE } from "./clubTime";

/** A relay holds its lanes until the next one starts. */
export const RELAY_MS = 75 * MINUTE;

/** How many of an entrant's latest sessions in the discipline make their average. */
export const SEEDING_SESSIONS = 5;

/** Whole rings drop the tenths 0 to 9, and so score this many hundredths less for the same hit. */
const LOST_IN_WHOLE_RINGS = 45;

export type Result = Pick<SessionSummary, "decimal" | "shotCount" | "totalTenths" | "innerTens">;

type Form = { id: string; shots: number; hundredths: number; innerTens: number };

/** `average` is in hundredths of a point a shot. */
type Place = { id: string; relay: number; lane: number; startTime: number; average: number | null };

/** Averages are compared by cross-multiplying, so equal ones are exactly equal. */
const bestFirst = (a: Form, b: Form): number =>
  Number(a.shots === 0) - Number(b.shots === 0) ||
  b.hundredths * a.shots - a.hundredths * b.shots ||
  b.innerTens * a.shots - a.innerTens * b.shots;

/** Fills each relay from lane 1, best average first. Entrants who are level keep their order. */
export const seedRelays = (
  entrants: readonly { id: string; results: readonly Result[] }[],
  relaySize: number,
  firstStart: number,
): Place[] => {
  const anyDecimal = entrants.some(({ results }) => results.some(({ decimal }) => decimal));
  const hundredthsOf = ({ decimal, totalTenths, shotCount }: Result): number =>
    10 * totalTenths + (anyDecimal && !decimal ? LOST_IN_WHOLE_RINGS * shotCount : 0);
  return entrants
    .map(({ id, results }) => ({
      id,
      shots: sum(results.map(({ shotCount }) => shotCount)),
      hundredths: sum(results.map(hundredthsOf)),
      innerTens: sum(results.map(({ innerTens }) => innerTens)),
    }))
    .sort(bestFirst)
    .map(({ id, shots, hundredths }, position) => {
      const relaysBefore = Math.floor(position / relaySize);
      return {
        id,
        relay: relaysBefore + 1,
        lane: (position % relaySize) + 1,
        startTime: firstStart + relaysBefore * RELAY_MS,
        average: shots === 0 ? null : roundedQuotient(hundredths, shots),
      };
    });
};
