import { range } from "es-toolkit";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";

import { isBooked } from "@/domain/alarms/booking";
import { EMPTY_LEDGER, withTestAlarm } from "@/domain/alarms/ledger";
import { planNotifications } from "@/domain/alarms/plan";
import { parseWall, wallText } from "@/domain/alarms/wall";

import { inZone, plainOccurrences, schedules } from "../../support/alarms";
import { anAlarm } from "../../support/library";

const NOW = Date.parse("2027-01-07T11:00Z");
const plan = (alarms, ledger = EMPTY_LEDGER) => planNotifications(alarms, ledger, NOW);
const once = (day) => anAlarm("note", { id: `day${day}`, start: wallText(parseWall("2027-02-01T09:00") + day * 1440) });

beforeEach(() => inZone("Europe/Berlin"));

test.each([
  ["daily", { repeat: "daily" }, "daily"],
  ["daily from tomorrow, when today's time has passed", { repeat: "daily", start: "2027-01-08T09:00" }, "daily"],
  ["weekly", { repeat: "weekly", weekdays: [1] }, "weekly"],
  ["every 7 days", { repeat: "daily", every: 7 }, "weekly"],
  ["monthly on the 28th", { repeat: "monthly", start: "2027-01-28T09:00" }, "monthly"],
  ["yearly on 31 March", { repeat: "yearly", start: "2027-03-31T09:00" }, "yearly"],
  ["Mondays at an hour that only Sundays lose", { repeat: "weekly", weekdays: [1], start: "2027-01-01T02:30" }, "weekly"],
  ["daily from tomorrow, when today's time is still ahead", { repeat: "daily", start: "2027-01-08T18:00" }, "dated"],
  ["weekly from next month", { repeat: "weekly", weekdays: [1], start: "2027-02-01T09:00" }, "dated"],
  ["with an end", { repeat: "daily", end: "2030-01-01" }, "dated"],
  ["every 2 days", { repeat: "daily", every: 2 }, "dated"],
  ["monthly on the 29th", { repeat: "monthly", start: "2027-01-29T09:00" }, "dated"],
  ["yearly on 29 February", { repeat: "yearly", start: "2024-02-29T09:00" }, "dated"],
  ["daily in the hour that the clocks change", { repeat: "daily", start: "2027-01-01T02:30" }, "dated"],
])("a repeating trigger is used only where it says exactly the same: %s", (_name, fields, kind) => {
  const { bookings } = plan([anAlarm("note", { start: "2027-01-01T09:00", ...fields })]);
  expect(bookings.map((booking) => booking.kind)).toEqual(Array(kind === "dated" ? 64 : 1).fill(kind));
});

test("timers come first, then the nearest slots, and the rest are queued", () => {
  const { bookings, queued, slotsUsed, gap } = plan(range(66).reverse().map(once), withTestAlarm(EMPTY_LEDGER, NOW));
  expect(bookings.map(({ id }) => id.split("@")[0])).toEqual(["test", ...range(63).map((day) => `day${day}`)]);
  expect([[...queued].sort(), slotsUsed, gap.after.id]).toEqual([["day63", "day64", "day65"], 66, "day62@2027-04-04T09:00"]);
});

test("a far alarm keeps its place beside a frequent one, and does not stretch how far ahead all is scheduled", () => {
  const { bookings, gap } = plan([anAlarm("note", { repeat: "daily", start: "2027-02-01T08:00" }), once(1000)]);
  expect(bookings.at(-1).id).toMatch(/^day1000@/);
  expect(wallText(gap.after.wall)).toBe("2027-04-04T08:00");
});

test("any plan fits the system, and holds every occurrence before its gap exactly once", () => {
  fc.assert(
    fc.property(fc.array(schedules, { maxLength: 70, size: "max" }), (chosen) => {
      const alarms = chosen.map((schedule) => anAlarm("note", schedule));
      const { bookings, gap } = plan(alarms);
      expect(new Set(bookings.map(({ id }) => id)).size).toBe(gap ? 64 : bookings.length);
      expect(bookings.length).toBeLessThanOrEqual(64);
      for (const alarm of alarms) {
        const walls = plainOccurrences(alarm, "2027-06-30")
          .filter((time) => +new Date(time) > NOW)
          .map(parseWall);
        const holders = (wall) => bookings.filter((booking) => isBooked([booking], alarm.id, wall)).length;
        expect(walls.filter((wall) => wall < (gap?.from ?? Infinity) && holders(wall) !== 1)).toEqual([]);
      }
    }),
    { numRuns: 40 }
  );
});
