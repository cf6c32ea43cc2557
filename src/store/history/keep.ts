import type { Library } from "@/libs/database";
import { onLeaveFront } from "@/libs/foreground";
import { recordHistory, type Recorder } from "@/libs/history/recorder";

import { reportFailure } from "../feedback/report";
import type { AppThunk, Watcher } from "../root";

const recorders = new WeakMap<Library, Recorder>();

export const watchHistory: Watcher = (dispatch, _getState, { library }) => {
  const recorder = recordHistory(library, (error) => dispatch(reportFailure(error)));
  recorders.set(library, recorder);
  const stopListening = onLeaveFront(recorder.flush);
  return () => {
    stopListening();
    recorder.stop();
  };
};

/** For leaving a note, which does not wait for the two seconds. */
export const keepPendingVersions =
  (): AppThunk =>
  async (_dispatch, _getState, { library }) =>
    recorders.get(library)?.flush();
