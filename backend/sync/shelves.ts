import { badgeCodeSchema } from "../../src/validation/records/badge";
import type { RecordOf } from "../../src/validation/contract/sync";
import type { UploadedKind } from "../../src/validation/records/recordKind";
import type { Db } from "../db/tables";
import { found, Refusal } from "../http/refusal";
import { saveSession } from "../sessions/saveSession";

/** How one kind of record is written. Both refuse an id that is another user's. */
type Shelf<T> = {
  /** Gives false where it leaves the server's record as it was. */
  save(transaction: Db, record: T): Promise<boolean>;
  remove(transaction: Db, userId: string, id: string): Promise<void>;
};

const checkOwner = async (
  transaction: Db,
  table: "sessions" | "goals" | "reminders",
  userId: string,
  id: string,
): Promise<void> => {
  const row = await transaction
    .selectFrom(table)
    .select("userId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (row && row.userId !== userId) throw new Refusal("notFound");
};

const removeFrom =
  (table: "sessions" | "goals" | "reminders"): Shelf<unknown>["remove"] =>
  async (transaction, userId, id) => {
    await checkOwner(transaction, table, userId, id);
    await transaction.deleteFrom(table).where("id", "=", id).where("userId", "=", userId).execute();
  };

export const shelves: { [Kind in UploadedKind]: Shelf<RecordOf[Kind]> } = {
  session: {
    save: async (transaction, session) => {
      await saveSession(transaction, session);
      return true;
    },
    remove: async (transaction, userId, id) => {
      // The session's deletion tells phones that its verdicts are gone too.
      await transaction
        .deleteFrom("changes")
        .where("userId", "=", userId)
        .where("kind", "=", "verdict")
        .where(
          "recordId",
          "in",
          transaction.selectFrom("verdicts").select("id").where("sessionId", "=", id),
        )
        .execute();
      await removeFrom("sessions")(transaction, userId, id);
    },
  },
  goal: {
    save: async (transaction, goal) => {
      const row = { ...goal, decimal: Number(goal.decimal), achieved: Number(goal.achieved) };
      found(
        await transaction
          .insertInto("goals")
          .values(row)
          .onConflict((conflict) =>
            conflict.column("id").doUpdateSet(row).where("goals.userId", "=", goal.userId),
          )
          .returning("id")
          .executeTakeFirst(),
      );
      return true;
    },
    remove: removeFrom("goals"),
  },
  badge: {
    save: async (transaction, badge) => {
      await transaction
        .insertInto("badges")
        .values(badge)
        .onConflict((conflict) => conflict.columns(["userId", "code"]).doUpdateSet(badge))
        .execute();
      return true;
    },
    remove: async (transaction, userId, code) => {
      await transaction
        .deleteFrom("badges")
        .where("userId", "=", userId)
        .where("code", "=", badgeCodeSchema.parse(code))
        .execute();
    },
  },
  reminder: {
    save: async (transaction, reminder) => {
      const { id, userId, kind, fireAt } = reminder;
      await checkOwner(transaction, "reminders", userId, id);
      const row = { ...reminder, sent: Number(reminder.sent) };
      // A phone only marks the server's reminders as sent, and only the time that it knew of.
      const write =
        kind === "practice"
          ? transaction
              .insertInto("reminders")
              .values(row)
              .onConflict((conflict) =>
                conflict.column("id").doUpdateSet(row).where("reminders.userId", "=", userId),
              )
              .returning("id")
          : transaction
              .updateTable("reminders")
              .set({ sent: row.sent })
              .where("id", "=", id)
              .where("fireAt", "=", fireAt)
              .returning("id");
      return (await write.executeTakeFirst()) !== undefined;
    },
    remove: removeFrom("reminders"),
  },
};
