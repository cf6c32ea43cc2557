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

/** Where in `text` the letter lies that folding puts at `index`. Long text is crossed a block at a time. */
function letterAt(text: string, index: number): { start: number; end: number } {
  let start = 0;
  let left = index;
  const skip = (piece: string): boolean => {
    const { length } = fold(piece);
    if (length > left) return false;
    left -= length;
    start += piece.length;
    return true;
  };
  for (const [block] of text.matchAll(BLOCK)) if (!skip(block)) break;
  for (const letter of splitGraphemes(text.slice(start))) if (!skip(letter)) return { start, end: start + letter.length };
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
export function snippetOf(text: string, terms: readonly string[], lead: number): MarkedSpan[] {
  const folded = fold(text);
  const term = terms.find((each) => folded.includes(each));
  if (!term) return [{ text: oneLine(firstCharacters(text.trimStart(), AFTER_MATCH)), marked: false }];

  const at = folded.indexOf(term);
  const { start } = letterAt(text, at);
  const { end } = letterAt(text, at + term.length - 1);
  const around = lastWords(text.slice(0, start), lead) + text.slice(start, end) + firstCharacters(text.slice(end), AFTER_MATCH);
  return mark(oneLine(around), terms);
}
