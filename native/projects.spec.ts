import { execFileSync, spawnSync } from "node:child_process";
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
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

test("the generated projects carry the log to a new phone and can be signed, also when generated again", () => {
  const root = mkdtempSync(join(tmpdir(), "shot-log-"));
  for (const path of ["package.json", "assets", "plugins", "src/i18n/locales"])
    cpSync(path, join(root, path), { recursive: true });
  const app = JSON.parse(readFileSync("app.json", "utf8"));
  app.expo.ios.appleTeamId = "ABCDE12345";
  writeFileSync(join(root, "app.json"), JSON.stringify(app));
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
  expect(first["ios/ShotLog.xcodeproj/project.pbxproj"]).not.toContain("DEVELOPMENT_TEAM");
  const gradle = first["android/app/build.gradle"];
  expect(gradle.match(/signingConfig signingConfigs\.\w+/g)).toEqual(
    Array(2).fill("signingConfig signingConfigs.debug"),
  );
  expect(gradle).toMatch(/\nandroid.signingConfigs.debug.storeFile = .+SHOT_LOG_ANDROID_KEY/);
  const manifest = first["android/app/src/main/AndroidManifest.xml"];
  expect(manifest).not.toContain("secure_store");
  const [, name] = /dataExtractionRules="@(.+?)"/.exec(manifest)!;
  const [cloud, transfer] =
    first[`android/app/src/main/res/${name}.xml`].split("<device-transfer>");
  expect(cloud).toContain('<exclude domain="file" path="." />');
  expect(cloud).not.toContain("<include");
  expect(transfer.match(/<include.*/g)).toEqual(['<include domain="file" path="mmkv" />']);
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

test("Android's speech engine outlives its activity, and each patched library is built from source", () => {
  expect(
    readFileSync(
      "node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt",
      "utf8",
    ),
  ).not.toContain("OnActivityDestroys");
  const prebuilt = readdirSync("patches")
    .map((patch) => patch.split("+")[0])
    .filter((name) => readdirSync(`node_modules/${name}`).includes("local-maven-repo"));
  const { autolinking } = JSON.parse(readFileSync("package.json", "utf8")).expo;
  expect(autolinking.android.buildFromSource).toEqual(expect.arrayContaining(prebuilt));
});

test("Android gets one private key, and an installed app is updated with the key that it has", () => {
  const home = mkdtempSync(join(tmpdir(), "shot-log-"));
  const key = join(home, ".shot-log/android.keystore");
  mkdirSync(join(home, "bin"));
  writeFileSync(join(home, "bin/keytool"), '#!/bin/sh\nfor last; do :; done; echo key >>"$last"', {
    mode: 0o755,
  });
  const installOver = (installed: string) => {
    const phone = `if (!process.env.SHOT_LOG_ANDROID_KEY.endsWith("${installed}")) throw "INSTALL_FAILED_UPDATE_INCOMPATIBLE"`;
    const script = `import("./scripts/android-key.mjs").then((it) => it.installSigned("-e", ${JSON.stringify(phone)}))`;
    return spawnSync(process.execPath, ["-e", script], {
      env: { HOME: home, JAVA_HOME: home },
      encoding: "utf8",
    });
  };

  expect(installOver(key)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(`copy of ${key}`),
  });
  expect(installOver("android/app/debug.keystore").status).toBe(0);
  expect(installOver("lost.keystore")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Do not uninstall"),
  });
  expect([readFileSync(key, "utf8"), statSync(key).mode & 0o777]).toEqual(["key\n", 0o600]);
  rmSync(home, { recursive: true });
});
