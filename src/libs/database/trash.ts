import type { Reader } from "./reader";
import { selectJson } from "./sql";

export interface TrashItem {
  type: "boards" | "notes";
  id: string;
  title: string;
  deletedAt: number;
  /** For a note, its board and its colour. */
  boardId?: string;
  bgValue?: string;
  /** For a board, how many notes went with it. */
  notes?: number;
}

/** What is in the Trash, latest first. A note with no title goes by its first words. */
export function readTrash(reader: Reader): Promise<TrashItem[]> {
  return selectJson(
    reader,
    `SELECT json FROM (
       SELECT data ->> 'deletedAt' AS at, json_object(
         'type', type, 'id', id, 'title', data -> 'name', 'deletedAt', data -> 'deletedAt',
         'notes', (SELECT count(*) FROM faces WHERE board_id = records.id AND deleted_at IS NULL)) AS json
       FROM records WHERE type = 'boards' AND at IS NOT NULL
       UNION ALL
       SELECT deleted_at, json_object(
         'type', 'notes', 'id', id, 'deletedAt', face -> 'deletedAt', 'boardId', board_id, 'bgValue', face -> 'bgValue',
         'title', coalesce(nullif(face ->> 'title', ''), face ->> '$.lines[0].spans[0].text', ''))
       FROM faces WHERE deleted_at IS NOT NULL
     ) ORDER BY at DESC`
  );
}
