import { button, field, openTab, shown, snap, tap } from "./support/steps";
import { readStorage } from "./support/storeSessions";
import { expect, signedInTest as test } from "./support/test";

// Chromium shows no notifications without a desktop.
const NOTIFICATIONS = `window.Notification = class {
  static get permission() { return sessionStorage.permission ?? "default"; }
  static async requestPermission() { sessionStorage.permission = "granted"; }
  constructor(title, { body }) { notified(body); }
}`;

const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

test("weekly practice fires on time, and once after the page was closed", async ({
  page,
  backend,
}) => {
  const bodies: string[] = [];
  await page.exposeFunction("notified", (body: string) => bodies.push(body));
  await page.addInitScript(NOTIFICATIONS);
  const wednesday = Date.parse("2026-06-03T19:30:00+02:00");
  await page.clock.install({ time: wednesday - 20 * MINUTE });
  await page.reload();

  await openTab(page, "Settings");
  await tap(page, "Reminders: On");
  await snap(page, "reminders-empty");
  await tap(page, "Weekly practice: Off");
  await field(page, "Day").selectOption({ label: "Wednesday" });
  await field(page, "Time").fill("");
  await tap(page, "Save");
  await expect(shown(page, "Choose a time.")).toBeVisible();
  await field(page, "Time").fill("19:30");
  await snap(page, "reminders-practice");
  await tap(page, "Save");
  await expect(button(page, "Weekly practice: Wednesday 19:30")).toBeVisible();
  await expect(shown(page, "Practice: 3 Jun 2026 19:30")).toBeVisible();
  await snap(page, "reminders");

  await page.clock.fastForward(10 * MINUTE);
  expect(bodies).toEqual([]);
  await page.clock.fastForward(10 * MINUTE);
  await expect.poll(() => bodies).toEqual(["It is time for your weekly practice."]);
  await page.clock.fastForward(MINUTE);
  await expect(shown(page, "Practice: 10 Jun 2026 19:30")).toBeVisible();

  await page.goto("about:blank");
  await page.clock.setSystemTime(wednesday + 2 * WEEK + MINUTE);
  await page.goto(backend.url);
  await expect.poll(() => bodies.length).toBe(2);
  // The notification shows before it is marked as sent.
  await expect
    .poll(async () => JSON.stringify(await readStorage(page)))
    .not.toContain("2026-06-17T19:30");
  await page.reload();
  await openTab(page, "Settings");
  await tap(page, "Reminders: On");
  await expect(shown(page, "Practice: 24 Jun 2026 19:30")).toBeVisible();
  expect(bodies).toHaveLength(2);

  await page.goto("about:blank");
  await page.addInitScript("sessionStorage.permission = 'denied'");
  await page.clock.setSystemTime(wednesday + 3 * WEEK + MINUTE);
  await page.goto(backend.url);
  await expect(shown(page, /You may have missed:\sPractice · 24 Jun 2026 19:30/)).toBeVisible();
  expect(bodies).toHaveLength(2);
  await snap(page, "reminders-missed");
});
