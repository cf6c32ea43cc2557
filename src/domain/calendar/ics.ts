import { upcoming } from "../alarms/occurrences";
import { seriesOf, type Cadence, type Schedule } from "../alarms/series";
import { fieldsOf, type Wall } from "../alarms/wall";
import { EVENT_MINUTES, ruleOf } from "./events";

/** An alarm, with the words that a calendar may show of its note. */
export interface CalendarEntry {
  alarm: Schedule & { id: string };
  title: string;
  body: string;
}

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const LINE_OCTETS = 75;
const CENTURY_MONTHS = 1200;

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

/** One event's start, the parts of its rule, and the times that it leaves out. */
interface Timing {
  start: Wall;
  rule: string[];
  except?: Wall[];
}

const pace = (frequency: Cadence, interval: number): string[] => [`FREQ=${frequency.toUpperCase()}`, `INTERVAL=${interval}`];

const dayOfMonth = (wall: Wall): number => fieldsOf(wall).getUTCDate();

/**
 * The Februaries that a plain rule on the 29th or 30th leaves out, as an event of their own. One rule could say it all
 * with BYSETPOS, but some calendars ignore that beside BYMONTHDAY.
 */
function shortFebruaries(alarm: Schedule, day: number): Timing[] {
  const februaries = upcoming([alarm], Math.ceil(CENTURY_MONTHS / alarm.every))
    .map(({ wall }) => wall)
    .filter((wall) => fieldsOf(wall).getUTCMonth() === 1);
  const start = februaries.find((wall) => dayOfMonth(wall) < day);
  if (start === undefined) return [];
  let interval = alarm.every;
  while (interval % 12 !== 0) interval += alarm.every;
  const except = februaries.filter((wall) => wall > start && dayOfMonth(wall) === day);
  return [{ start, rule: [...pace("monthly", interval), "BYMONTHDAY=-1"], except }];
}

function timingsOf(alarm: Schedule): Timing[] {
  // A calendar counts the start as an occurrence, even on a weekday that the rule leaves out.
  const start = upcoming([alarm], 1)[0]?.wall;
  if (start === undefined) return [];
  if (alarm.repeat === "weekly") {
    const days = WEEKDAYS.filter((_, weekday) => alarm.weekdays.includes(weekday));
    return [{ start, rule: [...pace("weekly", alarm.every), `BYDAY=${days.join(",")}`, "WKST=MO"] }];
  }
  const [rule] = seriesOf(alarm).map(ruleOf);
  const plain = rule ? pace(rule.frequency, rule.interval) : [];
  const day = rule?.lastOfDays?.at(-1);
  if (day === undefined) return [{ start, rule: plain }];
  return [{ start, rule: [...plain, `BYMONTHDAY=${day}`] }, ...(day > 0 ? shortFebruaries(alarm, day) : [])];
}

function eventLines({ alarm, title, body }: CalendarEntry, now: number): string[] {
  const until = alarm.end === null ? [] : [`UNTIL=${alarm.end.replaceAll("-", "")}T235959`];
  return timingsOf(alarm).flatMap(({ start, rule, except = [] }, index) => [
    "BEGIN:VEVENT",
    `UID:${alarm.id}-${index}@corkbell`,
    `DTSTAMP:${basic(new Date(now))}Z`,
    `DTSTART:${floating(start)}`,
    `DURATION:PT${EVENT_MINUTES}M`,
    ...(rule.length > 0 ? [`RRULE:${[...rule, ...until].join(";")}`] : []),
    ...except.map((wall) => `EXDATE:${floating(wall)}`),
    `SUMMARY:${escaped(title)}`,
    ...(body ? [`DESCRIPTION:${escaped(body)}`] : []),
    "END:VEVENT",
  ]);
}

/** An iCalendar file of these alarms. */
export function icsOf(entries: readonly CalendarEntry[], now: number): string {
  const events = entries.flatMap((entry) => eventLines(entry, now));
  return ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Corkbell//EN", ...events, "END:VCALENDAR", ""].map(folded).join("\r\n");
}
