import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { deviceNotifier as phoneNotifier } from "@/libs/notifier/notifier.native";
import { deviceNotifier as browserNotifier } from "@/libs/notifier/notifier.web";

import { localNotifier } from "../../dev/notifier";
import { phone } from "../fakes/packages/expo-notifications";
import { inZone } from "../support/alarms";

const message = (id, kind = "dated", at = "2027-01-08T09:00") => ({
  id,
  title: "Dentist",
  body: "Bring the form",
  noteId: "note",
  trigger: { kind, at: +new Date(at) },
});
const onPhone = (os) => () => (phone.reset(os), phoneNotifier());

let shownByBrowser;

function passTimeTo(time) {
  phone.runUntil(+new Date(time) - 1);
  phone.runUntil(+new Date(time));
  vi.advanceTimersByTime(1000);
}

beforeEach(() => {
  inZone("Europe/Berlin");
  vi.useFakeTimers({ now: new Date("2027-01-07T12:00") });
  phone.reset();
  shownByBrowser = [];
  vi.stubGlobal("navigator", {});
  vi.stubGlobal("window", { focus() {} });
  vi.stubGlobal("document", { hasFocus: () => false });
  vi.stubGlobal(
    "Notification",
    class {
      static permission = "granted";
      close = vi.fn();
      constructor(title, { body }) {
        shownByBrowser.push(Object.assign(this, { title, body }));
      }
    }
  );
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe.each([
  ["iOS", onPhone("ios")],
  ["Android", onPhone("android")],
  ["a browser", browserNotifier],
  ["the local notifier", localNotifier],
])("%s", (_name, create) => {
  let notifier, rung;

  beforeEach(() => {
    notifier = create();
    rung = [];
    return notifier.listen({ onRing: (ring) => rung.push(ring), onAnswer() {} });
  });

  test("lists what was scheduled, replaces by id, and cancels", async () => {
    const changed = { ...message("a", "weekly"), title: "Changed" };
    const noteless = { ...message("c", "timer"), noteId: null };
    for (const each of [message("a"), message("b"), changed, noteless]) expect(await notifier.schedule(each)).toBe("scheduled");
    await notifier.cancel(["b", "unknown"]);
    expect(await notifier.pending()).toEqual([changed, noteless]);
  });

  test.each(["dated", "timer"])("rings a %s trigger once, on time", async (kind) => {
    await notifier.schedule(message("a", kind));
    passTimeTo("2027-01-08T08:59");
    expect(rung).toEqual([]);
    passTimeTo("2027-01-08T09:00");
    passTimeTo("2028-01-08T09:00");
    expect(rung).toEqual([
      { id: "a", title: "Dentist", body: "Bring the form", noteId: "note", at: +new Date("2027-01-08T09:00") },
    ]);
    expect(await notifier.pending()).toEqual([]);
  });

  test.each([
    ["daily", "2027-01-09T09:00"],
    ["weekly", "2027-01-15T09:00"],
    ["monthly", "2027-02-08T09:00"],
    ["yearly", "2028-01-08T09:00"],
  ])("rings a %s trigger again on %s", async (kind, second) => {
    await notifier.schedule(message("a", kind));
    const times = ["2027-01-08T09:00", second];
    times.forEach(passTimeTo);
    expect(rung.map(({ at }) => at)).toEqual(times.map((time) => +new Date(time)));
    expect(await notifier.pending()).toHaveLength(1);
  });

  test("rings at once without taking a place, and keeps it in the tray until dismissed", async () => {
    await notifier.notifyNow({ id: "now", title: "Shop", body: "", noteId: "note" });
    expect([rung.length, await notifier.pending(), await notifier.delivered()]).toEqual([1, [], rung]);
    await notifier.dismiss("now");
    expect(await notifier.delivered()).toEqual([]);
  });
});

test("the local notifier holds 64 and reports the next as queued", async () => {
  const notifier = localNotifier();
  for (let index = 0; index < 64; index++) await notifier.schedule(message(`m${index}`));
  expect([await notifier.schedule(message("more")), await notifier.schedule(message("m0"))]).toEqual(["queued", "scheduled"]);
  expect(await notifier.pending()).toHaveLength(64);
});

test("a click on the browser's notification opens its note", async () => {
  const [notifier, onAnswer] = [browserNotifier(), vi.fn()];
  notifier.listen({ onRing() {}, onAnswer });
  await notifier.notifyNow(message("a"));
  shownByBrowser[0].onclick();
  expect(shownByBrowser).toMatchObject([{ title: "Dentist", body: "Bring the form" }]);
  expect(onAnswer).toHaveBeenCalledWith(expect.objectContaining({ noteId: "note" }), "open");
});

test("a channel that the user silenced on Android counts as no permission", async () => {
  const notifier = onPhone("android")();
  expect(await notifier.requestPermission()).toBe("granted");
  phone.channels.get("reminders").importance = 2;
  expect(await notifier.permission()).toBe("denied");
});

test("waking Android in another zone does not move a repeating trigger to another time of day", async () => {
  await onPhone("android")().schedule(message("a", "daily"));
  phone.moveTo("America/Toronto");
  await phoneNotifier().notifyNow(message("place"));
  expect(phone.pending.get("a").request.trigger).toMatchObject({ type: "daily", hour: 9 });
});
