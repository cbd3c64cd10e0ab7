import type { Reminder } from "../../src/validation/records/reminder";
import type { Db } from "../db/tables";
import { recordChange } from "./recordChange";

const announce = (
  transaction: Db,
  { id, userId }: Pick<Reminder, "id" | "userId">,
  editedAt: number,
  deleted: boolean,
): Promise<void> =>
  recordChange(transaction, { userId, kind: "reminder", recordId: id, editedAt, deleted });

/** Makes or replaces a booking's or a fee's reminder, also one that was dropped before. */
export const putReminder = async (
  transaction: Db,
  reminder: Reminder,
  now: number,
): Promise<void> => {
  await announce(transaction, reminder, now, false);
  const row = { ...reminder, sent: Number(reminder.sent) };
  await transaction
    .insertInto("reminders")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
};

/** Takes reminders off their owners' phones. An id that has no reminder is passed over. */
export const dropReminders = async (
  transaction: Db,
  ids: readonly string[],
  now: number,
): Promise<void> => {
  if (ids.length === 0) return;
  const reminders = await transaction
    .selectFrom("reminders")
    .select(["id", "userId"])
    .where("id", "in", ids)
    .orderBy("userId")
    .execute();
  for (const reminder of reminders) await announce(transaction, reminder, now, true);
  await transaction.deleteFrom("reminders").where("id", "in", ids).execute();
};
