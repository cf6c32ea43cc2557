// Puts Tesseract and its English model among the web build's own files.
import { cpSync, rmSync } from "node:fs";
import path from "node:path";

import { ROOT } from "../lib/shell.mjs";

const FILES = [
  "tesseract.js/dist/worker.min.js",
  "tesseract.js-core/LICENSE",
  "tesseract.js-core/tesseract-core-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
];

export const inputs = [];
export const output = "public/generated/ocr";

export function generate() {
  rmSync(path.join(ROOT, output), { recursive: true, force: true });
  for (const file of FILES) cpSync(path.join(ROOT, "node_modules", file), path.join(ROOT, output, path.basename(file)));
}
