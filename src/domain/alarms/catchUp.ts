import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { differenceBy, uniqBy } from "es-toolkit/array";

import type { Alarm } from "../records";
import { alarmIdOf, bookingOf, isBooked, type Booking } from "./booking";
import { sourceOf, type Ledger } from "./ledger";
import { comingAfter, findLastOccurrence } from "./occurrences";
import { findDueBeforePull, type PulledAlarm } from "./pulled";
import { nextIn, seriesOf } from "./series";
import { repeats, ringsOf } from "./trigger";
import { instantOf } from "./wall";

/** No flight turns the clock back further than this. */
const REMEMBERED_MS = 2 * millisecondsInDay;

/** What the system tells of itself. */
interface Evidence {
  followsZone: boolean;
  pending: readonly { id: string }[];
  delivered: readonly { id: string; at: number }[];
  /** Notifications that were due before this time may have been dropped by a reboot. 0 if none were. */
  droppedBefore: number;
}

/** A booking's latest occurrence that has come, and whether the system rang it. */
function latestOf(booking: Booking, now: number, system: Evidence): { came: Booking; rang: boolean } | undefined {
  const { id, kind } = booking;
  const here = kind === "timer" ? booking.at : instantOf(booking.wall);
  const inTraySince = (due: number): boolean =>
    system.delivered.some((ring) => ring.id === id && ring.at >= due - millisecondsInHour);
  if (!repeats(kind)) {
    const isGone = !system.pending.some((message) => message.id === id);
    const rang = isGone && (booking.at <= now || inTraySince(here));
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
    const rang = Math.max(atHere, atThere) <= now || (keptItsInstant ? atThere <= now : inTraySince(sooner));
    if (rang || atHere <= now) latest = { came: { ...booking, wall, at: atHere <= now ? atHere : atThere }, rang };
  }
}

/** Each slot's latest occurrence, where that went by while it was waiting for a place. */
function wentByUnbooked(alarms: readonly Alarm[], { booked, gapFrom }: Ledger, now: number): Booking[] {
  if (gapFrom === null || instantOf(gapFrom) > now) return [];
  const coming = comingAfter(now);
  return alarms.flatMap((alarm) =>
    seriesOf(alarm).flatMap((series) => {
      const latest = findLastOccurrence(series, nextIn(series, gapFrom - 1), coming(series));
      return latest === undefined || isBooked(booked, alarm.id, latest) ? [] : [bookingOf(alarm, latest)];
    })
  );
}

/**
 * Enters what has come since the last look, and drops what belongs to none of the `active` alarms. `overdue` is what
 * lately came without ringing: the system delayed or dropped it, a time zone change skipped it, or it was `pulled` late.
 */
export function catchUp(
  ledger: Ledger,
  active: readonly Alarm[],
  now: number,
  system: Evidence,
  pulled: readonly PulledAlarm[]
): { ledger: Ledger; overdue: Booking[] } {
  const activeIds = new Set<string | undefined>(active.map(({ id }) => id)).add(undefined);
  const isWanted = (booking: Booking): boolean => activeIds.has(alarmIdOf(booking));
  // What seems to have come in the future was entered under a clock that has since been corrected.
  const hasCome = ({ at }: Booking): boolean => at <= now;
  const isRecent = ({ at }: Booking): boolean => at > now - REMEMBERED_MS;
  const wasDropped = ({ id, at }: Booking): boolean =>
    at < system.droppedBefore && !system.delivered.some((ring) => ring.id === id);

  const bookedOutcomes = ledger.booked.flatMap((booking) => latestOf(booking, now, system) ?? []);
  const createdAt = ledger.createdAt ?? now;
  const pulledLate = differenceBy(
    findDueBeforePull(pulled, Math.max(createdAt, now - REMEMBERED_MS), now),
    [...bookedOutcomes.map((outcome) => outcome.came), ...ledger.passed],
    (booking) => `${alarmIdOf(booking)} ${booking.wall}`
  );
  const outcomes = [...bookedOutcomes, ...pulledLate.map((booking) => ({ came: booking, rang: false }))];
  const came = [...outcomes.map((outcome) => outcome.came), ...wentByUnbooked(active, ledger, now)];
  const unanswered = [...came, ...ledger.unanswered].filter((each) => hasCome(each) && isWanted(each) && each.noteId !== null);
  return {
    overdue: outcomes.flatMap((outcome) =>
      (!outcome.rang || wasDropped(outcome.came)) && isWanted(outcome.came) && isRecent(outcome.came) ? [outcome.came] : []
    ),
    ledger: {
      ...ledger,
      createdAt,
      timers: ledger.timers.filter((timer) => !hasCome(timer) && isWanted(timer)),
      passed: [...came, ...ledger.passed].filter((each) => each.kind !== "timer" && hasCome(each) && isRecent(each)),
      unanswered: uniqBy(
        unanswered.sort((a, b) => b.at - a.at),
        sourceOf
      ),
    },
  };
}
