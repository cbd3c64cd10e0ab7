import { randomUUID } from "node:crypto";
import { buildGoal } from "../../../testing/builders/progressBuilders";
import { buildSession } from "../../../testing/builders/sessionBuilders";
import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import { ApiError } from "../api/failure";
import { openRecords } from "../store/records";
import { openStore, StoreError } from "../store/store";
import { openProgress } from "./progress";
import { openSync } from "./sync";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const CURSOR = randomUUID();
const page = (fields = {}) => ({
  changes: [],
  cursor: CURSOR,
  more: false,
  serverTime: Date.now(),
  ...fields,
});
const goalChange = (record = buildGoal(), editedAt = 1) => ({
  kind: "goal",
  id: record.id,
  editedAt,
  record,
});
const failure = (fields) => new ApiError(fields);

/** Sync with scripted answers and a clock that stands still, to show when it calls and what it keeps. */
const open = (hasAccount = true) => {
  const disk = Object.assign(memoryDisk(), { durable: jest.fn(async () => {}) });
  const store = openStore(disk);
  const [records, progress] = [openRecords(store, Date.now), openProgress(store)];
  const api: any = {
    pullChanges: jest.fn(async () => page()),
    putGoal: jest.fn(),
    putSession: jest.fn(),
  };
  const refreshProfile = async () => {};
  const sync = openSync({
    store,
    records,
    progress,
    api,
    hasAccount,
    now: Date.now,
    refreshProfile,
  });
  return { disk, progress, api, sync, ...records };
};

test("many requests make one run, and there is none after closing or without an account", async () => {
  const [{ sync, api }, alone] = [open(), open(false)];
  await Promise.all([sync.run(), sync.run(), alone.sync.run()]);
  await sync.close().then(sync.run);
  expect([api, alone.api].map(({ pullChanges }) => pullChanges.mock.calls.length)).toEqual([1, 0]);
  expect(alone.sync.state()).toMatchObject({ running: false, incomplete: false });
});

test("the status shows a run, and an incomplete log until the last page has come", async () => {
  const { sync, api } = open();
  const shown = [sync.state()];
  api.pullChanges.mockResolvedValueOnce(page({ more: true })).mockImplementationOnce(async () => {
    shown.push(sync.state());
    throw failure({ kind: "offline" });
  });
  for (let runs = 0; runs < 2; runs++) shown.push(await sync.run().then(sync.state));
  expect(shown).toMatchObject([
    { running: false, incomplete: true },
    { running: true },
    { running: false, incomplete: true, syncedAt: null, error: { failure: { kind: "offline" } } },
    { running: false, incomplete: false, syncedAt: Date.now(), error: undefined },
  ]);
});

test("a long pull redraws at its start, its first page, each second and its end", async () => {
  const { sync, api } = open();
  const redraw = jest.fn();
  sync.subscribe(redraw);
  api.pullChanges.mockImplementation(async () => {
    jest.advanceTimersByTime(250);
    return page({ more: api.pullChanges.mock.calls.length < 9 });
  });
  await sync.run();
  jest.runAllTimers();
  expect(redraw).toHaveBeenCalledTimes(5);
});

test.each([1, 3, 4])("%i failed uploads show, and hold up no later record", async (count) => {
  const { sync, api, goals } = open();
  const bad = Array.from({ length: count }, () => buildGoal());
  const good = buildGoal();
  [...bad, good].forEach(goals.save);
  api.putGoal.mockImplementation(async ({ params }) => {
    if (params.id !== good.id) throw failure({ kind: "server" });
  });
  await sync.run();
  expect(sync.state().error).toMatchObject({ failure: { kind: "server" } });
  expect(api.putGoal.mock.calls.filter(([{ params }]) => params.id === good.id)).toHaveLength(1);
});

test("a refusal does not park the edit that was made while it was on its way", async () => {
  const { sync, api, goals } = open();
  const goal = buildGoal();
  goals.save(goal);
  api.putGoal.mockImplementationOnce(async () => {
    goals.save({ ...goal, achieved: true });
    throw failure({ kind: "refused", status: 400, code: "invalid" });
  });
  await sync.run();
  expect(api.putGoal.mock.lastCall[0].body.record.achieved).toBe(true);
});

test("after a success, the next failure is tried again within two seconds, until sync is stopped", async () => {
  const { sync, api } = open();
  const pullsWithin = async (ms) => {
    api.pullChanges.mockClear();
    await jest.advanceTimersByTimeAsync(ms);
    return api.pullChanges.mock.calls.length;
  };
  const failOnce = () => api.pullChanges.mockRejectedValueOnce(new StoreError("writeFailed"));
  failOnce();
  const stop = sync.start();
  expect(await pullsWithin(60_000)).toBe(2);
  failOnce();
  await sync.run();
  expect([await pullsWithin(1499), await pullsWithin(501)]).toEqual([0, 1]);
  failOnce();
  await sync.run().then(stop);
  expect(await pullsWithin(60_000)).toBe(0);
});

test.each([
  [30_000, 0],
  [-30_001, -30_001],
])("a server %i ms ahead corrects the phone's clock by %i", async (ahead, offset) => {
  const { sync, api, progress } = open();
  api.pullChanges.mockResolvedValue(page({ serverTime: Date.now() + ahead }));
  await sync.run();
  expect(progress.get().clockOffset).toBe(offset);
});

test("a page that a full disk cut short is asked for again, and named so that a restore shows", async () => {
  const { sync, api, disk } = open();
  api.pullChanges.mockResolvedValueOnce(page({ changes: [goalChange()] }));
  disk.quota = 1000;
  await sync.run().then(sync.run);
  expect(api.pullChanges).toHaveBeenLastCalledWith({ query: { backlog: "all", seen: CURSOR } });
  expect(sync.state().error).toBeUndefined();
});

test("a page that comes after another tab has moved on is dropped", async () => {
  const { sync, api, progress, goals } = open();
  await sync.run();
  api.pullChanges.mockImplementationOnce(async () => {
    progress.update({ cursor: randomUUID() });
    return page({ changes: [goalChange()] });
  });
  await sync.run();
  expect(goals.all()).toEqual([]);
});

test("a page that another tab stored first is no failure, and the pull asks again", async () => {
  const { sync, api, disk } = open();
  api.pullChanges.mockImplementationOnce(async () => {
    disk.durable.mockRejectedValueOnce(new StoreError("otherTab"));
    return page();
  });
  await sync.run();
  expect([api.pullChanges.mock.calls.length, sync.state().error]).toEqual([2, undefined]);
});

test.each([
  ["synced", "pending"],
  ["parked", "parked"],
] as const)("an older goal from the server leaves the phone's %s one %s", async (mark, after) => {
  const { sync, api, goals } = open();
  const goal = buildGoal();
  goals.put({ ...goal, achieved: true }, { mark, editedAt: 2 });
  api.pullChanges.mockResolvedValueOnce(page({ changes: [goalChange(goal)] }));
  await sync.run();
  expect(goals.rows()).toMatchObject([{ mark: after, data: { achieved: true } }]);
});

test("a verdict stays until the server has taken its session's deletion", async () => {
  const { sync, sessions, verdicts } = open();
  const session = buildSession([9]);
  const verdict = { id: randomUUID(), sessionId: session.id, text: "Calm", createdAt: 1 };
  verdicts.put({ ...verdict, coachId: null, coachName: null }, { mark: "synced", editedAt: 1 });
  const left: number[] = [];
  for (const mark of ["pending", "synced"] as const) {
    sessions.putDeletion(session.id, { mark, editedAt: 2 });
    await sync.run();
    left.push(verdicts.all().length);
  }
  expect(left).toEqual([1, 0]);
});
