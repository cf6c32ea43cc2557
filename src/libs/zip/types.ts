import { Refusal } from "@/domain/refusal";

import type { Bytes, Fill, LocalFile } from "../files/file";

export type Write = Parameters<Fill>[0];

/** Reading one refuses with a `ZipFault` if it is larger than `limit` or than it declares, or fails its checksum. */
export interface ZipEntry {
  /** With forward slashes and composed accents, and never outside the zip. */
  readonly path: string;
  readonly size: number;
  readonly modifiedAt: number;
  /** The checksum is only known to hold once this resolves. What `write` throws passes through. */
  stream(limit: number, write: Write): Promise<void>;
  bytes(limit: number): Promise<Bytes>;
}

/** Text is compressed. Anything else is stored as it is, and a `Fill`, whose size is not known, as ZIP64. */
export type AddToZip = (path: string, content: string | LocalFile | Fill, modifiedAt?: number) => Promise<void>;

type Reason =
  "notZip" | "cutShort" | "unreadable" | "outside" | "damaged" | "tooMany" | "tooLarge" | "expands" | "password" | "method";

/** Why a zip, or the entry `name` in it, cannot be read. */
export class ZipFault extends Refusal {
  constructor(
    readonly reason: Reason,
    values?: Refusal["values"]
  ) {
    super(`backup.zip.${reason}`, values);
  }
}
