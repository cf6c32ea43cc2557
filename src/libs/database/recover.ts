import { nextStamp, PARTS, type Note } from "@/domain/records";

import { t } from "../i18n";
import type { Transaction } from "./transaction";

/** The same on every device, so that they all recover onto one board. */
const RECOVERED = "recovered";

/** Moves those of the notes whose board was deleted forever onto the Recovered board. */
export async function rehomeNotes(tx: Transaction, noteIds: readonly string[]): Promise<void> {
  const notes = await tx.getMany("notes", noteIds);
  const gone = new Set(await tx.erasedAmong(notes.map(({ boardId }) => boardId)));
  const homeless = notes.filter(({ boardId }) => gone.has(boardId)).map(({ id }) => id);
  if (homeless.length === 0) return;

  const board = (await tx.get("boards", RECOVERED)) ?? {
    id: RECOVERED,
    name: t("sync.recoveredBoard"),
    order: 0,
    createdAt: tx.now,
    updatedAt: tx.now,
  };
  await tx.save("boards", [{ ...board, deletedAt: null }]);
  await tx.update("notes", homeless, { boardId: RECOVERED });
}

/** Brings back a note that was deleted forever while it was being written in. */
export async function recoverNote(tx: Transaction, note: Note): Promise<void> {
  await tx.save("notes", [{ ...note, deletedAt: null }]);
  await rehomeNotes(tx, [note.id]);
}

/** Renews each note's `PARTS` stamp, so that the note and its new content win against a concurrent tombstone. */
export async function renewPartsStamp(tx: Transaction, noteIds: readonly string[]): Promise<void> {
  const entries = await tx.entries(noteIds.map((id) => ({ type: "notes", id })));
  const renewed = entries
    .filter(({ value }) => value !== null)
    .map((entry) => ({ ...entry, stamps: { ...entry.stamps, [PARTS]: nextStamp(entry.stamps, tx.author) } }));
  await tx.put(renewed, { queue: true });
}
