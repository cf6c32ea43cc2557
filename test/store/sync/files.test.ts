import { millisecondsInDay as DAY } from "date-fns/constants";
import { randomBytes } from "node:crypto";
import { expect, test, vi } from "vitest";

import { LIMITS } from "@/domain/limits";
import { keepPendingVersions } from "@/store/history/keep";
import { readHeldOnlyHere } from "@/store/sync/account";
import { selectSyncState } from "@/store/sync/slice";

import { testApp } from "../../support/app";
import {
  allOn,
  attach,
  change,
  connect,
  noteOn,
  statusOf,
  syncAll,
  textOn,
  twoDevices,
  write,
} from "../../support/sync/devices";

const holds = (app, key, bytes) => app.services.media.files.get(key)?.equals(bytes) ?? false;
const LONG_TEXT = "語😀".repeat(250_000);

test("a note above the document limit syncs, and a drag of it is still one write", async () => {
  const { server, a, b } = await twoDevices();
  await a.library.write("import", (tx) => tx.update("notes", ["n"], { body: LONG_TEXT }));
  await syncAll(a, b);
  expect((await textOn(b)) === LONG_TEXT).toBe(true);

  server.writes = 0;
  const travel = vi.spyOn(a.network, "travel");
  await change(b, (tx) => tx.update("notes", ["n"], { x: 7 }));
  await expect.poll(async () => (await noteOn(a)).x).toBe(7);
  expect(server.writes).toBe(1);
  expect(travel).not.toHaveBeenCalledWith("request", "getChunk");
});

test("editing a large note leaves no trail of chunks", async () => {
  const { server, a } = await twoDevices();
  for (const ending of ["1", "2", "3"]) {
    await a.library.write("import", (tx) => tx.update("notes", ["n"], { body: LONG_TEXT + ending }));
    await syncAll(a);
  }
  expect(server.chunks.size).toBe(4);
});

test("a large note whose chunks went missing is sent again", async () => {
  const { server, a, b } = await twoDevices();
  await write(a, LONG_TEXT);
  await syncAll(a, b);
  server.chunks.clear();
  const c = await connect(await testApp(), server);
  await syncAll(c, a);
  expect((await textOn(c)) === LONG_TEXT).toBe(true);
});

test.each([0, 10, 2 ** 19, 2_500_000])("a file of %i bytes reaches the other device by itself", async (size) => {
  const { a, b } = await twoDevices();
  const bytes = randomBytes(size);
  const key = await attach(a, bytes);
  await expect.poll(() => holds(b, key, bytes)).toBe(true);
});

test("a file on its way holds up no note", async () => {
  const { a, b } = await twoDevices();
  a.network.travel = (_leg, method) => method === "putChunk" && new Promise(() => {});
  await attach(a, randomBytes(100), { name: "slow.pdf" });
  await expect.poll(() => statusOf(a).files).toBe(1);
  await write(a, "v2");
  await expect.poll(() => textOn(b)).toBe("v2");
  expect(await allOn(b, "attachments")).toHaveLength(1);
  expect((await a.dispatch(readHeldOnlyHere())).files).toEqual(["slow.pdf"]);
});

test("a file over the limit stays where it was added, and its record syncs", async () => {
  const { server, a, b } = await twoDevices();
  await attach(a, Buffer.alloc(LIMITS.syncedFileBytes + 1), { name: "film.mov" });
  await syncAll(a, b);
  expect(server.chunks.size).toBe(0);
  expect(await allOn(b, "attachments")).toMatchObject([{ name: "film.mov" }]);
  expect((await a.dispatch(readHeldOnlyHere())).files).toEqual(["film.mov"]);
  expect((await b.dispatch(readHeldOnlyHere())).files).toEqual([]);
  await expect.poll(() => selectSyncState(a.state())).toBe("synced");
});

test.each([
  ["damaged", (chunks, name) => chunks.set(name, { ...chunks.get(name), bytes: randomBytes(9) })],
  ["missing", (chunks, name) => chunks.delete(name)],
])("a %s chunk is never taken for the file, and its holder sends it again", async (_kind, spoil) => {
  const { server, a, b } = await twoDevices();
  b.network.setOnline(false);
  const bytes = randomBytes(1_200_000);
  const key = await attach(a, bytes);
  await syncAll(a);
  a.network.setOnline(false);
  spoil(server.chunks, `${key}.1`);

  await syncAll(b);
  expect(await b.services.media.keys()).toEqual([]);
  await syncAll(a, b);
  expect(holds(b, key, bytes)).toBe(true);
});

test("chunks stay while History uses them, and 30 days after nothing does", async () => {
  const { server, a } = await twoDevices();
  await attach(a, randomBytes(100), { id: "file" });
  await a.dispatch(keepPendingVersions());
  await change(a, (tx) => tx.erase("attachments", ["file"]));
  async function chunksAfter(days) {
    await syncAll(a);
    server.now += days * DAY;
    await syncAll(a);
    return server.chunks.size;
  }
  expect(await chunksAfter(90)).toBe(1);

  await change(a, (tx) => tx.erase("notes", ["n"]));
  expect([await chunksAfter(29), await chunksAfter(1)]).toEqual([1, 0]);
});
