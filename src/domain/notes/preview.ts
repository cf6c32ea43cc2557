import type { BodyNode } from "../body/document";
import type { FontKind, Run } from "../canvas/textWidth";
import { firstCharacters } from "../names";

export interface PreviewSpan extends Run {
  italic?: true;
  strike?: true;
  underline?: true;
  color?: string;
}

/** One paragraph or list item of a card. */
export interface PreviewLine {
  spans: PreviewSpan[];
  /** How many lists it is inside. */
  depth?: number;
  /** "•", or an item's number with its full stop. */
  marker?: string;
  /** A checklist item: its place among the note's checklist items, and whether it is ticked. */
  task?: { index: number; checked: boolean };
}

/** A pasted font may be missing from the device, so a card shows its kind. Any other is shown in the app's own. */
function kindOfFont(family: string): FontKind | undefined {
  if (/mono|courier|consolas|menlo/i.test(family)) return "mono";
  if (/cursive|script|hand|comic|caveat/i.test(family)) return "hand";
  return /serif|georgia|times|garamond|cambria/i.test(family) && !/sans/i.test(family) ? "serif" : undefined;
}

function spanOf(node: BodyNode, text: string): PreviewSpan {
  const span: PreviewSpan = { text };
  for (const { type, attrs } of node.marks ?? []) {
    if (type === "bold" || type === "italic" || type === "strike" || type === "underline") span[type] = true;
    if (type === "link") span.underline = true;
    if (typeof attrs?.color === "string") span.color = attrs.color;
    const font = typeof attrs?.fontFamily === "string" && kindOfFont(attrs.fontFamily);
    if (font) span.font = font;
  }
  return span;
}

/** The start of a document as flat lines, no more of it than the room given. */
export function previewLines(doc: BodyNode, room: { lines: number; characters: number }): PreviewLine[] {
  const lines: PreviewLine[] = [];
  let characters = room.characters;
  let tasks = 0;

  function spansOf(paragraph: BodyNode): PreviewSpan[] {
    const spans: PreviewSpan[] = [];
    for (const node of paragraph.content ?? []) {
      if (characters <= 0) break;
      const text = firstCharacters(node.text ?? "\n", characters);
      characters -= text.length;
      spans.push(spanOf(node, text));
    }
    return spans;
  }

  function leadOf(list: BodyNode, item: BodyNode, index: number): Partial<PreviewLine> {
    if (item.type === "taskItem") return { task: { index: tasks++, checked: item.attrs?.checked === true } };
    if (list.type === "orderedList") return { marker: `${Number(list.attrs?.start ?? 1) + index}.` };
    return list.type === "bulletList" ? { marker: "•" } : {};
  }

  function visit(node: BodyNode, depth: number, lead: Partial<PreviewLine>): void {
    for (const [index, child] of (node.content ?? []).entries()) {
      if (lines.length >= room.lines || characters <= 0) return;
      if (child.type === "paragraph")
        lines.push({ spans: spansOf(child), ...(depth > 0 && { depth }), ...(index === 0 && lead) });
      else visit(child, child.type.endsWith("List") ? depth + 1 : depth, leadOf(node, child, index));
    }
  }

  visit(doc, 0, {});
  while (lines.at(-1)?.spans.length === 0) lines.pop();
  return lines;
}

/** A preview as one line of words, for lists, notifications and screen readers. */
export function previewText(lines: readonly PreviewLine[]): string {
  return lines
    .map((line) => line.spans.map((span) => span.text).join(""))
    .join(" ")
    .replace(/\s+/g, " ")
    .trim();
}
