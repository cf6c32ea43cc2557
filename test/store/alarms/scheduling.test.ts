import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";

import { explain } from "@/libs/i18n";
import { deleteAlarm, ringTestAlarm, saveAlarm } from "@/store/alarms/actions";
import { trashBoard } from "@/store/boards/actions";
import { commit } from "@/store/commit";
import { restoreFromTrash, trashNotes } from "@/store/trash/actions";
import { travel } from "@/store/undo/travel";

import { phone } from "../../fakes/packages/expo-notifications";
import { setAppState } from "../../fakes/packages/react-native";
import { aPhone, settled } from "../../support/alarms";
import { aBoard, anAlarm, aNote } from "../../support/library";

const rungAt = () => phone.rung.map(({ at }) => at.slice(5, 16));
const pendingIds = async () => (await settled(), [...phone.pending.keys()]);
const pendingWords = async () => (
  await settled(),
  [...phone.pending.values()].map(({ request }) => [request.content.title, request.content.body])
);

describe.each(["ios", "android"])("on %s", (os) => {
  test("an alarm keeps its wall-clock time in a new zone", async () => {
    const alarms = [anAlarm("n", { start: "2027-07-21T12:00", repeat: "weekly", weekdays: [3] })];
    await (await aPhone({ os, zone: "America/Toronto", at: "2027-07-27T10:00", alarms })).launch();
    phone.moveTo("America/Winnipeg");
    vi.advanceTimersByTime(60_000);
    await settled();
    phone.runUntil("2027-07-30T00:00Z");
    expect(rungAt()).toEqual(["07-28T17:00"]);
  });

  test.each(["none", "daily"])("what has rung (repeat: %s) is not planned again after flying west", async (repeat) => {
    const device = await aPhone({ os, at: "2027-05-03T08:00", alarms: [anAlarm("n", { start: "2027-05-03T09:00", repeat })] });
    await (await device.wake()).refresh();
    phone.runUntil("2027-05-03T10:00Z");
    phone.moveTo("America/New_York");
    await device.launch();
    const app = await device.launch();
    await app.dispatch(saveAlarm("n", anAlarm("n", { start: "2027-05-03T08:00" })));
    await settled();
    phone.runUntil("2027-05-04T20:00Z");
    expect(rungAt()).toEqual(["05-03T07:00", "05-03T12:00", ...(repeat === "daily" ? ["05-04T13:00"] : [])]);
  });

  test("launch compares with the real pending list instead of trusting what it saved", async () => {
    const device = await aPhone({ os, at: "2027-01-07T12:00", alarms: [anAlarm("n", { start: "2027-01-07T14:00" })] });
    await device.launch();
    phone.runUntil("2027-01-07T13:00");
    phone.pending.clear();
    await device.launch();
    phone.runUntil("2027-01-08T00:00");
    expect(rungAt()).toEqual(["01-07T13:00"]);
  });

  test("launches, saves and an overlapping refresh leave one notification a day", async () => {
    const alarm = anAlarm("n", { start: "2027-03-01T08:00", repeat: "weekly", weekdays: [1, 2, 3, 4, 5, 6] });
    const device = await aPhone({ os, at: "2027-02-25T12:00", alarms: [alarm] });
    for (let launches = 0; launches < 5; launches++) await device.launch();
    const app = await device.launch();
    const calls = phone.scheduleCalls;
    const save = () => app.dispatch(saveAlarm("n", alarm, alarm.id));
    await Promise.all([save(), app.refresh(), save(), app.refresh()]);
    expect([app.standing().slotsUsed, phone.scheduleCalls]).toEqual([6, calls]);
    await device.close();
    phone.runUntil("2027-03-08T12:00");
    expect(rungAt()).toEqual([1, 2, 3, 4, 5, 6, 8].map((day) => `03-0${day}T07:00`));
  });

  test("alarms at the same minute each ring for their own note", async () => {
    const ids = ["a", "b", "c", "d", "e"];
    await (
      await aPhone({ os, at: "2027-05-01T12:00", alarms: ids.map((id) => anAlarm(id, { start: "2027-05-03T09:00" })) })
    ).launch();
    phone.runUntil("2027-05-04T00:00");
    expect(phone.rung.map(({ noteId }) => noteId).sort()).toEqual(ids);
  });
});

test("a board in the Trash is silent, and restoring it brings back only what is on and has a future", async () => {
  const alarms = [
    anAlarm("n", { start: "2027-01-07T10:03" }),
    anAlarm("n", { id: "late", start: "2027-01-07T18:00" }),
    anAlarm("n", { start: "2027-01-07T19:00", active: false }),
  ];
  const app = await (await aPhone({ at: "2027-01-07T10:00", alarms })).launch();
  await app.dispatch(trashBoard(aBoard()));
  expect(await pendingIds()).toEqual([]);
  phone.runUntil("2027-01-07T10:10");
  await app.dispatch(restoreFromTrash({ type: "boards", id: "home", title: "Home" }));
  expect([await pendingIds(), phone.rung]).toEqual([["late@2027-01-07T18:00"], []]);
});

test.each([
  ["the alarm", deleteAlarm("a")],
  ["its note", trashNotes(["n"])],
])("deleting %s unschedules it, and Undo schedules it again", async (_what, deletion) => {
  const app = await (await aPhone({ at: "2027-01-07T10:00", alarms: [anAlarm("n", { id: "a" })] })).launch();
  await app.dispatch(deletion);
  expect(await pendingIds()).toEqual([]);
  await app.dispatch(travel("library", "undo"));
  expect(await pendingIds()).toHaveLength(1);
});

test("a notification follows its note's words, and keeps only the title once the note is locked", async () => {
  const notes = [aNote({ id: "n", title: "Bank", text: "safe 9137" })];
  const app = await (await aPhone({ at: "2027-01-07T10:00", notes, alarms: [anAlarm("n")] })).launch();
  await app.dispatch(commit((tx) => tx.update("notes", ["n"], { title: "Vault" })));
  setAppState("background");
  expect(await pendingWords()).toEqual([["Vault", "safe 9137"]]);
  setAppState("active");
  await app.dispatch(commit((tx) => tx.update("notes", ["n"], { locked: true })));
  expect(await pendingWords()).toEqual([["Vault", ""]]);
});

test("only the last dated notification asks to open the app, and a wake tops them up", async () => {
  const alarms = [anAlarm("n", { start: "2027-01-08T09:00", repeat: "daily", end: "2027-12-31" })];
  const device = await aPhone({ at: "2027-01-07T10:00", alarms });
  await (await device.wake()).refresh();
  phone.runUntil("2027-01-17T10:00");
  const app = await device.wake();
  await app.refresh();
  expect(app.standing().until).toBe(+new Date("2027-03-22T09:00"));
  phone.runUntil("2027-12-31T10:00");
  expect(phone.rung.map(({ body }) => body)).toEqual([
    ...Array(73).fill(""),
    "Open Corkbell to keep your later alarms coming.",
  ]);
});

test("without permission an alarm is saved and inactive, and clears by itself once allowed", async () => {
  const device = await aPhone({ at: "2027-01-07T10:00", notes: [aNote({ id: "n" })] });
  phone.status = "denied";
  const app = await device.launch();
  await app.dispatch(saveAlarm("n", anAlarm("n")));
  expect([await pendingIds(), app.standing().blocked]).toEqual([[], true]);
  expect(await app.library.read((reader) => reader.all("alarms"))).toMatchObject([{ active: true }]);
  expect(await app.dispatch(ringTestAlarm()).catch(explain)).toMatch(/^Allow notifications first/);

  phone.status = "granted";
  setAppState("active");
  expect([(await pendingIds()).length, app.standing().blocked]).toEqual([1, false]);
});

test.each(["ios", "android"])("a phone on %s that was never asked asks once it holds alarms", async (os) => {
  const device = await aPhone({ os, at: "2027-01-07T10:00", alarms: [anAlarm("n")] });
  phone.status = "undetermined";
  await device.launch();
  expect(await pendingIds()).toHaveLength(1);
});

test("one notification that the system refuses shows as queued and holds up no other", async () => {
  const alarms = [anAlarm("n", { id: "first", start: "2027-02-01T09:00" }), anAlarm("n")];
  const app = await (await aPhone({ at: "2027-01-07T10:00", alarms })).wake();
  vi.spyOn(console, "error").mockImplementationOnce(() => {});
  vi.spyOn(app.services.notifier, "schedule").mockRejectedValueOnce(new Error("No"));
  await app.refresh();
  expect([app.standing().queued, phone.pending.size]).toEqual([["first"], 1]);
  await app.refresh();
  expect([app.standing().queued, phone.pending.size]).toEqual([[], 2]);
});

test("after Android has dropped its timers, the next wake rings what is overdue and arms the rest", async () => {
  const alarms = ["11:00", "15:00"].map((time) => anAlarm("n", { start: `2027-01-07T${time}` }));
  const device = await aPhone({ os: "android", at: "2027-01-07T10:00", alarms });
  await (await device.wake()).refresh();
  phone.loseTimers();
  phone.runUntil("2027-01-07T12:00");
  await (await device.wake()).refresh();
  phone.runUntil("2027-01-08T12:00");
  expect(rungAt()).toEqual(["01-07T11:00", "01-07T14:00"]);
});

test("a clock that was years ahead silences nothing once it is corrected", async () => {
  const device = await aPhone({
    at: "2027-01-07T10:00",
    alarms: [anAlarm("n", { start: "2027-01-08T09:00", repeat: "daily" })],
  });
  await (await device.wake()).refresh();
  for (const time of ["2030-01-01T10:00", "2027-01-07T11:00"]) {
    vi.setSystemTime(time);
    phone.reboot();
    await (await device.wake()).refresh();
  }
  phone.runUntil("2027-01-09T12:00");
  expect(rungAt()).toEqual(["01-08T08:00", "01-09T08:00"]);
});

test.each([
  [{ start: "2027-01-07T10:00" }, "That time has passed. Pick one in the future."],
  [{ repeat: "weekly" }, "Pick at least one weekday."],
  [{ repeat: "daily", every: 0 }, "Use a whole number from 1 to 999."],
  [{ repeat: "daily", end: "2036-12-31" }, "The end is before the start. Pick a later end."],
  [{ repeat: "weekly", weekdays: [1], end: "2037-01-02" }, "It would end before it rings. Pick a later end."],
])("%j is refused", async (fields, message) => {
  const app = await (await aPhone({ at: "2027-01-07T10:00", notes: [aNote({ id: "n" })] })).wake();
  expect(await app.dispatch(saveAlarm("n", anAlarm("n", fields))).catch(explain)).toBe(message);
});

test("of six alarms saved at once, the sixth is refused", async () => {
  const app = await (await aPhone({ at: "2027-01-07T10:00", notes: [aNote({ id: "n" })] })).wake();
  const results = await Promise.all(range(6).map(() => app.dispatch(saveAlarm("n", anAlarm("n"))).catch(explain)));
  expect(results.filter(Boolean)).toEqual(["A note can hold 5 alarms"]);
});

test("Android reschedules a repeating alarm in a zone that had the same offset when it was first scheduled", async () => {
  const alarms = [anAlarm("n", { start: "2027-01-08T09:00", repeat: "daily" })];
  const app = await (await aPhone({ os: "android", zone: "America/Denver", at: "2027-01-07T10:00", alarms })).wake();
  await app.refresh();
  phone.runUntil("2027-07-01T20:00Z");
  await app.refresh();

  phone.moveTo("America/Phoenix");
  await app.refresh();
  phone.rung = [];
  phone.runUntil("2027-07-02T20:00Z");
  expect(rungAt()).toEqual(["07-02T16:00"]);
});

test("a refresh evicts Hermes's 32-entry offset cache and schedules in the new time zone", async () => {
  const alarms = [anAlarm("n", { start: "2027-05-04T09:00" })];
  const app = await (await aPhone({ os: "android", at: "2027-05-03T08:00", alarms })).wake();
  await app.refresh();

  const { getTimezoneOffset } = Date.prototype;
  const years = new Set();
  const cache = vi.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function () {
    if (years.add(this.getUTCFullYear()).size === 33) phone.moveTo("America/New_York");
    return getTimezoneOffset.call(this);
  });
  await app.refresh();
  cache.mockRestore();

  phone.runUntil("2027-05-05T00:00Z");
  expect(rungAt()).toEqual(["05-04T13:00"]);
});
