import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";
import { chromium, type Page } from "@playwright/test";
import { launchOptions } from "./support/browser";
import { addUser, button, field, shown, startSession } from "./support/steps";
import { readStorage } from "./support/storeSessions";
import { expect, test } from "./support/test";

const total = (page: Page) => page.getByTestId("total");

/** A browser with a profile on disk, whose processes can all be killed at once. */
const startBrowser = async (profile: string, url: string) => {
  const flags = ["--headless", "--no-sandbox", "--no-first-run", "--disable-background-networking"];
  const child = spawn(
    launchOptions.executablePath,
    [...launchOptions.args, ...flags, "--remote-debugging-port=0", `--user-data-dir=${profile}`],
    { detached: true, stdio: ["ignore", "ignore", "pipe"] },
  );
  const address = await new Promise<string>((resolve) =>
    createInterface(child.stderr).on("line", (line) => {
      if (line.includes("ws://")) resolve(line.slice(line.indexOf("ws://")));
    }),
  );
  const page = await (await chromium.connectOverCDP(address)).contexts()[0].newPage();
  await page.goto(url);
  const kill = () => {
    process.kill(-child.pid!, "SIGKILL");
    return once(child, "exit");
  };
  return { page, kill };
};

test("shots shown for half a second survive a kill of the browser's processes", async ({
  backend,
}, testInfo) => {
  const { email } = await addUser(backend);
  const inBrowser = async (steps: (page: Page) => Promise<void>) => {
    const { page, kill } = await startBrowser(testInfo.outputPath("profile"), backend.url);
    await steps(page).finally(kill);
  };
  const logUpTo = async (page: Page, keys: string, sum: string) => {
    await page.keyboard.type(keys);
    await expect(total(page)).toHaveText(sum);
    await page.waitForTimeout(500);
  };
  await inBrowser(async (page) => {
    await field(page, "Email").fill(email);
    await button(page, "Send code").click();
    await field(page, "Code").fill(await backend.takeCode(email));
    for (const name of ["Sign in", "New session", "Start"])
      await button(page, name).click({ delay: 600 });
    await total(page).waitFor();
    await logUpTo(page, "9.5 ".repeat(9), "85.5");
  });
  await inBrowser(async (page) => {
    await expect(total(page)).toHaveText("85.5");
    await logUpTo(page, "10.4", "95.9");
  });
  await inBrowser((page) => expect(total(page)).toHaveText("95.9"));
});

test("a shot survives a page that closes in the same instant", async ({ page, user }) => {
  void user;
  await startSession(page);
  await page.evaluate(() =>
    addEventListener("keyup", ({ key }) => key === "4" && location.reload()),
  );
  await Promise.all([page.waitForEvent("load"), page.keyboard.type("10.4")]);
  await expect(total(page)).toHaveText("10.4");
});

test("what the first release kept in localStorage is moved in", async ({ page, backend }) => {
  const sample = JSON.parse(readFileSync("src/services/store/format-1.sample.json", "utf8"));
  const [device, account] = Object.keys(sample);
  const stored = JSON.stringify(sample)
    .replace("http://backend.test", backend.url)
    .replace("http_backend.test", backend.url.replace(/[:/]+/g, "_"));
  await page.goto(`${backend.url}/health`);
  await page.evaluate((json) => {
    for (const [name, values] of Object.entries<object>(JSON.parse(json)))
      for (const [key, text] of Object.entries(values)) localStorage[`${name}/${key}`] = text;
    localStorage.another = "app's";
  }, stored);
  await page.goto(backend.url);
  await expect(total(page)).toHaveText("20,1");
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(["another"]);
  const moved = Object.keys(await readStorage(page));
  expect(moved).toContain(`${device}/account`);
  expect(moved.filter((key) => key.includes("/session/"))).toHaveLength(
    Object.keys(sample[account]).filter((key) => key.startsWith("session/")).length,
  );
});

for (const storage of ["localStorage", "indexedDB"]) {
  test(`a browser that blocks ${storage} says so`, async ({ backend, page }) => {
    await page.addInitScript(`Object.defineProperty(window, "${storage}", {
      get: () => { throw new DOMException("Access is denied", "SecurityError"); },
    })`);
    await page.goto(backend.url);
    await expect(shown(page, /storage is full or blocked/)).toBeVisible();
  });
}
