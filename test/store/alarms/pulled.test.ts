import { expect, test } from "vitest";

import { reconcileAlarms } from "@/store/alarms/reconcile";
import { selectMissed } from "@/store/alarms/slice";

import { inZone } from "../../support/alarms";
import { testApp } from "../../support/app";
import { anAlarm, aNote } from "../../support/library";
import { change, connect, syncAll, twoDevices } from "../../support/sync/devices";

const ALARM = anAlarm("n", { start: "2027-01-07T13:00" });
const AFTER_ALARM = Date.UTC(2027, 0, 7, 13, 5);

/** Both clocks are at 12:00. `rings` collects the notifications of device `b`. */
async function createDevices() {
  inZone("UTC");
  const devices = await twoDevices();
  const rings = [];
  devices.b.services.notifier.notifyNow = async (message) => rings.push(message);
  await devices.b.dispatch(reconcileAlarms());
  return { ...devices, rings };
}

async function syncAndReconcile(sender, receiver) {
  await syncAll(sender, receiver);
  await receiver.dispatch(reconcileAlarms());
}

test("an alarm that is pulled after its time rings once and is listed as missed", async () => {
  const { a, b, rings } = await createDevices();
  await change(a, (tx) => tx.save("alarms", [ALARM]));
  b.clock.now = AFTER_ALARM;
  await syncAndReconcile(a, b);
  await syncAndReconcile(a, b);
  expect(rings).toMatchObject([{ noteId: "n" }]);
  expect(selectMissed(b.state())).toMatchObject([{ noteId: "n" }]);
});

test("an alarm rings when its note is pulled after a more recently changed alarm", async () => {
  const { server, a, b, rings } = await createDevices();
  server.refuses = ({ type }) => type === "notes";
  await change(a, (tx) => tx.save("notes", [aNote({ id: "delayed" })]));
  await change(a, (tx) => tx.save("alarms", [anAlarm("delayed", { start: ALARM.start })]));
  await syncAll(a);
  await change(a, (tx) => tx.save("alarms", [anAlarm("n")]));
  b.clock.now = AFTER_ALARM;
  await syncAndReconcile(a, b);
  expect(rings).toEqual([]);

  server.refuses = () => false;
  await syncAndReconcile(a, b);
  await syncAndReconcile(a, b);
  expect(rings).toMatchObject([{ noteId: "delayed" }]);
});

test("an occurrence from before the alarm was created does not ring", async () => {
  const { a, b, rings } = await createDevices();
  a.clock.now = b.clock.now = AFTER_ALARM;
  await change(a, (tx) => tx.save("alarms", [{ ...ALARM, repeat: "daily" }]));
  await syncAndReconcile(a, b);
  expect(rings).toEqual([]);
});

test("an edit that is pulled late does not repeat an occurrence that was already scheduled", async () => {
  const { a, b, rings } = await createDevices();
  await change(a, (tx) => tx.save("alarms", [ALARM]));
  await syncAndReconcile(a, b);
  await change(a, (tx) => tx.update("alarms", [ALARM.id], { inCalendar: true }));
  b.clock.now = AFTER_ALARM;
  await syncAndReconcile(a, b);
  expect(await b.services.notifier.delivered()).toHaveLength(1);
  expect(rings).toEqual([]);
});

test("a new install does not report alarms from before its first launch", async () => {
  const { server, a } = await createDevices();
  await change(a, (tx) => tx.save("alarms", [ALARM]));
  const installed = await testApp({ now: AFTER_ALARM });
  await installed.dispatch(reconcileAlarms());
  await syncAndReconcile(a, await connect(installed, server));
  expect(selectMissed(installed.state())).toEqual([]);
});
