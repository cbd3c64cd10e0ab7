import type { Opening, Timetable, TimetableSave } from "../../validation/contract/timetable";

export const keyOfRow = (row: Opening | string): string =>
  typeof row === "string" ? row : `${row.weekday} ${row.opens} ${row.closes}`;

const mergeRows = <Row extends Opening | string>(
  held: Row[],
  sent: Row[],
  seen: Row[][],
): Row[] => {
  const wanted = new Set(sent.map(keyOfRow));
  const versions = seen.map((rows) => new Set(rows.map(keyOfRow)));
  const touched = (row: Row): boolean =>
    versions.some((version) => version.has(keyOfRow(row)) !== wanted.has(keyOfRow(row)));
  return [...held.filter((row) => !touched(row)), ...sent.filter(touched)];
};

/** Adds and removes only the rows in which a save differs from what its maker saw. */
export const mergeTimetable = (
  held: Timetable,
  { seen = [held], ...sent }: TimetableSave,
): Timetable => ({
  hours: mergeRows(
    held.hours,
    sent.hours,
    seen.map((version) => version?.hours ?? []),
  ),
  closedDates: mergeRows(
    held.closedDates,
    sent.closedDates,
    seen.map((version) => version?.closedDates ?? []),
  ),
});
