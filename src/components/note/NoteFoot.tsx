import { memo, type ReactElement } from "react";

import { NoteAttachments } from "../attachments/NoteAttachments";
import { NoteDrawings } from "../drawing/NoteDrawings";
import { NoteLinks } from "../links/NoteLinks";

/** What stands under a note's text. */
export const NoteFoot = memo(function NoteFoot({ noteId }: { noteId: string }): ReactElement {
  return (
    <>
      <NoteDrawings noteId={noteId} />
      <NoteAttachments noteId={noteId} />
      <NoteLinks noteId={noteId} />
    </>
  );
});
