import { faultKindOf } from "@/libs/database";

import { selectBoards, selectCurrentBoard } from "../boards/selectors";
import { boardVisited } from "../device/slice";
import { libraryFailed } from "../feedback/slice";
import type { AppThunk } from "../root";
import { boardLoaded, NO_BOARD } from "./slice";

/** Makes the open board the current one. A board that cannot be read is never shown as empty. */
export const loadCurrentBoard =
  (): AppThunk =>
  (dispatch, getState, { library }) =>
    library
      .read(async (reader) => {
        const boardId = selectCurrentBoard(getState())?.id ?? null;
        if (boardId === getState().openBoard.boardId) return;
        const board = boardId && {
          boardId,
          frames: await reader.children("frames", [boardId]),
          connectors: await reader.children("connectors", [boardId]),
          faces: await reader.boardFaces(boardId),
        };
        dispatch(boardLoaded(board || NO_BOARD));
      })
      .catch((error: unknown) => void dispatch(libraryFailed(faultKindOf(error))));

export const openBoard =
  (boardId: string): AppThunk =>
  (dispatch) => {
    dispatch(boardVisited(boardId));
    return dispatch(loadCurrentBoard());
  };

/** Opens the first board if there is no current one, as after a restore on a new device. */
export const ensureBoardOpen = (): AppThunk => async (dispatch, getState) => {
  const [firstBoard] = selectBoards(getState());
  if (firstBoard && !selectCurrentBoard(getState())) await dispatch(openBoard(firstBoard.id));
};
