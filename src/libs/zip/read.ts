import { concatBytes } from "@noble/hashes/utils.js";
import * as zip from "@zip.js/zip.js/index-native.js";

import { LIMITS, MB } from "@/domain/limits";

import { CHUNK_BYTES, type Bytes, type LocalFile } from "../files/file";
import { FileRanges } from "./FileRanges";
import { ZipFault, type Write, type ZipEntry } from "./types";

const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\._[^/]*$|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

const REASONS: Record<string, ZipFault["reason"]> = {
  [zip.ERR_UNSAFE_FILENAME]: "outside",
  [zip.ERR_INVALID_UNCOMPRESSED_SIZE]: "expands",
  [zip.ERR_ENCRYPTED]: "password",
  [zip.ERR_ENCRYPTED_CENTRAL_DIRECTORY]: "password",
  [zip.ERR_UNSUPPORTED_ENCRYPTION]: "password",
  [zip.ERR_UNSUPPORTED_COMPRESSION]: "method",
};

function faultOf(error: unknown, otherwise: ZipFault["reason"], name = ""): ZipFault {
  if (error instanceof ZipFault) return error;
  const { message, filename = name } = error as Error & { filename?: string };
  return new ZipFault(REASONS[message] ?? otherwise, { name: filename });
}

/** Dropbox adds a root directory entry with the path "/". */
const normalizePath = (path: string): string =>
  (path === "/" ? "./" : path)
    .replaceAll("\\", "/")
    .replace(/^(\.\/)+(?=.)/, "")
    .normalize("NFC");

function checked(entry: zip.FileEntry): ZipEntry {
  const { filename: name, uncompressedSize: size } = entry;

  async function stream(limit: number, write: Write): Promise<void> {
    if (size > limit) throw new ZipFault("tooLarge", { name, max: Math.round(limit / (limit % MB ? CHUNK_BYTES : MB)) });
    let writing = Promise.resolve();
    try {
      await entry.getData(new WritableStream<Bytes>({ write: (bytes) => (writing = write(bytes)) }));
    } catch (error) {
      // A write that failed is no fault of the zip's.
      await writing;
      throw faultOf(error, "damaged", name);
    }
  }

  async function bytes(limit: number): Promise<Bytes> {
    const pieces: Bytes[] = [];
    await stream(limit, async (piece) => void pieces.push(piece));
    return concatBytes(...pieces);
  }

  return { path: name, size, modifiedAt: entry.lastModDate.getTime(), stream, bytes };
}

export async function readZip(file: LocalFile): Promise<ZipEntry[]> {
  const read: LocalFile["read"] = (start, end) => file.read(start, end).catch(() => Promise.reject(new ZipFault("unreadable")));
  // Unless it is asked to check, zip.js reads a damaged entry without complaint.
  const reader = new zip.ZipReader(new FileRanges({ ...file, read }), { checkCrc32: true, normalizeFilename: normalizePath });
  const entries: ZipEntry[] = [];
  let listed = 0;
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      if (++listed > LIMITS.zipEntries) throw new ZipFault("tooMany", { max: LIMITS.zipEntries });
      if (!entry.directory && !SYSTEM_FILE.test(entry.filename)) entries.push(checked(entry));
    }
  } catch (error) {
    throw faultOf(error, String.fromCharCode(...(await read(0, 4))) === "PK\x03\x04" ? "cutShort" : "notZip");
  }
  return entries;
}
