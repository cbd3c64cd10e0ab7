import { sql } from "kysely";
import type { Db } from "../../backend/db/tables";

/** Every row of every table, by the table's name. */
export const tableRows = async (db: Db, withInternalKyselyTables = false) => {
  const rows: Record<string, object[]> = {};
  for (const { name } of await db.introspection.getTables({ withInternalKyselyTables })) {
    rows[name] = (await sql<object>`select * from ${sql.table(name)}`.execute(db)).rows;
  }
  return rows;
};
