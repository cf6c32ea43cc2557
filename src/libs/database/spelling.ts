import { fold, termsOf } from "@/domain/search/fold";
import { countWords, respellings, type Vocabulary } from "@/domain/search/spelling";

import type { Library } from "./library";
import type { Reader } from "./reader";
import { findNotes, readHits, type Names, type Search } from "./search";

const PAGE = `
  SELECT group_concat(title || ' ' || passages, ' ') AS text, max(place) AS last
  FROM (SELECT rowid AS place, title, passages FROM search_text WHERE rowid > ? AND NOT trashed ORDER BY rowid LIMIT 500)
  HAVING count(*) > 0`;

/** The words that a search can find. They are read a page at a time, so that typing and saving go on meanwhile. */
export async function readVocabulary(library: Library, { boards, tags }: Names, signal: AbortSignal): Promise<Vocabulary> {
  const vocabulary: Vocabulary = new Map();
  for (const { name } of [...boards, ...tags]) countWords(vocabulary, fold(name));
  for (let after = 0; !signal.aborted;) {
    const [page] = await library.read((reader) => reader.select<{ text: string; last: number }>(PAGE, after));
    if (!page) break;
    countWords(vocabulary, page.text);
    after = page.last;
  }
  return vocabulary;
}

/**
 * The nearest spelling of a query, with the accents that the note gives it. Only one that finds a note is offered,
 * so it never gives away a word that is locked or filtered out.
 */
export async function nearestSpelling(
  reader: Reader,
  search: Search,
  names: Names,
  vocabulary: Vocabulary
): Promise<string | undefined> {
  for (const terms of respellings(search.terms, vocabulary).map(termsOf)) {
    const ids = await findNotes(reader, { ...search, terms }, names);
    const [hit] = await readHits(reader, ids.slice(0, 1), terms);
    if (!hit) continue;
    const written = new Map([...hit.snippet, ...hit.title].map(({ text }) => [fold(text), text.toLowerCase()]));
    return terms.map((term) => written.get(term) ?? term).join(" ");
  }
  return undefined;
}
