import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import bundledVersions from "expo/bundledNativeModules.json";
import semver from "semver";
import lockfile from "../package-lock.json";

const APP = path.join(__dirname, "../apps/expo");

function expo(script, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return JSON.parse(
    execFileSync(process.execPath, [require.resolve(script), ...args, "--json"], { cwd: APP, env }),
  );
}

const config = expo("expo/bin/cli", "config", "--type", "introspect");
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges in what each linked library's manifest asks for. */
function libraryPermissions() {
  return Object.keys(lockfile.packages)
    .map((folder) => path.join(__dirname, "..", folder, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test("an Android release asks only to add a photo", () => {
  const entries = manifest["uses-permission"].map(({ $ }) => $);
  const removed = entries
    .filter((entry) => entry["tools:node"] === "remove")
    .map((entry) => entry["android:name"]);
  const asked = new Set([
    ...entries.map((entry) => entry["android:name"]),
    ...libraryPermissions(),
  ]);
  expect(libraryPermissions()).toContain("android.permission.INTERNET");
  expect([...asked].filter((name) => !removed.includes(name))).toEqual([
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS uses the scene life cycle, without which iOS 27 stops an app at launch", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
  ]);
});

test("Android makes no cloud backup", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("iOS explains photo access, and nothing else is asked for", () => {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );
  expect(Object.fromEntries(purposes)).toEqual({
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Saves the picture/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/never read/),
  });
});

test("the app's name and the photo text are also in Japanese", () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(["en", "ja"]);
  expect(config.locales.ja).toMatchObject({
    ios: {
      CFBundleDisplayName: "食材割り勘",
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/写真/),
    },
    android: { app_name: "食材割り勘" },
  });
});

test("the app has its own ids and icons, and follows the system's theme", () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(
    Array(2).fill("app.cookingparty.splitter"),
  );
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  for (const image of [config.icon, config.android.adaptiveIcon.foregroundImage]) {
    expect(existsSync(path.join(APP, image))).toBe(true);
  }
});

test("each of the SDK's modules is installed once, at the SDK's version", () => {
  const installed = Object.entries(lockfile.packages)
    .map(([folder, { version }]) => ({ name: folder.split("node_modules/").at(-1), version }))
    .filter(({ name }) => name in bundledVersions);
  expect(installed.length).toBeGreaterThan(20);
  expect(
    installed.filter(({ name, version }) => !semver.satisfies(version, bundledVersions[name])),
  ).toEqual([]);
  expect(new Set(installed.map(({ name }) => name)).size).toBe(installed.length);
});
