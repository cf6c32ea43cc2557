import { partition } from "es-toolkit/array";
import type { ReactElement } from "react";

import { hashed, tagHolds, tagsAmong } from "@/domain/tags/tags";
import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectTagsById } from "@/store/tags/selectors";

import { Pill } from "../ui/Pill";

const SHOWN = 3;

/** A note's first tags, for the row of pills on its card. Those that hold one of a search's `terms` lead, marked. */
export function TagPills({ tagIds, terms = [] }: { tagIds: readonly string[]; terms?: readonly string[] }): ReactElement {
  const tags = tagsAmong(useAppSelector(selectTagsById), tagIds);
  const [found, others] = partition(tags, (tag) => terms.some(tagHolds(tag)));
  return (
    <>
      {[...found, ...others].slice(0, SHOWN).map((tag) => (
        <Pill key={tag.id} label={hashed(tag)} marked={found.includes(tag)} />
      ))}
      {tags.length > SHOWN && <Pill label={t("tags.more", { count: tags.length - SHOWN })} />}
    </>
  );
}

/** The pill for one of a note's tag records. After a merge the note may hold several of one tag, and the first draws it. */
export function TagPill({ id, among }: { id: string; among: readonly string[] }): ReactElement | null {
  const tag = useAppSelector(selectTagsById).get(id);
  return tag && among.find((other) => tag.ids.includes(other)) === id ? <Pill label={hashed(tag)} /> : null;
}
