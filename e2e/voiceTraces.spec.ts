import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { mock } from "node:test";
import { expect, test } from "@playwright/test";
import { createVoicePhone } from "../testing/drivers/voicePhone";

/** `mock.timers` runs no timer that another has set within one tick, so time passes in small steps. */
const STEP_MS = 10;

test("each recogniser trace gives its calls through the listener", async () => {
  test.skip(!process.env.CHECK_DATA, "CHECK_DATA names no folder");
  const folder = join(process.env.CHECK_DATA!, "voice-traces");
  const files = readdirSync(folder).filter((file) => file.endsWith(".json"));
  expect(files).not.toEqual([]);

  for (const file of files) {
    const trace = JSON.parse(readFileSync(join(folder, file), "utf8"));
    const platform = /^ios/i.test(trace.platform) ? "ios" : "android";
    const voice = await createVoicePhone(platform, { decimal: trace.mode !== "integer" });
    voice.phone.answers = false;
    mock.timers.enable({ apis: ["setTimeout", "Date"] });
    try {
      let now = 0;
      const passTo = (time: number) => {
        for (; now < time; now += STEP_MS) mock.timers.tick(STEP_MS);
      };
      voice.listen();
      for (const { t, event, payload } of trace.steps) {
        passTo(t);
        if (event) voice.emit(event, payload);
      }
      passTo(now + 10_000);
    } finally {
      mock.timers.reset();
    }
    const calls = trace.expect.map((call: string) => (call === "?" ? call : Number(call)));
    expect.soft([voice.calls(), voice.doubts()], file).toEqual([calls, []]);
    // A refusal is never followed by a restart.
    if (voice.refusals.length > 0) expect.soft(voice.phone.starts, file).toHaveLength(1);
  }
  console.log(`${files.length} traces replayed`);
});
