import { existsSync } from "node:fs";
import which from "which";

import { attempt } from "./shell.mjs";

/** A program that could be neither found nor fetched. Its message is the command that fixes that. */
export class MissingTool extends Error {}

const onPath = (...names) => names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
const quietly = { stdio: ["ignore", 2, 2] };

/** Sets CHROMIUM_PATH, unless it is set: to a browser on PATH, or else to Playwright's own. */
export async function findChromium() {
  const found = process.env.CHROMIUM_PATH ?? onPath("chromium", "chromium-browser", "google-chrome");
  const path = found ?? (await import("@playwright/test")).chromium.executablePath();
  if (!found && !existsSync(path)) await attempt("npx", ["playwright", "install", "chromium"], quietly);
  if (!existsSync(path)) throw new MissingTool("apt-get install chromium (or set CHROMIUM_PATH)");
  process.env.CHROMIUM_PATH = path;
}

/** The command that runs the Firebase tools. */
export async function findFirebase() {
  if (!onPath("java")) throw new MissingTool("apt-get install default-jre-headless");
  const found = process.env.FIREBASE_PATH ?? onPath("firebase");
  if (found) return [found];
  const own = ["--yes", "firebase-tools@14"];
  if ((await attempt("npx", [...own, "--version"], quietly)) !== 0) {
    throw new MissingTool("npm install --global firebase-tools@14 (or set FIREBASE_PATH)");
  }
  return ["npx", ...own];
}
