import { range } from "es-toolkit/math";

import { CADENCES, meetsShortMonths, NEVER, nextIn, seriesOf, type Cadence, type Series } from "../alarms/series";
import { DAY, fieldsOf, wallAt, type Wall } from "../alarms/wall";
import type { Alarm } from "../records";

export const EVENT_MINUTES = 15;

/** How far ahead single events stand in for a rule that the calendar cannot hold. */
const SINGLES_AHEAD = 2 * 366 * DAY;

export interface EventRule {
  frequency: Cadence;
  interval: number;
  until: Wall | null;
  /** The event falls on the last of these days that its month has. -1 is the month's last day. */
  lastOfDays?: number[];
}

export interface CalendarEvent {
  start: Wall;
  rule: EventRule | null;
}

/** A plain monthly rule on the 31st would leave the short months out. */
export function ruleOf(series: Series): EventRule | null {
  const { first, unit, step, limit } = series;
  if (nextIn(series, first) === NEVER) return null;
  const until = limit === NEVER ? null : limit;
  if (meetsShortMonths(series)) {
    const day = fieldsOf(first).getUTCDate();
    const alwaysLast = day === 31 || step % 12 === 0;
    return { frequency: "monthly", interval: step, until, lastOfDays: alwaysLast ? [-1] : range(28, day + 1) };
  }
  const [short, long] = unit === "day" ? (["daily", "weekly"] as const) : (["monthly", "yearly"] as const);
  const frequency = step % CADENCES[long].step === 0 ? long : short;
  return { frequency, interval: step / CADENCES[frequency].step, until };
}

/** An alarm as a phone's calendar holds it: a repeating event for each series, as Android drops a rule's weekdays. */
export function eventsOf(alarm: Alarm, now: number, { knowsMonthEnds }: { knowsMonthEnds: boolean }): CalendarEvent[] {
  return seriesOf(alarm).flatMap((series) => {
    if (series.first > series.limit) return [];
    const rule = ruleOf(series);
    if (knowsMonthEnds || !rule?.lastOfDays) return [{ start: series.first, rule }];

    const last = nextIn(series, Math.max(wallAt(now), series.first) + SINGLES_AHEAD);
    const singles: CalendarEvent[] = [];
    for (let start = nextIn(series, wallAt(alarm.createdAt)); start !== NEVER && start <= last; start = nextIn(series, start)) {
      singles.push({ start, rule: null });
    }
    return singles;
  });
}
