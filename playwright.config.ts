import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions, actionTimeout: 30_000 },
});
