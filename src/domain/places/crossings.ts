import { millisecondsInMinute } from "date-fns/constants";
import { pickBy } from "es-toolkit/object";

import type { LocationReminder } from "../records";
import type { Circle, Fix } from "./geo";
import { circleKey, isInside, regionOf } from "./regions";

export const QUIET_MS = 30 * millisecondsInMinute;
const FRESH_FIX_MS = 2 * millisecondsInMinute;

/** The system's word that the device is inside or outside a region. It repeats this on every registration. */
export interface RegionReport {
  regionId: string;
  inside: boolean;
}

interface Side {
  inside: boolean;
  since: number;
}

/** What a device remembers between reports. */
export interface Whereabouts {
  /** By circle. */
  sides: Partial<Record<string, Side>>;
  /** By reminder, while it is quiet. */
  rangAt: Partial<Record<string, number>>;
}

interface Evidence {
  reports: readonly RegionReport[];
  fix: Fix | null;
  /** The ids of the regions that the system has been watching. */
  watched: ReadonlySet<string>;
  /** The circles that it is about to watch. */
  chosen: ReadonlyMap<string, Circle>;
  now: number;
}

/**
 * Takes in what the device has learnt, and gives the reminders to ring. Only a change of side is a crossing: the
 * first report merely sets it. A circle with no reminder switched on is forgotten, and so starts afresh.
 */
export function cross(
  before: Whereabouts,
  reminders: readonly LocationReminder[],
  { reports, fix, watched, chosen, now }: Evidence
): { after: Whereabouts; ringing: LocationReminder[] } {
  const sides: Whereabouts["sides"] = {};
  const rangAt = pickBy(before.rangAt, (at = 0) => Math.abs(now - at) < QUIET_MS);
  const ringing: LocationReminder[] = [];

  function firstReported(circle: Circle): Side | undefined {
    const { id } = regionOf(circle);
    const report = reports.find(({ regionId }) => regionId === id);
    return report && { inside: report.inside, since: now };
  }

  function isInsideNow(circle: Circle, side: Side | undefined): boolean | undefined {
    const region = regionOf(circle, side?.inside);
    const report = reports.find(({ regionId, inside }) => regionId === region.id && inside !== side?.inside);
    if (report) return report.inside;
    // A fix speaks only for circles that the system does not, as the two may disagree near an edge.
    if (!fix || now - fix.at > FRESH_FIX_MS || watched.has(region.id)) return undefined;
    return (side ? fix.at > side.since : !chosen.has(circleKey(circle))) ? isInside(region, fix) : undefined;
  }

  for (const reminder of reminders) {
    const key = circleKey(reminder);
    const side = before.sides[key] ?? firstReported(reminder);
    const inside = isInsideNow(reminder, side) ?? side?.inside;
    if (inside === undefined) continue;
    sides[key] = inside === side?.inside ? side : { inside, since: now };
    const crossed = side !== undefined && inside !== side.inside;
    if (crossed && inside === (reminder.trigger === "enter") && !(reminder.id in rangAt)) {
      rangAt[reminder.id] = now;
      ringing.push(reminder);
    }
  }
  return { after: { sides, rangAt }, ringing };
}
