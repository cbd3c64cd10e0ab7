import { z } from "zod";
import { dueAt } from "../../rules/reminders/practice";
import { type Reminder, reminderSchema } from "../../validation/records/reminder";
import { openSettings } from "../store/settings";
import type { Store } from "../store/store";

const MOST_KEPT = 3;

const missedSchema = z.object({
  reminders: z.array(reminderSchema.pick({ id: true, kind: true, fireAt: true })).default([]),
});

type Missed = {
  /** The latest few, oldest first. */
  all(): z.infer<typeof missedSchema>["reminders"];
  add(reminder: Reminder): void;
  clear(): void;
  subscribe(listener: () => void): () => void;
};

/** The reminders that the app itself shows, since the system may not have. */
export const openMissed = (store: Store): Missed => {
  const { get, update, subscribe } = openSettings(store, "missedReminders", missedSchema);
  return {
    subscribe,
    all: () => get().reminders,
    add: (reminder) => {
      const { id, kind } = reminder;
      const others = get().reminders.filter(
        (other) => other.id !== id && (kind !== "practice" || other.kind !== kind),
      );
      update({ reminders: [...others, { id, kind, fireAt: dueAt(reminder) }].slice(-MOST_KEPT) });
    },
    clear: () => update({ reminders: [] }),
  };
};
