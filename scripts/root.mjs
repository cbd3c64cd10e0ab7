import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs a program in the project's root. If it fails, so does this process. */
export const run = (program, words, options = {}) => {
  const { status, error } = spawnSync(program, words, { cwd: ROOT, stdio: "inherit", ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
};

export const runNode = (...words) => run(process.execPath, words);
