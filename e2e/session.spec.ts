import type { Page } from "@playwright/test";
import {
  button,
  choose,
  field,
  finishSession,
  keyShots,
  openTab,
  shown,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { expect, signedInTest as test } from "./support/test";

const total = (page: Page) => page.getByTestId("total");

test("a session set up wrongly is mended, finished, continued and left open", async ({ page }) => {
  await startSession(page, "10");
  await keyShots(page, ["10.4", "9.7"]);
  await tap(page, "Session");
  await snap(page, "session-menu");
  await tap(page, "Note");
  await field(page, "Note (optional)").fill("Cold hands");
  await snap(page, "session-note");
  await tap(page, "Continue");
  await tap(page, "Session");
  await tap(page, "Edit session");
  await choose(page, "Pistol");
  await choose(page, "Whole rings");
  await field(page, "Date").fill("2024-02-29");
  await snap(page, "session-edit");
  await tap(page, "Save");
  await snap(page, "session-edit-question");
  await tap(page, "Confirm");
  await tap(page, "Back");
  await expect(total(page)).toHaveText("19-1x");

  await finishSession(page);
  await tap(page, "Back");
  await openTab(page, "History");
  await tap(page, /^Pistol training/);
  await tap(page, "Session");
  await snap(page, "session-menu-finished");
  await tap(page, "Continue shooting");
  await keyShots(page, ["8"]);
  await expect(total(page)).toHaveText("27-1x");

  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await page.reload();
  await expect(shown(page, /^This session's last shot was on /)).toBeVisible();
  await snap(page, "session-left-open");
  await tap(page, "Go on");
  await keyShots(page, ["7"]);
  await expect(total(page)).toHaveText("34-1x");
});

test("in Corrections the chosen shot stays in view, and can be plotted again", async ({ page }) => {
  await startSession(page, "Pistol", "30");
  await keyShots(page, Array(30).fill("9"));
  await tap(page, /^Correct a shot/);
  await tap(page, "Shot 7: 9");
  await expect(button(page, "Shot 7: 9")).toBeInViewport({ ratio: 0.95 });
  await snap(page, "corrections-keypad");
  const insert = page.getByRole("switch", { name: "Insert before" });
  await insert.tap();
  await expect(shown(page, /^No room to insert/)).toBeVisible();
  await snap(page, "corrections-full");
  await insert.tap();

  await openTab(page, "More");
  await snap(page, "corrections-more");
  await page.getByRole("switch", { name: "Sights moved after it" }).tap();
  await tap(page, "Shot 7: 9");
  await openTab(page, "Plot");
  await snap(page, "corrections-plot");
  await page.setViewportSize({ width: 320, height: 520 });
  await expect(button(page, "Shot 7: 9")).toBeInViewport({ ratio: 0.95 });
  await page.getByTestId("face").tap();
  await expect(button(page, "Shot 7: X")).toBeVisible();
  await snap(page, "corrections-replotted");
  // The touch that closed the face has not also chosen the shot beneath it.
  await expect(button(page, "Cancel")).toBeHidden();
});
