import { execFileSync } from "node:child_process";
import fs, { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildSession } from "../../testing/builders/sessionBuilders";
import { signInAt } from "../../testing/drivers/accountSteps";
import { startBackend } from "../../testing/drivers/testBackend";
import { createPostgresDatabase, POSTGRES_URL } from "../../testing/drivers/testDatabase";
import { createPhone } from "../../testing/drivers/testPhone";
import { createTransport } from "../../testing/fakes/standIn";
import { backUp } from "./backup";
import { signOutAll } from "./operator";

let folder;
const undo = [];
beforeEach(() => {
  const made = (folder = mkdtempSync(join(tmpdir(), "shot-log-")));
  undo.push(() => rmSync(made, { recursive: true }));
});
afterAll(() => Promise.all(undo.map((step) => step())));

const newAddress = async (name) => {
  if (!POSTGRES_URL) return { file: join(folder, name) };
  const { url, drop } = await createPostgresDatabase();
  undo.push(drop);
  return { url };
};

const copy = (from, to) =>
  POSTGRES_URL
    ? execFileSync("pg_restore", ["--no-owner", "-d", to.url], {
        input: execFileSync("pg_dump", ["-Fc", from.url]),
      })
    : backUp(from, to.file);

const statusOf = async ({ server }, { headers }) =>
  (await server.inject({ url: "/me", headers })).statusCode;

test("after a restore everyone signs in again and loses nothing, and a restart signs nobody out", async () => {
  const [livePlace, restoredPlace] = [await newAddress("live"), await newAddress("restored")];
  const live = await startBackend({}, livePlace);
  const stolen = await live.addUser();
  expect(await statusOf(await startBackend({}, livePlace), stolen)).toBe(200);
  const phone = createPhone(live);
  const { api, sessions, sync } = (await phone.signIn(stolen.email)).workspace()!;
  const log = (score) => (sessions.save(buildSession([score], { userId: stolen.id })), sync.run());
  await log(9);
  await api.requestDeletionCode();
  copy(livePlace, restoredPlace);
  await api.signOutOthers();
  await log(10);

  const restored = await startBackend({}, restoredPlace);
  expect(await statusOf(restored, stolen)).toBe(401);
  expect(await restored.db.selectFrom("codes").selectAll().execute()).toEqual([]);
  phone.platform.transport = createTransport(restored.server).transport;
  const services = phone.launch();
  await services.workspace()!.sync.run();
  expect(services.account.state.get().expired).toBe(true);
  const again = await signInAt(services, restored, stolen.email);
  await startBackend({}, restoredPlace);
  await again.sync.run();
  expect((await again.api.listSessions({ query: {} })).items).toHaveLength(2);
});

test("the operator can sign everyone out", async () => {
  const backend = await startBackend();
  const user = await backend.addUser();
  await signOutAll(backend.db);
  expect(await statusOf(backend, user)).toBe(401);
});

test("a backup has its name only once it is on the disk, and a failed one blocks no other", async () => {
  const [database, file] = [{ file: join(folder, "live") }, join(folder, "backup")];
  await (await startBackend({}, database)).close();
  let namedEarly;
  jest.spyOn(fs, "fsyncSync").mockImplementationOnce(() => {
    namedEarly = existsSync(file);
    throw new Error("No space left on device");
  });
  expect(() => backUp(database, file)).toThrow("Cannot copy");
  expect([namedEarly, readdirSync(folder)]).toEqual([false, ["live"]]);
  backUp(database, file);
  expect(readdirSync(folder)).toEqual(["backup", "live"]);
});
