import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { tableRows } from "../../testing/drivers/tableRows";
import { startTour } from "../../testing/drivers/tour";
import { issueToken } from "../accounts/tokens";
import { listOpenInvoices } from "../billing/invoices";
import { changePlan } from "../billing/changePlan";
import { readConfig } from "../config";
import { createServer } from "../createServer";
import { createMailer } from "../mail/mailer";
import { migrations } from "./migrations";
import { openDatabase } from "./openDatabase";

const SAMPLES = join(__dirname, "samples");
const CURRENT = `${Object.keys(migrations).at(-1)}.sql`;

const schemaOf = async (db) =>
  (await sql`select sql from sqlite_master where sql not null order by rowid`.execute(db)).rows.map(
    (row) => row.sql,
  );

const literal = (value) => (typeof value === "string" ? `'${value.replaceAll("'", "''")}'` : value);

const writeSample = async () => {
  const { backend, admin, filling } = await startTour();
  const { db, now } = backend;
  for (const stop of filling) await stop.send(await stop.input());
  await changePlan(backend, (await admin.api.getProfile()).clubId, "subscribe");
  await listOpenInvoices(db, now() + 15 * 86_400_000);
  const inserts = Object.entries(await tableRows(db, true)).flatMap(([table, rows]) =>
    rows.map((row) => {
      const values = Object.values(row).map((value) => literal(value) ?? "NULL");
      return `INSERT INTO "${table}" VALUES (${values.join(", ")})`;
    }),
  );
  const statements = [...(await schemaOf(db)), ...inserts];
  writeFileSync(join(SAMPLES, CURRENT), `${statements.join(";\n")};\n`);
};

let folder;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), "shot-log-"))));
afterEach(() => rmSync(folder, { recursive: true }));

const readSample = (name) => readFileSync(join(SAMPLES, name), "utf8");

const openSample = (name) => {
  const file = join(folder, "sample.sqlite");
  new Sqlite(file)
    .exec("PRAGMA journal_mode = WAL")
    .exec(`BEGIN; PRAGMA defer_foreign_keys = ON; ${readSample(name)} COMMIT`)
    .close();
  return openDatabase({ file });
};

// After adding a migration, run this once with WRITE_SAMPLE=1, and keep the older samples.
test("the current format has a sample, so a released migration cannot change unnoticed", async () => {
  if (process.env.WRITE_SAMPLE) await writeSample();
  const [stored, fresh] = [await openSample(CURRENT), await openDatabase({ file: ":memory:" })];
  expect(await schemaOf(stored)).toEqual(await schemaOf(fresh));
  await Promise.all([stored.destroy(), fresh.destroy()]);
});

test.each(readdirSync(SAMPLES))("%s opens with every row, and serves its records", async (name) => {
  const db = await openSample(name);
  const rows = await tableRows(db);
  for (const table in rows) {
    const stored = readSample(name).split(`INSERT INTO "${table}"`).length - 1;
    expect([table, rows[table].length >= stored]).toEqual([table, true]);
  }
  expect((await sql`pragma foreign_key_check`.execute(db)).rows).toEqual([]);

  const config = readConfig({});
  const server = await createServer({ config, db, mailer: createMailer(config), now: () => 0 });
  const { userId } = await db.selectFrom("sessions").select("userId").executeTakeFirstOrThrow();
  const headers = { authorization: `Bearer ${await issueToken(db, userId, 0)}` };
  const get = async (url) => (await server.inject({ url, headers })).json();
  const { changes } = await get("/changes");
  expect(new Set(changes.map(({ kind }) => kind))).toEqual(
    new Set(["session", "verdict", "goal", "badge", "reminder"]),
  );
  const { id } = changes.find(({ kind }) => kind === "session");
  expect(await get(`/sessions/${id}`)).toMatchObject({
    shots: [{ score: 10.4 }, { x: 1.5, y: -2 }, { score: 6.8 }],
    read: { flags: expect.arrayContaining(["below7"]) },
  });
  expect((await get("/bookings")).items).toMatchObject([{ lane: 3 }, { lane: 3 }]);
  expect((await get("/fees")).items).toMatchObject([{ amountCents: 2500 }]);
  expect((await get("/competitions")).items).toHaveLength(2);
  await server.close().then(() => db.destroy());
});
