import type { Reminder } from "../../validation/records/reminder";
import { dueAt } from "./practice";

/** How long before its start a booking's reminder fires. */
export const BOOKING_LEAD_MS = 3_600_000;

/** iOS keeps 64 notifications waiting, and drops the rest. */
const MOST_WAITING = 60;

/** iOS refuses a time that has passed once its milliseconds are cut off. */
const TOO_SOON_MS = 2000;

type AlarmPlan = {
  /** What the system should hold, soonest first. */
  ahead: Reminder[];
  /** Their time has come, so they are to be marked as sent. */
  due: Reminder[];
  /** Those of the due that are worth catching up on. */
  latest: Reminder[];
};

/** When the thing itself is, of which a reminder speaks. */
export const remindedTimeOf = ({ kind, fireAt }: Pick<Reminder, "kind" | "fireAt">): number =>
  kind === "booking" ? fireAt + BOOKING_LEAD_MS : fireAt;

export const unsentOf = (reminders: readonly Reminder[]): Reminder[] =>
  reminders.filter((reminder) => !reminder.sent).sort((a, b) => dueAt(a) - dueAt(b));

export const planReminders = (reminders: readonly Reminder[], now: number): AlarmPlan => {
  const unsent = unsentOf(reminders);
  const due = unsent.filter((reminder) => dueAt(reminder) <= now + TOO_SOON_MS);
  // After weeks away, one call to practice says it all.
  const lastPractice = due.filter(({ kind }) => kind === "practice").at(-1);
  return {
    ahead: unsent.slice(due.length, due.length + MOST_WAITING),
    due,
    latest: due.filter((reminder) => reminder.kind !== "practice" || reminder === lastPractice),
  };
};
