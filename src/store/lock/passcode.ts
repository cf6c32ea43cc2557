import { hashPasscode, matchesPasscode } from "@/domain/lock/passcode";
import { afterWaiting, afterWrongTry, NO_TRIES, type Tries } from "@/domain/lock/tries";
import { Refusal } from "@/domain/refusal";
import type { Transaction } from "@/libs/database";
import { readLockedNoteIds } from "@/libs/database/faces";
import { t } from "@/libs/i18n";
import { backdatePasscode } from "@/libs/sync/ownership";

import { restoreAccount } from "../account/saved";
import { selectAccount } from "../account/slice";
import { commit } from "../commit";
import type { AppThunk, RootState } from "../root";
import { selectSetting } from "../settings/settings";
import { passLockGate, promptFor } from "./gate";

const TRIES_KEY = "passcodeTries";

export const selectPasscodeHash = (state: RootState): string | null => selectSetting(state, "passcodeHash");

export const readTries =
  (): AppThunk<Promise<Tries>> =>
  async (_dispatch, _getState, { library }) =>
    (await library.read((reader) => reader.deviceValue<Tries>(TRIES_KEY))) ?? NO_TRIES;

const changeTries =
  (change: (tries: Tries) => Tries): AppThunk<Promise<{ before: Tries; after: Tries }>> =>
  async (_dispatch, _getState, { library }) => {
    const { result } = await library.write("upkeep", async (tx) => {
      const before = (await tx.deviceValue<Tries>(TRIES_KEY)) ?? NO_TRIES;
      const after = change(before);
      await tx.setDeviceValue(TRIES_KEY, after);
      return { before, after };
    });
    return result;
  };

/** Takes time that has really passed off the wait. */
export const serveWait =
  (ms: number): AppThunk<Promise<Tries>> =>
  async (dispatch) =>
    (await dispatch(changeTries((tries) => afterWaiting(tries, ms)))).after;

/** A try is counted as wrong before it is checked, so that closing the app in between gains nothing. */
export const tryPasscode =
  (code: string): AppThunk<Promise<{ right: boolean; tries: Tries }>> =>
  async (dispatch, getState) => {
    const stored = selectPasscodeHash(getState());
    const { before, after } = await dispatch(changeTries((tries) => (tries.waitMs > 0 ? tries : afterWrongTry(tries))));
    if (before.waitMs > 0 || !stored || !(await matchesPasscode(code, stored))) return { right: false, tries: after };
    await dispatch(changeTries(() => NO_TRIES));
    return { right: true, tries: NO_TRIES };
  };

/** A hash that is stored while signed out does not replace the account's at the next sign-in. */
const storePasscodeHash =
  (hash: string | null): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(restoreAccount());
    const isSignedOut = selectAccount(getState()) === null;
    const writeHash = async (tx: Transaction): Promise<void> => {
      await tx.save("settings", [{ id: "passcodeHash", value: hash }]);
      if (isSignedOut) await backdatePasscode(tx);
    };
    await dispatch(commit(writeHash, { timeline: "none" }));
  };

export const savePasscode =
  (code: string): AppThunk =>
  async (dispatch, _getState, { newId }) => {
    await dispatch(storePasscodeHash(await hashPasscode(code, newId())));
    await dispatch(changeTries(() => NO_TRIES));
  };

export const hasLockedNotes =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { library }) =>
    (await library.read(readLockedNoteIds)).length > 0;

/** Sets or changes the passcode. A first passcode opens notes that biometrics guard, so that passes the gate too. */
export const choosePasscode = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const guarded = selectPasscodeHash(getState()) !== null || (await dispatch(hasLockedNotes()));
  const before = selectPasscodeHash(getState());
  if (guarded && !(await dispatch(passLockGate(t("lock.passcode"))))) return false;
  // At the gate, a forgotten passcode is replaced by choosing a new one.
  return selectPasscodeHash(getState()) !== before || dispatch(promptFor("setup"));
};

export const removePasscode = (): AppThunk => async (dispatch) => {
  if (await dispatch(hasLockedNotes())) throw new Refusal("lock.stillLocked");
  if (await dispatch(passLockGate(t("lock.passcode")))) await dispatch(storePasscodeHash(null));
};
