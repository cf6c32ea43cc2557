import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { readCountedTags } from "@/libs/database/tags";
import { readVersionSummary } from "@/libs/database/versions";
import { restoreVersion, versionSeen } from "@/store/history/actions";
import { keepPendingVersions } from "@/store/history/keep";
import { changeSetting } from "@/store/settings/settings";
import { addTag } from "@/store/tags/actions";

import { aBoard, aNote } from "../../support/library";
import {
  allOn,
  attach,
  change,
  historyOn,
  noteOn,
  statusOf,
  syncAll,
  textOn,
  textsInHistory,
  twoDevices,
  write,
} from "../../support/sync/devices";

test("an edit shows on the other device without anyone asking", async () => {
  const { a, b } = await twoDevices();
  await write(a, "v2");
  await expect.poll(() => textOn(b)).toBe("v2");
});

test("typing on while the server's reply is held makes no conflict, and the reply leaves the row alone", async () => {
  const { a, b } = await twoDevices();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  a.network.travel = (leg) => leg !== "request" && held;
  const pulled = [];
  a.library.subscribe(({ origin, changes }) => origin === "sync" && pulled.push(...changes));

  await write(a, "milk");
  await expect.poll(() => textOn(b)).toBe("milk");
  await write(a, "milk eggs");
  release();

  await expect.poll(() => textOn(b)).toBe("milk eggs");
  await syncAll(a, b);
  expect(await noteOn(a)).toEqual(await noteOn(b));
  expect(await noteOn(a)).toMatchObject({ conflictVersionId: null });
  expect(pulled).toEqual([]);
});

test.each(["a", "b"])("a lost reply makes no conflict when device %s writes on", async (next) => {
  const devices = await twoDevices();
  const { a, b } = devices;
  a.network.travel = (leg) => leg !== "request" && a.network.setOnline(false);
  await write(a, "milk");
  await expect.poll(() => textOn(b)).toBe("milk");
  await expect.poll(() => statusOf(a)).toMatchObject({ problem: "unreachable", waiting: 1 });

  await write(devices[next], "milk eggs");
  await syncAll(b);
  a.network.travel = (leg) => leg === "event" && new Promise(() => {});
  await syncAll(a, b);
  expect(await textOn(a)).toBe("milk eggs");
  expect(await noteOn(a)).toMatchObject({ conflictVersionId: null });
});

test("dragging a card offline undoes neither the edit nor the notes made elsewhere", async () => {
  const { a, b } = await twoDevices();
  b.network.setOnline(false);
  a.clock.now = Date.UTC(2027, 3, 20);
  await write(a, "v2");
  await change(a, (tx) =>
    tx.save(
      "notes",
      range(10).map(() => aNote())
    )
  );
  await syncAll(a);
  b.clock.now = Date.UTC(2027, 3, 21);
  await change(b, (tx) => tx.update("notes", ["n"], { x: 500 }));

  await syncAll(b, a);
  for (const app of [a, b]) {
    expect(await allOn(app, "notes")).toHaveLength(11);
    expect(await textOn(app)).toBe("v2");
    expect(await noteOn(app)).toMatchObject({ x: 500, conflictVersionId: null });
  }
});

test("an edit beats the version that it has seen, whatever the clocks say, and is listed above it", async () => {
  const { a, b } = await twoDevices();
  a.clock.now = Date.UTC(2050, 0, 1);
  await write(a, "wrong clock");
  await syncAll(a, b);
  b.clock.now = Date.UTC(2027, 5, 1);
  await write(b, "fixed");
  await change(b, (tx) => tx.save("notes", [aNote({ id: "new", text: "added" })]));
  await b.dispatch(keepPendingVersions());

  await syncAll(b, a);
  for (const app of [a, b]) {
    expect([await textOn(app), await textOn(app, "new")]).toEqual(["fixed", "added"]);
    expect(await textsInHistory(app)).toEqual(["fixed", "wrong clock", "v1"]);
  }
});

test.each(["loser", "winner"])(
  "the later text wins and the other is one labelled version, when the %s syncs first",
  async (first) => {
    const { a, b } = await twoDevices();
    for (const app of [a, b]) app.network.setOnline(false);
    a.clock.now += 1000;
    b.clock.now += 2000;
    await write(a, "earlier");
    await write(b, "later");
    for (const app of [a, b]) await app.dispatch(keepPendingVersions());

    await syncAll(...(first === "loser" ? [a, b] : [b, a]));
    const { conflictVersionId } = await noteOn(a);
    for (const app of [a, b]) {
      expect(await textsInHistory(app)).toEqual(["later", "earlier", "v1"]);
      expect(await textOn(app)).toBe("later");
      const summary = await app.read((reader) => readVersionSummary(reader, conflictVersionId));
      expect(summary).toMatchObject({ excerpt: "earlier", deviceId: a.library.deviceId });
    }

    await b.dispatch(versionSeen("n", conflictVersionId));
    await expect.poll(() => noteOn(a)).toMatchObject({ conflictVersionId: null });
  }
);

test("the same words typed on both devices are no conflict", async () => {
  const { a, b } = await twoDevices();
  b.network.setOnline(false);
  for (const app of [a, b]) await write(app, "same");
  await syncAll(a, b);
  expect(await noteOn(b)).toMatchObject({ conflictVersionId: null });
});

test("a losing drawing is kept as a version", async () => {
  const { a, b } = await twoDevices({ drawings: [{ id: "d", noteId: "n", shapes: "[]", createdAt: 1 }] });
  b.network.setOnline(false);
  b.clock.now += 1000;
  await change(a, (tx) => tx.update("drawings", ["d"], { shapes: '["a"]' }));
  await change(b, (tx) => tx.update("drawings", ["d"], { shapes: '["b"]' }));

  await syncAll(a, b);
  const { conflictVersionId } = await noteOn(a);
  expect(await allOn(a, "drawings")).toMatchObject([{ shapes: '["b"]' }]);
  expect((await historyOn(a)).find(({ id }) => id === conflictVersionId).drawings).toMatchObject([{ shapes: '["a"]' }]);
});

test("each setting is settled on its own", async () => {
  const { a, b } = await twoDevices();
  b.network.setOnline(false);
  await a.dispatch(changeSetting("theme", "night"));
  await b.dispatch(changeSetting("defaultColor", "mint"));
  await syncAll(a, b);
  for (const app of [a, b]) expect(await allOn(app, "settings")).toMatchObject([{ value: "mint" }, { value: "night" }]);
});

test("one tag made on two offline devices ends as one that holds both notes", async () => {
  const { a, b } = await twoDevices({ notes: [aNote({ id: "one" }), aNote({ id: "two" })] });
  for (const app of [a, b]) app.network.setOnline(false);
  await a.dispatch(addTag(["one"], "test"));
  await b.dispatch(addTag(["two"], "Test"));
  await syncAll(a, b);
  expect(await a.read(readCountedTags)).toMatchObject([{ notes: 2 }]);
  expect(await b.read(readCountedTags)).toEqual(await a.read(readCountedTags));
});

test.each(["mover", "dragger"])("a move to another board wins against a later drag, when the %s syncs first", async (first) => {
  const { a, b } = await twoDevices({ boards: [aBoard(), aBoard({ id: "work" })] });
  for (const app of [a, b]) app.network.setOnline(false);
  await change(a, (tx) => tx.update("notes", ["n"], { boardId: "work", x: 500 }));
  b.clock.now += 60_000;
  await change(b, (tx) => tx.update("notes", ["n"], { x: 9 }));

  await syncAll(...(first === "mover" ? [a, b] : [b, a]));
  for (const app of [a, b]) expect(await noteOn(app)).toMatchObject({ boardId: "work", x: 500 });
});

test("restoring the losing copy keeps the file that was added with it", async () => {
  const { a, b } = await twoDevices();
  b.network.setOnline(false);
  await write(a, "see the file");
  await attach(a, Buffer.from("file"));
  await syncAll(a);
  b.clock.now += 60_000;
  await write(b, "later");
  await syncAll(b, a);

  await b.dispatch(restoreVersion((await noteOn(b)).conflictVersionId, { keepAddedParts: true }));
  expect(await textOn(b)).toBe("see the file");
  expect(await allOn(b, "attachments")).toHaveLength(1);
});
