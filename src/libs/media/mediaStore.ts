import { bytesToHex, concatBytes } from "@noble/hashes/utils.js";

import { Refusal } from "@/domain/refusal";

import { throwFileFault } from "../files/faults";
import { eachChunk, type Bytes, type Fill, type Folder, type LocalFile } from "../files/file";

/** The device's photos, documents and recordings. A key is the hash of its file, so what a key names never changes. */
export interface MediaStore {
  /** SHA-256 over the SHA-256 of each MiB, in hex: the platforms' own digests take no stream, and a script's is too slow. */
  keyOf(file: LocalFile): Promise<string>;
  /** Stores a file under its own key, and gives the key. */
  add(file: LocalFile): Promise<string>;
  /** Stores a file under a key that is known already. If the store holds the key, the content is not read. */
  put(key: string, content: LocalFile | Fill): Promise<void>;
  get(key: string): Promise<LocalFile | null>;
  delete(key: string): Promise<void>;
  /** Spares all that was put since the app started, as the record that will use it may not be written yet. */
  deleteAllBut(used: ReadonlySet<string>): Promise<void>;
  keys(): Promise<string[]>;
  /** Hears of each key that is put, once its file is there. */
  subscribe(listener: (key: string) => void): () => void;
}

/** Keys also come from backups and other devices, and must not be able to name a path. */
const isKey = (key: string): boolean => /^[\w-]{1,128}$/.test(key);

export function createMediaStore(folder: Folder, sha256: (bytes: Bytes) => Promise<ArrayBuffer>): MediaStore {
  const listeners = new Set<(key: string) => void>();
  const putSinceStart = new Set<string>();
  let deleting: Promise<unknown> = Promise.resolve();

  const store: MediaStore = {
    async keyOf(file) {
      const digests: Bytes[] = [];
      await eachChunk(file, async (bytes) => digests.push(new Uint8Array(await sha256(bytes))));
      return bytesToHex(new Uint8Array(await sha256(concatBytes(...digests))));
    },
    async add(file) {
      const key = await store.keyOf(file);
      await store.put(key, file);
      return key;
    },
    async put(key, content) {
      if (!isKey(key)) throw new Refusal("media.refused.damaged", { name: key });
      const fill: Fill = typeof content === "function" ? content : (write) => eachChunk(content, write);
      putSinceStart.add(key);
      await deleting.catch(() => undefined);
      if (!(await folder.open(key))) await folder.write(key, fill).catch(throwFileFault);
      for (const listener of listeners) listener(key);
    },
    get: async (key) => (isKey(key) ? folder.open(key) : null),
    delete: async (key) => (isKey(key) ? folder.remove(key) : undefined),
    async deleteAllBut(used) {
      for (const name of await folder.list()) {
        if (!used.has(name) && !putSinceStart.has(name.replace(/\..*/, ""))) await (deleting = folder.remove(name));
      }
    },
    keys: async () => (await folder.list()).filter(isKey),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return store;
}
