import { splitGraphemes } from "unicode-segmenter/grapheme";

import { firstCharacters } from "../names";
import { fold, JOINED } from "./fold";

export interface MarkedSpan {
  text: string;
  marked: boolean;
}

const BLOCK = new RegExp(`[^]{1,256}${JOINED}`, "gu");
/** More than the widest row shows. */
const AFTER_MATCH = 140;

/** Text with its folded form. It is folded in blocks, whose lengths lead back from the one to the other. */
export interface FoldedText {
  text: string;
  folded: string;
  blocks: { length: number; folded: string }[];
}

export function withFolded(text: string): FoldedText {
  const blocks = Array.from(text.match(BLOCK) ?? [], (block) => ({ length: block.length, folded: fold(block) }));
  return { text, blocks, folded: blocks.map(({ folded }) => folded).join("") };
}

/** Where in the text the letter lies that folding puts at `index`. */
function letterAt({ text, blocks }: FoldedText, index: number): { start: number; end: number } {
  let start = 0;
  let left = index;
  for (const { length, folded } of blocks) {
    if (folded.length > left) break;
    left -= folded.length;
    start += length;
  }
  for (const letter of splitGraphemes(text.slice(start))) {
    left -= fold(letter).length;
    if (left < 0) return { start, end: start + letter.length };
    start += letter.length;
  }
  return { start, end: start };
}

/** `text` in spans, with each letter marked that is part of a term. */
function mark(text: string, terms: readonly string[]): MarkedSpan[] {
  const folded = fold(text);
  const inTerm = new Array<boolean>(folded.length).fill(false);
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      inTerm.fill(true, at, at + term.length);
    }
  }

  const spans: MarkedSpan[] = [];
  let at = 0;
  for (const letter of splitGraphemes(text)) {
    const last = spans.at(-1);
    const { length } = fold(letter);
    const marked = length === 0 ? Boolean(last?.marked) : inTerm.slice(at, at + length).includes(true);
    at += length;
    if (last?.marked === marked) last.text += letter;
    else spans.push({ text: letter, marked });
  }
  return spans;
}

const oneLine = (text: string): string => text.replace(/[^\S\ufeff]+/g, " ").trim();

/** The end of `text`, from the start of a word if one starts within `room`. */
function lastWords(text: string, room: number): string {
  if (text.length <= room) return text;
  const end = text.slice(-room);
  const space = end.search(/\s/);
  return `…${end.slice(space >= 0 ? space : firstCharacters(end, 1).length).trimStart()}`;
}

/** One line of `text` with the terms marked. It starts at most `lead` characters before the first, so that it shows. */
export function snippetOf(source: FoldedText, terms: readonly string[], lead: number): MarkedSpan[] {
  const { text, folded } = source;
  const term = terms.find((each) => folded.includes(each));
  if (!term) return [{ text: oneLine(firstCharacters(text.trimStart(), AFTER_MATCH)), marked: false }];

  const at = folded.indexOf(term);
  const { start } = letterAt(source, at);
  const { end } = letterAt(source, at + term.length - 1);
  const around = lastWords(text.slice(0, start), lead) + text.slice(start, end) + firstCharacters(text.slice(end), AFTER_MATCH);
  return mark(oneLine(around), terms);
}
