import { DEFAULT_NOTE_COLOR } from "@/constants/noteColors";

import type { Note } from "../records";

export const NEW_CARD_SIZE = { width: 172, height: 120 };

/** A note with every field that is not given at its default. */
export function newNote(fields: Pick<Note, "id" | "boardId"> & Partial<Note>, now: number): Note {
  return {
    title: "",
    body: "",
    createdAt: now,
    updatedAt: now,
    x: 0,
    y: 0,
    ...NEW_CARD_SIZE,
    z: now,
    autoHeight: true,
    bgType: "color",
    bgValue: DEFAULT_NOTE_COLOR,
    deletedAt: null,
    pinned: false,
    locked: false,
    textZoom: 100,
    conflictVersionId: null,
    ...fields,
  };
}
