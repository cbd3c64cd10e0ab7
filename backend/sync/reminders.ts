import type { Reminder } from "../../src/validation/reminder";
import type { Db } from "../db/tables";
import { heldVersion } from "./heldVersion";
import { recordChange } from "./recordChange";

/** The server's change must come after a phone's, however far ahead that phone's clock was. */
const announce = async (
  transaction: Db,
  { id, userId }: Pick<Reminder, "id" | "userId">,
  now: number,
  deleted: boolean,
): Promise<void> => {
  const key = { userId, kind: "reminder", recordId: id } as const;
  const held = await heldVersion(transaction, key);
  const editedAt = Math.max(now, (held?.editedAt ?? 0) + 1);
  await recordChange(transaction, { ...key, editedAt, deleted });
};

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
