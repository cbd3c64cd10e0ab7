import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { createApi } from "../../src/services/api/api";
import type { BackendProcess } from "./backendProcess";
import { accessibilityFaults, cutOffText } from "./inspect";
import { unhurried } from "./taps";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
export const tap = (page: Page, name: string | RegExp) => button(page, name).tap();
export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name, exact: true }).tap();
export const choose = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).tap();
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/** A user with a finished profile, made over REST, and the real API client for them. */
export const addUser = async (backend: BackendProcess, profile = {}) => {
  const email = newEmail();
  let token = null;
  const api = createApi({
    serverUrl: backend.url,
    token: async () => token,
    onSignedOut: () => {},
  });
  await api.requestCode({ body: { email } });
  ({ token } = await api.verifyCode({ body: { email, code: await backend.takeCode(email) } }));
  const { id } = await api.saveProfile({
    body: { name: "Shooter", discipline: "rifle", language: "en", hand: "right", ...profile },
  });
  return { id, email, token, api };
};

export const signIn = async (page: Page, backend: BackendProcess, email: string) => {
  await page.goto(backend.url);
  await field(page, "Email").fill(email);
  await tap(page, "Send code");
  await field(page, "Code").fill(await backend.takeCode(email));
  await tap(page, "Sign in");
  await field(page, "Code").waitFor({ state: "hidden" });
};

/** From the Log tab. `choices` are the setup's own labels, such as "Pistol" or "10". */
export const startSession = async (page: Page, ...choices: string[]) => {
  await tap(page, "New session");
  for (const choice of choices) await choose(page, choice);
  await tap(page, "Start");
  await page.getByTestId("total").waitFor();
};

/** Keys scores such as "10.4", "9" or "X" by touch, and gives the number of presses. */
export const keyShots = async (page: Page, scores: string[]) => {
  const keys = scores.flatMap((score) =>
    score.startsWith("1.") ? ["1", ".", score[2]] : score.split("."),
  );
  const names = { ".": "Decimal point", X: "Inner ten" };
  // Keys never move, so each is looked up once.
  const centres = new Map<string, [number, number]>();
  for (const key of new Set(keys)) {
    const box = (await button(page, names[key] ?? key).boundingBox())!;
    centres.set(key, [box.x + box.width / 2, box.y + box.height / 2]);
  }
  await unhurried(page);
  for (const key of keys) await page.touchscreen.tap(...centres.get(key)!);
  return keys.length;
};

/** From Shot entry, through the debrief, to the read. */
export const finishSession = async (page: Page) => {
  await tap(page, "Finish");
  await tap(page, "Finish session");
};

/**
 * Holds the screen against axe-core and checks it for cut-off text. With SCREENSHOTS set to a
 * folder, it also saves a picture at both phone sizes.
 */
export const snap = async (page: Page, name: string) => {
  for (const [width, height] of process.env.SCREENSHOTS
    ? [
        [390, 844],
        [360, 640],
      ]
    : []) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${width}.png` });
  }
  expect
    .soft([...(await accessibilityFaults(page)), ...(await cutOffText(page))], name)
    .toEqual([]);
};
