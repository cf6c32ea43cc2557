import { editBetween, type Shape } from "@/domain/drawing/shapes";
import { changesOf, type Change } from "@/domain/records";
import { coalesce } from "@/libs/async/coalesce";
import { holdEdit, storeEdit } from "@/libs/database/drawings";

import type { AppThunk } from "../root";
import { stepRecorded } from "../undo/slice";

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
  (dispatch, getState, { library, newId }) => {
    const id = drawingId ?? newId();
    const timeline = getState().undo.active;
    let [stored, latest, storeWanted] = [opened, opened, false];
    let net: Change<"drawings"> | undefined;

    const write = coalesce(async () => {
      // A first stroke is stored at once, or its note could be dropped as empty.
      const [shapes, storing] = [latest, storeWanted || stored.length === 0];
      const edit = { id, noteId, ...editBetween(stored, shapes) };
      storeWanted = false;
      const { changes } = await library.write("user", (tx) => (storing ? storeEdit : holdEdit)(tx, edit));
      if (storing) stored = shapes;
      for (const change of changesOf("drawings", changes)) net = { ...change, before: (net ?? change).before };
    });

    function keep(shapes: readonly Shape[]): Promise<void> {
      latest = shapes;
      return write();
    }

    function store(shapes: readonly Shape[]): Promise<void> {
      storeWanted = true;
      return keep(shapes);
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
