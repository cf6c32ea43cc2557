import { selectJson, type Reader, type Transaction } from "../database";
import { LAST_SYNC } from "./ownership";

/** An edit and its version are one change to the user, so versions count only when nothing else waits. */
const WAITING = `coalesce(nullif((SELECT count(*) FROM outbox WHERE type != 'versions'), 0), (SELECT count(*) FROM outbox))`;

const LAST_SYNC_GRAIN_MS = 30_000;

export interface Backlog {
  /** Changes that the server has not had. */
  waiting: number;
  /** Documents that this release could not read. */
  unread: number;
  lastSyncAt: number | null;
}

export async function readBacklog(reader: Reader): Promise<Backlog> {
  const [backlog] = await reader.select<Backlog>(
    `SELECT ${WAITING} AS waiting, (SELECT count(*) FROM sync_wanted WHERE unreadable) AS unread,
       (SELECT CAST(value AS REAL) FROM device_state WHERE key = ?) AS lastSyncAt`,
    LAST_SYNC
  );
  return backlog as Backlog;
}

/** The backlog after a round that got through. Its time is stored only now and then, which spares a write for each edit. */
export async function noteSynced(tx: Transaction): Promise<Backlog> {
  const backlog = await readBacklog(tx);
  if (Math.abs(tx.now - (backlog.lastSyncAt ?? 0)) < LAST_SYNC_GRAIN_MS) return backlog;
  await tx.setDeviceValue(LAST_SYNC, tx.now);
  return { ...backlog, lastSyncAt: tx.now };
}

export interface HeldOnlyHere {
  /** All the notes on this device, synced or not. */
  notes: number;
  changes: number;
  /** The titles of a few of the notes with unsent changes. */
  titles: string[];
  /** The names of the files that the server lacks. Null stands for a file of a locked note. */
  files: (string | null)[];
}

export async function readUnsynced(reader: Reader, fileKeysHere: readonly string[]): Promise<HeldOnlyHere> {
  const [held] = await selectJson<HeldOnlyHere>(
    reader,
    `SELECT json_object(
       'notes', (SELECT count(*) FROM faces),
       'changes', ${WAITING},
       'titles', json((SELECT json_group_array(title) FROM (
         SELECT face ->> 'title' AS title FROM faces
         WHERE id IN (SELECT iif(type = 'notes', id, parent_id) FROM outbox JOIN records USING (type, id)) LIMIT 5))),
       'files', json((SELECT json_group_array(iif(locked, NULL, name)) FROM (
         SELECT DISTINCT r.data ->> 'name' AS name, f.face ->> 'locked' AS locked
         FROM refs JOIN records r USING (type, id) LEFT JOIN faces f ON f.id = r.parent_id
         WHERE type = 'attachments' AND target IN (SELECT value FROM json_each(?) EXCEPT SELECT key FROM sync_blobs WHERE whole))))
     ) AS json`,
    JSON.stringify(fileKeysHere)
  );
  return held as HeldOnlyHere;
}
