import { ZipWriter } from "@zip.js/zip.js/index-native.js";

import { CHUNK_BYTES, fileFromBytes, type Bytes, type Fill } from "../files/file";
import { FileRanges } from "./FileRanges";
import { inPieces } from "./pieces";
import type { AddToZip, Write } from "./types";

/** A failure on either side ends the other, and reaches whoever reads. */
function streamOf(fill: Fill): ReadableStream<Bytes> {
  const { readable, writable } = new TransformStream<Bytes, Bytes>();
  const writer = writable.getWriter();
  void fill((bytes) => writer.write(bytes))
    .then(() => writer.close())
    .catch((error: unknown) => writer.abort(error));
  return readable;
}

export function writeZip(addAll: (add: AddToZip) => Promise<unknown>, write: Write): Promise<void> {
  const fill: Fill = async (gather) => {
    const zip = new ZipWriter(new WritableStream<Bytes>({ write: gather }));
    await addAll(async (path, content, modifiedAt) => {
      const dated = modifiedAt === undefined ? {} : { lastModDate: new Date(modifiedAt) };
      if (typeof content === "string")
        await zip.add(path, new FileRanges(fileFromBytes(new TextEncoder().encode(content))), dated);
      else if (typeof content === "function") await zip.add(path, streamOf(content), { ...dated, level: 0, zip64: true });
      else await zip.add(path, new FileRanges(content), { ...dated, level: 0 });
    });
    await zip.close();
  };
  // Each header is a write of its own, and in a browser each write is a trip to another process.
  return inPieces(CHUNK_BYTES, fill, (piece) => write(piece));
}
