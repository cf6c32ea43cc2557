import { isEqual } from "es-toolkit/predicate";

import { declarationOf, type Fields, type RecordOf, type RecordType } from "./registry";
import { ERASED, ERASED_LOCKED, nextStamp, type Author, type Stamps } from "./stamps";

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** A record with its type. A null `value` stands for a record that was erased. */
export type Draft<T extends RecordType = RecordType> = { [K in T]: { type: K; id: string; value: RecordOf<K> | null } }[T];

/** A record as it is stored and synced. With a null `value` it is a tombstone. */
export type Entry<T extends RecordType = RecordType> = {
  [K in T]: { type: K; id: string; value: RecordOf<K> | null; stamps: Stamps };
}[T];

/** What one commit did to one record. Null means that the record did not exist, or no longer does. */
export type Change<T extends RecordType = RecordType> = {
  [K in T]: {
    type: K;
    id: string;
    before: RecordOf<K> | null;
    after: RecordOf<K> | null;
    stamps: Stamps;
    stampsBefore: Stamps;
  };
}[T];

export const keyOf = ({ type, id }: RecordKey): string => `${type}/${id}`;

export const isTrashed = ({ value }: Pick<Entry, "value">): boolean =>
  value !== null && "deletedAt" in value && value.deletedAt !== null;

export const draftOf = <T extends RecordType>(type: T, value: RecordOf<T>): Draft => ({ type, id: value.id, value }) as Draft;

export const changesOf = <T extends RecordType>(type: T, changes: readonly Change[]): Change<T>[] =>
  changes.filter((change) => change.type === type) as Change<T>[];

/** The groups in which two copies of a record differ, each with the fields that differ. */
export function differingGroups(type: RecordType, one: Fields, other: Fields): [group: string, fields: string[]][] {
  return Object.entries(declarationOf(type).groups)
    .map(([group, fields]): [string, string[]] => [group, fields.filter((field) => !isEqual(one[field], other[field]))])
    .filter(([, fields]) => fields.length > 0);
}

/**
 * Stamps the groups in which `draft` differs from the stored entry, or gives null where nothing does.
 * With `fresh`, every group counts as changed.
 */
export function stamped(draft: Draft, stored: Entry | undefined, author: Author, fresh = false): Entry | null {
  const stamp = nextStamp(stored?.stamps ?? {}, author);
  if (!draft.value) {
    if (!stored?.value) return null;
    const wasLocked = stored.type === "notes" && stored.value.locked;
    return { ...draft, stamps: wasLocked ? { [ERASED]: stamp, [ERASED_LOCKED]: stamp } : { [ERASED]: stamp } };
  }

  const groups =
    stored?.value && !fresh
      ? differingGroups(draft.type, stored.value, draft.value).map(([group]) => group)
      : Object.keys(declarationOf(draft.type).groups);
  if (groups.length === 0) return null;

  const stamps = stored?.value ? { ...stored.stamps } : {};
  for (const group of groups) stamps[group] = stamp;
  return { ...draft, stamps };
}
