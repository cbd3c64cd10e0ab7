import { defineConfig } from "@playwright/test";

// Only the test runner is used here, and no browser.
export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  reporter: "list",
  outputDir: "../test-results",
});
