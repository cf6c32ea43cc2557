import { countBy, groupBy, uniq } from "es-toolkit/array";

import { tagsAmong, type TagGroup } from "@/domain/tags/tags";
import { useAppSelector } from "@/hooks/store";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { readCountedTags, type CountedTag } from "@/libs/database/tags";
import { selectTagsById } from "@/store/tags/selectors";

const COUNTED = ["tags", "noteTags", "notes", "boards"] as const;

export const useCountedTags = (): CountedTag[] | undefined =>
  useLibraryQuery("tags", readCountedTags, ({ types }) => COUNTED.some((type) => types.has(type)));

/** Counts how many notes carry each tag, given each note's tag records. */
export function countTags(byId: ReadonlyMap<string, TagGroup>, notes: readonly (readonly string[])[]): CountedTag[] {
  const counts = countBy(
    notes.flatMap((tagIds) => uniq(tagIds.map((id) => byId.get(id)?.id ?? ""))),
    (id) => id
  );
  return tagsAmong(byId, Object.keys(counts)).map((tag) => ({ ...tag, notes: counts[tag.id] ?? 0 }));
}

/** The tags on these notes, locked or not, with how many of them carry each. Only for use behind the Lock Gate. */
export function useTagsOn(noteIds: readonly string[]): CountedTag[] | undefined {
  const byId = useAppSelector(selectTagsById);
  const links = useLibraryQuery(
    noteIds.join(),
    (reader) => reader.children("noteTags", noteIds),
    ({ types }) => types.has("noteTags")
  );
  if (!links) return undefined;
  const perNote = Object.values(groupBy(links, ({ noteId }) => noteId));
  return countTags(
    byId,
    perNote.map((own) => own.map(({ tagId }) => tagId))
  );
}
