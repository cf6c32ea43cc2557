import type { Alarm } from "../records";
import { bookingOf, type Booking } from "./booking";
import { comingAfter, findLastOccurrence } from "./occurrences";
import { seriesOf } from "./series";

/** An alarm that sync delivered since the last reconcile. */
export interface PulledAlarm {
  alarm: Alarm;
  /** When another device last changed it. */
  changedAt: number;
}

/** Which of the pulled alarms have been reconciled. */
export interface PullProgress {
  /** The latest server timestamp among the alarms that have been read. */
  syncCursor: number;
  /** The alarms up to `syncCursor` whose note had not been pulled yet. */
  deferredAlarmIds: string[];
}

/** Returns each series' last occurrence that was due after both `since` and the alarm's change, and by `now`. */
export function findDueBeforePull(pulled: readonly PulledAlarm[], since: number, now: number): Booking[] {
  return pulled.flatMap(({ alarm, changedAt }) =>
    seriesOf(alarm).flatMap((series) => {
      const wall = findLastOccurrence(series, comingAfter(Math.max(since, changedAt))(series), comingAfter(now)(series));
      return wall === undefined ? [] : [bookingOf(alarm, wall)];
    })
  );
}
