// Bundles the editor's script, styles and fonts into one page that needs no network.
import { build } from "esbuild";
import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { ROOT } from "../lib/shell.mjs";

export const inputs = ["src/editor/page", "src/editor/messages.ts", "src/domain", "src/constants"];
export const output = "src/editor/generated/page.ts";

const require = createRequire(import.meta.url);

/** Italics beyond basic Latin are slanted by the browser, which keeps a third of the fonts' weight out of the page. */
const FACES = [
  ["Inter", "latin", "normal"],
  ["Inter", "latin", "italic"],
  ...["latin-ext", "vietnamese", "cyrillic", "greek"].map((subset) => ["Inter Extended", subset, "normal"]),
];

function fontFace([family, subset, style]) {
  const file = require.resolve(`@fontsource-variable/inter/files/inter-${subset}-wght-${style}.woff2`);
  const sheet = readFileSync(require.resolve("@fontsource-variable/inter/wght.css"), "utf8");
  const [, range] = new RegExp(`inter-${subset}-wght-normal.woff2[^}]*unicode-range:([^;]+)`).exec(sheet);
  return `@font-face{font-family:"${family}";font-style:${style};font-weight:100 900;unicode-range:${range};
    src:url(data:font/woff2;base64,${readFileSync(file, "base64")})}`;
}

async function bundle(entry) {
  const entryPoints = [path.join(ROOT, "src/editor/page", entry)];
  const target = ["safari16", "chrome100", "firefox115"];
  return (await build({ entryPoints, target, bundle: true, minify: true, write: false })).outputFiles[0].text;
}

export async function generate() {
  const script = await bundle("main.ts");
  const digest = createHash("sha256").update(script).digest("base64");
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy"
  content="default-src 'none'; script-src 'sha256-${digest}'; style-src 'unsafe-inline'; font-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${FACES.map(fontFace).join("")}${await bundle("page.css")}</style>
</head><body><script>${script}</script></body></html>`;

  mkdirSync(path.dirname(path.join(ROOT, output)), { recursive: true });
  writeFileSync(path.join(ROOT, output), `export const EDITOR_PAGE: string = ${JSON.stringify(html)};\n`);
}
