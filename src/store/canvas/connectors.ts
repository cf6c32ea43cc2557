import { LIMITS } from "@/domain/limits";
import { checkedName } from "@/domain/names";
import { Refusal } from "@/domain/refusal";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";
import { selectionSet } from "./slice";

export const connect =
  (fromId: string, toId: string): AppThunk =>
  async (dispatch, getState) => {
    dispatch(selectionSet(null));
    await dispatch(
      commit(async (tx) => {
        const { boardId, connectors } = getState().openBoard;
        if (connectors.some((other) => other.fromId === fromId && other.toId === toId))
          throw new Refusal("canvas.connector.exists");
        if (boardId && fromId !== toId) await tx.create("connectors", { boardId, fromId, toId, label: "" });
      })
    );
  };

/** A blank label removes it. */
export const labelConnector = (id: string, typed: string): AppThunk =>
  commit(async (tx) => tx.update("connectors", [id], { label: typed.trim() && checkedName(typed, LIMITS.frameNameLength) }));

export const reverseConnector = (id: string): AppThunk =>
  commit((tx) => tx.update("connectors", [id], ({ fromId, toId }) => ({ fromId: toId, toId: fromId })));

export const deleteConnector = (id: string): AppThunk =>
  commit((tx) => tx.erase("connectors", [id]), { notice: t("canvas.connector.deleted") });
