import type { NotePart } from "@/domain/notes/bundle";
import type { RecordOf } from "@/domain/records";

import { useLibraryQuery } from "./useLibraryQuery";

/** A note's records of one type, oldest first and kept current. Undefined while they load. */
export function useNoteParts<T extends Exclude<NotePart, "noteTags">>(type: T, noteId: string): RecordOf<T>[] | undefined {
  return useLibraryQuery(
    `${noteId}/${type}`,
    async (reader) =>
      (await reader.children(type, [noteId])).sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1)),
    ({ types, faces }) => types.has(type) && faces.has(noteId)
  );
}
