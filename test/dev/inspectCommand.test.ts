// Runs the command in plain Node, without Vitest's package fakes, where an import of React Native would fail.
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";

import { readFixture } from "../support/releases";

const directory = mkdtempSync(path.join(tmpdir(), "corkbell-"));
afterAll(() => rmSync(directory, { recursive: true }));

function runInspect(kind, fileName, content) {
  const file = path.join(directory, fileName);
  writeFileSync(file, content);
  return spawnSync("npm", ["run", "-s", "inspect", "--", kind, file], { encoding: "utf8" });
}

test.each([
  ["alarm", "alarm.json", '{ "start": "2027-01-31T09:00", "repeat": "monthly", "count": 1 }', { slots: 1 }],
  ["search", "search.json", '{ "query": "milk", "notes": [{ "title": "Shopping", "text": "milk" }] }', ["Shopping"]],
  ["paste", "paste.html", "<p>milk</p>", { content: [{ content: [{ text: "milk" }] }] }],
  ["link", "page.html", "<title>Oats</title>", { title: "Oats" }],
  ["backup", "backup.zip", readFixture("1.0.0", "backup.zip"), { boards: 2, notes: 5, media: 1 }],
  ["import", "Shopping.md", "milk", { notes: [{ title: "Shopping", text: "milk" }] }],
])("inspect %s prints JSON", (kind, fileName, content, expected) => {
  expect(JSON.parse(runInspect(kind, fileName, content).stdout)).toMatchObject(expected);
});

test("inspect alarm names the separator that a start time lacks", () => {
  const { stdout } = runInspect("alarm", "alarm.json", '{ "start": "2027-01-31 09:00" }');
  expect(stdout).toContain('start: Expected "T" between the date and the time');
});

test("inspect prints a refusal and exits with 1", () => {
  expect(runInspect("backup", "letter.zip", "not a zip")).toMatchObject({
    status: 1,
    stdout: "Not a valid backup. The file is not a zip.\n",
  });
});
