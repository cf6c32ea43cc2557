import { chunk } from "es-toolkit";

import { RemoteFault } from "@/libs/sync/remote";

/**
 * One account's `Remote` in memory, with the rule on revisions and Firestore's way of counting reads and writes.
 * Set `refuses` to turn documents down, and `now` to move the server's clock.
 */
export function memoryServer() {
  const feeds = new Map();
  const listeners = new Set();
  const feedOf = (name) => feeds.get(name) ?? feeds.set(name, new Map()).get(name);
  const from = (feed, since) => [...feedOf(feed).values()].filter(({ syncedAt }) => syncedAt >= since);

  function billed(items) {
    server.reads += Math.max(1, items.length);
    return items;
  }

  function store(changes) {
    server.now += 1;
    server.writes += changes.length;
    for (const [feed, name, fields] of changes) {
      feedOf(feed).delete(name);
      feedOf(feed).set(name, { ...fields, syncedAt: server.now });
    }
    for (const { feed, hear } of [...listeners]) {
      const items = changes.filter(([changed]) => changed === feed).map(([, name]) => feedOf(feed).get(name));
      if (items.length > 0) hear(billed(items), true);
    }
  }

  const remote = {
    async serverTime() {
      if (server.refuses({ type: "clock" })) throw new RemoteFault("refused");
      server.writes += 1;
      return billed([server.now])[0];
    },
    async write(documents) {
      const isStale = ({ type, id, rev }) => rev !== (feedOf(type).get(id)?.rev ?? 0) + 1;
      const isTooLarge = (document) => Buffer.byteLength(document.data ?? "") > 2 ** 20;
      if (documents.some((one) => isStale(one) || isTooLarge(one) || server.refuses(one))) throw new RemoteFault("refused");
      store(documents.map((document) => [document.type, document.id, document]));
    },
    fetch: async (keys) => billed(keys.flatMap(({ type, id }) => feedOf(type).get(id) ?? [])),
    fetchChildren: async (type, id) => billed(from(type, 0).filter(({ parentId }) => parentId === id)),
    async readFeed(feed, since, take) {
      for (const page of chunk(billed(from(feed, since)), server.pageSize)) await take(page);
    },
    listen(feed, since, hear) {
      const listener = { feed, hear };
      listeners.add(listener);
      hear(billed(from(feed, since)), true);
      return () => listeners.delete(listener);
    },
    async putChunk(listing, index, bytes) {
      server.writes += 1;
      server.chunks.set(`${listing.key}.${index}`, { bytes, last: listing.whole });
      if (index === 0 || listing.whole) store([["blobs", listing.key, listing]]);
    },
    getChunk: async (key, index) => billed([server.chunks.get(`${key}.${index}`) ?? null])[0],
    async dropBlob(key, chunks) {
      for (let index = 0; index < chunks; index++) server.chunks.delete(`${key}.${index}`);
      store([["blobs", key, { key, chunks: 0, whole: false }]]);
    },
    reconnect: async () => {},
  };

  const server = {
    remote,
    now: Date.UTC(2027, 0, 7, 12),
    reads: 0,
    writes: 0,
    pageSize: 500,
    chunks: new Map(),
    refuses: (document) => false,
    documents: (type) => from(type, 0),
  };
  return server;
}
