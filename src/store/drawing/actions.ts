import type { Drawing } from "@/domain/records";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import { reportFailure } from "../feedback/report";
import type { AppThunk, Watcher } from "../root";
import { getStrokeJournal } from "./journal";

/** Reads a drawing after all pending writes and a retry of failed saves. A list's copy can lack their strokes. */
export const readDrawing =
  (id: string): AppThunk<Promise<Drawing | undefined>> =>
  async (dispatch, _getState, services) => {
    await getStrokeJournal(services)
      .flush()
      .catch((error: unknown) => dispatch(reportFailure(error)));
    return services.library.read((reader) => reader.get("drawings", id));
  };

export const removeDrawing = (id: string): AppThunk =>
  commit((tx) => tx.erase("drawings", [id]), { notice: t("drawing.removed") });

/** Stores the strokes of a drawing that was open when the app was stopped. */
export const recoverDrawings = (): AppThunk => async (_dispatch, _getState, services) => {
  const journal = getStrokeJournal(services);
  await journal.load();
  await journal.flush();
};

export const watchDrawings: Watcher = (dispatch) => {
  dispatch(recoverDrawings()).catch((error: unknown) => dispatch(reportFailure(error)));
  return () => undefined;
};
