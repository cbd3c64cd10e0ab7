import type { Page } from "@playwright/test";
import { openTab, shown, tap } from "./steps";

/** From Home, through the upgrade prompt and a test purchase, to unlocked Stats. */
export const unlockStats = async (page: Page) => {
  await openTab(page, "Stats");
  await tap(page, "See offers");
  await tap(page, "Test purchase: one year");
  await shown(page, "Paid until").waitFor();
  await tap(page, "Back");
  await page.getByRole("tab", { name: "Trend" }).waitFor();
};
