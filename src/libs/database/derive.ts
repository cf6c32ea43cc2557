import { chunk } from "es-toolkit/array";

import { PLAIN_FACE_FIELDS, type NoteFace } from "@/domain/notes/face";
import { declarationOf, differingGroups, parentIdOf, type Note } from "@/domain/records";

import { patchFaces, removeFaces, writeFaces } from "./faces";
import { writeSearchText } from "./searchText";
import { BATCH, type Transaction } from "./transaction";

const PLAIN = new Set<string>(PLAIN_FACE_FIELDS);

const onlyPlainFieldsDiffer = (before: Note, after: Note): boolean =>
  differingGroups("notes", before, after).every(([, fields]) => fields.every((field) => PLAIN.has(field)));

/** Brings what is derived from notes up to date with a transaction, and gives each touched note's face: null if it is gone. */
export async function derive(tx: Transaction): Promise<Map<string, NoteFace | null>> {
  const rebuilt = new Set<string>();
  const moved: Note[] = [];
  const erased: string[] = [];

  for (const change of tx.changes.values()) {
    if (change.type === "notes") {
      if (!change.after) erased.push(change.id);
      else if (change.before && onlyPlainFieldsDiffer(change.before, change.after)) moved.push(change.after);
      else rebuilt.add(change.id);
    } else if (declarationOf(change.type).parent === "noteId") {
      for (const value of [change.before, change.after]) {
        const noteId = parentIdOf(change.type, value);
        if (noteId) rebuilt.add(noteId);
      }
    }
  }

  const faces = new Map<string, NoteFace | null>(erased.map((id) => [id, null]));
  await removeFaces(tx, erased);
  for (const notes of chunk(moved, BATCH)) {
    for (const face of await patchFaces(tx, notes)) faces.set(face.id, face);
  }
  for (const ids of chunk([...rebuilt], BATCH)) {
    const bundles = await tx.bundles(ids);
    for (const face of await writeFaces(tx, bundles)) faces.set(face.id, face);
    await writeSearchText(tx, bundles);
  }
  return faces;
}
