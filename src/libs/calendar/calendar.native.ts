import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

import { instantOf } from "@/domain/alarms/wall";
import { EVENT_MINUTES, type EventRule } from "@/domain/calendar/events";
import { Refusal } from "@/domain/refusal";

import { ensurePermission } from "../permissions";
import type { ExternalCalendar } from "./types";

async function usualCalendar(): Promise<Calendar.ExpoCalendar> {
  if (Platform.OS === "ios") return Calendar.getDefaultCalendarSync();
  const writable = (await Calendar.getCalendars()).filter((each) => each.allowsModifications && each.isVisible !== false);
  const calendar = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
  if (!calendar) throw new Refusal("alarms.external.noCalendar");
  return calendar;
}

function recurrenceRule({ frequency, interval, until, lastOfDays }: EventRule): Calendar.RecurrenceRule {
  return {
    frequency: frequency as Calendar.Frequency,
    interval,
    ...(until !== null && { endDate: new Date(instantOf(until)).toISOString() }),
    ...(lastOfDays && { daysOfTheMonth: lastOfDays, setPositions: [-1] }),
  };
}

export const externalCalendar = (): ExternalCalendar => ({
  kind: "device",
  knowsMonthEnds: Platform.OS === "ios",
  hasAccess: async () => (await Calendar.getCalendarPermissions()).granted,
  async requestAccess() {
    if (!(await ensurePermission(Calendar.getCalendarPermissions, Calendar.requestCalendarPermissions)))
      throw new Refusal("alarms.external.denied");
    await usualCalendar();
  },
  async add({ title, body, start, rule }) {
    const calendar = await usualCalendar();
    const event = await calendar.createEvent({
      title,
      notes: body,
      startDate: new Date(instantOf(start)),
      endDate: new Date(instantOf(start) + EVENT_MINUTES * 60_000),
      ...(rule && { recurrenceRule: recurrenceRule(rule) }),
    });
    return event.id;
  },
  async remove(eventId, { title }) {
    // The user may have deleted it already.
    const event = await Calendar.ExpoCalendarEvent.get(eventId).catch(() => undefined);
    // On Android `eventId` is a row id, which can refer to another event after app data is restored on a new device.
    if (Platform.OS === "android" && event?.title !== title) return;
    // Unless told otherwise, iOS deletes only a series' first occurrence.
    await (Platform.OS === "ios" ? event?.getOccurrenceSync({ futureEvents: true }) : event)?.delete();
  },
});
