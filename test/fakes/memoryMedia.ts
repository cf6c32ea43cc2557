import { fileFromBytes } from "@/libs/files/file";

import { nodeMedia } from "../../dev/nodeFiles";

/**
 * A MediaStore over a map, which is its `files`. Set `before` to make it fail or wait: it is awaited with
 * ("write" | "open" | "remove", key) ahead of each step. `fillDisk()` makes every write fail as on a full device.
 */
export function memoryMedia() {
  const files = new Map();
  const store = nodeMedia({
    async write(key, fill) {
      await media.before("write", key);
      const pieces = [];
      await fill(async (bytes) => void pieces.push(Buffer.from(bytes)));
      files.set(key, Buffer.concat(pieces));
      return fileFromBytes(files.get(key), key);
    },
    async open(key) {
      await media.before("open", key);
      return files.has(key) ? fileFromBytes(files.get(key), key) : null;
    },
    async remove(key) {
      await media.before("remove", key);
      files.delete(key);
    },
    list: async () => [...files.keys()],
  });
  const media = Object.assign(store, {
    files,
    before: async (step, key) => {},
    fillDisk() {
      media.before = async (step) => {
        if (step === "write") throw new Error("ENOSPC: no space left on device");
      };
    },
  });
  return media;
}
