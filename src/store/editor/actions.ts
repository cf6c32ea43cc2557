import type { Note } from "@/domain/records";
import { renewPartsStamp } from "@/libs/database/recover";

import { commit } from "../commit";
import type { AppThunk } from "../root";

export const setBackground = (noteId: string, background: Pick<Note, "bgType" | "bgValue">): AppThunk =>
  commit(async (tx) => {
    await tx.update("notes", [noteId], background);
    if (background.bgType === "photo") await renewPartsStamp(tx, [noteId]);
  });

/** Works from the stored zoom, so that quick presses each count. */
export const changeTextZoom = (noteId: string, next: (zoom: number) => number): AppThunk =>
  commit((tx) => tx.update("notes", [noteId], ({ textZoom }) => ({ textZoom: next(textZoom) })));
