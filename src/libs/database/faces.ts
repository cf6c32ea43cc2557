import { sumBy } from "es-toolkit/math";
import { pick } from "es-toolkit/object";

import type { NoteBundle } from "@/domain/notes/bundle";
import { faceOf, PLAIN_FACE_FIELDS, type NoteFace } from "@/domain/notes/face";
import type { Note } from "@/domain/records";

import type { Reader } from "./reader";
import { runOver } from "./rows";
import { selectJson } from "./sql";
import type { Transaction } from "./transaction";

/** The bytes of a note's files, and its counts of alarms, voice memos and other attachments. */
function figuresOf({ attachments, alarms }: NoteBundle): number[] {
  const voiceMemos = attachments.filter(({ kind }) => kind === "voice").length;
  return [sumBy(attachments, ({ bytes }) => bytes), alarms.length, voiceMemos, attachments.length - voiceMemos];
}

export async function writeFaces(tx: Transaction, bundles: readonly NoteBundle[]): Promise<NoteFace[]> {
  const rows = bundles.map((bundle) => [faceOf(bundle), ...figuresOf(bundle)] as const);
  await runOver(
    tx,
    `INSERT OR REPLACE INTO faces (id, board_id, deleted_at, pinned, bytes, alarms, voice_memos, attachments, face)
     SELECT value ->> '$[0].id', value ->> '$[0].boardId', value ->> '$[0].deletedAt', value ->> '$[0].pinned',
       (value ->> 1)
         + (SELECT octet_length(data) FROM records r WHERE r.type = 'notes' AND r.id = value ->> '$[0].id')
         + (SELECT total(octet_length(data)) FROM records r INDEXED BY records_by_parent
            WHERE r.parent_id = value ->> '$[0].id' AND r.type IN ('attachments', 'drawings', 'linkCards')),
       value ->> 2, value ->> 3, value ->> 4, value ->> 0
     FROM json_each(?)`,
    rows
  );
  return rows.map(([face]) => face);
}

/** Updates the faces of notes that were only moved, pinned or trashed, without reading what they hold. */
export async function patchFaces(tx: Transaction, notes: readonly Note[]): Promise<NoteFace[]> {
  const patches = new Map(notes.map((note) => [note.id, pick(note, PLAIN_FACE_FIELDS)]));
  const faces = (await tx.faces([...patches.keys()])).map((face) => ({ ...face, ...patches.get(face.id) }));
  await runOver(
    tx,
    `UPDATE faces SET board_id = value ->> 'boardId', deleted_at = value ->> 'deletedAt', pinned = value ->> 'pinned', face = value
     FROM json_each(?) WHERE faces.id = value ->> 'id'`,
    faces
  );
  return faces;
}

export function removeFaces(tx: Transaction, noteIds: readonly string[]): Promise<void> {
  return runOver(tx, "DELETE FROM faces WHERE id IN (SELECT value FROM json_each(?))", noteIds);
}

export function readLockedNoteIdsOnBoard(reader: Reader, boardId: string): Promise<string[]> {
  const source = "SELECT json_quote(id) AS json FROM faces WHERE board_id = ? AND deleted_at IS NULL AND face ->> 'locked'";
  return selectJson(reader, source, boardId);
}

/** Every locked note, those in the Trash included. */
export function readLockedNoteIds(reader: Reader): Promise<string[]> {
  return selectJson(reader, "SELECT json_quote(id) AS json FROM faces WHERE face ->> 'locked'");
}
