import fc from "fast-check";
import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";

import { agenda, countsByDay, occurrencesOn, upcoming } from "@/domain/alarms/occurrences";
import { slotsOf } from "@/domain/alarms/series";
import { dayText, instantOf, monthOf, parseWall, wallText } from "@/domain/alarms/wall";

import { inZone, plainOccurrences, schedules } from "../../support/alarms";
import { anAlarm } from "../../support/library";
import { sharedData, sharedDataAbsent } from "../../support/sharedData";

const alarm = (fields) => anAlarm("note", fields);
const times = (fields, count, now) => upcoming([alarm(fields)], count, now).map(({ wall }) => wallText(wall));
const days = (fields, count) => times(fields, count).map((time) => time.slice(0, 10));
const instants = (fields, count, now) =>
  upcoming([alarm(fields)], count, now).map(({ wall }) => new Date(instantOf(wall)).toISOString().slice(5, 16));

test("an alarm keeps its wall-clock time when summer time ends, and a doubled time rings once, the first time", () => {
  inZone("Europe/Berlin");
  const sundays = { repeat: "weekly", weekdays: [0] };
  expect(instants({ ...sundays, start: "2027-10-24T21:00" }, 2)).toEqual(["10-24T19:00", "10-31T20:00"]);
  expect(instants({ ...sundays, start: "2027-10-24T02:30" }, 3)).toEqual(["10-24T00:30", "10-31T00:30", "11-07T01:30"]);
  expect(instants({ ...sundays, start: "2027-10-24T02:30" }, 1, Date.parse("2027-10-31T01:15Z"))).toEqual(["11-07T01:30"]);
});

test("a skipped time rings as far after the jump, and is still to come just after it", () => {
  inZone("Europe/Berlin");
  const nightly = { repeat: "daily", start: "2027-03-27T02:30" };
  expect(instants(nightly, 3)).toEqual(["03-27T01:30", "03-28T01:30", "03-29T00:30"]);
  expect(instants(nightly, 1, Date.parse("2027-03-28T01:10Z"))).toEqual(["03-28T01:30"]);
});

test.each([
  ["2027-01-30", "2027-02-28", "2027-03-30", "2027-04-30"],
  ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"],
])("monthly from %s rings on the last day of short months, and the dots agree", (...expected) => {
  const monthly = { repeat: "monthly", start: `${expected[0]}T09:00` };
  expect(days(monthly, 4)).toEqual(expected);
  expect(expected.flatMap((day) => [...countsByDay([alarm(monthly)], monthOf(parseWall(day))).keys()].map(dayText))).toEqual(
    expected
  );
});

test("yearly on 29 February rings on the 28th in other years", () => {
  expect(days({ repeat: "yearly", start: "2028-02-29T09:00" }, 5).map((day) => day.slice(8))).toEqual([
    "29",
    "28",
    "28",
    "28",
    "29",
  ]);
});

test("each weekday takes a slot, and any other alarm takes one", () => {
  const slots = ["none", "daily", "weekly", "monthly", "yearly"].map((repeat) =>
    slotsOf(alarm({ repeat, weekdays: [1, 3, 5, 5] }))
  );
  expect(slots).toEqual([1, 1, 3, 1, 1]);
});

test("the list of upcoming alarms has a fortnight of a daily one, and still a far one", () => {
  inZone("UTC");
  const listed = agenda(
    [alarm({ start: "2031-05-01T08:00" }), alarm({ repeat: "daily", start: "2020-01-01T09:00" })],
    Date.parse("2027-01-07T12:00")
  );
  expect(listed).toHaveLength(15);
  expect([listed[0], listed.at(-1)].map(({ wall }) => wallText(wall))).toEqual(["2027-01-08T09:00", "2031-05-01T08:00"]);
});

test.each(["America/Santiago", "Australia/Lord_Howe"])("any alarms give what counting day by day gives, in %s", (zone) => {
  inZone(zone);
  fc.assert(
    fc.property(fc.array(schedules, { maxLength: 3 }), fc.nat(500 * 24), (alarms, hours) => {
      const now = Date.UTC(2027, 0, 1, hours);
      const all = alarms.flatMap((each) => plainOccurrences(each, "2028-12-31")).sort();
      const coming = upcoming(alarms, 20, now).map(({ wall }) => wallText(wall));
      expect(coming.filter((time) => time < "2029")).toEqual(all.filter((time) => +new Date(time) > now).slice(0, 20));

      const day = new Date(now).toISOString().slice(0, 10);
      const onDay = all.filter((time) => time.startsWith(day));
      expect(occurrencesOn(alarms, parseWall(day)).map(({ wall }) => wallText(wall))).toEqual(onDay);
      expect(countsByDay(alarms, monthOf(parseWall(day))).get(parseWall(day)) ?? 0).toBe(onDay.length);
    })
  );
});

describe.skipIf(sharedDataAbsent)("libical's cases", () => {
  const isoOf = (basic) => `${basic}T0000`.replace(/(....)(..)(..)T(..)(..).*/, "$1-$2-$3T$4:$5");

  /** The case whose rule is on that line, as an alarm, with libical's answer. */
  function libical(file, line) {
    const lines = readFileSync(sharedData("rrule", `icalrecur_test${file}.txt`), "utf8")
      .split("\n")
      .slice(line - 1, line + 3);
    const { RRULE, DTSTART, INSTANCES } = Object.fromEntries(lines.map((text) => text.trim().split(":")));
    const {
      FREQ,
      INTERVAL = 1,
      BYDAY,
      UNTIL,
      COUNT = 1000,
    } = Object.fromEntries(RRULE.split(";").map((part) => part.split("=")));
    const start = isoOf(DTSTART);
    const weekdays = BYDAY?.split(",").map((day) => "SUMOTUWETHFRSA".indexOf(day) / 2) ?? [new Date(`${start}Z`).getUTCDay()];
    const end = UNTIL ? dayText(parseWall(isoOf(UNTIL)) - (parseWall(start) % 1440)) : null;
    const ours = times({ start, repeat: FREQ.toLowerCase(), every: Number(INTERVAL), weekdays, end }, Number(COUNT));
    return { ours, theirs: INSTANCES.split(",").map(isoOf) };
  }

  test.each([143, 148, 153, 158, 163, 168, 173, 183, 188, 198, 203, 208, 213, 218, 263, 359, 656])(
    "the rule on line %i matches",
    (line) => {
      const { ours, theirs } = libical("", line);
      expect(ours).toEqual(theirs);
    }
  );

  test.each([13, 43])("the month-end rule with SKIP=BACKWARD on line %i matches", (line) => {
    const { ours, theirs } = libical("_rscale", line);
    expect(ours).toEqual(theirs);
  });

  test.each([63, 138, 293])("the plain rule on line %i loses the short months that ours keeps", (line) => {
    const { ours, theirs } = libical("", line);
    const shared = theirs.filter((time) => time <= ours.at(-1));
    expect(ours).toEqual(expect.arrayContaining(shared));
    expect(ours.length).toBeGreaterThan(shared.length);
  });
});
