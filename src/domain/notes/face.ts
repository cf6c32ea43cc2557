import { pick } from "es-toolkit/object";

import { parseBody } from "../body/document";
import type { Alarm, Attachment, LinkCard, LocationReminder, Note } from "../records";
import { visibleNote, type NoteBundle } from "./bundle";
import { previewLines, type PreviewLine } from "./preview";

/** The fields that a face takes as they are, and that nothing else in it depends on. */
export const PLAIN_FACE_FIELDS = ["boardId", "x", "y", "z", "pinned", "deletedAt", "conflictVersionId"] as const;

const SHOWN_FIELDS = [
  ...PLAIN_FACE_FIELDS,
  "id",
  "title",
  "width",
  "height",
  "bgType",
  "bgValue",
  "locked",
  "updatedAt",
] as const;

/** All that a card, a list row or a notification shows of a note. Pictures and drawings are loaded by their ids. */
export interface NoteFace extends Pick<Note, (typeof SHOWN_FIELDS)[number]> {
  lines: PreviewLine[];
  tagIds: string[];
  alarms: Alarm[];
  places: LocationReminder[];
  attachments: Pick<Attachment, "id" | "kind" | "name" | "durationSec">[];
  drawingIds: string[];
  link: LinkCard | null;
}

export function faceOf(bundle: NoteBundle): NoteFace {
  const { note, noteTags, alarms, locationReminders, attachments, drawings, linkCards } = visibleNote(bundle);
  return {
    ...pick(note, SHOWN_FIELDS),
    lines: previewLines(parseBody(note.body), { lines: 12, characters: 400 }),
    tagIds: noteTags.map(({ tagId }) => tagId),
    alarms,
    places: locationReminders,
    attachments: attachments.map((attachment) => pick(attachment, ["id", "kind", "name", "durationSec"])),
    drawingIds: drawings.map(({ id }) => id),
    link: linkCards[0] ?? null,
  };
}
