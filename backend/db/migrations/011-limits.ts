import { type Kysely, type Migration, PostgresAdapter, sql } from "kysely";
import { key, mentions, required } from "./columns";

/** Deleting a user looks for their id in each of these. */
const INDEXES = {
  verdictsByCoach: ["verdicts", "coachId"],
  goalsByUser: ["goals", "userId"],
  remindersByUser: ["reminders", "userId"],
  maintenanceByUser: ["maintenanceLogs", "byUserId"],
} as const;

const slotCodes = async (db: Kysely<unknown>): Promise<void> => {
  const table = db.schema.alterTable("codes");
  await sql`delete from codes where tries >= 5`.execute(db);
  await table.dropColumn("tries").execute();
  await table.addColumn("digits", "integer", (column) => required(column).defaultTo(6)).execute();
  await table.addColumn("slot", "integer", (column) => required(column).defaultTo(0)).execute();
  await sql`update codes set slot = ranked.place - 1 from (
    select salt, row_number() over (partition by email order by "expiresAt" desc) as place from codes
  ) as ranked where ranked.salt = codes.salt`.execute(db);
  await db.schema
    .createIndex("codeSlots")
    .unique()
    .on("codes")
    .columns(["email", "slot"])
    .execute();
};

export const limits: Migration = {
  up: async (db: Kysely<unknown>) => {
    const { schema } = db;
    await slotCodes(db);
    await schema.dropTable("codeRequests").execute();
    await schema
      .createTable("allowances")
      .addColumn("holderHash", "text", required)
      .addColumn("name", "text", required)
      .addColumn("spent", "bigint", required)
      .addColumn("until", "bigint", required)
      .addPrimaryKeyConstraint("allowancesKey", ["holderHash", "name"])
      .execute();
    await schema.createIndex("allowancesByEnd").on("allowances").column("until").execute();

    await schema
      .alterTable("tokens")
      .addColumn("revoked", "integer", (column) => required(column).defaultTo(0))
      .execute();

    await schema
      .createTable("erasures")
      .addColumn("id", "text", key)
      .addColumn("userId", "text", mentions("users"))
      .addColumn("at", "bigint", required)
      .execute();
    await sql`insert into erasures (id, at) select hash, 0 from "deletedTokens" where scrubbed = 0`.execute(
      db,
    );
    await schema.alterTable("deletedTokens").dropColumn("scrubbed").execute();
    for (const [name, [table, column]] of Object.entries(INDEXES))
      await schema.createIndex(name).on(table).column(column).execute();

    if (db.getExecutor().adapter instanceof PostgresAdapter)
      await sql`create table origin as select pg_current_xact_id()::xid::text as "writtenIn"`.execute(
        db,
      );
  },
};
