import type { NoteTag, Tag } from "@/domain/records";
import { noteTagId } from "@/domain/records/types/tag";
import { fittedTagName, groupTags, tagKey, type TagGroup } from "@/domain/tags/tags";

import type { Reader } from "./reader";
import { selectJson } from "./sql";
import type { Transaction } from "./transaction";

export interface CountedTag extends TagGroup {
  notes: number;
}

/** Puts tags on notes by name, and makes those that are new. A blank name is left out and a long one is cut to fit. */
export async function tagNotes(
  tx: Transaction,
  wanted: readonly { noteId: string; names: readonly string[] }[]
): Promise<void> {
  const known = new Map(groupTags(await tx.all("tags")).map((tag) => [tagKey(tag.name), tag]));
  const noteIds = wanted.map(({ noteId }) => noteId);
  const held = new Set((await tx.children("noteTags", noteIds)).map(({ noteId, tagId }) => noteTagId(noteId, tagId)));
  const made: Tag[] = [];
  const links: NoteTag[] = [];

  function make(name: string): TagGroup {
    const id = tx.newId();
    const tag = { id, name, ids: [id] };
    made.push({ id, name });
    known.set(tagKey(name), tag);
    return tag;
  }

  for (const { noteId, names } of wanted) {
    for (const name of names.map(fittedTagName).filter(Boolean)) {
      const { id: tagId, ids } = known.get(tagKey(name)) ?? make(name);
      if (!ids.some((id) => held.has(noteTagId(noteId, id)))) links.push({ id: noteTagId(noteId, tagId), noteId, tagId });
    }
  }
  await tx.save("tags", made);
  await tx.save("noteTags", links);
}

/**
 * The tags in the order of their names, each with its count of notes that are neither locked nor in the Trash. A tag
 * that only locked notes carry is part of what they hide, and is left out.
 */
export async function readCountedTags(reader: Reader): Promise<CountedTag[]> {
  const tags = groupTags(await reader.all("tags"));
  const rows = await selectJson<[index: number, notes: number | null]>(
    reader,
    `SELECT json_array(tag.key, iif(min(locked), NULL, count(DISTINCT s.id) FILTER (
       WHERE NOT locked AND EXISTS (SELECT 1 FROM live_faces f WHERE f.id = s.id)))) AS json
     FROM json_each(?) tag CROSS JOIN json_each(tag.value) record
       CROSS JOIN tagged ON tag_id = record.value CROSS JOIN search_text s ON s.id = note_id
     GROUP BY tag.key`,
    JSON.stringify(tags.map(({ ids }) => ids))
  );
  const counts = new Map(rows);
  return tags.flatMap((tag, index) => (counts.get(index) === null ? [] : [{ ...tag, notes: counts.get(index) ?? 0 }]));
}
