import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { CADENCES, meetsShortMonths, NEVER, nextIn, type Cadence, type Series } from "./series";
import { DAY, instantOf, monthOf, monthStart, timeOf, wallAt, weekdayOf, type Wall } from "./wall";

/**
 * When the system rings a notification: first at `at`. A `timer` keeps to that instant. The other kinds keep to what
 * the clock then shows, once or again and again.
 */
export interface Trigger {
  kind: "timer" | "dated" | Cadence;
  at: number;
}

export const repeats = (kind: Trigger["kind"]): kind is Cadence => kind in CADENCES;

/** Every time that a trigger rings. `first` is what the clock was to show at its first. */
export function ringsOf({ kind, at }: Trigger, first = wallAt(at)): Series {
  return repeats(kind) ? { first, ...CADENCES[kind], limit: NEVER } : { first, ...CADENCES.daily, limit: first };
}

/** Whether a trigger that the system holds will ring just when `wanted` would. */
export function ringsAlike(held: Trigger, wanted: Trigger): boolean {
  if (held.kind !== wanted.kind) return false;
  const wall = wallAt(wanted.at);
  return repeats(held.kind) ? nextIn(ringsOf(held), wall - 1) === wall : held.at === wanted.at;
}

/** The stretches that the clock will skip or show twice in the coming year. */
function clockChanges(now: number): { from: Wall; length: number }[] {
  const offsetAt = (minute: number): number => -new Date(minute * millisecondsInMinute).getTimezoneOffset();
  const today = Math.floor(now / millisecondsInDay) * DAY;
  const stride = 14 * DAY;
  const changes = [];
  for (let start = today; start < today + 366 * DAY; start += stride) {
    const [before, after] = [offsetAt(start), offsetAt(start + stride)];
    if (before === after) continue;
    let [low, high] = [start, start + stride];
    while (high - low > 1) {
      const middle = Math.floor((low + high) / 2);
      if (offsetAt(middle) === before) low = middle;
      else high = middle;
    }
    changes.push({ from: high + Math.min(before, after), length: Math.abs(after - before) });
  }
  return changes;
}

function stepBefore({ unit, step }: Series, wall: Wall): Wall {
  return unit === "day" ? wall - step * DAY : wall - monthStart(monthOf(wall)) + monthStart(monthOf(wall) - step);
}

/**
 * Gives the repeating trigger that says exactly what a series does from its occurrence `next` on, if there is one.
 * Such a trigger has no start or end, knows no short months, and has its own ideas about daylight saving.
 */
export function cadenceFinder(now: number): (series: Series, next: Wall) => Cadence | undefined {
  const changes = clockChanges(now);
  const meetsClockChange = (cadence: Cadence, wall: Wall): boolean =>
    changes.some(
      ({ from, length }) => timeOf(wall - from) < length && (cadence !== "weekly" || weekdayOf(wall) === weekdayOf(from))
    );

  return (series, next) => {
    const cadence = (Object.keys(CADENCES) as Cadence[]).find(
      (name) => CADENCES[name].unit === series.unit && CADENCES[name].step === series.step
    );
    if (!cadence || series.limit !== NEVER || meetsShortMonths(series) || meetsClockChange(cadence, next)) return undefined;
    return instantOf(stepBefore(series, next)) <= now ? cadence : undefined;
  };
}
