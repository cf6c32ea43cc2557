import { sortBy } from "es-toolkit/array";
import { distance } from "fastest-levenshtein";

/** Folded words, with how often each is used. */
export type Vocabulary = Map<string, number>;

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const LETTERS = { min: 3, max: 40 };
/** A longer query was pasted, not mistyped. */
const MOST_TERMS = 8;
const TRIES = 5;

export function countWords(vocabulary: Vocabulary, folded: string): void {
  for (const word of folded.match(WORD) ?? []) {
    if (word.length <= LETTERS.max) vocabulary.set(word, (vocabulary.get(word) ?? 0) + 1);
  }
}

/** The words within one slip of `typed`, or two if it is long: nearest first, then most used. Two letters swapped are one slip. */
function nearestWords(typed: string, words: readonly [string, number][]): string[] {
  const isWorthTrying = typed.length >= LETTERS.min && typed.length <= LETTERS.max && /\p{L}/u.test(typed);
  if (!isWorthTrying || words.some(([word]) => word.includes(typed))) return [];

  const allowed = typed.length < 6 ? 1 : 2;
  const swapAt = (at: number): string => typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
  const swapped = new Set(Array.from({ length: typed.length - 1 }, (_, at) => swapAt(at)));
  const near = words
    .filter(([word]) => word.length >= LETTERS.min && Math.abs(word.length - typed.length) <= allowed)
    .map(([word, uses]) => ({ word, rarity: -uses, slips: swapped.has(word) ? 1 : distance(typed, word) }))
    .filter(({ slips }) => slips <= allowed);
  return sortBy(near, ["slips", "rarity", "word"]).map(({ word }) => word);
}

/** Queries that the user may have meant, likeliest first. Only words that are nowhere in the vocabulary are changed. */
export function respellings(terms: readonly string[], vocabulary: Vocabulary): string[] {
  const query = terms.join(" ");
  const typed: string[] = query.match(WORD) ?? [];
  if (typed.length > MOST_TERMS) return [];

  const words = [...vocabulary];
  const nearest = new Map(typed.map((word) => [word, nearestWords(word, words)]));
  const tries = Array.from({ length: TRIES }, (_, rank) =>
    query.replace(WORD, (word) => nearest.get(word)?.[rank] ?? nearest.get(word)?.[0] ?? word)
  );
  return [...new Set(tries)].filter((other) => other !== query);
}
