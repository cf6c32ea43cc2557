import { Reader } from "@zip.js/zip.js/index-native.js";

import type { Bytes, LocalFile } from "../files/file";

/** How zip.js reads one of the app's files. */
export class FileRanges extends Reader<LocalFile> {
  constructor(private readonly file: LocalFile) {
    super(file);
    this.size = file.size;
  }

  override readUint8Array(start: number, length: number): Promise<Bytes> {
    return this.file.read(start, start + length);
  }
}
