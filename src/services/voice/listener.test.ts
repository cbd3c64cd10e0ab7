import fc from "fast-check";
import { createVoicePhone } from "../../../testing/drivers/voicePhone";
import { SETTLE_MS } from "./callCutter";

const wait = (ms) => jest.advanceTimersByTime(ms);
const BETWEEN_SHOTS = 30_000;

const listening = async (os, answers = true, setting = {}) => {
  const voice = await createVoicePhone(os, setting);
  voice.phone.answers = answers;
  voice.listen();
  if (!answers) voice.emit("start");
  return voice;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(["ios", "android"])("on %s", (os) => {
  test("only the last of a call's interim results counts, once it has settled", async () => {
    const { hear, calls } = await listening(os);
    for (const text of ["8", "8 point", "8.2", "8.3"]) {
      hear(text);
      wait(SETTLE_MS - 1);
    }
    expect(calls()).toEqual([]);
    hear("8.3");
    wait(1);
    expect(calls()).toEqual([8.3]);
  });

  test("an empty final, a no-match, an error and an end each commit the call", async () => {
    const { hear, emit, fail, calls } = await listening(os);
    const endings = [
      () => hear("", true),
      () => emit("result", { isFinal: true, results: [] }),
      () => emit("nomatch"),
      () => fail("client"),
      () => emit("end"),
    ];
    endings.forEach((ending, index) => {
      hear("7.1");
      ending();
      expect(calls()).toEqual(Array(index + 1).fill(7.1));
      wait(BETWEEN_SHOTS);
    });
    expect(calls()).toHaveLength(5);
  });

  test("an interrupted call is not understood, and listening goes on", async () => {
    const { hear, fail, calls, phone } = await listening(os);
    hear("Eight point");
    fail("interrupted");
    wait(1000);
    expect([calls(), phone.running]).toEqual([["?"], true]);
  });

  test("any match, however its calls end, is heard exactly once through 90 minutes", async () => {
    const shot = fc.record({
      tenths: fc.constantFrom(100, 100, 104, 104, 90, 87),
      ending: fc.constantFrom("final", "emptyFinal", "lateFinal", "settle", "error"),
      silences: fc.nat(8),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(shot, { minLength: 60, maxLength: 60 }), async (shots) => {
        const { hear, emit, fail, calls, hearing } = await listening(os);
        for (const { tenths, ending, silences } of shots) {
          const text = (tenths / 10).toFixed(1);
          hear(String(Math.floor(tenths / 10)));
          wait(300);
          hear(text);
          wait(ending === "lateFinal" ? SETTLE_MS + 10 : 500);
          const results = ending === "emptyFinal" ? [] : [{ transcript: text }];
          if (ending === "error") fail("client");
          else if (ending !== "settle") emit("result", { isFinal: true, results });
          for (let run = 0; run < silences; run++) {
            wait(10_000);
            fail("no-speech");
          }
          wait(90_000 - silences * 10_000);
        }
        expect(calls()).toEqual(shots.map(({ tenths }) => tenths / 10));
        expect(hearing).not.toContain("retrying");
      }),
      { numRuns: 15, endOnFailure: true },
    );
  });

  test("resting waits for the words under way, and takes nothing after them", async () => {
    const { hear, emit, rest, calls, phone } = await listening(os);
    hear("10");
    rest();
    expect([calls(), phone.stops]).toEqual([[], 1]);
    hear("10.6", true);
    emit("result", { isFinal: true, results: [{ transcript: "10.6" }] });
    wait(BETWEEN_SHOTS);
    expect([calls(), phone.running, phone.starts.length]).toEqual([[10.6], false, 1]);
  });

  test("resting keeps a call whose final never comes, also when listening resumes at once", async () => {
    const { hear, rest, listen, calls, phone } = await listening(os);
    hear("10.6");
    rest();
    listen();
    wait(BETWEEN_SHOTS);
    expect([calls(), phone.running]).toEqual([[10.6], true]);
  });

  test.each([
    ["grows", ["ten", "ten four"]],
    ["is respelt", ["ten", "10.4"]],
    ["starts afresh", ["ten", "four"]],
    ["ends on the point", ["ten point", "ten point four"]],
    ["goes on with the point", ["ten", "point four"]],
  ])(
    "a pause in a call does not close the microphone, where the transcript %s",
    async (_, [first, second]) => {
      const { hear, calls, phone } = await listening(os);
      hear(first);
      wait(1800);
      expect([calls(), phone.starts.length]).toEqual([[], 1]);
      hear(second);
      wait(BETWEEN_SHOTS);
      expect(calls()).toEqual([10.4]);
    },
  );

  test("a ring whose tenth never comes does not become part of the next call", async () => {
    const { hear, calls } = await listening(os);
    for (const text of ["ten", "ten four"]) {
      hear(text);
      wait(BETWEEN_SHOTS);
    }
    expect(calls()).toEqual([10.4]);
  });

  test("a late final that rewrites a waiting ring replaces it, and is not its tenth", async () => {
    const { hear, calls, conversation } = await listening(os);
    hear("nine");
    wait(SETTLE_MS);
    hear("five", true);
    expect([calls(), conversation.lastCall().held.shots]).toEqual([[], [{ tenths: 50 }]]);
  });

  test.each([
    ["an error", ({ fail }) => fail("client")],
    ["a rest", ({ rest }) => rest()],
    ["a rest that brings a final", ({ rest, hear }) => (rest(), hear("ten", true))],
  ])("a ring that is cut off by %s logs nothing, and says so", async (_, cut) => {
    const voice = await listening(os);
    voice.hear("ten");
    cut(voice);
    wait(BETWEEN_SHOTS);
    expect(voice.conversation.lastCall()).toMatchObject({ outcome: "cutOff", held: undefined });
    expect(voice.stored()).toEqual([]);
  });

  test("a final's alternatives count, also behind an empty first one", async () => {
    const { hear, calls } = await listening(os);
    hear("night for");
    hear("night for|nine four|9.4", true);
    wait(BETWEEN_SHOTS);
    hear("|ten one|10.1", true);
    expect(calls()).toEqual([9.4, 10.1]);
  });

  test("resting in silence closes the microphone at once", async () => {
    const { rest, phone } = await listening(os);
    rest();
    expect(phone.running).toBe(false);
  });
});

describe("where a restart does not take", () => {
  const play = async (transcripts, gap = BETWEEN_SHOTS) => {
    const voice = await listening("ios", false);
    for (const [text, final] of transcripts) {
      voice.hear(text, final);
      wait(gap);
    }
    return voice;
  };

  test("a growing transcript gives only its new part, also when the old part is respelt", async () => {
    const { calls } = await play([
      ["Eight point one"],
      ["8.1 8.5"],
      ["8.1 8.5 8.5"],
      ["8.1 8.5 8.5", true],
    ]);
    expect(calls()).toEqual([8.1, 8.5, 8.5]);
  });

  test("a transcript that starts afresh without a final is a new call", async () => {
    expect((await play([["10.1"], ["10.2"], ["9.0"]])).calls()).toEqual([10.1, 10.2, 9]);
  });

  test("a late final is not a second shot, and one that differs is a doubt", async () => {
    const finals = [["nine one"], ["9.1", true], ["8.1"], ["8.4", true]];
    const { calls, doubts } = await play(finals, SETTLE_MS + 500);
    expect([calls(), doubts()]).toEqual([[9.1, 8.1], ["8.4"]]);
  });
});

test("silence and noise give no call", async () => {
  const { hear, emit, fail, calls, refusals } = await listening("android");
  emit("speechstart");
  emit("nomatch");
  hear(" . ");
  hear("", true);
  fail("no-speech");
  wait(BETWEEN_SHOTS);
  expect([calls(), refusals]).toEqual([[], []]);
});

test("iOS restarts after each call, and Android only after one that had no final", async () => {
  const starts = async (os, final) => {
    const { hear, phone } = await listening(os);
    hear("9.1", final);
    wait(BETWEEN_SHOTS);
    return phone.starts.length;
  };
  expect([await starts("ios", true), await starts("ios", false)]).toEqual([2, 2]);
  expect([await starts("android", true), await starts("android", false)]).toEqual([1, 2]);
});

test("faults back off, warn once, and never give up", async () => {
  const { fail, phone, hearing } = await listening("android");
  const waits = Array.from({ length: 7 }, () => {
    fail("busy");
    const before = Date.now();
    jest.advanceTimersToNextTimer();
    return Date.now() - before;
  });
  expect(waits).toEqual([250, 500, 1000, 2000, 5000, 5000, 5000]);
  expect(hearing.slice(hearing.indexOf("retrying"))).toEqual(["retrying"]);
  wait(2000);
  expect([phone.running, hearing.at(-1)]).toEqual([true, "listening"]);
});

test("a stray end never leads to a start over a live run", async () => {
  const { emit, phone } = await listening("ios");
  emit("end");
  expect(phone.running).toBe(false);
  wait(1000);
  expect([phone.running, phone.starts.length]).toEqual([true, 2]);
});

test("an error with no end, and a start with no answer, are both followed by a restart", async () => {
  const { emit, phone } = await listening("ios", false);
  emit("error", { error: "network" });
  wait(3000);
  expect(phone.starts).toHaveLength(2);
  wait(12_000);
  expect(phone.starts).toHaveLength(3);
});

test.each([
  ["not-allowed", undefined, "permission"],
  ["service-not-allowed", "Siri or Dictation is disabled.", "switchedOff"],
  ["service-not-allowed", "Assets are not installed.", "notDownloaded"],
  ["service-not-allowed", 9, "permission"],
  ["language-not-supported", 12, "notInThisLanguage"],
  ["language-not-supported", 13, "notDownloaded"],
])("%s (%s) is refused as %s, with no restart", async (error, cause, refusal) => {
  const { fail, refusals, phone } = await listening("android");
  fail(error, cause);
  wait(BETWEEN_SHOTS);
  expect([refusals, phone.starts.length]).toEqual([[refusal], 1]);
});

test("a recogniser that is briefly unavailable is tried again", async () => {
  const { fail, refusals, phone } = await listening("ios");
  fail("service-not-allowed", "Recognizer is unavailable");
  wait(1000);
  expect([refusals, phone.running]).toEqual([[], true]);
});

test("a run that starts after the microphone was switched off is closed", async () => {
  const { listen, rest, emit, phone } = await createVoicePhone("ios");
  phone.answers = false;
  listen();
  rest();
  phone.answers = true;
  emit("start");
  expect(phone.running).toBe(false);
});
