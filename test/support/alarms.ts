import { addDays, addMonths, differenceInCalendarWeeks, format } from "date-fns";
import fc from "fast-check";
import { onTestFinished, vi } from "vitest";

import { deviceNotifier } from "@/libs/notifier";
import { selectStanding } from "@/store/alarms/slice";
import { refreshAlarms, watchAlarms } from "@/store/alarms/watch";
import { startApp } from "@/store/startApp";

import { phone } from "../fakes/packages/expo-notifications";
import { testApp } from "./app";
import { aBoard, aNote } from "./library";

export const clockText = (date) => format(date, "yyyy-MM-dd'T'HH:mm");

export function inZone(zone) {
  vi.stubEnv("TZ", zone);
  onTestFinished(() => vi.unstubAllEnvs());
}

/** An alarm's wall-clock times up to a day, found the slow way and with none of the app's code. */
export function plainOccurrences({ start, repeat, every, weekdays, end }, lastDay) {
  const first = new Date(`${start.slice(0, 10)}T12:00`);
  const months = { monthly: every, yearly: 12 * every }[repeat];
  const found = [];
  for (let index = 0; repeat !== "none" || index === 0; index++) {
    const date = months ? addMonths(first, index * months) : addDays(first, index * (repeat === "daily" ? every : 1));
    const day = format(date, "yyyy-MM-dd");
    if (day > lastDay || (repeat !== "none" && end && day > end)) break;
    const inItsWeek = () => differenceInCalendarWeeks(date, first, { weekStartsOn: 1 }) % every === 0;
    if (repeat !== "weekly" || (weekdays.includes(date.getDay()) && inItsWeek())) found.push(day + start.slice(10));
  }
  return found;
}

const dayIn2027 = fc
  .tuple(fc.nat(11), fc.oneof(fc.integer({ min: 1, max: 28 }), fc.integer({ min: 28, max: 31 })))
  .map(([month, day]) => Date.UTC(2027, month, day));

export const schedules = fc
  .record({
    day: dayIn2027,
    minute: fc.nat(47).map((halfHours) => halfHours * 30),
    repeat: fc.constantFrom("none", "daily", "weekly", "monthly", "yearly"),
    every: fc.constantFrom(1, 1, 1, 2, 3, 7),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1, maxLength: 3 }),
    days: fc.option(fc.nat(500), { freq: 2 }),
  })
  .map(({ day, minute, days, ...rest }) => ({
    ...rest,
    start: new Date(day + minute * 60_000).toISOString().slice(0, 16),
    end: days === null ? null : new Date(day + days * 86_400_000).toISOString().slice(0, 10),
  }));

/**
 * A phone with the real notifier over the fake system. It holds `alarms`, and a note for each that is titled by its id.
 * `launch()` starts the app afresh, watcher and all, and `wake()` starts it as a background task would.
 */
export async function aPhone({ os = "ios", zone = "Europe/Berlin", at, alarms = [], notes }) {
  inZone(zone);
  vi.useFakeTimers({ toFake: ["Date", "setInterval", "clearInterval"], now: new Date(at) });
  phone.reset(os);
  notes ??= [...new Set(alarms.map(({ noteId }) => noteId))].map((id) => aNote({ id, title: id }));
  const { services } = await testApp({ now: Date.now(), records: { boards: [aBoard()], notes, alarms } });

  let stop = () => {};
  onTestFinished(async () => {
    await close();
    vi.useRealTimers();
  });

  async function wake() {
    const app = await startApp({ ...services, now: () => Date.now(), notifier: deviceNotifier() });
    const { dispatch, getState } = app.store;
    return {
      ...app,
      dispatch,
      library: app.services.library,
      select: (selector) => selector(getState()),
      standing: () => selectStanding(getState()),
      refresh: () => dispatch(refreshAlarms()),
    };
  }

  async function launch() {
    await close();
    const app = await wake();
    stop = app.dispatch(watchAlarms);
    await settled();
    return app;
  }

  async function close() {
    await settled();
    stop();
  }

  return { launch, wake, close };
}

/** The fake system and the test database answer through promises alone, so all is done by the event loop's next turn. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));
