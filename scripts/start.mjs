await import("./install-missing.mjs");
await import("./build-web.mjs");
const { require } = await import("tsx/cjs/api");
require("../backend/main.ts", import.meta.url);
