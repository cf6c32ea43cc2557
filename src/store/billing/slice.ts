import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import { selectAccount } from "../account/slice";
import { rootReducer, type RootState } from "../root";

/** The account whose purchase is paid for but not confirmed yet. */
const slice = createSlice({
  name: "billing",
  initialState: { waitingUid: null as string | null },
  reducers: { waitingSet: (_state, { payload }: PayloadAction<string | null>) => ({ waitingUid: payload }) },
  selectors: { selectWaitingUid: (state) => state.waitingUid },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { waitingSet } = slice.actions;
const { selectWaitingUid } = slice.injectInto(rootReducer).selectors;

export const selectPurchaseWaiting = (state: RootState): boolean => selectWaitingUid(state) === selectAccount(state)?.uid;
