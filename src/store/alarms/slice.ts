import { createSelector, createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import type { Booking } from "@/domain/alarms/booking";
import { sourceOf, type Delivery } from "@/domain/alarms/ledger";
import type { NotifierPermission, Ring } from "@/libs/notifier/types";

import { rootReducer } from "../root";

/** How this device's alarms stood after the last look at the system. */
export interface Standing {
  permission: NotifierPermission;
  /** Whether the lack of permission makes alarms inactive here. */
  blocked: boolean;
  booked: Booking[];
  /** The ids of the alarms with a slot that has no place. */
  queued: string[];
  slotsUsed: number;
  /** The instant up to which every occurrence is scheduled, or null if all are. */
  until: number | null;
}

interface AlarmsState {
  standing: Standing | null;
  unanswered: Delivery[];
  /** What rang while the app was open, latest first. */
  ringing: Ring[];
  /** A note to open. Unless it was `asked` for, that must not interrupt anything. */
  toOpen: { delivery: Delivery; asked: boolean } | null;
}

const initialState: AlarmsState = { standing: null, unanswered: [], ringing: [], toOpen: null };

function without<Item extends Delivery>(items: readonly Item[], others: readonly Delivery[]): Item[] {
  const sources = new Set(others.map(sourceOf));
  return items.filter((item) => !sources.has(sourceOf(item)));
}

const slice = createSlice({
  name: "alarms",
  initialState,
  reducers: {
    reconciled(state, { payload }: PayloadAction<Pick<AlarmsState, "standing" | "unanswered">>) {
      Object.assign(state, payload);
    },
    rang(state, { payload }: PayloadAction<Ring>) {
      state.ringing = [payload, ...without(state.ringing, [payload])];
    },
    answered(state, { payload }: PayloadAction<readonly Delivery[]>) {
      state.ringing = without(state.ringing, payload);
      state.unanswered = without(state.unanswered, payload);
    },
    openingSet(state, { payload }: PayloadAction<AlarmsState["toOpen"]>) {
      state.toOpen = payload;
    },
  },
  selectors: {
    selectStanding: (state) => state.standing,
    selectRinging: (state) => state.ringing,
    selectToOpen: (state) => state.toOpen,
    selectMissed: createSelector(
      [(state: AlarmsState) => state.unanswered, (state: AlarmsState) => state.ringing],
      (unanswered, ringing) => without(unanswered, ringing)
    ),
  },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { reconciled, rang, answered, openingSet } = slice.actions;
export const { selectStanding, selectRinging, selectToOpen, selectMissed } = slice.injectInto(rootReducer).selectors;
