import { setAppState } from "react-native";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { selectToOpen } from "@/store/alarms/slice";
import { refreshInBackground } from "@/store/backgroundRefresh";
import { syncInBackground } from "@/store/sync/watch";

import { phone } from "../../fakes/packages/expo-notifications";
import { aPhone } from "../../support/alarms";
import { anAlarm } from "../../support/library";

vi.mock("@/store/sync/watch", () => ({ syncInBackground: vi.fn(() => async () => {}) }));

beforeEach(() => {
  setAppState("background");
  return () => setAppState("active");
});

/** Returns a phone at 08:00 with an alarm scheduled for 09:00. */
async function createPhoneWithAlarm(os) {
  const device = await aPhone({ os, at: "2027-01-07T08:00", alarms: [anAlarm("n", { start: "2027-01-07T09:00" })] });
  await runBackgroundTask(device);
  return device;
}

async function runBackgroundTask(device) {
  const app = await device.wake();
  await app.dispatch(refreshInBackground());
}

test("a background launch on iOS does not open an unanswered alarm's note", async () => {
  const device = await createPhoneWithAlarm("ios");
  phone.runUntil("2027-01-07T09:40");
  expect((await device.launch()).select(selectToOpen)).toBeNull();
});

test("a lock pulled by the background task dismisses the note's notification", async () => {
  const device = await createPhoneWithAlarm("android");
  phone.runUntil("2027-01-07T09:40");
  expect(phone.tray.size).toBe(1);
  const lockNote = (tx) => tx.update("notes", ["n"], { locked: true });
  syncInBackground.mockReturnValueOnce((_dispatch, _getState, { library }) => library.write("sync", lockNote));
  await runBackgroundTask(device);
  expect(phone.tray.size).toBe(0);
});

describe("on Android", () => {
  test("an alarm that was due while the phone was off rings once after the boot", async () => {
    const device = await createPhoneWithAlarm("android");
    vi.setSystemTime("2027-01-07T09:02");
    phone.reboot();
    await runBackgroundTask(device);
    await runBackgroundTask(device);
    expect(phone.rung).toMatchObject([{ noteId: "n" }]);
  });

  test("an alarm whose notification was swiped away does not ring again", async () => {
    const device = await createPhoneWithAlarm("android");
    phone.runUntil("2027-01-07T09:02");
    phone.tray.clear();
    await runBackgroundTask(device);
    expect(phone.rung).toHaveLength(1);
  });
});
