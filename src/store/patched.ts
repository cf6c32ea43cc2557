/**
 * A list with items replaced, added or (for null) removed by id. It is frozen, which also keeps Immer from walking
 * through thousands of items that did not change.
 */
export function patched<Item extends { id: string }>(
  list: readonly Item[],
  updates: Iterable<readonly [string, Item | null]>
): readonly Item[] {
  const pending = new Map(updates);
  if (pending.size === 0) return list;
  const next: Item[] = [];
  let changed = false;
  for (const item of list) {
    const update = pending.get(item.id);
    if (update !== null) next.push(update ?? item);
    if (update !== undefined) changed = pending.delete(item.id);
  }
  for (const added of pending.values()) if (added) next.push(added);
  return changed || next.length > list.length ? Object.freeze(next) : list;
}
