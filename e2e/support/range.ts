import type { Page } from "@playwright/test";
import type { BackendProcess } from "./backendProcess";
import { addUser, field, openTab, tap } from "./steps";

/** A club made over REST: its admin, and an athlete for each name. */
export const foundClub = async (backend: BackendProcess, names: string[], fields = {}) => {
  const admin = await addUser(backend, { name: "Admin" });
  const { inviteCode } = await admin.api.createClub({
    body: { name: "Test club", lanes: 6, timezone: "Europe/Berlin", ...fields },
  });
  const athletes = [];
  for (const name of names) {
    const athlete = await addUser(backend, { name });
    await athlete.api.joinClub({ body: { code: inviteCode } });
    athletes.push(athlete);
  }
  return { admin, athletes };
};

export const openFromClub = async (page: Page, name: string) => {
  await openTab(page, "Club");
  await tap(page, name);
};

export const pick = (page: Page, label: string, option: string) =>
  field(page, label).selectOption({ label: option });
