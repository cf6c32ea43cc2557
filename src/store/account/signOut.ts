import type { TypedCode } from "@/domain/account/contract";
import { Refusal } from "@/domain/refusal";
import { t } from "@/libs/i18n";

import { noticeShown } from "../feedback/slice";
import { passLockGate } from "../lock/gate";
import type { AppThunk } from "../root";
import { leaveAccount } from "../sync/account";
import { syncNow } from "../sync/link";
import { hasLockedNotesWithoutPasscode } from "./lockedNotes";
import { callServer, openServer } from "./server";
import { setAccount } from "./session";
import { signInProblemSet } from "./slice";

/** What becomes of the notes on this device. */
export type NotesChoice = "keep" | "remove";

/** Needs no network. */
export const endSession =
  (notes: NotesChoice, { deleted = false } = {}): AppThunk =>
  async (dispatch) => {
    const { firebase, cloud } = await dispatch(openServer());
    await dispatch(leaveAccount(notes, { deleted }));
    await dispatch(setAccount(null));
    await firebase.signOut(cloud.auth);
  };

export const signOut =
  (notes: NotesChoice): AppThunk =>
  async (dispatch) => {
    const needsGate = notes === "keep" && (await dispatch(hasLockedNotesWithoutPasscode()));
    if (needsGate && !(await dispatch(passLockGate()))) return;
    await dispatch(endSession(notes));
    dispatch(noticeShown({ text: t("account.signOut.done") }));
  };

export const deleteAccount =
  (typed: TypedCode, notes: NotesChoice): AppThunk =>
  async (dispatch) => {
    // What has not arrived here yet would go with the account.
    if (notes === "keep" && !(await dispatch(syncNow()))) throw new Refusal("account.delete.notAllHere");
    await dispatch(callServer("deleteAccount", typed));
    await dispatch(endSession(notes, { deleted: true }));
    // This device hears of the deletion like any other, but here it is no surprise.
    dispatch(signInProblemSet(null));
    dispatch(noticeShown({ text: t("account.delete.done") }));
  };
