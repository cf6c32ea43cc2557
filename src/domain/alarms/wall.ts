import { millisecondsInMinute, minutesInDay } from "date-fns/constants";

/** What a clock on the wall shows, in no time zone: minutes since it showed 1970-01-01 00:00. */
export type Wall = number;

export const DAY = minutesInDay;
export const WEEK = 7 * DAY;

/** A date whose UTC fields are the wall clock's. */
export const fieldsOf = (wall: Wall): Date => new Date(wall * millisecondsInMinute);

/** Reads "2027-01-31T09:00", or "2027-01-31" as the start of that day. */
export const parseWall = (text: string): Wall => Date.parse(text.length > 10 ? `${text}Z` : text) / millisecondsInMinute;

export const wallText = (wall: Wall): string => fieldsOf(wall).toISOString().slice(0, 16);
export const dayText = (wall: Wall): string => wallText(wall).slice(0, 10);

/** What the device's clock shows at an instant. */
export const wallAt = (instant: number): Wall =>
  Math.floor(instant / millisecondsInMinute - new Date(instant).getTimezoneOffset());

/** When the device's clock shows `wall`. `Date` puts a skipped time as far after the jump, and takes the first of a doubled one. */
export function instantOf(wall: Wall): number {
  const date = fieldsOf(wall);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 0, timeOf(wall)).getTime();
}

export const dayOf = (wall: Wall): Wall => Math.floor(wall / DAY) * DAY;

/** Minutes since midnight. */
export const timeOf = (wall: Wall): number => wall - dayOf(wall);

/** 0 is Sunday. */
export const weekdayOf = (wall: Wall): number => ((Math.floor(wall / DAY) % 7) + 11) % 7;

/** The same time on the first day of its week. */
export const weekStartOf = (wall: Wall, firstWeekday: number): Wall => wall - ((weekdayOf(wall) - firstWeekday + 7) % 7) * DAY;

/** Months since January 1970. */
export function monthOf(wall: Wall): number {
  const date = fieldsOf(wall);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

export const monthStart = (month: number): Wall => Date.UTC(1970, month) / millisecondsInMinute;
