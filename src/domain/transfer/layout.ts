import { sumBy } from "es-toolkit/math";

import { CARD_GAP } from "../canvas/freeSpot";
import type { BoardPoint } from "../canvas/geometry";
import { NEW_CARD_SIZE } from "../notes/newNote";
import type { Note } from "../records";

const COLUMN = NEW_CARD_SIZE.width + CARD_GAP;
/** The whole is this much taller than wide, as a phone is. */
const TALLNESS = 1.6;

/** Cards in columns from `corner` down, each under the shortest column: pinned ones first, then the latest. */
export function inColumns(notes: readonly Note[], corner: BoardPoint): Note[] {
  const length = sumBy(notes, ({ height }) => height + CARD_GAP);
  const bottoms = Array<number>(Math.max(2, Math.round(Math.sqrt(length / COLUMN / TALLNESS)))).fill(corner.y);
  return [...notes]
    .sort((a, b) => Number(b.pinned) - Number(a.pinned) || b.updatedAt - a.updatedAt)
    .sort((a, b) => Number(a.deletedAt !== null) - Number(b.deletedAt !== null))
    .map((note) => {
      const y = Math.min(...bottoms);
      const column = bottoms.indexOf(y);
      bottoms[column] = y + note.height + CARD_GAP;
      return { ...note, x: corner.x + column * COLUMN, y };
    });
}
