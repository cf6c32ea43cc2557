import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "**/*.spec.ts",
  tsconfig: "test/tsconfig.json",
  outputDir: ".build/browser-results",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: "only-on-failure" },
  projects: [
    { name: "browser", testIgnore: "cloud/**", metadata: { build: "dist" } },
    { name: "cloud", testDir: "test/browser/cloud", metadata: { build: ".build/web-dev" } },
  ],
});
