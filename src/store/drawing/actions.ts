import type { Drawing } from "@/domain/records";
import { storeEdit } from "@/libs/database/drawings";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import { reportFailure } from "../feedback/report";
import type { AppThunk, Watcher } from "../root";
import { clearJournal, readJournal } from "./journal";

/** Reads a drawing after all pending writes. A list's copy can lack the strokes of the last save. */
export const readDrawing =
  (id: string): AppThunk<Promise<Drawing | undefined>> =>
  (_dispatch, _getState, { library }) =>
    library.read((reader) => reader.get("drawings", id));

export const removeDrawing = (id: string): AppThunk =>
  commit((tx) => tx.erase("drawings", [id]), { notice: t("drawing.removed") });

/** Stores the strokes of a drawing that was open when the app was stopped. */
export const recoverDrawings =
  (): AppThunk =>
  async (_dispatch, _getState, { library, keyValues }) => {
    const edit = await readJournal(keyValues);
    if (!edit) return;
    await library.write("user", (tx) => storeEdit(tx, edit));
    await clearJournal(keyValues);
  };

export const watchDrawings: Watcher = (dispatch) => {
  dispatch(recoverDrawings()).catch((error: unknown) => dispatch(reportFailure(error)));
  return () => undefined;
};
