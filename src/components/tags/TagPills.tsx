import type { ReactElement } from "react";

import { hashed, tagsAmong } from "@/domain/tags/tags";
import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectTagsById } from "@/store/tags/selectors";

import { Pill } from "../ui/Pill";

const SHOWN = 3;

/** A note's first tags, for the row of pills on its card. */
export function TagPills({ tagIds }: { tagIds: readonly string[] }): ReactElement {
  const tags = tagsAmong(useAppSelector(selectTagsById), tagIds);
  return (
    <>
      {tags.slice(0, SHOWN).map((tag) => (
        <Pill key={tag.id} label={hashed(tag)} />
      ))}
      {tags.length > SHOWN && <Pill label={t("tags.more", { count: tags.length - SHOWN })} />}
    </>
  );
}
