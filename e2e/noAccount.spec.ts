import { readFileSync } from "node:fs";
import Papa from "papaparse";
import {
  addUser,
  button,
  field,
  finishSession,
  keyShots,
  openTab,
  shown,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { expect, test } from "./support/test";

test.use({ serviceWorkers: "allow" });

const SCORES = "10.4 9.8 10.1 10.6 9.9 10.2 6.8 10.3 10.5 10.0".split(" ");

test("offline and with no account, a match is logged, read and exported, and later reaches the server once", async ({
  page,
  context,
  backend,
}) => {
  // As in an iPhone's Safari.
  await page.addInitScript(
    "navigator.standalone = false; navigator.storage.persist = async () => (window.kept = true)",
  );
  await page.goto(backend.url);
  const devtools = await context.newCDPSession(page);
  expect(await devtools.send("Page.getAppManifest")).toMatchObject({
    errors: [],
    data: expect.stringContaining("standalone"),
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await tap(page, "Log without an account");
  await snap(page, "home-screen-advice");
  await tap(page, "Log here");
  await field(page, "Name").fill("Kim");
  await tap(page, "Save");
  await startSession(page, "Match", "10");
  await keyShots(page, SCORES);
  expect(await page.evaluate("window.kept")).toBeUndefined();
  await finishSession(page);
  expect(await page.evaluate("window.kept")).toBe(true);
  await expect(shown(page, "Key shots")).toBeVisible();

  await page.reload();
  await openTab(page, "History");
  await expect(button(page, /^Rifle match, 98\.6/)).not.toHaveAccessibleName(/synced/);
  await openTab(page, "Club");
  await snap(page, "needs-account");
  await openTab(page, "Settings");
  await snap(page, "settings-solo");
  const download = page.waitForEvent("download");
  await tap(page, "Export CSV");
  const file = await (await download).path();
  const rows = Papa.parse<Record<string, string>>(readFileSync(file, "utf8").trim(), {
    header: true,
  }).data;
  expect(rows.map((row) => Number(row.score))).toEqual(SCORES.map(Number));
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "Import CSV");
  await (await chooser).setFiles(file);
  await expect(shown(page, "Sessions: 0")).toBeVisible();
  await tap(page, "Close");

  await context.setOffline(false);
  const user = await addUser(backend);
  await tap(page, "Sign in");
  await field(page, "Email").fill(user.email);
  await tap(page, "Send code");
  await field(page, "Code").waitFor();
  await page.reload();
  await field(page, "Code").fill(await backend.takeCode(user.email));
  await tap(page, "Sign in");
  await expect(shown(page, "Sessions: 1")).toBeVisible();
  await snap(page, "bring-them");
  await tap(page, "Bring them");
  await page.reload();
  await openTab(page, "Settings");
  await expect(button(page, "Sync: Up to date")).toBeVisible();
  expect((await user.api.listSessions({ query: {} })).items).toMatchObject([
    { id: rows[0].session, totalTenths: 986 },
  ]);
});
