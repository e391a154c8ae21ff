/** Fails if `expo prebuild` writes a permission that the app does not use, or omits one that it does. */
import assert from "node:assert/strict";
import { cpSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./run-expo";

/** A copy, so that a developer's own ios/ and android/ directories are left alone. */
const PROJECT_COPY = ".cache/prebuild";

const EXPECTED_IOS_PERMISSIONS = ["BluetoothAlways", "Camera", "LocalNetwork", "LocationWhenInUse"];
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "CAMERA",
  "INTERNET",
  "VIBRATE",
];

rmSync(PROJECT_COPY, { recursive: true, force: true });
for (const entry of ["app.config.ts", "package.json", "assets"]) {
  cpSync(path.join("apps/mobile", entry), path.join(PROJECT_COPY, entry), { recursive: true });
}
runExpo(["prebuild", "--no-install"], PROJECT_COPY);

const infoPlist = readFileSync(path.join(PROJECT_COPY, "ios/Rockhead/Info.plist"), "utf8");
assert.deepEqual(listMatches(infoPlist, /<key>NS(\w+)UsageDescription/g), EXPECTED_IOS_PERMISSIONS);

// A permission that is removed, or capped at an old SDK version, does not count as granted.
const manifest = readFileSync(
  path.join(PROJECT_COPY, "android/app/src/main/AndroidManifest.xml"),
  "utf8",
).replace(/<uses-permission[^>]*(tools:node="remove"|maxSdkVersion)[^>]*>/g, "");
assert.deepEqual(
  listMatches(manifest, /"android\.permission\.(\w+)"/g),
  EXPECTED_ANDROID_PERMISSIONS,
);

console.log("iOS and Android permissions are as expected");

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, name = ""]) => name).sort();
}
