import { sortBy, uniq } from "es-toolkit/array";

import type { NoteFace } from "@/domain/notes/face";
import type { Alarm } from "@/domain/records";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { changesAlarms, readActiveAlarms, readLiveFaces } from "@/libs/database/alarms";

/** A note's alarms, oldest first. */
export function useNoteAlarms(noteId: string): Alarm[] | undefined {
  return useLibraryQuery(
    `alarms/${noteId}`,
    async (reader) => sortBy(await reader.children("alarms", [noteId]), ["createdAt", "start"]),
    ({ types }) => types.has("alarms")
  );
}

export const useActiveAlarms = (): Alarm[] | undefined => useLibraryQuery("activeAlarms", readActiveAlarms, changesAlarms);

/** Those of `items` whose note is outside the Trash, each with its face. */
export function useWithFaces<Item>(
  items: readonly Item[],
  noteIdOf: (item: Item) => string | null
): (Item & { face: NoteFace })[] | undefined {
  const notes = uniq(items.map(noteIdOf))
    .sort()
    .map((noteId) => ({ noteId }));
  const faces = useLibraryQuery(
    notes.map(({ noteId }) => noteId).join(),
    (reader) => readLiveFaces(reader, notes),
    (commit) => notes.some(({ noteId }) => commit.types.has("boards") || commit.faces.has(noteId ?? ""))
  );
  return (
    faces &&
    items.flatMap((item) => {
      const face = faces.get(noteIdOf(item));
      return face ? [{ ...item, face }] : [];
    })
  );
}
