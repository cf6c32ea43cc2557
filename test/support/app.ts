import { startApp } from "@/store/startApp";

import { localNotifier } from "../../dev/notifier";
import { memoryMedia } from "../fakes/memoryMedia";
import { openSql, randomId, saveRecords } from "./library";

/** Android cannot read a larger value back from its key-value store. */
const ANDROID_READ_LIMIT = 2 * 2 ** 20;

export function memoryKeyValues() {
  const values = new Map();
  return {
    values,
    async getItem(key) {
      if (values.get(key)?.length > ANDROID_READ_LIMIT) throw new Error("Row too big to fit into CursorWindow");
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/**
 * One device: the real store over a real SQLite, with a clock that the test sets. No watcher runs until the test
 * dispatches it. `restart()` gives the same device after a relaunch.
 */
export async function testApp({ now = Date.UTC(2027, 0, 7, 12), records, ...overrides } = {}) {
  const clock = { now };
  const sql = await openSql();
  const adapters = {
    now: () => clock.now,
    newId: randomId,
    openDatabase: async () => sql,
    keyValues: memoryKeyValues(),
    media: memoryMedia(),
    notifier: localNotifier(() => clock.now),
    cloud: null,
    billing: null,
    ...overrides,
  };

  async function restart() {
    const { store, services } = await startApp(adapters);
    const { library } = services;
    return {
      store,
      services,
      library,
      sql,
      clock,
      restart,
      dispatch: store.dispatch,
      state: store.getState,
      read: library.read,
    };
  }

  const app = await restart();
  if (records) await saveRecords(app.library, records);
  return app;
}
