import { LIMITS } from "../limits";
import { checkedName, firstCharacters, tidyName } from "../names";
import type { Tag } from "../records";
import { fold } from "../search/fold";

/**
 * A tag as the user knows it: every tag record of one name, whatever its case. Records are never folded into one
 * another, so devices agree with no help from sync, and a note tagged offline keeps its tag through any merge.
 */
export interface TagGroup extends Tag {
  ids: string[];
}

/** Drops a leading "#" and all that shows nothing around it. The "#" of a keycap emoji is followed by a mark, and stays. */
const withoutHash = (typed: string): string => typed.replace(/^(?:[\s\p{Cf}\p{Cc}]|[#＃](?!\p{M}))+/u, "");

export const hashed = ({ name }: Pick<Tag, "name">): string => `#${name}`;

/** The name to store for what was typed. Refuses a blank or long one. */
export const checkedTagName = (typed: string): string => checkedName(withoutHash(typed), LIMITS.tagNameLength);

/** The name for another app's label, cut to fit. It is empty where the label shows nothing. */
export const fittedTagName = (label: string): string =>
  firstCharacters(tidyName(withoutHash(label)), LIMITS.tagNameLength).trimEnd();

/** Equal for names that differ only in case. Going by way of capitals joins ß with ss, and ς with σ. */
export const tagKey = (name: string): string => name.toLowerCase().replaceAll("i\u0307", "i").toUpperCase().normalize("NFC");

const byName = (a: Tag, b: Tag): number => a.name.localeCompare(b.name);

/** The tags in the order of their names. Each has the id and spelling of its record with the least id. */
export function groupTags(records: readonly Tag[]): TagGroup[] {
  const groups = new Map<string, TagGroup>();
  for (const { id, name } of [...records].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const group = groups.get(tagKey(name));
    if (group) group.ids.push(id);
    else groups.set(tagKey(name), { id, name, ids: [id] });
  }
  return [...groups.values()].sort(byName);
}

export function tagNamed<Item extends Tag>(tags: readonly Item[], typed: string): Item | undefined {
  const key = tagKey(tidyName(withoutHash(typed)));
  return tags.find(({ name }) => tagKey(name) === key);
}

/** The tags that hold what was typed, with those that start with it first. */
export function tagsLike<Item extends Tag>(tags: readonly Item[], typed: string): Item[] {
  const part = fold(tidyName(withoutHash(typed)));
  const places = tags.map(({ name }) => fold(name).indexOf(part));
  return [...tags.filter((_, index) => places[index] === 0), ...tags.filter((_, index) => Number(places[index]) > 0)];
}

/** The tags that these records stand for, each once. One that has not arrived yet, or was deleted, is left out. */
export function tagsAmong(byId: ReadonlyMap<string, TagGroup>, tagIds: readonly string[]): TagGroup[] {
  return [...new Set(tagIds.flatMap((id) => byId.get(id) ?? []))].sort(byName);
}

/** Tells whether a search's term is in a tag's name. The name is also found as it is shown, after its "#". */
export function tagHolds(tag: Tag): (term: string) => boolean {
  const shown = fold(hashed(tag));
  return (term) => shown.includes(term, term === "#" ? 1 : 0);
}
