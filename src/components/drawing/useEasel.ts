import { useEffect, useReducer, useState, type Dispatch } from "react";

import { easelAfter, easelWith, lifted, shapesIn, type Easel, type EaselAction } from "@/domain/drawing/easel";
import { parseShapes } from "@/domain/drawing/shapes";
import type { Drawing } from "@/domain/records";
import { useAppDispatch } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import { onLeaveFront } from "@/libs/foreground";
import { explain } from "@/libs/i18n";
import { startDrawing } from "@/store/drawing/session";
import { reportFailure } from "@/store/feedback/report";

interface OpenEasel {
  easel: Easel;
  send: Dispatch<EaselAction>;
  /** Why the latest strokes are not saved. */
  failure: string | undefined;
  /** Resolves with whether the drawing is now in the note. */
  finish(): Promise<boolean>;
}

/** A drawing that is saved after each stroke, and put into its note however the layer or the app is left. */
export function useEasel(noteId: string, drawing: Drawing | undefined): OpenEasel {
  const dispatch = useAppDispatch();
  const [easel, send] = useReducer(easelAfter, drawing?.shapes ?? "", (stored) => easelWith(parseShapes(stored)));
  const [session] = useState(() => dispatch(startDrawing(noteId, shapesIn(easel.slots), drawing?.id)));
  const [failure, setFailure] = useState<string>();
  const withStrokeInHand = useStableCallback(() => shapesIn(lifted(easel).slots));
  const outcomeOf = useStableCallback(async (saving: Promise<void>) => {
    const reason = await saving.then(() => undefined, explain);
    setFailure(reason);
    return reason === undefined;
  });
  const touched = easel.undo.length + easel.redo.length > 0;

  useEffect(() => {
    if (touched) void outcomeOf(session.keep(shapesIn(easel.slots)));
  }, [session, touched, easel.slots, outcomeOf]);

  useEffect(() => {
    const stop = onLeaveFront(() => void outcomeOf(session.store(withStrokeInHand())));
    return () => {
      stop();
      session.finish(withStrokeInHand()).catch((error: unknown) => dispatch(reportFailure(error)));
    };
  }, [session, dispatch, withStrokeInHand, outcomeOf]);

  return { easel, send, failure, finish: () => outcomeOf(session.finish(withStrokeInHand())) };
}
