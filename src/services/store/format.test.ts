import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import type { Platform } from "../platform";
import { createServices } from "../services";
import { readFromLog } from "./readFromLog";
import format1 from "./format-1.sample.json";
import format2 from "./format-2.sample.json";
import { upgrade } from "./upgrade";

// The samples are what phones hold. Never write one anew: a change that breaks it needs an upgrade.
const sampleDisks = (sample: object, changes = {}) =>
  Object.fromEntries(
    Object.entries(sample).map(([name, values]) => [name, memoryDisk({ ...values, ...changes })]),
  );

const open = (disks) =>
  createServices({ openDisk: (name) => disks[name], now: Date.now } as unknown as Platform);

/** Runs `work` on disks that die after so many writes, and says whether they did. */
const killedAfter = (writes: number, disks, work) => {
  let left = writes;
  const mortal =
    (write) =>
    (...given) => {
      if (left-- <= 0) throw new Error("Killed");
      write(...given);
    };
  const dying = Object.entries<any>(disks).map(([name, disk]) => [
    name,
    { ...disk, set: mortal(disk.set), remove: mortal(disk.remove) },
  ]);
  try {
    work(Object.fromEntries(dying));
  } catch (error) {
    if (left >= 0) throw error;
  }
  return left < 0;
};

const expectEveryRecord = (services) => {
  expect(services.account.state.get()).toMatchObject({
    language: "de",
    profile: { name: "Shooter" },
  });
  const { sessions, verdicts, goals, badges, reminders, logbook, preferences, sync } =
    services.workspace()!;

  const [match, training] = sessions.all();
  expect(match.shots.map((shot) => shot.tenths)).toEqual([
    104, 97, 68, 109, 100, 101, 99, 102, 103, 105,
  ]);
  expect(match.shots[1]).toMatchObject({ position: { x: 125, y: -300 }, source: "plot" });
  expect(match.shots[9].at - match.shots[8].at).toBe(30_000);
  expect(match).toMatchObject({ feeling: 4, note: "Rückenwind", sighters: [{ tenths: 92 }] });
  expect(readFromLog(match, sessions.list())).toMatchObject({
    flags: ["below7", "snatch"],
    keyShotIdxs: expect.arrayContaining([2]),
  });
  expect(training.shots[0]).toMatchObject({ tenths: 100, innerTen: true, source: "voice" });
  expect(sessions.rows().map(({ mark, data }) => [mark, data?.totalTenths])).toEqual([
    ["synced", 988],
    ["pending", 180],
    ["pending", undefined],
  ]);

  expect(verdicts.all()).toMatchObject([{ sessionId: match.id, text: "Hold longer." }]);
  expect(goals.rows()).toMatchObject([{ mark: "parked", data: { targetTenths: 6205 } }]);
  expect(badges.all()).toMatchObject([{ code: "firstSession" }]);
  expect(reminders.all()).toMatchObject([{ fireAt: Date.UTC(2026, 10, 9, 17) }]);
  expect(preferences.get().leftThumb).toBe(true);
  expect(sync.state().syncedAt).not.toBeNull();
  expect(logbook.undo()).toMatchObject({ session: { shots: [{ tenths: 106 }] } });
};

test("a store in format 1 opens with every record, wherever a kill cuts its upgrade short", () => {
  let writes = 0;
  for (let killed = true; killed; writes++) {
    const disks = sampleDisks(format1);
    killed = killedAfter(writes, disks, (dying) => open(dying).workspace());
    expectEveryRecord(open(disks));
    for (const disk of Object.values(disks)) {
      expect(disk.get("format")).toBe("3");
      expect(disk.keys().filter((key) => key.startsWith("upgrad"))).toEqual([]);
      expect(disk.get("sync") ?? "").not.toContain("cursor");
    }
  }
  expect(writes).toBeGreaterThan(8);
});

test("a store in format 2 opens with every session, and replays the running one's journal", () => {
  const { sessions, logbook, preferences } = open(sampleDisks(format2)).workspace()!;
  const tenths = (shots) => shots.map((shot) => shot.tenths);
  expect(sessions.rows().map(({ mark, data }) => [mark, data?.totalTenths])).toEqual([
    ["synced", 982],
    ["pending", 370],
    ["pending", undefined],
  ]);
  const [match] = sessions.all();
  expect(tenths(match.shots)).toEqual([104, 97, 68, 109, 100, 101, 99, 102, 103, 99, 0]);
  expect([match.shots[5].estimated, match.sighters[1].sightsMoved]).toEqual([true, true]);
  expect(preferences.get().leftThumb).toBe(true);

  const { session, stage } = logbook.running()!;
  expect([stage, tenths(session.sighters)]).toEqual(["shooting", [88, 94]]);
  expect(tenths(session.shots)).toEqual([105, 101, 98, 91]);
  expect(session.shots[2]).toMatchObject({ estimated: true, sightsMoved: true });
  logbook.undo();
  logbook.undo();
  logbook.finish();
  expect(tenths(sessions.get(session.id)!.shots)).toEqual([106, 101, 98]);
});

test("a store in format 2 pulls everything again, also where clearing site data took its number", () => {
  for (const cleared of [[], ["format"]]) {
    const disks = sampleDisks(format2);
    for (const disk of Object.values(disks)) cleared.forEach(disk.remove);
    const { sync, store } = open(disks).workspace()!;
    expect(sync.state().incomplete).toBe(true);
    // By this, a server that was restored meanwhile is still noticed.
    expect(store.get("sync")).toContain('"seen"');
  }
});

test("each part converts each value once, through two kills, and spares a damaged one", () => {
  const adding = (more: number) => ({ keys: /^n\//, convert: ({ n }) => ({ n: n + more }) });
  const dropping = { keys: /^old$/, convert: () => undefined };
  const run = ({ disk }) =>
    upgrade(disk, [
      [adding(1), adding(10)],
      [adding(100), dropping],
    ]);
  const kept = { "n/bad": "{", other: '{"n":0}' };
  for (let first = 0; first < 15; first++) {
    for (let second = 0; second < 15; second++) {
      const disk = memoryDisk({
        format: "1",
        "n/a": '{"n":0}',
        "n/b": '{"n":1}',
        old: "{}",
        ...kept,
      });
      for (const writes of [first, second]) killedAfter(writes, { disk }, run);
      run({ disk });
      expect(Object.fromEntries(disk.values)).toEqual({
        format: "3",
        "n/a": '{"n":111}',
        "n/b": '{"n":112}',
        ...kept,
      });
    }
  }
});

test("a store in a newer format is refused", () => {
  expect(() => open(sampleDisks(format2, { format: "4" }))).toThrow("newerFormat");
});

test("a new store begins in the latest format, with one write", () => {
  const disk = memoryDisk();
  expect(killedAfter(1, { disk }, (dying) => upgrade(dying.disk, [[], []]))).toBe(false);
  expect(Object.fromEntries(disk.values)).toEqual({ format: "3" });
});
