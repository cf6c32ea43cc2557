import { maxBy } from "es-toolkit/array";

import { freeSpot } from "@/domain/canvas/freeSpot";
import { centreOf, type BoardPoint, type Box, type Size } from "@/domain/canvas/geometry";
import { aboveAll } from "@/domain/canvas/stacking";
import type { Transaction } from "@/libs/database";
import { readCardBoxes } from "@/libs/database/cardBoxes";

import type { RootState } from "../root";

/**
 * A position on top of a board that overlaps no card and none of `obstacles`: near `centre`, or else where this device
 * last looked, or else by the latest card.
 */
export async function roomOnBoard(
  tx: Transaction,
  { openBoard, device }: RootState,
  boardId: string,
  size: Size,
  centre?: BoardPoint,
  obstacles: readonly Box[] = []
): Promise<BoardPoint & { z: number }> {
  const isInStore = boardId === openBoard.boardId && !tx.types.has("notes");
  // Faces are derived when the transaction ends, so the notes that it has placed so far are added to them.
  const placed = [...tx.changes.values()].flatMap(({ type, after }) =>
    type === "notes" && after?.boardId === boardId && after.deletedAt === null ? [after] : []
  );
  const cards: readonly (Box & { z: number })[] = isInStore
    ? openBoard.faces
    : [...(await readCardBoxes(tx, boardId)), ...placed];
  const latest = maxBy(cards, ({ z }) => z);
  const near = centre ?? device.viewports[boardId] ?? (latest ? centreOf(latest) : { x: 0, y: 0 });
  return { ...freeSpot([...cards, ...obstacles], near, size), z: aboveAll(cards) };
}
