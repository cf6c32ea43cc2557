import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { bin } from "../../package.json";

test("the packed CLI serves the app from outside the checkout", async () => {
  const directory = mkdtempSync(path.join(tmpdir(), "corkbell-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  execFileSync("npm", ["pack", "--silent", "--pack-destination", directory]);
  execFileSync("tar", ["-xf", ...readdirSync(directory)], { cwd: directory });
  // npm always packs the "main" file, which is in src/.
  expect(readdirSync(path.join(directory, "package")).sort()).toEqual(["README.md", "bin", "dist", "package.json", "src"]);
  symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"));

  const command = spawn(path.join(directory, "package", bin.corkbell), { cwd: directory, env: { ...process.env, PORT: "0" } });
  onTestFinished(() => command.kill());
  const [url] = String(await once(command.stdout, "data")).match(/http:\/\/localhost:\d+/);

  const page = await (await fetch(`${url}/boards`)).text();
  expect(page).toContain("<title>Corkbell</title>");
  const script = await fetch(url + page.match(/src="([^"]*entry[^"]*)"/)[1]);
  expect(script.headers.get("content-type")).toContain("javascript");
  expect(await script.text()).toContain("Create your first board");
});
