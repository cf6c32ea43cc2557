import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import { rootReducer, type AppThunk, type RootState } from "../root";
import type { TimelineName } from "../undo/slice";

/** The note that a route has asked the editor to show. */
export interface Stage {
  noteId: string | null;
  /** Made for this visit, and dropped if it is left empty. */
  isNew: boolean;
  /** False until the route is there, and while another screen, such as History, lies over the note's route. */
  inFront: boolean;
}

const EMPTY: Stage = { noteId: null, isNew: false, inFront: false };

const slice = createSlice({
  name: "stage",
  initialState: EMPTY,
  reducers: {
    noteStaged: (_state, { payload }: PayloadAction<{ noteId: string; isNew: boolean }>) => ({ ...payload, inFront: true }),
    noteExpected: (_state, { payload }: PayloadAction<{ noteId: string; isNew: boolean }>) => ({ ...payload, inFront: false }),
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

/** The undo timeline for a slow change to `noteId`, during which the editor may have opened another note. */
export function selectTimelineForNote(state: RootState, noteId: string): TimelineName {
  const openNoteId = selectStage(state).noteId;
  return openNoteId !== null && openNoteId !== noteId ? "library" : state.undo.active;
}

/** Has the editor read a card's note while its route is still on the way. A locked note waits for its gate. */
export const expectNote =
  (noteId: string, isNew: boolean): AppThunk<void> =>
  (dispatch, getState) => {
    const face = getState().openBoard.faces.find(({ id }) => id === noteId);
    if (face && !face.locked && selectStage(getState()).noteId === null)
      dispatch(slice.actions.noteExpected({ noteId, isNew }));
  };
