import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { startOfSecond } from "date-fns/startOfSecond";

import { alarmIdOf, type Booking } from "./booking";
import type { PullProgress } from "./pulled";
import { wallAt, type Wall } from "./wall";

export const SNOOZE_MINUTES = 10;
export const TEST_SECONDS = 10;
export const TEST_ID = "test";

const REMEMBERED_SNOOZES = 20;

/** What this device remembers of its notifications between two looks at the system. */
export interface Ledger extends PullProgress {
  /** What the system was last given. */
  booked: Booking[];
  /** The first occurrence that it had no place for. */
  gapFrom: Wall | null;
  /** Snoozes and the test alarm. */
  timers: Booking[];
  /** What came lately, so that a clock turned back by a flight does not bring it round again. */
  passed: Booking[];
  /** What came and was not acted on, latest first, and only the latest of each alarm. */
  unanswered: Booking[];
  /** The deliveries last snoozed. A phone may report one answer twice. */
  snoozed: string[];
  /** The time of the first reconcile. Earlier occurrences are never reported as missed. */
  createdAt: number | null;
}

export type Delivery = Pick<Booking, "id" | "noteId" | "at">;

export const EMPTY_LEDGER: Ledger = {
  booked: [],
  gapFrom: null,
  timers: [],
  passed: [],
  unanswered: [],
  snoozed: [],
  createdAt: null,
  syncCursor: 0,
  deferredAlarmIds: [],
};

/** The same for all notifications of one alarm. */
export const sourceOf = (notification: { id: string }): string => alarmIdOf(notification) ?? notification.id;

function withTimer(ledger: Ledger, id: string, noteId: string | null, dueAt: number): Ledger {
  // expo-notifications truncates a date trigger to whole seconds on iOS.
  const at = startOfSecond(dueAt).getTime();
  const timer: Booking = { id, noteId, kind: "timer", at, wall: wallAt(at) };
  return { ...ledger, timers: [...ledger.timers.filter((other) => other.id !== id), timer] };
}

export const withTestAlarm = (ledger: Ledger, now: number): Ledger =>
  withTimer(ledger, TEST_ID, null, now + TEST_SECONDS * millisecondsInSecond);

export function withAnswered(ledger: Ledger, deliveries: readonly Delivery[]): Ledger {
  const sources = new Set(deliveries.map(sourceOf));
  return { ...ledger, unanswered: ledger.unanswered.filter((other) => !sources.has(sourceOf(other))) };
}

export const snoozeEnd = (now: number): number => now + SNOOZE_MINUTES * millisecondsInMinute;

export function withSnooze(ledger: Ledger, { id, noteId, at }: Delivery, now: number): Ledger {
  const delivery = `${id} ${at}`;
  if (ledger.snoozed.includes(delivery)) return ledger;
  const snoozed = [delivery, ...ledger.snoozed].slice(0, REMEMBERED_SNOOZES);
  return withTimer({ ...ledger, snoozed }, id.endsWith("+") ? id : `${id}+`, noteId, snoozeEnd(now));
}
