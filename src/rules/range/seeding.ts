import { MINUTE } from "./clubTime";

const RELAY_STEP = 75 * MINUTE;

/** How many of an entrant's latest sessions in the discipline make their average. */
export const SEEDING_SESSIONS = 5;

/** Sums over those sessions. Every shot counts in whole rings, the scale that all sessions share. */
export type Form = { shots: number; rings: number; innerTens: number };

type Place = { relay: number; lane: number; startTime: number };

/** Averages are compared by cross-multiplying, so equal ones are exactly equal. */
const bestFirst = (a: Form, b: Form): number =>
  Number(a.shots === 0) - Number(b.shots === 0) ||
  b.rings * a.shots - a.rings * b.shots ||
  b.innerTens * a.shots - a.innerTens * b.shots;

/** Fills each relay from lane 1, best average first. Entrants who are level keep their order. */
export const seedRelays = <Entrant extends Form>(
  entrants: readonly Entrant[],
  relaySize: number,
  firstStart: number,
): (Entrant & Place)[] =>
  [...entrants].sort(bestFirst).map((entrant, position) => {
    const relaysBefore = Math.floor(position / relaySize);
    return {
      ...entrant,
      relay: relaysBefore + 1,
      lane: (position % relaySize) + 1,
      startTime: firstStart + relaysBefore * RELAY_STEP,
    };
  });
