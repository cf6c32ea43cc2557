import { escape, kebabCase } from "es-toolkit/string";
import type { Heading, PhrasingContent } from "mdast";
import { gfmStrikethroughToMarkdown } from "mdast-util-gfm-strikethrough";
import { toMarkdown, type Options } from "mdast-util-to-markdown";

import type { BodyNode } from "../../body/document";
import { isSafeLink } from "../../links/address";
import { htmlOfLine } from "./html";

/** From the outermost mark to the innermost. */
const MARKS = ["link", "style", "underline", "strike", "bold", "italic", "code"] as const;
type Mark = (typeof MARKS)[number];

/** A mark's value is its address, its CSS, or else its name. */
export type Run = { text: string } & Partial<Record<Mark, string>>;

const EMPHASES = { strike: ["delete", "s"], bold: ["strong", "strong"], italic: ["emphasis", "em"] } as const;
const CODE = "font-family:monospace";

const OPTIONS: Options = {
  extensions: [gfmStrikethroughToMarkdown()],
  // What could start the second row of a table.
  unsafe: [
    { character: "|", atBreak: true },
    { character: ":", atBreak: true, after: "-" },
    { character: "-", atBreak: true, after: "[:|]" },
  ],
};

const cssOf = (attrs: Record<string, unknown>): string =>
  ["color", "backgroundColor", "fontFamily", "fontSize"]
    .flatMap((name) => (attrs[name] && !/[;\r\n]/.test(String(attrs[name])) ? `${kebabCase(name)}:${String(attrs[name])}` : []))
    .join(";");

/** A paragraph's runs, less the white space at its end, which Markdown cannot hold. */
export function runsOf(paragraph: BodyNode): Run[] {
  const runs = (paragraph.content ?? []).map(({ text = "\n", marks = [] }) => {
    const run: Run = { text };
    for (const { type, attrs = {} } of marks) {
      if (type === "link" && isSafeLink(String(attrs.href))) run.link = String(attrs.href);
      if (type === "textStyle" && cssOf(attrs)) run[cssOf(attrs) === CODE ? "code" : "style"] = cssOf(attrs);
      if (type === "bold" || type === "italic" || type === "strike" || type === "underline") run[type] = type;
    }
    return run;
  });
  const end = runs.findLastIndex(({ text }) => text.trim());
  return runs.slice(0, end + 1).map((run, index) => (index === end ? { ...run, text: run.text.trimEnd() } : run));
}

const tagged = (tag: string, children: PhrasingContent[], attributes = ""): PhrasingContent[] => [
  { type: "html", value: `<${tag}${attributes}>` },
  ...children,
  { type: "html", value: `</${tag}>` },
];

function wordsOf(runs: readonly Run[]): PhrasingContent[] {
  const lines = runs
    .map(({ text }) => text)
    .join("")
    .split(/\r\n?|\n/);
  return lines.flatMap((value, index): PhrasingContent[] => [
    ...(index > 0 ? [{ type: "html", value: "<br>" } as const] : []),
    ...(value ? [{ type: runs[0]?.code ? "inlineCode" : "text", value } as const] : []),
  ]);
}

function phrasingOf(runs: readonly Run[], asTags: boolean, depth = 0): PhrasingContent[] {
  const mark = MARKS[depth];
  if (!mark) return wordsOf(runs);
  const groups: Run[][] = [];
  for (const [index, run] of runs.entries()) {
    if (index === 0 || runs[index - 1]?.[mark] !== run[mark]) groups.push([]);
    groups.at(-1)?.push(run);
  }
  return groups.flatMap((group): PhrasingContent[] => {
    const [value, children] = [group[0]?.[mark], phrasingOf(group, asTags, depth + 1)];
    if (!value || mark === "code") return children;
    if (mark === "link") return [{ type: "link", url: value, children }];
    if (mark === "style") return tagged("span", children, ` style="${escape(value)}"`);
    if (mark === "underline") return tagged("u", children);
    const [type, tag] = EMPHASES[mark];
    return asTags ? tagged(tag, children) : [{ type, children }];
  });
}

/** One line of Markdown. Stars and tildes cannot mark every stretch of text, and tags stand in where they would be misread. */
export function lineOf(runs: readonly Run[], depth?: Heading["depth"]): string {
  const written = (asTags: boolean): string => {
    const children = phrasingOf(runs, asTags);
    return toMarkdown(depth ? { type: "heading", depth, children } : { type: "paragraph", children }, OPTIONS).slice(0, -1);
  };
  const plain = written(false);
  if (!runs.some(({ bold, italic, strike }) => bold ?? italic ?? strike)) return plain;
  const withTags = written(true);
  return !plain.includes("&#x") && htmlOfLine(plain) === htmlOfLine(withTags) ? plain : withTags;
}
