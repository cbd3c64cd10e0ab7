import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { PLAN } from "../../../testing/drivers/testLogbook";
import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import { countdown } from "../../rules/simulator/countdown";
import { openLogbook } from "../logbook/logbook";
import { openRecords } from "../store/records";
import { openStore } from "../store/store";
import { followProgramme } from "./followProgramme";
import { openSimulator } from "./simulator";

const QUALIFICATION = [
  [0, "startSighting"],
  [870, "thirtySeconds"],
  [900, "endSighting"],
  [930, "startMatch"],
  [4830, "tenMinutes"],
  [5130, "fiveMinutes"],
  [5430, "stopUnload"],
];

const SHOT_STOPS =
  "stop eighth stop seventh stop sixth stop fifth stop fourth stop bronze stop gold".split(" ");

const RIFLE_FINAL = [
  [0, "positions"],
  [30, "startSighting"],
  [300, "thirtySeconds"],
  [330, "stopUnload"],
  [390, "loadFirstSeries"],
  [395, "start"],
  [645, "stop"],
  [665, "loadNextSeries"],
  [670, "start"],
  [920, "stop"],
  ...SHOT_STOPS.flatMap((stop, shot) => [
    [940 + 75 * shot, "loadShot"],
    [945 + 75 * shot, "start"],
    [995 + 75 * shot, stop],
  ]),
  [1990, "resultsFinal"],
] as [number, string][];

const PISTOL_FINAL = RIFLE_FINAL.map(([second, call]) => [Math.max(0, second - 20), call]);

const pass = (seconds: number) => jest.advanceTimersByTime(seconds * 1000);

const begin = (programme, discipline: any = "rifle") => {
  const start = Date.now();
  const range = { calls: [] as [number, string][], holds: 0, hush: jest.fn() };
  const disk = memoryDisk();
  const now = () => Date.now();
  const launch = () => {
    const store = openStore(disk);
    const simulator = openSimulator({
      store,
      now,
      say: (call) => range.calls.push([(now() - start) / 1000, call]),
      hush: range.hush,
      holdAwake: () => {
        range.holds += 1;
        return () => (range.holds -= 1);
      },
    });
    const { sessions } = openRecords(store, now);
    const logbook = openLogbook({ store, sessions, userId: randomUUID(), now, newId: randomUUID });
    const kill = simulator.wake();
    followProgramme(simulator, logbook);
    const logShots = () => {
      logbook.start({ ...simulator.moment()!.plan, hand: "right" });
      simulator.adopt(logbook.running()!.session.id);
    };
    return { simulator, logbook, logShots, kill };
  };
  const app = launch();
  app.simulator.start({ programme, discipline });
  return { ...app, range, launch };
};

beforeEach(() => void jest.useFakeTimers({ now: 1_800_000_000_437 }));
afterEach(() => void jest.useRealTimers());

test.each([
  ["qualification", "rifle", QUALIFICATION],
  ["qualification", "pistol", QUALIFICATION],
  ["final", "rifle", RIFLE_FINAL],
  ["final", "pistol", PISTOL_FINAL],
])("the %s for %s makes every call at its second", (programme, discipline, expected) => {
  const { simulator, range } = begin(programme, discipline);
  expect(range.holds).toBe(1);
  pass(6000);
  expect(range.calls).toEqual(expected);
  expect(simulator.moment()?.state).toBe("finished");
  expect([range.holds, jest.getTimerCount()]).toEqual([0, 0]);
});

test("a pause lets the step end with its Stop, and shifts the rest by the time held", () => {
  const { simulator, range } = begin("qualification");
  pass(100.25);
  simulator.pause();
  expect(simulator.moment()).toMatchObject({ state: "pausing", secondsLeft: 800 });
  pass(1000.25);
  expect(simulator.moment()).toMatchObject({ state: "paused", call: "endSighting" });
  simulator.resume();
  pass(6000);
  expect(range.calls).toEqual(
    QUALIFICATION.map(([second, call]: any) => [second > 900 ? second + 200.5 : second, call]),
  );
});

test("a pause that is taken back in time changes nothing", () => {
  const { simulator, range } = begin("final");
  pass(40);
  simulator.pause();
  pass(100);
  simulator.resume();
  pass(3000);
  expect(range.calls).toEqual(RIFLE_FINAL);
});

test("no pause loses, doubles or crowds a call", () => {
  const spans = fc.array(fc.integer({ min: 0, max: 300_000 }), { maxLength: 10 });
  fc.assert(
    fc.property(spans, (waits) => {
      const { simulator, range } = begin("final");
      let held = 0;
      for (const [index, wait] of waits.entries()) {
        jest.advanceTimersByTime(wait);
        simulator[index % 2 ? "resume" : "pause"]();
        if (index % 2) held += wait;
      }
      simulator.resume();
      pass(2000);
      expect(range.calls.map(([, call]) => call)).toEqual(RIFLE_FINAL.map(([, call]) => call));
      const delays = range.calls.map(([at], index) =>
        Math.round((at - RIFLE_FINAL[index][0]) * 1e3),
      );
      expect(delays).toEqual([...delays].sort((a, b) => a - b));
      expect(delays.at(-1)).toBeLessThanOrEqual(held);
    }),
    { numRuns: 20 },
  );
});

test.each([
  ["qualification", QUALIFICATION, 4900, "tenMinutes"],
  ["final", RIFLE_FINAL, 700, "start"],
])(
  "after the background, the %s says only the current call",
  (programme, calls: any, away, call) => {
    const { range } = begin(programme);
    // The clock moves on while no timer runs.
    jest.setSystemTime(Date.now() + away * 1000 - 700);
    pass(6000);
    expect(range.calls).toEqual([
      calls[0],
      [away + 0.3, call],
      ...calls.filter(([second]) => second > away),
    ]);
  },
);

test("a pause holds also where its boundary passes in the background", () => {
  const { simulator } = begin("final");
  simulator.pause();
  jest.setSystemTime(Date.now() + 3_600_000);
  pass(1);
  expect(simulator.moment()).toMatchObject({ state: "paused", stepIndex: 0 });
  simulator.resume();
  expect(countdown(simulator.moment()!.secondsLeft)).toBe("5:00");
});

test("a second start does not restart it, and stop leaves nothing behind", () => {
  const { simulator, range } = begin("final");
  pass(10);
  simulator.start({ programme: "final", discipline: "rifle" });
  expect(simulator.moment()?.secondsLeft).toBe(20);
  simulator.stop();
  expect(range.hush).toHaveBeenCalledTimes(1);
  expect([simulator.moment(), range.holds, jest.getTimerCount()]).toEqual([undefined, 0, 0]);
});

test("after a kill it goes on by the real clock, with the calls still to come", () => {
  const { range, kill, launch } = begin("qualification");
  pass(10);
  kill();
  pass(1990);
  expect(launch().simulator.moment()).toMatchObject({ call: "startMatch", secondsLeft: 3430 });
  pass(6000);
  expect(range.calls).toEqual([QUALIFICATION[0], ...QUALIFICATION.slice(4)]);
});

test("a pause survives a kill", () => {
  const { simulator, kill, launch } = begin("qualification");
  simulator.pause();
  kill();
  pass(9000);
  expect(launch().simulator.moment()).toMatchObject({ state: "paused", call: "endSighting" });
});

test.each([
  ["qualification", "rifle", 60, true, 900, 930],
  ["qualification", "pistol", 60, false, 900, 930],
  ["final", "rifle", 24, true, 330, 390],
  ["final", "pistol", 24, true, 310, 370],
])(
  "a session in the %s for %s takes sighters until the match is called",
  (programme, discipline, plannedShots, decimal, stop, match) => {
    const { logbook, logShots } = begin(programme, discipline);
    const start = Date.now();
    logShots();
    for (const [index, second] of [60, stop + 1, match - 0.1, match, match + 60].entries()) {
      jest.advanceTimersByTime(start + second * 1000 - Date.now());
      logbook.add([{ source: "keypad", tenths: 10 * (index + 1) }]);
    }
    expect(logbook.running()!.session).toMatchObject({
      discipline,
      type: "match",
      plannedShots,
      decimal,
      sighters: [{ tenths: 10 }, { tenths: 20 }, { tenths: 30 }],
      shots: [{ tenths: 40 }, { tenths: 50 }],
    });
  },
);

test("the shooter can end sighters early, and a kill does not bring them back", () => {
  const { logbook, logShots, kill, launch } = begin("final");
  logShots();
  logbook.setStage("shooting");
  pass(60);
  expect(logbook.running()!.stage).toBe("shooting");
  kill();
  expect(launch().logbook.running()!.stage).toBe("shooting");
});

test("a programme that ended during a kill ends its session's sighters", () => {
  const first = begin("final");
  first.logShots();
  first.kill();
  pass(6000);
  expect(first.launch().logbook.running()!.stage).toBe("shooting");
  expect(first.range.calls).toHaveLength(1);
});

const key = (logbook, ...scores) =>
  logbook.add(scores.map((tenths) => ({ source: "keypad", tenths })));

test("a final that is started and ended during a training leaves its shots counting", () => {
  const { simulator, logbook } = begin("final");
  simulator.stop();
  logbook.start(PLAN);
  key(logbook, 95, 96, 97);
  simulator.start({ programme: "final", discipline: "rifle" });
  pass(5);
  simulator.stop();
  key(logbook, 101);
  expect(logbook.running()!.session.shots.map(({ tenths }) => tenths)).toEqual([95, 96, 97, 101]);
});

test("a programme left paused for days steers no new session", () => {
  const { simulator, logbook } = begin("final");
  simulator.pause();
  pass(3 * 86_400);
  logbook.start(PLAN);
  expect(logbook.running()!.stage).toBe("shooting");
});

test.each(["finish", "discard"])("a programme ends when you %s its session", (end) => {
  const { simulator, logbook, logShots, range } = begin("qualification");
  logShots();
  pass(1000);
  key(logbook, 101);
  logbook[end]();
  expect([simulator.moment(), range.holds, jest.getTimerCount()]).toEqual([undefined, 0, 0]);
});

test("the last step has nothing to pause before", () => {
  const { simulator } = begin("qualification");
  pass(1000);
  simulator.pause();
  expect(simulator.moment()).toMatchObject({ state: "running", lastStep: true });
});
