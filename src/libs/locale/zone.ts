import { range } from "es-toolkit/math";

/**
 * Makes `Date` use the device's current time zone. Hermes caches the UTC offsets of 32 time intervals, and React Native
 * never invalidates that cache. Querying more than 32 other intervals evicts every stale entry.
 */
export function evictTimeZoneCache(): void {
  for (const year of range(1972, 2022)) new Date(Date.UTC(year, 0)).getTimezoneOffset();
}
