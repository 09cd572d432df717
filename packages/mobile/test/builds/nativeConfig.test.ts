import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { LANGUAGE_CODES } from "@/i18n/languages";

const MOBILE_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const PREBUILD_INPUTS = ["package.json", "app.json", "plugins", "assets/icons", "assets/sounds"];
const BELL_FILES = ["bowl", "small_bell", "wooden_fish"].flatMap((bell) =>
  ["", "_x2", "_x3"].map((suffix) => `${bell}${suffix}.wav`),
);

let projectDirectory;

// Prebuild rewrites package.json, so it runs on a copy that still resolves node_modules.
beforeAll(() => {
  mkdirSync(path.join(MOBILE_DIRECTORY, ".expo"), { recursive: true });
  projectDirectory = mkdtempSync(path.join(MOBILE_DIRECTORY, ".expo/prebuild-"));
  for (const input of PREBUILD_INPUTS)
    cpSync(path.join(MOBILE_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(file) {
  return readFileSync(path.join(projectDirectory, file), "utf8");
}

function readPlistArray(key) {
  const [, items] = readGeneratedFile("ios/Pinegate/Info.plist").match(
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "s"),
  );
  return Array.from(items.matchAll(/<string>(.*?)<\/string>/g), ([, value]) => value);
}

function findPermissionTag(permission) {
  return readGeneratedFile("android/app/src/main/AndroidManifest.xml").match(
    new RegExp(`<uses-permission [^>]*\\.${permission}"[^>]*>`),
  )?.[0];
}

describe("iOS", () => {
  test("has audio as its only background mode", () => {
    expect(readPlistArray("UIBackgroundModes")).toEqual(["audio"]);
  });

  test("declares every language", () => {
    expect(readPlistArray("CFBundleLocalizations")).toEqual(LANGUAGE_CODES);
  });

  test("supports tablets", () => {
    expect(readGeneratedFile("ios/Pinegate.xcodeproj/project.pbxproj")).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  test.each(BELL_FILES)("bundles %s", (file) => {
    expect(readGeneratedFile("ios/Pinegate.xcodeproj/project.pbxproj")).toContain(
      `${file} in Resources`,
    );
  });

  test("does not request the microphone", () => {
    expect(readGeneratedFile("ios/Pinegate/Info.plist")).not.toContain(
      "NSMicrophoneUsageDescription",
    );
  });

  test("has the time-sensitive entitlement and no push entitlement", () => {
    expect(
      readGeneratedFile("ios/Pinegate/Pinegate.entitlements").match(/(?<=<key>)[^<]+/g),
    ).toEqual(["com.apple.developer.usernotifications.time-sensitive"]);
  });
});

describe("Android", () => {
  test.each(["SCHEDULE_EXACT_ALARM", "FOREGROUND_SERVICE_MEDIA_PLAYBACK"])(
    "requests %s",
    (permission) => {
      expect(findPermissionTag(permission)).toBe(
        `<uses-permission android:name="android.permission.${permission}"/>`,
      );
    },
  );

  test.each([
    "RECORD_AUDIO",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "c2dm.permission.RECEIVE",
  ])("removes %s", (permission) => {
    expect(findPermissionTag(permission)).toContain('tools:node="remove"');
  });

  test("disables cloud backup", () => {
    expect(readGeneratedFile("android/app/src/main/AndroidManifest.xml")).toContain(
      'android:allowBackup="false"',
    );
  });

  test("bundles every bell", () => {
    expect(readdirSync(path.join(projectDirectory, "android/app/src/main/res/raw"))).toEqual(
      expect.arrayContaining(BELL_FILES),
    );
  });

  test("declares every language", () => {
    expect(
      readGeneratedFile("android/app/src/main/res/xml/locales_config.xml").match(
        /(?<=android:name=")[^"]+/g,
      ),
    ).toEqual(LANGUAGE_CODES);
  });

  test("raises the AsyncStorage limit", () => {
    expect(readGeneratedFile("android/gradle.properties")).toContain(
      "AsyncStorage_db_size_in_MB=64",
    );
  });
});
