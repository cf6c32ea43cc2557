// npm run dev: the app with live reload, the Firebase emulators and the stand-ins from this folder.
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

import { startEmulators } from "../scripts/lib/emulators.mjs";
import { launch, ROOT } from "../scripts/lib/shell.mjs";
import { MissingTool } from "../scripts/lib/tools.mjs";

/** Accounts and synced notes are kept between runs, as the browser keeps its sign-in. */
const DATA = ".build/emulator-data";

const port = process.env.PORT ?? "8081";
const origin = `http://localhost:${port}`;

/** Shows what the functions print, such as sign-in codes, and leaves out the line that each call logs. */
function relay(line) {
  if (line.startsWith(">") && !line.includes('"severity":"DEBUG"')) console.log(line.slice(1).trim());
}

async function checkPortIsFree() {
  const probe = createServer().listen(Number(port), "localhost");
  await once(probe, "listening");
  probe.close();
}

async function serveApp(stopping) {
  const expo = launch("node", ["node_modules/expo/bin/cli", "start", "--localhost", "--port", port], {
    env: { CORKBELL_ADAPTERS: "dev/adapters.ts", CORKBELL_VARIANT: "development" },
  });
  stopping.addEventListener("abort", () => expo.kill("SIGINT"));
  console.log(`Corkbell is starting at ${origin}. Sign-in codes are printed here.`);
  const [code] = await once(expo, "exit");
  process.exitCode = stopping.aborted ? 0 : (code ?? 1);
}

const shutdown = new AbortController();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutdown.abort());

try {
  await checkPortIsFree();
  console.log("Starting the Firebase emulators…");
  const flags = [`--export-on-exit=${DATA}`, ...(existsSync(path.join(ROOT, DATA)) ? [`--import=${DATA}`] : [])];
  // A separate process group keeps Ctrl-C from the emulators: a second SIGINT skips their export and orphans Firestore.
  const detached = process.platform !== "win32";
  const stopEmulators = await startEmulators({ onLine: relay, flags, origin, detached });
  try {
    if (!shutdown.signal.aborted) await serveApp(shutdown.signal);
  } finally {
    await stopEmulators();
  }
} catch (error) {
  if (error.code === "EADDRINUSE") console.error(`Port ${port} is in use. Free it, or set PORT to another.`);
  else console.error(error instanceof MissingTool ? `The emulators cannot run. To fix that: ${error.message}` : error.message);
  process.exitCode = 1;
}
