import { getCalendars, getLocales } from "expo-localization";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { memoize, once } from "es-toolkit/function";

import type { PercentFormat } from "@/domain/canvas/zoomLabel";
import { MB } from "@/domain/limits";

import { i18n, t } from "../i18n";

export const deviceLocale = (): string => getLocales()[0].languageTag;

/** The day that the device's week starts on. 0 is Sunday. */
export function firstWeekday(): number {
  const onPhone = getCalendars()[0].firstWeekday;
  if (onPhone) return onPhone - 1;
  const locale = new Intl.Locale(deviceLocale()) as { getWeekInfo?: () => { firstDay: number } };
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}

/** Hermes on iOS ignores `hourCycle` when `timeStyle` is set, so `timeStyle` is expanded into its fields. */
function applyClockFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  if (typeof uses24hourClock !== "boolean") return options;
  const { timeStyle, ...others } = options;
  return {
    hourCycle: uses24hourClock ? "h23" : "h12",
    ...(timeStyle && { hour: uses24hourClock ? "2-digit" : "numeric", minute: "2-digit" }),
    ...(timeStyle === "medium" && { second: "2-digit" }),
    ...others,
  };
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** A date in the device's language and clock style. Formats are kept, as making one is slow. */
export function formatDate(date: Date | number, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  let format = formats.get(key);
  if (!format) {
    // The month grid and the repeat rules are Gregorian in every locale.
    format = new Intl.DateTimeFormat(deviceLocale(), { ...applyClockFormat(options), calendar: "gregory", timeZone: "UTC" });
    formats.set(key, format);
  }
  // A format keeps the zone that it was made in, and the device may travel, so it is handed the wall clock as UTC.
  return format.format(Number(date) - new Date(date).getTimezoneOffset() * 60_000);
}

export const formatTime = (date: Date | number): string => formatDate(date, { timeStyle: "short" });

/** A day as people say it: "Today", "Tomorrow", "Mon 1 Feb", with the year only when it is another. */
export function formatDay(date: Date | number, now: number): string {
  const days = differenceInCalendarDays(date, now);
  if (Math.abs(days) <= 1) return t(days === 0 ? "common.today" : days > 0 ? "common.tomorrow" : "common.yesterday");
  const sameYear = new Date(date).getFullYear() === new Date(now).getFullYear();
  return formatDate(date, { weekday: "short", day: "numeric", month: "short", year: sameYear ? undefined : "numeric" });
}

/** "Tomorrow 09:00". */
export const formatMoment = (date: Date | number, now: number): string =>
  t("common.dayAndTime", { day: formatDay(date, now), time: formatTime(date) });

const getNumberFormat = memoize((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(deviceLocale(), options), {
  getCacheKey: (options) => JSON.stringify(options),
});

export const formatNumber = (value: number, options: Intl.NumberFormatOptions = {}): string =>
  getNumberFormat(options).format(value);

export const formatPercent = (ratio: number): string => formatNumber(ratio, { style: "percent", useGrouping: false });

export const getPercentFormat = once((): PercentFormat => ({
  pattern: formatPercent(1).replace(formatNumber(100), "#"),
  digits: Array.from({ length: 10 }, (_, digit) => formatNumber(digit)),
}));

// i18next would format `{{count, number}}` for the language of the messages, and not for the device's locale.
i18n.services.formatter?.add("number", (value: number) => formatNumber(value));

/** A size in MB. Anything at all shows as at least 0.1. */
export function formatMegabytes(bytes: number): string {
  const size = bytes > 0 ? Math.max(0.1, bytes / MB) : 0;
  return t("common.megabytes", { size: formatNumber(size, { minimumFractionDigits: 1, maximumFractionDigits: 1 }) });
}
