import { expect, test } from "vitest";

import { readTrash } from "@/libs/database/trash";
import { trashBoard } from "@/store/boards/actions";
import { deleteForever, restoreFromTrash, trashNotes } from "@/store/trash/actions";
import { purgeTrashAt, purgeTrashByDeviceClock } from "@/store/trash/purge";

import { testApp } from "../support/app";
import { aBoard, aNote } from "../support/library";

const DAY = 86_400_000;
const inTrash = async (app) => (await app.read(readTrash)).map(({ id }) => id);

async function withTrashedNote() {
  const app = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "old" }), aNote({ id: "kept" })] } });
  await app.dispatch(purgeTrashByDeviceClock());
  await app.dispatch(trashNotes(["old"]));
  return app;
}

async function launchAfter(app, ms) {
  app.clock.now += ms;
  await app.dispatch(purgeTrashByDeviceClock());
  return inTrash(app);
}

test("restoring a board leaves the notes deleted before it in the Trash", async () => {
  const app = await withTrashedNote();
  app.clock.now += 1;
  await app.dispatch(trashBoard(aBoard()));
  expect(await inTrash(app)).toEqual(["home", "old"]);

  await app.dispatch(restoreFromTrash({ type: "boards", id: "home", title: "Home" }));
  expect(await inTrash(app)).toEqual(["old"]);
  expect(await app.read((reader) => reader.boardFaces("home"))).toMatchObject([{ id: "kept" }]);
});

test("an item is purged after 30 days and not a moment before", async () => {
  const app = await withTrashedNote();
  expect(await launchAfter(app, 30 * DAY - 1)).toEqual(["old"]);
  expect(await launchAfter(app, 1)).toEqual([]);
  expect(await app.read((reader) => reader.all("notes"))).toMatchObject([{ id: "kept" }]);
});

test("a clock that jumps ahead purges nothing, at any launch, until the user agrees", async () => {
  const app = await withTrashedNote();
  expect(await launchAfter(app, 400 * DAY)).toEqual(["old"]);
  expect(await launchAfter(app, DAY)).toEqual(["old"]);
  await app.dispatch(purgeTrashAt(app.clock.now));
  expect(await inTrash(app)).toEqual([]);
});

test("Delete forever spares an item that has been restored meanwhile", async () => {
  const app = await withTrashedNote();
  await app.dispatch(deleteForever(["old", "kept"]));
  expect(await app.read((reader) => reader.all("notes"))).toMatchObject([{ id: "kept" }]);
});
