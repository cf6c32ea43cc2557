import type { Board } from "@/domain/records";
import { noteFor } from "@/domain/share/item";
import { t } from "@/libs/i18n";

import { addAttachments } from "../attachments/attach";
import { commit } from "../commit";
import { createLinkCard, fillLinkCard } from "../links/actions";
import { placeNewNote } from "../notes/actions";
import { revealNote } from "../openBoard/reveal";
import type { AppThunk } from "../root";
import { itemHidden, takeFromInbox } from "./inbox";

/** Makes a new note of a waiting item. Doing it again does nothing. */
export const saveShare =
  (id: string, board: Pick<Board, "id" | "name">): AppThunk =>
  async (dispatch, getState) => {
    const saved = await dispatch(
      commit(
        async (tx) => {
          const item = await takeFromInbox(tx, id);
          if (!item) return undefined;
          const note = await placeNewNote(tx, getState(), { boardId: board.id, ...noteFor(item) });
          await addAttachments(tx, note.id, item.files);
          const cards = [];
          for (const url of item.links) cards.push(await createLinkCard(tx, note.id, url));
          return { note, cards };
        },
        { timeline: "library", notice: t("share.saved", { board: board.name }) }
      )
    );
    dispatch(itemHidden(id));
    if (!saved) return;
    for (const card of saved.cards) void dispatch(fillLinkCard(card));
    await dispatch(revealNote(saved.note.id));
  };
