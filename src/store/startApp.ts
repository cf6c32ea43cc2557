import { configureStore, type Store } from "@reduxjs/toolkit";
import { getStoredState, persistReducer, persistStore } from "redux-persist";

import { changesOf } from "@/domain/records";
import type { Adapters } from "@/libs/adapters/types";
import { openLibrary, type Library } from "@/libs/database";

import { committed } from "./committed";
import { boardsForgotten } from "./device/slice";
import { loadCurrentBoard } from "./openBoard/load";
import { RESIDENT_TYPES, residentsLoaded, type ResidentState } from "./resident/slice";
import { rootReducer, type AppDispatch, type RootState } from "./root";
import type { Services } from "./services";

export interface App {
  store: Omit<Store<RootState>, "dispatch"> & { dispatch: AppDispatch };
  services: Services;
}

/** Loads what the store holds of the library, and keeps it in step with every commit from then on. */
async function mirror(library: Library, dispatch: AppDispatch): Promise<void> {
  await library.read(async (reader) => {
    const lists = [];
    for (const type of RESIDENT_TYPES) lists.push([type, await reader.all(type)]);
    dispatch(residentsLoaded(Object.fromEntries(lists) as ResidentState));
  });
  library.subscribe((commit) => {
    dispatch(committed(commit));
    if (!commit.types.has("boards")) return;
    const erased = changesOf("boards", commit.changes).filter(({ after }) => !after);
    // A board whose creation was undone stays in the history, so that redoing it opens it again.
    if (erased.length > 0 && commit.origin !== "undo") dispatch(boardsForgotten(erased.map(({ id }) => id)));
    void dispatch(loadCurrentBoard());
  });
  await dispatch(loadCurrentBoard());
}

/** Opens the library and builds the store. It needs no React tree, so background tasks use it too. */
export async function startApp(adapters: Adapters): Promise<App> {
  // redux-persist would take a failed read for an empty state and write that back, so the read comes first.
  const persistence = { key: "corkbell", storage: adapters.keyValues, whitelist: ["device"], timeout: 0 };
  const saved = await getStoredState(persistence);

  const library = await openLibrary(await adapters.openDatabase(), adapters);
  const services = { ...adapters, library };
  const store = configureStore({
    reducer: persistReducer({ ...persistence, getStoredState: () => Promise.resolve(saved as never) }, rootReducer),
    middleware: (defaults) => defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  await mirror(library, store.dispatch).catch(async (error: unknown) => {
    await library.close();
    throw error;
  });
  return { store: store as unknown as App["store"], services };
}
