import { expect, test, vi } from "vitest";

import { redirectSystemPath } from "@/app/+native-intent";
import { startRecording } from "@/libs/audio/recorder";
import { externalCalendar } from "@/libs/calendar";
import { onLeaveFront } from "@/libs/foreground";
import { tick } from "@/libs/haptics";
import { firstWeekday, formatDate, formatTime } from "@/libs/locale";
import { onNetworkChange } from "@/libs/network";
import { hideFromAppSwitcher } from "@/libs/privacy";

import { setConnected } from "../fakes/packages/@react-native-community/netinfo";
import { impactAsync } from "../fakes/packages/expo-haptics";
import { preferences } from "../fakes/packages/expo-localization";
import { appSwitcher } from "../fakes/packages/expo-screen-capture";
import { Platform, setAppState } from "../fakes/packages/react-native";

test.each(["ios", "android"])("app switcher protection lasts until the app is in the foreground on %s", async (os) => {
  Platform.OS = os;
  await hideFromAppSwitcher(true);
  setAppState("background");
  await hideFromAppSwitcher(false);
  expect(appSwitcher.showsScreen).toBe(false);
  setAppState("active");
  await expect.poll(() => appSwitcher.showsScreen).toBe(true);
});

test("app switcher protection survives an inactive state", async () => {
  await hideFromAppSwitcher(true);
  setAppState("inactive");
  setAppState("active");
  await vi.dynamicImportSettled();
  expect(appSwitcher.showsScreen).toBe(false);
});

test("a granted permission is used on Android without sending the app to the background", async () => {
  Platform.OS = "android";
  const onBackground = vi.fn();
  const unsubscribe = onLeaveFront(onBackground);
  await (await startRecording()).stop();
  await externalCalendar().requestAccess();
  unsubscribe();
  expect(onBackground).not.toHaveBeenCalled();
});

test("the device's clock and week settings override its locale's defaults", () => {
  Object.assign(preferences, { languageTag: "en-US", uses24hourClock: true, firstWeekday: 7 });
  const evening = new Date("2027-01-07T21:05:09");
  expect([formatTime(evening), formatDate(evening, { timeStyle: "medium" }), firstWeekday()]).toEqual(["21:05", "21:05:09", 6]);
});

test.each([
  ["corkbell://expo-sharing", true, "/"],
  ["corkbell-dev://expo-sharing", false, null],
  ["corkbell://new", true, "corkbell://new"],
])("the link %s (at launch: %s) leads to %s", (path, initial, route) => {
  expect(redirectSystemPath({ path, initial })).toBe(route);
});

test("the network listener receives only changes to a known state", () => {
  const states = [];
  const unsubscribe = onNetworkChange((connected) => states.push(connected));
  [true, null, false, false, null, true].forEach((state) => setConnected(state));
  unsubscribe();
  expect(states).toEqual([false, true]);
});

test("haptic feedback runs on iOS and Android only", () => {
  for (Platform.OS of ["web", "ios", "android"]) tick();
  expect(impactAsync).toHaveBeenCalledTimes(2);
});
