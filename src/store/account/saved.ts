import type { Reader } from "@/libs/database";

import type { AppThunk } from "../root";
import { accountKnown, selectAccount, type SavedAccount } from "./slice";

const KEY = "signedInAccount";
const NOBODY: SavedAccount = { account: null, adFree: false, lastUid: null };

const readSaved = async (reader: Reader): Promise<SavedAccount> => (await reader.deviceValue<SavedAccount>(KEY)) ?? NOBODY;

/** Resolves once the store knows who is signed in. */
export const restoreAccount =
  (): AppThunk =>
  async (dispatch, getState, { cloud, library }) => {
    const unknown = (): boolean => selectAccount(getState()) === undefined;
    if (!unknown()) return;
    const saved = cloud ? await library.read(readSaved) : NOBODY;
    if (unknown()) dispatch(accountKnown(saved));
  };

export const changeSavedAccount =
  (change: (saved: SavedAccount) => SavedAccount): AppThunk =>
  async (dispatch, _getState, { library }) => {
    const { result } = await library.write("upkeep", async (tx) => {
      const saved = change(await readSaved(tx));
      await tx.setDeviceValue(KEY, saved);
      return saved;
    });
    dispatch(accountKnown(result));
  };

/** Notes what the server said about an account, unless that one has been signed out meanwhile. */
export const rememberAdFree = (uid: string, adFree: boolean): AppThunk =>
  changeSavedAccount((saved) => (saved.account?.uid === uid ? { ...saved, adFree } : saved));
