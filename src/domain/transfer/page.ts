import { escape } from "es-toolkit/string";

import { ON_NOTE } from "@/constants/noteColors";
import { LINK_COLOR } from "@/constants/textStyles";

import { hashed } from "../tags/tags";
import type { ExportedNote } from "./exported";
import { htmlOf } from "./markdown/html";
import { markdownOf } from "./markdown/write";

const STYLE = `
@page { margin: 20mm }
body { margin: 0; color: ${ON_NOTE.ink}; font: 12pt/1.45 system-ui, sans-serif; overflow-wrap: anywhere; print-color-adjust: exact }
h1 { font-size: 1.6em; line-height: 1.2; margin: 0 0 0.5em }
h2, h3, ul, ol, pre { margin: 0.2em 0 }
pre { white-space: pre-wrap }
a { color: ${LINK_COLOR} }
li[data-checked="false"] { list-style: "\\2610\\a0" }
li[data-checked="true"] { list-style: "\\2611\\fe0e\\a0" }
img { display: block; max-width: 100%; max-height: 200mm; margin-top: 1em; break-inside: avoid }
footer { margin-top: 1em; color: ${ON_NOTE.muted}; font-size: 0.85em }`;

/** A note as a page that loads and runs nothing. `pictures` holds data addresses by the paths of its files. */
export function pageOf(exported: ExportedNote, name: string, pictures: ReadonlyMap<string, string>): string {
  const unshown = exported.files.filter(({ path }) => !pictures.has(path)).map((file) => file.name);
  const footer = [...unshown, exported.tags.map((tag) => hashed({ name: tag })).join(" ")];
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">`,
    `<title>${escape(name)}</title><style>${STYLE}</style>`,
    htmlOf(markdownOf({ ...exported, files: [] })),
    ...[...pictures.values()].map((address) => `<img alt="" src="${escape(address)}">`),
    `<footer>${footer.map(escape).join("<br>")}</footer>`,
  ].join("");
}
