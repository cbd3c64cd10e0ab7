import { LANGUAGES } from "../src/validation/basics";
import { localeWords } from "../testing/setup/localeWords";
import { spawnBackend } from "./support/backendProcess";
import { cutOffText } from "./support/inspect";
import { button, field, keyShots, openTab, shown, signIn, snap, tap } from "./support/steps";
import { expect, signedInTest, test } from "./support/test";

const wordsOf = (language: string) => localeWords(language, "app");
const starting = (text: string) =>
  new RegExp(`^${text.split("{{")[0].replace(/[.*+?()[\]]/g, "\\$&")}`);

for (const language of LANGUAGES) {
  test(`nothing is cut off in ${language}`, async ({ page }) => {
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

    // The demo club's admin has a coach's seven tabs, and something on each.
    const backend = await spawnBackend({}, ["--demo"]);
    try {
      await signIn(page, backend, "admin@example.org");
      await openTab(page, "Club");
      await tap(page, /^Plan/);
      await tap(page, "Start 14-day trial");
      await page.getByRole("dialog").getByRole("button", { name: "Start 14-day trial" }).tap();
      await expect(shown(page, "Trial ends")).toBeVisible();
      await tap(page, "Back");
      await openTab(page, "Settings");
      await page.getByRole("switch", { name: /^Scan/ }).tap();
      await tap(page, "Language: English");
      await page.getByRole("combobox").selectOption({ index: LANGUAGES.indexOf(language) });
      await tap(page, words.common.close);

      await openTab(page, words.tabs.Log.name);
      await tap(page, words.setup.title);
      await look("setup");
      await tap(page, words.setup.start);
      await look("entry-empty");
      await keyShots(page, ["6.8", ...Array(10).fill(["10.4", "9.7"]).flat(), "9"]);
      await look("entry-keypad");
      await tap(page, words.entry.undo);
      for (const mode of ["voice", "scan", "plot"]) {
        await openTab(page, words.entry.modes[mode]);
        await look(`entry-${mode}`);
      }
      for (let shot = 0; shot < 5; shot++)
        await page.getByTestId("face").tap({ position: { x: 110, y: 150 } });
      await look("entry-plotted");
      await visit(words.plot.byNumbers, "plot-by-numbers", words.common.close);
      await tap(page, starting(words.entry.correctSeries));
      await button(page, /21/).first().tap();
      await look("corrections");
      await tap(page, words.common.back);
      await tap(page, words.entry.finish);
      await look("debrief");
      await tap(page, words.debrief.save);
      await look("read");
      await page
        .getByRole("heading", { name: words.read.keyShots.title, exact: true })
        .evaluate((heading) => heading.scrollIntoView());
      await look("read-key-shots");
      await tap(page, words.common.back);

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
  expect(loaded.match(/leaveUnsaved"?:/g)).toHaveLength(1);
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
