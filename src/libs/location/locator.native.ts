import * as Location from "expo-location";
import { defineTask, getTaskOptionsAsync } from "expo-task-manager";

import { fixOf } from "./fix";
import type { Locator } from "./types";

const REGIONS_TASK = "corkbell-regions";
const TRAVEL_TASK = "corkbell-travel";

const COARSE_UPDATES: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 250,
  timeInterval: 60_000,
  // iOS does not resume paused updates until the app is opened.
  pausesUpdatesAutomatically: false,
};

interface RegionEvent {
  eventType: Location.GeofencingEventType;
  region: { identifier: string; state: Location.GeofencingRegionState };
}

export const locator: Locator = {
  worksClosed: true,

  async access() {
    const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
    if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? "unasked" : "denied";
    if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") return "approximate";
    return (await Location.getBackgroundPermissionsAsync()).granted ? "always" : "whileUsing";
  },

  async requestAccess(level) {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted && level === "always") await Location.requestBackgroundPermissionsAsync();
  },

  isSwitchedOn: () => Location.hasServicesEnabledAsync(),

  currentFix: async () => fixOf(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),

  async lastFix() {
    const known = await Location.getLastKnownPositionAsync();
    return known && fixOf(known);
  },

  async watchedIds() {
    const options = await getTaskOptionsAsync<{ regions: RegionEvent["region"][] } | null>(REGIONS_TASK);
    return options?.regions.map(({ identifier }) => identifier) ?? [];
  },

  watch(regions) {
    if (regions.length === 0) return Location.stopGeofencingAsync(REGIONS_TASK);
    return Location.startGeofencingAsync(
      REGIONS_TASK,
      regions.map(({ id, lat, lng, radiusM }) => ({ identifier: id, latitude: lat, longitude: lng, radius: radiusM }))
    );
  },

  async follow(on) {
    if (on === (await Location.hasStartedLocationUpdatesAsync(TRAVEL_TASK))) return;
    await (on
      ? Location.startLocationUpdatesAsync(TRAVEL_TASK, COARSE_UPDATES)
      : Location.stopLocationUpdatesAsync(TRAVEL_TASK));
  },

  listen(listener) {
    defineTask<RegionEvent>(REGIONS_TASK, async ({ data, error }) => {
      if (error) return listener({ kind: "failed" });
      // On iOS, expo-location reports a transition to the Unknown state as an Exit event.
      if (data.region.state === Location.GeofencingRegionState.Unknown) return;
      const inside = data.eventType === Location.GeofencingEventType.Enter;
      return listener({ kind: "region", regionId: data.region.identifier, inside });
    });
    defineTask<{ locations: Location.LocationObject[] }>(TRAVEL_TASK, async ({ data, error }) => {
      const latest = error ? undefined : data.locations.at(-1);
      if (latest) await listener({ kind: "moved", fix: fixOf(latest) });
    });
  },
};
