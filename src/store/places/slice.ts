import { createSelector, createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";
import { uniqBy } from "es-toolkit/array";

import type { Position } from "@/domain/places/geo";
import { circleKey } from "@/domain/places/regions";
import type { LocationReminder, SavedPlace } from "@/domain/records";
import { locator, type LocationAccess } from "@/libs/location";

import { selectStanding } from "../alarms/slice";
import { rootReducer, type RootState } from "../root";

/** What this device last found out. None of it is stored. */
interface PlacesState {
  access: LocationAccess | null;
  /** Whether "always" has been asked for since launch. After a refusal only the system's settings can grant it. */
  asked: boolean;
  switchedOn: boolean;
  position: Position | null;
  /** The keys of the circles that wait for a region. */
  waiting: string[];
  /** How many circles have a reminder that is switched on. */
  circles: number;
}

/** Why no location reminder can ring here. */
type PlacesObstacle = "noPermission" | "locationOff";
type PlaceStatus = PlacesObstacle | "watching" | "waiting" | "off";

const initialState: PlacesState = { access: null, asked: false, switchedOn: true, position: null, waiting: [], circles: 0 };

function obstacleIn({ access, switchedOn }: PlacesState): PlacesObstacle | null {
  if (!switchedOn) return "locationOff";
  return access === null || access === "always" ? null : "noPermission";
}

const slice = createSlice({
  name: "places",
  initialState,
  reducers: {
    placesChecked: (state, { payload }: PayloadAction<Partial<PlacesState>>) => ({ ...state, ...payload }),
  },
  selectors: {
    selectPlaces: (state) => state,
    selectPlacesNeedAttention: (state) => state.circles > 0 && obstacleIn(state) !== null,
  },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { placesChecked } = slice.actions;
export const { selectPlaces, selectPlacesNeedAttention } = slice.injectInto(rootReducer).selectors;

export function selectPlaceStatus(state: RootState, reminder: LocationReminder): PlaceStatus {
  if (!reminder.active) return "off";
  // A browser rings with the app's own banner, which needs no permission to notify.
  if (locator.worksClosed && selectStanding(state)?.blocked) return "noPermission";
  const places = selectPlaces(state);
  return obstacleIn(places) ?? (places.waiting.includes(circleKey(reminder)) ? "waiting" : "watching");
}

export const placeNameKey = ({ name }: { name: string }): string => name.toLowerCase();

/** By name. A name that two devices each saved is listed once. */
export const selectSavedPlaces = createSelector([(state: RootState) => state.resident.savedPlaces], (places): SavedPlace[] =>
  uniqBy(
    [...places].sort((a, b) => a.name.localeCompare(b.name) || (a.id < b.id ? -1 : 1)),
    placeNameKey
  )
);
