import { range } from "es-toolkit";
import { afterEach, expect, test, vi } from "vitest";

import { stopSyncing, syncNow } from "@/store/sync/link";
import { selectSyncState } from "@/store/sync/slice";

import { memoryServer } from "../../fakes/memoryServer";
import { testApp } from "../../support/app";
import { aNote } from "../../support/library";
import { allOn, change, connect, noteOn, statusOf, syncAll, textOn, twoDevices, write } from "../../support/sync/devices";

afterEach(() => void vi.useRealTimers());

const notes = (count) => range(count).map((index) => aNote({ id: `note${index}` }));
const isSynced = (app) => expect.poll(() => selectSyncState(app.state())).toBe("synced");

/** Writes the note as a later release would. */
function writeAsNewerRelease(server, fields, stamps = {}) {
  const [stored] = server.documents("notes");
  const data = JSON.stringify({ ...JSON.parse(stored.data), ...fields });
  return server.remote.write([{ ...stored, rev: stored.rev + 1, data, stamps: { ...stored.stamps, ...stamps } }]);
}

test("edits made offline wait through a restart and are then sent", async () => {
  const { server, a, b } = await twoDevices();
  a.network.setOnline(false);
  await write(a, "offline");
  await expect.poll(() => statusOf(a)).toMatchObject({ problem: "unreachable", waiting: 1 });
  a.dispatch(stopSyncing());

  await isSynced(await connect(await a.restart(), server));
  await expect.poll(() => textOn(b)).toBe("offline");
});

test("an unreachable server is tried again by itself, after waits that grow", async () => {
  const { server, a } = await twoDevices();
  vi.useFakeTimers();
  const tries = [];
  a.network.travel = () => tries.push(Date.now()) && "lost";
  await change(a, (tx) => tx.update("notes", ["n"], { x: 7 }));
  await vi.advanceTimersByTimeAsync(71_000);
  expect(tries.slice(1).map((time, index) => (time - tries[index]) / 1000)).toEqual([1, 2, 4, 8, 16, 20, 20]);

  a.network.travel = () => {};
  await vi.advanceTimersByTimeAsync(20_000);
  expect(JSON.parse(server.documents("notes")[0].data).x).toBe(7);
  expect(selectSyncState(a.state())).toBe("synced");
});

test("a write that gets no answer shows as offline until it does", async () => {
  const { a } = await twoDevices();
  vi.useFakeTimers();
  a.network.travel = (leg) => leg === "request" && new Promise((resolve) => setTimeout(resolve, 60_000));
  await change(a, (tx) => tx.update("notes", ["n"], { x: 7 }));
  await vi.advanceTimersByTimeAsync(30_000);
  expect(selectSyncState(a.state())).toBe("offline");
  await vi.advanceTimersByTimeAsync(30_000);
  expect(selectSyncState(a.state())).toBe("synced");
});

test("one refused record does not hold up the rest", async () => {
  const { server, a, b } = await twoDevices();
  server.refuses = ({ id }) => id === "note13";
  await change(a, (tx) => tx.save("notes", notes(600)));
  await expect.poll(async () => (await allOn(b, "notes")).length).toBe(600);
  await expect.poll(() => statusOf(a)).toMatchObject({ refused: 1, waiting: 1 });

  server.refuses = () => false;
  await syncAll(a, b);
  expect(await allOn(b, "notes")).toHaveLength(601);
  await isSynced(a);
});

test("a server that refuses everything is not asked record by record, and the queue stays", async () => {
  const { server, a } = await twoDevices();
  const asked = vi.spyOn(a.network, "travel");
  server.refuses = () => true;
  vi.useFakeTimers();
  await change(a, (tx) => tx.save("notes", notes(400)));
  await vi.advanceTimersByTimeAsync(1);
  expect(statusOf(a)).toMatchObject({ problem: "refused", waiting: 400 });
  expect(asked.mock.calls.filter(([leg]) => leg === "request").length).toBeLessThan(20);
});

test("a record from a newer release keeps the fields and groups that this one does not know", async () => {
  const { server, a } = await twoDevices();
  a.network.setOnline(false);
  await write(a, "edited here");
  await writeAsNewerRelease(server, { mood: { calm: [[1]] } }, { mood: "00zzzzzzzz-future" });
  await syncAll(a);
  await change(a, (tx) => tx.update("notes", ["n"], { x: 5 }));
  await syncAll(a);

  const [{ data, stamps }] = server.documents("notes");
  expect(JSON.parse(data)).toMatchObject({ mood: { calm: [[1]] }, x: 5, body: expect.stringContaining("edited here") });
  expect(stamps.mood).toBe("00zzzzzzzz-future");
});

test("a record that cannot be read is reported, never overwritten, and holds up nothing else", async () => {
  const { server, a, b } = await twoDevices();
  await writeAsNewerRelease(server, { bgType: "hologram" });
  await write(a, "edited here");
  await change(a, (tx) => tx.save("notes", notes(1)));
  await syncAll(a, b);
  expect(statusOf(a).unread).toBe(1);
  expect(server.documents("notes")[0].data).toContain("hologram");
  expect(await noteOn(b, "note0")).toBeDefined();

  await writeAsNewerRelease(server, { bgType: "color" });
  await syncAll(a, b);
  expect(await textOn(b)).toBe("edited here");
  await isSynced(a);
});

test("a pull that cannot be stored moves no cursor", async () => {
  const { server, a, b } = await twoDevices();
  vi.spyOn(console, "error").mockImplementation(() => {});
  await b.read(() => b.sql.script("CREATE TRIGGER full BEFORE INSERT ON faces BEGIN SELECT RAISE(ABORT, 'disk is full'); END"));
  await write(a, "v2");
  await expect.poll(() => statusOf(b).problem).toBe("storage");
  server.now += 60_000;
  expect(await b.dispatch(syncNow())).toBe(false);

  await b.read(() => b.sql.script("DROP TRIGGER full"));
  await syncAll(b);
  expect(await textOn(b)).toBe("v2");
});

test("a document that the server has lost deletes nothing, and is sent anew with the next edit", async () => {
  const { a } = await twoDevices();
  const emptied = memoryServer();
  await syncAll(await connect(a, emptied));
  await write(a, "v2");
  await syncAll(a);
  expect(emptied.documents("notes")).toMatchObject([{ id: "n", rev: 1 }]);
});

test("a drag is one write", async () => {
  const { server, a, b } = await twoDevices();
  server.writes = 0;
  await change(a, (tx) => tx.update("notes", ["n"], { x: 7 }));
  await expect.poll(() => noteOn(b)).toMatchObject({ x: 7 });
  await Promise.all([a, b].map(isSynced));
  expect(server.writes).toBe(1);
});

test("reads at relaunch do not grow with the library", async () => {
  async function readsWith(count) {
    const server = memoryServer();
    const app = await connect(await testApp({ records: { notes: notes(count) } }), server);
    await syncAll(app);
    server.now += 60_000;
    await syncAll(app);
    server.reads = 0;
    await app.dispatch(syncNow());
    return server.reads;
  }
  expect(await readsWith(1200)).toBe(await readsWith(3));
});
