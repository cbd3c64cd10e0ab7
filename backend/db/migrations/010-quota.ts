import { type Migration, sql } from "kysely";
import { required } from "./columns";

const COUNTERS = [
  ["changes", "bytes"],
  ["users", "storedRecords"],
  ["users", "storedBytes"],
] as const;

export const quota: Migration = {
  up: async (db) => {
    for (const [table, name] of COUNTERS) {
      await db.schema
        .alterTable(table)
        .addColumn(name, "bigint", (column) => required(column).defaultTo(0))
        .execute();
    }
    // A record that dates more than 1,000 parts is dated as a whole from now on.
    await sql`update changes set edits = null
      where length(edits) - length(replace(edits, ',', '')) >= 1000`.execute(db);
    // Close to a session's size as JSON, which takes this one's place at its next upload.
    await sql`update changes set bytes = coalesce((
        select 300 + length(note) + 100 * (select count(*) from shots where "sessionId" = sessions.id)
        from sessions where id = "recordId"), 0) + coalesce(length(edits), 0)
      where kind = 'session'`.execute(db);
    await sql`update users set ("storedRecords", "storedBytes") = (
      select count(*), coalesce(sum(bytes), 0) from changes where "userId" = users.id)`.execute(db);
  },
};
