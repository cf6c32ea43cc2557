import { range } from "es-toolkit/math";
import { ArrowPathIcon, BellIcon, BellSlashIcon, ClockIcon } from "react-native-heroicons/outline";

import { nextOf } from "@/domain/alarms/occurrences";
import { NEVER, type Schedule } from "@/domain/alarms/series";
import { DAY, fieldsOf, instantOf, parseWall, timeOf, type Wall } from "@/domain/alarms/wall";
import type { Alarm } from "@/domain/records";
import { t } from "@/libs/i18n";
import { firstWeekday, formatDate, formatMoment, formatTime } from "@/libs/locale";
import type { Standing } from "@/store/alarms/slice";

import type { Glyph } from "../ui/icons";

export type AlarmState = "active" | "off" | "passed" | "queued" | "noPermission";

/** A Sunday on which no clock was changed, for naming weekdays and times of day. */
const PLAIN_SUNDAY = parseWall("2023-01-08");

export const formatWall = (wall: Wall, options: Intl.DateTimeFormatOptions): string => formatDate(instantOf(wall), options);

export const fullDate = (wall: Wall): string =>
  formatWall(wall, { weekday: "short", day: "numeric", month: "short", year: "numeric" });

export const timeOfDay = (wall: Wall): string => formatTime(instantOf(PLAIN_SUNDAY + timeOf(wall)));

export const weekdayName = (weekday: number, width: "narrow" | "short" | "long"): string =>
  formatWall(PLAIN_SUNDAY + weekday * DAY, { weekday: width });

/** The weekdays in the order of the device's week. */
export function weekdaysInOrder(): number[] {
  const first = firstWeekday();
  return range(7).map((index) => (first + index) % 7);
}

/** "Mon, Wed, Fri", "Every 2 months, last day" or "Yearly, 12 Jun". */
export function describeRepeat({ start, repeat, every, weekdays }: Schedule): string {
  if (repeat === "none") return t("alarms.once");
  const units = t(`alarms.units.${repeat}`, { count: every });
  const pace = every === 1 ? t(`alarms.repeats.${repeat}`) : t("alarms.everyN", { every, units });
  if (repeat === "daily") return pace;
  if (repeat === "yearly") return `${pace}, ${formatWall(parseWall(start), { day: "numeric", month: "short" })}`;
  if (repeat === "monthly") {
    const day = fieldsOf(parseWall(start)).getUTCDate();
    return `${pace}, ${day === 31 ? t("alarms.lastDay") : t("alarms.dayOfMonth", { day })}`;
  }
  const names = weekdaysInOrder().flatMap((weekday) => (weekdays.includes(weekday) ? weekdayName(weekday, "short") : []));
  return (every === 1 ? names : [pace, ...names]).join(", ");
}

export function describeAlarm(alarm: Schedule, now: number): string {
  const start = parseWall(alarm.start);
  return alarm.repeat === "none" ? formatMoment(instantOf(start), now) : `${describeRepeat(alarm)} · ${timeOfDay(start)}`;
}

/** `active` is only the user's wish. The rest is worked out on this device, and clears by itself. */
export function stateOf(alarm: Alarm, standing: Standing | null, now: number): AlarmState {
  if (!alarm.active) return "off";
  if (nextOf(alarm, now) === NEVER) return "passed";
  if (standing?.blocked) return "noPermission";
  return standing?.queued.includes(alarm.id) ? "queued" : "active";
}

export const withState = (words: string, state: AlarmState): string =>
  state === "active" ? words : `${words} · ${t(`alarms.states.${state}`)}`;

export function iconOf({ repeat }: Schedule, state: AlarmState): Glyph {
  if (state === "active") return repeat === "none" ? BellIcon : ArrowPathIcon;
  return state === "queued" ? ClockIcon : BellSlashIcon;
}
