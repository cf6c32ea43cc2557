import { NEVER, nextIn, seriesOf, type Schedule, type Series } from "./series";
import { DAY, dayOf, instantOf, monthStart, wallAt, WEEK, type Wall } from "./wall";

export interface Occurrence<Item> {
  alarm: Item;
  wall: Wall;
}

/** No change to or from daylight saving moves the clock by more minutes than this. */
const LONGEST_JUMP = 120;

/** Gives a series' first occurrence that has not come by `now`. Around a change of the clocks, only instants can tell. */
export function comingAfter(now: number): (series: Series) => Wall {
  const present = wallAt(now);
  return (series) => {
    let wall = nextIn(series, present - LONGEST_JUMP);
    while (wall <= present + LONGEST_JUMP && instantOf(wall) <= now) wall = nextIn(series, wall);
    return wall;
  };
}

/** Returns the last occurrence of `series` in the range from `first` up to but excluding `end`. */
export function findLastOccurrence(series: Series, first: Wall, end: Wall): Wall | undefined {
  let last;
  for (let wall = first; wall < end; wall = nextIn(series, wall)) last = wall;
  return last;
}

/** When an alarm next rings, or `NEVER`. */
export const nextOf = (schedule: Schedule, now: number): Wall => Math.min(...seriesOf(schedule).map(comingAfter(now)));

/** The `count` earliest among `heads` and all that follow them in their series, in order. */
export function earliest<Head extends { series: Series; wall: Wall }>(heads: readonly Head[], count: number): Head[] {
  const found: Head[] = [];
  const offer = (head: Head): void => {
    if (head.wall >= (found[count - 1]?.wall ?? NEVER)) return;
    let place = found.length;
    while ((found[place - 1]?.wall ?? -NEVER) > head.wall) place--;
    found.splice(place, 0, head);
    if (found.length > count) found.pop();
  };
  heads.forEach(offer);
  for (const head of found) offer({ ...head, wall: nextIn(head.series, head.wall) });
  return found;
}

/** The first `count` occurrences of some alarms: after `now`, or from their start without it. */
export function upcoming<Item extends Schedule>(alarms: readonly Item[], count: number, now?: number): Occurrence<Item>[] {
  const headOf = now === undefined ? (series: Series): Wall => nextIn(series, -NEVER) : comingAfter(now);
  const heads = alarms.flatMap((alarm) => seriesOf(alarm).map((series) => ({ alarm, series, wall: headOf(series) })));
  return earliest(heads, count);
}

/** Every occurrence of the coming fortnight, and each slot's next one however far off it is, in order. */
export function agenda<Item extends Schedule>(alarms: readonly Item[], now: number): Occurrence<Item>[] {
  const coming = comingAfter(now);
  const horizon = wallAt(now) + 2 * WEEK;
  const found: Occurrence<Item>[] = [];
  for (const alarm of alarms) {
    for (const series of seriesOf(alarm)) {
      const next = coming(series);
      for (let wall = next; wall !== NEVER && wall <= Math.max(next, horizon); wall = nextIn(series, wall))
        found.push({ alarm, wall });
    }
  }
  return found.sort((a, b) => a.wall - b.wall);
}

export function occurrencesOn<Item extends Schedule>(alarms: readonly Item[], day: Wall): Occurrence<Item>[] {
  return alarms
    .flatMap((alarm) => seriesOf(alarm).map((series) => ({ alarm, wall: nextIn(series, day - 1) })))
    .filter(({ wall }) => wall < day + DAY)
    .sort((a, b) => a.wall - b.wall);
}

/** How many alarms ring on each day of a month that has any. */
export function countsByDay(alarms: readonly Schedule[], month: number): Map<Wall, number> {
  const [from, to] = [monthStart(month), monthStart(month + 1)];
  const counts = new Map<Wall, number>();
  for (const alarm of alarms) {
    for (const series of seriesOf(alarm)) {
      for (let wall = nextIn(series, from - 1); wall < to; wall = nextIn(series, wall)) {
        counts.set(dayOf(wall), (counts.get(dayOf(wall)) ?? 0) + 1);
      }
    }
  }
  return counts;
}
