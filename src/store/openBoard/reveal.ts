import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import { Refusal } from "@/domain/refusal";

import { selectBoards } from "../boards/selectors";
import { rootReducer, type AppThunk } from "../root";
import { openBoard } from "./load";

/** The card that the canvas has been asked to bring into view, until it has. */
const slice = createSlice({
  name: "reveal",
  initialState: { noteId: null as string | null },
  reducers: {
    revealAsked: (_state, { payload }: PayloadAction<string>) => ({ noteId: payload }),
    revealDone: () => ({ noteId: null }),
  },
  selectors: { selectNoteToReveal: (state) => state.noteId },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { revealDone } = slice.actions;
export const { selectNoteToReveal } = slice.injectInto(rootReducer).selectors;

/** Leaves the canvas on a note's card. */
export const revealNote =
  (noteId: string): AppThunk =>
  async (dispatch, getState, { library }) => {
    if (!getState().openBoard.faces.some(({ id }) => id === noteId)) {
      const [face] = await library.read((reader) => reader.faces([noteId]));
      if (face?.deletedAt !== null || !selectBoards(getState()).some(({ id }) => id === face.boardId)) {
        throw new Refusal("common.noteGone");
      }
      await dispatch(openBoard(face.boardId));
    }
    dispatch(slice.actions.revealAsked(noteId));
  };
