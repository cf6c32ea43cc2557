import { LIMITS } from "@/domain/limits";
import { checkedName, withSuffix } from "@/domain/names";
import { draftOf, type Board } from "@/domain/records";
import type { Transaction } from "@/libs/database";
import { addBoard } from "@/libs/database/boards";
import { copiesOf } from "@/libs/database/copies";
import { readLockedNoteIdsOnBoard } from "@/libs/database/faces";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import { passLockGateFor } from "../lock/gate";
import { loadCurrentBoard, openBoard } from "../openBoard/load";
import type { AppThunk } from "../root";
import { selectBoards } from "./selectors";

/** Puts a board at `index` among `others`. The others are written only when there is no room left between two. */
function placeBoard(tx: Transaction, id: string, others: readonly Board[], index: number): Promise<void> {
  const above = others[index - 1]?.order ?? (others[0]?.order ?? 0) - 2;
  const below = others[index]?.order ?? above + 2;
  const order = (above + below) / 2;
  if (above < order && order < below) return tx.update("boards", [id], { order });

  const ids = others.map((board) => board.id);
  ids.splice(index, 0, id);
  return tx.update("boards", ids, (board) => ({ order: ids.indexOf(board.id) }));
}

export const createBoard =
  (typed: string): AppThunk<Promise<Board>> =>
  async (dispatch) => {
    const name = checkedName(typed, LIMITS.boardNameLength);
    const board = await dispatch(commit((tx) => addBoard(tx, name)));
    await dispatch(openBoard(board.id));
    return board;
  };

export const renameBoard = (id: string, typed: string): AppThunk =>
  commit(async (tx) => {
    const name = checkedName(typed, LIMITS.boardNameLength);
    await tx.update("boards", [id], (board) => (board.name === name ? {} : { name, updatedAt: tx.now }));
  });

export const moveBoard =
  (id: string, index: number): AppThunk =>
  (dispatch, getState) => {
    const others = (): Board[] => selectBoards(getState()).filter((board) => board.id !== id);
    return dispatch(commit((tx) => placeBoard(tx, id, others(), index)));
  };

export const duplicateBoard =
  (id: string): AppThunk =>
  async (dispatch, getState, { library }) => {
    const lockedIds = await library.read((reader) => readLockedNoteIdsOnBoard(reader, id));
    if (!(await dispatch(passLockGateFor(lockedIds)))) return;
    await dispatch(
      commit(async (tx) => {
        const [copy, ...held] = await copiesOf(tx, [{ type: "boards", id }]);
        if (copy?.type !== "boards" || !copy.value) return;
        const name = withSuffix(copy.value.name, t("boards.copySuffix"), LIMITS.boardNameLength);
        await tx.apply([draftOf("boards", { ...copy.value, name, createdAt: tx.now, updatedAt: tx.now }), ...held]);
        const boards = selectBoards(getState());
        await placeBoard(tx, copy.id, boards, boards.findIndex((board) => board.id === id) + 1);
      })
    );
  };

export const trashBoard =
  ({ id, name }: Pick<Board, "id" | "name">): AppThunk =>
  async (dispatch) => {
    const notice = t("boards.trashed", { name });
    await dispatch(commit((tx) => tx.update("boards", [id], { deletedAt: tx.now }), { notice }));
    await dispatch(loadCurrentBoard());
  };
