import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "./shell.mjs";

export function filesUnder(input) {
  const full = path.join(ROOT, input);
  if (!existsSync(full)) return [];
  if (!statSync(full).isDirectory()) return [input];
  return readdirSync(full).flatMap((name) => filesUnder(path.join(input, name)));
}

/** Runs `step` unless `output` was already made from these very inputs and settings. */
export async function whenChanged({ inputs, output, settings = {} }, step) {
  const hash = createHash("sha1").update(JSON.stringify(settings));
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(path.join(ROOT, file)));
  const digest = hash.digest("hex");

  const receipt = path.join(ROOT, ".build/receipts", encodeURIComponent(output));
  if (existsSync(path.join(ROOT, output)) && existsSync(receipt) && readFileSync(receipt, "utf8") === digest) return;

  rmSync(receipt, { force: true });
  await step();
  mkdirSync(path.dirname(receipt), { recursive: true });
  writeFileSync(receipt, digest);
}
