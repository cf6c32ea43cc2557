import { fromBase64 } from "@exodus/bytes/base64.js";
import { uniqBy } from "es-toolkit/array";

import type { BodyNode } from "../../body/document";
import { bodyFromText, plainText } from "../../body/document";
import { LIMITS } from "../../limits";
import { Refusal } from "../../refusal";
import { idOf, skipMissing, tagFor, wordsFrom, type ImportedNote, type Reading } from "../imported";
import { kindOf, stemOf, type Source } from "../sources";
import { readFrontMatter } from "./frontMatter";
import { decodedPath, htmlOf, parseMarkdown } from "./html";

function embedded(address: string, index: number): Source | undefined {
  const [head, ending] = /^data:image\/(\w+)[\w+]*;base64,/.exec(address) ?? [];
  if (!head) return undefined;
  return {
    path: `picture-${index + 1}.${ending}`,
    size: address.length,
    bytes: async () => fromBase64(address.slice(head.length)),
  };
}

interface TitleRule {
  /** A heading of up to this level that opens the text is its title. */
  titleDepth: number;
  /** Where the title is known, only a heading that repeats it is taken out. */
  known?: string;
}

export function readMarkdown(
  markdown: string,
  reading: Reading,
  { titleDepth, known }: TitleRule
): { title: string | undefined; body: BodyNode; files: Source[] } {
  if (markdown.length > LIMITS.pastedBytes) throw new Refusal("editor.tooLong", { max: LIMITS.noteCharacters });
  const tokens = parseMarkdown(markdown);
  const [first, line] = tokens;
  const opensWithTitle =
    first?.type === "heading_open" &&
    Number(first.tag.slice(1)) <= titleDepth &&
    !line?.children?.some(({ type, content }) => type === "link_open" || type === "image" || /^<(a|img) /i.test(content));
  const heading = opensWithTitle ? plainText(reading.readHtml(htmlOf(markdown, tokens.slice(0, 3))).body) : "";
  const title = known ?? (heading || undefined);
  const { body, pictures } = reading.readHtml(htmlOf(markdown, heading && heading === title ? tokens.slice(3) : tokens));

  const find = (address: string): Source | undefined => reading.find(decodedPath(address)) ?? reading.find(address);
  const shown = pictures.flatMap((src, index) => embedded(src, index) ?? find(src) ?? skipMissing(reading, decodedPath(src)));
  const linked = tokens
    .flatMap(({ children }) => children ?? [])
    .map((token) => String(token.attrGet("href") ?? ""))
    .flatMap((href) => (href && !href.includes(":") && !/\.(md|markdown|canvas)$/i.test(href) ? (find(href) ?? []) : []));
  return { title, body, files: uniqBy([...shown, ...linked], ({ path }) => path) };
}

/** A Markdown or text file as a note. */
export function readTextFile(saved: string, reading: Reading): ImportedNote {
  const { path, modifiedAt } = reading.source;
  const text = saved
    .replace(/\r\n?/g, "\n")
    .replace(/^\s*\n/, "")
    .trimEnd();
  const note = { id: idOf("text", stemOf(path), text), tags: [], links: [], files: [] };
  if (kindOf(path) === "text") {
    if (text.length > LIMITS.noteCharacters) throw new Refusal("editor.tooLong", { max: LIMITS.noteCharacters });
    return {
      ...note,
      fields: { ...wordsFrom(stemOf(path), bodyFromText(text)), createdAt: modifiedAt, updatedAt: modifiedAt },
    };
  }

  const { markdown, title: known, tags, others, ...fields } = readFrontMatter(text);
  const { title = stemOf(path), body, files } = readMarkdown(markdown, reading, { titleDepth: 1, known });
  const content = [body, ...(others ? [bodyFromText(`\n${others}`)] : [])].flatMap((part) => part.content ?? []);
  const updatedAt = fields.updatedAt ?? modifiedAt ?? fields.createdAt;
  return {
    ...note,
    fields: { ...fields, ...wordsFrom(title, { ...body, content }), createdAt: fields.createdAt ?? updatedAt, updatedAt },
    tags: tags.map(tagFor),
    files,
  };
}
