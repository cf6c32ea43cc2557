import { chunk } from "es-toolkit/array";

import { keyOf, parentIdOf } from "@/domain/records";
import { withSeen } from "@/domain/sync/seen";

import { dropReplacedValues } from "./blobs";
import type { Channel } from "./channel";
import { pack } from "./documents";
import { removeFrom, saveBases } from "./ledger";
import { dequeue, readBatches, type Queued } from "./queue";
import { receive } from "./receive";
import { unlessRefused, type OutgoingDocument } from "./remote";

/** A refused batch this small is read back rather than split further. */
const READ_BACK = 32;

async function write(channel: Channel, batch: readonly Queued[]): Promise<OutgoingDocument[]> {
  const documents: OutgoingDocument[] = [];
  for (const { type, id, rev, seen, entry, boardTrashStamp } of batch) {
    const { stamps, value } = entry;
    const parentId = parentIdOf(type, value);
    documents.push({
      type,
      id,
      rev: rev + 1,
      stamps,
      seen: withSeen(seen, stamps),
      parentId,
      ...(await pack(channel, value)),
      ...(boardTrashStamp && { boardTrashStamp }),
    });
  }
  await channel.remote.write(documents);
  return documents;
}

/** Merges the server's copies of a refused batch, and says whether any had moved on. */
async function mergeStale(channel: Channel, batch: readonly Queued[]): Promise<boolean> {
  const documents = await channel.remote.fetch(batch);
  const revs = new Map(documents.map((document) => [keyOf(document), document.rev]));
  const revOf = (queued: Queued): number => revs.get(keyOf(queued)) ?? 0;
  if (batch.every((queued) => revOf(queued) === queued.rev)) return false;

  // Where the server has lost a document or gone back to an older one, the record starts afresh.
  const lost = batch.filter((queued) => revOf(queued) < queued.rev);
  if (lost.length > 0) await channel.write((tx) => removeFrom(tx, "sync_bases", lost));
  await receive(channel, documents);
  return true;
}

/** Sends a batch, splitting it around what is refused. False if a merge came between, so that the queue must be read again. */
async function send(channel: Channel, batch: readonly Queued[], parked: Set<number>): Promise<boolean> {
  const documents = await unlessRefused(write(channel, batch));
  if (documents) {
    await channel.write((tx) => saveBases(tx, documents).then(() => dequeue(tx, batch)));
    const replaced = batch.flatMap(({ blobs }) => Object.values(blobs ?? {}));
    await dropReplacedValues(channel, replaced);
    return true;
  }
  if (batch.length <= READ_BACK && (await mergeStale(channel, batch))) return false;

  if (batch.length === 1) {
    // A server that refuses even this refuses everything, which ends the push.
    if (parked.size === 0) await channel.remote.serverTime();
    for (const { seq } of batch) parked.add(seq);
    return true;
  }
  let current = true;
  for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
    if (current || half.at(-1)?.stage === batch[0]?.stage) current = (await send(channel, half, parked)) && current;
  }
  return current;
}

/** Empties the queue. What the server refuses for its own sake stays queued, with its place added to `parked`. */
export async function push(channel: Channel, parked: Set<number>): Promise<void> {
  for (;;) {
    const batches = await channel.read((reader) => readBatches(reader, parked));
    if (batches.length === 0) return;
    await Promise.all(batches.map((batch) => send(channel, batch, parked)));
  }
}
