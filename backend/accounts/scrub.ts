import { clearInterval, setInterval } from "node:timers";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { sql, SqliteAdapter } from "kysely";
import type { Db } from "../db/tables";
import type { Resource } from "../http/route";
import { erase } from "./erase";

/** The server is quiet when no call came between two looks. */
const LOOK_EVERY_MS = 10 * millisecondsInMinute;
/** So that neither more deletions nor a lasting fault can hold the server again and again. */
const REST_MS = millisecondsInHour;
/** How long a server that is never quiet waits. It leaves time in the day for more tries. */
const LONGEST_WAIT_MS = 20 * millisecondsInHour;

/**
 * Takes deleted rows out of SQLite's file and its log. Only a rewrite does it: `secure_delete`
 * misses the copies that a row leaves when it moves between pages.
 */
const rewrite = async (db: Db): Promise<void> => {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return;
  await sql`vacuum`.execute(db);
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0]?.busy) throw new Error("Another process is reading the database's log");
};

/**
 * A rewrite holds every request, so one serves all deletions: before the server listens, or when it
 * is quiet. What a kill, a full disk or a running backup cuts short stays listed for the next.
 */
export const scrubWhenQuiet: Resource = (backend) => {
  const { server, db, now } = backend;
  let called = false;
  let restsUntil = -Infinity;
  let looking = Promise.resolve();

  const scrubIfDue = async (): Promise<void> => {
    const waitMs = called ? LONGEST_WAIT_MS : 0;
    called = false;
    const erasures = await db.selectFrom("erasures").selectAll().execute();
    if (now() < restsUntil || !erasures.some(({ at }) => at + waitMs <= now())) return;
    restsUntil = now() + REST_MS;
    for (const { userId } of erasures) if (userId) await erase(backend, userId);
    await rewrite(db);
    for (const { id } of erasures) await db.deleteFrom("erasures").where("id", "=", id).execute();
  };
  const look = (): Promise<void> =>
    (looking = looking.then(scrubIfDue).catch((err: unknown) => {
      server.log.error({ err }, "Deleted accounts could not be cleared, until the next try");
    }));

  const timer = setInterval(look, LOOK_EVERY_MS).unref();
  server.addHook("onReady", look);
  // A monitor asks for /health all night, and that is no call.
  server.addHook("onRequest", async ({ routeOptions }) => {
    called ||= routeOptions.config.call !== undefined;
  });
  server.addHook("preClose", async () => {
    clearInterval(timer);
    await looking;
  });
};
