import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import { rootReducer } from "../root";

/** Something that an action is waiting for the user to do: pass the gate, or choose a passcode. */
export interface LockPrompt {
  kind: "gate" | "setup";
  title: string;
  settle(done: boolean): void;
}

interface LockState {
  prompt: LockPrompt | null;
  /** The notes that a screen is showing, once for each such screen. */
  shown: string[];
  /** Those of them whose gate has been passed. */
  passed: string[];
}

const initialState: LockState = { prompt: null, shown: [], passed: [] };

const slice = createSlice({
  name: "lock",
  initialState,
  reducers: {
    promptSet(state, { payload }: PayloadAction<LockPrompt | null>) {
      state.prompt = payload;
    },
    noteShown(state, { payload }: PayloadAction<string>) {
      state.shown.push(payload);
    },
    noteHidden(state, { payload }: PayloadAction<string>) {
      state.shown.splice(state.shown.indexOf(payload), 1);
      state.passed = state.passed.filter((id) => state.shown.includes(id));
    },
    gatePassed(state, { payload }: PayloadAction<readonly string[]>) {
      state.passed.push(...state.shown.filter((id) => payload.includes(id)));
    },
    lockedAgain(state) {
      state.passed = [];
    },
  },
  selectors: {
    selectLockPrompt: (state) => state.prompt,
    selectGatePassed: (state, noteId: string) => state.passed.includes(noteId),
    selectShowsLockedNote: (state) => state.passed.length > 0,
  },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { promptSet, noteShown, noteHidden, gatePassed, lockedAgain } = slice.actions;
export const { selectLockPrompt, selectGatePassed, selectShowsLockedNote } = slice.injectInto(rootReducer).selectors;
