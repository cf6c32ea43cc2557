import { randomUUID, subtle } from "node:crypto";
import { existsSync, mkdirSync } from "node:fs";
import { open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";

import type { Folder, LocalFile } from "@/libs/files/file";
import { createMediaStore, type MediaStore } from "@/libs/media";

/** A file on this computer's disk, as the app's code takes one. */
export async function nodeFile(location: string, mime = ""): Promise<LocalFile> {
  const { size } = await stat(location);
  return {
    name: path.basename(location),
    mime,
    size,
    async read(start, end) {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
      const handle = await open(location);
      await handle.read(bytes, 0, bytes.length, start).finally(() => handle.close());
      return bytes;
    },
  };
}

export function nodeFolder(directory: string): Folder {
  mkdirSync(directory, { recursive: true });
  const at = (name: string): string => path.join(directory, name);
  return {
    async write(name, fill) {
      const draft = at(`${randomUUID()}.draft`);
      const handle = await open(draft, "w");
      try {
        await fill((bytes) => handle.appendFile(bytes)).finally(() => handle.close());
        await rename(draft, at(name));
      } finally {
        await rm(draft, { force: true });
      }
      return nodeFile(at(name));
    },
    open: async (name) => (existsSync(at(name)) ? nodeFile(at(name)) : null),
    remove: (name) => rm(at(name), { force: true }),
    list: () => readdir(directory),
  };
}

export const nodeMedia = (folder: Folder): MediaStore => createMediaStore(folder, (bytes) => subtle.digest("SHA-256", bytes));
