import fc from "fast-check";
import { expect, test } from "vitest";

import { layOutCard } from "@/domain/canvas/cardLayout";
import { countRows } from "@/domain/canvas/textWidth";
import { previewText } from "@/domain/notes/preview";
import { withTaskToggled } from "@/domain/notes/tasks";

import { aFace, checklist } from "../../support/canvas";
import { anAlarm, anAttachment } from "../../support/library";

test.each([
  ["", 1],
  ["Book the cabin", 1],
  ["The fern needs more than you think.", 2],
  ["one\ntwo\n", 3],
  ["m".repeat(30), 3],
  ["東".repeat(25), 3],
])("%j takes %i rows of a new card", (text, rows) => {
  expect(countRows([{ text }], 14, 148)).toBe(rows);
});

test("a card's parts lie inside it and clear of each other, whatever it holds and however it is sized", () => {
  const parts = fc.record({
    attachments: fc.subarray(["photo", "voice", "document"].map((kind) => anAttachment("n", { kind }))),
    alarms: fc.subarray([anAlarm("n")]),
    drawings: fc.subarray([{ id: "d" }]),
    linkCards: fc.subarray([{ id: "l" }]),
    noteTags: fc.array(fc.record({ tagId: fc.string() })),
  });
  const notes = fc.record({
    title: fc.oneof(fc.constant(""), fc.lorem({ maxCount: 12 })),
    text: fc.array(fc.string({ unit: "grapheme", maxLength: 60 })).map((lines) => lines.join("\n")),
    width: fc.integer({ min: 96, max: 600 }),
    height: fc.integer({ min: 56, max: 500 }),
    autoHeight: fc.boolean(),
    locked: fc.boolean(),
  });
  fc.assert(
    fc.property(notes, parts, (note, held) => {
      const face = aFace(note, held);
      const { title, lines, blocks, pillRows } = layOutCard(face);
      const bands = [...(title ? [title] : []), ...lines, ...blocks, ...pillRows].sort((a, b) => a.top - b.top);
      for (const [index, { top, height }] of bands.entries())
        expect(top + height).toBeLessThanOrEqual(bands[index + 1]?.top ?? face.height - 8);
    }),
    { numRuns: 300 }
  );
});

test("a card grows with its note up to a limit, and shows more once it is made larger", () => {
  const text = "word ".repeat(5000);
  const heights = ["", "Milk", "Milk\nEggs\nTea", text, text + text].map(
    (words) => aFace({ title: "Shop", text: words }).height
  );
  expect(heights).toEqual([56, 68, 106, 277, 277]);
  expect(previewText(aFace({ text, width: 600, height: 600, autoHeight: false }).lines).length).toBeGreaterThan(2400);
});

test("ticking an item changes that one alone, in nested lists too", () => {
  const doc = JSON.parse(checklist("Pack", "x Leave"));
  doc.content[0].content[0].content.push(JSON.parse(checklist("Socks", "Hat")).content[0]);
  const body = JSON.stringify(doc);
  const ticked = (text) =>
    aFace({ body: text })
      .lines.filter(({ task }) => task.checked)
      .map((line) => previewText([line]));

  expect(ticked(withTaskToggled(body, 2))).toEqual(["Hat", "Leave"]);
  expect(ticked(withTaskToggled(body, 3))).toEqual([]);
  expect(withTaskToggled(withTaskToggled(body, 0), 0)).toBe(body);
  expect(withTaskToggled("plain words", 0)).toBe("plain words");
});
