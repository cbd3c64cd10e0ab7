import fc from "fast-check";
import { talkingTo, written } from "../../../testing/drivers/talkingTo";
import { DIRECTION_WORDS } from "../../rules/spoken/directionWords";
import { PAUSE_MS } from "../../rules/spoken/turn";
import { VOCABULARIES } from "../../rules/spoken/vocabulary";
import { LANGUAGES } from "../../validation/basics";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** A number is a pause in ms, `|` parts hypotheses, and a closing `~` cuts the words off. */
const play = (script, setting = {}) => {
  const talk = talkingTo(setting);
  for (const step of script) {
    if (typeof step === "number") jest.advanceTimersByTime(step);
    else if (typeof step === "function") step(talk.conversation);
    else talk.conversation.onCall(step.replace("~", "").split("|"), step.endsWith("~"));
  }
  const { held, outcome, dropped } = talk.conversation.lastCall();
  const sign = { tenth: "_", hour: "…", score: "", answer: "?", tap: " by tap?" };
  const aim = { new: "", last: "change ", undo: "undo" };
  const waiting = held ? ` [${aim[held.aim]}${written(held.shots)}${sign[held.awaits]}]` : "";
  return { ...talk, outcome, dropped, state: (written(talk.stored()) + waiting).trim() };
};

const PAUSE = 1800;
const LONG = 40_000;
const WHOLE = { decimal: false };
const USUAL = { decimal: false, shots: [9, 9] };

test.each([
  [["ten", PAUSE, "four"], "10.4"],
  [["ten point", PAUSE, "four"], "10.4"],
  [["ten", PAUSE, "point four"], "10.4"],
  [["10", PAUSE, "0.4"], "10.4"],
  [["ten", PAUSE, "uh", PAUSE, "for"], "10.4"],
  [["Nine."], "[9_]"],
  [["nine", PAUSE_MS], "[9?]"],
  [["nine", PAUSE_MS, PAUSE, "yes"], "9"],
  [["nine", PAUSE_MS, PAUSE, "no"], ""],
  [["nine", LONG, "four"], "[4_]"],
  [["9.4", "nine", LONG, "0.4"], "9.4 [0.4?]"],
  [["nine", PAUSE, "ten", PAUSE, "four"], "[10.4?]"],
  [["nine", PAUSE, "pellets", PAUSE, "two"], "[9?]"],
  [["pellets", PAUSE, "eight", PAUSE, "eight"], "[8.8?]"],
  [["nine", PAUSE, "two left"], "[9.2@270?]"],
  [["ten~"], ""],
  [["ten point~", PAUSE, "six", LONG], ""],
  [["Eight", PAUSE, "six, five"], "[6.5?]"],
  [["ten point six~"], "10.6"],
  [["One, two"], "[1.2?]"],
  [["10.1", "10.3", LONG, "One, two"], "10.1 10.3 [1.2?]"],
  [["10.1", "10.3", LONG, "Nice|Miss|Miss"], "10.1 10.3 [0?]"],
  [["98"], "[9.8?]"],
  [["9.8 ".repeat(10), PAUSE, "98"], "9.8 ".repeat(10).trim()],
  [["ninety-eight", "low left", "yes"], "9.8@225"],
  [["98", "good shot", PAUSE, "yes"], "9.8"],
  [["ninety three", 300_000, "Yes"], "[9.3 by tap?]"],
  [["ninety three", 300_000, (conversation) => conversation.confirm()], "9.3"],
  [["98", "yeah", "okay"], "[9.8?]"],
  [["98", "ten two"], "10.2"],
  [["98", "9.4"], "9.4"],
  [["ten four", PAUSE, "two o'clock"], "10.4@60"],
  [["ten four", PAUSE, "two", PAUSE, "o'clock"], "10.4@60"],
  [["ten four", PAUSE, "Right."], "10.4"],
  [["ten four", LONG, "two o'clock"], "10.4"],
  [["nine four low left", PAUSE, "Right."], "9.4@225"],
  [["nine four low left", PAUSE, "two o'clock"], "9.4@225"],
  [["nine four", PAUSE, "o'clock"], "9.4"],
  [["nine four", LONG, "o'clock"], "9.4"],
  [["9.4", "10.1", "correction, nine point six"], "9.4 9.6"],
  [["9.4", "correction", PAUSE, "nine", PAUSE, "six"], "9.6"],
  [["9.4", "correction", LONG, "nine six"], "9.4 [change 9.6?]"],
  [["9.4", "correction nine", PAUSE, "9.6"], "9.4 [change 9.6?]"],
  [["9.4", "correction 96", "yes"], "9.6"],
  [["9.4", "correction~", PAUSE, "nine six"], "9.4 [change 9.6?]"],
  [["9.4", "ten", "correction nine six"], "9.4 9.6"],
  [["9.4", "98", "correction nine six"], "9.4 9.6"],
  [["9.4", "98", LONG, "correction nine six"], "9.4 [change 9.6?]"],
  [["nine four", "good shot", "correction nine six"], "9.4 [change 9.6?]"],
  [["nine four", "good shot", "correction nine six", "yes"], "9.6"],
  [["nine four", "good shot", "correction nine six", "correction 9.7"], "9.4 [change 9.7?]"],
  [["nine four", "correction nine sticks", "correction nine six", "yes"], "9.6"],
  [["9.4", "tin fork", "two o'clock"], "9.4"],
  [["9.4", "10.1", "take it back"], "9.4"],
  [["9.4", "10.1", "take it", PAUSE, "back"], "9.4"],
  [["9.4", "ten", "undo"], "9.4"],
  [["9.4", "98", "scratch that"], "9.4"],
  [["9.4", "four", "o'clock", "undo"], ""],
  [["nine four", "two left", "take it back"], "9.4 [undo?]"],
  [["9.4", "and do", "undo", "yes"], ""],
  [["and do", "undo"], ""],
  [["two o'clock nine point four ten point two"], ""],
  [["nine", PAUSE_MS, "ten"], "[10_]"],
  [["yes"], ""],
])("decimal: %j leaves %j", (script, state) => {
  expect(play(script).state).toBe(state);
});

test.each([
  [WHOLE, ["ten", PAUSE, "two", PAUSE, "o'clock"], "10@60"],
  [WHOLE, ["ten nine"], "[10 9…]"],
  [WHOLE, ["ten nine", PAUSE_MS], "10 9"],
  [WHOLE, ["ten nine", PAUSE, "o'clock"], "10@270"],
  [WHOLE, ["ten nine", PAUSE, "o'clock, nine"], "10@270 9"],
  [WHOLE, ["ten nine", PAUSE, "a lock"], "[10 9?]"],
  [WHOLE, ["ten nine", PAUSE, "Right."], "[10 9?]"],
  [WHOLE, ["ten nine~"], "[10 9?]"],
  [WHOLE, ["ten two", PAUSE, "o'clock"], "10@60"],
  [WHOLE, ["ten", "four", "o'clock", "undo"], ""],
  [WHOLE, ["Bake", PAUSE, "ten ten"], "[10 10?]"],
  [WHOLE, ["um", PAUSE, "nine"], "[9?]"],
  [WHOLE, ["ninety", PAUSE, "nine"], ""],
  [WHOLE, ["nine", PAUSE, "ten", PAUSE, "eight", "yes"], "9 10 8"],
  [WHOLE, ["no|nine", PAUSE, "nine", "yes"], "9"],
  [{ ...WHOLE, language: "it" }, ["nove", LONG, "ore", PAUSE, "otto dieci"], "9 [8 10?]"],
  [USUAL, ["nine point", PAUSE, "four"], "9 9"],
  [USUAL, ["five"], "9 9 [5?]"],
  [USUAL, ["six"], "9 9 [6?]"],
  [USUAL, ["seven"], "9 9 7"],
  [USUAL, ["Two left."], "9 9"],
  [USUAL, ["Ten left."], "9 9 [10@270?]"],
  [USUAL, ["Ah, miss"], "9 9 [0?]"],
  [USUAL, ["correction eight"], "9 8"],
  [WHOLE, ["ten nine", LONG, "correction ten eight", LONG], "10 8"],
  [WHOLE, ["ten nine", LONG, "correction eight"], "10 9 [change 8?]"],
])("whole rings, %j: %j leaves %j", (setting, script, state) => {
  expect(play(script, setting).state).toBe(state);
});

test.each([
  [{}, "night for|nine four|Nine, four.", "9.4"],
  [{}, "night for|nine four", "[9.4?]"],
  [{}, "nine four|9.4|five four", "9.4"],
  [{}, "10.5|Ten point three|Ten, point three", "[10.5?]"],
  [{}, "ninety four|nine four|9.4", "[9.4?]"],
  [{}, "eight|eight two|8.2", "[8.2?]"],
  [{}, "9.4, two o'clock|9.4, ten o'clock", "9.4"],
  [{}, "nice one", ""],
  [{}, "nice one|nine one", "[9.1?]"],
  [{}, "|nine four|9.4", "9.4"],
  [WHOLE, "nice|nine|9", "[9?]"],
  [WHOLE, "989|nine eight nine|9 8 9", "[9 8 9?]"],
  [WHOLE, "line", "[9?]"],
  [WHOLE, "line|nine", "9"],
  [WHOLE, "ten|ten nine", "[10 9?]"],
  [WHOLE, "ten|10|ten nine", "[10?]"],
  [WHOLE, "10, 10, 10, 10, 10, 10|Ten, seven o'clock", "[10 10 10 10 10 10?]"],
])("alternatives, %j: %j leaves %j", (setting, texts, state) => {
  expect(play([texts], setting).state).toBe(state);
});

test("a call that gives way is named, and one that is completed is not", () => {
  expect(play(["nine", "ten four"]).dropped).toMatchObject({
    awaits: "tenth",
    shots: [{ tenths: 90 }],
  });
  expect(play(["98", "ten four"]).dropped).toMatchObject({
    awaits: "answer",
    shots: [{ tenths: 98 }],
  });
  expect(play(["nine", "four"]).dropped).toBeUndefined();
});

test("a tenth counts from when it began, though it is handed on after the five seconds", () => {
  const began = (conversation) => conversation.onWords("four");
  expect(play(["ten", PAUSE_MS - 100, began, 1500, "four"]).state).toBe("10.4");
  expect(play(["ten", PAUSE_MS - 100, began, 1500, "uh", 0]).state).toBe("[10?]");
  const withdrawn = (conversation) => conversation.onWords("");
  expect(play(["ten", PAUSE, began, withdrawn, LONG, "four"]).state).toBe("[4_]");
});

test("a keyed ring takes a spoken tenth for five seconds, and outlasts chatter", () => {
  const keyed = (conversation) => conversation.interrupt(9);
  expect(play([keyed, PAUSE, "four"]).state).toBe("9.4");
  expect(play([keyed, PAUSE, "good shot"]).state).toBe("[9_]");
  expect(play([keyed, LONG]).state).toBe("[9_]");
  expect(play([keyed, LONG, "four"]).state).toBe("[4_]");
});

test("a full session turns a call down, and keeps its last shot", () => {
  const almost = { ...WHOLE, room: 10, shots: Array(9).fill(9) };
  expect(play(["nine", LONG, "ten"], almost).outcome).toBe("notLogged");
  for (const more of [[LONG, "ten", "two o'clock"], ["high right nine"]])
    expect(play(["nine", ...more], almost).state).toBe("9 ".repeat(10).trim());
});

test("no speech without an undo or a correction removes a logged shot, or changes its score or direction", () => {
  const word = fc.constantFrom(
    ..."ten|nine|eight|four|two|9.4|98|point|o'clock|miss|inner ten|low|left|right|yes|no|um|pellets".split(
      "|",
    ),
  );
  const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(" "));
  const utterance = fc.record({
    texts: fc.array(text, { minLength: 1, maxLength: 2 }),
    ending: fc.constantFrom("final", "final", "final", "cutOff", "secondOpinion"),
    pause: fc.constantFrom(0, PAUSE, PAUSE_MS + 1, LONG),
  });
  fc.assert(
    fc.property(
      fc.boolean(),
      fc.array(utterance, { minLength: 30, maxLength: 30 }),
      (decimal, speech) => {
        const { conversation, shots } = talkingTo({ decimal, room: 10, shots: Array(6).fill(9) });
        for (const { texts, ending, pause } of speech) {
          const before = shots().map(({ id, tenths, innerTen, position }) => ({
            id,
            tenths,
            innerTen,
            ...(position && { position }),
          }));
          if (ending === "secondOpinion") conversation.onSecondOpinion(texts);
          else conversation.onCall(texts, ending === "cutOff");
          jest.advanceTimersByTime(pause);
          expect(shots().slice(0, before.length)).toMatchObject(before);
        }
      },
    ),
  );
});

describe.each(LANGUAGES)("any call in %s", (language) => {
  const { numbers, point, correction, innerTen, teensFrom } = VOCABULARIES[language];
  const { beforeHour, afterHour, hours, low, left } = DIRECTION_WORDS[language];
  const usual = (words = "") => words.split("|")[0];
  const number = (value) => usual(numbers[value]);

  const direction = fc.oneof(
    fc.constant({ words: [], bearing: undefined }),
    fc.constant({ words: [`${usual(low)} ${usual(left)}`], bearing: 225 }),
    fc.integer({ min: 2, max: 12 }).map((hour) => ({
      words: [usual(beforeHour), hour > 10 ? usual(hours[hour]) : number(hour), usual(afterHour)],
      bearing: (hour % 12) * 30,
    })),
  );
  const ring = fc.integer({ min: 2, max: 10 });
  const pointed = fc.tuple(ring, fc.nat(9)).map(([whole, tenth]) => ({
    words: [number(whole), usual(point), number(tenth)],
    shot: { tenths: whole * 10 + tenth },
  }));
  // Where ten and a digit make one number, a pair is no valid call.
  const paired = pointed
    .filter(({ shot }) => !teensFrom || shot.tenths < 100)
    .map(({ words: [whole, , tenth], shot }) => ({ words: [whole, tenth], shot }));
  const whole = fc.oneof(
    {
      weight: 5,
      arbitrary: ring.map((value) => ({
        words: [`${number(value)},`],
        shot: { tenths: value * 10 },
      })),
    },
    fc.constant({ words: [`${usual(innerTen)},`], shot: { tenths: 100, innerTen: true } }),
  );
  const directed = (score) =>
    fc.tuple(score, direction).map(([{ words, shot }, { words: more, bearing }]: any) => ({
      words: [...words, ...more].filter(Boolean),
      shot: { ...shot, ...(bearing !== undefined && { bearing }) },
    }));
  const callOf = (decimal, scores, most, corrects = false) =>
    fc.array(directed(scores), { minLength: 1, maxLength: most }).map((parts: any[]) => ({
      decimal,
      corrects,
      words: [...(corrects ? [usual(correction)] : []), ...parts.flatMap(({ words }) => words)],
      shots: parts.map(({ shot }) => shot),
    }));
  const single = fc.oneof(
    ...[false, true].flatMap((corrects) => [
      callOf(true, fc.oneof(pointed, paired), 1, corrects),
      callOf(false, whole, 1, corrects),
    ]),
  );
  const any = fc.oneof(single, callOf(true, pointed, 3), callOf(false, whole, 3));
  const anyPause = fc.nat(PAUSE_MS - 1);

  /** Says the words with these pauses after them, following an earlier 8, and waits. */
  const say = ({ words, decimal }, pauses, mark = "", ...after) => {
    const script = words.reduce(
      (steps, word, index) =>
        pauses[index - 1] === undefined
          ? [...steps.slice(0, -1), `${steps.at(-1) ?? ""} ${word}`]
          : [...steps.slice(0, -1), steps.at(-1) + mark, pauses[index - 1], word],
      [],
    );
    return play([...script, LONG, ...after], { language, decimal, shots: [8] }).stored();
  };
  const meant = ({ shots, corrects }) => (corrects ? shots : [{ tenths: 80 }, ...shots]);

  /** The log may lack a shot or its direction, but holds no score that was not called. */
  const expectNoWrongShot = (call, stored) => {
    const scores = stored.map(({ tenths }) => tenths);
    const allowed =
      call.corrects && scores[0] === 80 ? [80] : meant(call).map(({ tenths }) => tenths);
    const rest = allowed.reduce(
      (left, tenths) => (left[0] === tenths ? left.slice(1) : left),
      scores,
    );
    expect([rest, scores.length > 0]).toEqual([[], true]);
  };
  const onePause = (call, at, pause) => Object.assign([], { [at % call.words.length]: pause });

  test("is logged, or asked about, with a pause anywhere", () => {
    fc.assert(
      fc.property(single, fc.nat(), anyPause, (call: any, at, pause) => {
        // A low score in pieces may be taken for talk.
        fc.pre(call.shots[0].tenths > 50);
        const stored = say(call, onePause(call, at, pause), "", (talk) => talk.confirm());
        expect(stored).toMatchObject(meant(call));
      }),
      { numRuns: 30 },
    );
  });

  test("never logs a wrong shot, cut at any point by a pause", () => {
    fc.assert(
      fc.property(any, fc.nat(), anyPause, fc.constantFrom("", "~"), (call, at, pause, mark) =>
        expectNoWrongShot(call, say(call, onePause(call, at, pause), mark)),
      ),
      { numRuns: 40 },
    );
  });

  test("never logs a wrong shot, with pauses between any two words", () => {
    const pauses = fc.array(fc.option(anyPause, { nil: undefined, freq: 2 }), {
      minLength: 20,
      maxLength: 20,
    });
    fc.assert(
      fc.property(any, pauses, (call, gaps) => expectNoWrongShot(call, say(call, gaps))),
      { numRuns: 80 },
    );
  });

  test("never logs a wrong shot, where the microphone closes on it", () => {
    fc.assert(
      fc.property(any, fc.nat(), (call: any, at) => {
        const heard = call.words.slice(0, 1 + (at % call.words.length)).join(" ");
        expectNoWrongShot(
          call,
          play([`${heard}~`, LONG], { language, decimal: call.decimal, shots: [8] }).stored(),
        );
      }),
      { numRuns: 20 },
    );
  });
});
