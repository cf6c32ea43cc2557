import { range, sumBy } from "es-toolkit/math";

import { NotABackup } from "@/domain/backup/faults";
import {
  belongsInBackup,
  headerSchema,
  manifestSchema,
  mediaListSchema,
  PATHS,
  recordsSchema,
  VERSION,
  type Manifest,
  type Saved,
} from "@/domain/backup/format";
import { LIMITS } from "@/domain/limits";
import { declarationOf, RECORD_TYPES } from "@/domain/records";
import { Refusal } from "@/domain/refusal";

import { CHUNK_BYTES, type Fill, type LocalFile } from "../files/file";
import { t } from "../i18n";
import { openEntries, parsed, readJson, type FindEntry } from "./entries";
import { overlapped } from "./overlapped";
import { begin, type Report } from "../async/progress";
import { BrokenSeal, SEAL_BYTES, type Backup, type Section } from "./types";

type Found = ReturnType<FindEntry>;

const { zipRecordsEntryBytes: RECORDS_LIMIT, attachmentBytes: MEDIA_LIMIT } = LIMITS;

const sealedSize = (bytes: number): number => bytes + Math.max(1, Math.ceil(bytes / CHUNK_BYTES)) * SEAL_BYTES;

async function readManifest(find: FindEntry): Promise<Manifest> {
  const header = await readJson(PATHS.manifest, headerSchema, find(PATHS.manifest, RECORDS_LIMIT).content);
  if (header.version > VERSION) throw new Refusal("backup.newer");
  return parsed(PATHS.manifest, manifestSchema, header);
}

const pageOf = (path: string, content: Fill) => async (): Promise<Saved[]> => {
  const page = (await readJson(path, recordsSchema, content)) as Saved[];
  for (const { type, value } of page) {
    if (!RECORD_TYPES.includes(type)) throw new Refusal("backup.newer");
    parsed(path, declarationOf(type).schema, value);
  }
  return page.filter(belongsInBackup);
};

/** Zipping a backup again gives a changed file a checksum of its own, so its size is held against the manifest's too. */
function ofSize(find: FindEntry, name: string, limit: number, bytes: number): Fill {
  const found = find(name, limit);
  if (found.bytes !== bytes && found.bytes <= limit) throw new NotABackup(t("backup.invalid.changed", { name }));
  return found.content;
}

/** Reads every page and file to its end, and counts the boards and notes. */
async function check(pages: Section["pages"], files: Found[], report: Report): Promise<{ boards: number; notes: number }> {
  const advance = begin(report, "checking", pages.length * CHUNK_BYTES + sumBy(files, ({ bytes }) => bytes));
  const counts = { boards: 0, notes: 0 };
  for (const readPage of pages) {
    for (const { type } of await readPage()) if (type === "boards" || type === "notes") counts[type]++;
    advance(CHUNK_BYTES);
  }
  // Largest first, so that one past the limit is refused before the rest is read.
  const bySize = [...files].sort((one, other) => other.bytes - one.bytes);
  await overlapped(bySize, ({ content }) => content(async (piece) => advance(piece.length)));
  return counts;
}

/** The encrypted entries, whose checksums need no passphrase, and the way into them. */
function lockedPart(find: FindEntry, locked: NonNullable<Manifest["locked"]>): Backup["locked"] & { files: Found[] } {
  const list = find(PATHS.lockedMediaList, RECORDS_LIMIT);
  const pagePaths = range(locked.records).map(PATHS.lockedRecords);
  return {
    ...locked,
    files: [
      list,
      ...pagePaths.map((path) => find(path, RECORDS_LIMIT)),
      ...range(locked.media).map((index) => find(PATHS.lockedMedia(index), sealedSize(MEDIA_LIMIT))),
    ],
    async unlock(seal, report) {
      const listed = await readJson(
        PATHS.lockedMediaList,
        mediaListSchema,
        seal.open(PATHS.lockedMediaList, list.content)
      ).catch((error: unknown) => Promise.reject(error instanceof BrokenSeal ? new Refusal("backup.passphrase.wrong") : error));
      const pages = pagePaths.map((path) => pageOf(path, seal.open(path, find(path, RECORDS_LIMIT).content)));
      const media = listed.map(({ key, bytes }, index) => {
        const path = PATHS.lockedMedia(index);
        return { key, bytes, content: seal.open(path, ofSize(find, path, sealedSize(MEDIA_LIMIT), sealedSize(bytes))) };
      });
      await check(pages, media, report);
      return { pages, media };
    },
  };
}

/** Checks the whole of a file, and changes nothing. */
export async function readBackup(file: LocalFile, report: Report): Promise<Backup> {
  report({ step: "checking" });
  const find = await openEntries(file);
  const manifest = await readManifest(find);
  const pages = range(manifest.records)
    .map(PATHS.records)
    .map((path) => pageOf(path, find(path, RECORDS_LIMIT).content));
  const media = manifest.media.map(({ key, bytes }) => ({
    key,
    bytes,
    content: ofSize(find, PATHS.media(key), MEDIA_LIMIT, bytes),
  }));
  const locked = manifest.locked && lockedPart(find, manifest.locked);

  const { boards, notes } = await check(pages, [...media, ...(locked?.files ?? [])], report);
  const lockedNotes = locked?.noteIds.length ?? 0;
  const holdings = { boards, notes: notes + lockedNotes, media: media.length + (manifest.locked?.media ?? 0), lockedNotes };
  return { createdAt: manifest.createdAt, holdings, open: { pages, media }, locked };
}
