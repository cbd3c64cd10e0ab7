import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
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
  await page.goto(backend.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await tap(page, "Log without an account");
  await field(page, "Name").fill("Kim");
  await tap(page, "Save");
  await startSession(page, "Match", "10");
  await keyShots(page, SCORES);
  await finishSession(page);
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
  const rows = parse<Record<string, string>>(readFileSync(await (await download).path()), {
    bom: true,
    columns: true,
  });
  expect(rows.map((row) => Number(row.score))).toEqual(SCORES.map(Number));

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
