import { expect, test, vi } from "vitest";

import { readThumbnail } from "@/libs/database/drawings";
import { readDrawing, recoverDrawings } from "@/store/drawing/actions";
import { startDrawing } from "@/store/drawing/session";
import { timelineEntered } from "@/store/undo/slice";
import { travel } from "@/store/undo/travel";

import { testApp } from "../../support/app";
import { aDrawing, aShape, scribbles } from "../../support/drawings";
import { aBoard, aNote, saveRecords } from "../../support/library";

const [ONE, TWO, THREE, FOUR] = [1, 2, 3, 4].map((at) => aShape([at, at, 100 * at, at]));
const drawn = async (app) => (await app.read((reader) => reader.all("drawings"))).map(({ shapes }) => JSON.parse(shapes));
const readJournal = (app) => app.services.keyValues.getItem("unsaved-strokes");
const failNextWrite = (app) => vi.spyOn(app.sql, "run").mockRejectedValueOnce(new Error("database or disk is full"));

async function drawingOn(shapes) {
  const drawings = shapes ? [aDrawing("note", shapes, { id: "sketch" })] : [];
  const app = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "note" })], drawings } });
  app.dispatch(timelineEntered("editor"));
  return { app, session: app.dispatch(startDrawing("note", shapes, shapes && "sketch")) };
}

test("a first stroke is in the note at once, and all up to Done is one step of the editor's undo", async () => {
  const { app, session } = await drawingOn();
  await session.keep([ONE]);
  expect(await drawn(app)).toEqual([[ONE]]);
  await Promise.all([session.store([ONE, TWO]), session.finish([ONE, TWO, THREE]), session.finish([ONE, TWO, THREE])]);
  expect(app.state().undo.editor.undo).toHaveLength(1);

  await app.dispatch(travel("editor", "undo"));
  expect(await drawn(app)).toEqual([]);
  await app.dispatch(travel("editor", "redo"));
  expect(await drawn(app)).toEqual([[ONE, TWO, THREE]]);
});

test("strokes and erasures survive the app being stopped before Done", async () => {
  const { app, session } = await drawingOn([ONE, TWO]);
  await session.keep([TWO, THREE, FOUR]);
  await session.keep([TWO, THREE]);
  expect(await drawn(app)).toEqual([[ONE, TWO]]);

  const relaunched = await app.restart();
  await relaunched.dispatch(recoverDrawings());
  expect([await drawn(relaunched), await readJournal(app)]).toEqual([[[TWO, THREE]], null]);
});

test("strokes survive a tab that closes before the database has answered", async () => {
  const { app, session } = await drawingOn();
  vi.spyOn(app.library, "write").mockReturnValue(new Promise(() => {}));
  void session.finish([ONE, TWO]);
  const relaunched = await app.restart();
  await relaunched.dispatch(recoverDrawings());
  expect(await drawn(relaunched)).toEqual([[ONE, TWO]]);
});

test("strokes that the journal has no room for go straight into the note", async () => {
  const { app, session } = await drawingOn([ONE]);
  const many = [ONE, ...scribbles(500)];
  await session.keep(many);
  expect((await drawn(app))[0]).toHaveLength(501);
  vi.spyOn(app.services.keyValues, "setItem").mockRejectedValue(new Error("Quota exceeded"));
  await session.keep([...many, TWO]);
  expect((await drawn(app))[0]).toHaveLength(502);
});

test("a drawing left blank leaves no record and no step", async () => {
  const { app, session } = await drawingOn();
  await session.keep([ONE]);
  await session.finish([]);
  expect([await drawn(app), app.state().undo.editor.undo]).toEqual([[], []]);
});

test("strokes that arrive from another device while drawing are kept", async () => {
  const { app, session } = await drawingOn([ONE, TWO]);
  await saveRecords(app.library, { drawings: [aDrawing("note", [ONE, TWO, THREE], { id: "sketch" })] });
  await session.finish([TWO, FOUR]);
  expect(await drawn(app)).toEqual([[TWO, THREE, FOUR]]);
});

test("a note deleted forever meanwhile gets no drawing", async () => {
  const { app, session } = await drawingOn([ONE]);
  await session.keep([ONE, TWO]);
  await app.library.write("sync", (tx) => tx.erase("notes", ["note"]));
  await session.finish([ONE, TWO]);
  expect([await drawn(app), await readJournal(app)]).toEqual([[], null]);
});

test("a save that failed is made in full by the next", async () => {
  const { app, session } = await drawingOn([ONE]);
  failNextWrite(app);
  await expect(session.finish([ONE, TWO])).rejects.toThrow("full");
  await session.finish([ONE, TWO, THREE]);
  expect(await drawn(app)).toEqual([[ONE, TWO, THREE]]);
});

test("a failed save is retried when the drawing is reopened", async () => {
  const { app, session } = await drawingOn([ONE]);
  failNextWrite(app);
  await expect(session.finish([ONE, TWO])).rejects.toThrow("full");

  const drawing = await app.dispatch(readDrawing("sketch"));
  expect(JSON.parse(drawing.shapes)).toEqual([ONE, TWO]);
});

test("a drawing opens although the retry of a failed save fails", async () => {
  const { app, session } = await drawingOn([ONE]);
  failNextWrite(app);
  await expect(session.finish([ONE, TWO])).rejects.toThrow("full");

  failNextWrite(app);
  const drawing = await app.dispatch(readDrawing("sketch"));
  expect(JSON.parse(drawing.shapes)).toEqual([ONE]);
});

test("a later session does not overwrite the journal entry of a failed save", async () => {
  const { app, session } = await drawingOn([ONE]);
  failNextWrite(app);
  await expect(session.finish([ONE, TWO])).rejects.toThrow("full");
  await app.dispatch(startDrawing("note")).finish([THREE]);

  const relaunched = await app.restart();
  await relaunched.dispatch(recoverDrawings());
  expect(await drawn(relaunched)).toEqual(expect.arrayContaining([[ONE, TWO], [THREE]]));
});

test("a later session does not overwrite the journal entry of a failed recovery", async () => {
  const { app, session } = await drawingOn([ONE]);
  await session.keep([ONE, TWO]);
  const secondLaunch = await app.restart();
  failNextWrite(secondLaunch);
  await expect(secondLaunch.dispatch(recoverDrawings())).rejects.toThrow("full");
  await secondLaunch.dispatch(startDrawing("note")).finish([THREE]);

  const thirdLaunch = await app.restart();
  await thirdLaunch.dispatch(recoverDrawings());
  expect(await drawn(thirdLaunch)).toEqual(expect.arrayContaining([[ONE, TWO], [THREE]]));
});

test("a journal written by release 1.0.0 is recovered", async () => {
  const { app } = await drawingOn([ONE]);
  const edit = { id: "sketch", noteId: "note", added: [TWO], removed: [] };
  await app.services.keyValues.setItem("unsaved-strokes", JSON.stringify(edit));
  await app.dispatch(recoverDrawings());
  expect(await drawn(app)).toEqual([[ONE, TWO]]);
});

test("a card's picture is made once, and again when the drawing changes", async () => {
  const { app, session } = await drawingOn([ONE]);
  const thumbnail = () => app.read((reader) => readThumbnail(reader, "sketch"));
  const first = await thumbnail();
  expect(await thumbnail()).toBe(first);
  await session.finish([ONE, FOUR]);
  expect((await thumbnail()).box.width).toBeGreaterThan(400);
});
