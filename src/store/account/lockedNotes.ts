import { passLockGate } from "../lock/gate";
import { hasLockedNotes, selectPasscodeHash } from "../lock/passcode";
import type { AppThunk } from "../root";

/** Shows the Lock Gate if the library has a locked note. Resolves to false if the user cancels. */
export const passGateIfAnyLocked = (): AppThunk<Promise<boolean>> => async (dispatch) =>
  !(await dispatch(hasLockedNotes())) || dispatch(passLockGate());

/** In this state, a signed-out device without biometrics would let anyone set the first passcode. */
export const hasLockedNotesWithoutPasscode = (): AppThunk<Promise<boolean>> => async (dispatch, getState) =>
  selectPasscodeHash(getState()) === null && dispatch(hasLockedNotes());
