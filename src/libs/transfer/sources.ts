import { sumBy } from "es-toolkit/math";

import { extensionOf } from "@/domain/attachments/fileName";
import { LIMITS, MB } from "@/domain/limits";
import { Refusal } from "@/domain/refusal";
import { folderOf, kindOf, stemOf, type Source } from "@/domain/transfer/sources";

import { fileFromBytes, readWhole, type LocalFile } from "../files/file";
import { openZip } from "../zip";

/** An app's own folder, like .obsidian or .git. */
const HIDDEN_FOLDER = /(^|\/)\.[^/]+\//;

const sourceOf = (file: LocalFile): Source => ({
  path: file.name.normalize("NFC"),
  size: file.size,
  mime: file.mime,
  async bytes(limit) {
    if (file.size > limit) throw new Refusal("transfer.why.tooLarge", { max: limit / (limit % MB ? 2 ** 20 : MB) });
    return readWhole(file);
  },
});

async function listZipSources(file: LocalFile): Promise<Source[]> {
  const entries = await openZip(file);
  return entries.filter(({ path }) => !HIDDEN_FOLDER.test(path)).map((entry) => ({ ...entry, zip: file.name }));
}

/** Returns `file`, or its entries if it is a zip. A zip whose only entry is another zip is unwrapped once. */
export async function listSources(file: LocalFile): Promise<Source[]> {
  if (kindOf(file.name) !== "zip" && file.mime !== "application/zip") return [sourceOf(file)];
  const sources = await listZipSources(file);
  const [first, second] = sources;
  if (!first || second || kindOf(first.path) !== "zip") return sources;
  return listZipSources(fileFromBytes(await first.bytes(LIMITS.attachmentBytes), file.name));
}

/**
 * Leaves out what a Takeout holds besides Keep's notes and their files: each note again as a web page, the list of
 * labels, the index, and Google's other products. Keep's folder is named in the user's language, so its twins tell it.
 */
export function withoutTakeoutExtras(sources: readonly Source[]): Source[] {
  const base = ({ path }: Source): string => folderOf(path) + stemOf(path);
  const notes = new Set(sources.filter(({ path }) => kindOf(path) === "json").map(base));
  const isTwin = (source: Source): boolean => extensionOf(source.path) === "html" && notes.has(base(source));
  const keepFolders = new Set(sources.filter(isTwin).map(({ path }) => folderOf(path)));
  const isInTakeout = (path: string): boolean => /(^|\/)Takeout( \d+)?\//i.test(path);
  const hasKeep = [...keepFolders].some(isInTakeout);
  const isExtra = ({ path }: Source): boolean =>
    /(^|\/)Takeout\/[^/]+\.html$/i.test(path) ||
    (hasKeep && isInTakeout(path) && (!keepFolders.has(folderOf(path)) || kindOf(path) === "text"));
  return sources.filter((source) => !isTwin(source) && !isExtra(source));
}

export function refuseIfTooMany(texts: readonly Source[]): void {
  if (texts.length > LIMITS.importedNotes) throw new Refusal("transfer.tooMany", { max: LIMITS.importedNotes });
  if (sumBy(texts, ({ size }) => (size > LIMITS.zipRecordsEntryBytes ? 0 : size)) > LIMITS.importedTextBytes) {
    throw new Refusal("transfer.tooMuch", { max: LIMITS.importedTextBytes / MB });
  }
}
