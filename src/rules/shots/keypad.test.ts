import fc from "fast-check";
import { DIGIT_KEYS, type Key, type Pending, pressKey, ringOf } from "./keypad";
import { scoreOf } from "./scoring";

const KEYS: Key[] = [...DIGIT_KEYS, "10", ".", "X", "undo", "typed1", "enter"];

const run = (decimal: boolean, keys: string[]) => {
  let pending: Pending = null;
  const events = keys.flatMap((key) => {
    const pressed = pressKey(decimal, pending, key as Key);
    pending = pressed.pending;
    return pressed.shot
      ? [pressed.shot.innerTen ? "X" : pressed.shot.tenths]
      : (pressed.fault ?? (pressed.undo ? "undo" : []));
  });
  return { events, pending };
};

test.each([
  [true, "10 4", [104], null],
  [true, "10 . 4", [104], null],
  [true, "1 0 . 4", [104], null],
  [true, "1 0 4", [104], null],
  [true, "1 . 0", [10], null],
  [true, "0 0", [0], null],
  [true, "9 typed1 typed1 0 4", [91, 104], null],
  [true, "9 . . 1", [91], null],
  [true, "1 1 . 0", ["outOfRange"], null],
  [true, ".", ["ringFirst"], null],
  [true, "9 10", ["tenthExpected"], 10],
  [true, "1 10", ["tenthExpected"], 10],
  [true, "9 undo", [], null],
  [true, "9 4 undo", [94, "undo"], null],
  [false, "1 0 10 X", [10, 0, 100, "X"], null],
  [false, "typed1 0 typed1 enter", [100, 10], null],
  [false, "typed1 typed1", ["outOfRange"], null],
  [false, "9 .", [90, "tenthLeftOut"], null],
  [false, "typed1 .", [10], null],
])("decimal %s: %s gives %j", (decimal, keys, events, pending) => {
  expect(run(decimal, keys.split(" "))).toEqual({ events, pending });
});

test("every decimal score takes two presses, or three from 1.0 to 1.9", () => {
  for (let tenths = 0; tenths <= 109; tenths++) {
    const ring = String(Math.floor(tenths / 10));
    expect(run(true, [ring, ...(ring === "1" ? ["."] : []), String(tenths % 10)])).toEqual({
      events: [tenths],
      pending: null,
    });
  }
});

test.each([true, false])(
  "decimal %s: no key in any reachable state gives a bad score",
  (decimal) => {
    const reached = new Set<Pending>([null]);
    const scores: unknown[] = [];
    for (const state of reached) {
      for (const key of KEYS) {
        const { pending, shot } = pressKey(decimal, state, key);
        reached.add(pending);
        if (shot) scores.push(scoreOf({ discipline: "rifle", decimal }, shot.tenths), pending);
      }
    }
    expect(scores.length).toBeGreaterThan(20);
    expect(scores.filter((score) => score !== null && typeof score !== "object")).toEqual([]);
  },
);

test("after any keys, one Undo at most leaves a keypad that takes the next shot as keyed", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...KEYS), { maxLength: 40 }), (keys) => {
      const { events, pending } = run(true, keys);
      expect(run(true, [...keys, ...(pending === null ? [] : ["undo"]), "9", "7"]).events).toEqual([
        ...events,
        97,
      ]);
    }),
  );
});

test("a typed 1 waits as ring 1, and Enter logs it however late", () => {
  expect((["one", 9, null] as const).map(ringOf)).toEqual([1, 9, null]);
  expect(pressKey(false, "one", "enter", true).shot).toEqual({ tenths: 10 });
});
