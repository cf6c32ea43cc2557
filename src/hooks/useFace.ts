import { useEffect, useState } from "react";

import type { NoteFace } from "@/domain/notes/face";
import { reportFailure } from "@/store/feedback/report";

import { useAppDispatch, useAppStore, useServices } from "./store";

/**
 * A note's face: undefined while it loads, null if there is no such note. It is there at once for a card of the open
 * board, and stays current under other screens too, as the lock depends on it.
 */
export function useFace(noteId: string): NoteFace | null | undefined {
  const { library } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [read, setRead] = useState<{ noteId: string; face: NoteFace | null }>();

  useEffect(() => {
    library
      .read(async (reader) => setRead({ noteId, face: (await reader.faces([noteId]))[0] ?? null }))
      .catch((error: unknown) => dispatch(reportFailure(error)));
    return library.subscribe(({ faces }) => faces.has(noteId) && setRead({ noteId, face: faces.get(noteId) ?? null }));
  }, [library, noteId, dispatch]);

  return read?.noteId === noteId ? read.face : store.getState().openBoard.faces.find(({ id }) => id === noteId);
}
