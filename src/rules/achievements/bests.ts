import type { SessionSummary } from "../../validation/records/session";

/** Inner tens break a tie, and then the earlier session keeps its record. */
const bestFirst = (a: SessionSummary, b: SessionSummary): number =>
  b.totalTenths - a.totalTenths || b.innerTens - a.innerTens || a.startedAt - b.startedAt;

/** The best session of each discipline, type, shot count and scoring mode, the longest first. */
export const personalBestsOf = <S extends SessionSummary>(sessions: readonly S[]): S[] => {
  const bests = new Map<string, S>();
  for (const session of sessions) {
    const event = [session.discipline, session.type, session.shotCount, session.decimal].join();
    const held = bests.get(event);
    if (!held || bestFirst(session, held) < 0) bests.set(event, session);
  }
  return [...bests.values()].sort((a, b) => b.shotCount - a.shotCount || bestFirst(a, b));
};
