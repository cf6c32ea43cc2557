import type { ReactElement } from "react";

import { faultKindOf } from "@/libs/database";
import { t } from "@/libs/i18n";

import { AlarmChips } from "../alarms/AlarmChips";
import { ConflictBanner } from "../history/ConflictBanner";
import { PlaceChips } from "../places/PlaceChips";
import { TagChips } from "../tags/TagChips";
import { Banner } from "../ui/Banner";
import { ChipRow } from "../ui/ChipRow";
import { TitleField } from "./TitleField";
import type { OpenEditor } from "./useOpenEditor";

/** What stands above a note's text. */
export function NoteHead({ editor, isNew }: { editor: OpenEditor; isNew: boolean }): ReactElement {
  const { id, conflictVersionId } = editor.note;
  return (
    <>
      <TitleField editor={editor} autoFocus={isNew} />
      <ConflictBanner noteId={id} versionId={conflictVersionId} />
      <ChipRow>
        <AlarmChips noteId={id} />
        <PlaceChips noteId={id} />
        <TagChips noteId={id} />
      </ChipRow>
    </>
  );
}

/** What the writer has to know wherever in the note they are. */
export function NoteWarning({ editor: { note, saveFailure } }: { editor: OpenEditor }): ReactElement | null {
  if (saveFailure)
    return <Banner warning message={t(faultKindOf(saveFailure) === "full" ? "editor.diskFull" : "editor.notSaved")} />;
  return note.deletedAt === null ? null : <Banner message={t("editor.inTrash")} />;
}
