import type { Origin, Transaction } from "@/libs/database";

import { noticeShown } from "./feedback/slice";
import type { AppThunk } from "./root";
import { stepRecorded, type TimelineName } from "./undo/slice";

export interface CommitOptions {
  /** Where the undo step goes. By default to the editor's timeline while it is open, and to the library's otherwise. */
  timeline?: TimelineName | "none";
  /** Shown afterwards, with Undo beside it. */
  notice?: string;
  origin?: Origin;
}

/** A user's action: one transaction and one undo step. When it resolves, the store shows the change. */
export const commit =
  <Result>(work: (tx: Transaction) => Promise<Result>, options: CommitOptions = {}): AppThunk<Promise<Result>> =>
  async (dispatch, getState, { library, newId }) => {
    const { timeline = getState().undo.active, notice, origin = "user" } = options;
    const { changes, result } = await library.write(origin, work);
    const step = { id: newId(), changes };
    const undoable = timeline !== "none" && changes.length > 0;
    if (undoable) dispatch(stepRecorded({ timeline, step }));
    if (notice) dispatch(noticeShown({ text: notice, undoStepId: undoable ? step.id : undefined }));
    return result;
  };
