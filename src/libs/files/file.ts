export type Bytes = Uint8Array<ArrayBuffer>;

/** A file of any size, on any platform. Nothing is loaded until a range of it is read. */
export interface LocalFile {
  readonly name: string;
  /** Empty when it is not known. */
  readonly mime: string;
  readonly size: number;
  /** What the platform's own calls take: a Blob in a browser, an address on a phone. */
  readonly source?: Blob | string;
  /** Gives fewer bytes than were asked for only at the end of the file. */
  read(start: number, end: number): Promise<Bytes>;
  /** Frees a result of `read` without waiting for the garbage collector. `bytes` is unusable afterwards. */
  freeBytes?(bytes: Bytes): void;
}

/** Supplies a file's content, piece by piece. If it rejects, nothing is left of the file. */
export type Fill = (write: (bytes: Bytes) => Promise<void>) => Promise<unknown>;

/** A flat folder of the app's own. A file appears in it whole or not at all. */
export interface Folder {
  write(name: string, fill: Fill): Promise<LocalFile>;
  open(name: string): Promise<LocalFile | null>;
  remove(name: string): Promise<void>;
  /** Also gives the drafts of writes that are not done. A draft's name is its file's, a full stop and more. */
  list(): Promise<string[]>;
}

export const CHUNK_BYTES = 2 ** 20;

/** `take` must not retain `bytes` after it resolves. */
export async function eachChunk(file: LocalFile, take: (bytes: Bytes) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    const bytes = await file.read(start, start + CHUNK_BYTES);
    await take(bytes);
    file.freeBytes?.(bytes);
  }
}

export const readWhole = (file: LocalFile): Promise<Bytes> => file.read(0, file.size);

export const fileFromBytes = (bytes: Uint8Array, name = "", mime = ""): LocalFile => ({
  name,
  mime,
  size: bytes.length,
  read: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
});
