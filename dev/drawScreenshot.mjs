// npx tsx dev/drawScreenshot.mjs draws docs/screenshot.png from the built app.
import { chromium } from "@playwright/test";

import { serve } from "../bin/serve.cjs";
import { buildWeb } from "../scripts/lib/bundles.mjs";
import { findChromium } from "../scripts/lib/tools.mjs";
import { LAUNCH_OPTIONS, PHONE } from "../test/browser/support/chromium";
import { installShowcase } from "../test/browser/support/showcase";

const SCREENS = [
  { path: "/", colorScheme: "dark", shows: /^Lake weekend/ },
  { path: "/note/lake", colorScheme: "dark", shows: /^View photo/ },
  { path: "/note/plants", colorScheme: "dark", press: /^Alarm: /, shows: "Save" },
  { path: "/calendar", colorScheme: "light", shows: /^Lake weekend/ },
];

const STYLE = `body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 24px; background: #D9DCE6 }
  img { border-radius: 28px }`;

await findChromium();
const server = await serve(await buildWeb());
const browser = await chromium.launch({
  args: [...LAUNCH_OPTIONS.args, "--disable-lcd-text", "--font-render-hinting=none"],
  executablePath: process.env.CHROMIUM_PATH,
});
const phone = await browser.newPage(PHONE);
await installShowcase(phone, server.url);

const pictures = [];
for (const { path, colorScheme, press, shows } of SCREENS) {
  await phone.emulateMedia({ colorScheme, reducedMotion: "reduce" });
  await phone.goto(server.url + path);
  if (press) await phone.getByRole("button", { name: press }).tap();
  await phone.getByRole("button", { name: shows }).waitFor();
  // Photos fade in.
  await phone.waitForTimeout(2000);
  pictures.push(`<img src="data:image/png;base64,${(await phone.screenshot()).toString("base64")}">`);
}

const sheet = await browser.newPage();
await sheet.setContent(`<!doctype html><style>${STYLE}</style>${pictures.join("")}`);
await sheet.locator("body").screenshot({ path: "docs/screenshot.png" });
await browser.close();
server.close();
