import type { Grant, SentCode, TypedCode } from "@/domain/account/contract";
import { Refusal } from "@/domain/refusal";
import { deviceRegion } from "@/libs/device";
import { explain, t } from "@/libs/i18n";
import { presentPasskey } from "@/libs/passkeys";

import { noticeShown } from "../feedback/slice";
import { choosePasscode } from "../lock/passcode";
import type { AppThunk } from "../root";
import { hasLockedNotesWithoutPasscode, passGateIfAnyLocked } from "./lockedNotes";
import { restoreAccount } from "./saved";
import { callServer, openServer } from "./server";
import { setAccount } from "./session";
import { selectLastUid, signInProblemSet } from "./slice";

/** Keeps a step's failure for Settings, since the user may have left the form by the time that it fails. */
const signInStep =
  <Result>(step: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> =>
  (dispatch) => {
    dispatch(signInProblemSet(null));
    return dispatch(step).catch((error: unknown) => {
      dispatch(signInProblemSet(t("account.signInFailed", { reason: explain(error) })));
      throw error;
    });
  };

/** An account can reset the passcode, so whoever holds the device must not open its locked notes with one of their own. */
const guardLockedNotes =
  (uid: string): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(restoreAccount());
    // The account's other devices may have no biometrics, so locked notes need a passcode before they sync.
    const allowed = (await dispatch(hasLockedNotesWithoutPasscode()))
      ? await dispatch(choosePasscode())
      : uid === selectLastUid(getState()) || (await dispatch(passGateIfAnyLocked()));
    if (!allowed) throw new Refusal("account.lockedNotes");
  };

const enter =
  ({ account, token }: Grant): AppThunk =>
  async (dispatch) => {
    await dispatch(guardLockedNotes(account.uid));
    const { firebase, cloud } = await dispatch(openServer());
    await firebase.signInWithToken(cloud, token);
    await dispatch(setAccount(account));
    dispatch(noticeShown({ text: t("account.signedInAs", { address: account.address }) }));
  };

export const requestSignInCode = (address: string): AppThunk<Promise<SentCode>> =>
  signInStep(callServer("requestCode", { address, region: deviceRegion() }));

export const signInWithCode = (typed: TypedCode): AppThunk =>
  signInStep(async (dispatch) => dispatch(enter(await dispatch(callServer("redeemCode", typed)))));

/** Does nothing if the user backs out of the system's prompt. */
export const signInWithPasskey = (): AppThunk =>
  signInStep(async (dispatch) => {
    const { challengeId, options } = await dispatch(callServer("beginPasskeySignIn", null));
    const response = await presentPasskey(options);
    if (response) await dispatch(enter(await dispatch(callServer("redeemPasskey", { challengeId, response }))));
  });
