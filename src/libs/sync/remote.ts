import type { RecordKey, RecordType, Stamp, Stamps } from "@/domain/records";
import type { Seen } from "@/domain/sync/seen";

/** A record on its way to the server. */
export interface OutgoingDocument extends RecordKey {
  /** One more than the stored document's, or the server refuses it. */
  rev: number;
  stamps: Stamps;
  seen: Seen;
  parentId: string | null;
  /** The record as JSON text, without the fields in `blobs`. Null for a tombstone. */
  data: string | null;
  /** The key of each field that is too large for a document. */
  blobs: Record<string, string> | null;
  /** Set on a tombstone that is deleted together with its board: the board's `trash` stamp, as the deleter last synced it. */
  boardTrashStamp?: Stamp;
}

export interface RecordDocument extends OutgoingDocument {
  /** The server's time of the write. */
  syncedAt: number;
}

/** Says that a file or a large value lies in chunks under its hash. One that was removed has no chunks. */
export interface BlobListing {
  key: string;
  chunks: number;
  whole: boolean;
}

/** A collection that is read from a cursor. */
export type Feed = RecordType | "blobs";
export type FeedItem = RecordDocument | (BlobListing & { syncedAt: number });

/** One account's data on the server. Every failure is a `RemoteFault`. */
export interface Remote {
  serverTime(): Promise<number>;
  /** Stores all of the documents or none. */
  write(documents: readonly OutgoingDocument[]): Promise<void>;
  /** Those of the documents that exist. */
  fetch(keys: readonly RecordKey[]): Promise<RecordDocument[]>;
  fetchChildren(type: RecordType, parentId: string): Promise<RecordDocument[]>;
  /** Hands over what was written from `since` on, oldest first, a page at a time. */
  readFeed(feed: Feed, since: number, take: (page: FeedItem[]) => Promise<void>): Promise<void>;
  /** `confirmed` says that nothing older than the items heard so far is still to come. */
  listen(
    feed: Feed,
    since: number,
    hear: (items: FeedItem[], confirmed: boolean) => void,
    fail: (error: unknown) => void
  ): () => void;
  putChunk(listing: BlobListing, index: number, bytes: Uint8Array): Promise<void>;
  getChunk(key: string, index: number): Promise<{ bytes: Uint8Array; last: boolean } | null>;
  dropBlob(key: string, chunks: number): Promise<void>;
  /** Gives up waiting between tries, as the network has come back. */
  reconnect(): Promise<void>;
}

export class RemoteFault extends Error {
  constructor(
    readonly kind: "refused" | "unreachable",
    cause?: unknown
  ) {
    super(kind, { cause });
  }
}

export const isRefusal = (error: unknown): boolean => error instanceof RemoteFault && error.kind === "refused";

/** The result of a request, or null if the server said no. */
export function unlessRefused<Result>(request: Promise<Result>): Promise<Result | null> {
  return request.catch((error: unknown) => (isRefusal(error) ? null : Promise.reject(error)));
}
