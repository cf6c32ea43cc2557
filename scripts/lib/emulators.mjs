import { once } from "node:events";
import { appendFileSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { parseEnv, stripVTControlCharacters } from "node:util";

import { buildFunctions } from "./bundles.mjs";
import { launch, ROOT } from "./shell.mjs";
import { findFirebase } from "./tools.mjs";

/** All that the emulators print. Tests read sign-in codes from it, as a developer does from the terminal. */
const LOG = path.join(ROOT, ".build/emulators.log");

/** Where the passkey tests serve the app, as the functions accept a passkey only from an origin that they know. */
const TEST_ORIGIN = "http://localhost:8079";

/**
 * Builds the functions and starts the Auth, Firestore and Functions emulators. Gives the function that stops them.
 * `flags` go to `firebase emulators:start`, and `origin` is where the app is served.
 */
export async function startEmulators({ onLine = () => {}, flags = [], origin = TEST_ORIGIN, detached = false } = {}) {
  const [command, ...args] = await findFirebase();
  await buildFunctions();

  const emulators = launch(
    command,
    [...args, "emulators:start", "--only", "auth,firestore,functions", "--project", "demo-corkbell", ...flags],
    {
      detached,
      stdio: ["ignore", "pipe", "inherit"],
      env: {
        ...parseEnv(readFileSync(path.join(ROOT, "dev/functions/settings.env"), "utf8")),
        PASSKEY_ORIGINS: origin,
        // The tools would otherwise list the functions over a port that is open to the network, and give up after 10 s.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: path.dirname(LOG),
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        NO_UPDATE_NOTIFIER: "1",
      },
    }
  );
  const exited = once(emulators, "exit");
  const stop = async () => {
    emulators.kill("SIGINT");
    await exited;
  };

  writeFileSync(LOG, "");
  const started = await new Promise((resolve, reject) => {
    createInterface(emulators.stdout).on("line", (printed) => {
      const line = stripVTControlCharacters(printed);
      appendFileSync(LOG, `${line}\n`);
      onLine(line);
      if (line.includes("Failed to load function definition")) resolve(false);
      if (line.includes("All emulators ready")) resolve(true);
    });
    exited.then(() => resolve(false), reject);
  });
  if (started) return stop;
  await stop();
  throw new Error(`The emulators did not start:\n${readFileSync(LOG, "utf8")}`);
}
