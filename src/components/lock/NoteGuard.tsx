import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { useFace } from "@/hooks/useFace";
import { titleOf } from "@/libs/i18n";
import { gatePassed, noteHidden, noteShown, selectGatePassed } from "@/store/lock/slice";

import { goBack } from "../navigation/goBack";
import { LockGate } from "./LockGate";

/** Mounts a screen's content only while its note may be seen. The gate stands in its place otherwise. */
export function NoteGuard({ noteId, children }: { noteId: string; children: ReactNode }): ReactNode {
  const face = useFace(noteId);
  const passed = useAppSelector((state) => selectGatePassed(state, noteId));
  const dispatch = useAppDispatch();
  const focused = useIsFocused();

  useEffect(() => {
    dispatch(noteShown(noteId));
    return () => void dispatch(noteHidden(noteId));
  }, [dispatch, noteId]);

  if (face === undefined) return null;
  if (!face?.locked || passed) return children;
  return (
    focused && (
      <LockGate
        title={titleOf(face)}
        color={face.bgValue}
        onDone={(done) => (done ? dispatch(gatePassed([noteId])) : goBack())}
      />
    )
  );
}
