import Sqlite from "better-sqlite3";
import { type Dialect, Kysely, Migrator, PostgresDialect, SqliteDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import { migrations } from "./migrations";
import type { Db, Tables } from "./tables";

export type DatabaseAddress = { file: string } | { url: string };

const sqlite = (file: string): Dialect => {
  const database = new Sqlite(file);
  for (const setting of ["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON"])
    database.pragma(setting);
  return new SqliteDialect({ database });
};

const postgres = (connectionString: string): Dialect => {
  // Instants and counts are far below 2^53, and SQLite gives them as numbers too.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({ connectionString, types: parsers, connectionTimeoutMillis: 10_000 });
  // A lost connection fails the query that was using it, and the pool then opens another.
  // Unheard, the same error would also end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return new PostgresDialect({ pool });
};

/** Opens the database and brings it to the latest format. */
export const openDatabase = async (address: DatabaseAddress): Promise<Db> => {
  const db = new Kysely<Tables>({
    dialect: "url" in address ? postgres(address.url) : sqlite(address.file),
  });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
