import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import type { LocalFile } from "@/libs/files/file";

import { rootReducer } from "../root";

/** Files that the user wants to import. */
export interface ImportRequest {
  id: string;
  files: readonly LocalFile[];
  /** The shared item that they are, which waits until they have been imported. */
  shareId?: string;
}

const slice = createSlice({
  name: "transfer",
  initialState: { request: null as ImportRequest | null },
  reducers: {
    importRequested: (_state, { payload }: PayloadAction<ImportRequest>) => ({ request: payload }),
    importClosed: () => ({ request: null }),
  },
  selectors: { selectImportRequest: (state) => state.request },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { importRequested, importClosed } = slice.actions;
export const { selectImportRequest } = slice.injectInto(rootReducer).selectors;
