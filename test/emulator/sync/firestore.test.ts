import { isEqual, range } from "es-toolkit";
import { randomBytes } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";

import { RECORD_TYPES } from "@/domain/records";
import { callServer } from "@/store/account/server";
import { deleteAccount } from "@/store/account/signOut";
import { selectAccount } from "@/store/account/slice";
import { refreshInBackground } from "@/store/backgroundRefresh";
import { completeHistory } from "@/store/history/actions";
import { selectDeviceName } from "@/store/sync/devices";
import { currentLink, startSyncing, stopSyncing } from "@/store/sync/link";
import { watchSync } from "@/store/sync/watch";

import { setConnected } from "../../fakes/packages/@react-native-community/netinfo";
import { withCode } from "../../support/codes";
import { aBoard, aNote, anAlarm } from "../../support/library";
import { allOn, attach, change, statusOf, syncAll, textOn, write } from "../../support/sync/devices";
import { cloudApp, newAddress, signIn } from "../support/account";

async function twoDevices(records = {}) {
  const address = newAddress();
  const apps = [await cloudApp({ records: { boards: [aBoard()], notes: [aNote({ id: "n" })], ...records } }), await cloudApp()];
  for (const app of apps) {
    onTestFinished(app.dispatch(watchSync));
    await signIn(app, address);
  }
  await syncAll(...apps);
  return apps;
}

test("every record type, more than a page of notes, the largest values and a file all arrive as they were sent", async () => {
  const circle = { name: "Market", lat: 52.52, lng: 13.405, radiusM: 200 };
  const [a, b] = await twoDevices({
    notes: [
      aNote({ id: "n", text: "語😀".repeat(250_000), title: "\u0000 \ud83d <b>\"'" }),
      aNote({ id: "fits", text: "語".repeat(299_000) }),
      ...range(600).map(() => aNote()),
    ],
    tags: [{ id: "t", name: "food" }],
    noteTags: [{ id: "n_t", noteId: "n", tagId: "t" }],
    savedPlaces: [{ id: "p", ...circle }],
    alarms: [anAlarm("n")],
    locationReminders: [{ id: "r", noteId: "n", ...circle, trigger: "enter", active: true, createdAt: 1 }],
    drawings: [{ id: "d", noteId: "n", shapes: JSON.stringify([range(200_000)]), createdAt: 1 }],
    linkCards: [{ id: "l", noteId: "n", url: "https://site.test/", title: null, imageKey: null, siteName: null, createdAt: 1 }],
    frames: [{ id: "f", boardId: "home", name: "Frame", color: null, x: 0, y: 0, width: 9, height: 9 }],
    connectors: [{ id: "c", boardId: "home", fromId: "n", toId: "f", label: "" }],
  });
  const bytes = randomBytes(1_200_000);
  const key = await attach(a, bytes);
  await a.dispatch(completeHistory("n"));
  await syncAll(a, b);

  for (const type of RECORD_TYPES) {
    const sent = await allOn(a, type);
    expect(sent.length, type).toBeGreaterThan(0);
    expect(isEqual(await allOn(b, type), sent), type).toBe(true);
  }
  expect(b.services.media.files.get(key).equals(bytes)).toBe(true);
  expect(selectDeviceName(b.state(), a.library.deviceId)).toBe("iPhone 16");
}, 300_000);

test("a lost network shows at once, and sync carries on when it is back", async () => {
  const [a, b] = await twoDevices();
  setConnected(false);
  expect(statusOf(a).problem).toBe("unreachable");
  await write(a, "meanwhile");
  setConnected(true);
  await expect.poll(() => textOn(b)).toBe("meanwhile");
  await expect.poll(() => statusOf(a)).toMatchObject({ problem: null, waiting: 0 });
});

test("the background refresh pulls before it tops up, so an alarm set elsewhere reaches a closed phone", async () => {
  const [browser, phone] = await twoDevices();
  phone.dispatch(stopSyncing());
  await change(browser, (tx) => tx.save("alarms", [anAlarm("n")]));
  await syncAll(browser);

  const woken = await phone.restart();
  expect(await woken.services.notifier.pending()).toEqual([]);
  await woken.dispatch(refreshInBackground());
  expect(await woken.services.notifier.pending()).toHaveLength(1);
});

test("an account whose notes are kept is deleted only once all of them, with their files, are on the device", async () => {
  const [lostPhone, phone] = await twoDevices();
  const link = phone.dispatch(currentLink());
  phone.dispatch(stopSyncing());
  await write(lostPhone, "written elsewhere");
  const key = await attach(lostPhone, randomBytes(1000));
  await syncAll(lostPhone);
  lostPhone.dispatch(stopSyncing());

  const { address } = selectAccount(phone.state());
  const typed = await withCode(address, () => phone.dispatch(callServer("requestCode", { address })));
  await expect(phone.dispatch(deleteAccount(typed, "keep"))).rejects.toMatchObject({ key: "account.delete.notAllHere" });

  await phone.dispatch(startSyncing(link));
  await phone.dispatch(deleteAccount(typed, "keep"));
  expect(selectAccount(phone.state())).toBeNull();
  expect(await textOn(phone)).toBe("written elsewhere");
  expect(await phone.services.media.keys()).toEqual([key]);
});
