import { useEffect, useState, type ComponentType, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { selectStage } from "@/store/editor/stage";
import { reportFailure } from "@/store/feedback/report";

import { goBack } from "../navigation/goBack";

/** Long enough for the first cards to be drawn. */
const WARM_UP_DELAY_MS = 400;

/**
 * Keeps one editor loaded above the routes, hidden until a note's route asks for it. Neither a WebView nor an iframe
 * can move to another parent without loading again, so it cannot live in the route itself.
 */
export function EditorHost(): ReactElement | null {
  const wanted = useAppSelector((state) => selectStage(state).noteId !== null);
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ NoteEditor: ComponentType }>();

  useEffect(() => {
    if (loaded) return;
    function giveUp(error: unknown): void {
      if (!wanted) return;
      dispatch(reportFailure(error));
      goBack();
    }
    const timer = setTimeout(() => import("./NoteEditor").then(setLoaded, giveUp), wanted ? 0 : WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [loaded, wanted, dispatch]);

  return loaded ? <loaded.NoteEditor /> : null;
}
