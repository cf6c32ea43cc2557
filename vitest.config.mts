import { readdirSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "vitest/config";

const root = import.meta.dirname;
const packageFakes = path.join(root, "test/fakes/packages");

/** `test/fakes/packages/<name>.ts` stands in for the package of that name, so that phone adapters run in Node. */
const fakes = readdirSync(packageFakes, { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".ts"))
  .map((file) => ({
    find: new RegExp(`^${file.slice(0, -3).replaceAll(path.sep, "/")}$`),
    replacement: path.join(packageFakes, file),
  }));

export default defineConfig({
  cacheDir: ".build/vitest",
  resolve: {
    alias: [{ find: /^@\//, replacement: `${root}/src/` }, ...fakes],
    extensions: [".native.ts", ".native.tsx", ".ts", ".tsx", ".mjs", ".js", ".json"],
  },
  test: {
    setupFiles: ["test/support/setup.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      { extends: true, test: { name: "unit", include: ["test/**/*.test.ts"], exclude: ["test/{emulator,install,release}/**"] } },
      { extends: true, test: { name: "emulator", include: ["test/emulator/**/*.test.ts"] } },
      { extends: true, test: { name: "release", include: ["test/release/**/*.test.ts"] } },
      { extends: true, test: { name: "install", include: ["test/install/**/*.test.ts"], testTimeout: 1_200_000 } },
    ],
  },
});
