import { pictureOf, type Picture } from "@/domain/drawing/picture";
import { isNoEdit, parseShapes, withEdit, type ShapesEdit } from "@/domain/drawing/shapes";

import type { Reader } from "./reader";
import { renewPartsStamp } from "./recover";
import type { Transaction } from "./transaction";

export interface DrawingEdit extends ShapesEdit {
  id: string;
  noteId: string;
}

const THUMBNAIL_SIDE = 120;

/** Works an edit into the drawing's record. A drawing with nothing left in it is removed. */
export async function storeEdit(tx: Transaction, edit: DrawingEdit): Promise<void> {
  const { id, noteId } = edit;
  if (isNoEdit(edit) || !(await tx.get("notes", noteId))) return;
  const drawing = (await tx.get("drawings", id)) ?? { id, noteId, shapes: "[]", createdAt: tx.now };
  const shapes = withEdit(drawing.shapes, edit);
  await (shapes ? tx.save("drawings", [{ ...drawing, shapes }]) : tx.erase("drawings", [id]));
  if (edit.added.length > 0) await renewPartsStamp(tx, [noteId]);
}

const thumbnails = new Map<string, { stamps: string; picture: Picture }>();

/** A drawing as a card shows it. It is kept, as cards are mounted again and again while the board is panned. */
export async function readThumbnail(reader: Reader, id: string): Promise<Picture | null> {
  const [row] = await reader.select<{ stamps: string }>("SELECT stamps FROM records WHERE type = 'drawings' AND id = ?", id);
  const kept = thumbnails.get(id);
  if (!row || kept?.stamps === row.stamps) return kept?.picture ?? null;
  const picture = pictureOf(parseShapes((await reader.get("drawings", id))?.shapes ?? ""), THUMBNAIL_SIDE);
  thumbnails.set(id, { stamps: row.stamps, picture });
  return picture;
}
