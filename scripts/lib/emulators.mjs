import { once } from "node:events";
import { createInterface } from "node:readline";

import { launch, run } from "./shell.mjs";
import { findFirebase } from "./tools.mjs";

/** Builds the functions and starts the Auth, Firestore and Functions emulators. Gives the function that stops them. */
export async function startEmulators({ onLine = () => {} } = {}) {
  const [command, ...args] = await findFirebase();
  await run("node", ["scripts/setup.mjs", "functions"]);
  await run("npm", ["--prefix", "functions", "run", "-s", "build"]);

  const emulators = launch(
    command,
    [...args, "emulators:start", "--only", "auth,firestore,functions", "--project", "demo-corkbell"],
    {
      stdio: ["ignore", "pipe", "inherit"],
    }
  );
  const exited = once(emulators, "exit");
  const lastLines = [];
  await new Promise((resolve, reject) => {
    createInterface(emulators.stdout).on("line", (line) => {
      onLine(line);
      if (lastLines.push(line) > 20) lastLines.shift();
      if (line.includes("All emulators ready")) resolve();
    });
    exited.then(() => reject(new Error(`The emulators did not start:\n${lastLines.join("\n")}`)), reject);
  });

  return async () => {
    emulators.kill("SIGINT");
    await exited;
  };
}
