import {
  button,
  choose,
  field,
  finishSession,
  keyShots,
  newEmail,
  openTab,
  shown,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { expect, test } from "./support/test";

test("a newcomer signs in, resumes an unfinished profile and logs a session", async ({
  page,
  backend,
}) => {
  const email = newEmail();
  await page.goto(backend.url);
  await field(page, "Email").fill(` ${email.toUpperCase()}`);
  await snap(page, "sign-in");
  await tap(page, "Send code");
  const code = await backend.takeCode(email);
  await field(page, "Code").fill(code === "000000" ? "111111" : "000000");
  await tap(page, "Sign in");
  await expect(shown(page, "That code is wrong or has expired.")).toBeVisible();
  await snap(page, "wrong-code");
  await field(page, "Code").fill(code);
  await tap(page, "Sign in");
  await expect(field(page, "Name")).toBeVisible();

  await page.reload();
  await field(page, "Name").fill("Kim");
  await choose(page, "Left");
  await snap(page, "profile");
  await tap(page, "Save");
  await expect(shown(page, "No sessions yet — start your first")).toBeVisible();
  await snap(page, "log-empty");

  await openTab(page, "Settings");
  await snap(page, "settings");
  await tap(page, "Language: English");
  await snap(page, "language");
  await tap(page, "Close");
  await openTab(page, "Log");
  await tap(page, "New session");
  await snap(page, "setup");
  await tap(page, "Back");
  await startSession(page);
  await keyShots(page, ["10.4", "9.8", "10.1", "9"]);
  await snap(page, "entry");
  await keyShots(page, ["7"]);
  await expect(page.getByTestId("total")).toHaveText("40.0");
  await finishSession(page);
  await tap(page, "Back");
  await expect(button(page, /^Rifle training, 40\.0/)).toBeVisible();
});
