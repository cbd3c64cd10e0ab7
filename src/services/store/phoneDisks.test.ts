import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { buildSession, shotInput } from "../../../testing/builders/sessionBuilders";
import { signInAt, startRunning } from "../../../testing/drivers/accountSteps";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { mmkvFiles } from "../../../testing/fakes/mmkvFiles";
import { absorb } from "../bringing/bringing";
import { openHolding } from "../bringing/holding";
import { IDLE_MS, openPhoneDisks } from "./phoneDisks";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const [MINE, OTHER] = [`${randomUUID()}@phone`, `${randomUUID()}@server`];

const launch = (phone) => {
  jest.clearAllTimers();
  const platform: any = { ...openPhoneDisks(phone.open), now: Date.now, newId: randomUUID };
  return { platform, open: (name = MINE): any => openHolding(platform, name) };
};
const afterCut = (phone) => {
  phone.cutPower();
  return launch(phone);
};

/** Says whether the phone stopped before `work` was done. */
const stoppedAfter = async (steps: number, phone, work) => {
  phone.stepsLeft = steps;
  try {
    await work();
  } catch (error) {
    if (phone.stepsLeft >= 0) throw error;
  }
  const stopped = phone.stepsLeft < 0;
  phone.stepsLeft = Infinity;
  return stopped;
};

/** Cuts the power at each step of the work that `prepare` gives, and once after it. */
const atEveryStep = async (prepare, check) => {
  let steps = 0;
  for (let stopped = true; stopped; steps++) {
    const phone = mmkvFiles(steps);
    stopped = await stoppedAfter(steps, phone, prepare(launch(phone), phone));
    check(afterCut(phone), stopped);
  }
  expect(steps).toBeGreaterThan(8);
};

const logSession = (holding, ...scores) => {
  startRunning(holding, ...scores);
  holding.logbook.finish();
};
const totals = ({ sessions }) => sessions.list().map((row) => row.data.totalTenths);
const contentOf = (disk) =>
  JSON.stringify(
    disk
      .keys()
      .sort()
      .map((key) => [key, disk.get(key)]),
  );

test("through any kills and cuts, a store opens as it once was, and no earlier than its last checkpoint", () => {
  const key = fc.constantFrom("a", "b", "c", "d");
  const value = fc.nat(9000).map((length) => `${length}`.padEnd(length));
  const call = fc.oneof(
    fc.tuple(fc.constant("set"), key, value),
    fc.tuple(fc.constant("remove"), key),
    fc.tuple(
      fc.constant("setAll"),
      fc.array(fc.tuple(key, value)).map((all) => new Map(all)),
    ),
    fc.tuple(fc.constantFrom("checkpoint", "scrub")),
  );
  const run = fc.record({ calls: fc.array(call), steps: fc.nat(45), cut: fc.boolean() });
  return fc.assert(
    fc.asyncProperty(fc.nat(), fc.array(run, { minLength: 3 }), async (seed, runs) => {
      const phone = mmkvFiles(seed);
      const fresh = launch(phone).platform.openDisk(MINE);
      fresh.set("a", "");
      fresh.checkpoint();
      let allowed = [contentOf(fresh)];
      for (const { calls, steps, cut } of [...runs, { calls: [], steps: Infinity, cut: false }]) {
        await stoppedAfter(steps, phone, () => {
          const disk = launch(phone).platform.openDisk(MINE);
          expect(allowed.includes(contentOf(disk))).toBe(true);
          for (const [name, first, second] of calls as any[]) {
            const next = new Map<string, string>(JSON.parse(contentOf(disk)));
            if (name === "set") next.set(first, second);
            if (name === "remove") next.delete(first);
            if (name === "setAll") first.forEach((text, each) => next.set(each, text));
            allowed.push(JSON.stringify([...next].sort()));
            disk[name](first, second);
            if (phone.stepsLeft < 0) return;
            if (name === "checkpoint") allowed = allowed.slice(-1);
          }
        });
        if (cut) phone.cutPower();
      }
    }),
    { numRuns: 300 },
  );
});

test("a cut during Finish spares the history and the session, and one after it finds it finished", () =>
  atEveryStep(
    ({ open }) => {
      const holding = open();
      logSession(holding, 9.5);
      startRunning(holding, 10.4, 9.9);
      jest.advanceTimersByTime(IDLE_MS);
      return holding.logbook.finish;
    },
    ({ open }, stopped) => {
      const holding = open();
      if (stopped) holding.logbook.finish();
      expect(totals(holding).sort()).toEqual([203, 95]);
    },
  ));

test("no shot waits for a rewrite, and each is safe once the shooter has paused", () => {
  const phone = mmkvFiles();
  startRunning(launch(phone).open(), 9);
  jest.advanceTimersByTime(IDLE_MS);
  for (let count = 1; count < 10; count++) {
    const { logbook } = afterCut(phone).open();
    expect(logbook.running().session.shots).toHaveLength(count);
    const { rewrites } = phone;
    logbook.add([shotInput(10.1)]);
    jest.advanceTimersByTime(IDLE_MS - 1);
    expect(phone.rewrites).toBe(rewrites);
    jest.advanceTimersByTime(1);
  }
});

test("a cut during Bring them leaves each session in one store or both", () =>
  atEveryStep(
    ({ open, platform }) => {
      [9.5, 8].forEach((score) => logSession(open(), score));
      const services: any = { platform, closeWorkspace: async () => {} };
      return () => absorb(services, open(OTHER), [MINE]);
    },
    ({ open }) =>
      expect(new Set([...totals(open()), ...totals(open(OTHER))])).toEqual(new Set([95, 80])),
  ));

const many = Array.from({ length: 12 }, () => buildSession([9], { note: "n".repeat(4000) }));

test("a cut during an import leaves all of it or none", () =>
  atEveryStep(
    ({ open }) => {
      const holding = open();
      logSession(holding, 9.5);
      return () => holding.sessions.addAll(many, () => {});
    },
    ({ open }, stopped) => expect(stopped ? [1, 13] : [13]).toContain(totals(open()).length),
  ));

test("a store with no copy yet gets one before it is rewritten", () =>
  atEveryStep(
    ({ platform }, phone) => {
      const file = phone.open({ id: MINE });
      for (const key of "abcdef") file.set(key, key.repeat(3000));
      file.trim();
      return () => platform.openDisk(MINE);
    },
    ({ platform }) => expect(platform.openDisk(MINE).keys().sort().join("")).toBe("abcdef"),
  ));

test.each([MINE, `${MINE}~copy`].map((id, index) => [["in use", "copied"][index], id]))(
  "a damaged file, the one %s, is made again from the other",
  (_, id) => {
    const phone = mmkvFiles();
    logSession(launch(phone).open(), 9.5);
    for (const damaged of [id, ...phone.files.keys()]) {
      phone.files.get(damaged)!.damage();
      expect(totals(launch(phone).open())).toEqual([95]);
    }
  },
);

test("a damaged file that has no copy yet gives up what it can", () => {
  const phone = mmkvFiles();
  const file = phone.open({ id: MINE });
  for (const key of "abcdef") file.set(key, key);
  phone.files.get(MINE)!.damage();
  expect(launch(phone).platform.openDisk(MINE).keys()).not.toEqual([]);
});

test("a launch after a checkpoint rewrites nothing, and a removal is safe after a pause", () => {
  const phone = mmkvFiles();
  launch(phone).platform.openDisk(MINE).set("key", "value");
  jest.advanceTimersByTime(IDLE_MS);
  const { rewrites } = phone;
  const disk = launch(phone).platform.openDisk(MINE);
  expect(phone.rewrites).toBe(rewrites);
  disk.remove("key");
  jest.advanceTimersByTime(IDLE_MS);
  phone.files.get(MINE)!.damage();
  expect(launch(phone).platform.openDisk(MINE).keys()).toEqual([]);
});

test("a full disk refuses an import whole, still opens, and wipes no source", async () => {
  const phone = mmkvFiles();
  const { open, platform } = launch(phone);
  const holding = open();
  logSession(holding, 9.5);
  logSession(open(OTHER), 8);
  phone.full = true;
  await expect(holding.sessions.addAll(many, () => {})).rejects.toThrow("writeFailed");
  expect([totals(holding), totals(open())]).toEqual([[95], [95]]);

  phone.full = false;
  many.forEach(holding.sessions.save);
  phone.full = true;
  expect(() => platform.wipeDisk(OTHER)).toThrow("writeFailed");
  const again = launch(phone);
  expect([totals(again.open()).length, totals(again.open(OTHER))]).toEqual([13, [80]]);
});

test("a scrub and a wipe leave the text in neither file, and a wiped store is not listed", () => {
  const phone = mmkvFiles();
  const { openDisk, wipeDisk, namesAmong } = launch(phone).platform;
  const texts = () => [...phone.files.values()].map((file) => file.texts()).join("");
  const disk = openDisk(MINE);
  disk.set("name", "Kim");
  disk.checkpoint();
  disk.set("name", "Sam");
  disk.scrub();
  expect(texts()).not.toContain("Kim");
  expect([disk.keys(), namesAmong([...phone.files.keys()])]).toEqual([["name"], [MINE]]);
  wipeDisk(MINE);
  expect([texts(), afterCut(phone).platform.namesAmong([...phone.files.keys()])]).toEqual(["", []]);
});

test("stores that reach a new phone without their token ask for sign-in, and lose nothing", async () => {
  jest.useRealTimers();
  const backend = await startBackend();
  const { email, api } = await backend.addUser();
  const [old, phone] = [createPhone(backend), createPhone(backend)];
  logSession((await old.signIn(email)).workspace(), 9.5);
  old.disks.forEach((disk, name) => phone.disks.set(name, disk));

  const services = phone.launch();
  await services.workspace()!.sync.run();
  expect([services.account.state.get().expired, totals(services.workspace()!)]).toEqual([
    true,
    [95],
  ]);
  await (await signInAt(services, backend, email)).sync.run();
  expect((await api.listSessions({ query: {} })).items).toMatchObject([{ totalTenths: 95 }]);
});
