import type { Db } from "../../backend/db/tables";

const TABLES = ["sessions", "shots", "goals", "changes", "cursors"] as const;

/** Copies one user's sessions and goals as a backup would. What it gives back restores them. */
export const backUpRecords = async (db: Db, userId: string) => {
  const { changeSeq } = await db
    .selectFrom("users")
    .select("changeSeq")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const theirs = (table: string): [any, any, any] =>
    table === "shots"
      ? ["sessionId", "in", db.selectFrom("sessions").select("id").where("userId", "=", userId)]
      : ["userId", "=", userId];
  const copies = await Promise.all(
    TABLES.map((table) =>
      db
        .selectFrom(table)
        .selectAll()
        .where(...theirs(table))
        .execute(),
    ),
  );
  return async () => {
    await db.updateTable("users").set({ changeSeq }).where("id", "=", userId).execute();
    for (const [index, table] of TABLES.entries()) {
      await db
        .deleteFrom(table)
        .where(...theirs(table))
        .execute();
      if (copies[index].length > 0) await db.insertInto(table).values(copies[index]).execute();
    }
  };
};
