import type { CalendarEvent } from "@/domain/calendar/events";
import type { CalendarEntry } from "@/domain/calendar/ics";

export type WordedEvent = CalendarEvent & Pick<CalendarEntry, "title" | "body">;

/** A calendar that the app can write to, and so keep in step. */
interface DeviceCalendar {
  kind: "device";
  /** Whether a rule can say "the last day of the month". */
  knowsMonthEnds: boolean;
  hasAccess(): Promise<boolean>;
  /** Refuses, with the reason, unless events can then be added. */
  requestAccess(): Promise<void>;
  /** Gives the new event's id. */
  add(event: WordedEvent): Promise<string>;
  remove(eventId: string, added: WordedEvent): Promise<void>;
}

/** One that can only be handed a file. */
interface FileCalendar {
  kind: "file";
  download(entry: CalendarEntry, now: number): Promise<void>;
}

export type ExternalCalendar = DeviceCalendar | FileCalendar;
