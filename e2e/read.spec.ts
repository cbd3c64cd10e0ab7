import type { Page } from "@playwright/test";
import { buildSession, scatter, seededRandom } from "../testing/builders/sessionBuilders";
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
import { storeSessions } from "./support/storeSessions";
import { expect, signedInTest as test } from "./support/test";

const DAY = 86_400_000;
const SCORES = "10.4 9.8 10.1 9.7 10.6 9.2 10.0 10.3 9.9 10.5".split(" ");

const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
const logSession = async (page: Page, scores: string[]) => {
  await startSession(page, "10");
  await keyShots(page, scores);
  await finishSession(page);
};

test("acceptance 1", async ({ page }) => {
  await startSession(page, "10");
  await keyShots(page, SCORES);
  await tap(page, "Finish");
  await choose(page, "4");
  await field(page, "Note (optional)").fill("New jacket, stiff at the elbow.");
  await tap(page, "Finish session");
  await expect(page.getByTestId("result")).toHaveText("100.5");
  await tap(page, "Back");

  await openTab(page, "History");
  await tap(page, /^Rifle training, 100\.5, .*10 shots/);
  for (const name of ["Held", "Slipped", "Key shots"])
    await expect(heading(page, name)).toBeVisible();
  await expect(shown(page, "Shot 5 was the best: 10.6")).toBeVisible();
  await snap(page, "read-first");
  await shown(page, "New jacket, stiff at the elbow.").scrollIntoViewIfNeeded();
  await snap(page, "read-first-foot");
});

test("acceptance 5", async ({ page }) => {
  await logSession(page, SCORES.with(2, "6.8"));
  await heading(page, "Below 7").scrollIntoViewIfNeeded();
  await expect(shown(page, /^Shot 3\s\(6\.8\)$/)).toBeVisible();
  await snap(page, "read-below-7");
});

test("acceptance 6", async ({ page, user }) => {
  const earlier = [2, 1].map((days) =>
    buildSession(SCORES.map(Number), { startedAt: Date.now() - days * DAY }),
  );
  await storeSessions(page, user.id, earlier);
  await logSession(page, SCORES);
  await expect(shown(page, /^Not enough comparable sessions$/)).toBeVisible();

  await tap(page, "Back");
  await logSession(page, SCORES);
  await expect(
    shown(page, "Level with the average of 3 comparable sessions (100.5)."),
  ).toBeVisible();
  await snap(page, "read-compared");
});

test("a plotted match shows its group and series, and can be deleted", async ({ page, user }) => {
  const match = buildSession(scatter(seededRandom(8), 60, 8), {
    discipline: "pistol",
    type: "match",
    decimal: false,
  });
  await storeSessions(page, user.id, [match]);
  await openTab(page, "History");
  await tap(page, /^Pistol match/);
  await snap(page, "read-match");
  await page
    .getByRole("img", { name: "Target with shots 1 to 60 highlighted" })
    .scrollIntoViewIfNeeded();
  await snap(page, "read-group");
  await page.getByRole("switch", { name: /^Series 2: / }).tap();
  await page.getByRole("switch", { name: /^Shot 14: / }).tap();
  await expect(
    page.getByRole("img", { name: "Target with shots 11 to 20 highlighted" }),
  ).toBeVisible();
  await snap(page, "read-picked");
  await shown(page, /^Series 6$/).scrollIntoViewIfNeeded();
  await snap(page, "read-series");

  await tap(page, "Session");
  await tap(page, "Delete");
  await expect(shown(page, "Delete this session, its 60 shots and its read?")).toBeVisible();
  await snap(page, "read-delete");
  await button(page, "Delete").last().tap();
  await expect(shown(page, "No sessions yet — start your first")).toBeVisible();
  await snap(page, "history-empty");
  await page.reload();
  await expect(shown(page, "No sessions yet — start your first")).toBeVisible();
});
