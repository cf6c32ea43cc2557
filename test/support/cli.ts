import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished } from "vitest";

/** Creates a directory outside the checkout, and removes it when the test finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "corkbell-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Starts `executable` on a free port, and checks that it serves the app's page and entry script. */
export async function expectCliToServeApp(executable) {
  const command = spawn(executable, { cwd: tmpdir(), env: { ...process.env, PORT: "0" } });
  onTestFinished(() => command.kill());
  const [url] = String(await once(command.stdout, "data")).match(/http:\/\/localhost:\d+/);

  const page = await (await fetch(`${url}/boards`)).text();
  expect(page).toContain("<title>Corkbell</title>");
  const script = await fetch(url + page.match(/src="([^"]*entry[^"]*)"/)[1]);
  expect(script.headers.get("content-type")).toContain("javascript");
  expect(await script.text()).toContain("Create your first board");
}
