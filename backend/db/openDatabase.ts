import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import { keepStatements } from "./keepStatements";
import { migrations } from "./migrations";
import { markIfBackup, signOutRestoredPostgres, signOutRestoredSqlite } from "./restored";
import type { Db, Tables } from "./tables";

export type DatabaseAddress = { file: string } | { url: string };

const sqlite = (file: string): Db => {
  const database = new Sqlite(file);
  markIfBackup(database);
  for (const setting of ["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON"])
    database.pragma(setting);
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database: keepStatements(database) }) });
};

const postgres = (connectionString: string): Db => {
  // Instants and counts are far below 2^53, and SQLite gives them as numbers too.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({ connectionString, types: parsers, connectionTimeoutMillis: 10_000 });
  // A lost connection fails the query that was using it, and the pool then opens another.
  // Unheard, the same error would also end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
};

const migrate = async (db: Db): Promise<void> => {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  const unknown = /previously executed migration (\S+) is missing/.exec(String(error))?.[1];
  throw unknown
    ? new Error(`A newer Shot Log wrote this database (format ${unknown}). Update Shot Log.`)
    : error;
};

/** Kysely migrates under a lock and in one transaction on PostgreSQL, but not on SQLite. */
const prepareSqlite = async (db: Db): Promise<void> => {
  await sql`begin immediate`.execute(db);
  await migrate(db);
  await signOutRestoredSqlite(db);
  await sql`commit`.execute(db);
};

const preparePostgres = async (db: Db): Promise<void> => {
  await migrate(db);
  await db.transaction().execute(signOutRestoredPostgres);
};

/** Opens the database and brings it to the latest format, wholly or not at all. */
export const openDatabase = async (address: DatabaseAddress): Promise<Db> => {
  const db = "url" in address ? postgres(address.url) : sqlite(address.file);
  try {
    await ("url" in address ? preparePostgres(db) : prepareSqlite(db));
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};
