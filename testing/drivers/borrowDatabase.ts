import { sql } from "kysely";
import { openTestDatabase, POSTGRES_URL } from "./testDatabase";

const openReusable = async () => {
  const { db, drop } = await openTestDatabase();
  const tables = (await db.introspection.getTables()).map(({ name }) => sql.table(name));
  return { db, drop, empty: () => sql`truncate ${sql.join(tables)}`.execute(db) };
};

const spare: Awaited<ReturnType<typeof openReusable>>[] = [];

afterAll(() => Promise.all(spare.map(({ drop }) => drop())));

/** A migrated, empty database. On PostgreSQL, emptying a used one is far quicker than making one. */
export const borrowDatabase = async (address?: { file: string }) => {
  if (address || !POSTGRES_URL) {
    const { db, drop } = await openTestDatabase(address);
    return { db, giveBack: drop };
  }
  const used = spare.pop() ?? (await openReusable());
  // One whose tables a test has broken cannot be emptied.
  const giveBack = () => used.empty().then(() => void spare.push(used), used.drop);
  return { db: used.db, giveBack };
};
