import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { deleteAlarm, ringTestAlarm } from "@/store/alarms/actions";
import { selectMissed, selectRinging, selectToOpen } from "@/store/alarms/slice";
import { defineBackgroundTasks } from "@/store/backgroundTasks";

import { phone } from "../../fakes/packages/expo-notifications";
import { runTask } from "../../fakes/packages/expo-task-manager";
import { aPhone, clockText, settled } from "../../support/alarms";
import { anAlarm } from "../../support/library";

const atNine = (noteId, fields) => anAlarm(noteId, { id: `${noteId}Alarm`, start: "2027-01-07T09:00", ...fields });
const rungAt = () => phone.rung.map(({ at }) => clockText(at).slice(8));
const missed = (app) => app.select(selectMissed).map(({ noteId }) => noteId);

/** A phone whose alarms have rung while the app was closed. */
async function afterRinging(alarms, { os, until = "2027-01-07T09:02" } = {}) {
  const device = await aPhone({ os, at: "2027-01-07T08:00", alarms });
  await (await device.wake()).refresh();
  phone.runUntil(until);
  return device;
}

test("a tap opens its note from a cold start, once, and no other note takes its place", async () => {
  const device = await afterRinging([atNine("a"), atNine("b")]);
  phone.press("bAlarm@2027-01-07T09:00");
  const app = await device.launch();
  expect(app.select(selectToOpen)).toMatchObject({ asked: true, delivery: { noteId: "b" } });
  expect(missed(app)).toEqual(["a"]);
  expect((await device.launch()).select(selectToOpen)).toMatchObject({ asked: false, delivery: { noteId: "a" } });
});

test.each([
  ["several", ["a", "b"], "2027-01-07T20:00"],
  ["older ones", ["a"], "2027-01-08T08:00"],
])("%s that were not acted on are listed as missed, and open nothing", async (_name, noteIds, until) => {
  const app = await (
    await afterRinging(
      noteIds.map((id) => atNine(id)),
      { until }
    )
  ).launch();
  expect([missed(app), app.select(selectToOpen)]).toEqual([noteIds, null]);
});

test("alarms that never got a place are listed as missed too", async () => {
  const app = await (await afterRinging(range(70).map((index) => atNine(`n${index}`)))).launch();
  expect([phone.rung.length, missed(app).length]).toEqual([64, 70]);
});

test("while the app is in front an alarm is offered, and nothing opens", async () => {
  const app = await (await aPhone({ at: "2027-01-07T08:00", alarms: [atNine("a")] })).launch();
  phone.runUntil("2027-01-07T09:00");
  await settled();
  expect([app.select(selectRinging).length, missed(app), app.select(selectToOpen)]).toEqual([1, [], null]);
});

test("Snooze with the app closed rings once more, though Android reports it again at the next launch", async () => {
  const device = await afterRinging([atNine("a", { repeat: "daily" })], { os: "android" });
  defineBackgroundTasks(device.wake);
  await runTask("notification-button", { data: phone.press("aAlarm@daily", "snooze") });
  expect(phone.tray.size).toBe(0);
  phone.runUntil("2027-01-07T12:00");
  await device.launch();
  phone.runUntil("2027-01-08T10:00");
  expect(rungAt()).toEqual(["07T09:00", "07T09:12", "08T09:00"]);
});

test("on iOS, a snooze set between two whole seconds is listed as missed once it has rung", async () => {
  const device = await afterRinging([atNine("a", { repeat: "daily" })]);
  await device.launch();
  phone.runUntil("2027-01-07T09:05:00.700");
  phone.press("aAlarm@daily", "snooze");
  await settled();

  phone.runUntil("2027-01-07T09:15:00.050");
  const relaunched = await device.launch();
  expect(missed(relaunched)).toEqual(["a"]);
});

test("Done settles one occurrence and leaves the next", async () => {
  const device = await afterRinging([atNine("a", { repeat: "daily" })]);
  phone.press("aAlarm@daily", "done");
  const app = await device.launch();
  expect([missed(app), app.select(selectToOpen)]).toEqual([[], null]);
  phone.runUntil("2027-01-08T10:00");
  expect(rungAt()).toEqual(["07T09:00", "08T09:00"]);
});

test("deleting an alarm takes its snooze along", async () => {
  const device = await afterRinging([atNine("a")]);
  phone.press("aAlarm@2027-01-07T09:00", "snooze");
  const app = await device.launch();
  expect(phone.pending.size).toBe(1);
  await app.dispatch(deleteAlarm("aAlarm"));
  await settled();
  expect(phone.pending.size).toBe(0);
});

test("locking a note takes what it has rung out of the tray", async () => {
  const app = await (await afterRinging([atNine("a"), atNine("b")])).launch();
  await app.library.write("sync", (tx) => tx.update("notes", ["a"], { locked: true }));
  await settled();
  expect([[...phone.tray.keys()], missed(app)]).toEqual([["bAlarm@2027-01-07T09:00"], ["a", "b"]]);
});

test("the test alarm rings after 10 seconds, also across a restart", async () => {
  const device = await aPhone({ at: "2027-01-07T08:00Z" });
  await (await device.launch()).dispatch(ringTestAlarm());
  await device.launch();
  phone.runUntil("2027-01-07T09:00Z");
  expect(phone.rung).toMatchObject([{ title: "Test alarm", at: "2027-01-07T08:00:10.000Z" }]);
});

test("the background task schedules with no screen mounted", async () => {
  const device = await aPhone({ at: "2027-01-07T08:00", alarms: [atNine("a")] });
  defineBackgroundTasks(device.wake);
  await runTask("refresh", {});
  expect([...phone.pending.keys()]).toEqual(["aAlarm@2027-01-07T09:00"]);
});
