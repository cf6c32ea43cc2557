import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import { rootReducer } from "../root";

/** The name of the file that is being copied in, for each note that has one. */
const slice = createSlice({
  name: "attaching",
  initialState: {} as Record<string, string | undefined>,
  reducers: {
    attachingSet(state, { payload }: PayloadAction<{ noteId: string; name?: string }>) {
      state[payload.noteId] = payload.name;
    },
  },
  selectors: { selectAttaching: (state, noteId: string) => state[noteId] },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { attachingSet } = slice.actions;
export const { selectAttaching } = slice.injectInto(rootReducer).selectors;
