import { existsSync } from "node:fs";
import { run } from "./root.mjs";

const { env } = process;
/** npm installs from a git URL by running `npm install` in a clone, and then packing the clone. */
const inNpmClone = env._PACOTE_NO_PREPARE_ !== undefined;
const packing = env.npm_package_resolved !== undefined;

// `npm ci` only installs: the commands that need a build make one.
if (env.npm_command === "ci") process.exit();

if (inNpmClone && env.npm_config_global === "true" && env.npm_config_install_links !== "true") {
  console.error("Add --install-links. Without it, npm links to a clone that it then deletes.");
  process.exit(1);
}

if (packing) {
  // `npm pack` prints the tarball's name, which scripts read.
  run(process.execPath, ["scripts/build.mjs"], { stdio: ["ignore", process.stderr, "inherit"] });
} else if (!inNpmClone && !env.CI && existsSync(".git/HEAD") && existsSync("node_modules/husky")) {
  (await import("husky")).default();
}
