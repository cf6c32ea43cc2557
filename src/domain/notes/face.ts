import { pick } from "es-toolkit/object";

import { TYPE } from "@/constants/theme";

import { parseBody } from "../body/document";
import { layOutCard } from "../canvas/cardLayout";
import { clamp } from "../canvas/geometry";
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
  "autoHeight",
  "bgType",
  "bgValue",
  "locked",
  "updatedAt",
] as const;

/**
 * All that a card, a list row or a notification shows of a note. Pictures and drawings are loaded by their ids.
 * `height` is the height as drawn, also where the card fits its content.
 */
export interface NoteFace extends Pick<Note, (typeof SHOWN_FIELDS)[number]> {
  lines: PreviewLine[];
  tagIds: string[];
  alarms: Alarm[];
  places: LocationReminder[];
  attachments: Pick<Attachment, "id" | "kind" | "name" | "durationSec">[];
  drawingIds: string[];
  link: LinkCard | null;
}

/** A card that was made larger has room for more of its note. */
function roomOn({ width, height, autoHeight }: Note): { lines: number; characters: number } {
  const lines = autoHeight ? 12 : clamp(Math.ceil(height / TYPE.small.lineHeight), 12, 120);
  return { lines, characters: clamp(Math.ceil((lines * width) / 6), 400, 6000) };
}

export function faceOf(bundle: NoteBundle): NoteFace {
  const { note, noteTags, alarms, locationReminders, attachments, drawings, linkCards } = visibleNote(bundle);
  const face = {
    ...pick(note, SHOWN_FIELDS),
    lines: previewLines(parseBody(note.body), roomOn(note)),
    tagIds: noteTags.map(({ tagId }) => tagId),
    alarms,
    places: locationReminders,
    attachments: attachments.map((attachment) => pick(attachment, ["id", "kind", "name", "durationSec"])),
    drawingIds: drawings.map(({ id }) => id),
    link: linkCards[0] ?? null,
  };
  return note.autoHeight ? { ...face, height: layOutCard(face).height } : face;
}
