import { differenceBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";

import { LIMITS } from "../limits";
import type { NoteBundle, NotePart } from "../notes/bundle";
import { declarationOf, draftOf, type Draft, type Fields } from "../records";

const CONTENT = ["attachments", "drawings", "linkCards", "noteTags"] as const;

export interface RestoreOptions {
  /** Keeps the parts that the version lacks. A conflict's losing copy is stored before the parts from its device arrive. */
  keepAddedParts?: boolean;
}

const onlyIn = (one: NoteBundle, other: NoteBundle, type: NotePart): Fields[] =>
  differenceBy<Fields, Fields>(one[type], other[type], ({ id }) => id);

/**
 * What to write so that a note holds what a version of it held. Its place, pin and lock stay. So do its reminders,
 * as going back to older words must not silence one; those removed since come back switched off.
 */
export function restored(
  current: NoteBundle,
  version: NoteBundle,
  now: number,
  { keepAddedParts }: RestoreOptions = {}
): Draft[] {
  const reminders = (type: NotePart, room: number): Draft[] =>
    onlyIn(version, current, type)
      .slice(0, Math.max(0, room))
      .map((value) => ({ type, id: value.id, value: { ...value, ...declarationOf(type).copied?.(value) } }) as Draft);

  // A restore is an edit even where the words are the same, so the time must differ.
  const updatedAt = now === current.note.updatedAt ? now + 1 : now;
  return [
    draftOf("notes", { ...current.note, ...pick(version.note, ["title", "body", "bgType", "bgValue"]), updatedAt }),
    ...CONTENT.flatMap((type) => [
      ...(keepAddedParts ? [] : onlyIn(current, version, type)).map(({ id }) => ({ type, id, value: null })),
      ...version[type].map((value) => draftOf(type, value)),
    ]),
    ...reminders("alarms", LIMITS.alarmsPerNote - current.alarms.length),
    ...reminders("locationReminders", Infinity),
  ];
}
