import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import { rootReducer } from "../root";

/** The note that a route has asked the editor to show. */
export interface Stage {
  noteId: string | null;
  /** Made for this visit, and dropped if it is left empty. */
  isNew: boolean;
  /** False while another screen, such as History, lies over the note's route. */
  inFront: boolean;
}

const EMPTY: Stage = { noteId: null, isNew: false, inFront: false };

const slice = createSlice({
  name: "stage",
  initialState: EMPTY,
  reducers: {
    noteStaged: (_state, { payload }: PayloadAction<{ noteId: string; isNew: boolean }>) => ({ ...payload, inFront: true }),
    noteCovered: (state, { payload }: PayloadAction<string>) =>
      state.noteId === payload ? { ...state, inFront: false } : state,
    noteLeft: (state, { payload }: PayloadAction<string>) => (state.noteId === payload ? EMPTY : state),
  },
  selectors: { selectStage: (state) => state },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { noteStaged, noteCovered, noteLeft } = slice.actions;
export const { selectStage } = slice.injectInto(rootReducer).selectors;
