import pLimit from "p-limit";

import type { NoteFace } from "@/domain/notes/face";
import type { Change, RecordType } from "@/domain/records";

import { derive } from "./derive";
import { StorageFault } from "./faults";
import { migrate } from "./migrations";
import { Reader } from "./reader";
import { atomically, type Sql } from "./sql";
import { Transaction } from "./transaction";

export type Origin = "user" | "undo" | "sync" | "restore" | "import" | "upkeep";

/** What one transaction did. */
export interface Commit {
  origin: Origin;
  changes: readonly Change[];
  types: ReadonlySet<RecordType>;
  /** The new face of each note that was touched, or null for one that is gone. */
  faces: ReadonlyMap<string, NoteFace | null>;
}

/**
 * The user's records. Reads and writes take turns, so a read never sees half a write; for the same reason, work
 * that is handed a reader or a transaction must not wait for another call to the library.
 */
export interface Library {
  readonly deviceId: string;
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(origin: Origin, work: (tx: Transaction) => Promise<Result>): Promise<Commit & { result: Result }>;
  /** Hears of each commit that changed a record, once it is stored. */
  subscribe(listener: (commit: Commit) => void): () => void;
  close(): Promise<void>;
}

interface Sources {
  now(): number;
  newId(): string;
  getHardwareId?(): Promise<string | null>;
}

/** Returns the id for this device's stamps. A database that was copied from other hardware gets a new one. */
async function loadDeviceId(sql: Sql, sources: Sources): Promise<string> {
  const stored = await new Reader(sql).deviceValue<{ deviceId: string; hardwareId: string | null }>("identity");
  const hardwareId = (await sources.getHardwareId?.()) ?? null;
  if (stored && (hardwareId === null || hardwareId === stored.hardwareId)) return stored.deviceId;
  const deviceId = sources.newId();
  await sql.run("INSERT OR REPLACE INTO device_state VALUES ('identity', ?)", JSON.stringify({ deviceId, hardwareId }));
  return deviceId;
}

async function prepare(sql: Sql, sources: Sources): Promise<string> {
  await migrate(sql);
  await sql.script("PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY;");
  return loadDeviceId(sql, sources);
}

export async function openLibrary(sql: Sql, sources: Sources): Promise<Library> {
  const deviceId = await prepare(sql, sources).catch(async (error: unknown) => {
    await sql.close();
    throw error;
  });
  const reader = new Reader(sql);
  const listeners = new Set<(commit: Commit) => void>();
  const queue = pLimit(1);
  let damage: StorageFault | undefined;

  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
    queue(() =>
      work().catch((error: unknown) => {
        if (error instanceof StorageFault && error.kind === "damaged") damage = error;
        throw error;
      })
    );

  return {
    deviceId,
    read: (work) => inTurn(() => work(reader)),
    write: (origin, work) =>
      inTurn(async () => {
        // Writing to a damaged file can destroy what could still be recovered from it.
        if (damage) throw damage;
        const tx = new Transaction(sql, { deviceId, now: sources.now() }, sources.newId);
        const done = await atomically(sql, async () => ({ result: await work(tx), faces: await derive(tx) }));
        const commit = { ...done, origin, changes: [...tx.changes.values()], types: tx.types };
        if (commit.types.size > 0) for (const listener of listeners) listener(commit);
        return commit;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => sql.close()),
  };
}
