import { runNode } from "./root.mjs";

// The release bundles as JavaScript, which Node can run. A release gives them to Hermes unminified too.
runNode(
  "scripts/expo.mjs",
  ...["export", "--platform", "ios", "--platform", "android"],
  ...["--no-bytecode", "--no-minify", "--output-dir", "dist/phones"],
);
