import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative, resolve } from "node:path";
import { expect, test } from "@playwright/test";

const expo = (cwd: string, ...words: string[]) =>
  execFileSync(process.execPath, [resolve("node_modules/expo/bin/cli"), ...words], {
    cwd,
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
    encoding: "utf8",
    maxBuffer: 2 ** 26,
  });

test("the native configuration launches, reaches a club's server and sends nothing out", () => {
  const { ios, android } = JSON.parse(expo(".", "config", "--type", "introspect", "--json"))
    ._internal.modResults;

  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    "UIWindowSceneSessionRoleApplication",
  );
  expect(ios.infoPlist.NSAppTransportSecurity).toMatchObject({
    NSAllowsLocalNetworking: true,
    NSAllowsArbitraryLoads: false,
  });
  expect(ios.infoPlist).toMatchObject({
    NSMicrophoneUsageDescription: expect.stringContaining("Shot Log"),
    NSCameraUsageDescription: expect.stringContaining("Shot Log"),
  });
  expect(ios.infoPlist).not.toHaveProperty("NSFaceIDUsageDescription");
  expect(ios.entitlements).not.toHaveProperty("aps-environment");

  const [application] = android.manifest.manifest.application;
  expect(application.$).toMatchObject({
    "android:usesCleartextTraffic": "true",
    "android:allowBackup": "false",
  });
  expect(application.service.map(({ $ }) => [$["android:name"], $["tools:node"]])).toContainEqual([
    expect.stringContaining("TransportBackendDiscovery"),
    "remove",
  ]);
  expect(android.gradleProperties.filter(({ key }) => key === "org.gradle.jvmargs")).toMatchObject([
    { value: expect.stringContaining("MaxMetaspaceSize=1536m") },
  ]);
});

test("generating the projects a second time changes nothing", () => {
  const root = mkdtempSync(join(tmpdir(), "shot-log-"));
  for (const path of ["app.json", "package.json", "assets", "plugins", "src/i18n/locales"])
    cpSync(path, join(root, path), { recursive: true });
  symlinkSync(resolve("node_modules"), join(root, "node_modules"));
  const generate = () => {
    expo(root, "prebuild", "--no-install", "--no-clean");
    return Object.fromEntries(
      ["ios", "android"]
        .flatMap((folder) =>
          readdirSync(join(root, folder), { recursive: true, withFileTypes: true }),
        )
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .map((path) => [relative(root, path), readFileSync(path, "utf8")]),
    );
  };

  const [first, second] = [generate(), generate()];
  rmSync(root, { recursive: true });
  expect(first["ios/Podfile"]).toMatch(/^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'\n/);
  expect(Object.keys(second)).toEqual(Object.keys(first));
  for (const path in first) expect.soft(second[path], path).toBe(first[path]);
});

test("the installed Nitro needs nothing that iOS 16 lacks", () => {
  const header = readFileSync(
    "node_modules/react-native-nitro-modules/ios/utils/RuntimeError.hpp",
    "utf8",
  );
  expect(header).toContain("std::current_exception()");
  expect(header).not.toContain("make_exception_ptr(");
});
