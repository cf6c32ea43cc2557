import { weakMapMemoize } from "@reduxjs/toolkit";

import type { Account } from "@/domain/account/contract";
import { coalesce } from "@/libs/async/coalesce";
import { onEnterFront } from "@/libs/foreground";

import { reportFailure } from "../feedback/report";
import type { AppThunk, Watcher } from "../root";
import type { Services } from "../services";
import { changeSavedAccount, restoreAccount } from "./saved";
import { openServer, type Server } from "./server";
import { selectAccount } from "./slice";

export interface Session extends Server {
  account: Account;
}

type Followers = Set<() => Promise<unknown>>;

const getFollowers = weakMapMemoize((_services: Services): Followers => new Set());

/** Null when signed out, and then it loads no Firebase code. It needs no watcher, so background tasks use it too. */
export const currentSession = (): AppThunk<Promise<Session | null>> => async (dispatch, getState) => {
  await dispatch(restoreAccount());
  if (!selectAccount(getState())) return null;
  const server = await dispatch(openServer());
  await server.cloud.auth.authStateReady();
  const account = selectAccount(getState());
  return account && account.uid === server.cloud.auth.currentUser?.uid ? { ...server, account } : null;
};

/** Runs `start` at launch and at each sign-in, and the function that it gives at each sign-out. */
export const whileSignedIn =
  (start: (session: Session) => () => unknown): Watcher =>
  (dispatch, _getState, services) => {
    const followers = getFollowers(services);
    let running: { uid: string; stop: () => unknown } | null = null;

    const catchUp = coalesce(async () => {
      const session = followers.has(follow) ? await dispatch(currentSession()) : null;
      if (session?.account.uid === running?.uid) return;
      await running?.stop();
      running = session && { uid: session.account.uid, stop: start(session) };
    });
    const follow = (): Promise<unknown> => catchUp().catch((error: unknown) => dispatch(reportFailure(error)));

    followers.add(follow);
    void follow();
    // In a browser, Firebase's code may have failed to load at launch.
    const stopRetrying = onEnterFront(follow);
    return () => {
      stopRetrying();
      followers.delete(follow);
      void follow();
    };
  };

/** Records who is signed in, and resolves once all that follows the session has started or stopped. */
export const setAccount =
  (account: Account | null): AppThunk =>
  async (dispatch, _getState, services) => {
    await dispatch(changeSavedAccount(({ lastUid }) => ({ account, adFree: false, lastUid: account?.uid ?? lastUid })));
    await Promise.all([...getFollowers(services)].map((follow) => follow()));
  };
