import { onTestFinished } from "vitest";

import { listenForPlaces } from "@/store/places/listen";
import { reconcilePlaces } from "@/store/places/reconcile";
import { selectPlaceStatus } from "@/store/places/slice";
import { watchPlaces } from "@/store/places/watch";

import { phone } from "../../fakes/packages/expo-location";
import { Platform } from "../../fakes/packages/react-native";
import { testApp } from "../../support/app";
import { aBoard, aNote } from "../../support/library";
import { northOfMarket } from "../../support/places";

/** A phone with the app open, and a note for each reminder besides the note "milk". Location is allowed unless `system` says otherwise. */
export async function phoneWith(locationReminders, { os = "ios", at = northOfMarket(2000), note, system } = {}) {
  const noteIds = new Set(["milk", ...locationReminders.map(({ noteId }) => noteId)]);
  const notes = [...noteIds].map((id) => aNote({ id, title: "Oat milk", text: "Two cartons", ...note }));
  const first = await testApp({ records: { boards: [aBoard(), aBoard({ id: "work" })], notes, locationReminders } });
  const { clock } = first;
  const rung = [];
  first.services.notifier.notifyNow = async (message) => void rung.push({ ...message, at: clock.now });

  Platform.OS = os;
  phone.reset({ now: () => clock.now, foreground: "granted", background: "granted", ...system });
  if (at) phone.moveTo(at);
  let running = first;
  listenForPlaces(async () => (running ??= first.restart()));
  let stopWatching = first.dispatch(watchPlaces);
  onTestFinished(() => stopWatching());

  const device = {
    app: first,
    clock,
    rung,
    statusOf: (reminder) => selectPlaceStatus(device.app.state(), reminder),
    async settle() {
      await device.app.dispatch(reconcilePlaces());
      await phone.deliver();
    },
    async act(action) {
      await device.app.dispatch(action);
      await device.settle();
    },
    async goTo(position, { minutes = 1, accuracy } = {}) {
      clock.now += minutes * 60_000;
      phone.moveTo(position, accuracy);
      await phone.deliver();
    },
    /** Nothing stays in memory: the next event starts the app afresh, with no screen and no watcher. */
    close() {
      stopWatching();
      running = undefined;
    },
    async relaunch() {
      device.close();
      device.app = running = await first.restart();
      phone.relaunch();
      stopWatching = running.dispatch(watchPlaces);
      await device.settle();
    },
  };
  await device.settle();
  return device;
}
