import { groupBy, partition, uniqBy } from "es-toolkit/array";

import { keyOf, RECORD_TYPES } from "@/domain/records";

import type { Transaction } from "../database";
import type { Channel } from "./channel";
import { unpack } from "./documents";
import { dateBases, markUnreadable, readQueuedHolders, readStandings, readWanted, removeFrom, saveBases } from "./ledger";
import type { RecordDocument } from "./remote";
import { readParentNotesOnRestoredBoards, retainRestoredChildren } from "./restoredBoards";
import { settle, type Arrival } from "./settle";

/**
 * A tombstone can arrive before its parent's. A parent with a queued change, or on a restored board, can win against its
 * own tombstone, so it is fetched and merged first.
 */
async function fetchHoldersAtRisk(channel: Channel, documents: readonly RecordDocument[]): Promise<RecordDocument[]> {
  const tombstones = documents.filter(({ data }) => data === null);
  if (tombstones.length === 0) return [];
  const parents = await channel.read(async (reader) => [
    ...(await readQueuedHolders(reader, tombstones)),
    ...(await readParentNotesOnRestoredBoards(reader, tombstones, channel.deviceId)),
  ]);
  return parents.length > 0 ? channel.remote.fetch(uniqBy(parents, keyOf)) : [];
}

/** Takes in documents, in any order and as often as they come. `alongside` runs in the transaction that stores them. */
export async function receive(
  channel: Channel,
  documents: readonly RecordDocument[],
  alongside?: (tx: Transaction) => Promise<void>
): Promise<void> {
  const standingOf = await channel.read((reader) => readStandings(reader, documents));
  const [news, known] = partition(documents, (document) => document.rev > standingOf(document).rev);

  const arrivals: Arrival[] = [];
  const unreadable: RecordDocument[] = [];
  for (const document of uniqBy([...(await fetchHoldersAtRisk(channel, news)), ...news], keyOf)) {
    const remote = await unpack(channel, document);
    if (remote) arrivals.push({ document, remote });
    else unreadable.push(document);
  }

  await channel.write(async (tx) => {
    await alongside?.(tx);
    const readable = arrivals.map(({ document }) => document);
    await retainRestoredChildren(tx, readable);
    const byType = groupBy(arrivals, ({ remote }) => remote.type);
    for (const type of RECORD_TYPES) await settle(tx, byType[type] ?? []);
    await saveBases(tx, readable);
    await dateBases(tx, known);
    await markUnreadable(tx, unreadable);
  });
}

export async function receiveWanted(channel: Channel, which: { unreadable: boolean }): Promise<void> {
  const keys = await channel.read((reader) => readWanted(reader, which));
  if (keys.length > 0) await receive(channel, await channel.remote.fetch(keys), (tx) => removeFrom(tx, "sync_wanted", keys));
}
