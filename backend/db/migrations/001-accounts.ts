import type { Migration } from "kysely";
import { key, ownedBy, required } from "./columns";

export const accounts: Migration = {
  up: async ({ schema }) => {
    await schema
      .createTable("users")
      .addColumn("id", "text", key)
      .addColumn("email", "text", (column) => column.notNull().unique())
      .addColumn("name", "text", required)
      .addColumn("language", "text", required)
      .addColumn("discipline", "text", required)
      .addColumn("hand", "text", required)
      .addColumn("premiumUntil", "bigint")
      .addColumn("createdAt", "bigint", required)
      .addColumn("changeSeq", "bigint", required)
      .execute();
    await schema
      .createTable("codes")
      .addColumn("email", "text", key)
      .addColumn("salt", "text", required)
      .addColumn("hash", "text", required)
      .addColumn("tries", "integer", required)
      .addColumn("expiresAt", "bigint", required)
      .execute();
    await schema
      .createTable("codeRequests")
      .addColumn("id", "text", key)
      .addColumn("email", "text", required)
      .addColumn("address", "text", required)
      .addColumn("at", "bigint", required)
      .execute();
    await schema
      .createTable("tokens")
      .addColumn("hash", "text", key)
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("createdAt", "bigint", required)
      .execute();
    await schema.createIndex("tokensByUser").on("tokens").column("userId").execute();
  },
};
