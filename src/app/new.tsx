import { useEffect, type ReactElement } from "react";

import { writeNewNote } from "@/components/canvas/input/intents";
import { goToCanvas } from "@/components/navigation/goBack";
import { Ground } from "@/components/navigation/Ground";
import { useAction } from "@/hooks/store";

/** corkbell://new. It leaves the history at once, so that neither Back nor a reload makes a second note. */
export default function NewNoteRoute(): ReactElement {
  const act = useAction();
  useEffect(() => {
    goToCanvas();
    void act(writeNewNote());
  }, [act]);
  return <Ground />;
}
