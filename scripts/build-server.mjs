import { renameSync } from "node:fs";
import { join } from "node:path";
import { buildSync } from "esbuild";
import { ROOT } from "./root.mjs";

const target = join(ROOT, "dist/shot-log.cjs");
// A server may be starting from the last build at this moment.
const draft = `${target}.${process.pid}`;

buildSync({
  entryPoints: [join(ROOT, "backend/main.ts")],
  outfile: draft,
  bundle: true,
  packages: "external",
  platform: "node",
  target: "node20.19",
  charset: "utf8",
  banner: { js: "#!/usr/bin/env node" },
});
renameSync(draft, target);
