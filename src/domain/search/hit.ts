import { partition } from "es-toolkit/array";

import type { NoteBundle } from "../notes/bundle";
import { faceOf, type NoteFace } from "../notes/face";
import { passagesOf, type Passage } from "./passages";
import { snippetOf, withFolded, type FoldedText, type MarkedSpan } from "./snippet";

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
  const title = withFolded(bundle.note.title);
  const [inTitle, beyondTitle] = partition(terms, (term) => title.folded.includes(term));
  const passages = passagesOf(bundle).map(({ source, text }) => ({ source, ...withFolded(text) }));
  const holding = (some: string[]): (Passage & FoldedText) | undefined =>
    passages.find(({ folded }) => some.some((term) => folded.includes(term)));

  // The snippet is there to show what the title does not.
  const matched = holding(beyondTitle) ?? holding(inTitle);
  const shown = matched ?? passages[0];
  return {
    face: faceOf(bundle),
    title: snippetOf(title, inTitle, LEAD.title),
    snippet: shown ? snippetOf(shown, [...beyondTitle, ...inTitle], LEAD.snippet) : [],
    source: matched?.source,
    beyondTitle,
  };
}
