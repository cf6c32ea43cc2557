import { expect, onTestFinished, test, vi } from "vitest";

import { explain } from "@/libs/i18n";
import { forgetSavedPlace, renameSavedPlace, savePlace } from "@/store/places/actions";
import { locateUser } from "@/store/places/locate";
import { selectPlaces, selectSavedPlaces } from "@/store/places/slice";
import { travel } from "@/store/undo/travel";

import { phone } from "../../fakes/packages/expo-location";
import { aPlace, MARKET } from "../../support/places";
import { phoneWith } from "./device";

const DRAFT = { coordinates: "52.52, 13.405", name: " Home ", radiusM: 300, trigger: "leave", active: true };
const UNASKED = { foreground: "undetermined", background: "undetermined" };
const stored = ({ app }) => app.read((reader) => reader.all("locationReminders"));
const saved = ({ app }) => selectSavedPlaces(app.state());
const refusal = ({ app }, action) => app.dispatch(action).then(() => "none", explain);

test('the first Save asks for "while using", then for "always", and is one undo step', async () => {
  const device = await phoneWith([], { system: UNASKED });
  expect(phone.calls).toEqual([]);
  await device.act(savePlace("milk", DRAFT));
  expect(phone.calls).toEqual(["ask foreground", "ask background", "start regions"]);
  expect(await stored(device)).toMatchObject([{ ...MARKET, name: "Home", radiusM: 300, trigger: "leave" }]);

  await device.act(travel("library", "undo"));
  expect([await stored(device), saved(device), phone.monitored]).toEqual([[], [], []]);
});

test.each([
  ["whileUsing", { answers: { foreground: "granted", background: "denied" } }],
  ["denied", { answers: { foreground: "denied" } }],
  ["approximate", { precise: false }],
])("with access %s, nothing is saved", async (access, system) => {
  const device = await phoneWith([], { system: { ...UNASKED, ...system } });
  expect(await refusal(device, savePlace("milk", DRAFT))).toMatch(/^Not saved/);
  expect([await stored(device), saved(device), selectPlaces(device.app.state()).access]).toEqual([[], [], access]);
});

test("a reminder can be switched off without the permission", async () => {
  const reminder = aPlace("milk");
  const device = await phoneWith([reminder], { system: { background: "denied" } });
  await device.act(savePlace("milk", { ...DRAFT, active: false }, reminder));
  expect(await stored(device)).toMatchObject([{ id: reminder.id, active: false }]);
});

test.each([
  [{ coordinates: "91, 13" }, /latitude runs from/],
  [{ coordinates: "the market" }, /No coordinates/],
  [{ name: "x".repeat(61) }, /60 characters/],
])("%o is refused before anything is asked", async (fields, message) => {
  const device = await phoneWith([], { system: UNASKED });
  expect(await refusal(device, savePlace("milk", { ...DRAFT, ...fields }))).toMatch(message);
  expect([phone.calls, await stored(device)]).toEqual([[], []]);
});

test("a named pin becomes a saved place, which naming another pin alike moves", async () => {
  const device = await phoneWith([]);
  for (const fields of [{}, { name: "" }, { name: "HOME", coordinates: "48.1, 11.5" }, { name: "Work" }]) {
    await device.act(savePlace("milk", { ...DRAFT, ...fields }));
  }
  expect(saved(device)).toMatchObject([{ name: "HOME", lat: 48.1 }, { name: "Work" }]);

  const [home, work] = saved(device);
  expect(await refusal(device, renameSavedPlace(work, "home"))).toMatch(/has that name/);
  await device.act(renameSavedPlace(home, "Home"));
  await device.act(forgetSavedPlace(work));
  expect(saved(device)).toMatchObject([{ name: "Home" }]);
  expect(await stored(device)).toHaveLength(4);
});

test("a locked note's place is not offered outside it", async () => {
  const device = await phoneWith([], { note: { locked: true } });
  await device.act(savePlace("milk", DRAFT));
  expect([(await stored(device)).length, saved(device)]).toEqual([1, []]);
});

test('Here asks only for "while using"', async () => {
  const device = await phoneWith([], { at: MARKET, system: UNASKED });
  expect(await device.app.dispatch(locateUser())).toMatchObject(MARKET);
  expect(phone.calls).toEqual(["ask foreground"]);
});

test.each([
  [{ switchedOn: false }, /switched off/],
  [{ foreground: "denied" }, /may not see/],
])("Here says why it cannot tell, with %o", async (system, message) => {
  expect(await refusal(await phoneWith([], { system }), locateUser())).toMatch(message);
});

test("Here gives up after 15 seconds without a fix", async () => {
  const device = await phoneWith([], { at: null });
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const told = vi.fn();
  void refusal(device, locateUser()).then(told);
  await vi.advanceTimersByTimeAsync(14_999);
  expect(told).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(told).toHaveBeenCalledWith(expect.stringContaining("within 15 seconds"));
});
