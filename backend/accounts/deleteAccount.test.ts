import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import timers from "node:timers";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { startClub } from "../../testing/drivers/accessTable";
import { buildSession } from "../../testing/builders/sessionBuilders";
import { startBackend } from "../../testing/drivers/testBackend";
import { createServer } from "../createServer";
import { deleteAccount } from "./deleteAccount";

const freshCode = async (backend, { api, email }) => {
  await api.requestCode({ body: { email } });
  return backend.codes.get(email);
};

test("deleting an account leaves no row that names it, and the club goes on", async () => {
  const { backend, athlete, admin, clubId } = await startClub();
  const record = buildSession([9.5], { userId: athlete.id });
  await athlete.api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
  await athlete.api.pullChanges({ query: {} });
  await athlete.api.requestDeletionCode();
  await athlete.api.deleteAccount({ body: { code: await freshCode(backend, athlete) } });

  let everything = "";
  for (const { name } of await backend.db.introspection.getTables())
    everything += JSON.stringify(
      await backend.db
        .selectFrom(name as any)
        .selectAll()
        .execute(),
    );
  expect(everything).toContain(admin.email);
  for (const trace of [athlete.id, athlete.email, athlete.name, record.id])
    expect(everything).not.toContain(trace);
  await expect(athlete.api.getProfile()).rejects.toThrow("accountDeleted");
  expect((await admin.api.getProfile()).clubId).toBe(clubId);
});

test("another user's code deletes nothing", async () => {
  const { backend, athlete, coach } = await startClub();
  const code = await freshCode(backend, coach);
  await expect(athlete.api.deleteAccount({ body: { code } })).rejects.toThrow("wrongCode");
  expect((await athlete.api.getProfile()).id).toBe(athlete.id);
});

test("a club's only admin is refused before a code is sent or spent", async () => {
  const { backend, admin, coach, clubId } = await startClub();
  await expect(admin.api.requestDeletionCode()).rejects.toThrow("lastAdmin");
  expect(backend.codes.size).toBe(0);
  const code = await freshCode(backend, admin);
  await expect(admin.api.deleteAccount({ body: { code } })).rejects.toThrow("lastAdmin");

  await admin.api.setMemberRole({ params: { id: coach.id }, body: { role: "admin" } });
  await admin.api.requestDeletionCode();
  expect(await admin.api.getProfile()).toMatchObject({ clubId, role: "admin" });
  await admin.api.deleteAccount({ body: { code } });
});

test("each of the account's tokens is told of the deletion, revoked or not", async () => {
  const { backend, athlete } = await startClub();
  const tablet = await backend.addUser(athlete.name, athlete.email);
  const revoked = await backend.addUser(athlete.name, athlete.email);
  await revoked.api.signOut();
  await athlete.api.signOutOthers();
  await expect(tablet.api.getProfile()).rejects.toThrow("signedOut");
  await athlete.api.deleteAccount({ body: { code: await freshCode(backend, athlete) } });
  const returned = await backend.addUser(athlete.name, athlete.email);
  await expect(tablet.api.getProfile()).rejects.toThrow("accountDeleted");
  await expect(revoked.api.getProfile()).rejects.toThrow("accountDeleted");
  expect((await returned.api.getProfile()).id).not.toBe(athlete.id);
});

describe("SQLite's files", () => {
  const TRACES = ["leaver@example.org", "Leaver Name", "a private note"];
  let folder;
  beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), "shot-log-"))));
  afterEach(() => rmSync(folder, { recursive: true }));

  const tracesLeft = () => {
    const bytes = Buffer.concat(
      readdirSync(folder).map((name) => readFileSync(join(folder, name))),
    );
    return TRACES.filter((trace) => bytes.includes(trace));
  };
  const startWithLeaver = async () => {
    const file = join(folder, "shot-log.sqlite");
    const timer = jest.spyOn(timers, "setInterval");
    const backend = await startBackend({ LOG_LEVEL: "silent" }, { file });
    const [tick, everyMs] = timer.mock.lastCall;
    timer.mockRestore();
    /** Lets minutes go by, in which the server is asked for `url` again and again. */
    const pass = async (minutes, url) => {
      for (let passed = 0; passed < minutes * 60_000; passed += everyMs) {
        await backend.server.inject(url);
        backend.clock.offset += everyMs;
        await tick();
      }
    };
    const leaver = await backend.addUser(TRACES[1], TRACES[0]);
    const stayer = await backend.addUser();
    for (let count = 0; count < 20; count++) {
      const { id: userId, api } = count % 2 ? leaver : stayer;
      const note = (count % 2 ? TRACES[2] : "stays").repeat(count * 10);
      const record = buildSession([9.5], { userId, note });
      await api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
    }
    expect(tracesLeft()).toEqual(TRACES);
    return { backend, file, pass, leaver, stayer, code: await freshCode(backend, leaver) };
  };

  test("lose a deleted account's email, name and notes when the server is quiet", async () => {
    const { leaver, stayer, code, pass } = await startWithLeaver();
    await leaver.api.deleteAccount({ body: { code } });
    await pass(600, "/me");
    expect(tracesLeft()).toEqual(TRACES);
    await pass(10, "/health");
    expect(tracesLeft()).toEqual([]);
    expect((await stayer.api.listSessions({ query: { offset: 0 } })).items).toHaveLength(10);
  });

  test("lose them within a day if it never is, in one rewrite for all deletions", async () => {
    const { backend, leaver, stayer, code, pass } = await startWithLeaver();
    const statements = jest.spyOn(Sqlite.prototype, "prepare");
    await leaver.api.deleteAccount({ body: { code } });
    await pass(600, "/me");
    await stayer.api.deleteAccount({ body: { code: await freshCode(backend, stayer) } });
    await pass(14 * 60, "/me");
    expect(tracesLeft()).toEqual([]);
    await pass(120, "/health");
    expect(statements.mock.calls.filter(([text]) => text === "vacuum")).toHaveLength(1);
    statements.mockRestore();
  });

  test("lose them an hour later, where a backup was reading at the first try", async () => {
    const { backend, file, leaver, code, pass } = await startWithLeaver();
    await sql`pragma busy_timeout = 0`.execute(backend.db);
    const reader = new Sqlite(file).exec("begin; select * from users");
    await leaver.api.deleteAccount({ body: { code } });
    await pass(20, "/health");
    reader.close();
    await pass(50, "/health");
    expect(tracesLeft()).toEqual(TRACES);
    await pass(10, "/health");
    expect(tracesLeft()).toEqual([]);
  });

  test("lose them at the next start, where a kill cut the deletion short", async () => {
    const { backend, leaver, code } = await startWithLeaver();
    await deleteAccount(backend, { userId: leaver.id, address: "127.0.0.1" }, code);
    await expect(leaver.api.getProfile()).rejects.toThrow("accountDeleted");
    expect(tracesLeft()).toEqual(TRACES);
    const restarted = await (await createServer(backend)).ready();
    expect(tracesLeft()).toEqual([]);
    await restarted.close();
  });
});
