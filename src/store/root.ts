import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from "@reduxjs/toolkit";

import { deviceSlice } from "./device/slice";
import { feedbackSlice } from "./feedback/slice";
import { openBoardSlice } from "./openBoard/slice";
import { residentSlice } from "./resident/slice";
import type { Services } from "./services";
import { undoSlice } from "./undo/slice";

/** A feature adds a slice of its own with `slice.injectInto(rootReducer)`, and so can load on first use. */
export interface FeatureSlices {}

export const rootReducer = combineSlices(
  deviceSlice,
  feedbackSlice,
  openBoardSlice,
  residentSlice,
  undoSlice
).withLazyLoadedSlices<FeatureSlices>();

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** Work that goes on for as long as the app is open. It gives the function that stops it. */
export type Watcher = AppThunk<() => void>;
