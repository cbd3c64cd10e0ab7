import type { Reminder } from "../../src/validation/records/reminder";
import type { Db } from "../db/tables";
import { recordChanges } from "./recordChange";

/** Well inside the number of values that either database takes in one statement. */
const BATCH_SIZE = 1000;

/** By user, in the order in which users are locked. Thousands of single statements take seconds. */
function* inBatches<T extends { userId: string }>(
  reminders: readonly T[],
): Generator<[string, T[]]> {
  const byUser = new Map(
    reminders
      .map(({ userId }) => userId)
      .sort()
      .map((id): [string, T[]] => [id, []]),
  );
  for (const reminder of reminders) byUser.get(reminder.userId)?.push(reminder);
  for (const [userId, theirs] of byUser) {
    while (theirs.length > 0) yield [userId, theirs.splice(0, BATCH_SIZE)];
  }
}

/** Makes or replaces bookings' or fees' reminders, also those that were dropped before. */
export const putReminders = async (
  transaction: Db,
  reminders: readonly Reminder[],
  now: number,
): Promise<void> => {
  for (const [userId, batch] of inBatches(reminders)) {
    const ids = batch.map(({ id }) => id);
    await recordChanges(transaction, { userId, kind: "reminder", editedAt: now }, ids);
    await transaction.deleteFrom("reminders").where("id", "in", ids).execute();
    await transaction
      .insertInto("reminders")
      .values(batch.map((reminder) => ({ ...reminder, sent: Number(reminder.sent) })))
      .execute();
  }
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
    .execute();
  for (const [userId, batch] of inBatches(reminders)) {
    const dropped = batch.map(({ id }) => id);
    await recordChanges(
      transaction,
      { userId, kind: "reminder", editedAt: now, deleted: true },
      dropped,
    );
  }
  await transaction.deleteFrom("reminders").where("id", "in", ids).execute();
};
