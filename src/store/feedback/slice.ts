import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StorageFaultKind } from "@/libs/database";

export interface Notice {
  text: string;
  /** The step that the notice's Undo takes back. */
  undoStepId?: string;
}

interface FeedbackState {
  notice: Notice | null;
  /** Set once the library cannot be read. The recovery screen then takes the app's place. */
  fault: StorageFaultKind | null;
}

const initialState: FeedbackState = { notice: null, fault: null };

export const feedbackSlice = createSlice({
  name: "feedback",
  initialState,
  reducers: {
    noticeShown(state, { payload }: PayloadAction<Notice>) {
      state.notice = payload;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
    libraryFailed(state, { payload }: PayloadAction<StorageFaultKind>) {
      state.fault = payload;
    },
  },
});

export const { noticeShown, noticeDismissed, libraryFailed } = feedbackSlice.actions;
