import { choose, keyShots, shown, snap, tap } from "./support/steps";
import { expect, signedInTest as test } from "./support/test";

test("a final is called aloud while shots are logged, and holds after a step", async ({ page }) => {
  const spoken: string[] = [];
  await page.exposeFunction("heard", (words: string) => spoken.push(words));
  await page.evaluate("speechSynthesis.speak = ({ lang, text }) => heard(`${lang} ${text}`); 0");
  const start = Date.now();
  const reach = (second: number) => page.clock.setFixedTime(start + second * 1000);
  await reach(0);

  await tap(page, "Simulator");
  await choose(page, "Final");
  await snap(page, "simulator-choice");
  await tap(page, "Start");
  await expect(shown(page, "Take your positions.")).toBeVisible();
  await tap(page, "Log shots");
  await reach(395);
  await expect(shown(page, "Series 1")).toBeVisible();
  await keyShots(page, ["10.4"]);
  await expect.poll(() => spoken).toEqual(["en Take your positions.", "en Start."]);
  await snap(page, "simulator-entry");

  await expect(page.getByTestId("total")).toHaveText("10.4");

  await tap(page, "Back");
  await reach(1020);
  await page.reload();
  await tap(page, "Back");
  await snap(page, "simulator-log");
  await tap(page, /^Simulator, 0:50, Shot 12 of 24$/);
  await expect(shown(page, "Shot 12 of 24")).toBeVisible();
  await tap(page, "Pause");
  await expect(shown(page, "Pausing after this step")).toBeVisible();
  await snap(page, "simulator-pausing");
  await reach(3000);
  await expect(shown(page, "Stop. Eighth place is decided.")).toBeVisible();
  await snap(page, "simulator-paused");
  await tap(page, "Resume");
  await expect(shown(page, "0:20")).toBeVisible();
  await reach(3920);
  await expect(shown(page, "Results are final.")).toBeVisible();
  await snap(page, "simulator-over");
});
