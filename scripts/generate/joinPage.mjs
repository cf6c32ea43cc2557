// Bundles the page in which a phone merges voice clips into one string, for a WebView.
import { build } from "esbuild";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "../lib/shell.mjs";

export const inputs = [
  "src/libs/audio/join.ts",
  "src/libs/audio/joinPage.ts",
  "src/libs/audio/decode.ts",
  "src/libs/audio/types.ts",
  "src/libs/files",
  "src/domain/voice",
];
export const output = "src/libs/audio/generated/joinPage.ts";

export async function generate() {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ["src/libs/audio/joinPage.ts"],
    bundle: true,
    minify: true,
    target: "es2021",
    write: false,
  });
  const html = `<!doctype html><meta charset="utf-8"><script>${outputFiles[0].text}</script>`;
  mkdirSync(path.dirname(path.join(ROOT, output)), { recursive: true });
  writeFileSync(path.join(ROOT, output), `export const html: string = ${JSON.stringify(html)};\n`);
}
