// Fixtures for each release: a database, a backup, one account's Firestore documents, and their expected contents.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { onTestFinished } from "vitest";

import { openSql } from "./library";

export const FIXTURE_DIRECTORY = "test/fixtures/releases";
export const FIXTURE_PASSCODE = "4821";

export const listReleases = () => readdirSync(FIXTURE_DIRECTORY);

export function readFixture(release, name) {
  const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, release, name));
  return name.endsWith(".gz") ? gunzipSync(bytes) : bytes;
}

/** The records by type, the cards and the files, in the format that `contentsOf` returns. */
export const readExpectedContents = (release) => JSON.parse(readFixture(release, "contents.json.gz"));

/** Writes `content` to a temporary database file that is deleted after the test. */
export function createDatabaseFile(content = "") {
  const directory = mkdtempSync(path.join(tmpdir(), "corkbell-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const file = path.join(directory, "library.db");
  writeFileSync(file, content);
  return { open: () => openSql(file), readBytes: () => readFileSync(file) };
}
