import type { NoteColor } from "@/constants/noteColors";
import { moved, tidied, withContents, type Placement } from "@/domain/canvas/arrange";
import { isCard, itemsAmong } from "@/domain/canvas/content";
import type { BoardPoint } from "@/domain/canvas/geometry";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";
import { selectContent } from "./content";
import { landed, landingStarted, selectionSet } from "./slice";

/** Moves or resizes cards and frames, as one undo step. It shows at once, and goes back if it cannot be stored. */
export const place =
  (placements: Placement[]): AppThunk =>
  (dispatch) => {
    const byId = new Map(placements.map((placement) => [placement.id, placement]));
    dispatch(landingStarted(placements));
    return dispatch(
      commit(
        async (tx) => {
          for (const type of ["notes", "frames"] as const)
            await tx.update(type, [...byId.keys()], ({ id }) => byId.get(id) ?? {});
        },
        { timeline: "library" }
      )
    ).finally(() => dispatch(landed()));
  };

export const moveItems =
  (ids: Iterable<string>, by: BoardPoint): AppThunk =>
  (dispatch, getState) => {
    const content = selectContent(getState());
    return dispatch(place(moved(withContents(content, new Set(ids)), by, content)));
  };

export const tidyCards =
  (ids: readonly string[]): AppThunk =>
  (dispatch, getState) =>
    dispatch(place(tidied(itemsAmong(selectContent(getState()), new Set(ids)).filter(isCard))));

export const fitToContent = (noteIds: readonly string[]): AppThunk =>
  commit((tx) => tx.update("notes", noteIds, { autoHeight: true }));

export const colorItems = (ids: readonly string[], color: NoteColor): AppThunk =>
  commit(async (tx) => {
    await tx.update("notes", ids, { bgType: "color", bgValue: color });
    await tx.update("frames", ids, { color });
  });

/** Notes go to the Trash. A frame goes at once and leaves its cards where they are. */
export const deleteItems =
  (ids: readonly string[]): AppThunk =>
  async (dispatch, getState) => {
    const items = itemsAmong(selectContent(getState()), new Set(ids));
    if (items.length === 0) return;
    const frameIds = items.filter((item) => !isCard(item)).map(({ id }) => id);
    const notes = items.length - frameIds.length;
    const notice =
      notes > 0 ? t("trash.notesTrashed", { count: notes }) : t("canvas.frame.deleted", { count: frameIds.length });
    await dispatch(
      commit(
        async (tx) => {
          await tx.update("notes", ids, { deletedAt: tx.now });
          await tx.erase("frames", frameIds);
        },
        { notice }
      )
    );
    dispatch(selectionSet(null));
  };
