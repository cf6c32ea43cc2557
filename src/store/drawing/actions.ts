import { readHeldEdits, storeEdit } from "@/libs/database/drawings";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import { reportFailure } from "../feedback/report";
import type { AppThunk, Watcher } from "../root";

export const removeDrawing = (id: string): AppThunk =>
  commit((tx) => tx.erase("drawings", [id]), { notice: t("drawing.removed") });

/** Stores the strokes of a drawing that was open when the app was stopped. */
export const recoverDrawings =
  (): AppThunk =>
  async (_dispatch, _getState, { library }) => {
    for (const edit of await library.read(readHeldEdits)) await library.write("user", (tx) => storeEdit(tx, edit));
  };

export const watchDrawings: Watcher = (dispatch) => {
  dispatch(recoverDrawings()).catch((error: unknown) => dispatch(reportFailure(error)));
  return () => undefined;
};
