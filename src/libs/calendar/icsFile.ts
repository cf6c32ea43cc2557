import { icsOf, type CalendarEntry } from "@/domain/calendar/ics";

import { fileFromBytes, handOverFile } from "../files";

/** Gives the user a calendar file of some alarms. */
export const handOverIcs = (entries: readonly CalendarEntry[], name: string, now: number): Promise<void> =>
  handOverFile(fileFromBytes(new TextEncoder().encode(icsOf(entries, now)), `${name}.ics`, "text/calendar"));
