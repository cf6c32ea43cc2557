import { router } from "expo-router";

import { expectNote } from "@/store/editor/stage";
import { revealNote } from "@/store/openBoard/reveal";
import type { AppThunk } from "@/store/root";

/** Opens a note from a list or a reminder, with the canvas left on its card. The note's route asks for the lock. */
export const openNote =
  (noteId: string, { isNew = false } = {}): AppThunk =>
  async (dispatch) => {
    await dispatch(revealNote(noteId));
    dispatch(expectNote(noteId, isNew));
    router.navigate(`/note/${noteId}${isNew ? "?new=1" : ""}`);
  };
