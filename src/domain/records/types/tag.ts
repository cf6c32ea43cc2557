import * as v from "valibot";

import { declareRecord, id, type Declared } from "../declare";

export const tags = declareRecord({ content: { name: v.string() } });

/** Two devices that put one tag on one note write the same record. */
export const noteTagId = (noteId: string, tagId: string): string => `${noteId}_${tagId}`;

export const noteTags = declareRecord(
  { content: { noteId: id, tagId: id } },
  { parent: "noteId", refs: ["tagId"], copied: ({ noteId, tagId }) => ({ id: noteTagId(noteId, tagId) }) }
);

export type Tag = Declared<typeof tags>;
export type NoteTag = Declared<typeof noteTags>;
