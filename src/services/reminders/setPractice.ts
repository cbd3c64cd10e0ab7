import { practiceSlots } from "../../rules/reminders/practice";
import type { PracticeTime } from "../../validation/forms/practiceTime";
import type { Workspace } from "../workspace";

/** Moves the weekly practice, or ends it with null. The records are the setting, so it syncs. */
export const setPractice = (
  { reminders, userId, now, newId }: Pick<Workspace, "reminders" | "userId" | "now" | "newId">,
  when: PracticeTime | null,
): void => {
  const ids = reminders.all().flatMap(({ id, kind }) => (kind === "practice" ? id : []));
  for (const slot of when ? practiceSlots(when, now()) : [])
    reminders.save({ id: ids.shift() ?? newId(), userId, ...slot, kind: "practice", sent: false });
  for (const id of ids) reminders.delete(id);
};
