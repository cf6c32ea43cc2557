import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import type { NoteFace } from "@/domain/notes/face";
import { differingGroups, type Connector, type Frame } from "@/domain/records";
import type { Commit } from "@/libs/database";

import { committed, updatesOf } from "../committed";
import { patched } from "../patched";

/** What lies on the board that the canvas shows. An item keeps its identity until it changes. */
export interface OpenBoard {
  boardId: string | null;
  faces: readonly NoteFace[];
  frames: readonly Frame[];
  connectors: readonly Connector[];
}

interface OpenBoardState extends OpenBoard {
  /** The note whose editor covers the canvas. Its autosaves update `deferredFace` and not `faces`, to avoid re-renders. */
  coveringNoteId: string | null;
  deferredFace: NoteFace | null;
}

export const NO_BOARD: OpenBoard = { boardId: null, faces: [], frames: [], connectors: [] };

const initialState: OpenBoardState = { ...NO_BOARD, coveringNoteId: null, deferredFace: null };

/** Maps each update to null if its item is in the Trash or not on `boardId`. */
function restrictToBoard<Item extends { boardId: string; deletedAt?: number | null }>(
  boardId: string | null,
  updates: Iterable<[string, Item | null]>
): [string, Item | null][] {
  return Array.from(updates, ([id, item]) => [
    id,
    item?.boardId === boardId && (item.deletedAt ?? null) === null ? item : null,
  ]);
}

function changesOnlyText({ changes }: Commit, noteId: string): boolean {
  return changes.every(
    ({ type, id, before, after }) =>
      id === noteId && before && after && differingGroups(type, before, after).every(([group]) => group === "content")
  );
}

function applyCommit(state: OpenBoardState, commit: Commit): OpenBoardState {
  const { boardId, coveringNoteId } = state;
  const coveringFace = coveringNoteId === null ? undefined : commit.faces.get(coveringNoteId);
  if (coveringFace && changesOnlyText(commit, coveringFace.id)) return { ...state, deferredFace: coveringFace };
  return {
    ...state,
    deferredFace: coveringFace === undefined ? state.deferredFace : null,
    faces: patched(state.faces, restrictToBoard(boardId, commit.faces)),
    frames: patched(state.frames, restrictToBoard(boardId, updatesOf("frames", commit))),
    connectors: patched(state.connectors, restrictToBoard(boardId, updatesOf("connectors", commit))),
  };
}

function applyDeferredFace(state: OpenBoardState): OpenBoardState {
  const { boardId, faces, deferredFace } = state;
  if (!deferredFace) return state;
  return { ...state, deferredFace: null, faces: patched(faces, restrictToBoard(boardId, [[deferredFace.id, deferredFace]])) };
}

// The reducers return frozen objects, which Immer does not traverse.
export const openBoardSlice = createSlice({
  name: "openBoard",
  initialState,
  reducers: {
    boardLoaded: ({ coveringNoteId }, { payload }: PayloadAction<OpenBoard>) =>
      Object.freeze({ ...payload, coveringNoteId, deferredFace: null }),
    coveringNoteSet: (draft, { payload }: PayloadAction<string | null>) =>
      Object.freeze({ ...applyDeferredFace(original(draft) as OpenBoardState), coveringNoteId: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(committed, (draft, { payload }) => Object.freeze(applyCommit(original(draft) as OpenBoardState, payload))),
});

export const { boardLoaded, coveringNoteSet } = openBoardSlice.actions;
