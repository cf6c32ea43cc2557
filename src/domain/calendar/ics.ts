import { upcoming } from "../alarms/occurrences";
import { seriesOf, type Schedule } from "../alarms/series";
import { fieldsOf, type Wall } from "../alarms/wall";
import { EVENT_MINUTES, ruleOf } from "./events";

export const ICS_MIME = "text/calendar";

/** An alarm, with the words that a calendar may show of its note. */
export interface CalendarEntry {
  alarm: Schedule & { id: string };
  title: string;
  body: string;
}

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const LINE_OCTETS = 75;

const basic = (date: Date): string => date.toISOString().slice(0, 19).replace(/[-:]/g, "");

/** With no zone, so that the event keeps to the wall clock as its alarm does. */
const floating = (wall: Wall): string => basic(fieldsOf(wall));

const escaped = (text: string): string =>
  text
    .replace(/[\\;,]/g, "\\$&")
    .replace(/\r\n?|\n/g, "\\n")
    .replace(/\p{Cc}/gu, " ");

function folded(line: string): string {
  const encoder = new TextEncoder();
  let room = LINE_OCTETS;
  return line.replace(/./gsu, (character) => {
    const octets = encoder.encode(character).length;
    room -= octets;
    if (room >= 0) return character;
    room = LINE_OCTETS - 1 - octets;
    return `\r\n ${character}`;
  });
}

function recurrence(alarm: Schedule): string[] {
  const until = alarm.end === null ? [] : [`UNTIL=${alarm.end.replaceAll("-", "")}T235959`];
  if (alarm.repeat === "weekly") {
    const days = WEEKDAYS.filter((_, weekday) => alarm.weekdays.includes(weekday));
    return ["FREQ=WEEKLY", `INTERVAL=${alarm.every}`, `BYDAY=${days.join(",")}`, "WKST=MO", ...until];
  }
  const [rule] = seriesOf(alarm).map(ruleOf);
  if (!rule) return [];
  const monthEnd = rule.lastOfDays ? [`BYMONTHDAY=${rule.lastOfDays.join(",")}`] : [];
  if (rule.lastOfDays && rule.lastOfDays.length > 1) monthEnd.push("BYSETPOS=-1");
  return [`FREQ=${rule.frequency.toUpperCase()}`, `INTERVAL=${rule.interval}`, ...monthEnd, ...until];
}

function eventLines({ alarm, title, body }: CalendarEntry, now: number): string[] {
  // A calendar counts the start as an occurrence, even on a weekday that the rule leaves out.
  const [first] = upcoming([alarm], 1);
  if (!first) return [];
  const rule = recurrence(alarm).join(";");
  return [
    "BEGIN:VEVENT",
    `UID:${alarm.id}@corkbell`,
    `DTSTAMP:${basic(new Date(now))}Z`,
    `DTSTART:${floating(first.wall)}`,
    `DURATION:PT${EVENT_MINUTES}M`,
    rule && `RRULE:${rule}`,
    `SUMMARY:${escaped(title)}`,
    body && `DESCRIPTION:${escaped(body)}`,
    "END:VEVENT",
  ].filter(Boolean);
}

/** An iCalendar file with an event for each alarm. */
export function icsOf(entries: readonly CalendarEntry[], now: number): string {
  const events = entries.flatMap((entry) => eventLines(entry, now));
  return ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Corkbell//EN", ...events, "END:VCALENDAR", ""].map(folded).join("\r\n");
}
