import { ERASED, keyOf, type RecordKey, type Stamp, type Stamps } from "@/domain/records";

import { runOver, selectJson, type Reader, type Transaction } from "../database";
import type { OutgoingDocument, RecordDocument } from "./remote";

const KEYS = "(SELECT value ->> 0, value ->> 1 FROM json_each(?))";
const pairsOf = (keys: readonly RecordKey[]): string[][] => keys.map(({ type, id }) => [type, id]);

/** How a record stands with the server. One that was never seen there has revision 0 and no stamps. */
export interface Standing {
  rev: number;
  base: Stamps;
  baseParentId: string | null;
  queued: boolean;
}

export async function readStandings(reader: Reader, keys: readonly RecordKey[]): Promise<(key: RecordKey) => Standing> {
  const rows = await selectJson<[string, Standing]>(
    reader,
    `SELECT json_array((k.value ->> 0) || '/' || (k.value ->> 1), json_object(
       'rev', ifnull(b.rev, 0), 'base', json(ifnull(b.stamps, '{}')), 'baseParentId', b.parent_id,
       'queued', json(iif(o.seq, 'true', 'false')))) AS json
     FROM json_each(?) k
     LEFT JOIN sync_bases b ON b.type = k.value ->> 0 AND b.id = k.value ->> 1
     LEFT JOIN outbox o ON o.type = k.value ->> 0 AND o.id = k.value ->> 1
     WHERE b.rev OR o.seq`,
    JSON.stringify(pairsOf(keys))
  );
  const standings = new Map(rows);
  return (key) => standings.get(keyOf(key)) ?? { rev: 0, base: {}, baseParentId: null, queued: false };
}

/** Remembers documents as the server's copies, unless a later one is known. */
export function saveBases(tx: Transaction, documents: readonly (OutgoingDocument & { syncedAt?: number })[]): Promise<void> {
  return runOver(
    tx,
    `INSERT INTO sync_bases (type, id, rev, stamps, seen, parent_id, blobs, synced_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET rev = excluded.rev, stamps = excluded.stamps, seen = excluded.seen,
       parent_id = excluded.parent_id, blobs = excluded.blobs, synced_at = excluded.synced_at
     WHERE excluded.rev > rev OR (excluded.rev = rev AND synced_at IS NULL)`,
    documents.map((one) => [one.type, one.id, one.rev, one.stamps, one.seen, one.parentId, one.blobs, one.syncedAt])
  );
}

/** The server's time of this device's own writes is known only once they come back. */
export function dateBases(tx: Transaction, documents: readonly RecordDocument[]): Promise<void> {
  return runOver(
    tx,
    `UPDATE sync_bases AS b SET synced_at = k.value ->> 3 FROM json_each(?) k
     WHERE b.type = k.value ->> 0 AND b.id = k.value ->> 1 AND b.rev = k.value ->> 2 AND b.synced_at IS NULL`,
    documents.map(({ type, id, rev, syncedAt }) => [type, id, rev, syncedAt])
  );
}

export function removeFrom(
  tx: Transaction,
  table: "outbox" | "sync_bases" | "sync_wanted",
  keys: readonly RecordKey[]
): Promise<void> {
  return runOver(tx, `DELETE FROM ${table} WHERE (type, id) IN ${KEYS}`, pairsOf(keys));
}

/** Marks documents to be tried again, as the cursor will not bring them a second time, unless a later copy has come. */
export function markUnreadable(tx: Transaction, documents: readonly RecordDocument[]): Promise<void> {
  return runOver(
    tx,
    `INSERT OR REPLACE INTO sync_wanted SELECT k.value ->> 0, k.value ->> 1, true FROM json_each(?) k
     LEFT JOIN sync_bases b ON b.type = k.value ->> 0 AND b.id = k.value ->> 1 WHERE k.value ->> 2 > ifnull(b.rev, 0)`,
    documents.map(({ type, id, rev }) => [type, id, rev])
  );
}

/** Asks once more for copies that were seen already. One revision back, they count as news. */
export async function wantAgain(tx: Transaction, keys: readonly RecordKey[]): Promise<void> {
  await runOver(tx, `UPDATE sync_bases SET rev = rev - 1 WHERE (type, id) IN ${KEYS}`, pairsOf(keys));
  await runOver(tx, `INSERT OR REPLACE INTO sync_wanted SELECT *, false FROM ${KEYS}`, pairsOf(keys));
}

export function readWanted(reader: Reader, { unreadable }: { unreadable: boolean }): Promise<RecordKey[]> {
  return reader.select("SELECT type, id FROM sync_wanted WHERE unreadable = ?", Number(unreadable));
}

/** Returns the notes and boards with a queued change that are ancestors or connector endpoints of `keys`. */
export function readQueuedHolders(reader: Reader, keys: readonly RecordKey[]): Promise<RecordKey[]> {
  return reader.select(
    `WITH requested (type, id) AS ${KEYS},
       parents AS (SELECT parent_id FROM records WHERE (type, id) IN requested),
       connectors AS (SELECT data FROM records WHERE (type, id) IN (SELECT * FROM requested WHERE type = 'connectors'))
     SELECT type, id FROM outbox WHERE type IN ('notes', 'boards') AND id IN (
       SELECT * FROM parents UNION SELECT parent_id FROM records WHERE type = 'notes' AND id IN parents
       UNION SELECT data ->> 'fromId' FROM connectors UNION SELECT data ->> 'toId' FROM connectors)`,
    JSON.stringify(pairsOf(keys))
  );
}

/** Returns the queued tombstones of the children and grandchildren of `parentIds`. */
export function readQueuedErasures(reader: Reader, parentIds: readonly string[]): Promise<RecordKey[]> {
  return reader.select(
    `WITH erasures AS MATERIALIZED (
       SELECT type, id, b.parent_id FROM outbox CROSS JOIN sync_bases b USING (type, id) CROSS JOIN records r USING (type, id)
       WHERE r.data IS NULL),
     children AS (SELECT type, id FROM erasures WHERE parent_id IN (SELECT value FROM json_each(?)))
     SELECT type, id FROM children UNION SELECT type, id FROM erasures WHERE parent_id IN (SELECT id FROM children)`,
    JSON.stringify(parentIds)
  );
}

/** Returns the queued tombstones of the synced connectors that were erased with one of `erasureStamps`. */
export function readQueuedConnectorErasures(reader: Reader, erasureStamps: readonly Stamp[]): Promise<RecordKey[]> {
  return reader.select(
    `SELECT type, id FROM outbox CROSS JOIN sync_bases USING (type, id) CROSS JOIN records r USING (type, id)
     WHERE type = 'connectors' AND r.stamps ->> '${ERASED}' IN (SELECT value FROM json_each(?))`,
    JSON.stringify(erasureStamps)
  );
}

/** Those of the records that the server has had since `before`, with no later change to them or to what they hold. */
export function readUnchangedSince(reader: Reader, keys: readonly RecordKey[], before: number): Promise<string[]> {
  return selectJson(
    reader,
    `SELECT json_quote(k.value ->> 1) AS json FROM json_each(?) k WHERE NOT EXISTS (
       SELECT 1 FROM records r LEFT JOIN sync_bases b USING (type, id) LEFT JOIN outbox o USING (type, id)
       LEFT JOIN sync_wanted w USING (type, id)
       WHERE (r.parent_id = k.value ->> 1 OR (r.type = k.value ->> 0 AND r.id = k.value ->> 1))
         AND (o.seq OR w.unreadable OR b.synced_at IS NULL OR b.synced_at > ?))`,
    JSON.stringify(pairsOf(keys)),
    before
  );
}
