import { intersectionBy, partition, uniqBy } from "es-toolkit/array";

import { keyOf, type RecordKey } from "@/domain/records";

import { selectJson, type Reader } from "../database";
import { rehomeNotes } from "../database/recover";
import type { Channel } from "./channel";
import { receive } from "./receive";

/** A record whose holder, or something else that it needs, was deleted forever. */
interface Orphan extends RecordKey {
  lost: RecordKey;
}

/** Only deletions that the server has accepted count: one that still waits here may yet lose to unseen text. */
function readOrphans(reader: Reader): Promise<Orphan[]> {
  const orphan = "json_object('type', c.type, 'id', c.id, 'lost', json_object('type', t.type, 'id', t.id)) AS json";
  return selectJson(
    reader,
    `WITH t AS (
       SELECT type, id FROM records r INDEXED BY tombstones WHERE data IS NULL AND type != 'versions'
         AND NOT EXISTS (SELECT 1 FROM outbox o WHERE o.type = r.type AND o.id = r.id)
         AND NOT EXISTS (SELECT 1 FROM sync_wanted w WHERE w.type = r.type AND w.id = r.id))
     SELECT ${orphan} FROM t CROSS JOIN records c ON c.parent_id = t.id
     UNION ALL SELECT ${orphan} FROM t CROSS JOIN refs c ON c.target = t.id AND NOT c.is_file`
  );
}

/**
 * Moves orphaned notes to the Recovered board and erases other orphans. Collections arrive in any order, so the server
 * is asked first: the holder may be back, or the note's own tombstone on its way.
 */
export async function settleOrphans(channel: Channel): Promise<void> {
  const suspects = await channel.read(readOrphans);
  if (suspects.length === 0) return;
  const doubtful = suspects.flatMap((orphan) => (orphan.type === "notes" ? [orphan, orphan.lost] : [orphan.lost]));
  await receive(channel, await channel.remote.fetch(uniqBy(doubtful, keyOf)));

  await channel.write(async (tx) => {
    const orphans = intersectionBy(await readOrphans(tx), suspects, (orphan) => `${keyOf(orphan)} ${orphan.lost.id}`);
    const [notes, others] = partition(orphans, ({ type }) => type === "notes");
    const noteIds = notes.map(({ id }) => id);
    await tx.apply(others.map(({ type, id }) => ({ type, id, value: null })));
    await rehomeNotes(tx, noteIds);
  });
}
