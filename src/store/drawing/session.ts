import { editBetween, type Shape } from "@/domain/drawing/shapes";
import { changesOf, type Change } from "@/domain/records";
import { coalesce } from "@/libs/async/coalesce";
import { storeEdit, type DrawingEdit } from "@/libs/database/drawings";

import type { AppThunk } from "../root";
import { stepRecorded } from "../undo/slice";
import { getStrokeJournal } from "./journal";

export interface DrawingSession {
  /** Makes the shapes safe from the app being stopped. Cheap enough for every stroke. */
  keep(shapes: readonly Shape[]): Promise<void>;
  /** Puts them into the note, for its card, its history and the other devices. */
  store(shapes: readonly Shape[]): Promise<void>;
  /** Stores them, and makes all that was drawn one step of the editor's undo. */
  finish(shapes: readonly Shape[]): Promise<void>;
}

/** Starts work on the drawing `drawingId`, which holds `opened`, or on a new one. */
export const startDrawing =
  (noteId: string, opened: readonly Shape[] = [], drawingId?: string): AppThunk<DrawingSession> =>
  (dispatch, getState, services) => {
    const { library, newId } = services;
    const sessionId = newId();
    const id = drawingId ?? newId();
    const timeline = getState().undo.active;
    let [stored, latest] = [opened, opened];
    let net: Change<"drawings"> | undefined;

    const unstored = (): DrawingEdit => ({ id, noteId, ...editBetween(stored, latest) });
    const writeJournal = (): Promise<boolean> => getStrokeJournal(services).setEdit(sessionId, unstored());

    const write = coalesce(async () => {
      const [shapes, edit] = [latest, unstored()];
      const { changes } = await library.write("user", (tx) => storeEdit(tx, edit));
      stored = shapes;
      for (const change of changesOf("drawings", changes)) net = { ...change, before: (net ?? change).before };
      await writeJournal();
    });

    async function keep(shapes: readonly Shape[]): Promise<void> {
      latest = shapes;
      // A first stroke is stored at once, or its note could be dropped as empty.
      if (!(await writeJournal()) || stored.length === 0) await write();
    }

    async function store(shapes: readonly Shape[]): Promise<void> {
      latest = shapes;
      await Promise.all([writeJournal(), write()]);
    }

    async function finish(shapes: readonly Shape[]): Promise<void> {
      await store(shapes);
      if (net && net.before?.shapes !== net.after?.shapes && getState().undo.active === timeline) {
        dispatch(stepRecorded({ timeline, step: { id: newId(), changes: [net] } }));
      }
      net = undefined;
    }

    return { keep, store, finish };
  };
