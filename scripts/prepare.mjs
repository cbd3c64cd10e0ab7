import { existsSync } from "node:fs";
import { run, runNode } from "./root.mjs";

const { env } = process;
/** npm installs from a git URL by running `npm install` in a clone, and then packing the clone. */
const inNpmClone = env._PACOTE_NO_PREPARE_ !== undefined;
const packing = env.npm_command !== "ci" && env.npm_package_resolved !== undefined;

if (inNpmClone && env.npm_config_global === "true" && env.npm_config_install_links !== "true") {
  console.error("Add --install-links. Without it, npm links to a clone that it then deletes.");
  process.exit(1);
}

if (packing) {
  // Standard output is for the tarball's name.
  run(process.execPath, ["scripts/build.mjs"], { stdio: ["ignore", process.stderr, "inherit"] });
} else if (existsSync("node_modules/patch-package")) {
  runNode("node_modules/patch-package/index.js", "--error-on-fail");
  // Only a contributor's own `npm install` turns the git hooks on, never `npm start` or CI.
  const contributing = env.npm_command === "install" && !inNpmClone && !env.CI;
  if (contributing && existsSync(".git/HEAD")) (await import("husky")).default();
}
