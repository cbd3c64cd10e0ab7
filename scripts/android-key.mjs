import { spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, existsSync, mkdirSync } from "node:fs";
import { homedir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { ROOT, run } from "./root.mjs";

const { env } = process;
const PRIVATE_KEY = resolve(
  env.SHOT_LOG_ANDROID_KEY || join(homedir(), ".shot-log/android.keystore"),
);
const TEMPLATE_KEY = join(ROOT, "android/app/debug.keystore");

/** The alias and password are those that the template's Gradle file names. The file is the secret. */
const makeKey = () => {
  mkdirSync(dirname(PRIVATE_KEY), { recursive: true, mode: 0o700 });
  run(env.JAVA_HOME ? join(env.JAVA_HOME, "bin/keytool") : "keytool", [
    ..."-genkeypair -keyalg RSA -keysize 3072 -validity 36500 -dname CN=shot-log".split(" "),
    ..."-alias androiddebugkey -storepass android -keypass android -keystore".split(" "),
    PRIVATE_KEY,
  ]);
  chmodSync(PRIVATE_KEY, 0o600);
};

const buildWith = async (key, words) => {
  const build = spawn(process.execPath, words, {
    cwd: ROOT,
    env: { ...env, SHOT_LOG_ANDROID_KEY: key },
    stdio: ["inherit", "inherit", "pipe"],
  });
  let errors = "";
  build.stderr.on("data", (text) => (errors += text)).pipe(process.stderr);
  const [status] = await once(build, "close");
  process.exitCode = status ?? 1;
  return { otherKey: status !== 0 && errors.includes("INSTALL_FAILED_UPDATE_INCOMPATIBLE") };
};

/** Runs a Node script that builds and installs. An update must have the installed app's key. */
export const installSigned = async (...words) => {
  if (!existsSync(PRIVATE_KEY)) makeKey();
  if (!(await buildWith(PRIVATE_KEY, words)).otherKey) {
    console.log(`Keep a private copy of ${PRIVATE_KEY}. Only that key can update the app.`);
    return;
  }
  console.log("The installed app has another key. Trying the public one of earlier versions.");
  if ((await buildWith(TEMPLATE_KEY, words)).otherKey)
    console.error(
      `Copy the key that the app was first built with to ${PRIVATE_KEY}, and build again. Do not uninstall the app: that deletes its log.`,
    );
};
