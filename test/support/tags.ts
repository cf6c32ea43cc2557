import { noteTagId } from "@/domain/records/types/tag";

/** `tagRecords({ food: ["a", "b"] })` gives the records of the tag "food" on the notes "a" and "b". */
export const tagRecords = (notesByTag) => ({
  tags: Object.keys(notesByTag).map((name) => ({ id: `tag-${name}`, name })),
  noteTags: Object.entries(notesByTag).flatMap(([name, noteIds]) =>
    noteIds.map((noteId) => ({ id: noteTagId(noteId, `tag-${name}`), noteId, tagId: `tag-${name}` }))
  ),
});
