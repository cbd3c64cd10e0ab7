import { runNode } from "./root.mjs";

// The release bundles as JavaScript, which Node can run.
runNode(
  "scripts/expo.mjs",
  ...["export", "--platform", "ios", "--platform", "android"],
  ...["--no-bytecode", "--output-dir", "dist/phones"],
);
