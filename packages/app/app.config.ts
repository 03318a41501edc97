import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const APP_ID = "se.crosscountryskitrail.app";

const config: ExpoConfig = {
  name: "Cross Country Ski Trail",
  slug: "cross-country-ski-trail",
  scheme: "skitrail",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { CFBundleLocalizations: ["en", "sv"] },
  },
  android: {
    package: APP_ID,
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
  web: { output: "single" },
  plugins: [
    ["expo-router", { root: "./app", sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position is used to record your sessions and to show you on the map. It stays on this phone unless you share a session.",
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
