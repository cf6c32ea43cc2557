import type { Transaction } from "@/libs/database";
import { readTrash, type TrashItem } from "@/libs/database/trash";
import { t, titleOf } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";

export const trashNotes = (ids: readonly string[]): AppThunk =>
  commit((tx) => tx.update("notes", ids, { deletedAt: tx.now }), {
    timeline: "library",
    notice: t("trash.notesTrashed", { count: ids.length }),
  });

/** Brings an item back. A note goes onto `boardId` where one is given, and that board leaves the Trash with it. */
export const restoreFromTrash = (item: Pick<TrashItem, "type" | "id" | "title">, boardId?: string): AppThunk =>
  commit(
    async (tx) => {
      await tx.update(item.type, [item.id], { deletedAt: null, ...(boardId && { boardId }) });
      if (boardId) await tx.update("boards", [boardId], { deletedAt: null });
    },
    { notice: t("trash.restored", { name: titleOf(item) }) }
  );

/**
 * Erases those of the Trash's items that `doomed` picks. They are read in the same transaction, so an item that
 * another device has just restored is safe.
 */
export async function eraseFromTrash(tx: Transaction, doomed: (item: TrashItem) => boolean): Promise<void> {
  const items = (await readTrash(tx)).filter(doomed);
  for (const type of ["notes", "boards"] as const) {
    const ids = items.filter((item) => item.type === type).map(({ id }) => id);
    await tx.erase(type, ids);
  }
}

export function deleteForever(ids: readonly string[]): AppThunk {
  const doomed = new Set(ids);
  return commit((tx) => eraseFromTrash(tx, ({ id }) => doomed.has(id)), { timeline: "none" });
}
