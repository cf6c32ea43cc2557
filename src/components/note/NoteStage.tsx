import { useIsFocused } from "expo-router";
import { useLayoutEffect } from "react";

import { useAppDispatch } from "@/hooks/store";
import { useIsWide } from "@/hooks/useIsWide";
import { noteCovered, noteLeft, noteStaged } from "@/store/editor/stage";
import { coveringNoteSet } from "@/store/openBoard/slice";

/** Has the editor show a note for as long as this is mounted in a route that is in front. */
export function NoteStage({ noteId, isNew }: { noteId: string; isNew: boolean }): null {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const wide = useIsWide();

  useLayoutEffect(() => {
    dispatch(focused ? noteStaged({ noteId, isNew }) : noteCovered(noteId));
  }, [dispatch, focused, noteId, isNew]);

  useLayoutEffect(() => () => void dispatch(noteLeft(noteId)), [dispatch, noteId]);

  useLayoutEffect(() => {
    // On a wide screen the editor is a panel, and the card stays visible next to it.
    if (wide) return;
    dispatch(coveringNoteSet(noteId));
    return () => void dispatch(coveringNoteSet(null));
  }, [dispatch, wide, noteId]);

  return null;
}
