import type { Page } from "@playwright/test";
import { panelRows } from "../testing/builders/panels";
import { photographPanel, showToCamera } from "./support/panelPhoto";
import { button, keyShots, openTab, shown, snap, startSession, tap } from "./support/steps";
import { readStorage } from "./support/storeSessions";
import { expect, signedInTest as test } from "./support/test";

const SERIES = [104, 98, 86, 109, 100, 93, 101, 89, 105, 99];
const READ = { timeout: 60_000 };

const openScan = async (page: Page, photo: string, keyed: string[] = []) => {
  await showToCamera(page, photo);
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Scan (beta, SIUS screens only)" }).tap();
  await openTab(page, "Log");
  await startSession(page);
  await keyShots(page, keyed);
  await openTab(page, "Scan");
  await snap(page, "scan-permission");
  await tap(page, "Allow camera");
};

const readScreen = async (page: Page) => {
  await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await tap(page, "Read screen");
};

/** Everywhere that a page can keep something. */
const storageOf = (page: Page) =>
  page.evaluate(async () => ({
    text: JSON.stringify([{ ...localStorage }, { ...sessionStorage }]),
    databases: await indexedDB.databases(),
    caches: await caches.keys(),
    files: await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  }));

test("acceptance 3", async ({ page }) => {
  const uploads: number[] = [];
  page.on("request", (request) => uploads.push(request.postDataBuffer()?.length ?? 0));
  await openScan(page, await photographPanel(page, panelRows(SERIES, { total: 989 })));
  await readScreen(page);
  await expect(shown(page, "Totals don't match — shots not added")).toBeVisible(READ);
  await snap(page, "scan-mismatch");
  await expect(page.getByTestId("total")).toHaveText("0.0");

  const { text, ...stores } = await storageOf(page);
  expect(stores).toEqual({ databases: [{ name: "shot-log", version: 1 }], caches: [], files: [] });
  expect(text + JSON.stringify(await readStorage(page))).not.toMatch(/data:image|[\w+/]{200}/);
  expect(Math.max(...uploads)).toBeLessThan(2000);
  await expect.poll(() => page.workers()).toEqual([]);
});

test("acceptance 4", async ({ page }) => {
  await startSession(page);
  await expect(page.getByRole("tab").filter({ visible: true })).toHaveText([
    "Keypad",
    "Voice",
    "Plot",
  ]);
});

test("the reader loads when needed, refuses a blank screen, and reads a tilted one", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const keyed = ["10.4", "9.6", "10.9", "10.0", "8.3", "10.1", "8.9"];
  await openScan(page, await photographPanel(page, []), keyed);
  await snap(page, "scan-camera");
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => name),
  );
  expect(loaded.filter((url) => url.includes("/scan/"))).toEqual([]);
  await readScreen(page);
  await expect(shown(page, "Could not read this screen")).toBeVisible(READ);

  const look = { dark: true, degrees: 5, blur: 0.8 };
  await showToCamera(page, await photographPanel(page, panelRows(SERIES), look));
  await readScreen(page);
  await expect(shown(page, "Panel total: 98.4")).toBeVisible(READ);
  await expect(page.getByRole("listitem")).toContainText(
    SERIES.map((tenths, index) => `Shot ${index + 1}: ${(tenths / 10).toFixed(1)}`),
  );
  for (const change of [
    "New shots: 3, 9-10",
    "9.6 becomes 9.8",
    "8.3 becomes 9.3",
    "New total: 98.4",
  ])
    await expect(shown(page, change)).toBeInViewport({ ratio: 1 });
  await snap(page, "scan-preview");
  await tap(page, "Confirm");
  await expect(page.getByTestId("total")).toHaveText("98.4");

  await readScreen(page);
  await expect(shown(page, "already in this session")).toBeVisible(READ);
  await snap(page, "scan-repeated");
  await tap(page, "Discard");
  await expect(button(page, "Read screen")).toBeVisible();
  await expect(page.getByTestId("total")).toHaveText("98.4");
});
