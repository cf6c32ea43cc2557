import type { BlockContent, List, Nodes, Paragraph } from "mdast";
import { toMarkdown, type Join } from "mdast-util-to-markdown";

import { parseBody, type BodyNode } from "../../body/document";
import type { ExportedNote } from "../exported";
import { oneLine } from "../imported";
import { spacerBetween, withLinks, type BlockKind } from "./dialect";
import { lineOf, runsOf, type Run } from "./writeLine";

/** The sizes that headings are given when they come into a note, which has none of its own. */
const HEADING_STYLES = ["font-size:1.5em", "font-size:1.3em", "font-size:1.15em"];
const LINE_BREAK = "  \n";

const written = (value: string): BlockContent => ({ type: "html", value });

function listOf({ type, attrs, content = [] }: BodyNode): List {
  const blocksIn = (item: BodyNode): BlockContent[] =>
    (item.content ?? []).flatMap((block, index) => {
      if (block.type !== "paragraph") return listOf(block);
      const box = index === 0 && item.type === "taskItem" ? `[${item.attrs?.checked ? "x" : " "}] ` : "";
      const line = box + lineOf(runsOf(block));
      return line ? written(line) : [];
    });
  return {
    type: "list",
    ordered: type === "orderedList",
    start: Number(attrs?.start ?? 1),
    spread: false,
    children: content.map((item) => ({ type: "listItem", children: blocksIn(item) })),
  };
}

/** Only such a list may follow a line with no blank one between them. */
const interrupts = (node: Nodes): boolean =>
  node.type === "list" && node.start === 1 && node.children[0]?.children[0]?.type === "html";

function blockOf(runs: Run[], mayBeHeading: boolean): [BlockKind, BlockContent] {
  const text = runs.map((run) => run.text).join("");
  const isCode = (run: Run): boolean => run.text === "\n" || (Boolean(run.code) && Object.keys(run).length === 2);
  if (text.includes("\n"))
    return runs.every(isCode) ? ["other", { type: "code", value: text }] : ["paragraph", written(lineOf(runs))];
  const depth = ([1, 2, 3] as const).find((level) =>
    runs.every(({ bold, style }) => bold && style === HEADING_STYLES[level - 1])
  );
  if (!depth || !mayBeHeading) return ["paragraph", written(lineOf(runs))];
  return [
    "heading",
    written(
      lineOf(
        runs.map((run) => ({ ...run, bold: undefined, style: undefined })),
        depth
      )
    ),
  ];
}

/** A note as Markdown: its title as a heading, its body line for line, then its links and files. */
export function markdownOf({ note, links, files }: Pick<ExportedNote, "note" | "links" | "files">): string {
  const blocks: BlockContent[] = [];
  const blankAbove = new Map<Nodes, number>();
  let above: BlockKind = "other";
  let empty = 0;

  function add(kind: BlockKind, block: BlockContent): void {
    const last = blocks.at(-1);
    const continues = above === "paragraph" && kind === "paragraph" && empty === 0;
    if (continues && last?.type === "html" && block.type === "html") last.value += LINE_BREAK + block.value;
    else blocks.push(block);
    blankAbove.set(block, empty + spacerBetween(above, kind));
    [above, empty] = [kind, 0];
  }

  if (note.title.trim()) add("heading", written(lineOf([{ text: oneLine(note.title) }], 1)));
  for (const block of withLinks(parseBody(note.body)).content ?? []) {
    const runs = block.type === "paragraph" ? runsOf(block) : undefined;
    if (!runs) add("list", listOf(block));
    // A heading at the very start would be read as the title.
    else if (runs.length > 0) add(...blockOf(runs, blocks.length > 0));
    else empty++;
  }

  const references = [
    ...links.map(({ url, title }) => ({ url, name: oneLine(title ?? url), isPicture: false })),
    ...files.map((file) => ({ ...file, url: file.path.replaceAll(" ", "%20") })),
  ].map(({ url, name, isPicture }): Paragraph => ({
    type: "paragraph",
    children: [
      isPicture ? { type: "image", url, alt: name } : { type: "link", url, children: [{ type: "text", value: name }] },
    ],
  }));
  const join: Join = (_left, right, parent) =>
    parent.type === "listItem" ? Number(!interrupts(right)) : blankAbove.get(right);
  return toMarkdown({ type: "root", children: [...blocks, ...references] }, { bullet: "-", join: [join] });
}
