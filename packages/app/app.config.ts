import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const APP_ID = "se.crosscountryskitrail.app";
const GREEN = "#15803d";
const MARK = "./assets/icon-mark.png";

const WHY_LOCATION = {
  en: "Your position is used to record your sessions and to show you on the map. It stays on this phone unless you share a session.",
  sv: "Din position används för att spela in dina pass och visa var du är på kartan. Den stannar i telefonen om du inte delar ett pass.",
};

const config: ExpoConfig = {
  name: "Cross Country Ski Trail",
  slug: "cross-country-ski-trail",
  scheme: "skitrail",
  version: "0.1.0",
  icon: "./assets/icon.png",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  locales: { sv: { ios: { NSLocationWhenInUseUsageDescription: WHY_LOCATION.sv } } },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleLocalizations: ["en", "sv"],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: GREEN },
    // Tracks show where a skier lives, so they stay out of cloud backups.
    allowBackup: false,
    // Fixes arrive as persisted jobs; without this permission the first one crashes the app.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-router", { root: "./app", sitemap: false }],
    ["expo-splash-screen", { image: MARK, imageWidth: 240, backgroundColor: GREEN }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: WHY_LOCATION.en,
        // Never shown, but the App Store refuses a build without them, or with vague ones.
        locationAlwaysAndWhenInUsePermission: WHY_LOCATION.en,
        locationAlwaysPermission: WHY_LOCATION.en,
        motionUsagePermission: "The app does not read your motion activity, and never asks for it.",
        // The status bar draws only an icon's outline, and the launcher's is a filled shape.
        androidForegroundServiceIcon: "./assets/icon-status.png",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};

export default withAndroidManifest(config, (mod) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    "android.webkit.WebView.MetricsOptOut",
    "true",
  );
  return mod;
});
