import type { Page } from "@playwright/test";
import type { BackendProcess } from "./backendProcess";
import { addUser, field, openTab, tap } from "./steps";

/** A club made over REST: its owner, and an athlete for each name. */
export const foundClub = async (backend: BackendProcess, names: string[] = [], fields = {}) => {
  const owner = await addUser(backend, { name: "Owner" });
  const body = { name: "Test club", lanes: 10, timezone: "Europe/Berlin", ...fields };
  const code = (await owner.api.createClub({ body })).inviteCode!;
  const athletes: (typeof owner)[] = [];
  for (const name of names) athletes.push(await addUser(backend, { name }));
  await Promise.all(athletes.map(({ api }) => api.joinClub({ body: { code } })));
  return { owner, code, athletes };
};

export const openFromClub = async (page: Page, name: string) => {
  await openTab(page, "Club");
  await tap(page, name);
};

export const pick = (page: Page, label: string, option: string) =>
  field(page, label).selectOption({ label: option });

/** Taps a button that asks first, and agrees. */
export const confirm = async (page: Page, name: string) => {
  await tap(page, name);
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).tap();
};
