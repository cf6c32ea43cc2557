import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { uniqBy } from "es-toolkit/array";

import { nextIn } from "./series";
import { repeats, ringsOf, type Trigger } from "./trigger";
import { instantOf, wallAt, type Wall } from "./wall";

export const SNOOZE_MINUTES = 10;
export const TEST_SECONDS = 10;

/** No flight turns the clock back further than this. */
const REMEMBERED_MS = 2 * millisecondsInDay;
const REMEMBERED_SNOOZES = 20;

/** One of the system's places, and the first time that it rings. */
export interface Booking extends Trigger {
  /** The notification's id. That of an alarm's occurrence, or of its snooze, starts with the alarm's id and "@". */
  id: string;
  noteId: string | null;
  wall: Wall;
}

/** What this device remembers of its notifications between two looks at the system. */
export interface Ledger {
  /** What the system was last given. */
  booked: Booking[];
  /** Snoozes and the test alarm. */
  timers: Booking[];
  /** What came lately, so that a clock turned back by a flight does not bring it round again. */
  passed: Booking[];
  /** What came and was not acted on, latest first, and only the latest of each alarm. */
  unanswered: Booking[];
  /** The deliveries last snoozed. A phone may report one answer twice. */
  snoozed: string[];
}

export const EMPTY_LEDGER: Ledger = { booked: [], timers: [], passed: [], unanswered: [], snoozed: [] };

export const alarmIdOf = ({ id }: { id: string }): string | undefined => /^([\w.-]+)@/.exec(id)?.[1];

/** Whether the system holds this occurrence of an alarm. */
export const isBooked = (booked: readonly Booking[], alarmId: string, wall: Wall): boolean =>
  booked.some(
    (each) => each.kind !== "timer" && alarmIdOf(each) === alarmId && nextIn(ringsOf(each, each.wall), wall - 1) === wall
  );

/** What the system tells of itself. */
export interface Evidence {
  followsZone: boolean;
  pending: readonly { id: string }[];
  delivered: readonly { id: string; at: number }[];
}

/** A booking's latest occurrence that has come, and whether the system rang it. */
function latestOf(booking: Booking, now: number, system: Evidence): { came: Booking; rang: boolean } | undefined {
  const { id, kind } = booking;
  const here = kind === "timer" ? booking.at : instantOf(booking.wall);
  if (!repeats(kind)) {
    const rang = !system.pending.some((message) => message.id === id);
    const at = here <= now || !rang ? here : booking.at;
    return at <= now ? { came: { ...booking, at }, rang } : undefined;
  }

  // After a change of zone, an occurrence may have come by the clock here, by the clock that it was booked by, or by both.
  const series = ringsOf(booking, booking.wall);
  let latest;
  for (let wall = booking.wall; ; wall = nextIn(series, wall)) {
    const atHere = instantOf(wall);
    const atThere = atHere + booking.at - here;
    const sooner = Math.min(atHere, atThere);
    if (sooner > now) return latest;
    const keptItsInstant = wall === booking.wall && !system.followsZone;
    const inTray = system.delivered.some((ring) => ring.id === id && ring.at >= sooner - millisecondsInHour);
    const rang = Math.max(atHere, atThere) <= now || (keptItsInstant ? atThere <= now : inTray);
    if (rang || atHere <= now) latest = { came: { ...booking, wall, at: atHere <= now ? atHere : atThere }, rang };
  }
}

/** Enters what has come since the last look. `overdue` is what came without ringing: it was held up, or a flight skipped it. */
export function catchUp(ledger: Ledger, now: number, system: Evidence): { ledger: Ledger; overdue: Booking[] } {
  const outcomes = ledger.booked.flatMap((booking) => latestOf(booking, now, system) ?? []);
  const came = outcomes.map((outcome) => outcome.came);
  // What seems to have come in the future was entered under a clock that has since been corrected.
  const unanswered = [...came, ...ledger.unanswered].filter(({ at, noteId }) => at <= now && noteId !== null);
  return {
    overdue: outcomes.filter(({ rang }) => !rang).map((outcome) => outcome.came),
    ledger: {
      ...ledger,
      timers: ledger.timers.filter(({ at }) => at > now),
      passed: [...came, ...ledger.passed].filter(({ kind, at }) => kind !== "timer" && at <= now && at > now - REMEMBERED_MS),
      unanswered: uniqBy(
        unanswered.sort((a, b) => b.at - a.at),
        (each) => alarmIdOf(each) ?? each.id
      ),
    },
  };
}

function withTimer(ledger: Ledger, id: string, noteId: string | null, at: number): Ledger {
  const timer: Booking = { id, noteId, kind: "timer", at, wall: wallAt(at) };
  return { ...ledger, timers: [...ledger.timers.filter((other) => other.id !== id), timer] };
}

export const withTestAlarm = (ledger: Ledger, now: number): Ledger =>
  withTimer(ledger, "test", null, now + TEST_SECONDS * 1000);

/** Enters that the user acted on a delivery. With `snoozedAt`, it rings again a little after that. */
export function withAnswer(
  ledger: Ledger,
  { id, noteId, at }: Pick<Booking, "id" | "noteId" | "at">,
  snoozedAt?: number
): Ledger {
  const delivery = `${id} ${at}`;
  const settled = { ...ledger, unanswered: ledger.unanswered.filter((other) => other.id !== id) };
  if (snoozedAt === undefined || ledger.snoozed.includes(delivery)) return settled;
  return withTimer(
    { ...settled, snoozed: [delivery, ...ledger.snoozed].slice(0, REMEMBERED_SNOOZES) },
    id.endsWith("+") ? id : `${id}+`,
    noteId,
    snoozedAt + SNOOZE_MINUTES * millisecondsInMinute
  );
}
