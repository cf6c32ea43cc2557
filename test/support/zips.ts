import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from "@zip.js/zip.js/index-native.js";

/** A zip of `{ path: text or bytes }` as another program would write it. A path that ends in a slash is a folder. */
export async function zipBytes(files, options = {}) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [name, content] of Object.entries(files)) {
    await zip.add(name, name.endsWith("/") ? undefined : new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return Buffer.from(await zip.close());
}

export async function unzipBytes(bytes) {
  const files = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), { useWebWorkers: false }).getEntries()) {
    files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return files;
}

/** Runs a shell command in an empty folder that holds the bytes as `a.zip`, and gives what it printed. */
export function besideZip(bytes, command) {
  const cwd = mkdtempSync(path.join(tmpdir(), "corkbell-zip-"));
  try {
    writeFileSync(path.join(cwd, "a.zip"), bytes);
    return execFileSync("sh", ["-c", command], { cwd, maxBuffer: 2 ** 28 });
  } finally {
    rmSync(cwd, { recursive: true });
  }
}
