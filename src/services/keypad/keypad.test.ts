import { type Line, shootInAHurry } from "../../../testing/drivers/hurriedHand";
import { launch, started } from "../../../testing/drivers/testLogbook";
import { openListOf } from "../../rules/session/running";
import type { Key } from "../../rules/shots/keypad";
import { followFingers } from "./fingers";
import { openKeypad } from "./keypad";
import { openWaiting } from "./waiting";

const ORIGIN = { x: 0, y: 0 };

/** Fingers, keypad and logbook, wired as Shot entry wires them. */
const atTheKeys = (plan = {}) => {
  const { disk, clock } = started(plan);
  const signs: string[] = [];
  const open = () => {
    const { logbook, scores, sessions } = launch(disk, clock);
    const keys = openKeypad(
      openWaiting(() => clock.time),
      {
        decimal: logbook.running()!.session.decimal,
        onShot: (shot, doubt) => {
          const sign = logbook.add([shot]).fault ?? doubt;
          if (sign) signs.push(sign);
        },
        onUndo: () => logbook.undo(),
        onFault: (fault) => signs.push(fault),
        buzz: () => {},
      },
    );
    return { logbook, scores, sessions, keys, fingers: followFingers() };
  };
  const app = open();
  const line: Line = {
    down: (thumb, key) => app.fingers.land(thumb, ORIGIN, key as Key),
    up: (thumb, x) =>
      app.fingers
        .lift(thumb, { x, y: 0 })
        .forEach(({ key, bearing }) => app.keys.press(key, bearing)),
    undo: () => app.keys.press("undo"),
    wait: (ms) => (clock.time += ms),
    kill: () => (app.keys.clear(), Object.assign(app, open())),
    change: (change, yes) => {
      const { keys, logbook } = app;
      keys.settle(() => {
        if (change === "Finish") logbook.finish();
        if (change === "Sighters")
          logbook.setStage(logbook.running()!.stage === "sighting" ? "shooting" : "sighting");
      });
      if (yes) keys.unsettled.get()?.confirm();
      else keys.unsettled.set(null);
    },
    warned: () => signs.splice(0).length > 0,
    ringWaits: () => app.keys.shown() !== null,
    last: () => {
      const scores = app.scores(openListOf(app.logbook.running()!))!;
      return [scores.length, scores.at(-1)];
    },
  };
  return { app, line, signs };
};

test.each([
  ["9 14s 8", [98], []],
  ["9 4 50s 8 5", [94, 85], []],
  ["9 50s 8", [], ["ringWaits"]],
  ["9 50s 8 4", [94], ["ringWaits", "lateTenth"]],
  ["9 50s 8 undo 8 4", [84], ["ringWaits"]],
  ["9 50s 8 50s 7", [], ["ringWaits", "ringWaits"]],
  ["9 50s . 4", [94], []],
  ["9 50s 10 4", [104], ["tenthExpected"]],
  ["1 50s 0", [], ["ringWaits"]],
  ["0 4", [4], ["belowOne"]],
  ["0 0", [0], []],
])("%s logs %j, with the signs %j", (steps, scores, expected) => {
  const { app, line, signs } = atTheKeys();
  for (const step of steps.split(" "))
    if (step.endsWith("s")) line.wait(1000 * parseInt(step));
    else app.keys.press(step as Key);
  app.keys.clear();
  expect([app.scores(), signs]).toEqual([scores, expected]);
});

test("a ring shows as a question after 15 seconds, until it is dropped", () => {
  jest.useFakeTimers();
  const { pending, late } = openWaiting(Date.now);
  pending.set(9);
  const after = (ms) => (jest.advanceTimersByTime(ms), late.get());
  expect([after(14_999), after(1), (pending.set(null), after(15_000))]).toEqual([
    false,
    true,
    false,
  ]);
  jest.useRealTimers();
});

test("1,000 hurried matches end with no shot that was neither keyed nor warned of", async () => {
  const all = { overlaps: 0, forgotten: 0, kills: 0, warnings: 0 };
  for (let seed = 0; seed < 1000; seed++) {
    const [decimal, plannedShots] = [seed % 4 > 0, seed % 5 === 0 ? 60 : 10];
    const { app, line } = atTheKeys({ type: "match", decimal, plannedShots });
    const { believed, met } = await shootInAHurry(line, seed, decimal, plannedShots);
    const [{ shots, sighters }] = app.sessions.all();
    const stored = [sighters, shots].map((list) => list.map(({ tenths }) => tenths));
    expect([seed, ...stored]).toEqual([seed, believed.sighters, believed.shots]);
    for (const slip in all) all[slip] += met[slip];
  }
  expect(Math.min(...Object.values(all))).toBeGreaterThan(300);
});
