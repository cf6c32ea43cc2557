import { expect, test, vi } from "vitest";

import { encloses, overlaps } from "@/domain/canvas/geometry";
import { colorItems, deleteItems, fitToContent, moveItems, place, tidyCards } from "@/store/canvas/arranging";
import { connect, deleteConnector, labelConnector, reverseConnector } from "@/store/canvas/connectors";
import { selectContent } from "@/store/canvas/content";
import { duplicateItems, moveToBoard } from "@/store/canvas/copying";
import { createFrame, renameFrame } from "@/store/canvas/frames";
import { selectionSet } from "@/store/canvas/slice";
import { duplicateBoard } from "@/store/boards/actions";
import { selectLockPrompt } from "@/store/lock/slice";
import { createNote, placeNewNote, setPinned, toggleTask } from "@/store/notes/actions";
import { openBoard } from "@/store/openBoard/load";
import { changeSetting } from "@/store/settings/settings";
import { restoreFromTrash } from "@/store/trash/actions";
import { travel } from "@/store/undo/travel";

import { testApp } from "../../support/app";
import { aConnector, aFrame, checklist } from "../../support/canvas";
import { aBoard, anAlarm, aNote } from "../../support/library";

/** "a" and "b" lie in a frame and "c" outside it, connected in that order. */
async function board(fieldsOfA = {}) {
  const app = await testApp({
    records: {
      boards: ["home", "work", "trip"].map((id, order) => aBoard({ id, name: id, order })),
      notes: [
        aNote({ id: "a", title: "A", x: 20, y: 20, z: 1, body: checklist("Milk"), ...fieldsOfA }),
        aNote({ id: "b", title: "B", x: 60, y: 150, z: 2, autoHeight: false }),
        aNote({ id: "c", title: "C", x: 600, y: 0, z: 9e12 }),
      ],
      alarms: [anAlarm("a")],
      frames: [aFrame({ id: "frame" })],
      connectors: [aConnector("a", "b"), aConnector("b", "c")],
    },
  });
  await app.dispatch(openBoard("home"));
  const byId = (items) => [...items].sort((one, other) => one.id.localeCompare(other.id));
  const on = (boardId) =>
    app.read(async (reader) => ({
      notes: byId(await reader.children("notes", [boardId])),
      frames: byId(await reader.children("frames", [boardId])),
      connectors: byId(await reader.children("connectors", [boardId])),
    }));
  const shown = () => selectContent(app.state());
  return { ...app, on, shown, face: (id) => shown().faces.find((face) => face.id === id) };
}

test.each([
  ["adding a note", createNote()],
  ["moving", moveItems(["frame", "c"], { x: 5, y: 9 })],
  ["resizing", place([{ id: "a", width: 300, height: 300, autoHeight: false }])],
  ["fitting to content", fitToContent(["b"])],
  ["tidying", tidyCards(["a", "b", "c"])],
  ["colouring", colorItems(["a", "b", "frame"], "mint")],
  ["pinning", setPinned(["a", "b"], true)],
  ["ticking", toggleTask("a", 0)],
  ["deleting", deleteItems(["a", "frame"])],
  ["duplicating", duplicateItems(["frame"], ["home", "work"])],
  ["moving to a board", moveToBoard(["a", "b"], "work")],
  ["framing", createFrame("Later", { x: 0, y: 0 })],
  ["renaming a frame", renameFrame("frame", "Soon")],
  ["connecting", connect("c", "frame")],
  ["labelling", labelConnector("a-b", "then")],
  ["reversing", reverseConnector("a-b")],
  ["disconnecting", deleteConnector("a-b")],
])("%s is one undo step, and one redo", async (_, action) => {
  const app = await board();
  const stored = async () => [await app.on("home"), await app.on("work")];
  const before = await stored();
  await app.dispatch(action);
  const after = await stored();
  expect(after).not.toEqual(before);

  await app.dispatch(travel("library", "undo"));
  expect(await stored()).toEqual(before);
  await app.dispatch(travel("library", "redo"));
  expect(await stored()).toEqual(after);
});

test("new notes take the default colour and never cover each other, even when made at once or in one transaction", async () => {
  const app = await board();
  await app.dispatch(changeSetting("defaultColor", "sky"));
  await Promise.all([1, 2, 3].map(() => app.dispatch(createNote({}, { x: 100, y: 100 }))));
  await app.library.write("user", async (tx) => {
    for (const title of ["One", "Two"]) await placeNewNote(tx, app.state(), { boardId: "home", title });
  });
  const { faces } = app.shown();
  expect(faces.filter(({ bgValue }) => bgValue === "sky")).toHaveLength(5);
  expect(faces.filter((face) => faces.some((other) => other !== face && overlaps(face, other)))).toEqual([]);
});

test("the card last moved is on top, whatever clock placed the others, and its text counts as unchanged", async () => {
  const app = await board();
  const { stamps } = await app.read((reader) => reader.entry("notes", "a"));
  await app.dispatch(moveItems(["a"], { x: 580, y: 0 }));
  expect(app.face("a").z).toBeGreaterThan(app.face("c").z);
  expect((await app.read((reader) => reader.entry("notes", "a"))).stamps.content).toEqual(stamps.content);
});

test("a dropped card stays where it fell while it is stored, and goes back if that fails", async () => {
  const app = await board();
  const moves = [app.dispatch(moveItems(["c"], { x: 10, y: 0 })), app.dispatch(moveItems(["c"], { x: 10, y: 0 }))];
  expect(app.face("c").x).toBe(620);
  await Promise.all(moves);

  vi.spyOn(app.library, "write").mockRejectedValueOnce(new Error("disk full"));
  await expect(app.dispatch(moveItems(["c"], { x: 500, y: 0 }))).rejects.toThrow("disk full");
  expect(app.face("c").x).toBe(620);
});

test("a frame carries its cards along, and leaves them when it is deleted", async () => {
  const app = await board();
  await app.dispatch(moveItems(["frame"], { x: 0, y: 1000 }));
  await app.dispatch(deleteItems(["frame"]));
  expect(app.shown().frames).toEqual([]);
  expect(["a", "b", "c"].map((id) => app.face(id).y)).toEqual([1020, 1150, 0]);
});

test("a new frame goes round the selection, or else captures nothing", async () => {
  const app = await board();
  const empty = await app.dispatch(createFrame("Empty", { x: 650, y: 20 }));
  expect(app.shown().faces.some((face) => overlaps(face, empty))).toBe(false);
  app.dispatch(selectionSet(["c"]));
  expect(encloses(await app.dispatch(createFrame(" Around ", { x: 0, y: 0 })), app.face("c"))).toBe(true);
});

test.each([
  [createFrame("  ", { x: 0, y: 0 }), "common.nameBlank"],
  [renameFrame("frame", "x".repeat(61)), "common.nameTooLong"],
  [labelConnector("a-b", "x".repeat(61)), "common.nameTooLong"],
  [connect("a", "b"), "canvas.connector.exists"],
])("bad input %# is refused and changes nothing", async (action, key) => {
  const app = await board();
  const before = await app.on("home");
  await expect(app.dispatch(action)).rejects.toMatchObject({ key });
  expect(await app.on("home")).toEqual(before);
});

test("a trashed note's connectors hide, and return with it", async () => {
  const app = await board();
  await app.dispatch(deleteItems(["b"]));
  expect(app.shown().arrows).toEqual([]);
  await app.dispatch(restoreFromTrash({ type: "notes", id: "b", title: "B" }));
  expect(app.shown().arrows).toHaveLength(2);
});

test("copies on several boards keep their arrangement and their own connector, with alarms switched off", async () => {
  const app = await board();
  await app.dispatch(duplicateItems(["a", "b"], ["work", "trip"]));
  for (const boardId of ["work", "trip"]) {
    const { notes, connectors } = await app.on(boardId);
    const [a, b] = ["A", "B"].map((title) => notes.find((note) => note.title === title));
    expect([b.x - a.x, b.y - a.y, b.z > a.z]).toEqual([40, 130, true]);
    expect(connectors).toMatchObject([{ fromId: a.id, toId: b.id }]);
    expect(await app.read((reader) => reader.children("alarms", [a.id]))).toMatchObject([{ active: false }]);
  }
});

test("moving cards to a board takes the connectors among them, and leaves none hanging", async () => {
  const app = await board();
  await app.dispatch(moveToBoard(["frame"], "work"));
  expect(await app.on("home")).toMatchObject({ notes: [{ id: "c" }], frames: [], connectors: [] });
  expect(await app.on("work")).toMatchObject({
    notes: [{ id: "a" }, { id: "b" }],
    frames: [{ id: "frame" }],
    connectors: [{ id: "a-b" }],
  });
});

test("a duplicated board has frames and connectors of its own", async () => {
  const app = await board();
  await app.dispatch(duplicateBoard("home"));
  await app.dispatch(openBoard(app.state().resident.boards.find(({ name }) => name === "home copy").id));
  expect(app.shown().frames).toMatchObject([{ name: "Plan" }]);
  expect(
    app
      .shown()
      .arrows.map(({ from, to }) => from.title + to.title)
      .sort()
  ).toEqual(["AB", "BC"]);
});

test.each([false, true])(
  "a locked note is duplicated only past the gate (passed: %s), and its copy is locked",
  async (passed) => {
    const app = await board({ locked: true });
    const duplicating = app.dispatch(duplicateItems(["frame"], ["work"]));
    (await vi.waitUntil(() => selectLockPrompt(app.state()), { timeout: 30_000 })).settle(passed);
    await duplicating;
    expect((await app.on("work")).notes.filter(({ title }) => title === "A")).toMatchObject(passed ? [{ locked: true }] : []);
  }
);

test("a duplicated frame does not overlap its original", async () => {
  const app = await board();
  const original = await app.dispatch(createFrame("Empty", { x: 3000, y: 0 }));
  await app.dispatch(duplicateItems([original.id], ["home"]));
  const copy = app.shown().frames.find(({ id, name }) => name === "Empty" && id !== original.id);
  expect(overlaps(copy, original)).toBe(false);
});
