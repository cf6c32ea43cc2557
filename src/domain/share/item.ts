import type { StoredFile } from "../attachments/kinds";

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
