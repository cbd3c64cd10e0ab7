import type { Kysely, Migration } from "kysely";
import { key, required } from "./columns";

const CODE_COLUMNS = ["salt", "email", "hash", "tries", "expiresAt"] as const;

type Touched = Record<"codes" | "oneCodeEach", Record<(typeof CODE_COLUMNS)[number], unknown>> & {
  tokens: { usedAt: number };
};

export const signIn: Migration = {
  up: async (db: Kysely<Touched>) => {
    const { schema } = db;
    await schema.alterTable("codes").renameTo("oneCodeEach").execute();
    await schema
      .createTable("codes")
      .addColumn("salt", "text", key)
      .addColumn("email", "text", required)
      .addColumn("hash", "text", required)
      .addColumn("tries", "integer", required)
      .addColumn("expiresAt", "bigint", required)
      .execute();
    await db
      .insertInto("codes")
      .columns(CODE_COLUMNS)
      .expression(db.selectFrom("oneCodeEach").select(CODE_COLUMNS))
      .execute();
    await schema.dropTable("oneCodeEach").execute();

    await schema
      .alterTable("tokens")
      .addColumn("usedAt", "bigint", (column) => required(column).defaultTo(0))
      .execute();
    // Nobody is signed out by the upgrade.
    await db.updateTable("tokens").set({ usedAt: Date.now() }).execute();

    await schema
      .createTable("deletedTokens")
      .addColumn("hash", "text", key)
      .addColumn("scrubbed", "integer", required)
      .execute();
  },
};
