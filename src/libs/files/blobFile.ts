import { readWhole, type LocalFile } from "./file";

export const fileFromBlob = (blob: Blob, name: string): LocalFile => ({
  name,
  mime: blob.type,
  size: blob.size,
  source: blob,
  read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  freeBytes: (bytes) => void bytes.buffer.transfer(0),
});

/** A browser would guess the type of a Blob that has none, and might take it for a page. */
export const blobOf = async (file: LocalFile): Promise<Blob> =>
  new Blob([file.source instanceof Blob ? file.source : await readWhole(file)], {
    type: file.mime || "application/octet-stream",
  });
