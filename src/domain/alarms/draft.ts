import { millisecondsInHour } from "date-fns/constants";
import { uniq } from "es-toolkit/array";

import { LIMITS } from "../limits";
import type { Alarm } from "../records";
import { Refusal } from "../refusal";
import { upcoming } from "./occurrences";
import type { Schedule } from "./series";
import { DAY, dayOf, wallAt, wallText, type Wall } from "./wall";

/** What the Alarm Sheet edits. */
export type AlarmDraft = Schedule & Pick<Alarm, "inCalendar" | "active">;

export type Faults = Partial<Record<"start" | "weekdays" | "every" | "end", Refusal>>;

const HOUR = 60;

/** A new alarm starts at the next full hour that leaves time to save it. */
export function newDraft(now: number): AlarmDraft {
  const start = wallText(Math.ceil((wallAt(now) + 5) / HOUR) * HOUR);
  return { start, repeat: "none", every: 1, weekdays: [], end: null, inCalendar: false, active: true };
}

export function quickPicks(now: number): { name: "inAnHour" | "thisEvening" | "tomorrowMorning"; wall: Wall }[] {
  const today = dayOf(wallAt(now));
  const evening = [18, 20, 22].map((hour) => today + hour * HOUR).find((wall) => wall > wallAt(now));
  return [
    { name: "inAnHour", wall: wallAt(now + millisecondsInHour) },
    ...(evening === undefined ? [] : [{ name: "thisEvening" as const, wall: evening }]),
    { name: "tomorrowMorning", wall: today + DAY + 9 * HOUR },
  ];
}

/** A draft without the entries that its kind of repeat has no use for. */
export function tidied({ start, repeat, every, weekdays, end, inCalendar, active }: AlarmDraft): AlarmDraft {
  return {
    start,
    repeat,
    every: repeat === "none" ? 1 : every,
    weekdays: repeat === "weekly" ? uniq(weekdays).sort() : [],
    end: repeat === "none" ? null : end,
    inCalendar,
    active,
  };
}

/** What is wrong with a schedule, by field. Given `now`, it must also ring after that. */
export function faultsOf(schedule: Schedule, now?: number): Faults {
  const { start, repeat, every, weekdays, end } = schedule;
  const faults: Faults = {};
  if (repeat !== "none") {
    if (repeat === "weekly" && weekdays.length === 0) faults.weekdays = new Refusal("alarms.refusals.noWeekday");
    if (!Number.isInteger(every) || every < 1 || every > LIMITS.repeatInterval) {
      faults.every = new Refusal("alarms.refusals.every", { max: LIMITS.repeatInterval });
    }
    if (end !== null && end < start.slice(0, 10)) faults.end = new Refusal("alarms.refusals.endBeforeStart");
  }
  if (Object.keys(faults).length > 0 || upcoming([schedule], 1, now).length > 0) return faults;
  return repeat === "none"
    ? { start: new Refusal("alarms.refusals.past") }
    : { end: new Refusal("alarms.refusals.neverRings") };
}

/** An alarm that is switched off may lie in the past. */
export const draftFaults = (draft: AlarmDraft, now: number): Faults => faultsOf(draft, draft.active ? now : undefined);

export function refuseFaults(faults: Faults): void {
  const [fault] = Object.values(faults);
  if (fault) throw fault;
}
