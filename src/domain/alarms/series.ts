import { uniq } from "es-toolkit/array";

import type { Alarm } from "../records";
import { DAY, fieldsOf, monthOf, monthStart, parseWall, timeOf, weekStartOf, type Wall } from "./wall";

/** The part of an alarm that says when it rings. */
export type Schedule = Pick<Alarm, "start" | "repeat" | "every" | "weekdays" | "end">;

/** Evenly spaced occurrences. A weekly alarm has a series for each weekday and any other has one; each takes a slot. */
export interface Series {
  first: Wall;
  unit: "day" | "month";
  step: number;
  /** Nothing rings after this. Infinity where there is no end. */
  limit: Wall;
}

/** What follows a series' last occurrence. It sorts after every time. */
export const NEVER = Infinity;

export const CADENCES = {
  daily: { unit: "day", step: 1 },
  weekly: { unit: "day", step: 7 },
  monthly: { unit: "month", step: 1 },
  yearly: { unit: "month", step: 12 },
} as const;

export type Cadence = keyof typeof CADENCES;

/** "Every 2 weeks" counts weeks from Monday, as iCalendar does, so that devices in all locales agree. */
const MONDAY = 1;

export function seriesOf({ start, repeat, every, weekdays, end }: Schedule): Series[] {
  const first = parseWall(start);
  if (repeat === "none") return [{ first, unit: "day", step: 1, limit: first }];

  const { unit } = CADENCES[repeat];
  const step = CADENCES[repeat].step * every;
  const limit = end === null ? NEVER : parseWall(end) + DAY - 1;
  if (repeat !== "weekly") return [{ first, unit, step, limit }];

  return uniq(weekdays).map((weekday) => {
    const inFirstWeek = weekStartOf(first, MONDAY) + ((weekday + 6) % 7) * DAY;
    return { first: inFirstWeek < first ? inFirstWeek + step * DAY : inFirstWeek, unit, step, limit };
  });
}

export const slotsOf = (schedule: Schedule): number => seriesOf(schedule).length;

/** Counted from the first occurrence, so that a short month does not pull the later ones forward. */
function nextMonthly({ first, step }: Series, after: Wall): Wall {
  const firstMonth = monthOf(first);
  const intoMonth = first - monthStart(firstMonth);
  const inMonth = (month: number): Wall => Math.min(monthStart(month) + intoMonth, monthStart(month + 1) - DAY + timeOf(first));
  const month = firstMonth + Math.ceil((monthOf(after) - firstMonth) / step) * step;
  const wall = inMonth(month);
  return wall > after ? wall : inMonth(month + step);
}

/** The series' first occurrence later than `after`, or `NEVER`. */
export function nextIn(series: Series, after: Wall): Wall {
  const { first, unit, step, limit } = series;
  let next = first;
  if (after >= first)
    next = unit === "month" ? nextMonthly(series, after) : after + step * DAY - ((after - first) % (step * DAY));
  return next > limit ? NEVER : next;
}

/** Whether some of the series' months may lack its day, and so ring on their last. */
export function meetsShortMonths({ first, unit, step }: Series): boolean {
  const date = fieldsOf(first);
  return unit === "month" && date.getUTCDate() > 28 && (step % 12 !== 0 || date.getUTCMonth() === 1);
}
