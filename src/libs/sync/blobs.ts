import { concatBytes } from "@noble/hashes/utils.js";
import { millisecondsInDay } from "date-fns/constants";

import { runOver, type Reader, type Transaction } from "../database";
import { fileFromBytes, type LocalFile } from "../files/file";
import type { Channel } from "./channel";
import type { BlobListing } from "./remote";

/** Small enough that an edit sent behind a chunk does not wait long. */
const CHUNK_BYTES = 2 ** 19;
const UNUSED_KEPT_MS = 30 * millisecondsInDay;

const VALUES_IN_USE = "SELECT v.value FROM sync_bases b, json_each(b.blobs) v WHERE b.blobs IS NOT NULL";
const IN_USE = `(key IN (${VALUES_IN_USE}) OR EXISTS (SELECT 1 FROM refs WHERE target = key))`;

export function saveListings(tx: Transaction, listings: readonly BlobListing[]): Promise<void> {
  return runOver(
    tx,
    "INSERT OR REPLACE INTO sync_blobs (key, chunks, whole) SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)",
    listings.map(({ key, chunks, whole }) => [key, chunks, whole])
  );
}

async function readListing(reader: Reader, key: string): Promise<BlobListing | undefined> {
  return (await reader.select<BlobListing>("SELECT key, chunks, whole FROM sync_blobs WHERE key = ?", key))[0];
}

/** Sends a file in chunks, unless the server has it. It is listed as whole together with its last chunk. */
export async function sendBlob(channel: Channel, key: string, file: LocalFile): Promise<void> {
  const chunks = Math.max(1, Math.ceil(file.size / CHUNK_BYTES));
  for (let index = 0; index < chunks; index++) {
    if (index === 0 && (await channel.read((reader) => readListing(reader, key)))?.whole) return;
    const listing = { key, chunks, whole: index === chunks - 1 };
    await channel.remote.putChunk(listing, index, await file.read(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES));
    await channel.write((tx) => saveListings(tx, [listing]));
  }
}

async function dropBlob(channel: Channel, { key, chunks }: BlobListing): Promise<void> {
  await channel.remote.dropBlob(key, chunks);
  await channel.write((tx) => saveListings(tx, [{ key, chunks: 0, whole: false }]));
}

/** Null if a chunk is missing or the hash differs. The blob is then dropped, which asks its holders to send it again. */
export async function fetchBlob(channel: Channel, key: string): Promise<LocalFile | null> {
  const pieces: Uint8Array[] = [];
  for (let more = true; more;) {
    const chunk = await channel.remote.getChunk(key, pieces.length);
    if (chunk) pieces.push(chunk.bytes);
    more = chunk?.last === false;
  }
  const file = fileFromBytes(concatBytes(...pieces));
  if ((await channel.media.keyOf(file)) === key) return file;

  const listing = await channel.read((reader) => readListing(reader, key));
  if (listing?.whole) await dropBlob(channel, listing);
  return null;
}

/** Removes large values that a write has just replaced. Kept, they would pile up with each pause in typing. */
export async function dropReplacedValues(channel: Channel, keys: readonly string[]): Promise<void> {
  if (keys.length === 0) return;
  const source = `SELECT key, chunks FROM sync_blobs WHERE key IN (SELECT value FROM json_each(?)) AND NOT ${IN_USE}`;
  for (const listing of await channel.read((reader) => reader.select<BlobListing>(source, JSON.stringify(keys)))) {
    await dropBlob(channel, listing);
  }
}

/** Removes chunks that nothing has used for 30 days, and queues the records whose large values have gone missing. */
export async function sweepBlobs(channel: Channel, serverNow: number): Promise<void> {
  const expired = await channel.write(async (tx) => {
    await tx.run(
      `INSERT OR IGNORE INTO outbox (type, id) SELECT b.type, b.id FROM sync_bases b, json_each(b.blobs) v
       WHERE b.blobs IS NOT NULL AND v.value IN (SELECT key FROM sync_blobs WHERE NOT whole)`
    );
    await tx.run(`UPDATE sync_blobs SET unused_since = NULL WHERE unused_since IS NOT NULL AND ${IN_USE}`);
    await tx.run(`UPDATE sync_blobs SET unused_since = ? WHERE unused_since IS NULL AND NOT ${IN_USE}`, serverNow);
    const source = "SELECT key, chunks FROM sync_blobs WHERE chunks > 0 AND unused_since <= ?";
    return tx.select<BlobListing>(source, serverNow - UNUSED_KEPT_MS);
  });
  for (const listing of expired) await dropBlob(channel, listing);
}
