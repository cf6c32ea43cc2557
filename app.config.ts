import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const development = process.env.CORKBELL_VARIANT === "development";
const identifier = development ? "app.corkbell.dev" : "app.corkbell";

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
    ["expo-local-authentication", { faceIDPermission: "Corkbell uses Face ID to open your locked notes." }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
