// A real library in Node, and short ways to fill one. Unit tests, browser tests and benchmarks share it.
import { randomBytes } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { bodyFromText } from "@/domain/body/document";
import { newNote } from "@/domain/notes/newNote";
import { connect, openLibrary } from "@/libs/database";

import { openDatabaseAsync } from "../fakes/packages/expo-sqlite";

const MADE_AT = Date.UTC(2027, 0, 1);

export const randomId = () => randomBytes(8).toString("hex");

export const openSql = (file = ":memory:") => connect(openDatabaseAsync(file));

export const aBoard = (fields = {}) => ({
  id: "home",
  name: "Home",
  order: 1,
  createdAt: MADE_AT,
  updatedAt: MADE_AT,
  deletedAt: null,
  ...fields,
});

/** A note on the board "home". `text` is a short way to give it a body. */
export const aNote = ({ text, ...fields } = {}) =>
  newNote({ id: randomId(), boardId: "home", ...(text && { body: JSON.stringify(bodyFromText(text)) }), ...fields }, MADE_AT);

export const anAlarm = (noteId, fields = {}) => ({
  id: randomId(),
  noteId,
  start: "2037-01-01T09:00",
  repeat: "none",
  every: 1,
  weekdays: [],
  end: null,
  inCalendar: false,
  active: true,
  createdAt: MADE_AT,
  ...fields,
});

export const anAttachment = (noteId, fields = {}) => ({
  id: randomId(),
  noteId,
  kind: "document",
  fileKey: randomId(),
  mime: "application/pdf",
  bytes: 1000,
  name: "file.pdf",
  durationSec: null,
  thumbnail: null,
  levels: [],
  ocrText: null,
  createdAt: MADE_AT,
  ...fields,
});

/** Saves `{ boards: [...], notes: [...] }` and so on through the app's write path. */
export const saveRecords = (library, records) =>
  library.write("import", async (tx) => {
    for (const [type, values] of Object.entries(records)) await tx.save(type, values);
  });

/** Opens a database file's bytes (or a new database) as a library, and gives what `work` gave and the bytes after it. */
export async function withLibraryFile(bytes, work) {
  const folder = mkdtempSync(path.join(tmpdir(), "corkbell-"));
  const file = path.join(folder, "library.db");
  try {
    if (bytes) writeFileSync(file, bytes);
    const library = await openLibrary(await openSql(file), { now: Date.now, newId: randomId });
    const result = await work(library);
    await library.close();
    // A browser's SQLite has no write-ahead log, and refuses a file whose header says that it uses one.
    return { result, bytes: readFileSync(file).fill(1, 18, 20) };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export const databaseBytes = async (records) => (await withLibraryFile(null, (library) => saveRecords(library, records))).bytes;
