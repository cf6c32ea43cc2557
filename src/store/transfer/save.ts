import { chunk } from "es-toolkit/array";
import { omitBy } from "es-toolkit/object";

import type { StoredFile } from "@/domain/attachments/kinds";
import { CARD_GAP } from "@/domain/canvas/freeSpot";
import { boundsOf } from "@/domain/canvas/geometry";
import { bareBundle, type NoteBundle } from "@/domain/notes/bundle";
import { faceOf } from "@/domain/notes/face";
import { newNote } from "@/domain/notes/newNote";
import type { Attachment, Note } from "@/domain/records";
import type { ImportedBoard, ImportedNote } from "@/domain/transfer/imported";
import { inColumns } from "@/domain/transfer/layout";
import { begin, type Report } from "@/libs/async/progress";
import { BATCH, type Transaction } from "@/libs/database";
import { addBoard } from "@/libs/database/boards";
import { readCardBoxes } from "@/libs/database/cardBoxes";
import { tagNotes } from "@/libs/database/tags";

import { attachmentIdOf, type Plan } from "./plan";

interface Saving {
  /** The files that were copied into the app, by the id of their attachment. */
  stored: ReadonlyMap<string, StoredFile>;
  /** For notes that bring no colour. */
  color: string;
  report: Report;
}

const attachmentsOf = (note: ImportedNote, { stored }: Saving, now: number): Attachment[] =>
  note.files.flatMap((source, index) => {
    const id = attachmentIdOf(note, source);
    const file = stored.get(id);
    return file ? { ...file, id, noteId: note.id, createdAt: now + index } : [];
  });

function bundleOf(imported: ImportedNote, boardId: string, saving: Saving, now: number): NoteBundle {
  const { id, fields, trashed, tags, links } = imported;
  const given = omitBy(fields, (value) => value === undefined);
  // The Trash's 30 days start now, however long ago the note was deleted.
  const note = newNote({ id, boardId, bgValue: saving.color, deletedAt: trashed ? now : null, ...given }, now);
  return {
    ...bareBundle(note),
    attachments: attachmentsOf(imported, saving, now),
    linkCards: links.map((link, index) => ({
      ...link,
      id: `${id}-l${index}`,
      noteId: id,
      imageKey: null,
      siteName: null,
      createdAt: now + index,
    })),
    // These only give the card its height: tags are put on by name.
    noteTags: tags.map((name) => ({ id: name, noteId: id, tagId: name })),
  };
}

/** Notes that bring no place of their own go under what the board holds already. */
async function placed(tx: Transaction, { id, notes: [first] }: ImportedBoard, notes: Note[]): Promise<Note[]> {
  if (first?.fields.x !== undefined) return notes;
  const held = boundsOf([...(await readCardBoxes(tx, id)), ...(await tx.children("frames", [id]))]);
  return inColumns(notes, held ? { x: Math.round(held.x), y: Math.ceil(held.y + held.height) + 3 * CARD_GAP } : { x: 0, y: 0 });
}

export async function savePlan(tx: Transaction, { boards, completed }: Plan, saving: Saving): Promise<void> {
  const advance = begin(saving.report, "notes", 2 * boards.flatMap(({ notes }) => notes).length);

  for (const board of boards) {
    const { id: boardId } = board;
    if (!(await tx.get("boards", boardId))) await addBoard(tx, board.name, boardId);
    const notes: Note[] = [];
    for (const batch of chunk(board.notes, BATCH)) {
      const bundles = batch.map((note) => bundleOf(note, boardId, saving, tx.now));
      for (const bundle of bundles)
        notes.push(bundle.note.autoHeight ? { ...bundle.note, height: faceOf(bundle).height } : bundle.note);
      await tx.save(
        "attachments",
        bundles.flatMap(({ attachments }) => attachments)
      );
      await tx.save(
        "linkCards",
        bundles.flatMap(({ linkCards }) => linkCards)
      );
      await tagNotes(
        tx,
        batch.map(({ id, tags }) => ({ noteId: id, names: tags }))
      );
      advance(batch.length);
    }
    for (const batch of chunk(await placed(tx, board, notes), BATCH)) {
      await tx.save("notes", batch);
      advance(batch.length);
    }
    await tx.save(
      "frames",
      board.frames.map((frame) => ({ ...frame, boardId }))
    );
    await tx.save(
      "connectors",
      board.connectors.map((connector) => ({ ...connector, boardId }))
    );
  }
  await tx.save(
    "attachments",
    completed.flatMap((note) => attachmentsOf(note, saving, tx.now))
  );
  saving.report({ step: "finishing" });
}
