import { NotABackup } from "@/domain/backup/faults";
import type { Saved } from "@/domain/backup/format";

import type { Holdings } from "../database/holdings";
import type { Fill } from "../files/file";
import { t } from "../i18n";
import type { Report } from "../async/progress";

/** Encrypts and decrypts entries under one passphrase. */
export interface Seal {
  readonly salt: string;
  close(path: string, content: Fill): Fill;
  open(path: string, content: Fill): Fill;
}

/** What encryption adds to each piece: a nonce and a tag. */
export const SEAL_BYTES = 12 + 16;

/** An entry was changed, or the passphrase is another. */
export class BrokenSeal extends NotABackup {
  constructor(name: string) {
    super(t("backup.invalid.changed", { name }));
  }
}

/** The open or the locked part of a backup. Each call reads the file again, so none of it stays in memory. */
export interface Section {
  pages: (() => Promise<Saved[]>)[];
  media: { key: string; bytes: number; content: Fill }[];
}

/** A file that has passed every check. */
export interface Backup {
  createdAt: number;
  holdings: Holdings;
  open: Section;
  locked: { salt: string; noteIds: string[]; unlock(seal: Seal, report: Report): Promise<Section> } | null;
}
