import { titleOf } from "@/libs/i18n";
import { readUnsynced, type HeldOnlyHere } from "@/libs/sync/backlog";
import { emptyLibrary, forgetServer, giveLibrary } from "@/libs/sync/ownership";

import { searchesCleared } from "../device/slice";
import type { AppThunk } from "../root";
import { currentLink, startSyncing, stopSyncing } from "./link";

const removeFromDevice =
  (): AppThunk =>
  async (dispatch, _getState, { library, media }) => {
    const keys = await media.keys();
    await library.write("sync", emptyLibrary);
    dispatch(searchesCleared());
    for (const key of keys) await media.delete(key);
  };

/** What would be lost if the library were removed from this device. */
export const readHeldOnlyHere =
  (): AppThunk<Promise<HeldOnlyHere>> =>
  async (_dispatch, _getState, { library, media }) => {
    const keys = await media.keys();
    const held = await library.read((reader) => readUnsynced(reader, keys));
    return { ...held, titles: held.titles.map((title) => titleOf({ title })) };
  };

/** The user's answer about another account's notes: copy them into the one now signed in, or remove them from here. */
export const joinAccount =
  (choice: "copy" | "remove"): AppThunk =>
  async (dispatch, _getState, { library }) => {
    const link = dispatch(currentLink());
    if (!link) return;
    if (choice === "remove") await dispatch(removeFromDevice());
    else await library.write("sync", (tx) => giveLibrary(tx, link.uid));
    await dispatch(startSyncing(link));
  };

/** Ends sync. A library that is kept stays that account's, and carries on where it stopped when it signs in again. */
export const leaveAccount =
  (choice: "keep" | "remove", { deleted = false } = {}): AppThunk =>
  async (dispatch, _getState, { library }) => {
    dispatch(stopSyncing());
    if (choice === "remove") await dispatch(removeFromDevice());
    else if (deleted) await library.write("sync", forgetServer);
  };
