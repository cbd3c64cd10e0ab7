import { launchOptions } from "./support/browser";
import {
  addUser,
  finishSession,
  keyShots,
  openTab,
  shown,
  signIn,
  startSession,
  tap,
} from "./support/steps";
import { expect, test } from "@playwright/test";
import { spawnBackend } from "./support/backendProcess";

// Browsers trust localhost, so this machine goes by another name here.
test.use({
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      "--no-proxy-server",
      "--host-resolver-rules=MAP club.internal 127.0.0.1",
    ],
  },
});

test("a session is logged and synced over plain HTTP, where browsers withhold several APIs", async ({
  page,
}) => {
  const errors: Error[] = [];
  page.on("pageerror", (error) => errors.push(error));
  const backend = await spawnBackend();
  try {
    const { email } = await addUser(backend);
    await signIn(
      page,
      { ...backend, url: backend.url.replace("127.0.0.1", "club.internal") },
      email,
    );
    expect(await page.evaluate("isSecureContext")).toBe(false);
    await startSession(page);
    await openTab(page, "Voice");
    await expect(page.getByRole("alert")).toBeVisible();
    await keyShots(page, ["10.4"]);
    await finishSession(page);
    await tap(page, "Back");
    await openTab(page, "Settings");
    await expect(shown(page, "[Up to date]")).toBeVisible();
    expect(errors).toEqual([]);
  } finally {
    await backend.stop();
  }
});
