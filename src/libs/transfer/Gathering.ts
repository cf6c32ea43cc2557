import { groupBy } from "es-toolkit/array";

import { LIMITS } from "@/domain/limits";
import type * as Markup from "@/domain/markup";
import { firstCharacters, tidyName } from "@/domain/names";
import { Refusal } from "@/domain/refusal";
import {
  idOf,
  tagFor,
  resolveIdCollisions,
  type ImportedBoard,
  type ImportedNote,
  type Reading,
} from "@/domain/transfer/imported";
import { isKeepNote, readKeepNote } from "@/domain/transfer/keep";
import { readTextFile } from "@/domain/transfer/markdown/read";
import { isCanvas, readCanvas } from "@/domain/transfer/readCanvas";
import { finderAmong, kindOf, nameOf, stemOf, type Source } from "@/domain/transfer/sources";

import { explain, t } from "../i18n";

export const whySkipped = (name: string, error: unknown): string =>
  t("transfer.skipped.file", { name, why: error instanceof Refusal ? explain(error) : t("transfer.why.damaged") });

const boardOf = (key: string, name: string, notes: ImportedNote[]): ImportedBoard => ({
  id: idOf(key),
  name,
  notes,
  frames: [],
  connectors: [],
});

/** A board for a zip, and one for each folder at its top that holds several notes. A folder around it all is passed over. */
function boardsByFolder(notes: readonly (readonly [Source, ImportedNote])[]): ImportedBoard[] {
  const folders = notes.map(([{ path }]) => path.split("/").slice(0, -1));
  const [first = []] = folders;
  let depth = 0;
  while (depth < first.length && folders.every((steps) => steps[depth] === first[depth])) depth++;
  const whole = first[depth - 1] ?? stemOf(notes[0]?.[0].zip ?? "");

  const placed = notes.map(([, note], index) => ({ note, folder: `/${folders[index]?.[depth] ?? ""}` }));
  const byFolder = groupBy(placed, ({ folder }) => folder);
  return Object.entries(groupBy(placed, ({ folder }) => (byFolder[folder]?.[1] ? folder : "/"))).map(([folder, held]) =>
    boardOf(
      `text/${whole}${folder}`,
      folder.slice(1) || whole,
      held.map(({ note }) => note)
    )
  );
}

/** Takes the texts of an import one by one, and makes boards of them. */
export class Gathering {
  readonly skipped: string[] = [];
  /** The files that nothing has been made of, and that nothing has been said about. */
  readonly unused: Set<Source>;
  private readonly find: ReturnType<typeof finderAmong>;
  private readonly keep: ReturnType<typeof readKeepNote>[] = [];
  private readonly texts = new Map<Source, ImportedNote>();
  private readonly shortLists = new Map<Source, string[]>();
  private readonly canvases = new Map<Source, unknown>();
  /** Files that are part of another's note or board, and so are no note of their own. */
  private readonly referred = new Set<Source>();

  constructor(
    sources: readonly Source[],
    private readonly markup: typeof Markup
  ) {
    this.find = finderAmong(sources);
    this.unused = new Set(sources);
  }

  add(source: Source, bytes: Uint8Array): void {
    const kind = kindOf(source.path);
    const text = this.markup.decodeText(bytes);
    if (kind === "markdown" || kind === "text") {
      this.texts.set(source, readTextFile(text, this.readingOf(source)));
      if (kind === "text" && text.length < 10_000) this.shortLists.set(source, text.split("\n"));
    } else {
      // Obsidian leaves a new canvas empty until something is put on it.
      const json: unknown = JSON.parse(kind === "canvas" ? text.trim() || "{}" : text);
      if (kind === "canvas" || isCanvas(json)) this.canvases.set(source, json);
      else if (isKeepNote(json)) this.keep.push(readKeepNote(json, this.readingOf(source)));
      else return;
    }
    this.unused.delete(source);
  }

  fail(source: Source, error: unknown): void {
    this.unused.delete(source);
    this.skipped.push(whySkipped(nameOf(source.path), error));
  }

  boards(): ImportedBoard[] {
    const canvases = [...this.canvases].flatMap(([source, json]) => {
      try {
        return readCanvas(json, this.readingOf(source), (file) => this.texts.get(file));
      } catch (error) {
        this.fail(source, error);
        return [];
      }
    });
    const isLabelList = this.labelListTest();
    const texts = [...this.texts].filter(([source]) => !this.referred.has(source) && !isLabelList(source));
    const textsByZip = Object.values(groupBy(texts, ([{ zip = "" }]) => `/${zip}`));
    for (const inZip of textsByZip) resolveIdCollisions(new Map(inZip.map(([{ path }, note]) => [note, path])));
    resolveIdCollisions(new Map(this.keep.map((note) => [note, [note.fields, note.tags, note.archived, note.trashed]])));
    return [
      boardOf(
        "keep",
        t("transfer.boards.keep"),
        this.keep.filter(({ archived }) => !archived)
      ),
      boardOf(
        "keep/archive",
        t("transfer.boards.keepArchive"),
        this.keep.filter(({ archived }) => archived)
      ),
      ...canvases,
      ...textsByZip.flatMap(boardsByFolder),
    ].map((board) => ({
      ...board,
      name: firstCharacters(tidyName(board.name), LIMITS.boardNameLength).trimEnd() || t("transfer.boards.other"),
      frames: board.frames.map((frame) => ({ ...frame, name: frame.name || t("transfer.unnamedFrame") })),
    }));
  }

  /** Keep lists its labels in a text file, which is named in the user's language. */
  private labelListTest(): (source: Source) => boolean {
    const used = [...new Set(this.keep.flatMap(({ tags }) => tags))];
    return (source) => {
      const lines = this.keep.length > 0 && this.shortLists.get(source)?.map(tagFor);
      return Boolean(
        lines && (/^labels$/i.test(stemOf(source.path)) || (used.length > 0 && used.every((tag) => lines.includes(tag))))
      );
    };
  }

  private readingOf(source: Source): Reading {
    return {
      source,
      readHtml: this.markup.readHtml,
      skip: (reason) => void this.skipped.push(explain(reason)),
      find: (path, options) => {
        const found = this.find(source, path, options?.anyEnding);
        if (!found || found === source) return undefined;
        this.referred.add(found);
        this.unused.delete(found);
        return found;
      },
    };
  }
}
