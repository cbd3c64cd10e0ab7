import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import type { Discipline, SessionType } from "../../validation/basics";
import type { SessionSummary } from "../../validation/records/session";
import { FREE_HISTORY_DAYS } from "../club/paidAccess";

/** Null lets every value through. */
export type HistoryFilter = { discipline: Discipline | null; type: SessionType | null };

/** Local midnight on the first day of a free user's history, of which today is the last. */
export const freeHistoryStart = (now: number): number =>
  startOfDay(subDays(now, FREE_HISTORY_DAYS - 1)).getTime();

/** The sessions that match and are open, and how many older ones match. */
export const narrowHistory = <Summary extends SessionSummary>(
  sessions: readonly Summary[],
  { discipline, type }: HistoryFilter,
  isOpen: (session: Summary) => boolean,
): { shown: Summary[]; older: number } => {
  const matching = sessions.filter(
    (session) =>
      (discipline === null || session.discipline === discipline) &&
      (type === null || session.type === type),
  );
  const shown = matching.filter(isOpen);
  return { shown, older: matching.length - shown.length };
};
