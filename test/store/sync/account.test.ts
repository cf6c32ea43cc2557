import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { RECORD_TYPES } from "@/domain/records";
import { syncOnce } from "@/libs/sync/engine";
import { setAccount } from "@/store/account/session";
import { keepPendingVersions } from "@/store/history/keep";
import { savePasscode, tryPasscode } from "@/store/lock/passcode";
import { changeSetting, selectSetting } from "@/store/settings/settings";
import { joinAccount, leaveAccount, readHeldOnlyHere } from "@/store/sync/account";
import { syncNow } from "@/store/sync/link";
import { selectNeedsLibraryChoice } from "@/store/sync/slice";
import { travel } from "@/store/undo/travel";

import { memoryServer } from "../../fakes/memoryServer";
import { testApp } from "../../support/app";
import { aBoard, aNote } from "../../support/library";
import { allOn, attach, change, connect, syncAll, textOn, twoDevices, write } from "../../support/sync/devices";

test.each([
  ["copy", 300],
  ["remove", 0],
])("a first sign-in uploads every note, and a second account gets none until the user says %s", async (choice, count) => {
  const [first, second] = [memoryServer(), memoryServer()];
  const app = await testApp({ records: { boards: [aBoard()], notes: range(300).map(() => aNote()) } });
  await syncAll(await connect(app, first, "first"));
  expect(first.documents("notes")).toHaveLength(300);

  await app.dispatch(leaveAccount("keep"));
  await connect(app, second, "second");
  await expect(syncOnce({ ...app.services, uid: "second", remote: second.remote })).rejects.toThrow();
  expect(selectNeedsLibraryChoice(app.state())).toBe(true);
  expect(second.writes).toBe(0);
  expect(await allOn(app, "notes")).toHaveLength(300);

  await app.dispatch(joinAccount(choice));
  await syncAll(app);
  expect(selectNeedsLibraryChoice(app.state())).toBe(false);
  expect(await allOn(app, "notes")).toHaveLength(count);
  expect(second.documents("notes")).toHaveLength(count);
  expect(first.documents("notes").filter(({ data }) => data)).toHaveLength(300);
});

test("removing the notes at sign-out leaves nothing here, deletes nothing there, and all returns at the next sign-in", async () => {
  const { server, a, b } = await twoDevices();
  await attach(a, Buffer.from("file"));
  await write(a, "v2");
  await a.dispatch(keepPendingVersions());
  await syncAll(a, b);

  await a.dispatch(leaveAccount("remove"));
  await a.dispatch(travel("library", "undo"));
  for (const table of ["records", "faces", "refs", "outbox", "search_text", "sync_bases"]) {
    expect(await a.read((reader) => reader.select(`SELECT * FROM ${table}`)), table).toEqual([]);
  }
  expect(await a.services.media.keys()).toEqual([]);
  expect(a.state().resident.boards).toEqual([]);

  await syncAll(await connect(a, server), b);
  for (const type of RECORD_TYPES) expect(await allOn(a, type)).toEqual(await allOn(b, type));
  expect(await textOn(a)).toBe("v2");
  expect(await a.services.media.keys()).toHaveLength(1);
});

test("a reply that comes after sign-out puts nothing back", async () => {
  const { a, b } = await twoDevices();
  const late = [];
  b.network.travel = (leg, method) => method === "readFeed" && leg === "request" && new Promise((arrive) => late.push(arrive));
  const round = b.dispatch(syncNow());
  await expect.poll(() => late.length).toBeGreaterThan(0);
  await write(a, "v2");
  await b.dispatch(leaveAccount("remove"));
  late.forEach((arrive) => arrive());
  expect(await round).toBe(false);
  expect(await allOn(b, "notes")).toEqual([]);
});

test("what is written while signed out is named as held only here, and is sent at the next sign-in", async () => {
  const { server, a, b } = await twoDevices();
  expect(await a.dispatch(readHeldOnlyHere())).toEqual({ notes: 1, changes: 0, titles: [], files: [] });
  await a.dispatch(leaveAccount("keep"));
  await change(a, (tx) => tx.save("notes", [aNote({ id: "new", title: "Gift list" })]));
  await attach(a, Buffer.from("file"), { name: "ticket.pdf" });
  expect(await a.dispatch(readHeldOnlyHere())).toEqual({
    notes: 2,
    changes: 2,
    titles: ["Untitled note", "Gift list"],
    files: ["ticket.pdf"],
  });

  await syncAll(await connect(a, server), b);
  expect(await allOn(b, "notes")).toHaveLength(2);
});

test("an unsent file of a locked note is listed without its name", async () => {
  const app = await testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "n", locked: true })] } });
  await attach(app, Buffer.from("file"), { name: "diagnosis.pdf" });
  expect(await app.dispatch(readHeldOnlyHere())).toMatchObject({ files: [null] });
});

test("notes kept from a deleted account are held only here, and join no other unasked", async () => {
  const { a } = await twoDevices();
  await a.dispatch(leaveAccount("keep", { deleted: true }));
  expect(await a.dispatch(readHeldOnlyHere())).toMatchObject({ changes: 2 });
  await connect(a, memoryServer(), "second");
  expect(selectNeedsLibraryChoice(a.state())).toBe(true);
});

test.each([
  ["keeps its passcode", "account's", 2050, "account's"],
  ["with no passcode takes the device's", null, 2001, "device's"],
])("at sign-in, an account %s", async (_name, value, year, expected) => {
  const { server, a } = await twoDevices({ settings: [{ id: "passcodeHash", value }] });
  const c = await testApp({ now: Date.UTC(year, 0) });
  await c.dispatch(changeSetting("passcodeHash", "device's"));
  await syncAll(await connect(c, server), a);
  for (const app of [a, c]) expect(selectSetting(app.state(), "passcodeHash")).toBe(expected);

  await c.dispatch(changeSetting("passcodeHash", "changed"));
  await syncAll(c, a);
  expect(selectSetting(a.state(), "passcodeHash")).toBe("changed");
});

test.each([
  ["keeps its passcode", "account's", "account's"],
  ["with no passcode takes the device's", null, "device's"],
])("at sign-in on the device that last wrote its passcode, an account %s", async (_name, value, expected) => {
  const { server, a, b } = await twoDevices({ settings: [{ id: "passcodeHash", value }] });
  await a.dispatch(leaveAccount("remove"));
  a.clock.now += 60_000;
  await a.dispatch(changeSetting("passcodeHash", "device's"));
  await syncAll(await connect(a, server), b);
  for (const app of [a, b]) expect(selectSetting(app.state(), "passcodeHash")).toBe(expected);
});

test("a passcode that was changed while signed out does not replace the same account's", async () => {
  const { server, a, b } = await twoDevices({ settings: [{ id: "passcodeHash", value: "account's" }] });
  await a.dispatch(leaveAccount("keep"));
  await a.dispatch(savePasscode("4821"));
  await syncAll(await connect(a, server), b);
  for (const app of [a, b]) expect(selectSetting(app.state(), "passcodeHash")).toBe("account's");
});

test.each([
  ["never had one", []],
  ["removed its own", [{ id: "passcodeHash", value: null }]],
])("a passcode that was set while signed out syncs to the same account if it %s", async (_name, settings) => {
  const { server, a, b } = await twoDevices({ settings });
  await a.dispatch(leaveAccount("keep"));
  await a.dispatch(savePasscode("4821"));
  await syncAll(await connect(a, server), b);
  expect(await b.dispatch(tryPasscode("4821"))).toMatchObject({ right: true });
});

test("a passcode that was changed while signed in and offline replaces the account's", async () => {
  const { a, b } = await twoDevices({ settings: [{ id: "passcodeHash", value: "account's" }] });
  await a.dispatch(setAccount({ uid: "user", address: "user@mail.test" }));
  a.network.setOnline(false);
  await a.dispatch(savePasscode("4821"));
  await syncAll(a, b);
  expect(await b.dispatch(tryPasscode("4821"))).toMatchObject({ right: true });
});

test("a passcode that was changed between signing in again and the first sync replaces the account's", async () => {
  const { server, a, b } = await twoDevices({ settings: [{ id: "passcodeHash", value: "account's" }] });
  await b.dispatch(leaveAccount("keep"));
  await b.dispatch(savePasscode("1111"));
  await b.dispatch(setAccount({ uid: "user", address: "user@mail.test" }));
  b.clock.now += 60_000;
  await b.dispatch(savePasscode("4821"));
  await syncAll(await connect(b, server), a);
  expect(await a.dispatch(tryPasscode("4821"))).toMatchObject({ right: true });
});
