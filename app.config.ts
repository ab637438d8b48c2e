import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

import { version } from "./package.json";

const BRAND_COLOR = "#E86A9E";
const APPLICATION_ID = "app.tomoshi.diary";

/** A debug build loads its JavaScript from Metro, which needs Android's network permission. */
const isDebugBuild = process.env.APP_VARIANT === "debug";

const config: ExpoConfig = {
  name: "Tomoshi",
  slug: "tomoshi",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  locales: { ja: "./assets/native-strings.ja.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The share sheet offers "Save Image" only when this text exists.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: "Tomoshi saves your year in review to Photos.",
    },
  },
  android: {
    package: APPLICATION_ID,
    // Android's automatic backup stops at 25 MB, and would upload the diary.
    allowBackup: false,
    blockedPermissions: isDebugBuild
      ? []
      : ["android.permission.INTERNET", "android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    "@react-native-community/datetimepicker",
    ["expo-navigation-bar", { enforceContrast: false }],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    [
      "expo-image-picker",
      {
        photosPermission: "Tomoshi adds the photos you choose to your idols, merch and diary.",
        cameraPermission: "Tomoshi uses the camera to photograph your merch and memories.",
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
  ],
};

// expo-notifications adds the push entitlement, but reminders are local notifications.
export default withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults["aps-environment"];
  return modConfig;
});
