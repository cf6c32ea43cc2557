import { pick } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import { NOTE_COLOR_NAMES } from "@/constants/noteColors";
import { parseBody } from "@/domain/body/document";
import { readHtml } from "@/domain/markup";
import { withLinks } from "@/domain/transfer/markdown/dialect";
import { readMarkdown } from "@/domain/transfer/markdown/read";
import { markdownOf } from "@/domain/transfer/markdown/write";

import { testApp } from "../../support/app";
import { aConnector, aFrame } from "../../support/canvas";
import { aBoard, aNote } from "../../support/library";
import { exportedBoard, imported } from "./support";

const PIECES = [
  ..."ab é字😀*_~`#>-+=|[]()!<&\\:.1\t\"'",
  "  ",
  "1. ",
  "- ",
  "[x] ",
  "---",
  "<b>",
  "&amp;",
  "![[a.png]]",
  "https://site.test/a_b ",
];
const words = fc.string({ unit: fc.constantFrom(...PIECES), minLength: 1, maxLength: 6 });
const name = words.map((text) => text.trim()).filter(Boolean);

const marks = fc
  .tuple(
    fc.subarray([{ type: "link", attrs: { href: "https://site.test/a_(b)?c=d&amp;e" } }]),
    fc.subarray([{ color: "#b3122b" }, { fontFamily: "monospace" }, { fontSize: "1.5em" }, { fontFamily: "Georgia, serif" }], {
      maxLength: 1,
    }),
    fc.subarray(["bold", "italic", "strike", "underline"])
  )
  .map(([link, style, flags]) => [
    ...link,
    ...style.map((attrs) => ({ type: "textStyle", attrs })),
    ...flags.map((type) => ({ type })),
  ]);
const run = fc.record({ type: fc.constant("text"), text: words, marks: fc.oneof(fc.constant([]), marks) });
const inline = fc.oneof({ arbitrary: run, weight: 8 }, fc.constant({ type: "hardBreak" }));

// Markdown cannot hold white space at the end of a line, or empty lines at either end of a text.
const paragraph = fc
  .tuple(fc.array(inline, { maxLength: 3 }), run, name)
  .map(([content, last, text]) => ({ type: "paragraph", content: [...content, { ...last, text }] }));
const line = fc.oneof({ arbitrary: paragraph, weight: 4 }, fc.constant({ type: "paragraph" }));

const list = (depth) =>
  fc
    .tuple(
      fc.constantFrom("bulletList", "orderedList", "taskList"),
      fc.constantFrom(1, 7),
      fc.array(fc.tuple(line, fc.boolean(), depth > 0 ? fc.array(list(depth - 1), { maxLength: 1 }) : fc.constant([])), {
        minLength: 1,
        maxLength: 3,
      })
    )
    .map(([type, start, items]) => ({
      type,
      ...(type === "orderedList" && { attrs: { start } }),
      content: items.map(([first, checked, nested]) => ({
        ...(type === "taskList" ? { type: "taskItem", attrs: { checked } } : { type: "listItem" }),
        content: [first, ...nested],
      })),
    }));

const doc = fc.array(fc.oneof(line, line, list(2)), { maxLength: 5 }).map((blocks) => {
  const filled = blocks.map((block) => Boolean(block.content));
  return withLinks({ type: "doc", content: blocks.slice(filled.indexOf(true), filled.lastIndexOf(true) + 1) });
});

/** What a reader sees: each line with its list markers, and each character with its marks. */
function seenIn(node, lead = "") {
  return (node.content ?? []).flatMap((child, index) => {
    if (child.type !== "paragraph") {
      const marker = { orderedList: `${node.attrs?.start + index}.`, bulletList: "-", taskList: `[${child.attrs?.checked}]` }[
        node.type
      ];
      return seenIn(child, lead + (marker ?? ""));
    }
    const characters = (child.content ?? []).flatMap(({ text = "\n", marks: worn = [] }) =>
      [...text].map(
        (character) => character + worn.map(({ type, attrs }) => `‹${attrs ? Object.values(attrs) : type}›`).join("")
      )
    );
    return lead + characters.join("");
  });
}

test("a note written as Markdown is read back as the same note", () => {
  fc.assert(
    fc.property(fc.oneof(fc.constant(""), name), doc, (title, body) => {
      const markdown = markdownOf({ note: { title, body: JSON.stringify(body) }, links: [], files: [] });
      const read = readMarkdown(markdown, { readHtml, find: () => undefined }, { titleDepth: 6 });
      expect([read.title ?? "", seenIn(read.body).join("¶")], markdown).toEqual([title, seenIn(body).join("¶")]);
    }),
    { numRuns: 300 }
  );
});

const place = fc.integer({ min: -1e7, max: 1e7 });
const box = { x: place, y: place, width: fc.integer({ min: 96, max: 900 }), height: fc.integer({ min: 56, max: 900 }) };
const color = fc.constantFrom(...NOTE_COLOR_NAMES);
const TAGS = ["home", "to do", "été"];
const NOTE = {
  ...box,
  title: fc.oneof(fc.constant(""), name),
  bgValue: color,
  pinned: fc.boolean(),
  autoHeight: fc.boolean(),
  createdAt: fc.nat(),
  updatedAt: fc.nat(),
};

const board = fc.record({
  notes: fc.array(fc.record({ ...NOTE, body: doc.map(JSON.stringify), tags: fc.subarray(TAGS) }), {
    minLength: 1,
    maxLength: 4,
  }),
  frames: fc.array(fc.record({ ...box, name, color: fc.option(color) }), { maxLength: 2 }),
  edges: fc.array(fc.tuple(fc.nat(5), fc.nat(5), fc.oneof(fc.constant(""), name))),
});

/** A board without its ids. A card that fits its content has no height of its own. */
function essenceOf({ notes, frames, connectors }) {
  const items = new Map([
    ...frames.map((frame) => [frame.id, pick(frame, [...Object.keys(box), "name", "color"])]),
    ...notes
      .toSorted((a, b) => a.z - b.z)
      .map((note) => [
        note.id,
        {
          ...pick(note, [...Object.keys(NOTE), "tags"]),
          ...(note.autoHeight && { height: 0 }),
          body: seenIn(parseBody(note.body)).join("¶"),
        },
      ]),
  ]);
  const arrows = connectors.map(({ fromId, toId, label }) => JSON.stringify([items.get(fromId), items.get(toId), label]));
  return { items: [...items.values()], arrows: arrows.sort() };
}

test("a board exported as JSON Canvas is imported as the same board", async () => {
  await fc.assert(
    fc.asyncProperty(board, async (made) => {
      const notes = made.notes.map((note, z) => aNote({ ...note, z }));
      const frames = made.frames.map((frame, index) => aFrame({ ...frame, id: `frame${index}` }));
      const ids = [...notes, ...frames].map(({ id }) => id);
      const connectors = made.edges
        .filter(([from, to]) => from !== to && ids[from] && ids[to])
        .map(([from, to, label], index) => aConnector(ids[from], ids[to], { id: `edge${index}`, label }));
      const tags = TAGS.map((tag, index) => ({ id: `tag${index}`, name: tag }));
      const noteTags = notes.flatMap(({ id, tags: worn }) =>
        tags.filter((tag) => worn.includes(tag.name)).map((tag) => ({ id: `${id}_${tag.id}`, noteId: id, tagId: tag.id }))
      );
      const app = await testApp({ records: { boards: [aBoard()], tags, notes, noteTags, frames, connectors } });

      const file = await exportedBoard(app, "canvas");
      const back = await imported({ [file.name]: file.bytes });
      expect(back.skipped).toEqual([]);
      expect(essenceOf(back)).toEqual(essenceOf({ notes, frames, connectors }));
    }),
    { numRuns: 25 }
  );
});
