import { t } from "@/libs/i18n";

import { reportFailure } from "../feedback/report";
import { noticeShown } from "../feedback/slice";
import type { AppThunk, Watcher } from "../root";
import { rememberAdFree, restoreAccount } from "./saved";
import { currentSession, whileSignedIn } from "./session";
import { endSession } from "./signOut";
import { selectAccount, signInProblemSet } from "./slice";

/** The server has ended the sign-in. Nobody here asked for that, so the notes stay. */
const loseSession =
  (uid: string, { deleted = false } = {}): AppThunk =>
  async (dispatch, getState) => {
    if (selectAccount(getState())?.uid !== uid) return;
    const text = t(deleted ? "account.deletedElsewhere" : "account.signInEnded");
    dispatch(signInProblemSet(text));
    dispatch(noticeShown({ text }));
    await dispatch(endSession("keep", { deleted }));
  };

const checkSavedAccount = (): AppThunk => async (dispatch, getState) => {
  await dispatch(restoreAccount());
  const account = selectAccount(getState());
  if (account && !(await dispatch(currentSession()))) await dispatch(loseSession(account.uid));
};

export const watchAccount: Watcher = (dispatch) => {
  const run = (step: AppThunk): void => void dispatch(step).catch((error: unknown) => dispatch(reportFailure(error)));
  run(checkSavedAccount());

  return dispatch(
    whileSignedIn(({ account: { uid }, cloud, firebase }) => {
      const stops = [
        firebase.onAuthStateChanged(cloud.auth, (user) => user || run(loseSession(uid))),
        firebase.watchUser(cloud, uid, (user) =>
          run(user ? rememberAdFree(uid, user.adFree) : loseSession(uid, { deleted: true }))
        ),
      ];
      return () => stops.forEach((stop) => stop());
    })
  );
};
