import { extensionOf, safeFileName } from "../attachments/fileName";
import { parseBody } from "../body/document";
import { previewLines } from "../notes/preview";
import type { LinkCard, Note } from "../records";
import { hashed } from "../tags/tags";
import { stemOf } from "./sources";

/** What may be shown of a note, as every export takes it. Its `height` is the height as drawn. */
export interface ExportedNote {
  note: Note;
  tags: string[];
  links: Pick<LinkCard, "url" | "title">[];
  /** Its attachments and drawings, each with its path from the exported file. */
  files: { name: string; path: string; isPicture: boolean }[];
}

/** Gives safe file names, no two alike even where a file system ignores case. */
export function fileNamer(): (wanted: string) => string {
  const uses = new Map<string, number>();
  return function unique(wanted: string, name = safeFileName(wanted.normalize("NFC"))): string {
    const count = (uses.get(name.toLowerCase()) ?? 0) + 1;
    uses.set(name.toLowerCase(), count);
    const ending = extensionOf(name);
    return count === 1 ? name : unique(wanted, `${stemOf(name)} ${count}${ending && `.${ending}`}`);
  };
}

export function textOf({ note, tags, links }: ExportedNote): string {
  const lines = previewLines(parseBody(note.body), { lines: Infinity, characters: Infinity }).map(
    ({ spans, depth = 0, marker, task }) => {
      const lead = task ? `[${task.checked ? "x" : " "}]` : (marker ?? " ");
      return (depth > 0 ? `${"  ".repeat(depth - 1)}${lead} ` : "") + spans.map(({ text }) => text).join("");
    }
  );
  const parts = [
    note.title,
    lines.join("\n"),
    links.map(({ url }) => url).join("\n"),
    tags.map((name) => hashed({ name })).join(" "),
  ];
  return `${parts.filter((part) => part.trim()).join("\n\n")}\n`;
}
