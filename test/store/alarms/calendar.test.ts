import { expect, test } from "vitest";

import { externalCalendar } from "@/libs/calendar";
import { explain } from "@/libs/i18n";
import { deleteAlarm, saveAlarm } from "@/store/alarms/actions";
import { commit } from "@/store/commit";
import { travel } from "@/store/undo/travel";

import { deviceCalendar } from "../../fakes/packages/expo-calendar";
import { phone } from "../../fakes/packages/expo-notifications";
import { aPhone, clockText, settled } from "../../support/alarms";
import { anAlarm, aNote } from "../../support/library";

const events = async () => (await settled(), [...deviceCalendar.events.values()]);
const starts = async () => (await events()).map(({ startDate }) => clockText(startDate));

async function withAlarmInCalendar(os, fields, alarms) {
  Object.assign(deviceCalendar, { granted: true, events: new Map() });
  const device = await aPhone({
    os,
    at: "2027-01-07T10:00",
    alarms,
    notes: [aNote({ id: "n", title: "Rent", text: "safe 9137" })],
  });
  const app = await device.launch();
  await app.dispatch(saveAlarm("n", anAlarm("n", { inCalendar: true, ...fields })));
  const [alarm] = await app.library.read((reader) => reader.all("alarms"));
  return { ...app, device, alarm };
}

test.each(["ios", "android"])("the calendar on %s follows edits, deletion and Undo", async (os) => {
  const { dispatch, device, alarm } = await withAlarmInCalendar(os, {
    start: "2027-02-02T09:00",
    repeat: "weekly",
    weekdays: [1, 3],
  });
  expect(await starts()).toEqual(["2027-02-08T09:00", "2027-02-03T09:00"]);
  await dispatch(saveAlarm("n", { ...alarm, start: "2027-02-02T10:30", weekdays: [5], every: 2 }, alarm.id));
  expect(await events()).toMatchObject([{ title: "Rent", recurrenceRule: { frequency: "weekly", interval: 2 } }]);
  await dispatch(deleteAlarm(alarm.id));
  expect(await events()).toEqual([]);
  await dispatch(travel("library", "undo"));
  await device.launch();
  expect(await starts()).toEqual(["2027-02-05T10:30"]);
});

test("a month-end alarm keeps its short months: by rule on iOS", async () => {
  await withAlarmInCalendar("ios", { start: "2027-01-30T09:00", repeat: "monthly" });
  expect(await events()).toMatchObject([{ recurrenceRule: { daysOfTheMonth: [28, 29, 30], setPositions: [-1] } }]);
});

test("a month-end alarm keeps its short months: as single events on Android, topped up as time passes", async () => {
  const { device } = await withAlarmInCalendar("android", { start: "2027-01-31T09:00", repeat: "monthly" });
  const before = await starts();
  expect(before.slice(0, 4).map((start) => start.slice(5, 10))).toEqual(["01-31", "02-28", "03-31", "04-30"]);
  phone.runUntil("2027-03-07T10:00");
  await device.launch();
  expect(await starts()).toEqual([...before, "2029-03-31T09:00"]);
});

test("locking a note takes its text out of the calendar", async () => {
  const { dispatch } = await withAlarmInCalendar("ios");
  await dispatch(commit((tx) => tx.update("notes", ["n"], { locked: true })));
  expect(await events()).toMatchObject([{ title: "Rent", notes: "" }]);
});

test("an alarm that another device added to the calendar is not added again", async () => {
  await withAlarmInCalendar("ios", { start: "2027-02-01T09:00" }, [anAlarm("n", { inCalendar: true })]);
  expect(await starts()).toEqual(["2027-02-01T09:00"]);
});

test("without calendar access the alarm still changes, and the calendar catches up later", async () => {
  const { dispatch, device, alarm } = await withAlarmInCalendar("ios");
  deviceCalendar.granted = false;
  expect(await externalCalendar().requestAccess().catch(explain)).toMatch(/^Corkbell may not use your calendar/);
  await dispatch(saveAlarm("n", { ...alarm, start: "2027-02-01T09:00" }, alarm.id));
  await settled();
  expect([...phone.pending.keys()]).toEqual([`${alarm.id}@2027-02-01T09:00`]);
  deviceCalendar.granted = true;
  await device.launch();
  expect(await starts()).toEqual(["2027-02-01T09:00"]);
});

test("on Android, an unrelated event with a stored event's id is not deleted", async () => {
  const { dispatch, alarm } = await withAlarmInCalendar("android");
  await settled();
  for (const id of deviceCalendar.events.keys()) deviceCalendar.events.set(id, { title: "Wedding" });
  await dispatch(deleteAlarm(alarm.id));
  expect(await events()).toEqual([{ title: "Wedding" }]);
});
