import { useRemote, useWorkspace } from "../../../hooks";
import { keyOfRow } from "../../../rules/range/mergeTimetable";
import type { Remote } from "../../../types/remote";
import type { Booking } from "../../../validation/contract/bookings";
import type { Opening, Timetable } from "../../../validation/contract/timetable";

/** Open hours, or a closed date. */
type Row = Opening | string;
type Edit = (table: Timetable, row: Row) => Timetable;

/** The row replaces those that the same form has `tried` to add, and got no answer for. */
export type AddRow = (row: Row, tried: Row[], askFirst: boolean) => Promise<void>;

const without: Edit = ({ hours, closedDates }, row) => ({
  hours: hours.filter((opening) => keyOfRow(opening) !== keyOfRow(row)),
  closedDates: closedDates.filter((date) => date !== row),
});

const including: Edit = (table, row) => {
  const { hours, closedDates } = without(table, row);
  return typeof row === "string"
    ? { hours, closedDates: [...closedDates, row].sort() }
    : { hours: [...hours, row], closedDates };
};

/** The timetable, changed a row at a time: what is sent differs from what was seen in that row alone. */
export const useTimetable = (): {
  timetable: Remote<Timetable & { clashes: Booking[] }>;
  add: AddRow;
  remove(row: Row, askFirst: boolean): Promise<void>;
} => {
  const { api } = useWorkspace();
  const timetable = useRemote(["timetable"], () => api.getTimetable());
  const shown: Timetable = timetable.data ?? { hours: [], closedDates: [] };
  const change = async (added: Row[], removed: Row[], askFirst: boolean): Promise<void> => {
    const changed = (table: Timetable): Timetable =>
      added.reduce(including, removed.reduce(without, table));
    const before = added.reduce(without, removed.reduce(including, shown));
    await api.saveTimetable({ body: { ...changed(shown), seen: [before], askFirst } });
    timetable.amend((held) => ({ ...held, ...changed(held) }));
  };
  const listed = new Set([...shown.hours, ...shown.closedDates].map(keyOfRow));
  const isNew = (row: Row): boolean => !listed.has(keyOfRow(row));
  return {
    timetable,
    add: (row, tried, askFirst) => change([row], tried.filter(isNew), askFirst),
    remove: (row, askFirst) => change([], [row], askFirst),
  };
};
