import { describe, expect, test, vi } from "vitest";

import { commit } from "@/store/commit";
import { savePlace } from "@/store/places/actions";
import { selectPlacesNeedAttention } from "@/store/places/slice";

import { GeofencingEventType, GeofencingRegionState, phone } from "../../fakes/packages/expo-location";
import { runTask } from "../../fakes/packages/expo-task-manager";
import { setAppState } from "../../fakes/packages/react-native";
import { aPlace, MARKET, northOfMarket } from "../../support/places";
import { phoneWith } from "./device";

const DRAFT = { coordinates: "52.5200, 13.4050", name: "", radiusM: 200, trigger: "enter", active: true };
const FAR = northOfMarket(2000);
const change = (type, id, fields) => commit((tx) => tx.update(type, [id], fields));
/** A kilometre apart, northward from the market. */
const inARow = (count) => Array.from({ length: count }, (_, index) => aPlace(`note${index}`, northOfMarket(index * 1000)));

describe.each(["ios", "android"])("on %s", (os) => {
  test.each([
    ["leave", { lat: 52.53, lng: 13.405 }],
    ["enter", MARKET],
  ])("saving a reminder to %s and relaunching rings nothing, though each registration reports it", async (trigger, at) => {
    const device = await phoneWith([], { os, at });
    await device.act(savePlace("milk", { ...DRAFT, trigger }));
    for (let launch = 0; launch < 3; launch++) {
      await device.goTo(at, { minutes: 60 });
      await device.relaunch();
    }
    expect(phone.monitored).toHaveLength(1);
    expect(device.rung).toEqual([]);
  });

  test("a position that wavers across the edge rings once, and a late report for a reminder that is off not at all", async () => {
    const reminder = aPlace("milk", { radiusM: 100 });
    const device = await phoneWith([reminder], { os, at: northOfMarket(500) });
    const [{ region }] = phone.monitored;
    for (const metres of [50, 105, 95, 110, 90]) await device.goTo(northOfMarket(metres));
    await device.act(change("locationReminders", reminder.id, { active: false }));
    await runTask(phone.regionsTask, { data: { eventType: 1, region } });
    expect(device.rung).toHaveLength(1);
    expect(phone.monitored).toEqual([]);
  });

  test("every visit rings, without the app being opened in between", async () => {
    const device = await phoneWith([aPlace("milk")], { os });
    for (const [position, minutes] of [
      [MARKET, 300],
      [FAR, 60],
      [MARKET, 23 * 60],
    ]) {
      device.close();
      await device.goTo(position, { minutes });
    }
    const message = { noteId: "milk", title: "Oat milk", body: "You have arrived at Market. Two cartons" };
    expect(device.rung).toMatchObject([message, message]);
    expect(device.rung[0].id).not.toBe(device.rung[1].id);
    expect(phone.monitored).toHaveLength(1);
  });

  test("watching resumes after location was switched off and on", async () => {
    const reminder = aPlace("milk");
    const device = await phoneWith([reminder, ...inARow(25).slice(3)], { os });
    phone.switchLocation(false);
    await device.settle();
    expect(device.statusOf(reminder)).toBe("locationOff");
    phone.switchLocation(true);
    await device.settle();
    await device.goTo(MARKET);
    expect(device.rung).toHaveLength(1);
  });

  test("a withdrawn permission shows on return to the app, and granting it again rings nothing old", async () => {
    const reminder = aPlace("milk", { trigger: "leave" });
    const device = await phoneWith([reminder], { os, at: MARKET });
    phone.background = "denied";
    setAppState("active");
    await vi.waitFor(() => expect(device.statusOf(reminder)).toBe("noPermission"), 30_000);
    expect(selectPlacesNeedAttention(device.app.state())).toBe(true);

    await device.goTo(FAR, { minutes: 600 });
    phone.background = "granted";
    await device.settle();
    expect([device.statusOf(reminder), device.rung]).toEqual(["watching", []]);
    for (const position of [MARKET, FAR]) await device.goTo(position);
    expect(device.rung).toMatchObject([{ body: "You have left Market. Two cartons" }]);
  });
});

test("an evening on the edge of the circle rings the arrival once and no departure", async () => {
  const device = await phoneWith([aPlace("milk"), aPlace("keys", { trigger: "leave" })]);
  for (let step = 0; step < 12; step++) await device.goTo(northOfMarket(step % 2 ? 220 : 180), { minutes: 35 });
  expect(device.rung.map(({ noteId }) => noteId)).toEqual(["milk"]);
});

test.each([
  [29, 1],
  [30, 2],
])("a second visit %i minutes after a ring makes %i in all", async (minutes, rings) => {
  const device = await phoneWith([aPlace("milk")]);
  await device.goTo(MARKET);
  await device.goTo(FAR, { minutes: 10 });
  await device.relaunch();
  await device.goTo(MARKET, { minutes: minutes - 10 });
  expect(device.rung).toHaveLength(rings);
});

test("a clock that is set back does not prolong the quiet", async () => {
  const device = await phoneWith([aPlace("milk")]);
  await device.goTo(MARKET);
  await device.goTo(FAR, { minutes: -365 * 24 * 60 });
  await device.goTo(MARKET);
  expect(device.rung).toHaveLength(2);
});

test("a reminder added at a place that is already watched rings on its first crossing", async () => {
  const device = await phoneWith([aPlace("bread")]);
  await device.act(savePlace("milk", DRAFT));
  await device.goTo(MARKET);
  expect(device.rung.map(({ noteId }) => noteId).sort()).toEqual(["bread", "milk"]);
});

test("widening a circle over the user is no arrival", async () => {
  const reminder = aPlace("milk");
  const device = await phoneWith([reminder], { at: northOfMarket(600) });
  await device.act(change("locationReminders", reminder.id, { radiusM: 1000 }));
  expect(device.rung).toEqual([]);
});

test.each([
  ["notes", "milk"],
  ["boards", "home"],
])("the Trash switches off the reminders of %s, and restoring switches on only those that were on", async (type, id) => {
  const device = await phoneWith([aPlace("milk"), aPlace("milk", { active: false, radiusM: 500 })]);
  await device.app.dispatch(change(type, id, { deletedAt: device.clock.now }));
  await vi.waitFor(() => expect(phone.monitored).toEqual([]), 30_000);
  await device.goTo(MARKET);
  await device.app.dispatch(change(type, id, { deletedAt: null }));
  await vi.waitFor(() => expect(phone.monitored).toHaveLength(1), 30_000);
  await phone.deliver();
  expect(device.rung).toEqual([]);
  for (const position of [FAR, MARKET]) await device.goTo(position);
  expect(device.rung).toHaveLength(1);
});

test("a locked note's notification has its title and nothing else", async () => {
  const device = await phoneWith([aPlace("milk")], { note: { locked: true } });
  await device.goTo(MARKET);
  expect(device.rung).toMatchObject([{ title: "Oat milk", body: "", noteId: "milk" }]);
});

test("a registration that Android silently dropped is made again", async () => {
  const device = await phoneWith([aPlace("milk")], { os: "android", system: { dropsRegions: true } });
  expect(phone.monitored).toEqual([]);
  phone.dropsRegions = false;
  await device.goTo(FAR, { minutes: 15 });
  await device.settle();
  await device.goTo(MARKET);
  expect(device.rung).toHaveLength(1);
});

test("the system is not called while the choice stays the same", async () => {
  const device = await phoneWith(inARow(30), { at: northOfMarket(-3000) });
  phone.calls.length = 0;
  await device.goTo(northOfMarket(-2000), { minutes: 20 });
  await device.act(change("notes", "note3", { title: "Eggs" }));
  await device.relaunch();
  expect(phone.calls).toEqual([]);
});

test("beyond 20 places the others wait, and position updates run only for as long as some do", async () => {
  const reminders = inARow(21);
  const device = await phoneWith(reminders, { at: northOfMarket(-500) });
  const waiting = () => reminders.filter((reminder) => device.statusOf(reminder) === "waiting").map(({ noteId }) => noteId);
  expect(waiting()).toEqual(["note20"]);

  await device.goTo(northOfMarket(20_000), { minutes: 20 });
  expect(waiting()).toEqual(["note0"]);
  expect(device.rung).toMatchObject([{ noteId: "note20" }]);

  await device.act(change("locationReminders", reminders[7].id, { active: false }));
  expect([waiting(), phone.updates, phone.monitored.length]).toEqual([[], null, 20]);
});

test("position updates stop when the permission is withdrawn", async () => {
  const device = await phoneWith(inARow(21));
  expect(phone.updates).not.toBeNull();
  phone.background = "denied";
  await device.settle();
  expect(phone.updates).toBeNull();
});

test("an old position does not turn saving a reminder into an arrival", async () => {
  const device = await phoneWith(inARow(20), { at: northOfMarket(-500) });
  device.clock.now += 3_600_000;
  await device.act(commit((tx) => tx.save("locationReminders", [aPlace("milk", northOfMarket(50_000))])));
  await device.goTo(northOfMarket(50_000), { minutes: 0 });
  expect(device.rung).toEqual([]);
});

test("any number of reminders at one place share a region, and all ring", async () => {
  const device = await phoneWith(Array.from({ length: 30 }, (_, index) => aPlace(`note${index}`)));
  await device.goTo(MARKET);
  expect([device.rung.length, phone.mostRegions, phone.updates]).toEqual([30, 1, null]);
});

test("a circle on the date line rings from either side of it", async () => {
  const device = await phoneWith([aPlace("milk", { lat: -16.8, lng: 179.9995 }), ...inARow(25)], {
    at: { lat: -16.8, lng: -179.9 },
  });
  await device.goTo({ lat: -16.8, lng: -179.9995 });
  expect(device.rung).toMatchObject([{ noteId: "milk" }]);
});

test("an iOS Exit event with the Unknown region state does not ring a leave reminder", async () => {
  const device = await phoneWith([aPlace("milk", { trigger: "leave" })], { os: "ios", at: MARKET });
  const region = { ...phone.monitored[0].region, state: GeofencingRegionState.Unknown };
  await runTask(phone.regionsTask, { data: { eventType: GeofencingEventType.Exit, region } });
  expect(device.rung).toEqual([]);
});
