import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const development = process.env.CORKBELL_VARIANT === "development";
const identifier = development ? "app.corkbell.dev" : "app.corkbell";

/** Without it, Android draws a plan of the place instead of a map. */
const androidMapKey = process.env.CORKBELL_ANDROID_MAP_KEY;
/** The domain that serves the site association file for passkeys. */
const passkeyDomain = process.env.CORKBELL_PASSKEY_DOMAIN;

const NAVY = "#050F33";
const asset = (name: string): string => `./src/assets/${name}.png`;

const config: ExpoConfig = {
  name: development ? "Corkbell Dev" : "Corkbell",
  slug: "corkbell",
  scheme: development ? "corkbell-dev" : "corkbell",
  version,
  icon: asset(development ? "icon-development" : "icon"),
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: asset("adaptive-icon"),
      monochromeImage: asset("monochrome-icon"),
      backgroundColor: development ? "#B9BEF7" : NAVY,
    },
    permissions: ["USE_EXACT_ALARM", "SCHEDULE_EXACT_ALARM"],
    // Libraries declare these for features that Corkbell does not use.
    blockedPermissions: ["SYSTEM_ALERT_WINDOW", "READ_MEDIA_IMAGES", "ACCESS_WIFI_STATE"].map(
      (name) => `android.permission.${name}`
    ),
  },
  web: { output: "single", favicon: asset("splash") },
  plugins: [
    "expo-router",
    "expo-sqlite",
    "expo-localization",
    "expo-background-task",
    [
      "expo-splash-screen",
      { image: asset("splash"), imageWidth: 140, backgroundColor: "#F3F1EA", dark: { backgroundColor: NAVY } },
    ],
    ["expo-notifications", { icon: asset("notification-icon"), color: "#1B2649" }],
    [
      "expo-calendar",
      {
        calendarPermission: "Corkbell adds the alarms you choose to your calendar and keeps them up to date.",
        remindersPermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: androidMapKey }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Corkbell uses your position to set a reminder where you are.",
        locationAlwaysAndWhenInUsePermission:
          "Corkbell rings a note when you arrive at or leave its place, also while the app is closed. Where you go stays on this device.",
        locationAlwaysPermission: false,
        // App Store validation requires this string because expo-location links Core Motion. It is never displayed.
        motionUsagePermission: "Corkbell does not read your motion or fitness activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: "Corkbell uses the microphone to record voice memos for your notes.",
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Corkbell adds the photos you choose to your notes.",
        cameraPermission: "Corkbell uses the camera to take photos for your notes.",
      },
    ],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId: `group.${identifier}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 20,
            supportsImageWithMaxCount: 50,
            supportsMovieWithMaxCount: 50,
            supportsFileWithMaxCount: 50,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ["*/*"], multipleShareMimeTypes: ["*/*"] },
      },
    ],
    "./scripts/plugins/withShareIntents.js",
    ["expo-local-authentication", { faceIDPermission: "Corkbell uses Face ID to open your locked notes." }],
  ],
  extra: { hasAndroidMapKey: Boolean(androidMapKey) },
  experiments: { typedRoutes: true },
};

export default config;
