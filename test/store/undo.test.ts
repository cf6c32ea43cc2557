import fc from "fast-check";
import { expect, test } from "vitest";

import { draftOf, stamped } from "@/domain/records";
import { readTrash } from "@/libs/database/trash";
import { createBoard, duplicateBoard, moveBoard, renameBoard, trashBoard } from "@/store/boards/actions";
import { commit } from "@/store/commit";
import { deleteForever, trashNotes } from "@/store/trash/actions";
import { travel, undoStep } from "@/store/undo/travel";

import { testApp } from "../support/app";
import { aBoard, anAlarm, aNote } from "../support/library";

const start = () =>
  testApp({
    records: { boards: [aBoard(), aBoard({ id: "work" })], notes: [aNote({ id: "n" })], alarms: [anAlarm("n", { id: "a" })] },
  });
const undo = travel("library", "undo");
const redo = travel("library", "redo");
const edit = (id, fields, options) => commit((tx) => tx.update("notes", [id], fields), options);
const add = (fields) => commit((tx) => tx.save("notes", [aNote(fields)]));
const note = (app, id = "n") => app.read((reader) => reader.get("notes", id));
const contents = (app) =>
  app.read(async (reader) => [await reader.all("boards"), await reader.all("notes"), await reader.all("alarms")]);

const editElsewhere = (app, id, fields) =>
  app.library.write("sync", async (tx) => {
    const stored = await tx.entry("notes", id);
    const draft = draftOf("notes", { ...(stored?.value ?? aNote({ id })), ...fields });
    await tx.put([stamped(draft, stored, { deviceId: "other", now: tx.now })], { queue: false });
  });

test("undoing any run of actions gives the library back, and redoing them gives the result back", async () => {
  const action = fc.oneof(
    fc.nat(5).map((x) => edit("n", { x, pinned: x > 2 })),
    fc.constantFrom("home", "work").map((boardId) => edit("n", { boardId })),
    fc.constantFrom("A", "B").map((name) => renameBoard("home", name)),
    fc.constantFrom(
      add(),
      createBoard("New"),
      duplicateBoard("home"),
      moveBoard("home", 1),
      trashNotes(["n"]),
      trashBoard(aBoard({ id: "work" })),
      commit((tx) => tx.erase("alarms", ["a"]))
    )
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action), async (actions) => {
      const app = await start();
      const before = await contents(app);
      for (const each of actions) await app.dispatch(each);
      const after = await contents(app);

      await Promise.all(actions.map(() => app.dispatch(undo)));
      expect(await contents(app)).toEqual(before);
      await Promise.all(actions.map(() => app.dispatch(redo)));
      expect(await contents(app)).toEqual(after);
    }),
    { numRuns: 40 }
  );
});

test("the timeline holds the last 200 steps", async () => {
  const app = await start();
  for (let x = 1; x <= 205; x++) await app.dispatch(edit("n", { x }));
  while (await app.dispatch(undo));
  expect(await note(app)).toMatchObject({ x: 5 });
});

test("undo leaves what another device has changed since, and takes back the rest", async () => {
  const app = await start();
  await app.dispatch(edit("n", { x: 10, pinned: true }));
  await editElsewhere(app, "n", { x: 99, title: "Theirs" });
  await app.dispatch(undo);
  expect(await note(app)).toMatchObject({ x: 99, title: "Theirs", pinned: false });
});

test("undoing the creation of a note that was written in moves it to the Trash", async () => {
  const app = await start();
  await app.dispatch(add({ id: "new" }));
  await app.dispatch(edit("new", { title: "Call dentist" }, { timeline: "none" }));
  await app.dispatch(undo);
  expect(await note(app, "new")).toMatchObject({ title: "Call dentist", deletedAt: app.clock.now });
  await app.dispatch(redo);
  expect(await note(app, "new")).toMatchObject({ deletedAt: null });
});

test("a new board stays when another device has put a note on it, and the user is told", async () => {
  const app = await start();
  const board = await app.dispatch(createBoard("Shared"));
  await editElsewhere(app, "theirs", { boardId: board.id });
  await app.dispatch(undo);
  expect(app.state().resident.boards).toContainEqual(board);
  expect(app.state().feedback.notice.text).toContain("changed since");
});

test("a note never goes back onto a board that was deleted forever", async () => {
  const app = await start();
  await app.dispatch(edit("n", { boardId: "work" }));
  await app.dispatch(trashBoard(aBoard()));
  await app.dispatch(deleteForever(["home"]));
  await app.dispatch(undo);
  expect(await note(app)).toMatchObject({ boardId: "work" });
});

test("a notice's Undo takes back its own deletion, whatever was done after it", async () => {
  const app = await start();
  await app.dispatch(trashNotes(["n"]));
  const { undoStepId } = app.state().feedback.notice;
  await app.dispatch(renameBoard("work", "Office"));
  await app.dispatch(undoStep(undoStepId));
  expect(await note(app)).toMatchObject({ deletedAt: null });
  expect(await app.read((reader) => reader.get("boards", "work"))).toMatchObject({ name: "Office" });
});

test("undo keeps a duplicate whose original was deleted forever", async () => {
  const app = await start();
  await app.dispatch(duplicateBoard("home"));
  await app.dispatch(trashBoard(aBoard()));
  await app.dispatch(deleteForever(["home"]));
  await app.dispatch(undo);
  expect(await app.read((reader) => reader.all("notes"))).toHaveLength(1);
});

test("undo keeps a duplicate whose original was erased by sync", async () => {
  const app = await start();
  await app.dispatch(duplicateBoard("home"));
  await app.library.write("sync", (tx) => tx.erase("boards", ["home"]));
  await app.dispatch(undo);
  expect(await app.read((reader) => reader.all("notes"))).toHaveLength(1);
});

test("undo after an unrelated tombstone moves only the last created note to the Trash", async () => {
  const app = await start();
  const board = await app.dispatch(createBoard("Plans"));
  await app.dispatch(add({ id: "copy", boardId: board.id }));
  await app.library.write("sync", (tx) => tx.erase("notes", ["n"]));
  await app.dispatch(undo);
  expect(await app.read(readTrash)).toMatchObject([{ id: "copy" }]);
});
