import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import type { NoteFace } from "@/domain/notes/face";
import type { Connector, Frame } from "@/domain/records";

import { committed, updatesOf } from "../committed";
import { patched } from "../patched";

/** What lies on the board that the canvas shows. An item keeps its identity until it changes. */
export interface OpenBoard {
  boardId: string | null;
  faces: readonly NoteFace[];
  frames: readonly Frame[];
  connectors: readonly Connector[];
}

export const NO_BOARD: OpenBoard = { boardId: null, faces: [], frames: [], connectors: [] };

export const openBoardSlice = createSlice({
  name: "openBoard",
  initialState: NO_BOARD,
  reducers: {
    boardLoaded: (_state, { payload }: PayloadAction<OpenBoard>) => Object.freeze(payload),
  },
  extraReducers: (builder) =>
    builder.addCase(committed, (draft, { payload }) => {
      const { boardId, faces, frames, connectors } = original(draft) as OpenBoard;
      const here = <Item extends { boardId: string; deletedAt?: number | null }>(
        updates: Iterable<[string, Item | null]>
      ): [string, Item | null][] =>
        Array.from(updates, ([id, item]) => [id, item?.boardId === boardId && (item.deletedAt ?? null) === null ? item : null]);

      return Object.freeze({
        boardId,
        faces: patched(faces, here(payload.faces)),
        frames: patched(frames, here(updatesOf("frames", payload))),
        connectors: patched(connectors, here(updatesOf("connectors", payload))),
      });
    }),
});

export const { boardLoaded } = openBoardSlice.actions;
