import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import type { Fields, RecordOf } from "@/domain/records";

import { committed, updatesOf } from "../committed";
import { patched } from "../patched";

/** The record types that are small enough to be held whole. */
export const RESIDENT_TYPES = ["settings", "boards", "tags", "savedPlaces"] as const;

export type ResidentState = { [T in (typeof RESIDENT_TYPES)[number]]: readonly RecordOf<T>[] };

const initialState: ResidentState = { settings: [], boards: [], tags: [], savedPlaces: [] };

export const residentSlice = createSlice({
  name: "resident",
  initialState,
  reducers: {
    residentsLoaded: (_state, { payload }: PayloadAction<ResidentState>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(committed, (draft, { payload }) => {
      const state = original(draft) as ResidentState;
      const lists = RESIDENT_TYPES.map((type) => [type, patched<Fields>(state[type], updatesOf(type, payload))]);
      return Object.fromEntries(lists) as ResidentState;
    }),
});

export const { residentsLoaded } = residentSlice.actions;
