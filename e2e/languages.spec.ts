import type { Page } from "@playwright/test";
import { examplesOf } from "../src/rules/spoken/examples";
import { type Language, LANGUAGES } from "../src/validation/basics";
import { localeWords } from "../testing/setup/localeWords";
import { spawnBackend } from "./support/backendProcess";
import { cutOffText } from "./support/inspect";
import { say, scriptSpeech } from "./support/scriptedSpeech";
import { button, choose, field, keyShots, openTab, signIn, snap, tap } from "./support/steps";
import { expect, signedInTest, test } from "./support/test";

const wordsOf = (language: string) => localeWords(language, "app");
const starting = (text: string) =>
  new RegExp(`^${text.split("{{")[0].replace(/[.*+?()[\]]/g, "\\$&")}`);

const walkOn = (page: Page, language: Language) => {
  const words = wordsOf(language);
  const look = async (name: string) => {
    await expect(page.getByText(words.common.loading).filter({ visible: true })).toHaveCount(0);
    if (process.env.SCREENSHOTS) {
      await page.waitForTimeout(300);
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${language}-${name}.png` });
    }
    expect.soft(await cutOffText(page), name).toEqual([]);
  };
  const visit = async (label: string | RegExp, name: string, close = words.common.back) => {
    await button(page, label).first().tap();
    await look(name);
    await tap(page, close);
  };
  const toggle = (name: string) => page.getByRole("switch", { name, exact: true }).tap();
  return { page, language, words, look, visit, toggle };
};

type Walk = ReturnType<typeof walkOn>;

const keyIn = async ({ page, words, look, visit, toggle }: Walk) => {
  await tap(page, words.setup.title);
  await choose(page, "30");
  await look("setup");
  await tap(page, words.setup.start);
  await look("entry-empty");
  await toggle(words.entry.sighters);
  await keyShots(page, ["9.8", "10.1"]);
  await look("entry-sighting");
  await toggle(words.entry.sighters);
  await keyShots(page, ["6.8", ...Array(10).fill(["10.4", "9.7"]).flat()]);
  await look("entry-keypad");
  await keyShots(page, ["1"]);
  await look("entry-after-one");
  await keyShots(page, ["0"]);
  await look("entry-pending");
  await keyShots(page, ["4"]);
  await visit(starting(words.keypad.giveDirection), "entry-direction", words.common.close);
  await tap(page, words.entry.undo);
  await look("entry-undone");
};

const callOut = async ({ page, language, words, look, toggle }: Walk) => {
  const calls = examplesOf(language);
  await openTab(page, words.entry.modes.voice);
  await look("voice-off");
  await toggle(words.voice.microphone);
  await expect(page.getByTestId("hearing")).toHaveText(starting(words.voice.status.listening));
  await look("voice-listening");
  const { outcomes, awaits } = words.voice;
  for (const [name, call, outcome] of [
    ["direction", calls.hour, outcomes.logged],
    ["correction", calls.correction.split(",")[0], awaits.score],
    ["asked-last", "98", words.voice.askChange.shots.split("}}").at(-1)],
    ["corrected", calls.yes, outcomes.corrected],
    ["asked", "98", awaits.answer],
    ["dropped", calls.decimal, outcomes.logged],
    ["not-understood", "312", outcomes.notUnderstood],
  ]) {
    await say(page, call);
    await expect(page.getByTestId("outcome")).toContainText(outcome.split("{{")[0]);
    await look(`voice-${name}`);
  }
  await toggle(words.voice.keys);
  await look("voice-keys");
};

const plot = async ({ page, words, look, visit }: Walk) => {
  await openTab(page, words.entry.modes.scan);
  await look("entry-scan");
  await openTab(page, words.entry.modes.plot);
  await look("entry-plot");
  for (const x of [60, 150]) await page.getByTestId("face").tap({ position: { x, y: 190 } });
  await look("entry-plotted");
  await visit(starting(words.plot.zoom), "plot-zoom", words.common.close);
  await visit(words.plot.byNumbers, "plot-by-numbers", words.common.close);
  await openTab(page, words.entry.modes.keypad);
  await keyShots(page, Array(5).fill("10.2"));
  await expect(page.getByTestId("counter")).toHaveText("30/30");
  await look("entry-full");
};

const mendAndFinish = async ({ page, words, look, visit }: Walk) => {
  await tap(page, words.sessionMenu.title);
  await look("session-menu");
  await visit(words.editSession.title, "session-edit");
  await tap(page, words.corrections.title);
  await button(page, /21/).first().tap();
  await look("corrections");
  await openTab(page, words.corrections.more);
  await look("corrections-more");
  await tap(page, words.common.back);
  await tap(page, words.sessionMenu.sightsMoved);
  await look("entry-sights-moved");
  await tap(page, words.entry.finish);
  await look("debrief");
  await tap(page, words.debrief.save);
  const keyShotsTitle = page.getByRole("heading", { name: words.read.keyShots.title, exact: true });
  await keyShotsTitle.waitFor();
  await look("read");
  await keyShotsTitle.evaluate((heading) => heading.scrollIntoView());
  await look("read-key-shots");
  await tap(page, words.common.back);
};

const openEveryTab = async ({ page, words, look, visit }: Walk) => {
  const within = {
    Log: { simulator: words.log.simulator, goals: words.log.goals },
    Stats: { achievements: words.achievements.title },
    Today: { athlete: /^Demo Athlete/ },
    Club: {
      "day-board": words.club.dayBoard,
      timetable: words.club.timetable,
      competitions: words.club.competitions,
      guns: words.club.guns,
      members: words.members.title,
      scoreboard: words.clubBoard.title,
      fees: words.club.fees,
      plan: starting(words.clubPlan.title),
    },
    Settings: {
      voice: starting(words.settings.voice),
      reminders: starting(words.settings.reminders),
      subscription: starting(words.settings.subscription),
      sync: starting(words.sync.title),
      guide: words.guide.title,
    },
  };
  for (const [tab, { name }] of Object.entries<{ name: string }>(words.tabs)) {
    await page.getByRole("tab", { name, exact: true }).last().tap();
    await look(`tab-${tab}`);
    for (const [screen, label] of Object.entries<string | RegExp>(within[tab] ?? {}))
      await visit(label, screen);
  }
};

const wanted = process.env.WALK_LANGUAGES?.split(" ") ?? LANGUAGES;

for (const language of LANGUAGES.filter((one) => wanted.includes(one))) {
  test(`nothing is cut off in ${language}`, async ({ page }) => {
    const walk = walkOn(page, language);
    await page.context().grantPermissions(["microphone"]);
    await scriptSpeech(page, {});
    // The demo club's admin has a coach's seven tabs, and something on each.
    const backend = await spawnBackend({}, ["--demo"]);
    try {
      await signIn(page, backend, "admin@example.org");
      await openTab(page, "Settings");
      await page.getByRole("switch", { name: /^Scan/ }).tap();
      await tap(page, "Language: English");
      await page.getByRole("combobox").selectOption({ index: LANGUAGES.indexOf(language) });
      await tap(page, walk.words.common.close);
      await openTab(page, walk.words.tabs.Log.name);
      for (const part of [keyIn, callOut, plot, mendAndFinish, openEveryTab]) await part(walk);
    } finally {
      await backend.stop();
    }
  });
}

test("the phone's language is the first one, and no other is loaded", async ({
  newPhone,
  backend,
}) => {
  const page = await newPhone({ locale: "tr-TR" });
  const scripts: Promise<string>[] = [];
  page.on(
    "response",
    (response) => response.url().endsWith(".js") && scripts.push(response.text()),
  );
  await page.goto(backend.url);
  const { email, server } = wordsOf("tr").signIn;
  await expect(field(page, email)).toBeVisible();
  await expect(button(page, starting(server))).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "tr");
  const loaded = (await Promise.all(scripts)).join();
  expect(loaded.match(/[{,]"?leaveUnsaved"?:/g)).toHaveLength(1);
});

signedInTest("Turkish upper case keeps the dot on its İ", async ({ page }) => {
  const words = wordsOf("tr");
  await openTab(page, "Settings");
  await tap(page, "Guide");
  await snap(page, "guide");
  await tap(page, "Your first session");
  await snap(page, "guide-page");
  await tap(page, "Back");
  await tap(page, "Back");
  await tap(page, "Language: English");
  await page.getByRole("combobox").selectOption({ label: "Türkçe" });
  await tap(page, words.common.close);
  await expect(button(page, starting(words.profile.language))).toHaveText("DİL: [TÜRKÇE]", {
    useInnerText: true,
  });
});
