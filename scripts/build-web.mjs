import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { ROOT, runNode } from "./root.mjs";

const OUTPUT = "dist/web";
const STAMP = "dist/web.sha256";
const SOURCE_FOLDERS = ["assets", "public", "scripts", "src"];
const ROOT_SOURCES = /\.(js|json|ts)$|^\.env/;
const COMPRESSIBLE = /\.(css|html|js|json|ttf|wasm)$/;

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());

const hashSources = () => {
  const hash = createHash("sha256").update(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
  const sources = [
    ...readdirSync(".").filter((name) => ROOT_SOURCES.test(name) && statSync(name).isFile()),
    ...SOURCE_FOLDERS.flatMap(filesIn).filter((path) => !/\.test\.tsx?$/.test(path)),
  ];
  for (const path of sources.sort()) hash.update(path).update(readFileSync(path));
  return hash.digest("hex");
};

process.chdir(ROOT);
const sources = hashSources();

if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, "utf8") !== sources) {
  console.log("Building the browser app.");
  rmSync(STAMP, { force: true });
  runNode("scripts/expo.mjs", "export", "--platform", "web", "--output-dir", OUTPUT);
  runNode("scripts/copy-scan-reader.mjs");
  runNode("scripts/write-service-worker.mjs");
  for (const path of filesIn(OUTPUT).filter((file) => COMPRESSIBLE.test(file))) {
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
  writeFileSync(STAMP, sources);
}
