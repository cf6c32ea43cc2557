// npm test -- [suite] [arguments for its runner]
import { existsSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { buildDevWeb, buildFunctions, buildPhones, buildWeb } from "./lib/bundles.mjs";
import { startEmulators } from "./lib/emulators.mjs";
import { attempt, ROOT } from "./lib/shell.mjs";
import { listPlaywrightFailures, listVitestFailures } from "./lib/testFailures.mjs";
import { findChromium, MissingTool } from "./lib/tools.mjs";

// The tests describe a build with no Firebase project, whatever a developer's .env says.
process.env.EXPO_NO_DOTENV = "1";

const REPORT = path.join(ROOT, ".build/test-report.json");

const vitest = {
  args: (suite) => ["vitest", "run", `--project=${suite}`, "--reporter=default", "--reporter=json", `--outputFile=${REPORT}`],
  count: (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests, skipped: report.numPendingTests }),
  listFailures: listVitestFailures,
};
const playwright = {
  args: (suite) => ["playwright", "test", `--project=${suite}`, "--reporter=list,json"],
  count: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped }),
  listFailures: listPlaywrightFailures,
};

let stopEmulators;
const emulators = async () => (stopEmulators ??= await startEmulators());

const SUITES = {
  unit: { runner: vitest, needs: [] },
  release: { runner: vitest, needs: [buildWeb, buildPhones, buildFunctions] },
  browser: { runner: playwright, needs: [findChromium, buildWeb] },
  emulator: { runner: vitest, needs: [emulators] },
  cloud: { runner: playwright, needs: [findChromium, buildDevWeb, emulators] },
  install: { runner: vitest, needs: [] },
};
// "install" downloads the newest dependencies, so its result does not depend on the checkout alone.
const DEFAULT_SUITES = Object.keys(SUITES).filter((name) => name !== "install");

const [chosen, ...runnerArgs] = process.argv.slice(2);
if (chosen && !SUITES[chosen]) throw new Error(`The suites are ${Object.keys(SUITES).join(", ")}.`);

const total = { passed: 0, failed: 0, skipped: 0 };
const remarks = [];

for (const name of chosen ? [chosen] : DEFAULT_SUITES) {
  const { runner, needs } = SUITES[name];
  try {
    for (const prepare of needs) await prepare();
    rmSync(REPORT, { force: true });
    const code = await attempt("npx", [...runner.args(name), ...runnerArgs], { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT } });
    const report = existsSync(REPORT) ? JSON.parse(readFileSync(REPORT, "utf8")) : null;
    const counts = report ? runner.count(report) : {};
    if (report) remarks.push(...runner.listFailures(report));
    for (const outcome of Object.keys(total)) total[outcome] += counts[outcome] ?? 0;
    if (code !== 0 && !counts.failed) throw new Error(`its runner exited with ${code}`);
  } catch (error) {
    const missing = error instanceof MissingTool;
    remarks.push(
      missing ? `The ${name} suite did not run. To fix that: ${error.message}` : `The ${name} suite failed: ${error.message}`
    );
    if (!missing || process.env.CI) total.failed += 1;
  }
}
await stopEmulators?.();

for (const remark of remarks) console.log(remark);
console.log(`${total.passed} passed, ${total.failed} failed${total.skipped > 0 ? `, ${total.skipped} skipped` : ""}`);
process.exitCode = total.failed > 0 ? 1 : 0;
