import { readFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { build } from "esbuild";
import { withSwitches } from "./mutants.mjs";

/** Bundles each test file with the source that it imports, and returns the bundles' paths. */
export const bundleTests = async (tests, mutants, outdir) => {
  const setup = JSON.stringify(join(process.cwd(), "testing/setup/setupLogic.ts"));
  const load = ({ path }) => {
    const file = relative(".", path);
    const own = mutants.filter((mutant) => mutant.file === file);
    const text = withSwitches(readFileSync(path, "utf8"), own).replaceAll(
      "__dirname",
      JSON.stringify(dirname(path)),
    );
    return { loader: "ts", contents: tests.includes(file) ? `import ${setup};${text}` : text };
  };
  await build({
    entryPoints: tests,
    outdir,
    outbase: ".",
    entryNames: "[dir]/[name]",
    bundle: true,
    platform: "node",
    packages: "external",
    supported: { "dynamic-import": false },
    logLevel: "error",
    plugins: [{ name: "mutants", setup: ({ onLoad }) => onLoad({ filter: /\.ts$/ }, load) }],
  });
  return tests.map((test) => join(outdir, test.replace(/ts$/, "js")));
};
