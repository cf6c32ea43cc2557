import { describe, expect, test } from "vitest";

import { leaveAccount } from "@/store/sync/account";
import { deleteForever, trashNotes } from "@/store/trash/actions";

import { aBoard, anAlarm, aNote } from "../../support/library";
import { allOn, attach, change, connect, noteOn, syncAll, textOn, twoDevices, write } from "../../support/sync/devices";
import { backupOf, contentsOf, device, keepVersionsOf, liveTitles, restoreOn } from "./support";

const FIVE_MINUTES = 300_000;

async function backedUpThenDeleted() {
  const notes = Array.from({ length: 20 }, (_, index) => aNote({ id: index ? `n${index}` : "n", title: `Note ${index}` }));
  const { server, a, b } = await twoDevices({ notes, alarms: [anAlarm("n")] });
  await attach(a, Buffer.from("photo"));
  await keepVersionsOf(a, "n1");
  const bytes = await backupOf(a);
  const contents = await contentsOf(a);
  await syncAll(a, b);
  b.clock.now += FIVE_MINUTES;
  await b.library.write("user", (tx) => tx.erase("boards", ["home"]));
  await syncAll(b, a);
  expect(await allOn(a, "notes")).toEqual([]);
  a.clock.now += 2 * FIVE_MINUTES;
  return { server, a, b, bytes, contents };
}

async function expectOnAll(contents, ...apps) {
  await syncAll(...apps);
  for (const app of apps) {
    expect(await liveTitles(app)).toHaveLength(20);
    expect(await contentsOf(app)).toEqual(contents);
  }
}

/** Restores `bytes` on a new device, signs it in and syncs it with `peer`. Returns the new device. */
async function restoreThenSignIn(server, peer, bytes, mode) {
  const fresh = await device({}, {}, { now: peer.clock.now + FIVE_MINUTES });
  await restoreOn(fresh, bytes, mode);
  await syncAll(await connect(fresh, server), peer);
  return fresh;
}

describe.each(["merge", "replace"])("%s", (mode) => {
  test("20 notes that were deleted forever are back on both devices", async () => {
    const { a, b, bytes, contents } = await backedUpThenDeleted();
    await restoreOn(a, bytes, mode);
    await expectOnAll(contents, a, b);
  });

  test("sync does not delete them again on a device that restores first and signs in later", async () => {
    const { server, a, b, bytes, contents } = await backedUpThenDeleted();
    const fresh = await device({}, {}, { now: a.clock.now });
    await restoreOn(fresh, bytes, mode);
    await expectOnAll(contents, await connect(fresh, server), a, b);
  });

  test("a restore before sign-in does not remove a lock that was set after the backup", async () => {
    const { server, a } = await twoDevices();
    const bytes = await backupOf(a);
    a.clock.now += FIVE_MINUTES;
    await change(a, (tx) => tx.update("notes", ["n"], { locked: true }));
    await syncAll(a);

    const fresh = await restoreThenSignIn(server, a, bytes, mode);
    for (const app of [a, fresh]) expect(await noteOn(app)).toMatchObject({ locked: true });
  });

  test("a restore before sign-in keeps the lock of a note whose previous board was erased", async () => {
    const boards = [aBoard(), aBoard({ id: "work" })];
    const { server, a } = await twoDevices({ boards, notes: [aNote({ id: "n" }), aNote()] });
    const bytes = await backupOf(a);
    a.clock.now += FIVE_MINUTES;
    await change(a, (tx) => tx.update("notes", ["n"], { boardId: "work", locked: true }));
    await change(a, (tx) => tx.erase("boards", ["home"]));
    await syncAll(a);

    const fresh = await restoreThenSignIn(server, a, bytes, mode);
    for (const app of [a, fresh]) expect(await noteOn(app)).toMatchObject({ locked: true });
  });

  test("a restore before sign-in keeps a trashed note in the Trash, although the account has purged it", async () => {
    const { server, a } = await twoDevices();
    await a.dispatch(trashNotes(["n"]));
    const bytes = await backupOf(a);
    await a.dispatch(deleteForever(["n"]));
    await syncAll(a);

    const fresh = await restoreThenSignIn(server, a, bytes, mode);
    for (const app of [a, fresh]) expect(await noteOn(app)).toMatchObject({ deletedAt: expect.any(Number) });
  });
});

test("an old backup that is merged before signing in does not overwrite the account's newer text", async () => {
  const { server, a } = await twoDevices();
  const bytes = await backupOf(a);
  a.clock.now += FIVE_MINUTES;
  await write(a, "v2");
  await syncAll(a);
  const fresh = await restoreThenSignIn(server, a, bytes, "merge");
  expect([await textOn(a), await textOn(fresh)]).toEqual(["v2", "v2"]);
});

test("a backup holds the versions that another device made", async () => {
  const { a, b } = await twoDevices();
  await keepVersionsOf(b, "n");
  await syncAll(b);
  const fresh = await device();
  await restoreOn(fresh, await backupOf(a), "merge");
  expect(await allOn(fresh, "versions")).toHaveLength(1);
});

test("a merge before sign-in keeps the newer alarm of a note whose previous board was erased", async () => {
  const { server, a } = await twoDevices({
    boards: [aBoard(), aBoard({ id: "work" })],
    // The tombstones of "other" and its alarm make the board merge first, in any feed order.
    notes: [aNote({ id: "n" }), aNote({ id: "other" })],
    alarms: [anAlarm("n", { id: "alarm" }), anAlarm("other")],
  });
  const bytes = await backupOf(a);
  a.clock.now += FIVE_MINUTES;
  await change(a, (tx) => tx.update("notes", ["n"], { boardId: "work" }));
  await change(a, (tx) => tx.update("alarms", ["alarm"], { start: "2037-02-01T09:00" }));
  await change(a, (tx) => tx.erase("boards", ["home"]));
  await syncAll(a);

  await restoreThenSignIn(server, a, bytes, "merge");
  expect(await a.read((reader) => reader.get("alarms", "alarm"))).toMatchObject({ start: "2037-02-01T09:00" });
});

test("a merge before sign-in on the device that erased the note restores its alarm", async () => {
  const { server, a, b } = await twoDevices({ alarms: [anAlarm("n")] });
  const bytes = await backupOf(b);
  b.clock.now += FIVE_MINUTES;
  await change(b, (tx) => tx.erase("notes", ["n"]));
  await syncAll(b, a);
  await b.dispatch(leaveAccount("remove"));
  b.clock.now += FIVE_MINUTES;

  await restoreOn(b, bytes, "merge");
  await syncAll(await connect(b, server), a);
  for (const app of [a, b]) expect(await allOn(app, "alarms")).toHaveLength(1);
});
