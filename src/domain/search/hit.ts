import { partition } from "es-toolkit/array";

import type { NoteBundle } from "../notes/bundle";
import { faceOf, type NoteFace } from "../notes/face";
import { fold } from "./fold";
import { passagesOf, type Passage } from "./passages";
import { snippetOf, type MarkedSpan } from "./snippet";

/** What a result shows of its note. */
export interface Hit {
  face: NoteFace;
  title: MarkedSpan[];
  snippet: MarkedSpan[];
  /** Where the snippet's match is from, if it has one. */
  source: Passage["source"] | undefined;
  /** The terms that the title does not account for. */
  beyondTitle: string[];
}

/** Characters before a match that still leave it in view on a small phone. */
const LEAD = { title: 40, snippet: 20 };

export function hitOf(bundle: NoteBundle, terms: readonly string[]): Hit {
  const title = fold(bundle.note.title);
  const [inTitle, beyondTitle] = partition(terms, (term) => title.includes(term));
  const passages = passagesOf(bundle).map((passage) => ({ ...passage, folded: fold(passage.text) }));
  const holding = (some: string[]): Passage | undefined =>
    passages.find(({ folded }) => some.some((term) => folded.includes(term)));

  // The snippet is there to show what the title does not.
  const matched = holding(beyondTitle) ?? holding(inTitle);
  const shown = matched ?? passages[0];
  return {
    face: faceOf(bundle),
    title: snippetOf(bundle.note.title, inTitle, LEAD.title),
    snippet: shown ? snippetOf(shown.text, [...beyondTitle, ...inTitle], LEAD.snippet) : [],
    source: matched?.source,
    beyondTitle,
  };
}
