// node dev/drawIcons.mjs draws every icon and the splash picture from src/assets/mark.svg.
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { findChromium } from "../scripts/lib/tools.mjs";

const NAVY = "#050F33";
const BELL_ONLY = ".under, .paper, .pin { display: none } .bell { fill: #fff }";

/** `scale` is the share of the picture that the mark takes. */
const PICTURES = {
  "src/assets/icon.png": { side: 1024, scale: 0.78, ground: NAVY },
  "src/assets/icon-development.png": { side: 1024, scale: 0.78, ground: "#B9BEF7" },
  "src/assets/adaptive-icon.png": { side: 1024, scale: 0.52 },
  "src/assets/monochrome-icon.png": { side: 1024, scale: 0.9, css: BELL_ONLY },
  "src/assets/notification-icon.png": { side: 96, scale: 1.8, css: BELL_ONLY },
  "src/assets/splash.png": { side: 512, scale: 1 },
  "public/icons/192.png": { side: 192, scale: 0.66, ground: NAVY },
  "public/icons/512.png": { side: 512, scale: 0.66, ground: NAVY },
};

await findChromium();
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const [path, { side, scale, ground = "none", css = "" }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  const style = `html { background: ${ground}; overflow: hidden } svg { position: fixed; inset: 0; scale: ${scale} } ${css}`;
  await page.setContent(`<style>${style}</style>${readFileSync("src/assets/mark.svg", "utf8")}`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
