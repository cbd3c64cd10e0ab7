import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const executablePath =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((path) => existsSync(path));

if (!executablePath) throw new Error("Put chromium on PATH, or set CHROMIUM_PATH");

export const launchOptions = {
  executablePath,
  // With hinting, the headless shell rounds each letter's width, as no phone does.
  args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
};

export const PHONE = {
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
  timezoneId: "Europe/Berlin",
  // Only the test of reopening offline needs the whole app cached.
  serviceWorkers: "block" as const,
};
