import type { SessionSummary } from "../../validation/records/session";
import { MOST_COMPARED } from "../../validation/records/sessionRead";

/** The latest earlier sessions of the same discipline, type and number of counted shots. */
export const comparableTo = <Summary extends SessionSummary>(
  session: SessionSummary,
  history: readonly Summary[],
): Summary[] =>
  history
    .filter(
      (other) =>
        other.startedAt < session.startedAt &&
        other.discipline === session.discipline &&
        other.type === session.type &&
        other.shotCount === session.shotCount,
    )
    .sort((a, b) => b.startedAt - a.startedAt || (a.id < b.id ? -1 : 1))
    .slice(0, MOST_COMPARED);
