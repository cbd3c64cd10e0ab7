import { type Migration, PostgresAdapter } from "kysely";
import { required } from "./columns";

export const shots: Migration = {
  up: async (db) => {
    const table = db.schema.alterTable("shots");
    for (const flag of ["estimated", "sightsMoved"])
      await table.addColumn(flag, "integer", (column) => required(column).defaultTo(0)).execute();
    await db.schema.alterTable("changes").addColumn("edits", "text").execute();
    // SQLite's integers have 64 bits already.
    if (db.getExecutor().adapter instanceof PostgresAdapter)
      await table.alterColumn("id", (column) => column.setDataType("bigint")).execute();
    // A read is worked out from the shots whenever it is asked for.
    await db.schema.dropTable("reads").execute();
  },
};
