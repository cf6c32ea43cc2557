import { createSelector, createSlice, isAnyOf, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import type { Placement } from "@/domain/canvas/arrange";
import type { BoardPoint } from "@/domain/canvas/geometry";

import { listViewSet } from "../device/slice";
import { lockedAgain } from "../lock/slice";
import { boardLoaded } from "../openBoard/slice";
import { rootReducer } from "../root";

/** What is open over the canvas. `at` is the spot that was pressed, where one was. */
export type CanvasMenu =
  | { kind: "items" | "colour" | "duplicate" | "move"; ids: readonly string[] }
  | { kind: "tags"; ids: readonly string[]; hasLockedNote: boolean }
  | { kind: "frameName" | "connector" | "connectorLabel"; id: string }
  | { kind: "board" | "newFrame"; at?: BoardPoint }
  | { kind: "shortcuts" };

interface CanvasState {
  /** Null outside selecting. While selecting, a tap chooses a card instead of opening it. */
  selection: readonly string[] | null;
  /** The start of a connector whose end is being chosen. */
  connectingFrom: string | null;
  menu: CanvasMenu | null;
  /** Moves that are shown already and still being stored, oldest first. */
  landing: readonly (readonly Placement[])[];
}

const initialState: CanvasState = { selection: null, connectingFrom: null, menu: null, landing: [] };

const slice = createSlice({
  name: "canvas",
  initialState,
  reducers: {
    selectionSet: (state, { payload }: PayloadAction<readonly string[] | null>) => ({
      ...state,
      selection: payload,
      connectingFrom: null,
    }),
    connectingStarted: (state, { payload }: PayloadAction<string>) => ({ ...state, selection: null, connectingFrom: payload }),
    menuSet: (state, { payload }: PayloadAction<CanvasMenu | null>) => ({ ...state, menu: payload }),
    landingStarted(state, { payload }: PayloadAction<Placement[]>) {
      state.landing.push(payload);
    },
    landed(state) {
      state.landing.shift();
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(lockedAgain, (state) => {
        if (state.menu?.kind === "tags" && state.menu.hasLockedNote) state.menu = null;
      })
      .addMatcher(isAnyOf(boardLoaded, listViewSet), ({ landing }) => ({ ...initialState, landing })),
  selectors: {
    selectSelection: (state) => state.selection,
    selectConnectingFrom: (state) => state.connectingFrom,
    selectMenu: (state) => state.menu,
    selectIsChoosing: (state) => state.selection !== null || state.connectingFrom !== null,
    selectShowsLockedTags: ({ menu }) => menu?.kind === "tags" && menu.hasLockedNote,
    selectLanding: (state) => state.landing,
  },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { selectionSet, connectingStarted, menuSet, landingStarted, landed } = slice.actions;
export const { selectSelection, selectConnectingFrom, selectMenu, selectIsChoosing, selectShowsLockedTags, selectLanding } =
  slice.injectInto(rootReducer).selectors;

/** The items drawn with a ring. */
export const selectMarked = createSelector(
  [selectSelection, selectConnectingFrom],
  (selection, from): ReadonlySet<string> => new Set(from === null ? selection : [from])
);
