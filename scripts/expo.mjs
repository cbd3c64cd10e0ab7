import { runNode } from "./root.mjs";

Object.assign(process.env, { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" });
runNode("node_modules/expo/bin/cli", ...process.argv.slice(2));
