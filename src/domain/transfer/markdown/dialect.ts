// What reading and writing Markdown agree on.
import MarkdownIt from "markdown-it";

import type { BodyNode } from "../../body/document";
import { isSafeLink } from "../../links/address";

export type BlockKind = "paragraph" | "heading" | "list" | "other";

/** Blank lines that only keep two blocks apart. Each further one is an empty line of the note. */
export function spacerBetween(above: BlockKind, below: BlockKind): number {
  const kinds = [above, below];
  return Number(
    above === "heading" || (kinds.includes("list") && kinds.every((kind) => kind === "list" || kind === "paragraph"))
  );
}

const { linkify } = new MarkdownIt();

function linksIn(node: BodyNode): BodyNode[] {
  const { text = "", marks = [] } = node;
  if (!text.includes("://") || marks.some(({ type, attrs }) => type === "link" || attrs?.fontFamily === "monospace"))
    return [node];
  const pieces: BodyNode[] = [];
  let done = 0;
  for (const { index, lastIndex, raw } of (linkify.match(text) ?? []).filter((match) => isSafeLink(match.raw))) {
    pieces.push(
      { ...node, text: text.slice(done, index) },
      { ...node, marks: [{ type: "link", attrs: { href: raw } }, ...marks], text: raw }
    );
    done = lastIndex;
  }
  return [...pieces, { ...node, text: text.slice(done) }].filter((piece) => piece.text);
}

/** Makes a link of each web address that is written out. */
export const withLinks = (node: BodyNode): BodyNode =>
  node.content ? { ...node, content: node.content.map(withLinks).flatMap(linksIn) } : node;
