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
  args: [
    "--disable-gpu",
    "--disable-quic",
    // With hinting, the headless shell rounds each letter's width, as no phone does.
    "--font-render-hinting=none",
    // It also kills a page that asks about on-device speech. Tests of voice script their own.
    "--disable-blink-features=OnDeviceWebSpeechAvailable",
  ],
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
