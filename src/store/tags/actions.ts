import { Refusal } from "@/domain/refusal";
import { checkedTagName, groupTags, hashed, tagNamed, type TagGroup } from "@/domain/tags/tags";
import type { Transaction } from "@/libs/database";
import { tagNotes } from "@/libs/database/tags";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";
import { selectTags } from "./selectors";

/** A tag's records as they are now: another device may have added one since the user chose the tag. */
async function recordsOf(tx: Transaction, { id }: TagGroup): Promise<string[]> {
  const tag = groupTags(await tx.all("tags")).find(({ ids }) => ids.includes(id));
  if (!tag) throw new Refusal("tags.gone");
  return tag.ids;
}

export const addTag = (noteIds: readonly string[], typed: string): AppThunk =>
  commit(async (tx) => {
    const names = [checkedTagName(typed)];
    const notes = await tx.faces(noteIds);
    await tagNotes(
      tx,
      notes.map(({ id }) => ({ noteId: id, names }))
    );
  });

export const removeTag = (noteIds: readonly string[], tag: TagGroup): AppThunk =>
  commit(async (tx) => {
    const ids = await recordsOf(tx, tag);
    const links = (await tx.children("noteTags", noteIds)).filter(({ tagId }) => ids.includes(tagId));
    await tx.erase(
      "noteTags",
      links.map(({ id }) => id)
    );
  });

/** Taking another tag's name is all there is to a merge. No note is written, however many carry the tag. */
export const renameTag =
  (tag: TagGroup, typed: string): AppThunk =>
  async (dispatch, getState) => {
    const others = selectTags(getState()).filter(({ ids }) => !ids.includes(tag.id));
    const target = tagNamed(others, typed);
    const name = target?.name ?? checkedTagName(typed);
    if (name === tag.name) return;
    const notice = t(target ? "tags.merged" : "tags.renamed", { from: hashed(tag), to: hashed({ name }) });
    await dispatch(commit(async (tx) => tx.update("tags", await recordsOf(tx, tag), { name }), { notice }));
  };

export const deleteTag = (tag: TagGroup): AppThunk =>
  commit(async (tx) => tx.erase("tags", await recordsOf(tx, tag)), { notice: t("tags.deleted", { tag: hashed(tag) }) });
