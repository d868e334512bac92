import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { LANGUAGES } from "@/domain/settings";

import appConfig from "../../app.json";
import withReleaseInternetRemoved from "../withReleaseInternetRemoved";

const REPOSITORY_ROOT = path.join(__dirname, "../..");
const LANGUAGE_TAGS = LANGUAGES.map((language) => language.replace("zh", "zh-"));

/** Runs every config plugin in memory and returns the native files that they would write. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type=introspect", "--json"],
    { cwd: REPOSITORY_ROOT, encoding: "utf8", env: { ...process.env, EXPO_OFFLINE: "1" } },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig();

describe("iOS", () => {
  it("asks for the microphone, and for the local network that only debug builds keep", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys.sort()).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSMicrophoneUsageDescription",
    ]);
  });

  it("has no background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it("is light and portrait", () => {
    expect(ios.infoPlist).toMatchObject({
      UIUserInterfaceStyle: "Light",
      UISupportedInterfaceOrientations: [
        "UIInterfaceOrientationPortrait",
        "UIInterfaceOrientationPortraitUpsideDown",
      ],
    });
  });

  it("declares the app's languages", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_TAGS);
  });
});

describe("Android", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it("requests only the permissions for audio, haptics and the development server", () => {
    const permissionNames = manifest["uses-permission"]
      .map((permission) => permission.$)
      .filter((attributes) => attributes["tools:node"] !== "remove")
      .map((attributes) => attributes["android:name"].replace("android.permission.", ""));

    expect(permissionNames.sort()).toEqual([
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECORD_AUDIO",
      "VIBRATE",
    ]);
  });

  it("removes INTERNET from the release variant", async () => {
    const platformProjectRoot = mkdtempSync(path.join(tmpdir(), "pitchlark-android-"));

    const { mods } = withReleaseInternetRemoved({});
    await mods.android.dangerous({ modRequest: { platformProjectRoot } });

    const manifestPath = path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml");
    const releaseManifest = readFileSync(manifestPath, "utf8");
    rmSync(platformProjectRoot, { recursive: true });
    expect(releaseManifest).toContain('"android.permission.INTERNET" tools:node="remove"');
  });

  it("has no service", () => {
    expect(application.service).toBeUndefined();
  });

  it("is portrait", () => {
    expect(application.activity[0].$["android:screenOrientation"]).toBe("portrait");
  });

  it("sets a database limit of twice the size of 50,000 attempts of 500 bytes", () => {
    const { value } = android.gradleProperties.find(
      ({ key }) => key === "AsyncStorage_db_size_in_MB",
    );

    expect(Number(value) * 2 ** 20).toBeGreaterThan(2 * 50_000 * 500);
  });
});

// A key outside `ios` would become an Android string with no default, which fails release lint.
it.each(LANGUAGE_TAGS)("translates the microphone prompt into %s for iOS only", (languageTag) => {
  expect(appConfig.expo.locales[languageTag]).toEqual({
    ios: { NSMicrophoneUsageDescription: expect.stringMatching(/\S/) },
  });
});

it.each(JSON.stringify(appConfig).match(/\.\/assets\/[^"]+/g) ?? [])("has the image %s", (name) => {
  expect(existsSync(path.join(REPOSITORY_ROOT, name))).toBe(true);
});
