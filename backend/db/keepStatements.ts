import type { SqliteDatabase, SqliteStatement } from "kysely";

/** More than the queries in steady use. Their text varies with the number of rows and ids. */
const MOST_KEPT = 100;

/** A pragma can act while it is prepared, so only these are safe to run again. */
const REPEATABLE = /^(select|insert|update|delete|begin|commit)\b/;

/** Kysely prepares each query anew. This keeps the statements that were used last. */
export const keepStatements = (database: SqliteDatabase): SqliteDatabase => {
  const kept = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    prepare: (sql) => {
      const statement = kept.get(sql) ?? database.prepare(sql);
      kept.delete(sql);
      if (REPEATABLE.test(sql)) kept.set(sql, statement);
      const [oldest] = kept.keys();
      if (oldest !== undefined && kept.size > MOST_KEPT) kept.delete(oldest);
      return statement;
    },
  };
};
