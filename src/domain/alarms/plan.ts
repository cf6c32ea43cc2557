import { groupBy, partition } from "es-toolkit/array";

import { LIMITS } from "../limits";
import type { Alarm } from "../records";
import { alarmIdOf, bookingOf, type Booking } from "./booking";
import type { Ledger } from "./ledger";
import { comingAfter, earliest } from "./occurrences";
import { NEVER, nextIn, seriesOf, type Series } from "./series";
import { cadenceFinder } from "./trigger";
import { timeOf, type Wall } from "./wall";

export interface Plan {
  bookings: Booking[];
  /** The alarms with a slot that found no place. */
  queued: Set<string>;
  slotsUsed: number;
  /** Where occurrences were left out: the first of them, and the last booking before it. */
  gap: { from: Wall; after: Booking | undefined } | null;
}

interface Slot {
  alarm: Alarm;
  series: Series;
  wall: Wall;
}

/** Every slot that still has an occurrence, at its next one. */
function openSlots(alarms: readonly Alarm[], passed: readonly Booking[], now: number): Slot[] {
  const coming = comingAfter(now);
  const passedByAlarm = new Map(Object.entries(groupBy(passed, (booking) => alarmIdOf(booking) ?? "")));
  const slots: Slot[] = [];
  for (const alarm of alarms) {
    if (!alarm.active) continue;
    for (const series of seriesOf(alarm)) {
      let wall = coming(series);
      for (const gone of passedByAlarm.get(alarm.id) ?? []) {
        if (gone.wall >= wall && timeOf(gone.wall) === timeOf(wall)) wall = nextIn(series, gone.wall);
      }
      if (wall !== NEVER) slots.push({ alarm, series, wall });
    }
  }
  return slots;
}

/** Puts the `count` nearest slots in front, in order. Plain numbers sort far faster than thousands of slots. */
function nearestFirst(slots: readonly Slot[], count: number): Slot[] {
  const furthest = new Float64Array(slots.map(({ wall }) => wall)).sort()[count - 1] ?? NEVER;
  const [near, far] = partition(slots, ({ wall }) => wall <= furthest);
  return near.sort((a, b) => a.wall - b.wall).concat(far);
}

/** Fills the system's places: timers first, then each slot's next occurrence, then the nearest further ones. */
export function planNotifications(alarms: readonly Alarm[], ledger: Pick<Ledger, "timers" | "passed">, now: number): Plan {
  const timers = ledger.timers.slice(0, LIMITS.notificationSlots);
  const places = LIMITS.notificationSlots - timers.length;
  const slots = nearestFirst(openSlots(alarms, ledger.passed, now), places + 1);
  const waiting = slots.slice(places);

  const cadenceOf = cadenceFinder(now);
  const placed = slots.slice(0, places).map((slot) => ({ ...slot, cadence: cadenceOf(slot.series, slot.wall) }));
  const spare = places - placed.length;
  const further = earliest(
    placed.filter(({ cadence }) => !cadence).map((slot) => ({ ...slot, wall: nextIn(slot.series, slot.wall) })),
    spare + 1
  );
  const bookings = [...placed, ...further.slice(0, spare)]
    .sort((a, b) => a.wall - b.wall)
    .map(({ alarm, wall, cadence }) => bookingOf(alarm, wall, cadence));

  const from = Math.min(waiting[0]?.wall ?? NEVER, further[spare]?.wall ?? NEVER);
  const before = bookings.filter(({ wall, kind }) => wall <= from && (kind === "dated" || from === waiting[0]?.wall));
  return {
    bookings: [...timers, ...bookings],
    queued: new Set(waiting.map(({ alarm }) => alarm.id)),
    slotsUsed: slots.length,
    gap: from === NEVER ? null : { from, after: before.at(-1) },
  };
}
