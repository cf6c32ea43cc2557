import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";

import { differingGroups, keyOf, type Change, type Draft, type Entry } from "./entry";
import { declarationOf, parentIdOf, refIdsOf, type Fields, type RecordType } from "./registry";
import { stampDevice, type Author, type Stamp } from "./stamps";

/** The ids of the records that this one cannot be without. */
export function needsOf(type: RecordType, value: Fields | null): string[] {
  return [parentIdOf(type, value), ...refIdsOf(type, value)].filter((id) => id !== null);
}

const isDerived = (type: RecordType, group: string): boolean => declarationOf(type).derived?.includes(group) ?? false;

/** The ids of `seeds` and of all that they need, directly or not. */
function withNeeds(seeds: readonly Entry[], stored: readonly Entry[]): Set<string> {
  const byId = new Map(stored.map((entry) => [entry.id, entry]));
  const ids = new Set(seeds.map(({ id }) => id));
  for (const id of ids) {
    const entry = byId.get(id);
    if (entry) for (const needed of needsOf(entry.type, entry.value)) ids.add(needed);
  }
  return ids;
}

export interface RevertOptions {
  /** Moves created notes to the Trash instead of erasing them, even if they are unchanged. */
  keepNotes?: boolean;
}

/**
 * What to write in order to take `changes` back. `stored` holds the changed records as they are now, and all that
 * depends on those that the changes created.
 *
 * Whatever was changed since is left alone. A created record that has gained work of this device's goes to the Trash
 * instead of being erased, and one that has gained another device's work stays.
 */
export function revert(
  changes: readonly Change[],
  stored: readonly Entry[],
  author: Author,
  { keepNotes }: RevertOptions = {}
): Draft[] {
  const isMine = (stamp: Stamp | undefined): boolean => stamp !== undefined && stampDevice(stamp) === author.deviceId;
  const isAllMine = (entry: Entry): boolean =>
    Object.entries(entry.stamps).every(([group, stamp]) => isMine(stamp) || isDerived(entry.type, group));
  const changeOf = new Map(changes.map((change) => [keyOf(change), change]));

  const withEditsReverted = stored.map((entry) => {
    const { before, after } = (changeOf.get(keyOf(entry)) ?? {}) as { before?: Fields | null; after?: Fields | null };
    if (!before) return entry;
    if (!after) return !entry.value && isAllMine(entry) ? ({ ...entry, value: before } as Entry) : entry;
    const now: Fields | null = entry.value;
    if (!now) return entry;
    const fields = differingGroups(entry.type, before, after)
      .filter(
        ([group, changed]) =>
          isMine(entry.stamps[group]) && changed.every((field) => field === "updatedAt" || isEqual(now[field], after[field]))
      )
      .flatMap(([, changed]) => changed);
    return { ...entry, value: { ...now, ...pick(before, fields) } } as Entry;
  });

  const laterWork = withEditsReverted.filter((entry) => {
    const change = changeOf.get(keyOf(entry));
    if (!entry.value) return false;
    if (keepNotes && entry.type === "notes") return true;
    if (!change?.after || change.before) return true;
    return (
      !isAllMine(entry) ||
      differingGroups(entry.type, entry.value, change.after).some(([group]) => !isDerived(entry.type, group))
    );
  });
  const inUse = withNeeds(laterWork, withEditsReverted);
  const inUseElsewhere = withNeeds(
    laterWork.filter((entry) => !isAllMine(entry)),
    withEditsReverted
  );

  const created = withEditsReverted.filter((entry) => entry.value && changeOf.get(keyOf(entry))?.before === null);
  const createdIds = new Set(created.map(({ id }) => id));
  const parents = new Map(created.map(({ type, id, value }) => [id, parentIdOf(type, value) ?? ""]));
  /** The outermost created record around this one: the two stay or go together. */
  const outermost = (id: string): string => (createdIds.has(parents.get(id) ?? "") ? outermost(parents.get(id) ?? "") : id);
  const kept = withNeeds(
    created.filter(({ id }) => inUse.has(outermost(id))),
    created
  );

  return withEditsReverted
    .filter((entry) => changeOf.has(keyOf(entry)))
    .map(({ type, id, value }) => {
      if (!value || !createdIds.has(id)) return { type, id, value } as Draft;
      if (!kept.has(id)) return { type, id, value: null };
      const toTrash = "deletedAt" in value && outermost(id) === id && !inUseElsewhere.has(id);
      return { type, id, value: toTrash ? { ...value, deletedAt: value.deletedAt ?? author.now } : value } as Draft;
    });
}
