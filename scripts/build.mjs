// Each step is loaded only once the one before it is done, since the first installs the others' tools.
await import("./install-missing.mjs");
await import("./build-server.mjs");
await import("./build-web.mjs");
