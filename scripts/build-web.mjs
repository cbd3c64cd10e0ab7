import { execFileSync } from "node:child_process";

const run = (...command) => execFileSync(process.execPath, command, { stdio: "inherit" });

run("scripts/expo.mjs", "export", "--platform", "web", "--output-dir", "dist/web");
run("scripts/copy-scan-reader.mjs");
run("scripts/write-service-worker.mjs");
