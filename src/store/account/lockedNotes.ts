import { lockedNoteIds } from "@/libs/database/faces";

import { passLockGate } from "../lock/gate";
import type { AppThunk } from "../root";

/** For what would give whoever holds the device a way to its locked notes. With none, nothing is asked. */
export const passGateIfAnyLocked =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { library }) =>
    (await library.read(lockedNoteIds)).length === 0 || dispatch(passLockGate());
