import { once } from "es-toolkit/function";

import { fileFromBlob } from "./blobFile";
import type { Folder } from "./file";

function nullIfAbsent(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotFoundError") return null;
  throw error;
}

/** A folder in the browser's private file system. A file stays empty there until its writer closes, so empty means absent. */
export function openFolder(place: "document" | "cache", folderName: string): Folder {
  const folder = once(async () => {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(`${place}-${folderName}`, { create: true });
  });
  const remove = async (name: string): Promise<void> => void (await (await folder()).removeEntry(name).catch(nullIfAbsent));

  return {
    async write(name, fill) {
      const handle = await (await folder()).getFileHandle(name, { create: true });
      const writer = await handle.createWritable();
      try {
        await fill((bytes) => writer.write(bytes));
        await writer.close();
      } catch (error) {
        await writer.abort();
        throw error;
      }
      return fileFromBlob(await handle.getFile(), name);
    },
    async open(name) {
      const handle = await (await folder()).getFileHandle(name).catch(nullIfAbsent);
      const blob = await handle?.getFile().catch(nullIfAbsent);
      return blob?.size ? fileFromBlob(blob, name) : null;
    },
    remove,
    async list() {
      const names = [];
      for await (const name of (await folder()).keys()) names.push(name);
      return names;
    },
  };
}
