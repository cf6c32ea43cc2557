import type { Incoming } from "@/libs/share/types";

import type { AppThunk } from "../root";
import { itemHidden, loadInbox, takeFromInbox } from "./inbox";

/** Opens the Share Sheet on what was dropped or pasted. */
export const receiveCopied =
  (incoming: Incoming): AppThunk =>
  async (dispatch, _getState, { newId }) => {
    const { bestForm, copyIn } = await import("./receive");
    await dispatch(copyIn(bestForm(incoming), newId()));
    await dispatch(loadInbox());
  };

export const pasteFromClipboard = (): AppThunk => async (dispatch) =>
  dispatch(receiveCopied(await (await import("@/libs/share/clipboard")).readClipboard()));

export const discardShare =
  (id: string): AppThunk =>
  async (dispatch, _getState, { library }) => {
    // The sheet goes first, so that a full disk cannot trap the user behind it.
    dispatch(itemHidden(id));
    await library.write("upkeep", (tx) => takeFromInbox(tx, id));
  };
