import { buildHistory } from "../testing/builders/sessionBuilders";
import {
  button,
  choose,
  finishSession,
  keyShots,
  openTab,
  shown,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { readStorage, storageKey, storeSessions, writeStorage } from "./support/storeSessions";
import { expect, signedInTest as test } from "./support/test";

const CARD = /^(Rifle|Pistol) (training|match), /;

test.describe("west of Greenwich", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a session shows on its local day", async ({ page }) => {
    const local = "14 Jun 2026 23:30";
    await page.clock.setFixedTime("2026-06-15T06:30Z");
    await page.reload();
    await startSession(page);
    await keyShots(page, ["10.2"]);
    await finishSession(page);
    await expect(shown(page, local)).toBeVisible();
    await tap(page, "Back");
    await openTab(page, "History");
    await expect(button(page, new RegExp(`^Rifle training, 10.2, ${local}`))).toBeVisible();
  });
});

test("a corrupt session leaves the others readable, and is kept", async ({ page, user }) => {
  const sessions = buildHistory(3, user.id);
  await storeSessions(page, user.id, sessions);
  const key = storageKey(page, user.id, `session/${sessions[1].id}`);
  const torn = (await readStorage(page))[key].slice(0, 500);
  await writeStorage(page, { [key]: torn });
  await page.reload();

  await startSession(page);
  await keyShots(page, ["10.2"]);
  await finishSession(page);
  await tap(page, "Back");
  await openTab(page, "History");
  await expect(shown(page, "1 session could not be read.")).toBeVisible();
  await expect(button(page, CARD)).toHaveCount(3);
  await snap(page, "history-unreadable");
  await button(page, CARD).last().tap();
  await expect(page.getByRole("heading", { name: "Held" })).toBeVisible();
  expect(Object.values(await readStorage(page))).toContain(torn);
});

test("filters narrow the cards, and the list ends with what a free user keeps", async ({
  page,
  user,
}) => {
  await storeSessions(page, user.id, buildHistory(60, user.id));
  await openTab(page, "History");
  await snap(page, "history");
  await tap(page, "Filter: All");
  await choose(page, "Pistol");
  await choose(page, "Match");
  await snap(page, "history-filter");
  await tap(page, "Close");
  await expect(button(page, "Filter: Pistol match")).toBeVisible();
  await expect(button(page, CARD).first()).toHaveAccessibleName(/^Pistol match/);
  await expect(button(page, /^(Rifle|Pistol training)/)).toHaveCount(0);
  await shown(page, /older sessions? (is|are) kept/).scrollIntoViewIfNeeded();
  await snap(page, "history-older");
});
