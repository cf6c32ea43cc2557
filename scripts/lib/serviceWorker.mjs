import { build } from "esbuild";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "./shell.mjs";
import { filesUnder } from "./whenChanged.mjs";

/** Adds to a web build the service worker that keeps a copy of it. */
export async function addServiceWorker(output) {
  const files = filesUnder(output)
    // Text recognition comes in several large builds, of which a browser keeps the one that it first uses.
    .filter((file) => !file.endsWith(".map") && !file.includes(path.join("generated", "ocr")))
    .map((file) => ({
      url: `/${path.relative(output, file).replaceAll(path.sep, "/")}`,
      revision: hash("sha1", readFileSync(path.join(ROOT, file))),
    }));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["src/libs/offline/serviceWorker.ts"],
    outfile: path.join(output, "service-worker.js"),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files) },
  });
}
