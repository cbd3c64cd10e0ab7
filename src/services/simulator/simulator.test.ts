import fc from "fast-check";
import { countdown } from "../../rules/simulator/countdown";
import { stepsOf } from "../../rules/simulator/programmes";
import { createSimulator } from "./simulator";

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
  const simulator = createSimulator({
    now: () => Date.now(),
    say: (call) => range.calls.push([(Date.now() - start) / 1000, call]),
    hush: range.hush,
    holdAwake: () => {
      range.holds += 1;
      return () => (range.holds -= 1);
    },
  });
  simulator.start(stepsOf(programme, discipline));
  return { simulator, range };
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
  simulator.start(stepsOf("final", "rifle"));
  expect(simulator.moment()?.secondsLeft).toBe(20);
  simulator.stop();
  expect(range.hush).toHaveBeenCalledTimes(1);
  expect([simulator.moment(), range.holds, jest.getTimerCount()]).toEqual([undefined, 0, 0]);
});
