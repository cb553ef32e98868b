import { execSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { afterAll, beforeAll, expect, test } from "@jest/globals";

import { catalogues } from "@/tests/support/catalogues";

let project;
const read = (path) => readFileSync(join(project, path), "utf8");
const permissionsIn = (variant, isRemoved) =>
  [
    ...read(`android/app/src/${variant}/AndroidManifest.xml`).matchAll(
      /<uses-permission [^>]*>/g
    ),
  ]
    .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
    .map(([tag]) =>
      tag.match(/name="([^"]+)"/)[1].replace("android.permission.", "")
    );

// In a copy, because prebuild rewrites package.json. It only writes text files.
beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), "prebuild-"));
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(
    resolve("node_modules"),
    join(project, "node_modules"),
    "junction"
  );
  execSync("npm run expo -- prebuild --no-install", {
    cwd: project,
    stdio: "pipe",
  });
});
afterAll(() => rmSync(project, { recursive: true }));

test("Android neither backs the data up nor moves it to another phone", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"'
  );
  const rules = read("android/app/src/main/res/xml/data_extraction_rules.xml");
  for (const section of ["cloud-backup", "device-transfer"]) {
    const [body] = rules.match(new RegExp(`<${section}>.*</${section}>`, "s"));
    for (const domain of ["root", "file", "database", "sharedpref"]) {
      expect(body).toContain(`<exclude domain="${domain}" path="."/>`);
    }
  }
});

test("an Android release has no INTERNET, and asks only to vibrate", () => {
  expect(permissionsIn("main", false).sort()).toEqual(["INTERNET", "VIBRATE"]);
  expect(permissionsIn("release", true)).toEqual(["INTERNET"]);
  expect(permissionsIn("main", true)).toEqual(
    expect.arrayContaining([
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ])
  );
});

test("Android's storage cap is raised, and no Google service is set up", () => {
  expect(read("android/gradle.properties")).toContain(
    "AsyncStorage_db_size_in_MB=64"
  );
  expect(read("android/app/build.gradle")).not.toContain("google-services");
});

test("iOS has no push entitlement, asks for nothing, and keeps the data out of iCloud", () => {
  const app = "ios/PaycheckCycleBudget";
  expect(read(`${app}/PaycheckCycleBudget.entitlements`)).not.toContain(
    "<key>"
  );
  expect(read(`${app}/Info.plist`)).not.toMatch(
    /UsageDescription|remote-notification|RCTAsyncStorageExcludeFromBackup|UIFileSharingEnabled/
  );
});

test("both have the app's own icon and splash screen", () => {
  const resources = (folder) =>
    readdirSync(join(project, "android/app/src/main/res", folder)).join();
  expect(resources("mipmap-xxhdpi")).toMatch(
    /ic_launcher_foreground.*ic_launcher_monochrome/
  );
  expect(resources("drawable-xxhdpi")).toMatch(
    /notification_icon.*splashscreen_logo/
  );
  expect(read("ios/PaycheckCycleBudget/SplashScreen.storyboard")).toContain(
    "SplashScreenLogo"
  );
});

test("Trap, iOS 27: the app adopts the scene life cycle", () => {
  expect(read("ios/PaycheckCycleBudget/Info.plist")).toMatch(
    /UIApplicationSceneManifest.*UISceneDelegateClassName/s
  );
});

test("Trap, Reanimated: the version is one that keeps settled values, and Expo leaves it alone", () => {
  expect(
    JSON.parse(read("node_modules/react-native-reanimated/package.json"))
      .version
  ).toBe("4.5.5");
  expect(JSON.parse(read("package.json")).expo.install.exclude).toContain(
    "react-native-reanimated"
  );
});

test("both declare Korean and English, and have the app's Korean name", () => {
  const { appName } = catalogues.ko;
  expect(read("android/app/src/main/res/xml/locales_config.xml")).toMatch(
    /"en".*"ko"/s
  );
  expect(read("android/app/src/main/res/values-b+ko/strings.xml")).toContain(
    appName
  );
  expect(read("ios/PaycheckCycleBudget/Info.plist")).toMatch(
    /CFBundleLocalizations.*>en<.*>ko</s
  );
  expect(
    read("ios/PaycheckCycleBudget/Supporting/ko.lproj/InfoPlist.strings")
  ).toContain(appName);
});

test("an Android release is signed with the owner's key or not built, and never with the debug key", () => {
  const gradle = read("android/app/build.gradle");
  expect(gradle.match(/signingConfig signingConfigs\.debug/g)).toHaveLength(1);
  expect(gradle).toMatch(/debug \{\s*signingConfig signingConfigs\.debug/);
  expect(gradle).toMatch(
    /ownSetting\("BUDGET_KEYSTORE"\).*GradleException\(".*keytool -genkeypair/s
  );
});
