import { NOTE_PARTS } from "../notes/bundle";
import { differingGroups, keyOf, parentIdOf, type Change, type Entry, type RecordType } from "../records";
import type { NoteState } from "./snapshot";

const isPart = (type: RecordType): boolean => (NOTE_PARTS as readonly RecordType[]).includes(type);

const changesGroup = (change: Change, name: string): boolean =>
  change.type === "notes" &&
  Boolean(
    change.before && change.after && differingGroups("notes", change.before, change.after).some(([group]) => group === name)
  );

/**
 * The notes that a commit edited, each with its changed records as they were before. Making, moving or deleting a
 * note is no edit, and nor is tagging or colouring many at once.
 */
export function editedNotes(changes: readonly Change[]): [noteId: string, before: Entry[]][] {
  const byNote = new Map<string, Change[]>();
  for (const change of changes) {
    const { type, id, before, after } = change;
    const noteId = type === "notes" ? id : isPart(type) && parentIdOf(type, after ?? before);
    if (noteId) byNote.set(noteId, [...(byNote.get(noteId) ?? []), change]);
  }

  const isEdit = (change: Change): boolean =>
    changesGroup(change, "content") || (byNote.size === 1 && (isPart(change.type) || changesGroup(change, "background")));
  const makesOrErases = ({ type, before, after }: Change): boolean => type === "notes" && !(before && after);

  return [...byNote]
    .filter(([, own]) => own.some(isEdit) && !own.some(makesOrErases))
    .map(([noteId, own]) => [
      noteId,
      own.map(({ type, id, before, stampsBefore }) => ({ type, id, value: before, stamps: stampsBefore }) as Entry),
    ]);
}

/** The state of each note among `entries`. Where a record is listed twice, the later entry counts. */
export function statesOf(entries: readonly Entry[]): NoteState[] {
  const latest = [...new Map(entries.map((entry) => [keyOf(entry), entry])).values()];
  const states = new Map<string | null, NoteState>();
  for (const { type, id, value, stamps } of latest) {
    if (type === "notes" && value) states.set(id, { note: value, stamp: stamps.content ?? "", parts: [] });
  }
  for (const entry of latest) {
    if (isPart(entry.type)) states.get(parentIdOf(entry.type, entry.value))?.parts.push(entry as NoteState["parts"][number]);
  }
  return [...states.values()];
}
