import { useRemote, useWorkspace } from "../../../hooks";
import { keyOfRow } from "../../../rules/range/mergeTimetable";
import type { Remote } from "../../../types/remote";
import type { Booking } from "../../../validation/contract/bookings";
import type { Opening, Timetable } from "../../../validation/contract/timetable";

/** Open hours, or a closed date. */
type Row = Opening | string;
type Edit = (table: Timetable, row: Row) => Timetable;
type Save = (row: Row, askFirst: boolean) => Promise<void>;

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
  add: Save;
  remove: Save;
} => {
  const { api } = useWorkspace();
  const timetable = useRemote(["timetable"], () => api.getTimetable());
  const shown = timetable.data ?? { hours: [], closedDates: [] };
  const saving =
    (before: Edit, after: Edit): Save =>
    async (row, askFirst) => {
      await api.saveTimetable({
        body: { ...after(shown, row), seen: [before(shown, row)], askFirst },
      });
      timetable.amend((held) => ({ ...held, ...after(held, row) }));
    };
  return { timetable, add: saving(without, including), remove: saving(including, without) };
};
