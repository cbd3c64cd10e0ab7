import { addWeeks } from "date-fns/addWeeks";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { setDay } from "date-fns/setDay";
import type { PracticeTime } from "../../validation/forms/practiceTime";
import type { Reminder } from "../../validation/records/reminder";

/** Practice is this many reminders, a week apart, so that it goes on while the app stays closed. */
const WEEKS_AHEAD = 8;

type Stored = { id: string; data: Reminder; editedAt: number };

type Slot = Required<Pick<Reminder, "fireAt" | "localTime">>;

/** When a reminder is due on this phone: practice goes by its clock, in whatever zone that is. */
export const dueAt = ({ fireAt, localTime }: Reminder): number =>
  localTime ? parseISO(localTime).getTime() : fireAt;

const slotAt = (day: Date | number, time: string): Slot => {
  const localTime = `${lightFormat(day, "yyyy-MM-dd")}T${time}`;
  return { localTime, fireAt: parseISO(localTime).getTime() };
};

const firstAfter = (now: number, day: Date, time: string, stride: number): Date => {
  let weeks = 0;
  while (slotAt(addWeeks(day, weeks), time).fireAt <= now) weeks += stride;
  return addWeeks(day, weeks);
};

export const practiceSlots = ({ weekday, time }: PracticeTime, now: number): Slot[] => {
  const first = firstAfter(now, setDay(now, weekday), time, 1);
  return Array.from({ length: WEEKS_AHEAD }, (_, week) => slotAt(addWeeks(first, week), time));
};

export const practiceTimeOf = (reminder: Reminder): PracticeTime => ({
  weekday: new Date(dueAt(reminder)).getDay() as PracticeTime["weekday"],
  time: reminder.localTime?.slice(-5) ?? lightFormat(reminder.fireAt, "HH:mm"),
});

/**
 * A sent one goes to the back of the row under its own id, so two phones make no twins. One that
 * has only an instant takes the time that this phone's clock shows for it.
 */
export const renewPractice = (reminder: Reminder, now: number): Reminder => {
  const { time } = practiceTimeOf(reminder);
  const day = reminder.sent
    ? firstAfter(now, addWeeks(dueAt(reminder), WEEKS_AHEAD), time, WEEKS_AHEAD)
    : dueAt(reminder);
  return { ...reminder, ...slotAt(day, time), sent: false };
};

/**
 * Two phones that each set a practice before they sync make two rows of reminders. The time that
 * was set last stands, with one reminder a week. These are the rest, the same on every phone.
 */
export const surplusPractice = (stored: readonly Stored[]): Stored[] => {
  const rows = stored
    .filter(({ data }) => data.kind === "practice")
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  if (rows.length <= WEEKS_AHEAD) return [];
  const setLast = rows.reduce((last, row) => (row.editedAt > last.editedAt ? row : last));
  const wanted = practiceTimeOf(setLast.data);
  const oneEach = new Map(rows.map(({ id, data }) => [dueAt(data), id]));
  return rows.filter(({ id, data }) => {
    const { weekday, time } = practiceTimeOf(data);
    const twin = oneEach.get(dueAt(data)) !== id;
    return twin || weekday !== wanted.weekday || time !== wanted.time;
  });
};
