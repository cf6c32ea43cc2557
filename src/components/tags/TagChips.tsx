import { useState, type ReactElement } from "react";

import { hashed } from "@/domain/tags/tags";
import { t } from "@/libs/i18n";

import { Chip } from "../ui/Chip";
import { TagSheet } from "./TagSheet";
import { useTagsOn } from "./useTags";

/** The open note's tags, for the editor's row of chips. Each opens the Tags sheet. */
export function TagChips({ noteId }: { noteId: string }): ReactElement {
  const tags = useTagsOn([noteId]);
  const [editing, setEditing] = useState(false);
  return (
    <>
      {tags?.map((tag) => (
        <Chip
          key={tag.id}
          onNote
          label={hashed(tag)}
          aria-label={t("tags.edit", { tag: hashed(tag) })}
          onPress={() => setEditing(true)}
        />
      ))}
      {editing && <TagSheet noteIds={[noteId]} onClose={() => setEditing(false)} />}
    </>
  );
}
