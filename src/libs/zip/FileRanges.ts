import { Reader } from "@zip.js/zip.js/index-native.js";

import type { Bytes, LocalFile } from "../files/file";

const BLOCK_BYTES = 2 ** 17;
const CACHED_BLOCK_COUNT = 16;

/** A zip.js reader for a `LocalFile`. Each file read has a high fixed cost, so ranges within one block use a block cache. */
export class FileRanges extends Reader<LocalFile> {
  private readonly blocks = new Map<number, Promise<Bytes>>();

  constructor(private readonly file: LocalFile) {
    super(file);
    this.size = file.size;
  }

  override async readUint8Array(start: number, length: number): Promise<Bytes> {
    const offset = start % BLOCK_BYTES;
    if (offset + length > BLOCK_BYTES) return this.file.read(start, start + length);
    const block = await this.readBlock(start - offset);
    return block.slice(offset, offset + length);
  }

  private readBlock(start: number): Promise<Bytes> {
    let block = this.blocks.get(start);
    if (!block) {
      if (this.blocks.size === CACHED_BLOCK_COUNT) this.blocks.clear();
      block = this.file.read(start, start + BLOCK_BYTES);
      this.blocks.set(start, block);
    }
    return block;
  }
}
