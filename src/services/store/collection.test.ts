import { buildGoal } from "../../../testing/builders/progressBuilders";
import { buildSession } from "../../../testing/builders/sessionBuilders";
import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import { amend } from "./amend";
import { openRecords } from "./records";
import { isOtherTab, openStore, StoreError } from "./store";

const NOW = 1000;
const [session, other] = [buildSession([9.4]), buildSession([8])];
const KEY = `session/${session.id}`;

const open = (disk = memoryDisk()) => {
  const store = openStore(disk);
  const records = openRecords(store, () => NOW);
  const heard = { changes: 0, edits: 0 };
  const stop = records.sessions.subscribe(() => heard.changes++);
  records.sessions.onEdit(() => heard.edits++);
  return { disk, store, heard, stop, ...records };
};

test("a list follows each change, and stays the same array in between", () => {
  const { sessions, goals, heard, stop } = open();
  sessions.save(session);
  const [all, list] = [sessions.all(), sessions.list()];
  goals.save(buildGoal());
  expect(sessions.all()).toBe(all);
  expect(sessions.list()).toBe(list);

  sessions.put(other, { mark: "synced", editedAt: 1 });
  expect(sessions.all()).toEqual([session, other]);
  expect(sessions.all()[0]).toBe(all[0]);
  stop();
  sessions.forget(other.id);
  expect([sessions.all(), sessions.unreadableIds()]).toEqual([[session], []]);
  expect(heard).toEqual({ changes: 2, edits: 1 });
});

test("a session that another tab saves is listed, and left to that tab to send", () => {
  let announce;
  const disk = { ...memoryDisk(), onOutsideChange: (listener) => (announce ??= listener) };
  const { sessions, heard } = open(disk);
  expect(sessions.all()).toEqual([]);
  open(disk).sessions.save(session);
  announce(KEY);
  expect([sessions.all(), heard]).toEqual([[session], { changes: 1, edits: 0 }]);
});

test("the screens hear of many quiet writes once, and of the next write at once", () => {
  const { store, sessions, heard } = open();
  store.quietly(() => [session, other].forEach(sessions.save));
  expect(heard.changes).toBe(0);
  store.release();
  store.release();
  sessions.delete(other.id);
  expect(heard.changes).toBe(2);
});

test("an edit is dated after the one before it, and the app's own change only just after", () => {
  const { goals } = open();
  const goal = buildGoal();
  const dateAfter = (editedAt, change) => {
    goals.put(goal, { mark: "synced", editedAt });
    change(goal);
    return goals.unsynced()[0].editedAt;
  };
  expect([dateAfter(5, goals.save), dateAfter(5000, goals.save)]).toEqual([NOW, 5001]);
  expect(dateAfter(5, () => amend(goals, goal))).toBe(6);
});

test("a mark or a rival for a record that is gone brings nothing back", () => {
  const { sessions } = open();
  sessions.mark(session.id, "parked");
  sessions.putRival(session, { editedAt: 1 });
  expect(sessions.rows()).toEqual([]);
});

test("an import spares what arrived meanwhile, is flushed, and is heard of once", async () => {
  const [checkpoint, onProgress] = [jest.fn(), jest.fn()];
  const { sessions, heard } = open(Object.assign(memoryDisk(), { checkpoint }));
  sessions.put({ ...session, note: "Pulled" }, { mark: "synced", editedAt: 1 });
  expect(sessions.all()).toHaveLength(1);
  await sessions.addAll([session, other], onProgress);
  expect(sessions.all()).toEqual([{ ...session, note: "Pulled" }, other]);
  expect(heard).toEqual({ changes: 2, edits: 1 });
  expect([checkpoint.mock.calls, onProgress.mock.lastCall]).toEqual([[[]], [2]]);
});

describe.each<[string, (row: any) => unknown]>([
  ["id", (row) => delete row.id],
  ["mark", (row) => delete row.mark],
  ["date", (row) => delete row.editedAt],
  ["note", ({ data }) => delete Object.assign(data, { nota: "" }).note],
])("a stored session that has lost its %s", (_, damage) => {
  test.each(["save", "forget"])("is reported, and its text outlasts a %s", (change) => {
    const { disk, sessions: before } = open();
    before.save(session);
    const row = JSON.parse(disk.get(KEY)!);
    damage(row);
    disk.set(KEY, JSON.stringify(row));
    const { sessions } = open(disk);
    expect([sessions.all(), sessions.unreadableIds()]).toEqual([[], [session.id]]);
    sessions[change](change === "save" ? session : session.id);
    expect([...disk.values.values()]).toContain(JSON.stringify(row));
  });
});

test("only a write that lost to another tab counts as such", () =>
  expect(
    [new StoreError("otherTab"), new StoreError("writeFailed"), undefined].map(isOtherTab),
  ).toEqual([true, false, false]));
