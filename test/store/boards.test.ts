import fc from "fast-check";
import { expect, test } from "vitest";

import { createBoard, duplicateBoard, moveBoard, trashBoard } from "@/store/boards/actions";
import { selectBoards } from "@/store/boards/selectors";
import { openBoard } from "@/store/openBoard/load";

import { testApp } from "../support/app";
import { aBoard, anAlarm, anAttachment, aNote } from "../support/library";

const names = (app) => selectBoards(app.state()).map(({ name }) => name);

test("a duplicated board has its own notes, which share files and ring nothing twice", async () => {
  const app = await testApp({
    records: {
      boards: [aBoard({ name: "x".repeat(60) })],
      notes: [aNote({ id: "n", title: "Kept" }), aNote({ id: "old", deletedAt: 1 })],
      alarms: [anAlarm("n", { inCalendar: true }), anAlarm("old")],
      attachments: [anAttachment("n", { fileKey: "file" })],
    },
  });
  await app.dispatch(duplicateBoard("home"));

  const copy = selectBoards(app.state())[1];
  const notes = await app.read((reader) => reader.children("notes", [copy.id]));
  const [bundle] = await app.read((reader) => reader.bundles([notes[0].id]));
  expect(copy.name).toBe(`${"x".repeat(55)} copy`);
  expect(notes).toMatchObject([{ title: "Kept" }]);
  expect(bundle).toMatchObject({ alarms: [{ active: false, inCalendar: false }], attachments: [{ fileKey: "file" }] });
  expect(await app.read((reader) => reader.children("alarms", ["n"]))).toMatchObject([{ active: true }]);
  expect(await app.read((reader) => reader.all("alarms"))).toHaveLength(3);
});

test("after a delete, the latest board in the history that still exists is open", async () => {
  const app = await testApp();
  const [a, b, c] = [
    await app.dispatch(createBoard("A")),
    await app.dispatch(createBoard("B")),
    await app.dispatch(createBoard("C")),
  ];
  await app.dispatch(openBoard(a.id));
  await app.dispatch(trashBoard(c));
  expect(app.state().openBoard.boardId).toBe(a.id);
  await app.dispatch(trashBoard(a));
  expect(app.state().openBoard.boardId).toBe(b.id);
  await app.dispatch(trashBoard(b));
  expect(app.state().openBoard.boardId).toBeNull();
});

test("boards stay in the order that they were dragged into, also where devices gave them the same place", async () => {
  const place = fc.integer({ min: 0, max: 3 });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(place, place)), async (moves) => {
      const expected = [..."abcd"];
      const app = await testApp({ records: { boards: expected.map((id) => aBoard({ id, name: id, order: 1 })) } });
      for (const [from, to] of moves) {
        await app.dispatch(moveBoard(expected[from], to));
        expected.splice(to, 0, ...expected.splice(from, 1));
      }
      expect(names(app)).toEqual(expected);
    }),
    { numRuns: 25 }
  );
});
