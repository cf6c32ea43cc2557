import { xor } from "es-toolkit/array";

import type { BoardPoint } from "@/domain/canvas/geometry";
import { connect } from "@/store/canvas/connectors";
import { menuSet, selectConnectingFrom, selectionSet, selectSelection } from "@/store/canvas/slice";
import { createNote } from "@/store/notes/actions";
import type { AppThunk, RootState } from "@/store/root";

import { openNote } from "../../navigation/openNote";

function kindOf({ openBoard }: RootState, id: string): "frame" | "connector" | "note" {
  if (openBoard.frames.some((frame) => frame.id === id)) return "frame";
  return openBoard.connectors.some((connector) => connector.id === id) ? "connector" : "note";
}

export const writeNewNote =
  (centre?: BoardPoint): AppThunk =>
  async (dispatch) =>
    dispatch(openNote((await dispatch(createNote({}, centre))).id, { isNew: true }));

/** A long press or a right click. On one of several selected items, it is for them all. */
export const openMenuOf =
  (id: string): AppThunk<void> =>
  (dispatch, getState) => {
    const kind = kindOf(getState(), id);
    const selection = selectSelection(getState()) ?? [];
    if (selection.length > 1 && selection.includes(id)) dispatch(menuSet({ kind: "items", ids: selection }));
    else dispatch(menuSet(kind === "connector" ? { kind, id } : { kind: "items", ids: [id] }));
  };

/** A tap, a click or Enter on a card, a frame or a connector. */
export const choose =
  (id: string, { selecting = false } = {}): AppThunk =>
  async (dispatch, getState) => {
    const kind = kindOf(getState(), id);
    const from = selectConnectingFrom(getState());
    const selection = selectSelection(getState());
    if (kind === "connector") dispatch(openMenuOf(id));
    else if (from !== null) await dispatch(connect(from, id));
    else if (selection || selecting) dispatch(selectionSet(xor(selection ?? [], [id])));
    else if (kind === "frame") dispatch(openMenuOf(id));
    else await dispatch(openNote(id));
  };

export const selectAll = (): AppThunk<void> => (dispatch, getState) => {
  const { faces, frames } = getState().openBoard;
  dispatch(selectionSet([...faces, ...frames].map(({ id }) => id)));
};
