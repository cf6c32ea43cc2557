import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { omit } from "es-toolkit/object";

import { LIMITS } from "@/domain/limits";

/** The board point at the centre of the view, and the zoom. */
export interface SavedViewport {
  x: number;
  y: number;
  zoom: number;
}

/** Kept by redux-persist, and never synced. */
interface DeviceState {
  /** The boards that were opened here, latest first. */
  boardHistory: string[];
  viewports: Record<string, SavedViewport>;
  listView: boolean;
  recentSearches: string[];
}

const initialState: DeviceState = { boardHistory: [], viewports: {}, listView: false, recentSearches: [] };

const toFront = (list: string[], item: string): string[] => [item, ...list.filter((other) => other !== item)];

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    boardVisited(state, { payload }: PayloadAction<string>) {
      state.boardHistory = toFront(state.boardHistory, payload);
    },
    boardsForgotten(state, { payload }: PayloadAction<string[]>) {
      state.boardHistory = state.boardHistory.filter((id) => !payload.includes(id));
      state.viewports = omit(state.viewports, payload);
    },
    viewportSaved(state, { payload }: PayloadAction<{ boardId: string; viewport: SavedViewport }>) {
      state.viewports[payload.boardId] = payload.viewport;
    },
    listViewSet(state, { payload }: PayloadAction<boolean>) {
      state.listView = payload;
    },
    searchRemembered(state, { payload }: PayloadAction<string>) {
      state.recentSearches = toFront(state.recentSearches, payload).slice(0, LIMITS.recentSearches);
    },
    searchesCleared(state) {
      state.recentSearches = [];
    },
  },
});

export const { boardVisited, boardsForgotten, viewportSaved, listViewSet, searchRemembered, searchesCleared } =
  deviceSlice.actions;
