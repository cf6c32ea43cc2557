// expo-sqlite's async API over a real SQLite, compiled to WebAssembly. The name is a file's path, or ":memory:".
import sqlite from "node-sqlite3-wasm";

export async function openDatabaseAsync(name) {
  const database = new sqlite.Database(name);
  const statements = new Set();
  return {
    async prepareAsync(source) {
      const statement = database.prepare(source);
      statements.add(statement);
      return {
        async executeAsync(params) {
          const rows = statement.all(params);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          statements.delete(statement);
          statement.finalize();
        },
      };
    },
    execAsync: async (source) => database.exec(source),
    async closeAsync() {
      for (const statement of statements) statement.finalize();
      statements.clear();
      database.close();
    },
  };
}
