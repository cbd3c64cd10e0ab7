await import("./build.mjs");
await import("../dist/shot-log.cjs");
