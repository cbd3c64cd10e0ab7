import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import type { Locator, Page } from "@playwright/test";
import { VOCABULARIES } from "../src/rules/spoken/vocabulary";
import { cutOffText } from "./support/inspect";
import { microphone, say, scriptSpeech, whenListening } from "./support/scriptedSpeech";
import {
  addUser,
  button,
  field,
  finishSession,
  keyShots,
  openTab,
  shown,
  signIn,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { expect, test } from "./support/test";

const WORDS = VOCABULARIES.en.numbers.map((words) => words.split("|")[0]);
const inWords = (tenths: number) => `${WORDS[Math.floor(tenths / 10)]} point ${WORDS[tenths % 10]}`;

const keysSwitch = (page: Page) => page.getByRole("switch", { name: "Keys" });

const openVoice = async (page: Page, backend, browser = {}, permissions = ["microphone"]) => {
  // Whatever is not granted here is denied.
  await page.context().grantPermissions(permissions);
  await scriptSpeech(page, browser);
  const user = await addUser(backend);
  await signIn(page, backend, user.email);
  await startSession(page, "60");
  await openTab(page, "Voice");
  return user;
};

const expectLiveKeypad = async (page: Page) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(button(page, "10")).toBeInViewport({ ratio: 1 });
  await keyShots(page, ["10.4"]);
  await expect(page.getByTestId("total")).toHaveText("10.4");
  const key = (await button(page, "10").boundingBox())!;
  expect(key.height).toBeGreaterThanOrEqual(48);
  expect(key.y + key.height).toBeLessThanOrEqual(page.viewportSize()!.height);
  expect(await page.evaluate("speech.starts")).toEqual([]);
};

test("acceptance 12", async ({ page, backend }) => {
  await openVoice(page, backend, {}, []);
  await expect(shown(page, "Microphone access is denied.")).toBeVisible();
  await expectLiveKeypad(page);
  await snap(page, "voice-denied");
  await tap(page, "Settings");
  await expect(shown(page, /Allow the microphone in the site settings/)).toBeVisible();
  await snap(page, "voice-settings");
});

for (const [name, browser] of Object.entries({
  "cannot process locally": { local: false },
  "has no local model": { availability: "unavailable" },
})) {
  test(`recognition never starts in a browser that ${name}`, async ({ page, backend }) => {
    await openVoice(page, backend, browser);
    await expect(shown(page, "This device has no offline speech recognition.")).toBeVisible();
    await expect(microphone(page)).toHaveCount(0);
    await expectLiveKeypad(page);
    await snap(page, "voice-unavailable");
  });
}

test("a language is chosen, downloaded and spoken", async ({ page, backend }) => {
  await openVoice(page, backend, { availability: "downloadable" });
  await expect(shown(page, "English is not downloaded yet.")).toBeVisible();
  await tap(page, "Back");
  await openTab(page, "Settings");
  await tap(page, /^Voice/);
  await field(page, "Voice language").selectOption({ label: "Русский" });
  await expect(shown(page, /девять и четыре/)).toBeVisible();
  await snap(page, "voice-settings-download");
  await tap(page, "Back");
  await openTab(page, "Log");
  await tap(page, "Continue");
  await snap(page, "voice-download");
  await tap(page, "Download");
  await microphone(page).tap();
  await say(page, "десять и три");
  await expect(page.getByTestId("total")).toHaveText("10.3");
  expect(await page.evaluate("speech.starts")).toEqual([{ lang: "ru-RU", processLocally: true }]);
});

test("a 60-shot match goes in with no touch and no request", async ({ page, backend }) => {
  await openVoice(page, backend);
  await snap(page, "voice-off");
  await page.waitForLoadState("networkidle");
  const requests: string[] = [];
  page.on("request", (request) => requests.push(request.url()));
  await microphone(page).tap();

  // Each score comes twice in a row.
  const shots = Array.from({ length: 60 }, (_, index) => 95 + ((Math.floor(index / 2) * 7) % 15));
  let total = 0;
  for (const [index, tenths] of shots.entries()) {
    if (index % 7 === 3)
      await whenListening(page).then(() => page.evaluate("speech.run.fallSilent()"));
    if (index === 20) {
      await say(page, "that series was one hundred and two");
      await expect(page.getByTestId("outcome")).toHaveText("Not understood");
      await expect(page.getByTestId("heard")).toHaveText("> …eries was one hundred and two");
      await snap(page, "voice-not-understood");
      await say(page, "nine point one");
      await say(page, "take it back");
    }
    await say(page, index % 3 ? inWords(tenths) : (tenths / 10).toFixed(1), index % 20 !== 10);
    await expect(page.getByTestId("total")).toHaveText(((total += tenths) / 10).toFixed(1));
    if (index === 37) await snap(page, "voice-listening");
  }
  expect(requests).toEqual([]);
  await finishSession(page);
  await expect(shown(page, (total / 10).toFixed(1))).toBeVisible();
  expect(await page.evaluate("speech.run")).toBeNull();
  expect(await page.evaluate("speech.starts.every((start) => start.processLocally)")).toBe(true);
});

test("a pause, a question and a direction", async ({ page, backend }) => {
  await openVoice(page, backend);
  const call = page.getByTestId("call");
  await microphone(page).tap();
  await snap(page, "voice-waiting");
  await say(page, "ten", false);
  await expect(call).toHaveText("10._");
  await say(page, "four, two o'clock");
  await expect(page.getByTestId("outcome")).toHaveText("Logged, 2 o'clock");
  await snap(page, "voice-direction");
  await say(page, "nine");
  await snap(page, "voice-pending");
  await expect(call).toHaveText("9.0?", { timeout: 10_000 });
  await say(page, "98");
  await snap(page, "voice-question");
  await keysSwitch(page).tap();
  await snap(page, "voice-question-keys");
  await keysSwitch(page).tap();
  await tap(page, "Log 9.8");
  await expect(page.getByTestId("total")).toHaveText("20.2");
  await say(page, "good shot");
  await say(page, "correction nine six");
  await snap(page, "voice-change");
  await tap(page, "Change shot 2 from 9.8 to 9.6?");
  await expect(page.getByTestId("total")).toHaveText("20.0");
});

test("the pane fits small screens, with no control under 48 points", async ({ page, backend }) => {
  await openVoice(page, backend);
  await microphone(page).tap();
  await say(page, "98");
  const expectInReach = async (...controls: Locator[]) => {
    for (const control of [
      microphone(page),
      keysSwitch(page),
      button(page, "Log 9.8"),
      ...controls,
    ]) {
      await expect(control).toBeInViewport({ ratio: 1 });
      const { width, height } = (await control.boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
    }
    expect(await cutOffText(page)).toEqual([]);
  };
  // What a status bar leaves of 320x568, and both bars of 360x640.
  for (const [width, height] of [
    [320, 544],
    [360, 568],
  ]) {
    await page.setViewportSize({ width, height });
    await expectInReach();
    await expect(page.getByTestId("outcome")).toBeInViewport({ ratio: 1 });
    expect((await page.getByTestId("call").boundingBox())!.height).toBeGreaterThan(100);
    await keysSwitch(page).tap();
    await expectInReach(button(page, "1"), button(page, "10"));
    await keysSwitch(page).tap();
  }
});

test("shot 60 by voice and keypad at once leaves 60 shots", async ({ page, backend }) => {
  await openVoice(page, backend);
  await microphone(page).tap();
  await say(page, Array(59).fill("10.0").join(" "));
  await snap(page, "voice-long-breath");
  await keysSwitch(page).tap();
  await keyShots(page, ["10"]);
  await button(page, "5").evaluate((key: HTMLElement) => {
    key.click();
    (window as unknown as { speech }).speech.run.hear("ten point five", true);
  });
  await expect(page.getByTestId("outcome")).toHaveText("Not logged");
  await page.reload();
  await expect(page.getByTestId("total")).toHaveText("600.5");
  await expect(page.getByTestId("counter")).toHaveText("60/60");
});

test("synthesised speech, transcribed offline, is logged", async ({ page, backend }, testInfo) => {
  const [grammar, wave] = ["calls.jsgf", "call.wav"].map((name) => testInfo.outputPath(name));
  writeFileSync(
    grammar,
    `#JSGF V1.0; grammar calls; <digit> = ${WORDS.slice(0, 10).join(" | ")};
     public <call> = (<digit> | ten | eleven) [point <digit>] | miss | take it back;`,
  );
  const transcribe = (words: string) => {
    execFileSync("flite", ["-voice", "rms", "-t", words, "-o", wave]);
    const options = ["-infile", wave, "-jsgf", grammar, "-logfn", testInfo.outputPath("log")];
    return execFileSync("pocketsphinx_continuous", options, { encoding: "utf8" }).trim();
  };

  await openVoice(page, backend);
  await microphone(page).tap();
  for (const [words, outcome, total] of [
    ["nine point four", "Logged", "9.4"],
    ["ten point seven", "Logged", "20.1"],
    ["eleven point two", "Not understood", "20.1"],
    ["eight point six", "Logged", "28.7"],
    ["take it back", "Shot 3 removed: 8.6", "20.1"],
    ["ten", "Now the tenth", "20.1"],
    ["three", "Logged", "30.4"],
  ]) {
    await say(page, transcribe(words));
    await expect(page.getByTestId("outcome")).toHaveText(outcome);
    await expect(page.getByTestId("total")).toHaveText(total);
  }
});
