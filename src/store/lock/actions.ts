import { hasBiometrics } from "@/libs/biometrics";

import { selectAccount } from "../account/slice";
import { commit } from "../commit";
import type { AppThunk } from "../root";
import { passLockGateFor } from "./gate";
import { choosePasscode, selectPasscodeHash } from "./passcode";
import { gatePassed } from "./slice";

/** Makes sure that a locked note can be opened again, here and on the account's other devices. */
export const ensureLockMethod = (): AppThunk<Promise<boolean>> => async (dispatch, getState) =>
  selectPasscodeHash(getState()) !== null ||
  (!selectAccount(getState()) && (await hasBiometrics())) ||
  dispatch(choosePasscode());

export const setLocked =
  (ids: readonly string[], locked: boolean): AppThunk =>
  async (dispatch) => {
    if (!(await dispatch(locked ? ensureLockMethod() : passLockGateFor(ids)))) return;
    // A note that is locked while it is on screen stays open until it is left.
    dispatch(gatePassed(ids));
    await dispatch(commit((tx) => tx.update("notes", ids, { locked })));
  };
