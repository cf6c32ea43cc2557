import * as v from "valibot";

import { parseWall, wallText } from "../../alarms/wall";
import { LIMITS } from "../../limits";
import { declareRecord, id, instant, wholeBetween, type Declared } from "../declare";

export const REPEATS = ["none", "daily", "weekly", "monthly", "yearly"] as const;

/** The ISO patterns alone let 31 February through. */
const onTheCalendar = v.check(
  (text: string) => Number.isFinite(parseWall(text)) && wallText(parseWall(text)).startsWith(text),
  "There is no such date"
);

export const scheduleFields = {
  /** Wall-clock date and time, "2027-01-31T09:00", wherever the device is. Nothing rings before it. */
  start: v.pipe(v.string(), v.isoDateTime(), v.includes("T", 'Expected "T" between the date and the time'), onTheCalendar),
  repeat: v.picklist(REPEATS),
  every: wholeBetween(1, LIMITS.repeatInterval),
  /** 0 is Sunday. */
  weekdays: v.array(wholeBetween(0, 6)),
  /** The last day that may ring. */
  end: v.nullable(v.pipe(v.string(), v.isoDate(), onTheCalendar)),
};

export const alarms = declareRecord(
  {
    schedule: {
      noteId: id,
      ...scheduleFields,
      inCalendar: v.boolean(),
      createdAt: instant,
    },
    /** The user's wish. Whether it can ring is worked out on each device. */
    wish: { active: v.boolean() },
  },
  { parent: "noteId", copied: () => ({ active: false, inCalendar: false }) }
);

export type Alarm = Declared<typeof alarms>;
