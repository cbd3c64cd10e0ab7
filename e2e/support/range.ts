import type { Page } from "@playwright/test";
import type { BackendProcess } from "./backendProcess";
import { foundClub } from "./clubSteps";
import { addUser, field, openTab, tap } from "./steps";

/** A club made over REST: its admin, and an athlete for each name. */
export const foundRange = async (backend: BackendProcess, names: string[], fields = {}) => {
  const { owner: admin, admit } = await foundClub(backend);
  await admin.api.saveClub({ body: { ...(await admin.api.getClub()), ...fields } });
  const athletes = [];
  for (const name of names) athletes.push(await addUser(backend, { name }));
  await Promise.all(athletes.map((athlete) => admit(athlete)));
  return { admin, athletes };
};

export const openFromClub = async (page: Page, name: string) => {
  await openTab(page, "Club");
  await tap(page, name);
};

export const pick = (page: Page, label: string, option: string) =>
  field(page, label).selectOption({ label: option });
