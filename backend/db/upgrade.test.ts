import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect } from "kysely";
import { Client, Pool } from "pg";
import { tableRows } from "../../testing/drivers/tableRows";
import { createPostgresDatabase, POSTGRES_URL } from "../../testing/drivers/testDatabase";
import { migrations } from "./migrations";
import { openDatabase } from "./openDatabase";

const RELEASED = "004-range";
const SAMPLE = readFileSync(join(__dirname, "samples", `${RELEASED}.sql`), "utf8");

const sampleIn = (file: string, sample = SAMPLE) =>
  new Sqlite(file).exec(`BEGIN; PRAGMA defer_foreign_keys = ON; ${sample} COMMIT`);

const releasedSqlite = async (sample = SAMPLE) => {
  const folder = mkdtempSync(join(tmpdir(), "shot-log-"));
  const file = join(folder, "released.sqlite");
  sampleIn(file, sample).close();
  const drop = async () => rmSync(folder, { recursive: true });
  return { address: { file }, drop, driver: [Sqlite.prototype, "prepare"] };
};

const releasedPostgres = async (sample = SAMPLE, format = RELEASED) => {
  const { url, drop } = await createPostgresDatabase();
  const pool = new Pool({ connectionString: url });
  const provider = { getMigrations: async () => migrations };
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await new Migrator({ db, provider }).migrateTo(format);
  const inserts = sample.match(/^INSERT INTO "(?!kysely).*$/gm)!.join("\n");
  await pool.query(`BEGIN; SET LOCAL session_replication_role = replica; ${inserts} COMMIT`);
  await db.destroy();
  return { address: { url }, drop, driver: [Client.prototype, "query"] };
};

/** Opens the database over a connection that dies after so many statements. Says whether it did. */
const killedAfter = async (statements: number, { address, driver: [prototype, method] }) => {
  const real = prototype[method];
  let left = statements;
  const spy = jest.spyOn(prototype, method).mockImplementation(function (this: any, ...given) {
    if (left-- > 0) return real.apply(this, given);
    this.connection?.stream.destroy();
    throw new Error("Killed");
  });
  await openDatabase(address).then(
    (db) => db.destroy(),
    (error) => expect([error, left < 0]).toEqual([error, true]),
  );
  spy.mockRestore();
  return left < 0;
};

test("the released database opens whole, after a kill at each statement of its upgrade", async () => {
  const released = await (POSTGRES_URL ? releasedPostgres() : releasedSqlite());
  let statements = 0;
  while (await killedAfter(statements, released)) statements++;
  expect(statements).toBeGreaterThan(5);

  const db = await openDatabase(released.address);
  const rows = await tableRows(db);
  await db.destroy().then(released.drop);
  const before = sampleIn(":memory:");
  for (const table of ["users", "sessions", "shots", "verdicts", "goals", "changes"]) {
    const stored = before.prepare(`select * from "${table}"`).all();
    expect(rows[table]).toHaveLength(stored.length);
    expect(rows[table]).toEqual(
      expect.arrayContaining(stored.map((row) => expect.objectContaining(row))),
    );
  }
  expect(rows.shots[0]).toMatchObject({ estimated: 0, sightsMoved: 0 });
}, 60_000);

test("a booking that already stood on a closed day loses its reminder, on the phone too", async () => {
  // The sample books 21 and 28 January 2030, and closes 25 December.
  const sample = SAMPLE.replace("'2030-12-25'", "'2030-01-21'");
  const released = await (POSTGRES_URL ? releasedPostgres : releasedSqlite)(sample);
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.parse("2030-01-10"));
  const db = await openDatabase(released.address);
  clock.mockRestore();
  const { bookings, reminders, changes } = await tableRows(db);
  await db.destroy().then(released.drop);

  const [closed, open] = bookings.sort((a, b) => a.start - b.start);
  expect(reminders.filter(({ kind }) => kind === "booking")).toMatchObject([{ id: open.id }]);
  expect(changes.find(({ recordId }) => recordId === closed.id)).toMatchObject({ deleted: 1 });
});

test("what 0.2.0 stored counts towards the quota, and loses edits of over 1,000 parts", async () => {
  const format = "008-practice";
  const sample = readFileSync(join(__dirname, "samples", `${format}.sql`), "utf8").replace(
    /('session', .*)NULL/,
    `$1'${JSON.stringify({ ...Array(1001).fill(1) })}'`,
  );
  const released = await (POSTGRES_URL ? releasedPostgres(sample, format) : releasedSqlite(sample));
  const db = await openDatabase(released.address);
  const { users, changes } = await tableRows(db);
  await db.destroy().then(released.drop);

  const session = changes.find(({ kind }) => kind === "session");
  expect([session.edits, session.bytes > 600]).toEqual([null, true]);
  expect(users.find(({ id }) => id === session.userId)).toMatchObject({
    storedRecords: 8,
    storedBytes: session.bytes,
  });
});
