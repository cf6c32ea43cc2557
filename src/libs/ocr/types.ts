import type { LocalFile } from "../files/file";

/** Finds the words in photos, on the device. */
export interface TextReader {
  /** Takes an upright JPEG. */
  read(photo: LocalFile): Promise<string>;
  close(): Promise<unknown>;
}
