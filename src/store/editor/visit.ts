import { Refusal } from "@/domain/refusal";
import type { PageLink } from "@/editor/PageLink";

import { attachmentsSettled } from "../attachments/attach";
import { reportFailure } from "../feedback/report";
import { noticeDismissed } from "../feedback/slice";
import { keepPendingVersions } from "../history/keep";
import type { AppThunk } from "../root";
import { stepRecorded, timelineEntered } from "../undo/slice";
import { getDrafts } from "./drafts";
import { EditorSession, type SessionView } from "./EditorSession";

export interface Visit {
  /** Undefined if there is no such note. */
  opened: Promise<EditorSession | undefined>;
  /** Resolves once all is stored. */
  leave(): Promise<void>;
}

/** When each page is free for the next note. Until then, what it says belongs to the note before. */
const vacated = new WeakMap<PageLink, Promise<unknown>>();

/** A step that the current notice offers to undo moves to the library's timeline. A locked note's notice is dismissed. */
const closeEditorTimeline =
  ({ isLocked }: { isLocked: boolean }): AppThunk<void> =>
  (dispatch, getState) => {
    const { feedback, undo } = getState();
    const offeredStep = undo.editor.undo.find(({ id }) => id === feedback.notice?.undoStepId);
    dispatch(timelineEntered("library"));
    if (offeredStep) dispatch(isLocked ? noticeDismissed() : stepRecorded({ timeline: "library", step: offeredStep }));
  };

/** Opens a note in the editor's page. */
export const visitNote =
  (page: PageLink, noteId: string, isNew: boolean, onView: (view: SessionView) => void): AppThunk<Visit> =>
  (dispatch, getState, services) => {
    const drafts = getDrafts(services);

    async function open(): Promise<EditorSession | undefined> {
      await vacated.get(page);
      const found = await drafts.open(noteId, isNew);
      if (!found) return undefined;
      dispatch(timelineEntered("editor"));
      return new EditorSession({ dispatch, getState, services, page }, found.draft, found.stored, onView);
    }
    const opened = open();

    async function vacate(): Promise<EditorSession | undefined> {
      const session = await opened.catch(() => undefined);
      await session?.end();
      dispatch(closeEditorTimeline({ isLocked: session?.view.note.locked ?? false }));
      return session;
    }

    async function leave(): Promise<void> {
      const vacating = vacate();
      vacated.set(page, vacating);
      const session = await vacating;
      if (!session) return;
      void session.draft.flush();
      await dispatch(attachmentsSettled(noteId));
      await drafts.close(noteId);
      if (session.draft.unsaved && session.draft.failure) throw new Refusal("editor.stillUnsaved");
      await dispatch(keepPendingVersions());
    }

    return { opened, leave: () => leave().catch((error: unknown) => void dispatch(reportFailure(error))) };
  };
