import { execFile } from "node:child_process";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { test } from "vitest";

import { name, version } from "../../package.json";
import { createTemporaryDirectory, expectCliToServeApp } from "../support/cli";

const runNpm = (args, cwd) => promisify(execFile)("npm", args, { cwd });

/** Installs `packageSpec` in a new project, and returns the path of its executable. */
async function installPackage(packageSpec) {
  const projectDirectory = createTemporaryDirectory();
  await runNpm(["init", "--yes"], projectDirectory);
  await runNpm(["install", "--no-audit", "--no-fund", packageSpec], projectDirectory);
  return path.join(projectDirectory, "node_modules/.bin/corkbell");
}

test("the CLI serves the app when installed from a tarball", async () => {
  const outputDirectory = createTemporaryDirectory();
  await runNpm(["pack", "--pack-destination", outputDirectory]);
  const executable = await installPackage(path.join(outputDirectory, `${name}-${version}.tgz`));
  await expectCliToServeApp(executable);
});

test("the CLI serves the app when installed from a git URL", async () => {
  const executable = await installPackage(`git+${pathToFileURL(process.cwd())}`);
  await expectCliToServeApp(executable);
});
