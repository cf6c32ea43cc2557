import { difference, uniq } from "es-toolkit";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { beforeAll, expect, test } from "vitest";

import { packages } from "../../package-lock.json";

// Inside the checkout, so that the copy finds the installed packages.
const PROJECT = path.resolve(".build/prebuild");

const read = (file) => readFileSync(path.join(PROJECT, file), "utf8");
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();
const expo = (args, env) =>
  execFileSync("npx", ["expo", ...args], {
    cwd: PROJECT,
    env: { ...process.env, CI: "1", ...env },
    encoding: "utf8",
    stdio: "pipe",
  });

/** Returns the manifests of the installed packages, which Gradle merges into the app's. */
function readLibraryManifests() {
  const manifestPaths = Object.keys(packages).map((directory) => path.join(directory, "android/src/main/AndroidManifest.xml"));
  return manifestPaths.filter(existsSync).map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

beforeAll(() => {
  rmSync(PROJECT, { recursive: true, force: true });
  mkdirSync(PROJECT, { recursive: true });
  for (const input of ["app.config.ts", "package.json", "src/assets", "scripts/plugins"]) {
    cpSync(input, path.join(PROJECT, input), { recursive: true });
  }
  expo(["prebuild", "--no-install"]);
}, 300_000);

test("Android asks for what the code needs and nothing else", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const declared = all([manifest, ...readLibraryManifests()].join(), /<uses-permission[^>]*"android\.permission\.(\w+)"/g);
  const blocked = all(manifest, /"android\.permission\.(\w+)"[^>]*"remove"/g);
  expect(difference(uniq(declared), blocked)).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    // expo-screen-capture registers its screenshot callback at launch.
    "DETECT_SCREEN_CAPTURE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "READ_CALENDAR",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "USE_BIOMETRIC",
    "USE_EXACT_ALARM",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_CALENDAR",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(all(manifest, /android\.intent\.action\.(SEND\w*)/g)).toEqual(["SEND", "SEND_MULTIPLE"]);
  expect(manifest).toContain('android:scheme="corkbell"');
});

test("MainActivity normalizes the share intent in onCreate and onNewIntent", () => {
  const activity = read("android/app/src/main/java/app/corkbell/MainActivity.kt");
  expect(all(activity, /markTextFile\(intent\)[^}]*super\.(\w+)/g)).toEqual(["onCreate", "onNewIntent"]);
});

test("iOS explains each permission in Corkbell's own words, and has its background modes and share extension", () => {
  const info = read("ios/Corkbell/Info.plist");
  const permissions = [
    "Calendars",
    "CalendarsFullAccess",
    "Camera",
    "FaceID",
    "LocationAlwaysAndWhenInUse",
    "LocationWhenInUse",
    "Microphone",
    "Motion",
    "PhotoLibrary",
  ];
  expect(all(info, /<key>NS(\w+)UsageDescription</g)).toEqual(permissions);
  expect(all(info, /<key>NS(\w+)UsageDescription<\/key>\s*<string>Corkbell /g)).toEqual(permissions);

  const [modes] = all(info, /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs);
  expect(all(modes, /<string>(\w+)/g)).toEqual(["fetch", "location", "processing"]);
  const shared = all(read("ios/expo-sharing-extension/Info.plist"), /NSExtensionActivationSupports(\w+?)(?:WithMaxCount)?</g);
  expect(shared).toEqual(["File", "Image", "Movie", "Text", "WebURL"]);
});

test("a development build installs beside the release", () => {
  const identity = (env) => {
    const { name, scheme, ios, android } = JSON.parse(expo(["config", "--json"], env));
    return [name, scheme, ios.bundleIdentifier, android.package];
  };
  expect(identity({})).toEqual(["Corkbell", "corkbell", "app.corkbell", "app.corkbell"]);
  expect(identity({ CORKBELL_VARIANT: "development" })).toEqual([
    "Corkbell Dev",
    "corkbell-dev",
    "app.corkbell.dev",
    "app.corkbell.dev",
  ]);
});
