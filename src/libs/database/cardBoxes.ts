import type { Box } from "@/domain/canvas/geometry";

import type { Reader } from "./reader";
import { selectJson } from "./sql";

/** Where a board's cards lie, without what they show. */
export function readCardBoxes(reader: Reader, boardId: string): Promise<(Box & { z: number })[]> {
  return selectJson(
    reader,
    `SELECT json_object('x', face -> 'x', 'y', face -> 'y', 'z', face -> 'z', 'width', face -> 'width', 'height', face -> 'height')
     AS json FROM faces WHERE board_id = ? AND deleted_at IS NULL`,
    boardId
  );
}
