import { randomUUID } from "node:crypto";
import { Client } from "pg";
import { openDatabase } from "../../backend/db/openDatabase";

/** A PostgreSQL server that tests may fill, as `.ci/with-postgres` provides. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const administer = async (statement: string) => {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty database on that server. Its `url` is a DATABASE_URL for any number of processes. */
export const createPostgresDatabase = async () => {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
};

/** A migrated, empty database: in a given file, on PostgreSQL when there is one, or in memory. */
export const openTestDatabase = async (address?: { file: string }) => {
  const postgres = POSTGRES_URL && !address ? await createPostgresDatabase() : undefined;
  const db = await openDatabase(address ?? postgres ?? { file: ":memory:" });
  return { db, drop: () => db.destroy().then(postgres?.drop) };
};
