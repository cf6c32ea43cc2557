import { ChangeSet } from "@tiptap/pm/changeset";
import { Fragment, Slice, type Node, type ResolvedPos, type Schema } from "@tiptap/pm/model";
import { TextSelection, type Selection } from "@tiptap/pm/state";
import { StepMap } from "@tiptap/pm/transform";

import { bodyFromText, parseBody, plainText } from "@/domain/body/document";

import type { BlockSplice } from "../messages";

/** A stored body as a document. One that this release cannot show in full, such as a newer one's, keeps its words. */
export function documentOf(schema: Schema, body: string): Node {
  const json = parseBody(body);
  try {
    const doc = schema.nodeFromJSON(json);
    doc.check();
    return doc;
  } catch {
    return schema.nodeFromJSON(bodyFromText(plainText(json)));
  }
}

/** Blocks that an edit left alone keep their identity, so a keystroke costs its own paragraph and not the whole note. */
export function spliceBetween(before: readonly Node[], after: readonly Node[]): BlockSplice {
  const shared = Math.min(before.length, after.length);
  let head = 0;
  let tail = 0;
  while (head < shared && before[head] === after[head]) head++;
  while (head + tail < shared && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return { head, tail, blocks: after.slice(head, after.length - tail).map((block) => JSON.stringify(block)) };
}

/** The selection in `doc` that lies between the same words as `selection` does in its own document. */
export function carriedOver(selection: Selection, doc: Node): Selection {
  const before = selection.$anchor.doc;
  const { changes } = ChangeSet.create(before).addSteps(doc, [new StepMap([0, before.content.size, doc.content.size])], null);
  const map = new StepMap(changes.flatMap(({ fromA, toA, fromB, toB }) => [fromA, toA - fromA, toB - fromB]));
  return TextSelection.between(doc.resolve(map.map(selection.anchor, -1)), doc.resolve(map.map(selection.head, -1)));
}

/** A paragraph at either end runs on from the text at the caret. In a list, each pasted line or item becomes an item of it. */
export function sliceToPaste(doc: Node, caret: ResolvedPos): Slice {
  if (caret.depth < 3) return new Slice(doc.content, Number(doc.firstChild?.isTextblock), Number(doc.lastChild?.isTextblock));
  const { type } = caret.node(-1);
  const items = doc.children.flatMap((block) =>
    block.isTextblock ? type.create(null, block) : block.children.map((item) => type.create(item.attrs, item.content))
  );
  return Slice.maxOpen(Fragment.from(items));
}
