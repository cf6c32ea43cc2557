import { chunk } from "es-toolkit/array";

import { isPicture } from "@/domain/attachments/kinds";
import { drawingToSvg } from "@/domain/drawing/picture";
import { parseShapes } from "@/domain/drawing/shapes";
import { visibleNote } from "@/domain/notes/bundle";
import type { NoteFace } from "@/domain/notes/face";
import { tagsAmong, type TagGroup } from "@/domain/tags/tags";
import { fileNamer, type ExportedNote } from "@/domain/transfer/exported";

import { begin, type Report } from "../async/progress";
import { BATCH, type Library } from "../database";
import { fileFromBytes, type LocalFile } from "../files/file";
import { t } from "../i18n";
import type { MediaStore } from "../media";

export interface Export {
  notes: ExportedNote[];
  /** The notes' files by their paths. */
  files: Map<string, LocalFile>;
  /** How many attachments were left out, as their files are not on this device. */
  absent: number;
}

interface Holdings {
  library: Library;
  media: MediaStore;
  tags: ReadonlyMap<string, TagGroup>;
  /** The locked notes whose gate has been passed. Any other gives its title and nothing else. */
  opened: ReadonlySet<string>;
}

export const textFile = (text: string, name: string, mime: string): LocalFile =>
  fileFromBytes(new TextEncoder().encode(text), name, mime);

export async function readExport(
  faces: readonly NoteFace[],
  { library, media, tags, opened }: Holdings,
  report: Report
): Promise<Export> {
  const { fileOf } = await import("../media/storeFile");
  const made: Export = { notes: [], files: new Map(), absent: 0 };
  const heights = new Map(faces.map(({ id, height }) => [id, height]));
  const named = fileNamer();
  const advance = begin(report, "notes", faces.length);

  function add(file: LocalFile, shown: boolean): ExportedNote["files"][number] {
    const path = `files/${named(file.name)}`;
    made.files.set(path, file);
    return { name: file.name, path, isPicture: shown };
  }

  for (const ids of chunk([...heights.keys()], BATCH)) {
    for (const bundle of await library.read((reader) => reader.bundles(ids))) {
      const { note, noteTags, linkCards, attachments, drawings } = visibleNote(bundle, {
        gatePassed: opened.has(bundle.note.id),
      });
      const files = [];
      for (const attachment of attachments) {
        const file = await fileOf(media, attachment).catch(() => void made.absent++);
        if (file) files.push(add(file, isPicture(attachment)));
      }
      for (const { shapes } of drawings) {
        files.push(
          add(textFile(drawingToSvg(parseShapes(shapes)), `${t("transfer.export.drawing")}.svg`, "image/svg+xml"), true)
        );
      }
      made.notes.push({
        note: { ...note, height: heights.get(note.id) ?? note.height },
        tags: tagsAmong(
          tags,
          noteTags.map(({ tagId }) => tagId)
        ).map(({ name }) => name),
        links: linkCards,
        files,
      });
    }
    advance(ids.length);
  }
  return made;
}
