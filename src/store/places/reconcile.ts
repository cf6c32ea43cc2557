import { millisecondsInMinute } from "date-fns/constants";
import { xor } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";

import { cross, type Whereabouts } from "@/domain/places/crossings";
import type { Fix } from "@/domain/places/geo";
import { chooseCircles, circleKey, regionOf } from "@/domain/places/regions";
import { coalesce } from "@/libs/async/coalesce";
import { readArmedPlaces } from "@/libs/database/places";
import { locator, type LocationEvent } from "@/libs/location";

import type { AppThunk } from "../root";
import type { Services } from "../services";
import { ringPlaces } from "./ring";
import { placesChecked } from "./slice";

const MEMORY_KEY = "places";
const RETRY_MS = millisecondsInMinute;

interface Memory extends Whereabouts {
  /**
   * Since when the regions may not really be watched. Android reports success when registering fails, and drops
   * regions when location is switched off, so only a report shows that they are.
   */
  doubtedSince: number | null;
}

const NO_MEMORY: Memory = { sides: {}, rangAt: {}, doubtedSince: null };

async function newestFix(events: readonly LocationEvent[]): Promise<Fix | null> {
  let newest = await locator.lastFix().catch(() => null);
  for (const event of events) if (event.kind === "moved" && event.fix.at >= (newest?.at ?? 0)) newest = event.fix;
  return newest;
}

const reconcileOnce =
  (events: readonly LocationEvent[]): AppThunk =>
  async (dispatch, _getState, { library, now: clock }) => {
    const [reminders, memory = NO_MEMORY] = await library.read(
      async (reader) => [await readArmedPlaces(reader), await reader.deviceValue<Memory>(MEMORY_KEY)] as const
    );
    const remember = async (next: Memory): Promise<void> => {
      if (!isEqual(next, memory)) await library.write("upkeep", (tx) => tx.setDeviceValue(MEMORY_KEY, next));
    };

    const [access, switchedOn] = await Promise.all([locator.access(), locator.isSwitchedOn()]);
    const keys = [...new Set(reminders.map(circleKey))];
    dispatch(placesChecked({ access, switchedOn, circles: keys.length }));
    if (access !== "always") {
      // What happens while the app cannot look is no news once it can again.
      await remember(keys.length > 0 ? { ...NO_MEMORY, doubtedSince: 0 } : NO_MEMORY);
      return locator.follow(false);
    }

    const [fix, watchedIds, now] = [await newestFix(events), await locator.watchedIds(), clock()];
    const reports = events.filter((event) => event.kind === "region");
    const chosen = chooseCircles(reminders, fix);
    const { after, ringing } = cross(memory, reminders, { reports, fix, watched: new Set(watchedIds), chosen, now });
    const waiting = keys.filter((key) => !chosen.has(key));
    dispatch(placesChecked({ waiting, ...(fix && { position: fix }) }));
    // Before the sides are stored: if the app is stopped in between, the reminder rings twice rather than never.
    await dispatch(ringPlaces(ringing));

    let doubtedSince = reports.length > 0 || chosen.size === 0 ? null : memory.doubtedSince;
    if (events.some(({ kind }) => kind === "failed")) doubtedSince ??= now;
    const regions = [...chosen].map(([key, circle]) => regionOf(circle, after.sides[key]?.inside));
    const wantedIds = regions.map(({ id }) => id);
    const overdue = switchedOn && chosen.size > 0 && doubtedSince !== null && Math.abs(now - doubtedSince) >= RETRY_MS;
    const registering = overdue || xor(wantedIds, watchedIds).length > 0;

    await remember({ ...after, doubtedSince: !switchedOn ? 0 : registering ? now : doubtedSince });
    if (registering) await locator.watch(regions);
    if (switchedOn) await locator.follow(waiting.length > 0);
  };

const inboxes = new WeakMap<Services, { events: LocationEvent[]; work: () => Promise<void> }>();

/**
 * Rings what has been crossed, and makes the system watch what the records ask for. The events of a burst, such as
 * follows each registration, are handled together.
 */
export const reconcilePlaces =
  (...events: LocationEvent[]): AppThunk =>
  (dispatch, _getState, services) => {
    let inbox = inboxes.get(services);
    if (!inbox) {
      const pending: LocationEvent[] = [];
      inbox = { events: pending, work: coalesce(() => dispatch(reconcileOnce(pending.splice(0)))) };
      inboxes.set(services, inbox);
    }
    inbox.events.push(...events);
    return inbox.work();
  };
