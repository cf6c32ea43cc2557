import { isBlank } from "@/domain/notes/blank";
import { stampDevice, type Note, type Stamp } from "@/domain/records";
import type { Transaction } from "@/libs/database";
import { keepLosingCopy, keepVersions } from "@/libs/database/history";
import { recoverNote } from "@/libs/database/recover";

/** A note with the title and body that are on screen, and the stamp of the stored text that they started from. */
export interface TypedNote {
  note: Note;
  stamp: Stamp;
}

export const contentStamp = (entry: { stamps: Record<string, Stamp> } | undefined): Stamp => entry?.stamps.content ?? "";

/** Stores typed text and gives its stamp. Text that it replaces unseen is kept as a version, so neither side loses a word. */
export async function saveText(tx: Transaction, { note, stamp }: TypedNote): Promise<Stamp> {
  const { id, title, body } = note;
  const stored = await tx.entry("notes", id);

  if (!stored?.value) {
    await recoverNote(tx, { ...note, updatedAt: tx.now });
  } else if (stored.value.title !== title || stored.value.body !== body) {
    if (contentStamp(stored) !== stamp) {
      await (stampDevice(contentStamp(stored)) === tx.author.deviceId ? keepVersions(tx, [id]) : keepLosingCopy(tx, id));
    }
    await tx.update("notes", [id], { title, body, updatedAt: tx.now });
  }
  return contentStamp(await tx.entry("notes", id));
}

/** Erases a note that has no text, background photo, lock or parts. If it has versions, it goes to the Trash instead. */
export async function dropIfEmpty(tx: Transaction, noteId: string): Promise<void> {
  const note = await tx.get("notes", noteId);
  if (note?.deletedAt !== null || note.locked || note.bgType === "photo" || !isBlank(note)) return;
  const dependents = await tx.dependents([noteId]);
  if (dependents.length === 0) await tx.erase("notes", [noteId]);
  else if (dependents.every(({ type }) => type === "versions")) await tx.update("notes", [noteId], { deletedAt: tx.now });
}
