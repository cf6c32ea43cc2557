import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import { rootReducer } from "../root";

/** A file that is on its way into a note. */
interface Job {
  id: string;
  noteId: string;
  name: string;
}

const slice = createSlice({
  name: "attaching",
  initialState: {} as Record<string, Job>,
  reducers: {
    attachingShown: (state, { payload }: PayloadAction<Job>) => void (state[payload.id] = payload),
    attachingDone: (state, { payload }: PayloadAction<string>) => void delete state[payload],
  },
  selectors: { selectAttaching: (state, noteId: string) => Object.values(state).find((job) => job.noteId === noteId)?.name },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { attachingShown, attachingDone } = slice.actions;
export const { selectAttaching } = slice.injectInto(rootReducer).selectors;
