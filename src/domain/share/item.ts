import { isPicture, type StoredFile } from "../attachments/kinds";
import { tidyName } from "../names";
import { bareBundle } from "../notes/bundle";
import { faceOf } from "../notes/face";
import { newNote } from "../notes/newNote";
import type { Note } from "../records";

/** Something shared in, copied into the app and waiting for the user to pick its board. It becomes one note. */
export interface SharedItem {
  id: string;
  title: string;
  /** As a note stores it. */
  body: string;
  links: string[];
  files: StoredFile[];
  /** Why some of it was left out, in words, or empty. */
  refusal: string;
}

export const hasContent = ({ title, body, links, files }: SharedItem): boolean =>
  Boolean(title || body) || links.length + files.length > 0;

/** A document or recording that comes alone gives the note its name. A camera's name for a photo says nothing. */
function titleFor({ title, body, files: [file, ...others] }: SharedItem): string {
  const named = file && others.length === 0 && !title && !body && !isPicture(file);
  return named ? tidyName(file.name.replace(/\.\w+$/, "")) : title;
}

/** The note for an item. Its height is that of the card with all it will hold, so that enough room is found for it. */
export function noteFor(item: SharedItem): Pick<Note, "title" | "body" | "height"> {
  const words = { title: titleFor(item), body: item.body };
  const part = { id: "", noteId: "", createdAt: 0 };
  const { height } = faceOf({
    ...bareBundle(newNote({ id: "", boardId: "", ...words }, 0)),
    attachments: item.files.map((file) => ({ ...file, ...part })),
    linkCards: item.links.map((url) => ({ ...part, url, title: url, imageKey: null, siteName: null })),
  });
  return { ...words, height };
}
