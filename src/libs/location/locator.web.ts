import type { Fix } from "@/domain/places/geo";
import { isInside, type Region } from "@/domain/places/regions";
import { Refusal } from "@/domain/refusal";

import { fixOf } from "./fix";
import type { LocationEvent, Locator } from "./types";

let regions: readonly Region[] = [];
let watchId: number | undefined;
let latest: Fix | null = null;
/** Safari and Firefox go on saying "prompt" after an answer that holds for this visit only. */
let answer: "unasked" | "always" | "denied" = "unasked";
let tell: ((event: LocationEvent) => unknown) | undefined;

function measure(options: PositionOptions): Promise<Fix> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition((position) => resolve((latest = fixOf(position))), reject, options)
  );
}

function report(position: GeolocationPosition): void {
  const fix = (latest = fixOf(position));
  for (const region of regions) {
    const inside = isInside(region, fix);
    if (inside !== undefined) tell?.({ kind: "region", regionId: region.id, inside });
  }
  tell?.({ kind: "moved", fix });
}

function fail(error: GeolocationPositionError): void {
  latest = null;
  if (error.code === error.PERMISSION_DENIED) answer = "denied";
  tell?.({ kind: "failed" });
}

/** A browser has no regions, so they are worked out from its position for as long as the page is open. */
export const locator: Locator = {
  worksClosed: false,

  async access() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return ({ granted: "always", denied: "denied", prompt: answer } as const)[state];
  },

  async requestAccess() {
    // Asking for a position is the only way to ask for access. The time limit starts once the user has answered.
    answer = await measure({ timeout: 1, maximumAge: Infinity }).then(
      () => "always",
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? "denied" : "always")
    );
  },

  // A browser tells only by failing to measure.
  isSwitchedOn: () => Promise.resolve(true),

  async currentFix() {
    // While a watch runs, its position is the current one, and Chromium gives no other until the device moves.
    if (watchId !== undefined && latest) return latest;
    return measure({ enableHighAccuracy: true }).catch((error: GeolocationPositionError) => {
      throw error.code === error.POSITION_UNAVAILABLE ? new Refusal("places.refused.unavailable") : error;
    });
  },

  lastFix: () => Promise.resolve(latest),

  watchedIds: () => Promise.resolve(regions.map(({ id }) => id)),

  async watch(wanted) {
    regions = wanted;
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = wanted.length > 0 ? navigator.geolocation.watchPosition(report, fail, { enableHighAccuracy: true }) : undefined;
  },

  // The watch already follows the user.
  follow: () => Promise.resolve(),

  listen(listener) {
    tell = listener;
  },
};
