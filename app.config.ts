import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const development = process.env.CORKBELL_VARIANT === "development";
const identifier = development ? "app.corkbell.dev" : "app.corkbell";

const config: ExpoConfig = {
  name: development ? "Corkbell Dev" : "Corkbell",
  slug: "corkbell",
  scheme: "corkbell",
  version,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: identifier, supportsTablet: true },
  android: { package: identifier },
  web: { output: "single" },
  plugins: ["expo-router", "expo-sqlite", "expo-localization"],
  experiments: { typedRoutes: true },
};

export default config;
