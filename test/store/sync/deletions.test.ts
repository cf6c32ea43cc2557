import { millisecondsInDay as DAY } from "date-fns/constants";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { draftOf } from "@/domain/records";
import { openChannel } from "@/libs/sync/channel";
import { receive } from "@/libs/sync/receive";
import { addAttachments } from "@/store/attachments/attach";
import { trashBoard } from "@/store/boards/actions";
import { startDrawing } from "@/store/drawing/session";
import { setBackground } from "@/store/editor/actions";
import { dropIfEmpty } from "@/store/editor/saveText";
import { keepPendingVersions } from "@/store/history/keep";
import { createLinkCard } from "@/store/links/actions";
import { stopSyncing } from "@/store/sync/link";
import { deleteForever, restoreFromTrash, trashNotes } from "@/store/trash/actions";

import { aConnector } from "../../support/canvas";
import { aShape } from "../../support/drawings";
import { aBoard, aNote, anAlarm, anAttachment } from "../../support/library";
import { aPlace } from "../../support/places";
import { allOn, change, noteOn, syncAll, textOn, textsInHistory, twoDevices, write } from "../../support/sync/devices";

const LARGE_BOARD_NOTE_COUNT = 520;

/** Stops the listener events of `blockedFeed` from reaching `app`. */
function blockEvents(app, blockedFeed) {
  app.network.travel = (leg, feed) => leg === "event" && feed === blockedFeed && new Promise(() => {});
}

async function eraseNote(app) {
  await app.dispatch(trashNotes(["n"]));
  await app.dispatch(deleteForever(["n"]));
}

test("a deletion outlives the purge, and reaches a device that was offline for weeks", async () => {
  const { server, a, b } = await twoDevices({ alarms: [anAlarm("n")] });
  await write(a, "Old");
  await a.dispatch(keepPendingVersions());
  await syncAll(a, b);
  b.network.setOnline(false);
  await eraseNote(a);
  await syncAll(a);
  server.now = a.clock.now = b.clock.now = Date.UTC(2027, 2, 1);

  await syncAll(a, b);
  for (const type of ["notes", "alarms", "versions"]) {
    expect([await allOn(a, type), await allOn(b, type)]).toEqual([[], []]);
    expect(new Set(server.documents(type).map(({ data }) => data))).toEqual(new Set([null]));
  }
});

test("a later drag or a new alarm does not bring a deleted note back", async () => {
  const { a, b } = await twoDevices();
  b.network.setOnline(false);
  await eraseNote(a);
  b.clock.now += DAY;
  await change(b, (tx) => tx.update("notes", ["n"], { x: 9 }).then(() => tx.save("alarms", [anAlarm("n")])));
  await syncAll(a, b);
  for (const type of ["notes", "alarms", "versions"]) expect([await allOn(a, type), await allOn(b, type)]).toEqual([[], []]);
});

test.each(["deleter", "writer"])("unseen text brings a note back whole and locked, when the %s syncs first", async (first) => {
  const { a, b } = await twoDevices({
    notes: [aNote({ id: "n", text: "v1", locked: true })],
    attachments: [anAttachment("n")],
  });
  for (const app of [a, b]) app.network.setOnline(false);
  a.clock.now = Date.UTC(2050, 0);
  await eraseNote(a);
  await write(b, "draft");
  await b.dispatch(keepPendingVersions());
  await write(b, "keep me");

  await syncAll(...(first === "deleter" ? [a, b] : [b, a]));
  for (const app of [a, b]) {
    expect(await textOn(app)).toBe("keep me");
    expect(await noteOn(app)).toMatchObject({ boardId: "home", deletedAt: null, locked: true });
    expect(await allOn(app, "attachments")).toHaveLength(1);
    expect(await textsInHistory(app)).toContain("draft");
  }
});

describe.each(["deleter", "writer"])("when the %s syncs first", (first) => {
  /** Erases the note on device `a` while `edit` runs on the offline device `b`, then syncs both. */
  async function editDuringDeletion(edit) {
    const { a, b } = await twoDevices();
    for (const app of [a, b]) app.network.setOnline(false);
    await eraseNote(a);
    await edit(b);
    await syncAll(...(first === "deleter" ? [a, b] : [b, a]));
    return [a, b];
  }

  test("a concurrent drawing restores a note that was deleted forever", async () => {
    const apps = await editDuringDeletion((app) => app.dispatch(startDrawing("n")).finish([aShape([0, 0, 30, 9])]));
    for (const app of apps) {
      expect(await noteOn(app)).toMatchObject({ deletedAt: null });
      expect(await allOn(app, "drawings")).toHaveLength(1);
    }
  });

  test("a concurrent link card restores a note that was deleted forever", async () => {
    const apps = await editDuringDeletion((app) => change(app, (tx) => createLinkCard(tx, "n", "example.com")));
    for (const app of apps) expect(await allOn(app, "linkCards")).toHaveLength(1);
  });

  test("a concurrent background photo restores a note that was deleted forever", async () => {
    const background = { bgType: "photo", bgValue: anAttachment("n").fileKey };
    const apps = await editDuringDeletion((app) => app.dispatch(setBackground("n", background)));
    for (const app of apps) expect(await noteOn(app)).toMatchObject(background);
  });

  test("a note that its writer also trashed stays in the Trash", async () => {
    const apps = await editDuringDeletion(async (app) => {
      await write(app, "v2");
      await app.dispatch(trashNotes(["n"]));
    });
    for (const app of apps) expect(await noteOn(app)).toMatchObject({ deletedAt: expect.any(Number) });
  });

  test("a concurrent attachment restores a note that was deleted forever", async () => {
    const apps = await editDuringDeletion((app) => change(app, (tx) => addAttachments(tx, "n", [anAttachment("n")])));
    for (const app of apps) {
      expect(await noteOn(app)).toMatchObject({ deletedAt: null });
      expect(await allOn(app, "attachments")).toHaveLength(1);
    }
  });
});

test("a concurrent drawing leaves a trashed note in the Trash", async () => {
  const { a, b } = await twoDevices();
  b.network.setOnline(false);
  await a.dispatch(trashNotes(["n"]));
  b.clock.now += DAY;
  await b.dispatch(startDrawing("n")).finish([aShape([0, 0, 30, 9])]);
  await syncAll(a, b);
  for (const app of [a, b]) expect(await noteOn(app)).toMatchObject({ deletedAt: expect.any(Number) });
});

test("a drawing that merged with a move to the Trash wins against a later tombstone from an offline device", async () => {
  const { a, b } = await twoDevices();
  b.network.setOnline(false);
  await b.dispatch(startDrawing("n")).finish([aShape([0, 0, 30, 9])]);
  a.clock.now += DAY;
  await a.dispatch(trashNotes(["n"]));
  await syncAll(a);
  a.network.setOnline(false);
  await syncAll(b);

  await a.dispatch(deleteForever(["n"]));
  await syncAll(a, b);
  for (const app of [a, b]) expect(await allOn(app, "drawings")).toHaveLength(1);
});

test("concurrent text keeps an emptied new note out of the Trash", async () => {
  const { a, b } = await twoDevices();
  b.network.setOnline(false);
  await write(a, "");
  await change(a, (tx) => dropIfEmpty(tx, "n"));
  expect(await noteOn(a)).toMatchObject({ deletedAt: a.clock.now });

  await write(b, "keep me");
  await syncAll(a, b);
  for (const app of [a, b]) expect(await noteOn(app)).toMatchObject({ deletedAt: null });
});

test("notes written on a board that was deleted forever come back on a Recovered board, and the others stay gone", async () => {
  const { a, b } = await twoDevices({ notes: [aNote({ id: "n" }), aNote({ id: "untouched" })] });
  b.network.setOnline(false);
  await change(a, (tx) => tx.erase("boards", ["home"]));
  await write(b, "edited");
  await change(b, (tx) => tx.save("notes", [aNote({ id: "new", text: "added" })]));

  await syncAll(a, b);
  for (const app of [a, b]) {
    const boards = await allOn(app, "boards");
    expect(boards).toMatchObject([{ name: "Recovered", deletedAt: null }]);
    expect(await allOn(app, "notes")).toMatchObject(["n", "new"].map((id) => ({ id, boardId: boards[0].id })));
  }
});

test("a board's tombstone that overtakes its notes' recovers none of them", async () => {
  const { a, b } = await twoDevices();
  blockEvents(b, "notes");
  await change(a, (tx) => tx.erase("boards", ["home"]));
  await expect.poll(() => allOn(b, "notes")).toEqual([]);
  expect(await allOn(b, "boards")).toEqual([]);
});

test("a note that arrives before its board waits for it", async () => {
  const { server, a, b } = await twoDevices();
  server.refuses = ({ type }) => type === "boards";
  await change(a, async (tx) => {
    await tx.save("boards", [{ ...(await tx.get("boards", "home")), id: "late" }]);
    await tx.save("notes", [aNote({ id: "early", boardId: "late" })]);
  });
  await syncAll(a, b);
  expect(await noteOn(b, "early")).toMatchObject({ boardId: "late" });

  server.refuses = () => false;
  await syncAll(a, b);
  expect(await allOn(b, "boards")).toMatchObject([{ id: "home" }, { id: "late" }]);
});

test("a record written afresh revives its tombstone, as a restore needs", async () => {
  const { a, b } = await twoDevices();
  const saved = await noteOn(a);
  b.clock.now = Date.UTC(2050, 0);
  await eraseNote(b);
  await syncAll(b, a);
  await a.library.write("restore", (tx) => tx.apply([draftOf("notes", saved)], { fresh: true }));
  await syncAll(a, b);
  expect([await noteOn(a), await noteOn(b)]).toEqual([saved, saved]);
});

test.each([2001, 2050])("the Trash is purged after 30 days of the server's, on a device whose clock says %i", async (year) => {
  const { server, a, b } = await twoDevices();
  a.clock.now = Date.UTC(year, 0);
  await a.dispatch(trashNotes(["n"]));
  await syncAll(a, b);

  a.clock.now += 400 * DAY;
  server.now += 29 * DAY;
  await syncAll(a, b);
  expect(await allOn(a, "notes")).toHaveLength(1);

  server.now += DAY;
  await syncAll(a);
  expect(await allOn(a, "notes")).toEqual([]);
  await expect.poll(() => allOn(b, "notes")).toEqual([]);
});

test.each([
  ["notes", "n"],
  ["boards", "home"],
])("text that reaches trashed %s late starts their 30 days again", async (type, id) => {
  const { server, a, b } = await twoDevices();
  b.network.setOnline(false);
  await change(a, (tx) => tx.update(type, [id], { deletedAt: tx.now }));
  await syncAll(a);
  await write(b, "written offline");
  server.now += 40 * DAY;
  await syncAll(b, a);
  expect([await textOn(a), await textOn(b)]).toEqual(["written offline", "written offline"]);
});

test.each([
  ["notes", "n"],
  ["boards", "home"],
])("%s taken out of the Trash offline outlive a purge elsewhere, with all that they hold", async (type, id) => {
  const { server, a, b } = await twoDevices({ notes: [aNote({ id: "n" }), aNote({ deletedAt: 1 })], alarms: [anAlarm("n")] });
  await change(a, (tx) => tx.update(type, [id], { deletedAt: tx.now }));
  await syncAll(a, b);
  b.network.setOnline(false);
  await change(b, (tx) => tx.update(type, [id], { deletedAt: null }));
  server.now += 40 * DAY;
  await syncAll(a);
  expect(await allOn(a, "notes")).toEqual([]);

  await syncAll(b, a);
  for (const app of [a, b]) {
    expect(await allOn(app, "notes")).toMatchObject([{ id: "n", boardId: "home", deletedAt: null }]);
    expect(await allOn(app, "alarms")).toHaveLength(1);
  }
});

test("a restored board keeps its notes, alarms and versions when an offline device deletes it forever", async () => {
  const { a, b } = await twoDevices({ alarms: [anAlarm("n")] });
  await write(a, "v2");
  await a.dispatch(keepPendingVersions());
  await a.dispatch(trashBoard(aBoard()));
  await syncAll(a, b);
  a.network.setOnline(false);
  await b.dispatch(restoreFromTrash({ type: "boards", id: "home", title: "Home" }));
  await syncAll(b);
  await a.dispatch(deleteForever(["home"]));

  await syncAll(a, b);
  for (const app of [a, b]) {
    expect(await textOn(app)).toBe("v2");
    expect(await textsInHistory(app)).toEqual(["v2", "v1"]);
    expect(await allOn(app, "alarms")).toHaveLength(1);
  }
});

test.each(["deleter", "mover"])(
  "a moved note survives the deletion of its previous board, when the %s syncs first",
  async (first) => {
    const { a, b } = await twoDevices({ boards: [aBoard(), aBoard({ id: "work" })], alarms: [anAlarm("n")] });
    for (const app of [a, b]) app.network.setOnline(false);
    await change(b, (tx) => tx.update("notes", ["n"], { boardId: "work" }));
    await change(a, (tx) => tx.erase("boards", ["home"]));

    await syncAll(...(first === "deleter" ? [a, b] : [b, a]));
    for (const app of [a, b]) {
      expect(await noteOn(app)).toMatchObject({ boardId: "work", deletedAt: null });
      expect(await allOn(app, "alarms")).toHaveLength(1);
    }
  }
);

/** Returns two synced devices whose board "home" is in the Trash, with more notes than one push batch holds. */
async function createTrashedBoard() {
  const notes = range(LARGE_BOARD_NOTE_COUNT).map((index) => aNote({ id: `n${index}`, text: `text ${index}` }));
  const devices = await twoDevices({ notes, alarms: [anAlarm("n0")] });
  await devices.a.dispatch(trashBoard(aBoard()));
  await syncAll(devices.a, devices.b);
  return devices;
}

const restoreHomeBoard = (app) => app.dispatch(restoreFromTrash({ type: "boards", id: "home", title: "Home" }));

async function expectCompleteBoard(app) {
  const notes = await allOn(app, "notes");
  expect(notes.filter(({ boardId }) => boardId === "home")).toHaveLength(LARGE_BOARD_NOTE_COUNT);
  expect(await textOn(app, "n0")).toBe("text 0");
  expect(await allOn(app, "alarms")).toHaveLength(1);
}

test("a restored board keeps its notes when an online device deletes it forever before it receives the restore", async () => {
  const { server, a, b } = await createTrashedBoard();
  blockEvents(a, "boards");
  await restoreHomeBoard(b);
  await syncAll(b);

  await a.dispatch(deleteForever(["home"]));
  await expect.poll(() => server.documents("notes").some(({ rev }) => rev > 1)).toBe(true);

  await syncAll(a, b);
  await expectCompleteBoard(a);
  await expectCompleteBoard(b);
});

test("a board restored offline keeps its notes when their tombstones reached the server without the board's", async () => {
  const { server, a, b } = await createTrashedBoard();
  b.network.setOnline(false);
  await restoreHomeBoard(b);

  server.refuses = ({ type, data }) => type === "boards" && data === null;
  await a.dispatch(deleteForever(["home"]));
  await expect.poll(() => server.documents("alarms")).toMatchObject([{ data: null }]);
  await syncAll(b);

  server.refuses = () => false;
  await syncAll(a, b);
  await expectCompleteBoard(a);
  await expectCompleteBoard(b);
});

test("a restored board keeps an alarm whose tombstone arrives before its note's", async () => {
  const { server, a, b } = await createTrashedBoard();
  server.refuses = ({ type }) => type === "boards";
  blockEvents(b, "notes");
  await restoreHomeBoard(b);

  await a.dispatch(deleteForever(["home"]));

  // Revision 2 is the tombstone, and revision 3 the copy that `b` writes again.
  await expect.poll(() => server.documents("alarms")).toMatchObject([{ rev: 3, data: expect.any(String) }]);
  expect(await allOn(b, "alarms")).toHaveLength(1);
});

test("a board's notes are deleted with it when the deleting device had received its restore", async () => {
  const { a, b } = await twoDevices();
  await a.dispatch(trashBoard(aBoard()));
  await syncAll(a, b);
  await restoreHomeBoard(b);
  await syncAll(b, a);

  await change(a, (tx) => tx.erase("boards", ["home"]));

  await syncAll(a, b);
  expect([await allOn(a, "notes"), await allOn(b, "notes")]).toEqual([[], []]);
});

describe.each(["deleter", "editor"])("after concurrent offline changes, when the %s syncs first", (first) => {
  async function setUpOfflineDevices(records = {}) {
    const { a: deleter, b: editor } = await twoDevices(records);
    for (const app of [deleter, editor]) {
      app.network.setOnline(false);
      app.clock.now += DAY;
    }
    return { deleter, editor, devices: first === "deleter" ? [deleter, editor] : [editor, deleter] };
  }

  test.each([
    ["alarms", anAlarm("n"), { start: "2037-02-01T09:00" }],
    ["locationReminders", aPlace("n"), { radiusM: 900 }],
  ])("an edit to one of the active %s wins against its deletion", async (type, reminder, patch) => {
    const { deleter, editor, devices } = await setUpOfflineDevices({ [type]: [reminder] });
    await change(deleter, (tx) => tx.erase(type, [reminder.id]));
    await change(editor, (tx) => tx.update(type, [reminder.id], patch));

    await syncAll(...devices);
    for (const app of devices) expect(await allOn(app, type)).toEqual([{ ...reminder, ...patch }]);
  });

  test("a deleted alarm stays deleted if it was only switched off", async () => {
    const { deleter, editor, devices } = await setUpOfflineDevices({ alarms: [anAlarm("n", { id: "alarm" })] });
    await change(deleter, (tx) => tx.erase("alarms", ["alarm"]));
    await change(editor, (tx) => tx.update("alarms", ["alarm"], { active: false }));

    await syncAll(...devices);
    for (const app of devices) expect(await allOn(app, "alarms")).toEqual([]);
  });

  test("a recovered note keeps the lock that the deleter set", async () => {
    const { deleter, editor, devices } = await setUpOfflineDevices();
    await write(editor, "safe 9137");
    await change(deleter, (tx) => tx.update("notes", ["n"], { locked: true }));
    await eraseNote(deleter);

    await syncAll(...devices);
    for (const app of devices) expect(await noteOn(app)).toMatchObject({ locked: true });
  });

  const connector = aConnector("n", "other", { label: "blocks" });
  const connectedNotes = { notes: [aNote({ id: "n" }), aNote({ id: "other" })], connectors: [connector] };

  test("a recovered note keeps its connector", async () => {
    const { deleter, editor, devices } = await setUpOfflineDevices(connectedNotes);
    await write(editor, "edited");
    await change(deleter, (tx) => tx.erase("notes", ["n"]));

    await syncAll(...devices);
    for (const app of devices) expect(await allOn(app, "connectors")).toEqual([connector]);
  });

  test("a recovered note does not get back a connector whose other endpoint stays deleted", async () => {
    const { deleter, editor, devices } = await setUpOfflineDevices(connectedNotes);
    await write(editor, "edited");
    await change(deleter, (tx) => tx.erase("notes", ["n", "other"]));

    await syncAll(...devices);
    for (const app of devices) expect(await allOn(app, "connectors")).toEqual([]);
  });
});

test("a recovered note keeps a connector whose tombstone arrives before the note's", async () => {
  const connector = aConnector("n", "other");
  const { server, a, b } = await twoDevices({ notes: [aNote({ id: "n" }), aNote({ id: "other" })], connectors: [connector] });
  b.dispatch(stopSyncing());
  await write(b, "edited");
  await eraseNote(a);
  await syncAll(a);

  await receive(openChannel({ ...b.services, uid: "user", remote: server.remote }), server.documents("connectors"));
  expect(await allOn(b, "connectors")).toEqual([connector]);
});

test("a note that is recovered on its deleter does not get back a connector that was removed separately", async () => {
  const connector = aConnector("n", "other");
  const { a, b } = await twoDevices({ notes: [aNote({ id: "n" }), aNote({ id: "other" })], connectors: [connector] });
  a.network.setOnline(false);
  await write(b, "edited");
  await change(a, (tx) => tx.erase("connectors", [connector.id]));
  a.clock.now += 1000;
  await eraseNote(a);

  await syncAll(b, a);
  for (const app of [a, b]) expect(await allOn(app, "connectors")).toEqual([]);
});
