import { utf8ToBytes } from "@noble/hashes/utils.js";
import { partition, uniq } from "es-toolkit/array";

import { belongsInBackup, FORMAT, PATHS, VERSION, type Manifest, type MediaList, type Saved } from "@/domain/backup/format";
import { noteIdOf } from "@/domain/backup/restore";
import { LIMITS } from "@/domain/limits";
import { mediaKeysOf, RECORD_TYPES } from "@/domain/records";
import { Refusal } from "@/domain/refusal";

import type { Library, Reader } from "../database";
import { countRecords, eachPage, readHiddenBy, readNotesUsing } from "../database/backup";
import { readLockedNoteIds } from "../database/faces";
import { CHUNK_BYTES, eachChunk, fileFromBytes, type LocalFile } from "../files/file";
import { titleOf } from "../i18n";
import type { MediaStore } from "../media";
import type { AddToZip } from "../zip";
import { begin, type Report } from "../async/progress";
import type { Seal } from "./types";

export interface Source {
  library: Library;
  media: MediaStore;
  now(): number;
}

/** The titles of the notes that a backup does not hold whole: a file is not on this device, or a record is past the limit. */
export type Gaps = Record<"missing" | "tooLarge", string[]>;

/** Leaves room for what encryption adds. */
const PAGE_LIMIT = LIMITS.zipRecordsEntryBytes - CHUNK_BYTES;

/** Writes the open part of a backup or, given a seal, the locked part. */
class SectionWriter {
  records = 0;
  readonly media: MediaList = [];
  readonly wantedKeys = new Set<string>();
  readonly tooLarge: Saved[] = [];

  constructor(
    private readonly addToZip: AddToZip,
    private readonly seal?: Seal
  ) {}

  add(path: string, content: string | LocalFile): Promise<void> {
    if (!this.seal) return this.addToZip(path, content);
    const file = typeof content === "string" ? fileFromBytes(utf8ToBytes(content)) : content;
    const sealed = this.seal.close(path, (write) => eachChunk(file, write));
    return this.addToZip(path, sealed);
  }

  async addPage(page: readonly Saved[]): Promise<void> {
    if (page.length === 0) return;
    const text = `[\n${page.map((saved) => JSON.stringify(saved)).join(",\n")}\n]\n`;
    if (page.length === 1 && utf8ToBytes(text).length > PAGE_LIMIT) return void this.tooLarge.push(...page);
    for (const { type, value } of page) for (const key of mediaKeysOf(type, value)) this.wantedKeys.add(key);
    await this.add((this.seal ? PATHS.lockedRecords : PATHS.records)(this.records++), text);
  }

  async addFile(key: string, file: LocalFile): Promise<void> {
    await this.add(this.seal ? PATHS.lockedMedia(this.media.length) : PATHS.media(key), file);
    this.media.push({ key, bytes: file.size });
  }
}

interface Sections {
  open: SectionWriter;
  locked: SectionWriter | undefined;
}

/** Gives the ids of the locked notes. */
async function writeRecords(reader: Reader, { open, locked }: Sections, report: Report): Promise<string[]> {
  const advance = begin(report, "notes", await countRecords(reader));
  const noteIds = await readLockedNoteIds(reader);
  if (noteIds.length > 0 && !locked) throw new Refusal("backup.passphrase.needed");
  const isHidden = await readHiddenBy(reader, noteIds);
  for (const type of RECORD_TYPES) {
    await eachPage(reader, type, belongsInBackup, async (page) => {
      const [hidden, shown] = partition(page, isHidden);
      await open.addPage(shown);
      await locked?.addPage(hidden);
      advance(page.length);
    });
  }
  return noteIds;
}

/** Gives the keys of the files that are not on this device. */
async function writeMedia(media: MediaStore, { open, locked }: Sections, report: Report): Promise<string[]> {
  const keys = uniq([...open.wantedKeys, ...(locked?.wantedKeys ?? [])]);
  const advance = begin(report, "files", keys.length);
  const missing = [];
  for (const key of keys) {
    const file = await media.get(key);
    if (!file) {
      missing.push(key);
      advance(1);
      continue;
    }
    const read: LocalFile["read"] = async (start, end) => {
      const bytes = await file.read(start, end);
      advance(bytes.length / (file.size || 1));
      return bytes;
    };
    await (open.wantedKeys.has(key) ? open : locked)?.addFile(key, { ...file, read });
  }
  return missing;
}

/** The records are those of one moment, as the library takes no write while they are read. It does during the files. */
export async function writeBackup(add: AddToZip, { library, media, now }: Source, report: Report, seal?: Seal): Promise<Gaps> {
  const open = new SectionWriter(add);
  const locked = seal && new SectionWriter(add, seal);
  const createdAt = now();
  const noteIds = await library.read((reader) => writeRecords(reader, { open, locked }, report));
  const missingKeys = await writeMedia(media, { open, locked }, report);

  await locked?.add(PATHS.lockedMediaList, JSON.stringify(locked.media));
  const manifest: Manifest = {
    format: FORMAT,
    version: VERSION,
    createdAt,
    records: open.records,
    media: open.media,
    locked: seal && locked ? { salt: seal.salt, noteIds, records: locked.records, media: locked.media.length } : null,
  };
  await add(PATHS.manifest, JSON.stringify(manifest));

  const tooLarge = [...open.tooLarge, ...(locked?.tooLarge ?? [])].flatMap(({ type, value }) => noteIdOf(type, value) ?? []);
  return library.read(async (reader) => {
    const titles = async (ids: string[]): Promise<string[]> => (await reader.faces(ids)).map(titleOf);
    return { missing: await titles(await readNotesUsing(reader, missingKeys)), tooLarge: await titles(tooLarge) };
  });
}
