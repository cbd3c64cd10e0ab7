import { sql } from "kysely";
import { startBackend } from "../../testing/drivers/testBackend";
import { POSTGRES_URL } from "../../testing/drivers/testDatabase";

const READ_ONLY = ["read-only", "pragma query_only = on", "pragma query_only = off"];
const FULL = ["full", "pragma max_page_count = 1", "pragma max_page_count = 100000"];
const REFUSING = [
  "refusing writes",
  "alter table codes add constraint never check (false)",
  "alter table codes drop constraint never",
];

test.each(POSTGRES_URL ? [REFUSING] : [READ_ONLY, FULL])(
  "the health check answers 503 for as long as the database is %s",
  async (_, spoil, mend) => {
    const { server, db } = await startBackend({ LOG_LEVEL: "silent" });
    await sql.raw(spoil).execute(db);
    const failed = await server.inject("/health");
    expect([failed.statusCode, failed.json().code]).toEqual([503, "databaseFailed"]);
    await sql.raw(mend).execute(db);
    expect((await server.inject("/health")).statusCode).toBe(200);
    expect(await db.selectFrom("codes").selectAll().execute()).toEqual([]);
  },
);
