import type { Note } from "@/domain/records";
import { t, titleOf } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";

/** Unpins a note from the Favourites list, where it then vanishes, so Undo is offered. */
export const removeFavourite = (note: Pick<Note, "id" | "title">): AppThunk =>
  commit((tx) => tx.update("notes", [note.id], { pinned: false }), {
    notice: t("search.favourites.unpinned", { title: titleOf(note) }),
  });
