import { test } from "@playwright/test";
import { createPostgresDatabase, POSTGRES_URL } from "../../testing/drivers/testDatabase";
import { type BackendProcess, spawnBackend } from "./backendProcess";

export const DATABASES = ["SQLite", "PostgreSQL"];

/** Runs `work` against two server processes that share one new database. */
export const onTwoServers = async (
  database: string,
  work: (servers: BackendProcess[]) => Promise<void>,
) => {
  test.skip(database === "PostgreSQL" && !POSTGRES_URL, "TEST_DATABASE_URL is not set");
  const postgres = database === "PostgreSQL" ? await createPostgresDatabase() : undefined;
  const shared: Record<string, string> = postgres ? { DATABASE_URL: postgres.url } : {};
  const first = await spawnBackend(shared);
  const second = await spawnBackend({ ...shared, DATA_DIR: first.dataDir });
  try {
    await work([first, second]);
  } finally {
    await second.stop();
    await first.stop();
    await postgres?.drop();
  }
};
