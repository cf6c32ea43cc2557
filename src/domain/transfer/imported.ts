import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { groupBy } from "es-toolkit/array";

import { bodyFromText, plainText, type BodyNode } from "../body/document";
import type { readHtml } from "../body/fromHtml";
import { LIMITS } from "../limits";
import { firstCharacters, tidyName, withSuffix } from "../names";
import type { Connector, Frame, LinkCard, Note } from "../records";
import { Refusal } from "../refusal";
import { fittedTagName, tagKey } from "../tags/tags";
import { withLinks } from "./markdown/dialect";
import { nameOf, type Source } from "./sources";

export interface ImportedNote {
  id: string;
  /** A note with no `x` is given a place. */
  fields: Pick<Note, "title" | "body"> & Partial<Note>;
  trashed?: boolean;
  tags: string[];
  links: Pick<LinkCard, "url" | "title">[];
  files: Source[];
}

export interface ImportedBoard {
  id: string;
  name: string;
  notes: ImportedNote[];
  frames: Omit<Frame, "boardId">[];
  connectors: Omit<Connector, "boardId">[];
}

/** What the reader of one file is handed. */
export interface Reading {
  source: Source;
  readHtml: typeof readHtml;
  /** A file that this one refers to, if it came along. */
  find(path: string, options?: { anyEnding: boolean }): Source | undefined;
  /** Leaves a part of the file out, and says why. */
  skip(reason: Refusal): void;
}

/** The same content gives the same id on every device, which is how a second import knows what is there already. */
export const idOf = (...content: unknown[]): string => bytesToHex(sha256(utf8ToBytes(JSON.stringify(content)))).slice(0, 20);

/**
 * Notes with equal text have equal ids. This rehashes each colliding id with the note's discriminator. The note with the
 * smallest result keeps the original id, so the outcome does not depend on input order.
 */
export function resolveIdCollisions(discriminators: ReadonlyMap<ImportedNote, unknown>): void {
  for (const [id, colliding] of Object.entries(groupBy([...discriminators.keys()], (note) => note.id))) {
    if (colliding.length === 1) continue;
    for (const note of colliding) note.id = idOf(id, discriminators.get(note));
    const [smallestId] = colliding.map((note) => note.id).sort();
    for (const note of colliding) if (note.id === smallestId) note.id = id;
  }
}

export const oneLine = (text: string): string => text.replace(/[\r\n]+/g, " ").trim();

/** A title and body as a note stores them. A title past the limit becomes the body's first line. */
export function wordsFrom(title: string, body: BodyNode): Pick<Note, "title" | "body"> {
  const fits = title.length <= LIMITS.titleCharacters;
  const whole = fits ? body : { ...body, content: [bodyFromText(title), body].flatMap(({ content = [] }) => content) };
  const text = plainText(whole);
  if (text.length > LIMITS.noteCharacters) throw new Refusal("editor.tooLong", { max: LIMITS.noteCharacters });
  const isEmpty = !text.trim() && whole.content?.every(({ type }) => type === "paragraph");
  return { title: fits ? oneLine(title) : "", body: isEmpty ? "" : JSON.stringify(withLinks(whole)) };
}

/** A label that is cut short ends in a mark made from all of it, so that two stay apart even if they come in years apart. */
export function tagFor(label: string): string {
  const [whole, fitted] = [tidyName(label), fittedTagName(label)];
  if (firstCharacters(whole, LIMITS.tagNameLength) === whole) return fitted;
  const mark = parseInt(idOf(tagKey(whole)).slice(0, 12), 16).toString(36);
  return withSuffix(fitted, `…${mark.slice(-4)}`, LIMITS.tagNameLength);
}

export function skipMissing({ source, skip }: Reading, path: string): [] {
  skip(new Refusal("transfer.skipped.missing", { file: nameOf(path), name: nameOf(source.path) }));
  return [];
}
