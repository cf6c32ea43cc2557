import { randomUUID } from "node:crypto";
import sqlite from "node-sqlite3-wasm";

import { openLibrary, type Library, type Sql } from "@/libs/database";

/** The app's own library, on a SQLite in memory. */
export function emptyLibrary(): Promise<Library> {
  const database = new sqlite.Database();
  const sql: Sql = {
    select: async (source, ...params) => database.all(source, params) as never[],
    run: async (source, ...params) => void database.run(source, params),
    script: async (source) => database.exec(source),
    close: async () => database.close(),
  };
  return openLibrary(sql, { now: Date.now, newId: randomUUID });
}
