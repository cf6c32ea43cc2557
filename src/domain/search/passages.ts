import { parseBody, plainText } from "../body/document";
import { visibleNote, type NoteBundle } from "../notes/bundle";

export interface Passage {
  source: "body" | "photo" | "file" | "link";
  text: string;
}

/** All that is searched of a note besides its title and the names of its board and tags. A locked note has none. */
export function passagesOf(bundle: NoteBundle): Passage[] {
  const { note, attachments, linkCards } = visibleNote(bundle);
  const passages: Passage[] = [
    { source: "body", text: plainText(parseBody(note.body)) },
    ...attachments.map(({ ocrText }): Passage => ({ source: "photo", text: ocrText ?? "" })),
    ...linkCards.map(({ title, url }): Passage => ({ source: "link", text: `${title ?? ""} ${url}` })),
    ...attachments.map(({ name }): Passage => ({ source: "file", text: name })),
  ];
  return passages.filter(({ text }) => /\S/.test(text));
}
