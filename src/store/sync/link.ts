import type { Library } from "@/libs/database";
import type { SyncEngine } from "@/libs/sync/engine";
import { claimLibrary } from "@/libs/sync/ownership";

import type { AppThunk } from "../root";
import { libraryChoiceNeeded, syncReset } from "./slice";

/** What ties a library to the account that is signed in. */
export interface Link {
  uid: string;
  startEngine(): Promise<SyncEngine>;
  engine?: SyncEngine;
}

const links = new WeakMap<Library, Link>();

export const currentLink =
  (): AppThunk<Link | undefined> =>
  (_dispatch, _getState, { library }) =>
    links.get(library);

export const stopSyncing =
  (): AppThunk<void> =>
  (dispatch, _getState, { library }) => {
    links.get(library)?.engine?.stop();
    links.delete(library);
    dispatch(syncReset());
  };

/** Starts to sync, unless the library holds another account's notes. */
export const startSyncing =
  ({ uid, startEngine }: Link): AppThunk =>
  async (dispatch, _getState, { library }) => {
    dispatch(stopSyncing());
    const link: Link = { uid, startEngine };
    const isCurrent = (): boolean => links.get(library) === link;
    links.set(library, link);

    const { result: claimed } = await library.write("sync", (tx) => claimLibrary(tx, uid));
    if (!isCurrent()) return;
    if (!claimed) return void dispatch(libraryChoiceNeeded());
    link.engine = await startEngine();
    if (!isCurrent()) link.engine.stop();
  };

/** Runs a whole round now: records, versions and files. False if it did not get through, or nobody is signed in. */
export const syncNow = (): AppThunk<Promise<boolean>> => async (dispatch) =>
  dispatch(currentLink())?.engine?.syncNow() ?? false;

/** Fetches the versions of a note, or of all notes, ahead of their turn. Offline, what is here has to do. */
export const fetchVersions =
  (noteId?: string): AppThunk =>
  async (dispatch) =>
    dispatch(currentLink())
      ?.engine?.fetchVersions(noteId)
      .catch(() => undefined);
