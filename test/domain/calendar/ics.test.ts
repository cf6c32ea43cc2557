import fc from "fast-check";
import ICAL from "ical.js";
import { expect, test } from "vitest";

import { icsOf } from "@/domain/calendar/ics";

import { plainOccurrences, schedules } from "../../support/alarms";
import { anAlarm } from "../../support/library";

const entry = (fields, words) => ({ alarm: anAlarm("note", fields), title: "Rent", body: "", ...words });
const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent").map((event) => new ICAL.Event(event));

function timesIn(text, lastDay) {
  return eventsIn(text).flatMap((event) => {
    const times = [];
    for (let iterator = event.iterator(), time; (time = iterator.next()?.toString()) < `${lastDay}U`;)
      times.push(time.slice(0, 16));
    return times;
  });
}

test("another program reads the same times from the file, short months included", () => {
  const examples = ["2027-01-29", "2027-01-30", "2027-01-31"].map((day) => [
    anAlarm("note", { repeat: "monthly", start: `${day}T09:00` }),
  ]);
  fc.assert(
    fc.property(schedules, (schedule) => {
      expect(timesIn(icsOf([entry(schedule)], 0), "2029-03-31").sort()).toEqual(plainOccurrences(schedule, "2029-03-31"));
    }),
    { examples: [...examples, [anAlarm("note", { repeat: "yearly", start: "2024-02-29T09:00" })]] }
  );
});

test("a note's words stay text, in lines of at most 75 bytes", () => {
  const words = { title: `a;b,c\\d\nEND:VEVENT ${"żółć🔔".repeat(30)}`, body: "x".repeat(200) };
  const text = icsOf([entry({}, words), entry({})], 0);
  expect(eventsIn(text).map(({ summary, description }) => [summary, description])).toEqual([
    [words.title, words.body],
    ["Rent", null],
  ]);
  expect(Math.max(...text.split("\r\n").map((line) => Buffer.byteLength(line)))).toBe(75);
});
