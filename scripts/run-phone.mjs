import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { installSigned } from "./android-key.mjs";
import "./install-missing.mjs";
import { ROOT, runNode } from "./root.mjs";

/** The app for the range carries its code, and goes on a phone, not on a simulator. */
const STANDALONE = {
  android: ["--variant", "release", "--no-bundler"],
  ios: ["--configuration", "Release", "--no-bundler"],
};

const [platform, ...words] = process.argv.slice(2);
const options = words.filter((word) => word !== "--dev");
const picksDevice = options.some((word) => /^(-d|--device)(=|$)/.test(word));
const defaults = words.includes("--dev")
  ? []
  : [...STANDALONE[platform], ...(picksDevice ? [] : ["--device"])];
const manifest = join(ROOT, "package.json");
const original = readFileSync(manifest);

// The patches change native code, and may be newer than the last install.
runNode("node_modules/patch-package/index.js", "--error-on-fail");

// Prebuild moves Expo and React Native into `dependencies`, which are the server's alone.
const restore = () => writeFileSync(manifest, original);
process.once("exit", restore);
runNode("scripts/expo.mjs", "prebuild", "--platform", platform, "--no-install", "--no-clean");
process.off("exit", restore);
restore();

const install = platform === "android" ? installSigned : runNode;
await install("scripts/expo.mjs", `run:${platform}`, ...defaults, ...options);
