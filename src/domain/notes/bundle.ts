import { DEFAULT_NOTE_COLOR } from "@/constants/noteColors";

import type { Note, RecordOf } from "../records";

/** The record types that are part of a note, history aside. */
export const NOTE_PARTS = ["noteTags", "alarms", "locationReminders", "attachments", "drawings", "linkCards"] as const;
export type NotePart = (typeof NOTE_PARTS)[number];

/** A note with all that it holds. */
export type NoteBundle = { note: Note } & { [T in NotePart]: RecordOf<T>[] };

export function bareBundle(note: Note): NoteBundle {
  return { note, noteTags: [], alarms: [], locationReminders: [], attachments: [], drawings: [], linkCards: [] };
}

/**
 * What may be shown of a note. This is the one function that knows about the lock: cards, search, notifications and
 * exports all start from it. A locked note keeps its title and its place, and nothing that it holds.
 */
export function visibleNote(bundle: NoteBundle, { gatePassed = false } = {}): NoteBundle {
  const { note } = bundle;
  if (!note.locked || gatePassed) return bundle;
  return bareBundle({
    ...note,
    body: "",
    bgType: "color",
    bgValue: note.bgType === "color" ? note.bgValue : DEFAULT_NOTE_COLOR,
  });
}
