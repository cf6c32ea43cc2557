import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { uniqBy } from "es-toolkit/array";

import type { Alarm } from "../records";
import { alarmIdOf, bookingOf, isBooked, type Booking } from "./booking";
import { sourceOf, type Ledger } from "./ledger";
import { comingAfter } from "./occurrences";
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
      const next = coming(series);
      let latest;
      for (let wall = nextIn(series, gapFrom - 1); wall < next; wall = nextIn(series, wall)) latest = wall;
      return latest === undefined || isBooked(booked, alarm.id, latest) ? [] : [bookingOf(alarm, latest)];
    })
  );
}

/**
 * Enters what has come since the last look, and drops what belongs to none of the `active` alarms. `overdue` is what
 * lately came without ringing: the system held it up, or a flight skipped its time.
 */
export function catchUp(
  ledger: Ledger,
  active: readonly Alarm[],
  now: number,
  system: Evidence
): { ledger: Ledger; overdue: Booking[] } {
  const activeIds = new Set<string | undefined>(active.map(({ id }) => id)).add(undefined);
  const isWanted = (booking: Booking): boolean => activeIds.has(alarmIdOf(booking));
  // What seems to have come in the future was entered under a clock that has since been corrected.
  const hasCome = ({ at }: Booking): boolean => at <= now;
  const isRecent = ({ at }: Booking): boolean => at > now - REMEMBERED_MS;

  const outcomes = ledger.booked.flatMap((booking) => latestOf(booking, now, system) ?? []);
  const came = [...outcomes.map((outcome) => outcome.came), ...wentByUnbooked(active, ledger, now)];
  const unanswered = [...came, ...ledger.unanswered].filter((each) => hasCome(each) && isWanted(each) && each.noteId !== null);
  return {
    overdue: outcomes.flatMap((outcome) =>
      !outcome.rang && isWanted(outcome.came) && isRecent(outcome.came) ? [outcome.came] : []
    ),
    ledger: {
      ...ledger,
      timers: ledger.timers.filter((timer) => !hasCome(timer) && isWanted(timer)),
      passed: [...came, ...ledger.passed].filter((each) => each.kind !== "timer" && hasCome(each) && isRecent(each)),
      unanswered: uniqBy(
        unanswered.sort((a, b) => b.at - a.at),
        sourceOf
      ),
    },
  };
}
