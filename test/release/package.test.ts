import { execFileSync } from "node:child_process";
import { readdirSync, symlinkSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";

import { bin } from "../../package.json";
import { createTemporaryDirectory, expectCliToServeApp } from "../support/cli";

test("the packed CLI serves the app from outside the checkout", async () => {
  const directory = createTemporaryDirectory();
  execFileSync("npm", ["pack", "--silent", "--pack-destination", directory]);
  execFileSync("tar", ["-xf", ...readdirSync(directory)], { cwd: directory });
  // npm always packs the "main" file, which is in src/.
  expect(readdirSync(path.join(directory, "package")).sort()).toEqual(["README.md", "bin", "dist", "package.json", "src"]);
  symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"));

  await expectCliToServeApp(path.join(directory, "package", bin.corkbell));
});
