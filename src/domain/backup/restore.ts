import { pick } from "es-toolkit/object";

import {
  declarationOf,
  differingGroups,
  nextStamp,
  parentIdOf,
  stamped,
  stampTime,
  type Author,
  type Draft,
  type Entry,
  type Fields,
  type RecordType,
} from "../records";
import { needsOf } from "../records/revert";
import { hasExpired } from "../trash";
import type { RestoreMode } from "./choices";
import type { Saved } from "./format";

export interface Restoring {
  mode: RestoreMode;
  author: Author;
  /** Stands for a device in the stamps that this one restore makes. */
  restoreId: string;
}

/** The file's value, but that it neither lifts a lock nor lets the next purge of the Trash take what was just restored. */
function safeValue({ value }: Saved, here: Fields | null | undefined, now: number): Fields {
  const safe: Fields = here?.locked ? { ...value, locked: true } : value;
  const { deletedAt } = safe;
  if (typeof deletedAt !== "number") return safe;
  const since = here ? Number(here.deletedAt ?? now) : deletedAt;
  return { ...safe, deletedAt: hasExpired(since, now) ? now : since };
}

/** A change made now, and later than the file's copy whatever the clocks say. */
function asNewEdit(saved: Saved, stored: Entry | undefined, author: Author): Entry | null {
  const draft = { type: saved.type, id: saved.id, value: safeValue(saved, stored?.value, author.now) } as Draft;
  const entry = stamped(draft, stored, { ...author, now: stampTime(nextStamp(saved.stamps, author)) }, true);
  const previousLockStamp = stored?.stamps.lock ?? saved.stamps.lock;
  if (entry?.type !== "notes" || entry.value?.locked || !previousLockStamp) return entry;
  // An unlocked note keeps its `lock` stamp, so that a lock which this device has not pulled yet still wins.
  return { ...entry, stamps: { ...entry.stamps, lock: previousLockStamp } };
}

/**
 * No server has seen these stamps, so the record outlives a deletion that this device has yet to hear of. They keep
 * their times, so a later edit in the account or in another backup still wins.
 */
function asArrival(saved: Saved, { author, restoreId }: Restoring): Entry {
  const groups = Object.keys({ ...declarationOf(saved.type).groups, ...saved.stamps });
  const renewed = (group: string): string => nextStamp({}, { deviceId: restoreId, now: stampTime(saved.stamps[group] ?? "0") });
  const stamps = Object.fromEntries(groups.map((group) => [group, renewed(group)]));
  return { ...saved, value: safeValue(saved, null, author.now), stamps } as Entry;
}

/** The later stamp takes each group, but nothing is unlocked, and what either side has out of the Trash is out of it. */
function newerOf(saved: Saved, stored: Saved, author: Author): Entry | null {
  const isExempt = (group: string): boolean => group === "trash" || (group === "lock" && stored.value.locked === true);
  let merged = stored;
  for (const [group, fields] of differingGroups(saved.type, saved.value, stored.value)) {
    const stamp = saved.stamps[group] ?? "";
    if (isExempt(group) || stamp <= (stored.stamps[group] ?? "")) continue;
    const value = { ...merged.value, ...pick(saved.value as Fields, fields) };
    merged = { ...merged, value, stamps: { ...merged.stamps, [group]: stamp } } as Saved;
  }
  const leavesTrash = saved.value.deletedAt === null && stored.value.deletedAt !== null;
  if (leavesTrash) return stamped({ ...merged, value: { ...merged.value, deletedAt: null } } as Draft, merged, author);
  return merged === stored ? null : merged;
}

/** What to store for one of the file's records, or null to leave what is here. */
export function restoredEntry(saved: Saved, stored: Entry | undefined, restoring: Restoring): Entry | null {
  if (stored?.value && declarationOf(saved.type).archive) return null;
  if (restoring.mode === "replace" || stored?.value === null) return asNewEdit(saved, stored, restoring.author);
  return stored ? newerOf(saved, stored as Saved, restoring.author) : asArrival(saved, restoring);
}

/**
 * What Replace does to a record that the file lacks. Call it for holders first: `setAside` gathers the ids of what
 * stays whole, in the Trash or out of it.
 */
export function withoutPlaceInFile({ type, id, value }: Saved, setAside: Set<string>, now: number): Draft | null {
  const goesAlong = [id, ...needsOf(type, value)].some((needed) => setAside.has(needed));
  if (!goesAlong && !("deletedAt" in value)) return declarationOf(type).parent ? { type, id, value: null } : null;
  setAside.add(id);
  return goesAlong ? null : ({ type, id, value: { ...value, deletedAt: value.deletedAt ?? now } } as Draft);
}

/** The note that a record is, or is a part of. */
export function noteIdOf(type: RecordType, value: Fields | null): string | null {
  if (type === "notes") return value?.id ?? null;
  return declarationOf(type).parent === "noteId" ? parentIdOf(type, value) : null;
}

/** Whether two copies of a note or of its part differ in something that a version keeps. */
export function differInHistory(type: RecordType, one: Fields, other: Fields): boolean {
  const { derived = [], archive } = declarationOf(type);
  const counts = (group: string): boolean =>
    type === "notes" ? group === "content" || group === "background" : !derived.includes(group);
  return !archive && differingGroups(type, one, other).some(([group]) => counts(group));
}
