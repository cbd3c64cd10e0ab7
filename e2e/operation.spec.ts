import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { copyFileSync, existsSync, mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import Sqlite from "better-sqlite3";
import { Client } from "pg";
import { createApi } from "../src/services/api/api";
import { startMailServer } from "../testing/fakes/mailServer";
import { createPostgresDatabase, POSTGRES_URL } from "../testing/drivers/testDatabase";
import { type BackendProcess, shotLogCommand, spawnBackend } from "./support/backendProcess";
import { addUser, newEmail } from "./support/steps";

type Settings = Record<string, string>;

/** Servers, folders and databases that go when the test ends. */
const test = base.extend<{
  own: {
    server: typeof spawnBackend;
    folder(): string;
    database(kind: string): Promise<Settings>;
  };
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  own: async ({}, provide) => {
    const undo: (() => unknown)[] = [];
    const folder = () => {
      const path = mkdtempSync(join(tmpdir(), "shot-log-"));
      undo.push(() => rmSync(path, { recursive: true }));
      return path;
    };
    await provide({
      folder,
      server: async (...start) => {
        const server = await spawnBackend(...start);
        undo.push(server.stop);
        return server;
      },
      database: async (kind) => {
        if (kind === "SQLite") return { DATA_DIR: folder() };
        test.skip(!POSTGRES_URL, "Needs TEST_DATABASE_URL");
        const { url, drop } = await createPostgresDatabase();
        undo.push(drop);
        return { DATABASE_URL: url };
      },
    });
    for (const step of undo.reverse()) await step();
  },
});

const shotLog = (settings: Settings, ...words: string[]) => {
  const env = { PORT: "0", ...settings };
  const { status, stdout, stderr } = spawnSync(process.execPath, [shotLogCommand(), ...words], {
    env,
    encoding: "utf8",
    timeout: 60_000,
  });
  return { status, said: stdout + stderr };
};

const refused = (cause: string) => ({ status: 1, said: expect.stringContaining(cause) });

const profileAt = async ({ url }: BackendProcess, token: string) =>
  (await fetch(`${url}/me`, { headers: { authorization: `Bearer ${token}` } })).json();

const runSql = async ({ DATA_DIR, DATABASE_URL }: Settings, statement: string) => {
  if (DATA_DIR) return void new Sqlite(join(DATA_DIR, "shot-log.sqlite")).exec(statement).close();
  const client = new Client(DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

test("a start that cannot work says why, without a stack", async ({ own }) => {
  const DATA_DIR = own.folder();
  const PORT = new URL((await own.server({ DATA_DIR })).url).port;
  const file = join(DATA_DIR, "shot-log.sqlite");
  for (const [settings, cause] of [
    [{ PORT }, `Port ${PORT} is in use`],
    [{ PORT: "eighty" }, "PORT must be"],
    [{ NODE_ENV: "production" }, "Set SMTP_URL"],
    [{ DATA_DIR: file }, `Cannot open ${file}`],
  ] as const) {
    const result = shotLog({ DATA_DIR, ...settings });
    expect(result).toEqual(refused(cause));
    expect(result.said).not.toMatch(/^\s+at /m);
  }
  expect(shotLog({ DATA_DIR }, "backup")).toEqual(refused("Usage:"));
});

test("the demo touches neither the real database nor the mail server", async ({ own }) => {
  const mail = await startMailServer();
  await mail.close();
  const real = { ...mail.settings, DATA_DIR: own.folder(), DATABASE_URL: "not even an address" };
  const demo = await own.server({ ...real, NODE_ENV: "production" }, ["--demo"]);
  await addUser(demo);
  expect(demo.output.join("\n")).toContain("coach@example.org");
  expect(readdirSync(real.DATA_DIR)).toEqual([]);
});

test("production mails the code, and logs no code, token or email", async ({ own }) => {
  const mail = await startMailServer();
  const server = await own.server({ NODE_ENV: "production", LOG_LEVEL: "info", ...mail.settings });
  let code = "";
  const { token, email } = await addUser({
    ...server,
    takeCode: async () => (code = mail.lastCode()),
  });
  await mail.close();
  await server.stop();
  const log = server.output.join("\n");
  expect(log).toContain("/auth/verify");
  expect(log).not.toMatch(new RegExp(`${token}|${email}|(?<![\\d.])${code}(?![\\d,])`));
});

test("a request under way is answered before the server stops", async ({ own }) => {
  const DATA_DIR = own.folder();
  const server = await own.server({ DATA_DIR });
  const slow = request(`${server.url}/auth/code`, {
    method: "POST",
    agent: false,
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(slow, "continue");
  const stopped = server.stop("SIGINT");
  await expect(() => expect(fetch(`${server.url}/health`)).rejects.toThrow()).toPass();
  process.kill(server.pid, "SIGINT");
  const [reply] = await once(slow.end(JSON.stringify({ email: newEmail() })), "response");
  expect([reply.statusCode, await stopped]).toEqual([200, 0]);
  expect(existsSync(join(DATA_DIR, "shot-log.sqlite-wal"))).toBe(false);
});

for (const kind of ["SQLite", "PostgreSQL"]) {
  test(`four servers start at once on an empty ${kind}, and share its users`, async ({ own }) => {
    const settings = await own.database(kind);
    const servers = await Promise.all([1, 2, 3, 4].map(() => own.server(settings)));
    const { id, token } = await addUser(servers[0]);
    for (const server of servers) expect(await profileAt(server, token)).toMatchObject({ id });
  });

  test(`a ${kind} database from a newer release is refused`, async ({ own }) => {
    const settings = await own.database(kind);
    await (await own.server(settings)).stop();
    await runSql(settings, "insert into kysely_migration values ('999-later', '2099-01-01')");
    expect(shotLog(settings)).toEqual(refused("A newer Shot Log wrote this database"));
  });
}

test("a server outlives the loss of its PostgreSQL connections", async ({ own }) => {
  const settings = await own.database("PostgreSQL");
  const server = await own.server(settings);
  const { id, token } = await addUser(server);
  await runSql(
    settings,
    "select pg_terminate_backend(pid, 5000) from pg_stat_activity" +
      " where datname = current_database() and pid <> pg_backend_pid()",
  );
  await expect.poll(() => profileAt(server, token)).toMatchObject({ id });
});

const expectRestored = async (server: BackendProcess, { id, email, token }) => {
  expect(await profileAt(server, token)).toMatchObject({ code: "signedOut" });
  const api = createApi({ serverUrl: server.url, token: async () => null, onSignedOut() {} });
  await api.requestCode({ body: { email } });
  const { profile } = await api.verifyCode({ body: { email, code: await server.takeCode(email) } });
  expect(profile).toMatchObject({ id });
};

test("a backup of a running SQLite server restores", async ({ own }) => {
  const [live, restored] = [own.folder(), own.folder()];
  const user = await addUser(await own.server({ DATA_DIR: live }));
  const file = join(own.folder(), "it's a backup.sqlite");
  expect(shotLog({ DATA_DIR: restored }, "backup", file)).toEqual(refused("Cannot copy"));
  expect(shotLog({ DATA_DIR: live }, "backup", file).status).toBe(0);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(shotLog({ DATA_DIR: live }, "backup", file)).toEqual(refused("exists already"));
  copyFileSync(file, join(restored, "shot-log.sqlite"));
  await expectRestored(await own.server({ DATA_DIR: restored }), user);
});

test("a dump of a running PostgreSQL server restores", async ({ own }) => {
  const [live, restored] = [await own.database("PostgreSQL"), await own.database("PostgreSQL")];
  const user = await addUser(await own.server(live));
  const file = join(own.folder(), "shot-log.dump");
  expect(shotLog(live, "backup", file)).toEqual(refused("pg_dump"));
  execFileSync("pg_dump", ["-Fc", "-f", file, live.DATABASE_URL]);
  execFileSync("pg_restore", ["--no-owner", "-d", restored.DATABASE_URL, file]);
  await expectRestored(await own.server(restored), user);
});

test("the operator grants the paid tier beside a running server", async ({ own }) => {
  const DATA_DIR = own.folder();
  const grant = (...words: string[]) => shotLog({ DATA_DIR }, "grant-premium", ...words);
  expect(grant(newEmail(), "2099-12-31")).toEqual(refused("Use the server's DATA_DIR"));
  const server = await own.server({ DATA_DIR });
  const { email, token } = await addUser(server);
  expect(grant(email, "2099-02-30")).toEqual(refused("is not a day"));
  expect(grant(newEmail(), "2099-12-31")).toEqual(refused("No account"));
  expect(grant(email.toUpperCase(), "2099-12-31").status).toBe(0);
  expect((await profileAt(server, token)).premiumUntil).toBe("2100-01-01T00:00:00.000Z");
});

test("the operator lists an open invoice and marks it paid", async ({ own }) => {
  const settings = await own.database("SQLite");
  const { api, email } = await addUser(await own.server(settings));
  await api.createClub({ body: { name: "Test club", lanes: 4, timezone: "Europe/Berlin" } });
  await runSql(settings, `update clubs set "subscribedFrom" = ${Date.now()}`);
  const [id, , amount, ...payer] = shotLog(settings, "invoices").said.trim().split("\t");
  expect([amount, payer]).toEqual([expect.stringMatching(/^\d+\.\d\d EUR$/), [email, "Test club"]]);
  expect(shotLog(settings, "mark-paid", "7")).toEqual(refused("There is no invoice 7"));
  expect(shotLog(settings, "mark-paid", id).status).toBe(0);
  expect(shotLog(settings, "invoices").said).toBe("No invoice is open.\n");
});
