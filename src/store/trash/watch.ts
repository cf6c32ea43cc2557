import { onEnterFront } from "@/libs/foreground";

import { restoreAccount } from "../account/saved";
import { selectAccount } from "../account/slice";
import { reportFailure } from "../feedback/report";
import type { Watcher } from "../root";
import { purgeTrashByDeviceClock } from "./purge";

/** Purges the Trash of a device with no account. Signed in, sync does that after a pull, by the server's time. */
export const watchTrash: Watcher = (dispatch, getState) => {
  const purge = (): void =>
    void dispatch(restoreAccount())
      .then(() => (selectAccount(getState()) ? undefined : dispatch(purgeTrashByDeviceClock())))
      .catch((error: unknown) => dispatch(reportFailure(error)));
  purge();
  return onEnterFront(purge);
};
