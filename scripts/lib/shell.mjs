import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");

/** Starts a command from the project's root, with every tool's calls home switched off. */
export function launch(command, args, { env, ...options } = {}) {
  return spawn(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    shell: process.platform === "win32",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", METADATA_SERVER_DETECTION: "none", ...env },
    ...options,
  });
}

/** Runs a command and gives its exit code. */
export async function attempt(command, args, options) {
  const [code] = await once(launch(command, args, options), "exit");
  return code ?? 1;
}

/** Runs a step that has to succeed. Its output goes to stderr, so that a command's own stdout stays parseable. */
export async function run(command, args, options) {
  const code = await attempt(command, args, { stdio: ["ignore", 2, 2], ...options });
  if (code !== 0) throw new Error(`"${command} ${args.join(" ")}" exited with ${code}`);
}
