import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { expect, test } from "@playwright/test";
import { devDependencies } from "../package.json";

const nameOf = ({ $ }) => $["android:name"];
const isRemoved = ({ $ }) => $["tools:node"] === "remove";

/** What the libraries' own manifests add when Android merges them. */
const libraryPermissions = () =>
  Object.keys(devDependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, "utf8").matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);

test("the phone apps ask only for what they use, and send no metrics", () => {
  const command = ["scripts/expo.mjs", "config", "--type", "introspect", "--json"];
  const config = JSON.parse(execFileSync(process.execPath, command, { encoding: "utf8" }));
  const { ios, android } = config._internal.modResults;

  const { application, "uses-permission": declared } = android.manifest.manifest;
  const blocked = declared.filter(isRemoved).map(nameOf);
  const asked = [...new Set([...declared.map(nameOf), ...libraryPermissions()])]
    .filter((name) => !blocked.includes(name))
    .map((name) => name.replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
  const { service, receiver, "meta-data": metaData, $: attributes } = application[0];
  const removed = [...service, ...receiver, ...metaData].filter(isRemoved);
  expect(removed.map((part) => nameOf(part).split(".").at(-1))).toEqual([
    "TransportBackendDiscovery",
    "JobInfoSchedulerService",
    "AlarmManagerSchedulerBroadcastReceiver",
    "DEPENDENCIES",
  ]);
  expect(attributes["android:allowBackup"]).toBe("false");
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: "expo.camera.barcode-scanner-enabled", value: "false" }),
  );

  const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(prompts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("deleted straight away"),
    NSMicrophoneUsageDescription: expect.stringContaining("stays on this phone"),
    NSSpeechRecognitionUsageDescription: expect.stringContaining("on this phone only"),
    NSLocalNetworkUsageDescription: expect.stringContaining("your club's server"),
  });
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(config.plugins).toContain("./plugins/withVisionOnly");
});
