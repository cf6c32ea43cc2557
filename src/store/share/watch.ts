import { coalesce } from "@/libs/async/coalesce";
import { onShareArrival, waitingShares } from "@/libs/share/waiting";

import { reportFailure } from "../feedback/report";
import type { AppThunk, Watcher } from "../root";
import { loadInbox } from "./inbox";

/** Each share is copied in and then cleared before the Share Sheet shows it, so none is lost and none is saved twice. */
export const takeWaitingShares = (): AppThunk => async (dispatch) => {
  for (const { id, read, clear } of await waitingShares()) {
    await dispatch((await import("./receive")).copyIn(await read(), id));
    await clear();
  }
  await dispatch(loadInbox());
};

export const watchShares: Watcher = (dispatch) => {
  const take = coalesce(() => dispatch(takeWaitingShares()).catch((error: unknown) => dispatch(reportFailure(error))));
  void take();
  return onShareArrival(() => void take());
};
