import { addWeeks } from "date-fns/addWeeks";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { setDay } from "date-fns/setDay";
import type { PracticeTime } from "../../validation/forms/practiceTime";
import type { Reminder } from "../../validation/records/reminder";

/** Practice is this many reminders, a week apart, so that it goes on while the app stays closed. */
const WEEKS_AHEAD = 8;

/** Whole weeks on the phone's calendar, so that the time of day survives daylight saving. */
const firstAfter = (now: number, start: Date | number, stride: number): number => {
  let weeks = 0;
  while (addWeeks(start, weeks).getTime() <= now) weeks += stride;
  return addWeeks(start, weeks).getTime();
};

export const practiceInstants = ({ weekday, time }: PracticeTime, now: number): number[] => {
  const day = lightFormat(setDay(now, weekday), "yyyy-MM-dd");
  const first = firstAfter(now, parseISO(`${day}T${time}`), 1);
  return Array.from({ length: WEEKS_AHEAD }, (_, week) => addWeeks(first, week).getTime());
};

/** A sent one goes to the back of the row under its own id, so two phones make no twins. */
export const renewPractice = (reminder: Reminder, now: number): Reminder => ({
  ...reminder,
  fireAt: firstAfter(now, addWeeks(reminder.fireAt, WEEKS_AHEAD), WEEKS_AHEAD),
  sent: false,
});

export const practiceTimeOf = ({ fireAt }: Reminder): PracticeTime => ({
  weekday: new Date(fireAt).getDay() as PracticeTime["weekday"],
  time: lightFormat(fireAt, "HH:mm"),
});
