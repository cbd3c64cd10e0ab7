import { badgeCodeSchema } from "../../src/validation/records/badge";
import type { RecordKind, RecordOf, UploadedKind } from "../../src/validation/contract/syncedKinds";
import { found } from "../http/refusal";
import { sessionShelf } from "../sessions/sessionShelf";
import { checkOwner, removeFrom, type Shelf, type Source } from "./shelf";
import { loadVerdicts } from "./verdicts";

type Shelves = { [Kind in UploadedKind]: Shelf<RecordOf[Kind]> } & {
  [Kind in Exclude<RecordKind, UploadedKind>]: Source<RecordOf[Kind]>;
};

/** Where the server keeps each synced kind. Its routes and its place in a pull follow. */
export const shelves: Shelves = {
  session: sessionShelf,
  verdict: { load: (db, ids) => loadVerdicts(db, ids) },
  goal: {
    load: async (db, ids) =>
      (await db.selectFrom("goals").selectAll().where("id", "in", ids).execute()).map((row) => ({
        ...row,
        decimal: row.decimal === 1,
        achieved: row.achieved === 1,
      })),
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
    load: (db, _, userId) =>
      db.selectFrom("badges").selectAll().where("userId", "=", userId).execute(),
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
    load: async (db, ids) =>
      (await db.selectFrom("reminders").selectAll().where("id", "in", ids).execute()).map(
        (row) => ({
          ...row,
          localTime: row.localTime ?? undefined,
          sent: row.sent === 1,
        }),
      ),
    save: async (transaction, reminder) => {
      const { id, userId, kind, fireAt } = reminder;
      await checkOwner(transaction, "reminders", userId, id);
      const row = {
        ...reminder,
        localTime: reminder.localTime ?? null,
        sent: Number(reminder.sent),
      };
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
