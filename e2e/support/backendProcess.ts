import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";

let bundled = false;

/** The `shot-log` command as it ships, built from the sources as they are now. */
export const shotLogCommand = () => {
  if (!bundled) execFileSync(process.execPath, ["scripts/build-server.mjs"]);
  bundled = true;
  return "dist/shot-log.cjs";
};

/** The real backend as a process of its own, on a free port and a throw-away database. */
export const spawnBackend = async (
  environment: Record<string, string> = {},
  words: string[] = [],
  command = shotLogCommand(),
) => {
  const dataDir = environment.DATA_DIR ?? mkdtempSync(join(tmpdir(), "shot-log-"));
  const child = spawn(process.execPath, [command, ...words], {
    env: { PATH: process.env.PATH, PORT: "0", DATA_DIR: dataDir, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "close");
  const codes = new Map<string, string>();
  const output: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error("The backend did not start")));
    createInterface({ input: child.stdout }).on("line", (line) => {
      output.push(line);
      const [, email, code] = /^Sign-in code for (\S+): (\d+)/.exec(line) ?? [];
      if (email) codes.set(email, code);
      const address = /^Shot Log is running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  /** The next code that the backend prints for this email. */
  const takeCode = async (email: string) => {
    for (let waits = 0; !codes.has(email); waits++) {
      if (waits > 1500) throw new Error(`No code was printed for ${email}`);
      await sleep(20);
    }
    const code = codes.get(email)!;
    codes.delete(email);
    return code;
  };

  const stop = async (signal: NodeJS.Signals = "SIGTERM") => {
    child.kill(signal);
    const [exitCode] = await exited;
    if (!environment.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    return exitCode as number | null;
  };

  return { url, dataDir, pid: child.pid!, output, takeCode, stop };
};

export type BackendProcess = Awaited<ReturnType<typeof spawnBackend>>;
