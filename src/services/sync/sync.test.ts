import { randomUUID } from "node:crypto";
import { recordChange } from "../../../backend/sync/recordChange";
import { dropReminders, putReminders } from "../../../backend/sync/reminders";
import { buildHistory, buildSession, shotInput } from "../../../testing/builders/sessionBuilders";
import { backUpRecords } from "../../../testing/drivers/recordsBackup";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { SYNC_LIMITS } from "../../validation/records/edits";

const HOUR = 3_600_000;
const PLAN = {
  discipline: "rifle",
  type: "training",
  plannedShots: 10,
  decimal: true,
  hand: "right",
} as const;

const start = async () => {
  const backend = await startBackend();
  const user = await backend.addUser();
  const addPhone = async () => {
    const phone = createPhone(backend);
    const clock = { error: 0 };
    phone.platform.now = () => backend.now() + clock.error;
    const services = await phone.signIn(user.email);
    const workspace = services.workspace()!;
    return { ...phone, ...workspace, services, clock, disk: phone.disks.get(workspace.name)! };
  };
  const newSession = (fields = {}) =>
    buildSession([10.4, [1.25, -3]], { userId: user.id, ...fields });
  const upload = async (sessions) => {
    for (const record of sessions)
      await user.api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
  };
  const onServer = async () => (await user.api.listSessions({ query: {} })).items;
  return { backend, user, addPhone, a: await addPhone(), newSession, upload, onServer };
};

const runAll = async (...phones) => {
  for (const phone of phones) await phone.sync.run();
};

const addVerdict = async (backend, session, coachId) => {
  const verdict = { id: randomUUID(), sessionId: session.id, coachId, text: "Calm", createdAt: 5 };
  await backend.db.insertInto("verdicts").values(verdict).execute();
  const key = { userId: session.userId, kind: "verdict", recordId: verdict.id } as const;
  await recordChange(backend.db, { ...key, editedAt: 5 });
  return verdict;
};

afterEach(() => jest.useRealTimers());

test("a fresh install gets the same sessions, positions, reads, goals, badges and reminders", async () => {
  const { user, a, addPhone, newSession } = await start();
  const sighters = [{ ...newSession().shots[1], id: 9 }];
  const sessions = [...buildHistory(45, user.id), newSession({ sighters, note: "Ünï 🎯\n'" })];
  sessions.forEach(a.sessions.save);
  a.goals.save({
    id: randomUUID(),
    userId: user.id,
    metric: "total",
    discipline: "rifle",
    decimal: true,
    shotCount: 60,
    targetTenths: 6205,
    from: "2026-01-01",
    deadline: "2026-06-30",
    achieved: false,
  });
  a.badges.save({ userId: user.id, code: "firstSession", earnedAt: 7 });
  a.reminders.save({
    id: randomUUID(),
    userId: user.id,
    kind: "practice",
    fireAt: 9,
    localTime: "2026-06-03T19:30",
    sent: false,
  });
  const kinds = ["goals", "badges", "reminders"] as const;
  const saved = kinds.map((kind) => a[kind].all());
  const b = await addPhone();
  await runAll(a, b);

  expect(new Set(b.sessions.all())).toEqual(new Set(sessions));
  expect(kinds.map((kind) => b[kind].all())).toEqual(saved);
  expect(a.sessions.unsynced()).toEqual([]);

  for (const kind of kinds) b[kind].delete(b[kind].list()[0].id);
  await runAll(b, a);
  expect(kinds.map((kind) => a[kind].all())).toEqual([[], [], []]);
  a.badges.save(saved[1][0] as any);
  await runAll(a, b);
  expect(b.badges.all()).toEqual(saved[1]);
});

test("a second account on the phone sees and uploads nothing of the first's, which waits", async () => {
  const { backend, user, a, newSession, onServer } = await start();
  a.sessions.save(newSession());
  await a.services.account.signOut();
  const other = await backend.addUser();
  const second = (await a.signIn(other.email)).workspace()!;
  await runAll(second, a);
  expect(second.sessions.all()).toEqual([]);
  expect(await backend.db.selectFrom("sessions").selectAll().execute()).toEqual([]);

  await runAll((await a.signIn(user.email)).workspace());
  expect(await onServer()).toHaveLength(1);
});

test("an edit made while its upload is in flight is sent too", async () => {
  const { a, newSession, onServer } = await start();
  const session = newSession();
  a.sessions.save(session);
  a.network.beforeReply = (call) => {
    if (!call.startsWith("PUT")) return;
    a.network.beforeReply = undefined;
    a.sessions.save({ ...session, note: "later" });
  };
  await a.sync.run();
  expect(await onServer()).toMatchObject([{ note: "later" }]);
  expect(a.sessions.unsynced()).toEqual([]);
});

test.each([
  ["ahead", 1e12],
  ["behind", -1e12],
])("the later edit wins although one phone's clock is decades %s", async (_, error) => {
  const { backend, a, addPhone, newSession } = await start();
  const b = await addPhone();
  b.clock.error = error;
  const session = newSession();
  a.sessions.save(session);
  await runAll(a, b);
  for (const [first, second, later] of [
    [a, b, 2],
    [b, a, 3],
  ] as const) {
    backend.clock.offset += 60_000;
    first.sessions.save({ ...session, feeling: 1 });
    backend.clock.offset += 60_000;
    second.sessions.save({ ...session, feeling: later });
    await runAll(second, first, second);
    expect([a, b].map((phone) => phone.sessions.get(session.id)!.feeling)).toEqual([later, later]);
  }
});

test("an answer that reaches the app after hours asleep does not set its clock back", async () => {
  const { backend, a, newSession } = await start();
  a.network.beforeReply = (call) => call.includes("/changes") && (backend.clock.offset += 5 * HOUR);
  await a.sync.run();
  a.sessions.save(newSession());
  expect(backend.now() - a.sessions.list()[0].editedAt).toBeLessThan(HOUR);
});

test("a wrong clock is allowed for from the first page of a pull that never ends", async () => {
  const { backend, user, a, newSession, upload } = await start();
  await upload(buildHistory(25, user.id));
  a.clock.error = 5 * HOUR;
  a.network.fault = (call) => (call.includes("cursor=") ? "offline" : undefined);
  await a.sync.run();
  const session = newSession();
  a.sessions.save(session);
  expect(a.sessions.row(session.id)!.editedAt - backend.now()).toBeLessThan(HOUR);
});

test("a full account's session is parked with the reason, the rest go on, and it can be sent again", async () => {
  const { backend, a, newSession, upload, onServer } = await start();
  const [refused, old] = [newSession(), newSession()];
  await upload([old]);
  await a.sync.run();
  await backend.db.updateTable("users").set({ storedBytes: SYNC_LIMITS.bytes }).execute();
  a.sessions.save(refused);
  await a.sync.run();
  a.sessions.delete(old.id);
  await a.sync.run();
  expect(a.launch().workspace()!.sessions.unsynced()).toMatchObject([
    { id: refused.id, mark: "parked", refusal: "accountFull" },
  ]);
  expect(await onServer()).toEqual([]);

  await backend.db.updateTable("users").set({ storedBytes: 0 }).execute();
  a.sync.unpark();
  await a.sync.run();
  expect(await onServer()).toMatchObject([{ id: refused.id }]);
});

test.each([
  [413, "parked", undefined],
  [403, "pending", "server"],
  [500, "pending", "server"],
])(
  "six uploads that a proxy answers with a %i page hold up nothing",
  async (status, mark, error) => {
    const { a, newSession, upload } = await start();
    const failing = Array.from({ length: 6 }, () => newSession());
    [...failing, newSession()].forEach(a.sessions.save);
    await upload([newSession()]);
    a.network.fault = (call) =>
      failing.some(({ id }) => call.includes(id)) ? { status } : undefined;
    await a.sync.run();
    expect(a.sessions.unsynced()).toMatchObject(failing.map(({ id }) => ({ id, mark })));
    expect(a.sessions.list()).toHaveLength(8);
    expect((a.sync.state().error as any)?.failure.kind).toBe(error);
  },
);

test("a server that is down is not sent the whole queue", async () => {
  const { a, newSession } = await start();
  Array.from({ length: 20 }, () => newSession()).forEach(a.sessions.save);
  a.network.fault = { status: 503 };
  await a.sync.run();
  expect(a.network.calls.filter((call) => call.startsWith("PUT"))).toHaveLength(4);
});

test("a history arrives newest first, each session once, with what changes meanwhile", async () => {
  const { user, a, newSession, upload } = await start();
  // Uploaded out of order, and three to each start.
  const history = Array.from({ length: 42 }, (_, at) => newSession({ startedAt: (at * 5) % 14 }));
  await upload(history);
  const gone = Array.from({ length: 15 }, () => randomUUID());
  for (const id of gone) await user.api.deleteSession({ params: { id }, query: {} });
  const moved = { ...history[0], startedAt: 99 };
  a.network.beforeReply = async (call) => {
    if (!call.includes("/changes")) return;
    a.network.beforeReply = undefined;
    await user.api.putSession({ params: { id: moved.id }, body: { editedAt: 2, record: moved } });
  };
  const arrived: number[] = [];
  a.store.watch((key) => {
    if (key.startsWith("session/")) arrived.push(a.sessions.get(key.slice(8))?.startedAt ?? -1);
  });
  await a.sync.run();
  const newestFirst = history
    .slice(1)
    .map(({ startedAt }) => startedAt)
    .sort((x, y) => y - x);
  expect(arrived).toEqual([...newestFirst, ...gone.map(() => -1), 99]);
});

test("a retry does not send again what the server has acknowledged", async () => {
  const { a, newSession } = await start();
  a.sessions.save(newSession());
  a.network.fault = (call) => (call.includes("/changes") ? "timeout" : undefined);
  await a.sync.run();
  a.network.fault = undefined;
  await a.sync.run();
  expect(a.network.calls.filter((call) => call.startsWith("PUT"))).toHaveLength(1);
  expect(a.sessions.unsynced()).toEqual([]);
});

test("once started, an edit runs sync, failures back off, and a 401 waits for sign-in", async () => {
  const { a, newSession } = await start();
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "performance"] });
  const uploadsWithin = async (ms: number) => {
    a.network.calls.length = 0;
    await jest.advanceTimersByTimeAsync(ms);
    return a.network.calls.filter((call) => call.startsWith("PUT")).length;
  };
  a.network.fault = "offline";
  const stop = a.sync.start();
  await uploadsWithin(1);
  a.sessions.save(newSession());
  expect(await uploadsWithin(1)).toBe(1);
  expect(await uploadsWithin(62_000)).toBe(4);

  a.network.fault = { status: 429, code: "tooManyCodes" };
  expect(await uploadsWithin(3_600_000)).toBeGreaterThan(11);
  a.network.fault = { status: 401, code: "signedOut" };
  expect(await uploadsWithin(3_600_000)).toBe(1);
  expect(a.services.account.state.get().expired).toBe(true);
  expect(a.sessions.unsynced()).toMatchObject([{ mark: "pending" }]);

  stop();
  a.sessions.save(newSession());
  expect(await uploadsWithin(1000)).toBe(0);
});

test("a history too large for the disk leaves room to log, and the rest comes once there is space", async () => {
  const { user, a, upload } = await start();
  await upload(buildHistory(70, user.id));
  a.disk.quota = 120_000;
  await a.sync.run();
  expect(a.sync.state().error).toMatchObject({ reason: "writeFailed" });
  expect(a.sessions.list().length).toBeLessThan(70);

  a.logbook.start({ ...PLAN, plannedShots: 60 });
  for (let shot = 0; shot < 60; shot++)
    expect(a.logbook.add([shotInput([1, 2])]).fault).toBeUndefined();
  expect(a.logbook.finish().fault).toBeUndefined();

  a.disk.quota = Infinity;
  await a.sync.run();
  expect(a.sessions.list()).toHaveLength(71);
  expect(a.sessions.unsynced()).toEqual([]);
});

test("a kill while a page is being stored does not take the room kept for logging", async () => {
  const { user, a, upload } = await start();
  await upload(buildHistory(5, user.id));
  a.disk.quota = 66_000;
  jest.spyOn(a.disk, "remove").mockImplementationOnce(() => {});
  await a.sync.run();

  const { logbook } = a.launch().workspace()!;
  logbook.start({ ...PLAN, plannedShots: 60 });
  expect(logbook.add(Array(60).fill(shotInput([1, 2]))).fault).toBeUndefined();
});

test("an unreadable row is set aside and pulled again; one that the server lacks is sought once", async () => {
  const { a, newSession } = await start();
  const session = newSession();
  a.sessions.save(session);
  await a.sync.run();
  const { data, ...stamp } = a.sessions.rows()[0];
  a.disk.values.set(`session/${session.id}`, "{torn").set(`session/${randomUUID()}`, "{lost");
  const short = JSON.stringify({ ...stamp, data: { ...data, totalTenths: undefined } });
  a.disk.values.set(`session/${randomUUID()}`, short);
  const relaunched = a.launch().workspace()!;
  await relaunched.sync.run();
  expect(relaunched.sessions.all()).toEqual([session]);
  expect([...a.disk.values.values()]).toEqual(expect.arrayContaining(["{torn", "{lost"]));

  a.network.calls.length = 0;
  await relaunched.sync.run();
  expect(a.network.calls.filter((call) => call.includes("/changes"))).toEqual([
    expect.stringContaining("cursor="),
  ]);
});

test("a server restored from an older backup gets back its lost sessions, edits and deletions", async () => {
  const { backend, user, a, newSession, upload, onServer } = await start();
  const [edited, deleted, added] = [1, 2, 3].map((startedAt) => newSession({ startedAt }));
  [edited, deleted].forEach(a.sessions.save);
  await a.sync.run();
  const restore = await backUpRecords(backend.db, user.id);
  a.sessions.save({ ...edited, note: "after" });
  a.sessions.delete(deleted.id);
  a.sessions.save(added);
  await a.sync.run();

  await restore();
  // Another phone takes the count of changes past where this one was.
  await upload([4, 5, 6, 7].map((startedAt) => newSession({ startedAt })));
  await a.sync.run();
  const kept = await onServer();
  expect(kept.map(({ startedAt }) => startedAt)).toEqual([7, 6, 5, 4, 3, 1]);
  expect(kept[5].note).toBe("after");
  expect(a.sessions.list()).toHaveLength(6);
});

test("a slow page in one browser tab does not undo what another tab has synced", async () => {
  const { a, newSession, upload } = await start();
  const session = newSession();
  await upload([session]);
  const otherTab = a.launch().workspace()!;
  a.network.beforeReply = async (call) => {
    if (!call.includes("/changes")) return;
    a.network.beforeReply = undefined;
    await otherTab.sync.run();
    otherTab.sessions.save({ ...session, note: "other tab" });
    await otherTab.sync.run();
  };
  await a.sync.run();
  expect(a.sessions.row(session.id)).toMatchObject({ mark: "synced", data: { note: "other tab" } });
});

test("a running slot that outlived Finish stays finished after the session is deleted", async () => {
  const { a } = await start();
  a.logbook.start(PLAN);
  a.logbook.add([shotInput(9.9)]);
  const slot = a.disk.get("running")!;
  a.logbook.finish();
  a.disk.set("running", slot);
  a.sessions.delete(a.sessions.list()[0].id);
  await a.sync.run();
  expect(a.launch().workspace()!.logbook.running()).toBeUndefined();
});

test("a long pull redraws the screens a few times, not for each record", async () => {
  const { a, newSession, upload } = await start();
  await upload(Array.from({ length: 100 }, () => newSession()));
  const counts: number[] = [];
  a.sessions.subscribe(() => counts.push(a.sessions.list().length));
  await a.sync.run();
  await new Promise((resolve) => setTimeout(resolve));
  expect(counts.length).toBeLessThanOrEqual(5);
  expect(counts.at(-1)).toBe(100);
});

test("a verdict comes down, loses the name of a deleted coach, and goes with its session", async () => {
  const { backend, a, addPhone, newSession, upload } = await start();
  const coach = await backend.addUser("Coach");
  const session = newSession();
  await upload([session]);
  const verdict = await addVerdict(backend, session, coach.id);
  const b = await addPhone();
  await runAll(a, b);
  expect(a.verdicts.all()).toEqual([{ ...verdict, coachName: "Coach" }]);

  await coach.api.requestCode({ body: { email: coach.email } });
  await coach.api.deleteAccount({ body: { code: backend.codes.get(coach.email)! } });
  await a.sync.run();
  expect(a.verdicts.all()).toEqual([{ ...verdict, coachId: null, coachName: null }]);

  a.sessions.delete(session.id);
  await runAll(a, b);
  expect([a.verdicts.all(), b.verdicts.all()]).toEqual([[], []]);
});

test("the server's reminder can be marked sent, but a late mark neither revives nor silences it", async () => {
  const { backend, user, a } = await start();
  const { db, now } = backend;
  const id = randomUUID();
  const reminder = { id, userId: user.id, kind: "booking", fireAt: 1000, sent: false } as const;
  const markSent = (fireAt: number) => {
    a.clock.error += 1e9;
    a.reminders.save({ ...reminder, fireAt, sent: true });
  };
  const afterSync = () => a.sync.run().then(() => a.reminders.rows());

  await putReminders(db, [reminder], now());
  await a.sync.run();
  await dropReminders(db, [id], now());
  markSent(1000);
  expect(await afterSync()).toMatchObject([{ mark: "synced", data: null }]);

  await putReminders(db, [reminder], now());
  expect(await afterSync()).toMatchObject([{ data: reminder }]);

  await putReminders(db, [{ ...reminder, fireAt: 2000 }], now());
  markSent(1000);
  expect(await afterSync()).toMatchObject([
    { mark: "synced", data: { fireAt: 2000, sent: false } },
  ]);

  await putReminders(db, [{ ...reminder, id: randomUUID(), fireAt: 2000 }], now());
  markSent(2000);
  expect(await afterSync()).toMatchObject([
    { mark: "synced", data: { sent: true } },
    { data: { sent: false } },
  ]);
});

test("a run refreshes the profile, also when the records cannot sync", async () => {
  const { backend, user, a } = await start();
  await backend.addClub({ [user.id]: "coach" });
  a.network.fault = (call) => (call.includes("/changes") ? { status: 500 } : undefined);
  await a.sync.run();
  expect(a.services.account.state.get().profile!.role).toBe("coach");
});
