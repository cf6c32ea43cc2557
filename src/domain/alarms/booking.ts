import type { Alarm } from "../records";
import { nextIn, type Cadence } from "./series";
import { repeats, ringsOf, type Trigger } from "./trigger";
import { instantOf, wallText, weekdayOf, type Wall } from "./wall";

/** One of the system's places, and the first time that it rings. */
export interface Booking extends Trigger {
  /** The notification's id. That of an alarm's occurrence, or of its snooze, starts with the alarm's id and "@". */
  id: string;
  noteId: string | null;
  wall: Wall;
}

export function bookingOf({ id, noteId }: Alarm, wall: Wall, cadence?: Cadence): Booking {
  const slot = cadence === "weekly" ? `weekday${weekdayOf(wall)}` : cadence;
  return { id: `${id}@${slot ?? wallText(wall)}`, noteId, kind: cadence ?? "dated", at: instantOf(wall), wall };
}

export const alarmIdOf = ({ id }: { id: string }): string | undefined => /^([\w.-]+)@/.exec(id)?.[1];

/** Whether a repeating booking was made under another UTC offset. Android keeps such a trigger's next instant. */
export const repeatsInAnotherZone = ({ kind, wall, at }: Booking): boolean => repeats(kind) && instantOf(wall) !== at;

/** Whether the system holds this occurrence of an alarm. */
export function isBooked(booked: readonly Booking[], alarmId: string, wall: Wall): boolean {
  const prefix = `${alarmId}@`;
  return booked.some(
    (each) => each.id.startsWith(prefix) && each.kind !== "timer" && nextIn(ringsOf(each, each.wall), wall - 1) === wall
  );
}
