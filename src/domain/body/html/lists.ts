// Every app writes its lists in another way. They are read as flat lines with a level each, and nested afresh.
import type { BodyNode } from "../document";
import type { Attributes } from "./textStyle";

export interface Item {
  list: "bulletList" | "orderedList" | "taskList";
  checked?: boolean;
  /** The number that its source showed, where that is known. */
  number?: number;
}

export interface Line {
  content: BodyNode[];
  /** 0 outside any list. */
  level: number;
  /** On the first line of a list item. */
  item?: Item;
}

/** A ul or ol element that is open. */
export interface OpenList {
  depth: number;
  ordered: boolean;
  next: number;
}

const DEEPEST_LIST = 9;

const whole = (text: string | undefined): number | undefined => (/^\d{1,9}$/.test(text ?? "") ? Number(text) : undefined);

export const openList = (tag: string, attributes: Attributes, outer: OpenList | undefined): OpenList => ({
  depth: (outer?.depth ?? 0) + 1,
  ordered: tag === "ol",
  next: whole(attributes.start) ?? 1,
});

/** Reads an li element, with what Google Docs, Word Online, Slack and Quill say in its attributes. */
export function readItem(attributes: Attributes, list: OpenList | undefined): { level: number; item: Item } {
  const indent = whole(attributes["data-stringify-indent"] ?? /ql-indent-(\d+)/.exec(attributes.class ?? "")?.[1]);
  const level =
    whole(attributes["data-aria-level"] ?? attributes["aria-level"]) || Math.max(list?.depth ?? 1, (indent ?? 0) + 1);
  const kind = attributes["aria-checked"] ?? attributes["data-checked"] ?? attributes["data-list"] ?? "";
  if (/^(true|false|checked|unchecked)$/.test(kind))
    return { level, item: { list: "taskList", checked: /^(true|checked)$/.test(kind) } };
  if (!list?.ordered || kind === "bullet") return { level, item: { list: "bulletList" } };

  const number = whole(attributes.value) ?? list.next;
  list.next = number + 1;
  return { level, item: { list: "orderedList", number } };
}

/** Desktop Word types each item's marker in front of it: "·", "o", "1", "2.3" or "iv)". */
export function itemOfMarker(typed: string): Item {
  const marker = typed.slice(0, 100).trim();
  if (!/\d|^\(?\p{L}+[.)]$/u.test(marker)) return { list: "bulletList" };
  return { list: "orderedList", number: whole(/(\d+)\D*$/.exec(marker)?.[1]) };
}

function listFor({ list: type, number }: Item, siblings: BodyNode[]): BodyNode[] {
  const last = siblings.at(-1);
  const following = Number(last?.attrs?.start ?? 1) + (last?.content?.length ?? 0);
  if (last?.type === type && last.content && (number ?? following) === following) return last.content;
  const content: BodyNode[] = [];
  siblings.push({ type, ...(type === "orderedList" && { attrs: { start: number ?? 1 } }), content });
  return content;
}

export function nestLines(lines: readonly Line[]): BodyNode[] {
  const blocks: BodyNode[] = [];
  let open: { level: number; content: BodyNode[] }[] = [];

  for (const { content: inline, level, item } of lines) {
    const paragraph = { type: "paragraph", ...(inline.length > 0 && { content: inline }) };
    open = item
      ? open.filter((outer) => outer.level < level).slice(0, DEEPEST_LIST - 1)
      : open.filter((outer) => outer.level <= level);
    const siblings = open.at(-1)?.content ?? blocks;
    if (!item) {
      siblings.push(paragraph);
      continue;
    }
    const content = [paragraph];
    const node = item.list === "taskList" ? { type: "taskItem", attrs: { checked: item.checked } } : { type: "listItem" };
    listFor(item, siblings).push({ ...node, content });
    open.push({ level, content });
  }
  return blocks;
}
