import { chunk } from "es-toolkit/array";
import { delay } from "es-toolkit/promise";

import { safeFileName } from "@/domain/attachments/fileName";
import { parseBody } from "@/domain/body/document";
import { previewLines, previewText } from "@/domain/notes/preview";
import { fileNamer, type ExportedNote } from "@/domain/transfer/exported";
import { frontMatterOf } from "@/domain/transfer/markdown/frontMatter";
import { markdownOf } from "@/domain/transfer/markdown/write";
import { pageOf } from "@/domain/transfer/page";

import { begin, type Report } from "../async/progress";
import { writeTemporaryFile, type LocalFile } from "../files";
import { dataUriOf } from "../files/dataUri";
import { titleOf } from "../i18n";
import { scaledPhoto } from "../photos/scale";
import { PHOTO_SIZES } from "../photos/size";
import { zipOf } from "../zip";
import { textFile, type Export } from "./readExport";

type Entry = [path: string, content: () => string | LocalFile, modifiedAt?: number];

/** A note with no title goes by its first words. */
export const stemFor = ({ note }: ExportedNote): string =>
  titleOf({ title: note.title.trim() || previewText(previewLines(parseBody(note.body), { lines: 3, characters: 40 })) });

function zipWith(stem: string, texts: readonly Entry[], { files }: Export, report: Report): Promise<LocalFile> {
  const entries = [...texts, ...[...files].map(([path, file]): Entry => [path, () => file])];
  const advance = begin(report, "files", entries.length);
  const fill = zipOf(async (add) => {
    for (const batch of chunk(entries, 100)) {
      // A phone writes files without ever waiting, so Cancel needs this pause to be heard.
      await delay(0);
      for (const [path, content, modifiedAt] of batch) {
        await add(path, content(), modifiedAt);
        advance(1);
      }
    }
  });
  return writeTemporaryFile(`${stem}.zip`, "application/zip", fill);
}

/** The text as a file, or as a zip together with the files that it refers to. */
export async function withItsFiles(
  { stem, ending, mime, text }: Record<"stem" | "ending" | "mime" | "text", string>,
  made: Export,
  report: Report
): Promise<LocalFile> {
  const name = safeFileName(`${stem}.${ending}`);
  return made.files.size === 0 ? textFile(text, name, mime) : zipWith(stem, [[name, () => text]], made, report);
}

export const markdownFileOf = (exported: ExportedNote): string =>
  frontMatterOf(exported.note, exported.tags) + markdownOf(exported);

export function markdownFolder(stem: string, made: Export, report: Report): Promise<LocalFile> {
  const named = fileNamer();
  const texts = made.notes.map((one): Entry => [named(`${stemFor(one)}.md`), () => markdownFileOf(one), one.note.updatedAt]);
  return zipWith(stem, texts, made, report);
}

/** A note as a page to print. A picture that cannot be decoded here is listed by its name, as documents are. */
export async function printedPage(exported: ExportedNote, { files }: Export): Promise<string> {
  const pictures = new Map<string, string>();
  for (const { path, isPicture } of exported.files) {
    const file = isPicture && files.get(path);
    const shown =
      file && (file.mime === "image/svg+xml" ? file : await scaledPhoto(file, PHOTO_SIZES.background).catch(() => null));
    if (shown) pictures.set(path, await dataUriOf(shown));
  }
  return pageOf(exported, stemFor(exported), pictures);
}
