// The manifest and plist as Expo generates them, which is all of a phone build that needs no SDK.
import { expect, test } from "bun:test";

const run = Bun.spawnSync(
  [
    "node",
    Bun.resolveSync("expo/bin/cli", import.meta.dir),
    "config",
    "--type",
    "introspect",
    "--json",
  ],
  {
    cwd: `${import.meta.dir}/../../packages/app`,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);
if (!run.success) throw new Error(run.stderr.toString());
const config = JSON.parse(run.stdout.toString());
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist, entitlements } = config._internal.modResults.ios;
const [application] = manifest.application;

test("Android asks for what recording needs, and never for background location", () => {
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
});

test("Android sends no backup, no WebView statistics and nothing in the clear", () => {
  const meta = Object.fromEntries(
    application["meta-data"].map(({ $ }) => [$["android:name"], $["android:value"]]),
  );
  expect(application.$["android:allowBackup"]).toBe("false");
  expect(application.$["android:usesCleartextTraffic"]).toBeUndefined();
  expect(meta).toMatchObject({
    "android.webkit.WebView.MetricsOptOut": "true",
    "expo.modules.updates.ENABLED": "false",
  });
});

test("iOS records in the background, says why, and requires HTTPS", () => {
  expect(infoPlist.UIBackgroundModes).toContain("location");
  expect(infoPlist.NSLocationWhenInUseUsageDescription).toContain("record your sessions");
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(infoPlist.NSFaceIDUsageDescription).toBeUndefined();
  // The location library links the motion framework, so the App Store wants this text.
  expect(infoPlist.NSMotionUsageDescription).toBeString();
  expect(JSON.stringify(infoPlist)).not.toContain("Allow $(PRODUCT_NAME)");
});

test("iOS lets fixes be written while the phone is locked", () => {
  expect(Object.keys(entitlements)).not.toContain("com.apple.developer.default-data-protection");
});

test("both follow the system's look and language, and open the app's links", () => {
  expect(infoPlist).toMatchObject({
    UIUserInterfaceStyle: "Automatic",
    CFBundleLocalizations: ["en", "sv"],
  });
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("skitrail");
  expect(JSON.stringify(application.activity)).toContain('"android:scheme":"skitrail"');
});
