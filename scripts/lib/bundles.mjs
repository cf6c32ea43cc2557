import { addServiceWorker } from "./serviceWorker.mjs";
import { run } from "./shell.mjs";
import { whenChanged } from "./whenChanged.mjs";

const SOURCES = [
  "src",
  "public",
  "app.config.ts",
  "babel.config.js",
  "metro.config.js",
  "package-lock.json",
  ".env",
  ".env.local",
];

async function exportBundle(output, args, env) {
  const settings = Object.entries({ ...process.env, ...env }).filter(([name]) =>
    /^(EXPO_PUBLIC_|EXPO_NO_DOTENV|CORKBELL_(ADAPTERS|VARIANT))/.test(name)
  );
  await whenChanged({ inputs: [...SOURCES, "dev"], output, settings }, async () => {
    await run("npx", ["expo", "export", "--output-dir", output, "--source-maps", ...args], { env });
    if (args.includes("web")) await addServiceWorker(output);
  });
  return output;
}

/** Builds the release for a browser, and gives its folder. */
export const buildWeb = () => exportBundle("dist", ["--platform", "web"], {});

/** The same with the stand-ins from dev/, talking to the emulators. */
export const buildDevWeb = () =>
  exportBundle(".build/web-dev", ["--platform", "web"], { CORKBELL_ADAPTERS: "dev/adapters.ts" });

/** Builds the iOS and Android bundles. Hermes ships no bytecode compiler for Linux on Arm. */
export function buildPhones() {
  const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  return exportBundle(".build/phones", ["--platform", "ios", "--platform", "android", ...bytecode], {});
}

export async function buildFunctions() {
  await run("node", ["scripts/setup.mjs", "functions"]);
  const inputs = ["src", "tsconfig.json", "package-lock.json"].map((input) => `functions/${input}`);
  await whenChanged({ inputs, output: "functions/lib" }, () => run("npm", ["--prefix", "functions", "run", "-s", "build"]));
}
