import { range } from "es-toolkit";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { keepVersions } from "@/libs/database/history";
import { readVersion, readVersionList, readVersionSummary } from "@/libs/database/versions";
import { duplicateBoard } from "@/store/boards/actions";
import { completeHistory, restoreVersion } from "@/store/history/actions";
import { keepPendingVersions, watchHistory } from "@/store/history/keep";
import { travel } from "@/store/undo/travel";

import { setAppState } from "../fakes/packages/react-native";
import { testApp } from "../support/app";
import { aBoard, aNote, anAlarm, anAttachment } from "../support/library";
import { allOn, change, historyOn, noteOn, textOn, textsInHistory, write } from "../support/sync/devices";

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => void vi.useRealTimers());

async function start(records = {}) {
  const app = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "n" })], ...records } });
  onTestFinished(app.dispatch(watchHistory));
  return app;
}

const rest = (ms = 2000) => vi.advanceTimersByTimeAsync(ms);

test("a version is kept once a note has rested for two seconds", async () => {
  const app = await start();
  for (const text of ["m", "mi", "milk"]) await write(app, text).then(() => rest(1999));
  expect(await textsInHistory(app)).toEqual([]);
  await rest(1);
  expect(await textsInHistory(app)).toEqual(["milk"]);
});

test("leaving the note or the app keeps the version at once", async () => {
  const app = await start();
  await write(app, "one");
  await app.dispatch(keepPendingVersions());
  await write(app, "two");
  setAppState("background");
  setAppState("active");
  expect(await textsInHistory(app)).toEqual(["two", "one"]);
});

test("the first edit keeps what an imported note held before it", async () => {
  const app = await start({ notes: [aNote({ id: "n", text: "imported" })], attachments: [anAttachment("n", { id: "file" })] });
  await change(app, (tx) => tx.erase("attachments", ["file"]));
  await write(app, "edited").then(() => rest());
  expect(await historyOn(app)).toMatchObject([
    { text: "edited", attachments: [] },
    { text: "imported", attachments: [{ id: "file" }] },
  ]);
  expect(await app.read((reader) => reader.usedMediaKeys())).toHaveLength(1);
});

test("moving, pinning, copying, colouring many and recognising text make no version", async () => {
  const notes = ["n", "m"].map((id) => aNote({ id, text: id }));
  const app = await start({ notes, attachments: [anAttachment("n", { id: "file" })] });
  await change(app, (tx) => tx.update("notes", ["n"], { x: 5, pinned: true, textZoom: 200 }));
  await change(app, (tx) => tx.update("notes", ["n", "m"], { bgValue: "mint" }));
  await app.dispatch(duplicateBoard("home"));
  await app.library.write("upkeep", (tx) => tx.update("attachments", ["file"], { ocrText: "invoice" }));
  await rest();
  expect(await allOn(app, "versions")).toEqual([]);
});

test("an edit that leads back to an earlier state is listed on top", async () => {
  const app = await start({ notes: [aNote({ id: "n", text: "words", bgValue: "sky" })] });
  for (const bgValue of ["mint", "sky"]) await change(app, (tx) => tx.update("notes", ["n"], { bgValue })).then(() => rest());
  await app.dispatch(completeHistory("n"));
  expect((await historyOn(app)).map(({ note }) => note.bgValue)).toEqual(["sky", "mint", "sky"]);
});

test("a restore is a new version, keeps the text that it replaces at once, and can be undone", async () => {
  const app = await start();
  for (const text of ["one", "two"]) await write(app, text).then(() => rest());
  await write(app, "three");
  await app.dispatch(restoreVersion((await historyOn(app)).at(-1).id));
  expect(await textOn(app)).toBe("one");
  expect(await textsInHistory(app)).toEqual(["one", "three", "two", "one"]);

  await app.dispatch(travel("library", "undo"));
  expect(await textOn(app)).toBe("three");
});

test("a restore brings back attachments and drawings, and leaves the lock, the place and live alarms alone", async () => {
  const drawing = { id: "drawing", noteId: "n", shapes: JSON.stringify(range(3000)), createdAt: 1 };
  const app = await start({
    attachments: [anAttachment("n", { id: "old" })],
    drawings: [drawing],
    alarms: [anAlarm("n", { id: "removed" })],
  });
  await app.dispatch(completeHistory("n"));
  const [first] = await historyOn(app);
  await change(app, async (tx) => {
    for (const [type, id] of [
      ["attachments", "old"],
      ["drawings", "drawing"],
      ["alarms", "removed"],
    ])
      await tx.erase(type, [id]);
    await tx.save("attachments", [anAttachment("n", { id: "new" })]);
    await tx.save("alarms", [anAlarm("n", { id: "added" })]);
    await tx.update("notes", ["n"], { locked: true, x: 90 });
  });

  await app.dispatch(restoreVersion(first.id));
  expect(await allOn(app, "attachments")).toMatchObject([{ id: "old" }]);
  expect(await allOn(app, "drawings")).toEqual([drawing]);
  expect(await allOn(app, "alarms")).toMatchObject([
    { id: "added", active: true },
    { id: "removed", active: false },
  ]);
  expect(await noteOn(app)).toMatchObject({ locked: true, x: 90 });
});

test("a restore puts back no tag that was deleted, and no sixth alarm", async () => {
  const app = await start({
    tags: [{ id: "t", name: "food" }],
    noteTags: [{ id: "n_t", noteId: "n", tagId: "t" }],
    alarms: [anAlarm("n", { id: "old" })],
  });
  await app.dispatch(completeHistory("n"));
  const [first] = await historyOn(app);
  await change(app, async (tx) => {
    await tx.erase("tags", ["t"]);
    await tx.erase("alarms", ["old"]);
    await tx.save(
      "alarms",
      range(5).map(() => anAlarm("n"))
    );
  });
  await app.dispatch(restoreVersion(first.id));
  expect(await allOn(app, "noteTags")).toEqual([]);
  expect(await allOn(app, "alarms")).toHaveLength(5);
});

test("a large drawing is stored once, however many versions hold it", async () => {
  const shapes = JSON.stringify(range(50_000));
  const app = await start({ drawings: [{ id: "drawing", noteId: "n", shapes, createdAt: 1 }] });
  for (const index of range(10)) await write(app, `text ${index}`).then(() => rest());
  expect((await historyOn(app)).map(({ drawings }) => drawings[0].shapes.length)).toEqual(Array(11).fill(shapes.length));
  expect(JSON.stringify(await allOn(app, "versions")).length).toBeLessThan(shapes.length * 1.1);
});

test("keeping a state twice makes one version", async () => {
  const app = await start({ notes: [aNote({ id: "n", text: "words" })] });
  await change(app, (tx) => keepVersions(tx, ["n", "missing"]).then(() => keepVersions(tx, ["n"])));
  expect(await textsInHistory(app)).toEqual(["words"]);
});

test("a damaged version is refused in words, and changes nothing", async () => {
  const app = await start({ versions: [{ id: "bad", noteId: "n", snapshot: "{ cut", fileKeys: [], createdAt: 1 }] });
  expect(await app.read((reader) => readVersionSummary(reader, "bad"))).toBeNull();
  expect(await app.read((reader) => readVersion(reader, "bad"))).toBeNull();
  await expect(app.dispatch(restoreVersion("bad"))).rejects.toMatchObject({ key: "history.notHere" });
});

test("5,000 versions are listed newest first from an index, with no snapshot read and nothing sorted", async () => {
  const idOf = (index) => `n.${index.toString(36).padStart(10, "0")}-device.digest`;
  const app = await start({
    versions: range(5000).map((index) => ({ id: idOf(index), noteId: "n", snapshot: "{}", fileKeys: [], createdAt: -index })),
  });
  const select = vi.spyOn(app.sql, "select");
  const list = await app.read((reader) => readVersionList(reader, "n"));
  expect(list.map(({ id }) => id)).toEqual(range(5000).map(idOf).reverse());

  const [source, ...params] = select.mock.lastCall;
  const steps = await app.sql.select(`EXPLAIN ${source}`, ...params);
  expect(steps.filter(({ opcode, p4 }) => /Sort/.test(opcode) || /^->>/.test(p4 ?? ""))).toEqual([]);
});
