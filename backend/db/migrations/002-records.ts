import type { Migration } from "kysely";
import { key, mentions, ownedBy, required } from "./columns";

export const records: Migration = {
  up: async ({ schema }) => {
    await schema
      .createTable("sessions")
      .addColumn("id", "text", key)
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("discipline", "text", required)
      .addColumn("type", "text", required)
      .addColumn("plannedShots", "integer", required)
      .addColumn("decimal", "integer", required)
      .addColumn("hand", "text", required)
      .addColumn("status", "text", required)
      .addColumn("startedAt", "bigint", required)
      .addColumn("finishedAt", "bigint")
      .addColumn("feeling", "integer")
      .addColumn("note", "text", required)
      .addColumn("shotCount", "integer", required)
      .addColumn("totalTenths", "integer", required)
      .addColumn("innerTens", "integer", required)
      .execute();
    await schema
      .createIndex("sessionsByUser")
      .on("sessions")
      .columns(["userId", "startedAt"])
      .execute();
    await schema
      .createTable("shots")
      .addColumn("sessionId", "text", ownedBy("sessions"))
      .addColumn("id", "integer", required)
      .addColumn("sighter", "integer", required)
      .addColumn("index", "integer", required)
      .addColumn("tenths", "integer", required)
      .addColumn("innerTen", "integer", required)
      .addColumn("x", "integer")
      .addColumn("y", "integer")
      .addColumn("source", "text", required)
      .addColumn("at", "bigint", required)
      .addPrimaryKeyConstraint("shotsKey", ["sessionId", "id"])
      .execute();
    await schema
      .createTable("reads")
      .addColumn("sessionId", "text", (column) => ownedBy("sessions")(column).primaryKey())
      .addColumn("content", "text", required)
      .execute();
    await schema
      .createTable("verdicts")
      .addColumn("id", "text", key)
      .addColumn("sessionId", "text", ownedBy("sessions"))
      .addColumn("coachId", "text", mentions("users"))
      .addColumn("text", "text", required)
      .addColumn("createdAt", "bigint", required)
      .execute();
    await schema.createIndex("verdictsBySession").on("verdicts").column("sessionId").execute();
    await schema
      .createTable("goals")
      .addColumn("id", "text", key)
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("metric", "text", required)
      .addColumn("discipline", "text", required)
      .addColumn("decimal", "integer", required)
      .addColumn("shotCount", "integer")
      .addColumn("targetTenths", "integer", required)
      .addColumn("from", "text", required)
      .addColumn("deadline", "text", required)
      .addColumn("achieved", "integer", required)
      .execute();
    await schema
      .createTable("badges")
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("code", "text", required)
      .addColumn("earnedAt", "bigint", required)
      .addPrimaryKeyConstraint("badgesKey", ["userId", "code"])
      .execute();
    await schema
      .createTable("reminders")
      .addColumn("id", "text", key)
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("fireAt", "bigint", required)
      .addColumn("kind", "text", required)
      .addColumn("sent", "integer", required)
      .execute();
    await schema
      .createTable("changes")
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("kind", "text", required)
      .addColumn("recordId", "text", required)
      .addColumn("seq", "bigint", required)
      .addColumn("editedAt", "bigint", required)
      .addColumn("deleted", "integer", required)
      .addPrimaryKeyConstraint("changesKey", ["userId", "kind", "recordId"])
      .execute();
    await schema.createIndex("changesInOrder").on("changes").columns(["userId", "seq"]).execute();
    await schema
      .createTable("cursors")
      .addColumn("id", "text", key)
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("seq", "bigint", required)
      .addUniqueConstraint("oneCursorForEachPlace", ["userId", "seq"])
      .execute();
  },
};
