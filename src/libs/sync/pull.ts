import { chunk, partition } from "es-toolkit/array";
import pLimit from "p-limit";

import { declarationOf, RECORD_TYPES } from "@/domain/records";

import { BATCH, runOver, selectJson, type Transaction } from "../database";
import { saveListings } from "./blobs";
import type { Channel } from "./channel";
import { receive } from "./receive";
import type { BlobListing, Feed, FeedItem, RecordDocument } from "./remote";

/** A write's time is taken a moment before it can be read, so reading starts this long before the cursor. */
const OVERLAP_MS = 5000;

const [ARCHIVES, CURRENT] = partition(RECORD_TYPES, (type) => declarationOf(type).archive === true);
export const ARCHIVE_FEEDS: readonly Feed[] = ARCHIVES;
export const LIVE_FEEDS: readonly Feed[] = [...CURRENT, "blobs"];

async function readStarts(channel: Channel): Promise<(feed: Feed) => number> {
  const source = "SELECT json_array(collection, synced_at) AS json FROM sync_cursors";
  const cursors = new Map(await channel.read((reader) => selectJson<[Feed, number]>(reader, source)));
  return (feed) => Math.max(0, (cursors.get(feed) ?? 0) - OVERLAP_MS);
}

function moveCursors(tx: Transaction, feeds: readonly Feed[], syncedAt: number): Promise<void> {
  return runOver(
    tx,
    `INSERT INTO sync_cursors SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET synced_at = max(synced_at, excluded.synced_at)`,
    feeds.map((feed) => [feed, Math.floor(syncedAt)])
  );
}

/** Stores items and the cursor in one transaction. */
function store(channel: Channel, feed: Feed, items: readonly FeedItem[], cursor: number): Promise<void> {
  const move = (tx: Transaction): Promise<void> => moveCursors(tx, [feed], cursor);
  if (feed !== "blobs") return receive(channel, items as RecordDocument[], move);
  return channel.write((tx) => saveListings(tx, items as readonly BlobListing[]).then(() => move(tx)));
}

const latestOf = (items: readonly FeedItem[], from = 0): number =>
  items.reduce((latest, { syncedAt }) => Math.max(latest, syncedAt), from);

/**
 * Reads the feeds to their ends. Given the server's time from before the reading, the cursors move up to it, so that
 * the last burst of writes is not read again at every launch.
 */
export async function catchUp(channel: Channel, feeds: readonly Feed[], serverNow: number | null = null): Promise<void> {
  const startOf = await readStarts(channel);
  await Promise.all(
    feeds.map((feed) => channel.remote.readFeed(feed, startOf(feed), (page) => store(channel, feed, page, latestOf(page))))
  );
  if (serverNow !== null) await channel.write((tx) => moveCursors(tx, feeds, serverNow));
}

/** Stores changes as they happen. `fail` must close the channel, so that no later cursor passes what was not stored. */
export async function follow(
  channel: Channel,
  stored: (feed: Feed) => void,
  fail: (error: unknown) => void
): Promise<() => void> {
  const startOf = await readStarts(channel);
  const stops = LIVE_FEEDS.map((feed) => {
    const inTurn = pLimit(1);
    let heard = 0;
    let saved = 0;

    async function take(items: FeedItem[], confirmed: boolean): Promise<void> {
      heard = latestOf(items, heard);
      const cursor = confirmed ? heard : saved;
      if (items.length === 0 && cursor === saved) return;
      const pages = chunk(items, BATCH);
      for (const page of pages.slice(0, -1)) await store(channel, feed, page, saved);
      await store(channel, feed, pages.at(-1) ?? [], cursor);
      saved = cursor;
      stored(feed);
    }
    return channel.remote.listen(feed, startOf(feed), (...news) => void inTurn(() => take(...news).catch(fail)), fail);
  });
  return () => stops.forEach((stop) => stop());
}
