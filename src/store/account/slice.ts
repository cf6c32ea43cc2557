import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import type { Account } from "@/domain/account/contract";

import { rootReducer } from "../root";

/** What the device remembers, so that it knows who is signed in without Firebase or a network. */
export interface SavedAccount {
  account: Account | null;
  adFree: boolean;
  /** The account that was signed in here last, or still is. */
  lastUid: string | null;
}

interface AccountState {
  /** Undefined until it has been read. */
  saved?: SavedAccount;
  /** Why the last sign-in failed or ended, in words. */
  problem: string | null;
}

const initialState: AccountState = { problem: null };

const slice = createSlice({
  name: "account",
  initialState,
  reducers: {
    accountKnown(state, { payload }: PayloadAction<SavedAccount>) {
      state.saved = payload;
    },
    signInProblemSet(state, { payload }: PayloadAction<string | null>) {
      state.problem = payload;
    },
  },
  selectors: {
    /** Null when signed out, and undefined for the moment after launch when that is not known yet. */
    selectAccount: (state) => state.saved?.account,
    selectAdFree: (state) => state.saved?.adFree,
    selectLastUid: (state) => state.saved?.lastUid,
    selectSignInProblem: (state) => state.problem,
  },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { accountKnown, signInProblemSet } = slice.actions;
export const { selectAccount, selectAdFree, selectLastUid, selectSignInProblem } = slice.injectInto(rootReducer).selectors;
