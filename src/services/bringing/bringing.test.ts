import { buildGoal } from "../../../testing/builders/progressBuilders";
import { buildSession, shotInput } from "../../../testing/builders/sessionBuilders";
import { goSolo, signInAt, startRunning } from "../../../testing/drivers/accountSteps";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { createTransport } from "../../../testing/fakes/standIn";
import { setPractice } from "../reminders/setPractice";
import { openBringing } from "./bringing";

const EMAIL = "kim@example.org";
const MOVED = "https://moved.example.org";
const DAY = 86_400_000;

const start = async () => {
  const backend = await startBackend();
  const phone = createPhone(backend);
  // Nobody waits for this call, which would outlive the test's server.
  phone.network.fault = (call) => (call.endsWith("/sign-out") ? "offline" : undefined);
  const app = {
    backend,
    phone,
    services: phone.launch(),
    kill: () => (app.services = phone.launch()).workspace()!,
    signIn: async (email = EMAIL, url?: string) => {
      const workspace = await signInAt(app.services, app.backend, email, url);
      await workspace.sync.run();
      return workspace;
    },
    wipeServer: async () => {
      app.backend = await startBackend();
      phone.platform.transport = createTransport(app.backend.server).transport;
      await app.kill().sync.run();
    },
    bringing: () => openBringing(app.services, app.services.workspace()!),
    bring: async () => {
      await app.bringing().bring();
      await app.services.workspace()!.sync.run();
    },
    totalsOnServer: async () =>
      (await app.backend.db.selectFrom("sessions").select("totalTenths").execute())
        .map((row) => row.totalTenths)
        .sort((a, b) => a - b),
  };
  return app;
};

const log = ({ sessions, userId }, scores, fields = {}) => {
  const session = buildSession(scores, { userId, ...fields });
  sessions.save(session);
  return session;
};

/** A synced session, one that is not, and a running one. */
const startWithAccount = async () => {
  const app = await start();
  const old = await app.signIn();
  const synced = log(old, [8, 8]);
  await old.sync.run();
  log(old, [9]);
  startRunning(old, 10.1);
  return Object.assign(app, { old, synced });
};

test("sessions, goals and settings without an account move in once, and deleted ones do not", async () => {
  const app = await start();
  const solo = await goSolo(app.services);
  log(solo, [9], { startedAt: 3 * DAY });
  log(solo, [8], { startedAt: DAY });
  solo.sessions.delete(log(solo, [7], { startedAt: 0 }).id);
  solo.goals.save(buildGoal({ userId: solo.userId }));
  solo.preferences.update({ leftThumb: true });
  setPractice(solo, { weekday: 2, time: "18:00" });
  const reminders = solo.reminders.all().length;

  const own = await app.signIn();
  expect(app.bringing().offer()).toEqual({ sessions: 2, goals: 1, span: [DAY, 3 * DAY] });
  expect(await app.totalsOnServer()).toEqual([]);
  await app.bring();
  await app.bring();
  expect(await app.totalsOnServer()).toEqual([80, 90]);
  expect([own.sessions, own.goals, own.reminders].flatMap((each) => each.unsynced())).toEqual([]);
  expect([own.goals.all().length, own.reminders.all().length]).toEqual([1, reminders]);
  expect(own.preferences.get().leftThumb).toBe(true);

  await app.services.account.signOut();
  expect((await goSolo(app.services)).sessions.rows()).toEqual([]);
});

test("a kill at any write of the move loses nothing and makes no doubles", async () => {
  const app = await start();
  const solo = await goSolo(app.services);
  for (const score of [7, 8, 9]) log(solo, [score]);
  const running = startRunning(solo, 10.1, 10.2);
  await app.signIn();
  const { phone } = app;
  const before = [...phone.disks].map(([name, disk]) => [name, new Map(disk.values)] as const);
  const { openDisk, wipeDisk } = phone.platform;

  for (let writes = 0, killed = true; killed; writes++) {
    for (const [name, values] of before) {
      wipeDisk(name);
      values.forEach((value, key) => openDisk(name).set(key, value));
    }
    let left = Infinity;
    const mortal =
      (write) =>
      (...given) => {
        if (left-- <= 0) throw new Error("Killed");
        return write(...given);
      };
    phone.platform.wipeDisk = mortal(wipeDisk);
    phone.platform.openDisk = (name) => {
      const disk = openDisk(name);
      return { ...disk, set: mortal(disk.set), remove: mortal(disk.remove) };
    };
    app.kill();
    left = writes;
    killed = await app
      .bringing()
      .bring()
      .then(
        () => false,
        () => true,
      );
    left = Infinity;
    const own = app.kill();
    expect(app.services.account.state.get().offer === "settled").toBe(!killed);
    await app.bringing().bring();
    expect(own.sessions.all().map(({ shots }) => shots[0].tenths)).toEqual([70, 80, 90]);
    expect(own.logbook.running()?.session).toEqual({ ...running, userId: own.userId });
    expect(phone.platform.diskNames().sort()).toEqual([own.name, "device"].sort());
  }
  await app.services.workspace()!.sync.run();
  expect(await app.totalsOnServer()).toEqual([70, 80, 90]);
});

test("where the disk does not take the copy, the original stays", async () => {
  const app = await start();
  log(await goSolo(app.services), [9]);
  const own = await app.signIn();
  const disk = app.phone.disks.get(own.name)!;
  const durable = async () => {
    if (own.sessions.rows().length > 0) throw new Error("Over quota");
  };
  Object.assign(disk, { durable });
  await expect(app.bringing().bring()).rejects.toThrow("Over quota");
  await app.services.account.signOut();
  expect((await goSolo(app.services)).sessions.all()).toHaveLength(1);
});

test.each([
  ["still signed in", false],
  ["after signing out", true],
])("at a moved server, %s, the unsynced and the running session follow", async (_, signOut) => {
  const app = await startWithAccount();
  if (signOut) await app.services.account.signOut();
  const own = await app.signIn(EMAIL, MOVED);
  expect(app.bringing().offer()?.sessions).toBe(2);
  await app.bring();
  expect(own.logbook.finish().fault).toBeUndefined();
  await own.sync.run();
  expect(await app.totalsOnServer()).toEqual([90, 101, 160]);

  const back = await app.signIn();
  expect(back.sessions.all()).toHaveLength(3);
});

test("a moved server gets the deletions that waited, and a session deleted since stays so", async () => {
  const app = await startWithAccount();
  const other = log(app.old, [5]);
  await app.old.sync.run();
  app.old.sessions.delete(app.synced.id);
  const own = await app.signIn(EMAIL, MOVED);
  own.sessions.delete(other.id);
  expect(app.bringing().offer()?.sessions).toBe(1);
  await app.bring();
  expect(await app.totalsOnServer()).toEqual([90]);
});

test.each([
  ["has gone up", true],
  ["waits too", false],
])("a correction left at the old address merges with a later one that %s", async (_, sent) => {
  const app = await startWithAccount();
  const { id } = app.synced;
  const correct = ({ logbook }, index, score) =>
    logbook.change(id, { list: "shots", index, remove: 1, insert: [shotInput(score)] });
  correct(app.old, 0, 9.1);
  app.backend.clock.offset += 1000;
  const own = await app.signIn(EMAIL, MOVED);
  correct(own, 1, 9.2);
  if (sent) await own.sync.run();
  await app.bring();
  expect(own.sessions.get(id)?.shots.map((shot) => shot.tenths)).toEqual([91, 92]);
  expect(await app.totalsOnServer()).toEqual([90, 183]);
});

test.each(["old", "new"])(
  "a shot added at the %s address outlives a deletion at the other",
  async (place) => {
    const app = await startWithAccount();
    const { id } = app.synced;
    const own = await app.signIn(EMAIL, MOVED);
    const [adding, deleting] = place === "old" ? [app.old, own] : [own, app.old];
    adding.logbook.change(id, { list: "shots", index: 2, remove: 0, insert: [shotInput(7)] });
    deleting.sessions.delete(id);
    await app.bring();
    expect(await app.totalsOnServer()).toEqual([90, 230]);
  },
);

test("two versions that wait for a choice both come along", async () => {
  const app = await startWithAccount();
  const { sessions, now } = app.old;
  const full = log(app.old, Array(10).fill(5));
  const withLast = (id) => ({ ...full, shots: [...full.shots.slice(1), { ...full.shots[0], id }] });
  const [{ editedAt }, at] = [sessions.row(full.id)!, now() + 1000];
  const dated = (id) => ({
    editedAt: at,
    edits: { "*": editedAt, [full.shots[0].id]: at, [id]: at },
  });
  sessions.put(withLast(101), { ...dated(101), mark: "pending" });
  sessions.putRival(withLast(102), dated(102));
  const own = await app.wipeServer().then(() => app.signIn());
  await app.bringing().bring();
  expect(own.sessions.get(full.id)?.shots.at(-1)?.id).toBe(101);
  expect(own.sessions.row(full.id)?.rival?.data.userId).toBe(own.userId);
});

test("a store that the first release left under an old address is found", async () => {
  const app = await startWithAccount();
  await app.signIn(EMAIL, MOVED);
  const device = app.phone.disks.get("device")!;
  const { language, serverUrl, profile, expired } = JSON.parse(device.get("account")!);
  device.set("account", JSON.stringify({ language, serverUrl, profile, expired }));
  app.kill();
  expect(app.services.account.state.get().offer).toBe("due");
  expect(app.bringing().offer()?.sessions).toBe(2);
});

test("a second running session comes over as finished", async () => {
  const app = await startWithAccount();
  const own = await app.signIn(EMAIL, MOVED);
  const { id } = startRunning(own, 5);
  await app.bring();
  expect(own.logbook.running()?.session.id).toBe(id);
  expect(await app.totalsOnServer()).toEqual([90, 101, 160]);
});

test("a damaged session's text comes along", async () => {
  const app = await startWithAccount();
  app.old.store.set(`session/${app.synced.id}`, '{"half');
  const own = await app.signIn(EMAIL, MOVED);
  await app.bring();
  expect([...app.phone.disks.get(own.name)!.values.values()]).toContain('{"half');
});

describe("after the server is wiped", () => {
  test("everything is offered to the new account, and goes up only when brought", async () => {
    const app = await startWithAccount();
    await app.wipeServer();
    expect(app.services.account.state.get().expired).toBe(true);
    const own = await app.signIn();
    expect(own.userId).not.toBe(app.old.userId);
    expect([app.bringing().offer()?.sessions, await app.totalsOnServer()]).toEqual([3, []]);
    await app.bring();
    expect(await app.totalsOnServer()).toEqual([90, 160]);
    expect(own.logbook.running()?.session.userId).toBe(own.userId);
  });

  test("a declined offer outlasts a second wipe, and a sign-out from the account", async () => {
    const app = await startWithAccount();
    for (let wipes = 0; wipes < 2; wipes++) {
      await app.wipeServer();
      await app.signIn();
    }
    await app.services.account.signOut();
    await app.signIn();
    expect(app.bringing().offer()?.sessions).toBe(3);
  });

  test("another email is offered nothing, and leaves the offer to its owner", async () => {
    const app = await startWithAccount();
    await app.wipeServer();
    await app.signIn("other@example.org");
    expect(app.bringing().hasSources()).toBe(false);
    await app.services.account.signOut();
    await app.signIn();
    expect(app.bringing().offer()?.sessions).toBe(3);
  });
});

test.each([0, 1])(
  "once its owner signs out, an email opens nothing (%i wipes before)",
  async (wipes) => {
    const app = await startWithAccount();
    if (wipes) await app.wipeServer().then(() => app.signIn());
    await app.services.account.signOut();
    const strangers = await startBackend();
    app.phone.platform.transport = createTransport(strangers.server).transport;
    app.kill();
    await signInAt(app.services, strangers, EMAIL, MOVED);
    expect(app.bringing().hasSources()).toBe(false);
  },
);
