import fc from "fast-check";
import { talkingTo, written } from "../../../testing/drivers/talkingTo";
import { DIRECTION_WORDS } from "../../rules/spoken/directionWords";
import { TENTH_MS } from "../../rules/spoken/turn";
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
  const sign = { ring: "_", question: "?", correction: "correction" };
  const waiting = held ? ` [${written(held.shots)}${sign[held.form]}]` : "";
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
  [["ten", PAUSE, "two o'clock", PAUSE, "four"], "10.4@60"],
  [["Nine."], "[9_]"],
  [["nine", TENTH_MS], "[9?]"],
  [["nine", LONG, "yes"], "9"],
  [["nine", LONG, "no"], ""],
  [["nine", LONG, "four"], "[4_]"],
  [["nine", LONG, "point four"], "[9.4?]"],
  [["nine", LONG, "0.4"], "[0.4?]"],
  [["nine", PAUSE, "nine four"], "9.4"],
  [["nine", PAUSE, "ten"], "[10_]"],
  [["nine", PAUSE, "pellets", PAUSE, "two"], "[2_]"],
  [["ten~"], ""],
  [["ten point~", PAUSE, "six", LONG], "[6?]"],
  [["ten point", LONG, "four nine"], "[4.9?]"],
  [["ten point", LONG, "four", PAUSE, "nine"], "[4.9?]"],
  [["ten point", PAUSE, "four nine", LONG, "point eight"], "[10.4 9.8?]"],
  [["ten point", PAUSE, "nine point eight"], "9.8"],
  [["ten point", PAUSE, "ten four"], "10.4"],
  [["ten", PAUSE, "nine eight"], "9.8"],
  [["ten point six~"], "10.6"],
  [["98"], "[9.8?]"],
  [["ninety-eight", "low left", "yes"], "9.8@225"],
  [["98", "good shot", LONG, "yes"], "9.8"],
  [["98", "yeah", "okay", LONG], "[9.8?]"],
  [["98", "ten two"], "10.2"],
  [["ten four", PAUSE, "two o'clock"], "10.4@60"],
  [["ten four", PAUSE, "low", PAUSE, "left"], "10.4@225"],
  [["ten four", LONG, "right"], "10.4"],
  [["ten", PAUSE, "four", PAUSE, "o'clock"], "[10@120_]"],
  [["ten point", PAUSE, "zero two", PAUSE, "o'clock"], "10@60"],
  [["9.4", "10.1", "correction, nine point six"], "9.4 9.6"],
  [["9.4", "correction", PAUSE, "nine", PAUSE, "six"], "9.6"],
  [["9.4", "correction", LONG, "nine six"], "9.4 [9.6?]"],
  [["9.4", "correction 96", "yes"], "9.6"],
  [["9.4", "correction~", PAUSE, "nine six"], "9.4 [9.6?]"],
  [["9.4", "ten", "correction nine six"], "9.4 9.6"],
  [["9.4", "98", "correction nine six"], "9.4 9.6"],
  [["9.4", "tin fork", "correction nine six"], "9.4 [9.6?]"],
  [["9.4", "tin fork", "two o'clock"], "9.4"],
  [["9.4", "10.1", "take it back"], "9.4"],
  [["9.4", "10.1", "take it", PAUSE, "back"], "9.4"],
  [["9.4", "ten", "undo"], "9.4"],
  [["9.4", "98", "scratch that"], "9.4"],
  [["9.4", "and do", "undo"], ""],
  [["yes"], ""],
])("decimal: %j leaves %j", (script, state) => {
  expect(play(script).state).toBe(state);
});

test.each([
  [WHOLE, ["ten", PAUSE, "two", PAUSE, "o'clock"], "10@60"],
  [WHOLE, ["ten two", LONG, "o'clock"], "10@60"],
  [WHOLE, ["ten two", LONG, "o'clock, nine"], "10@60 9"],
  [WHOLE, ["ten two", PAUSE, "o'clock", "undo"], ""],
  [{ ...WHOLE, room: 1 }, ["ten two", PAUSE, "o'clock"], "10@60"],
  [WHOLE, ["nine", LONG, "ten", PAUSE, "o'clock"], "9 [10?]"],
  [WHOLE, ["nine", PAUSE, "seven", PAUSE, "o'clock, ten"], "9 [10?]"],
  [WHOLE, ["nine", PAUSE, "seven", PAUSE, "o'clock ten twelve", LONG, "o'clock"], "9 [10@0?]"],
  [{ ...WHOLE, language: "it" }, ["nove", LONG, "ore", PAUSE, "sei dieci"], "9 [6 10?]"],
  [WHOLE, ["ten two~"], "[10 2?]"],
  [WHOLE, ["nine point", PAUSE, "four"], ""],
  [WHOLE, ["nine", PAUSE, "point", PAUSE, "four"], "9"],
  [WHOLE, ["9.4", PAUSE, "nine"], "9"],
  [WHOLE, ["mine", PAUSE, "nine"], "9"],
  [WHOLE, ["ten", PAUSE, "for"], "10"],
  [USUAL, ["five"], "9 9 [5?]"],
  [USUAL, ["five", PAUSE, "left"], "9 9 [5@270?]"],
  [USUAL, ["six"], "9 9 6"],
  [USUAL, ["miss"], "9 9 0"],
  [USUAL, ["ten", PAUSE, "two", PAUSE, "o'clock"], "9 9 10@60"],
  [USUAL, ["correction five"], "9 5"],
])("whole rings, %j: %j leaves %j", (setting, script, state) => {
  expect(play(script, setting).state).toBe(state);
});

test.each([
  [{}, "night for|nine four|Nine, four.", "9.4"],
  [{}, "night for|nine four", "[9.4?]"],
  [{}, "night for|nine four|9.4|five four", "[9.4?]"],
  [{}, "nine four|five four|5.4", "9.4"],
  [{}, "ninety four|nine four|9.4", "[9.4?]"],
  [{}, "nice one", ""],
  [{}, "nice one|nine one", "9.1"],
  [{}, "|nine four|9.4", "9.4"],
  [WHOLE, "no|nine|9", "[9?]"],
  [WHOLE, "989|nine eight nine|9 8 9", "[9 8 9?]"],
  [WHOLE, "line|nine", "[9?]"],
  [WHOLE, "ten nine|ten nine nine", "[10 9 9?]"],
])("alternatives, %j: %j leaves %j", (setting, texts, state) => {
  expect(play([texts], setting).state).toBe(state);
});

test("a call that gives way is named, and one that is completed is not", () => {
  expect(play(["nine", "ten four"]).dropped).toMatchObject({
    form: "ring",
    shots: [{ tenths: 90 }],
  });
  expect(play(["98", "ten four"]).dropped).toMatchObject({
    form: "question",
    shots: [{ tenths: 98 }],
  });
  expect(play(["nine", "four"]).dropped).toBeUndefined();
});

test("a tenth counts from when it began, though it is handed on after the five seconds", () => {
  const began = (conversation) => conversation.onWords("four");
  expect(play(["ten", TENTH_MS - 100, began, 1500, "four"]).state).toBe("10.4");
  expect(play(["ten", TENTH_MS - 100, began, 1500, "uh"]).state).toBe("[10?]");
  const withdrawn = (conversation) => conversation.onWords("");
  expect(play(["ten", PAUSE, began, withdrawn, LONG, "four"]).state).toBe("[4_]");
});

test("a keyed ring takes a spoken tenth for five seconds, and outlasts chatter", () => {
  const keyed = (conversation) => conversation.interrupt(9);
  expect(play([keyed, PAUSE, "good shot", "four"]).state).toBe("9.4");
  expect(play([keyed, LONG]).state).toBe("[9_]");
  expect(play([keyed, LONG, "four"]).state).toBe("[4_]");
});

test("a call that the log turns down is shown as not logged, and takes no direction", () => {
  expect(play(["9.4", "10.1"], { room: 1 }).outcome).toBe("notLogged");
  expect(play(["9.4", "10.1", "two o'clock"], { room: 1 }).state).toBe("9.4");
});

describe.each(LANGUAGES)("any call in %s", (language) => {
  const { numbers, point, correction, innerTen, teensFrom } = VOCABULARIES[language];
  const { beforeHour, afterHour, hours, low, left } = DIRECTION_WORDS[language];
  const usual = (words = "") => words.split("|")[0];
  const number = (value) => usual(numbers[value]);

  const direction = fc.oneof(
    fc.constant({ words: [], bearing: undefined }),
    fc.constant({ words: [usual(low), usual(left)], bearing: 225 }),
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
  const anyPause = fc.oneof(fc.nat(2 * TENTH_MS + 1000), fc.nat(120_000));

  /** Says the words with these pauses after them, following an earlier 8, and waits. */
  const say = ({ words, decimal }, pauses, mark = "") => {
    const script = words.reduce(
      (steps, word, index) =>
        pauses[index - 1] === undefined
          ? [...steps.slice(0, -1), `${steps.at(-1) ?? ""} ${word}`]
          : [...steps.slice(0, -1), steps.at(-1) + mark, pauses[index - 1], word],
      [],
    );
    return play([...script, LONG], { language, decimal, shots: [8] }).stored();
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

  test("is logged exactly, with short pauses anywhere", () => {
    const pauses = fc.array(fc.option(fc.nat(TENTH_MS), { nil: undefined, freq: 2 }), {
      minLength: 20,
      maxLength: 20,
    });
    fc.assert(
      fc.property(single, pauses, (call, gaps) => {
        // A low ring alone is asked about.
        fc.pre(call.decimal || call.shots[0].tenths > 40);
        expect(written(say(call, gaps))).toBe(written(meant(call)));
      }),
      { numRuns: 60 },
    );
  });

  test("never logs a wrong shot, cut at any point with any pause", () => {
    fc.assert(
      fc.property(any, fc.nat(), anyPause, fc.constantFrom("", "~"), (call, at, pause, mark) =>
        expectNoWrongShot(call, say(call, onePause(call, at, pause), mark)),
      ),
      { numRuns: 120 },
    );
  });

  test("never logs a wrong shot, with any pause between any two words", () => {
    const pauses = fc.array(fc.option(anyPause, { nil: undefined, freq: 2 }), {
      minLength: 20,
      maxLength: 20,
    });
    fc.assert(
      fc.property(any, pauses, (call, gaps) => expectNoWrongShot(call, say(call, gaps))),
      { numRuns: 240 },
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
      { numRuns: 60 },
    );
  });
});
