import { useLayoutEffect, useState } from "react";

import { Refusal } from "@/domain/refusal";
import type { PageLink } from "@/editor/PageLink";
import { useAppDispatch } from "@/hooks/store";
import type { EditorSession, SessionView } from "@/store/editor/EditorSession";
import type { Stage } from "@/store/editor/stage";
import { visitNote } from "@/store/editor/visit";
import { reportFailure } from "@/store/feedback/report";

import { goToCanvas } from "../navigation/goBack";

export interface OpenEditor extends SessionView {
  session: EditorSession;
  page: PageLink;
}

/** Opens the staged note in the page. Undefined while there is none, or it is being read. */
export function useOpenEditor(page: PageLink, { noteId, isNew }: Stage): OpenEditor | undefined {
  const dispatch = useAppDispatch();
  const [editor, setEditor] = useState<OpenEditor>();

  useLayoutEffect(() => {
    if (!noteId) return;
    let wanted = true;

    function giveUp(reason?: unknown): void {
      if (!wanted) return;
      if (reason) dispatch(reportFailure(reason));
      goToCanvas();
    }

    const visit = dispatch(
      visitNote(page, noteId, isNew, (view) => {
        if (view.gone) giveUp(new Refusal("common.noteGone"));
        else if (wanted) setEditor((open) => open && { ...open, ...view });
      })
    );
    visit.opened.then((session) => {
      // A new note that is missing was dropped by a reload, and nobody misses it.
      if (!session) giveUp(!isNew && new Refusal("common.noteGone"));
      else if (wanted) setEditor({ ...session.view, session, page });
    }, giveUp);

    return () => {
      wanted = false;
      setEditor(undefined);
      void visit.leave();
    };
  }, [dispatch, page, noteId, isNew]);

  return editor?.note.id === noteId ? editor : undefined;
}
