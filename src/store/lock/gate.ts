import { onLeaveFront } from "@/libs/foreground";
import { t, titleOf } from "@/libs/i18n";

import type { AppThunk, Watcher } from "../root";
import { lockedAgain, promptSet, selectGatePassed, selectLockPrompt, type LockPrompt } from "./slice";

/** Shows a prompt, and says whether the user went through with it. */
export const promptFor =
  (kind: LockPrompt["kind"], title: string = t("lock.lockedNotes")): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    new Promise((resolve) => {
      selectLockPrompt(getState())?.settle(false);
      const settle = (done: boolean): void => {
        dispatch(promptSet(null));
        resolve(done);
      };
      dispatch(promptSet({ kind, title, settle }));
    });

export const passLockGate = (title?: string): AppThunk<Promise<boolean>> => promptFor("gate", title);

/** Shows the gate only if one of these notes is locked and not open on screen already. */
export const passLockGateFor =
  (noteIds: readonly string[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { library }) => {
    if (noteIds.length === 0) return true;
    const faces = await library.read((reader) => reader.faces(noteIds));
    const [first, ...others] = faces.filter(({ id, locked }) => locked && !selectGatePassed(getState(), id));
    return !first || dispatch(passLockGate(others.length === 0 ? titleOf(first) : undefined));
  };

export const watchLock: Watcher = (dispatch) => onLeaveFront(() => dispatch(lockedAgain()));
