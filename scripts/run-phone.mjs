import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import "./install-missing.mjs";
import { ROOT, runNode } from "./root.mjs";

const [platform, ...options] = process.argv.slice(2);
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

runNode("scripts/expo.mjs", `run:${platform}`, ...options);
