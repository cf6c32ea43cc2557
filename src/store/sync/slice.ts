import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import { STARTING, stateOf, type SyncState, type SyncStatus } from "@/libs/sync/status";

import { rootReducer } from "../root";

interface State {
  status: SyncStatus;
  /** The library holds another account's notes, and nothing syncs until the user has said what becomes of them. */
  needsLibraryChoice: boolean;
}

const initialState: State = { status: STARTING, needsLibraryChoice: false };

const slice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state.status, payload);
    },
    libraryChoiceNeeded: () => ({ ...initialState, needsLibraryChoice: true }),
    syncReset: () => initialState,
  },
  selectors: {
    selectSyncStatus: (state) => state.status,
    selectSyncState: (state): SyncState | "paused" => (state.needsLibraryChoice ? "paused" : stateOf(state.status)),
    selectNeedsLibraryChoice: (state) => state.needsLibraryChoice,
  },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { statusChanged, libraryChoiceNeeded, syncReset } = slice.actions;
export const { selectSyncStatus, selectSyncState, selectNeedsLibraryChoice } = slice.injectInto(rootReducer).selectors;
