import { randomUUID } from "node:crypto";
import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import { preferencesSchema } from "../../validation/records/preferences";
import { openRecords } from "../store/records";
import { openSettings } from "../store/settings";
import { openStore } from "../store/store";
import { openAlarms } from "./alarms";
import { openMissed } from "./missed";
import { setPractice } from "./setPractice";

const HOUR = 3_600_000;
const WEEK = 168 * HOUR;

const createPhone = () => {
  const phone = {
    time: new Date(2027, 4, 3, 12).getTime(),
    permission: "granted" as any,
    waiting: new Map<string, number>(),
    shown: [] as string[],
    /** Time passes with the app closed, and the system shows what it holds. */
    pass: (ms: number) => {
      phone.time += ms;
      for (const [id, at] of phone.waiting)
        if (at <= phone.time && phone.waiting.delete(id)) phone.shown.push(id);
    },
  };
  const notifier: any = {
    permission: async () => phone.permission,
    waiting: async () => [...phone.waiting.keys()],
    mayHaveDropped: async () => false,
    cancel: async (id) => void phone.waiting.delete(id),
    schedule: async ({ id }, at) =>
      at === null ? phone.shown.push(id) : phone.waiting.set(id, at),
  };
  const addAccount = () => {
    const now = () => phone.time;
    const store = openStore(memoryDisk());
    const { reminders } = openRecords(store, now);
    const preferences = openSettings(store, "preferences", preferencesSchema);
    const workspace = {
      store,
      reminders,
      preferences,
      now,
      userId: randomUUID(),
      newId: randomUUID,
    };
    const open = () =>
      openAlarms({ workspace, notifier, word: ({ id }) => ({ id, title: "", body: "" }) });
    const pull = (inMs: number, id = randomUUID()) => {
      const record = { id, userId: workspace.userId, fireAt: now() + inMs, sent: false };
      reminders.put({ ...record, kind: "booking" }, { mark: "synced", editedAt: now() });
      return id;
    };
    const missed = () =>
      openMissed(store)
        .all()
        .map(({ id }) => id);
    return { ...workspace, open, pull, missed, launch: () => open().align() };
  };
  return { phone, notifier, addAccount, ...addAccount() };
};

test("one that the system showed is marked as sent, and does not fire again", async () => {
  const { phone, reminders, pull, launch } = createPhone();
  const id = pull(HOUR);
  await launch();
  expect([...phone.waiting]).toEqual([[id, phone.time + HOUR]]);
  phone.pass(2 * HOUR);
  await launch();
  await launch();
  expect(phone.shown).toEqual([id]);
  expect(reminders.unsynced()).toMatchObject([{ id, data: { sent: true } }]);
});

test("rearming sets a waiting one again, and aligning does not", async () => {
  const { notifier, pull, open } = createPhone();
  const schedule = jest.spyOn(notifier, "schedule");
  const alarms = open();
  pull(HOUR);
  await alarms.align();
  await alarms.align();
  expect(schedule).toHaveBeenCalledTimes(1);
  await alarms.rearm();
  expect(schedule).toHaveBeenCalledTimes(2);
});

test("one that the system never got, or never showed, fires once", async () => {
  const { phone, pull, launch } = createPhone();
  const stuck = pull(HOUR);
  await launch();
  phone.time += 3 * HOUR;
  const late = pull(-HOUR);
  await Promise.all([launch(), launch()]);
  phone.pass(HOUR);
  await launch();
  expect(phone.shown).toEqual([stuck, late]);
});

test("a cancelled one never fires, and a moved one fires at its new time", async () => {
  const { phone, reminders, pull, open } = createPhone();
  const [cancelled, moved] = [pull(HOUR), pull(HOUR)];
  const alarms = open();
  await alarms.align();
  reminders.forget(cancelled);
  pull(5 * HOUR, moved);
  await alarms.align();
  expect([...phone.waiting]).toEqual([[moved, phone.time + 5 * HOUR]]);
});

test("one that is cancelled while another is being shown stays cancelled", async () => {
  const { phone, notifier, reminders, pull, launch } = createPhone();
  await launch();
  phone.pass(3 * HOUR);
  const [first, second] = [pull(-2 * HOUR), pull(-HOUR)];
  notifier.schedule = async ({ id }) => {
    phone.shown.push(id);
    reminders.forget(second);
  };
  await launch();
  expect([phone.shown, reminders.get(second)]).toEqual([[first], undefined]);
});

test("signing out takes them back, and signing in again sets only those still ahead", async () => {
  const { phone, addAccount, pull, open, launch } = createPhone();
  const [, later] = [pull(HOUR), pull(5 * HOUR)];
  const alarms = open();
  await alarms.align();
  await alarms.release();
  phone.pass(2 * HOUR);
  await addAccount().launch();
  expect(phone.waiting.size).toBe(0);
  await launch();
  expect([phone.shown, [...phone.waiting.keys()]]).toEqual([[], [later]]);
});

test("a newly signed-in phone does not repeat what was due before", async () => {
  const { phone, pull, launch, missed } = createPhone();
  await launch();
  pull(-HOUR);
  await launch();
  expect([phone.shown, missed()]).toEqual([[], []]);
});

test("one that the system may have dropped shows in the app, unless the app was there", async () => {
  const { phone, notifier, pull, open, launch, missed } = createPhone();
  notifier.mayHaveDropped = async () => true;
  const [witnessed, dropped] = [pull(HOUR), pull(3 * HOUR)];
  const alarms = open();
  await alarms.align();
  phone.pass(2 * HOUR);
  await alarms.rearm();
  phone.waiting.clear();
  phone.pass(2 * HOUR);
  await launch();
  await launch();
  expect([phone.shown, missed()]).toEqual([[witnessed], [dropped]]);
});

test("what another account left with the system is cancelled", async () => {
  const { phone, addAccount, pull, launch } = createPhone();
  pull(HOUR);
  await launch();
  await addAccount().launch();
  expect(phone.waiting.size).toBe(0);
});

test("switched off, nothing fires, then or later", async () => {
  const { phone, preferences, pull, launch } = createPhone();
  pull(HOUR);
  await launch();
  preferences.update({ remindersOn: false });
  await launch();
  phone.pass(2 * HOUR);
  preferences.update({ remindersOn: true });
  await launch();
  expect(phone.shown).toEqual([]);
});

test("without the permission a due one shows in the app, and never fires late", async () => {
  const { phone, pull, launch, missed } = createPhone();
  phone.permission = "unasked";
  const id = pull(HOUR);
  await launch();
  phone.pass(2 * HOUR);
  await launch();
  phone.permission = "granted";
  await launch();
  expect([phone.shown, missed()]).toEqual([[], [id]]);
});

test("practice that was set in another time zone keeps its time on the clock", async () => {
  const { phone, reminders, userId, launch } = createPhone();
  const here = new Date(2027, 4, 3, 18).getTime();
  const abroad = { fireAt: here - 9 * HOUR, localTime: "2027-05-03T18:00", sent: false };
  const practice = { id: randomUUID(), userId, kind: "practice", ...abroad } as const;
  reminders.put(practice, { mark: "synced", editedAt: 1 });
  await launch();
  expect([[...phone.waiting.values()], reminders.unsynced()]).toEqual([[here], []]);
  phone.pass(7 * HOUR);
  await launch();
  expect([phone.shown.length, reminders.all()[0].localTime]).toEqual([1, "2027-06-28T18:00"]);
});

test("the system gets the soonest 60, and the rest as those pass", async () => {
  const { phone, pull, launch } = createPhone();
  const ids = Array.from({ length: 70 }, (_, index) => pull((70 - index) * HOUR)).reverse();
  await launch();
  expect([...phone.waiting.keys()]).toEqual(ids.slice(0, 60));
  phone.pass(10 * HOUR);
  await launch();
  expect([...phone.waiting.keys()]).toEqual(ids.slice(10));
});

test("weekly practice goes on, catches up once after weeks away, and can be ended", async () => {
  const { phone, launch, ...workspace } = createPhone();
  setPractice(workspace, { weekday: 3, time: "18:30" });
  await launch();
  phone.time += 3 * WEEK;
  await launch();
  await launch();
  expect(phone.shown).toHaveLength(1);
  expect([...phone.waiting.values()].sort()).toEqual(
    Array.from({ length: 8 }, (_, week) => new Date(2027, 4, 26 + 7 * week, 18, 30).getTime()),
  );
  setPractice(workspace, null);
  await launch();
  expect([phone.waiting.size, workspace.reminders.all()]).toEqual([0, []]);
});
