import { File, FileMode } from "expo-file-system";

import { CHUNK_BYTES, type LocalFile } from "./file";

let bytesSinceRest = 0;

/** A phone's file handles are synchronous, so a long copy has to stop now and then to let touches and frames through. */
export async function restAfter(bytes: number): Promise<void> {
  bytesSinceRest += bytes;
  if (bytesSinceRest < 4 * CHUNK_BYTES) return;
  bytesSinceRest = 0;
  await new Promise((resolve) => setTimeout(resolve));
}

/** `File.slice` would load the whole file, so ranges are read through a handle. */
export function fileFromUri(uri: string, known: { name?: string | null; mime?: string | null } = {}): LocalFile {
  const file = new File(uri);
  const { size } = file;
  return {
    name: known.name ?? file.name,
    mime: known.mime ?? "",
    size,
    source: uri,
    async read(start, end) {
      const length = Math.max(0, Math.min(end, size) - start);
      await restAfter(length);
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
