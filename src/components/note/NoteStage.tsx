import { useIsFocused } from "expo-router";
import { useLayoutEffect } from "react";

import { useAppDispatch } from "@/hooks/store";
import { noteCovered, noteLeft, noteStaged } from "@/store/editor/stage";

/** Has the editor show a note for as long as this is mounted in a route that is in front. */
export function NoteStage({ noteId, isNew }: { noteId: string; isNew: boolean }): null {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();

  useLayoutEffect(() => {
    dispatch(focused ? noteStaged({ noteId, isNew }) : noteCovered(noteId));
  }, [dispatch, focused, noteId, isNew]);

  useLayoutEffect(() => () => void dispatch(noteLeft(noteId)), [dispatch, noteId]);

  return null;
}
