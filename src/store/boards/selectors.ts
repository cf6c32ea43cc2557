import { createSelector } from "@reduxjs/toolkit";

import type { Board } from "@/domain/records";

import type { RootState } from "../root";

/** The boards outside the Trash, in the user's order. */
export const selectBoards = createSelector([(state: RootState) => state.resident.boards], (boards): Board[] =>
  boards.filter(({ deletedAt }) => deletedAt === null).sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1))
);

/** Every board's name by its id, the Trash included. */
export const selectBoardNames = createSelector(
  [(state: RootState) => state.resident.boards],
  (boards): ReadonlyMap<string, string> => new Map(boards.map(({ id, name }) => [id, name]))
);

/** The board last opened here that still exists. */
export const selectCurrentBoard = createSelector(
  [selectBoards, (state: RootState) => state.device.boardHistory],
  (boards, history): Board | undefined => {
    const byId = new Map(boards.map((board) => [board.id, board]));
    return byId.get(history.find((id) => byId.has(id)) ?? "");
  }
);
