import { takeWhile } from "es-toolkit/array";

import { keyOf, RECORD_TYPES, type Entry, type RecordKey, type Stamp } from "@/domain/records";

import { runOver, selectJson, type Reader, type Transaction } from "../database";
import type { OutgoingDocument } from "./remote";

const BATCH_DOCUMENTS = 500;
const BATCH_BYTES = 1_500_000;
const BATCHES_AT_ONCE = 4;

/**
 * Holders go before what they hold, so a note's fate is on the server before its parts'. A board's tombstone goes last:
 * whoever sees it can then tell that a note still on that board was unknown to the deleter.
 */
const STAGES = [...RECORD_TYPES, "boards"];

/** A subquery for the last synced `trash` stamp of the board `b.parent_id`, if that board is a tombstone locally. */
const ERASED_BOARD_TRASH_STAMP = `
  SELECT board_base.stamps ->> 'trash' FROM sync_bases board_base CROSS JOIN records board USING (type, id)
  WHERE board_base.type = 'boards' AND board_base.id = b.parent_id AND board.data IS NULL`;

interface Row extends RecordKey, Pick<OutgoingDocument, "rev" | "seen" | "blobs"> {
  seq: number;
  stage: number;
  bytes: number;
  boardTrashStamp: Stamp | null;
}

/** A waiting record, with what is known of the server's copy of it. */
export type Queued = Row & { entry: Entry };

function inBatches(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  let room = 0;
  for (const row of rows) {
    if (row.bytes >= room || batches.at(-1)?.length === BATCH_DOCUMENTS) {
      batches.push([]);
      room = BATCH_BYTES;
    }
    batches.at(-1)?.push(row);
    room -= row.bytes;
  }
  return batches;
}

/** The next batches to send, which may go side by side. Entries in `parked` are passed over. */
export async function readBatches(reader: Reader, parked: ReadonlySet<number>): Promise<Queued[][]> {
  const rows = await selectJson<Row>(
    reader,
    `SELECT json_object('seq', o.seq, 'stage', s.key, 'type', o.type, 'id', o.id, 'bytes', ifnull(octet_length(r.data), 0),
       'rev', ifnull(b.rev, 0), 'seen', json(ifnull(b.seen, '[]')), 'blobs', json(b.blobs),
       'boardTrashStamp', iif(r.data IS NULL, (${ERASED_BOARD_TRASH_STAMP}), NULL)) AS json
     FROM json_each(?) s CROSS JOIN outbox o ON o.type = s.value
     CROSS JOIN records r ON r.type = o.type AND r.id = o.id
     LEFT JOIN sync_bases b ON b.type = o.type AND b.id = o.id
     WHERE (o.type != 'boards' OR (r.data IS NULL) = (s.key = ${STAGES.length - 1}))
       AND o.seq NOT IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM sync_wanted w WHERE w.type = o.type AND w.id = o.id)
     LIMIT ${BATCH_DOCUMENTS * BATCHES_AT_ONCE}`,
    JSON.stringify(STAGES),
    JSON.stringify([...parked])
  );
  const batches = takeWhile(
    inBatches(rows).slice(0, BATCHES_AT_ONCE),
    (batch) => batch[0] === rows[0] || batch.at(-1)?.stage === rows[0]?.stage
  );
  const entries = new Map((await reader.entries(batches.flat())).map((entry) => [keyOf(entry), entry]));
  return batches.map((batch) => batch.map((row) => ({ ...row, entry: entries.get(keyOf(row)) as Entry })));
}

/** A record that changed after it was read has a new place in the queue, and stays. */
export function dequeue(tx: Transaction, sent: readonly Queued[]): Promise<void> {
  const places = sent.map(({ seq }) => seq);
  return runOver(tx, "DELETE FROM outbox WHERE seq IN (SELECT value FROM json_each(?))", places);
}
